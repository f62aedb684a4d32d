import { ROLE_LABELS, type Actor } from '@domain/permissions';
import type { MemberChange, PendingInvite, Team } from '@domain/protocol/team';
import type { Member } from '@domain/records/team';
import type { Context } from '../context';
import { createRecordCache } from '../db/recordCache';
import { listRecords } from '../db/records';
import type { Database } from '../db/schema';
import { HttpError } from '../errors';
import {
  countSeats,
  describeMissingMember,
  requireAccount,
  requireFreeSeat,
  requireOrganization,
} from './accounts';
import { recordAudit } from './audit';
import { writeRecords } from './records';
import { listDevices, type Caller } from './sessions';

export async function readTeam(ctx: Context, caller: Caller): Promise<Team> {
  const { db } = ctx;
  const { orgId } = caller.actor;
  const members = await listRecords(db, orgId, 'member');
  const accounts = await db
    .selectFrom('accounts')
    .select(['memberId', 'email'])
    .where('orgId', '=', orgId)
    .execute();
  const emails = new Map(accounts.map(({ memberId, email }) => [memberId, email]));
  const invites = await db
    .selectFrom('codes')
    .select(['id', 'email', 'role', 'expiresAt'])
    .where('orgId', '=', orgId)
    .where('purpose', '=', 'invite')
    .where('expiresAt', '>', ctx.now())
    .orderBy('email')
    .$castTo<PendingInvite>()
    .execute();

  return {
    organization: await requireOrganization(createRecordCache(db, orgId).lookup, orgId),
    members: members
      .map((member) => ({ ...member, email: emails.get(member.id) ?? '' }))
      .sort((a, b) => Number(b.isActive) - Number(a.isActive) || a.displayName.localeCompare(b.displayName)),
    invites,
    devices: await listDevices(ctx, caller),
    seatsUsed: await countSeats(db, orgId, ctx.now()),
    restoredAt: await findUnreviewedRestore(db, orgId),
  };
}

/** The member's access tokens name the version of their record, so saving it ends them. */
export async function changeMember(
  ctx: Context,
  actor: Actor,
  memberId: string,
  change: MemberChange,
): Promise<Member> {
  const { orgId } = actor;
  const { member, isChanged } = await writeRecords(ctx, orgId, async (batch) => {
    const before = await batch.get('member', memberId);
    if (!before) throw describeMissingMember();
    const after = { ...before, ...change };
    const events = describeChanges(before, after);
    if (events.length === 0) return { member: before, isChanged: false };

    if (isActiveAdmin(before) && !isActiveAdmin(after)) {
      await requireAnotherAdmin(batch.db, before);
      await cancelTakeoverLinks(batch.db, orgId);
    }
    if (after.isActive && !before.isActive) await requireFreeSeat(ctx, batch, orgId);
    if (!after.isActive) await shutOut(batch.db, before);
    for (const event of events) await recordAudit(batch.db, { ...actor, ...event, at: ctx.now() });
    return { member: await batch.put('member', after), isChanged: true };
  });
  if (isChanged) ctx.bus.publish('revoked', { memberId, sessionId: null });
  return member;
}

function describeChanges(before: Member, after: Member): { action: string; detail: string }[] {
  const { displayName } = before;
  const events = [];
  if (after.role !== before.role) {
    const detail = `${displayName}: from ${ROLE_LABELS[before.role]} to ${ROLE_LABELS[after.role]}`;
    events.push({ action: 'team.roleChanged', detail });
  }
  if (after.isActive !== before.isActive) {
    events.push({ action: after.isActive ? 'team.reactivated' : 'team.deactivated', detail: displayName });
  }
  return events;
}

function isActiveAdmin({ role, isActive }: Member): boolean {
  return isActive && role === 'admin';
}

async function requireAnotherAdmin(db: Database, leaving: Member): Promise<void> {
  const members = await listRecords(db, leaving.orgId, 'member');
  if (members.some((member) => member.id !== leaving.id && isActiveAdmin(member))) return;
  throw new HttpError(409, 'lastAdmin', 'This is the only admin. Make another member an admin first.');
}

/** A departing admin may have kept a link that leads back in. Codes do not name their issuer, so all go. */
async function cancelTakeoverLinks(db: Database, orgId: string): Promise<void> {
  const cancel = db.deleteFrom('codes').where('orgId', '=', orgId);
  await cancel.where('purpose', '=', 'reset').execute();
  await cancel.where('purpose', '=', 'invite').where('role', '=', 'admin').execute();
}

async function shutOut(db: Database, { id, orgId }: Member): Promise<void> {
  const { email } = await requireAccount(db, orgId, id);
  await db.deleteFrom('sessions').where('memberId', '=', id).execute();
  await db.deleteFrom('codes').where('purpose', '=', 'reset').where('email', '=', email).execute();
}

// ─── The review after a restore ───

async function findUnreviewedRestore(db: Database, orgId: string): Promise<number | null> {
  const latest = await db
    .selectFrom('audit')
    .select(['action', 'at'])
    .where('orgId', '=', orgId)
    .where('action', 'in', ['team.reviewNeeded', 'team.reviewed'])
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.action === 'team.reviewNeeded' ? latest.at : null;
}

export function confirmMemberReview(ctx: Context, actor: Actor): Promise<void> {
  const detail = 'The members and their roles were reviewed.';
  return recordAudit(ctx.db, { ...actor, at: ctx.now(), action: 'team.reviewed', detail });
}
