import { findOperatorProblem } from '@domain/choke/checks';
import { decideControl, type ControlDecision } from '@domain/choke/control';
import { CONTROL_LAPSE_MS, type Control } from '@domain/choke/status';
import type { Actor } from '@domain/permissions';
import type { ControlRequest } from '@domain/protocol/choke';
import { storeControl } from '../../db/plcs';
import type { Database } from '../../db/schema';
import { recordAudit } from '../audit';
import { LeaseLostError, requireLease } from '../leases';
import { writeRecords, type RecordBatch } from '../records';
import { readAuthority } from './authority';
import { gatherFacts, publishStatus, tell, type Desk } from './desk';

function describeControl(
  control: Control | null,
  memberId: string | null,
): { action: string; detail: string } {
  if (!control) {
    return memberId
      ? { action: 'choke.controlReleased', detail: 'Released control' }
      : {
          action: 'choke.controlLapsed',
          detail: 'Its holder was disconnected for a minute, or is no longer an operator',
        };
  }
  return control.takenFrom
    ? { action: 'choke.controlTakenOver', detail: `Took control from ${control.takenFrom.name}` }
    : { action: 'choke.controlTaken', detail: 'Took free control' };
}

/** `memberId` is null when the server itself set control free. */
export async function logControl(
  desk: Desk,
  db: Database,
  memberId: string | null,
  control: Control | null,
): Promise<void> {
  const { orgId, wellId } = desk.lease;
  await storeControl(db, wellId, control);
  await recordAudit(db, {
    orgId,
    wellId,
    memberId,
    at: desk.ctx.now(),
    ...describeControl(control, memberId),
  });
}

export function setControl(desk: Desk, control: Control | null): void {
  desk.control = control;
  desk.holderSeenAt = desk.ctx.now();
}

async function decide(
  desk: Desk,
  batch: RecordBatch,
  actor: Actor,
  request: ControlRequest,
): Promise<ControlDecision> {
  await requireLease(batch.db, desk.lease);
  const authority = await readAuthority(batch.db, batch, desk.lease);
  const facts = gatherFacts(desk, authority);
  const asker = authority.operators.find(({ memberId }) => memberId === actor.memberId);
  const problem = findOperatorProblem(facts, actor);
  if (problem || !asker) return { refusal: problem ?? 'You are not an operator of this well.' };
  if (!desk.stamps.isCurrent(request.stamp))
    return { refusal: 'That took too long to reach the server. Try again.' };

  const decision = decideControl(facts.control, asker, request, desk.ctx.now());
  if (decision.refusal === undefined && decision.control !== facts.control) {
    await logControl(desk, batch.db, actor.memberId, decision.control);
  }
  return decision;
}

export function changeControl(desk: Desk, actor: Actor, request: ControlRequest): Promise<void> {
  const { ctx, lease } = desk;
  const { wellId } = lease;
  return desk.takeTurn(async () => {
    const decision = await writeRecords(ctx, lease.orgId, (batch) =>
      decide(desk, batch, actor, request),
    ).catch((err: unknown): ControlDecision | null => {
      if (err instanceof LeaseLostError || !desk.stamps.isOwn(request.stamp)) return null;
      ctx.log.warn({ err, wellId }, 'A change of choke control could not be logged');
      return { refusal: 'The server could not log the change, so control has not moved. Try again.' };
    });
    // Another node may have answered it.
    if (!decision) return;
    if (decision.refusal !== undefined) {
      return tell(desk, actor.memberId, { type: 'controlRefused', wellId, reason: decision.refusal });
    }
    const { control } = decision;
    const isChanged = control !== desk.control;
    setControl(desk, control);
    publishStatus(desk, 'always');
    if (isChanged && control?.takenFrom) {
      const by = { memberId: control.memberId, name: control.name };
      tell(desk, control.takenFrom.memberId, { type: 'controlTaken', wellId, by });
    }
  });
}

/** Sets control free when its holder has been away for a minute, or may no longer hold it. */
export function lapseControl(desk: Desk): void {
  const { ctx, lease, control, authority } = desk;
  if (!control || desk.arrivingIds.size > 0) return;
  const mayHold =
    authority.plc?.armedAt != null &&
    authority.operators.some(({ memberId }) => memberId === control.memberId);
  if (mayHold && ctx.now() - desk.holderSeenAt < CONTROL_LAPSE_MS) return;

  desk.control = null;
  const log = (): Promise<void> =>
    ctx.db.transaction().execute(async (db) => {
      await requireLease(db, lease);
      if (!desk.control) await logControl(desk, db, null, null);
    });
  desk
    .takeTurn(log)
    .catch((err: unknown) => ctx.log.warn({ err }, 'Could not log that choke control lapsed'));
}
