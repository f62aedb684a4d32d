import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { findArmingProblem, type PlcReading } from '@domain/choke/plcReading';
import { describeSettings, type PlcSettings } from '@domain/choke/plcSettings';
import { formatPsi } from '@domain/choke/setpoint';
import type { Actor } from '@domain/permissions';
import type { ArmRequest, PlcConnection } from '@domain/protocol/choke';
import { operatorListId } from '@domain/records/choke';
import type { Context } from '../../context';
import { findPlc, type StoredPlc } from '../../db/plcs';
import type { Database } from '../../db/schema';
import { HttpError } from '../../errors';
import type { HmiGateway } from '../../hmi/gateway';
import { openModbusGateway } from '../../hmi/modbus';
import { recordAudit } from '../audit';
import { requireWell, writeRecords, type RecordBatch } from '../records';
import { requireRigHost, resolveRigHost } from '../rigHosts';
import { listActiveOperators } from './authority';

type Member = Pick<Actor, 'orgId' | 'memberId'>;
type Located = Pick<StoredPlc, 'settings' | 'address'>;

/** The host list is checked at every connection, since it may have shrunk since the PLC was saved. */
export function openGateway(ctx: Context, { settings, address }: Located): HmiGateway {
  return openModbusGateway(settings, {
    async resolveAddress() {
      requireRigHost(ctx.config, settings.host, settings.port);
      return address;
    },
  });
}

async function locate(ctx: Context, settings: PlcSettings): Promise<Located> {
  return { settings, address: await resolveRigHost(ctx.config, settings.host, settings.port) };
}

async function requireUnshared(db: Database, wellId: string, { settings, address }: Located): Promise<void> {
  const other = await db
    .selectFrom('plcs')
    .select('wellId')
    .where('address', '=', address)
    .where('port', '=', settings.port)
    .where('wellId', '!=', wellId)
    .executeTakeFirst();
  if (other) throw new HttpError(409, 'plcInUse', 'This PLC belongs to another well. Remove it there first.');
}

async function readOnce(ctx: Context, plc: Located): Promise<PlcReading> {
  const gateway = openGateway(ctx, plc);
  try {
    return await gateway.read();
  } catch (error) {
    throw new HttpError(422, 'plcUnreadable', (error as Error).message);
  } finally {
    gateway.close();
  }
}

async function requirePlc(db: Database, orgId: string, wellId: string): Promise<StoredPlc> {
  const plc = await findPlc(db, orgId, wellId);
  if (!plc) throw new HttpError(404, 'noPlc', "This well has no PLC. Save the PLC's settings first.");
  return plc;
}

/** Runs a change, its audit entry and the notice to the well's owner. `work` returns null if nothing changed. */
async function changePlc(
  ctx: Context,
  { orgId, memberId }: Member,
  wellId: string,
  work: (batch: RecordBatch) => Promise<{ action: string; detail: string } | null>,
): Promise<void> {
  await writeRecords(ctx, orgId, async (batch) => {
    await requireWell(batch.db, orgId, wellId);
    const entry = await work(batch);
    if (entry) await recordAudit(batch.db, { orgId, memberId, wellId, at: ctx.now(), ...entry });
  });
  ctx.bus.publish('rigSettings', { wellId, part: 'plc' });
}

export async function getPlcConnection(
  ctx: Context,
  orgId: string,
  wellId: string,
): Promise<PlcConnection | null> {
  await requireWell(ctx.db, orgId, wellId);
  const plc = await findPlc(ctx.db, orgId, wellId);
  return plc && { settings: plc.settings, revision: plc.revision, armedAt: plc.armedAt };
}

/** Only reads. */
export async function testPlc(
  ctx: Context,
  orgId: string,
  wellId: string,
  settings: PlcSettings,
): Promise<PlcReading> {
  await requireWell(ctx.db, orgId, wellId);
  const plc = await locate(ctx, settings);
  await requireUnshared(ctx.db, wellId, plc);
  return readOnce(ctx, plc);
}

