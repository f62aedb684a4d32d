import type { Actor } from '@domain/permissions';
import type { Operation } from '@domain/protocol/sync';
import type { Subscription } from '@domain/protocol/team';
import type { Problem } from '@domain/records/definition';
import { LAPSED_MESSAGE, type Organization } from '@domain/records/team';
import { checkQueuedWrite } from '@domain/subscription';
import type { Context } from '../context';
import { findRecord } from '../db/records';
import { HttpError } from '../errors';
import { countSeats, requireOrganization } from './accounts';
import { recordAudit } from './audit';
import { writeRecords, type RecordBatch } from './records';

const SOLO_SEATS = 1;

export async function isLapsed({ db }: Pick<Context, 'db'>, orgId: string): Promise<boolean> {
  const organization = await findRecord(db, orgId, 'organization', orgId);
  return organization !== null && organization.lapsedAt !== null;
}

export async function refuseWhileLapsed(ctx: Context, orgId: string): Promise<void> {
  if (await isLapsed(ctx, orgId)) throw new HttpError(402, 'lapsed', LAPSED_MESSAGE);
}

export async function createLapseCheck(
  batch: RecordBatch,
  actor: Actor,
): Promise<(operation: Operation) => Problem | null> {
  const organization = await requireOrganization(batch, actor.orgId);
  return (operation) => checkQueuedWrite(operation, organization);
}

/** Takes the admin's app at its word: no payment is checked until a billing vendor is added. */
export function setSubscription(ctx: Context, actor: Actor, report: Subscription): Promise<Organization> {
  const { orgId } = actor;
  const seatLimit = report.tier === 'solo' ? SOLO_SEATS : ctx.config.teamSeats;

  return writeRecords(ctx, orgId, async (batch) => {
    const before = await requireOrganization(batch, orgId);
    const lapsedAt = report.isLapsed ? (before.lapsedAt ?? ctx.now()) : null;
    const isSame = before.planTier === report.tier && before.seatLimit === seatLimit;
    if (isSame && before.lapsedAt === lapsedAt) return before;

    const seatsUsed = await countSeats(batch.db, orgId, ctx.now());
    if (seatsUsed > seatLimit) {
      const message = `That plan has ${seatLimit} of the ${seatsUsed} seats in use. Deactivate members or cancel invites first.`;
      throw new HttpError(409, 'tooManyMembers', message);
    }
    const detail = `${report.tier} plan, seat limit ${seatLimit}, ${report.isLapsed ? 'lapsed' : 'active'}`;
    await recordAudit(batch.db, { ...actor, at: ctx.now(), action: 'subscription.changed', detail });
    return batch.put('organization', { ...before, planTier: report.tier, seatLimit, lapsedAt });
  });
}