/** Any change disarms the PLC. Saving the same settings again changes nothing. */
export async function savePlc(
  ctx: Context,
  member: Member,
  wellId: string,
  settings: PlcSettings,
): Promise<PlcConnection> {
  const { orgId } = member;
  await requireWell(ctx.db, orgId, wellId);
  const plc = await locate(ctx, settings);
  let saved: PlcConnection = { settings, revision: randomUUID(), armedAt: null };
  await changePlc(ctx, member, wellId, async ({ db }) => {
    const before = await findPlc(db, orgId, wellId);
    if (before?.address === plc.address && isDeepStrictEqual(before.settings, settings)) {
      saved = { settings, revision: before.revision, armedAt: before.armedAt };
      return null;
    }
    await requireUnshared(db, wellId, plc);
    const row = {
      ...saved,
      settings: JSON.stringify(settings),
      address: plc.address,
      port: settings.port,
      control: null,
    };
    await db
      .insertInto('plcs')
      .values({ wellId, orgId, ...row })
      .onConflict((clash) => clash.column('wellId').doUpdateSet(row))
      .execute();
    return { action: 'plc.saved', detail: `${describeSettings(settings)} Not armed.` };
  });
  return saved;
}

/** Arms the PLC if both setpoint registers show what the rig's panel does. It only reads the PLC. */
export async function armPlc(
  ctx: Context,
  member: Member,
  wellId: string,
  request: ArmRequest,
): Promise<void> {
  const { orgId } = member;
  const memberIds = [...new Set(request.operatorIds)];
  async function requireSamePlc(db: Database): Promise<StoredPlc> {
    const plc = await requirePlc(db, orgId, wellId);
    if (plc.revision === request.revision) return plc;
    throw new HttpError(
      409,
      'plcChanged',
      "Someone has changed the PLC's settings. Check them, then arm it.",
    );
  }

  const problem = findArmingProblem(await readOnce(ctx, await requireSamePlc(ctx.db)), request.panelPsi);
  if (problem) throw new HttpError(422, 'plcMismatch', problem);

  await changePlc(ctx, member, wellId, async (batch) => {
    await requireSamePlc(batch.db);
    const operators = await listActiveOperators(batch, memberIds);
    if (operators.length === 0 || operators.length < memberIds.length) {
      throw new HttpError(
        400,
        'invalid',
        "Only active members with the MPD operator role can be a well's operators.",
      );
    }
    await batch.db.updateTable('plcs').set({ armedAt: ctx.now() }).where('wellId', '=', wellId).execute();
    await batch.put('operatorList', { id: operatorListId(wellId), wellId, memberIds });
    const names = operators.map(({ name }) => name).join(', ');
    return { action: 'plc.armed', detail: `Matched ${formatPsi(request.panelPsi)} psi. Operators: ${names}` };
  });
}

export function disarmPlc(ctx: Context, member: Member, wellId: string): Promise<void> {
  return changePlc(ctx, member, wellId, async ({ db }) => {
    const { settings } = await requirePlc(db, member.orgId, wellId);
    await db.updateTable('plcs').set({ armedAt: null, control: null }).where('wellId', '=', wellId).execute();
    return { action: 'plc.disarmed', detail: `${settings.host}:${settings.port}` };
  });
}

export function removePlc(ctx: Context, member: Member, wellId: string): Promise<void> {
  return changePlc(ctx, member, wellId, async (batch) => {
    const { settings } = await requirePlc(batch.db, member.orgId, wellId);
    await batch.db.deleteFrom('plcs').where('wellId', '=', wellId).execute();
    // With no PLC to arm, nobody could name new operators, and so nobody new could acknowledge alerts.
    await batch.put('operatorList', { id: operatorListId(wellId), wellId, memberIds: [] });
    return { action: 'plc.removed', detail: `${settings.host}:${settings.port}` };
  });
}

/** For a restored backup, whose register maps may no longer fit the rigs. Returns how many were armed. */
export async function disarmAllPlcs(db: Database): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('plcs')
    .set({ armedAt: null, control: null })
    .where('armedAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
