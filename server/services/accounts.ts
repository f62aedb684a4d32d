import { randomUUID } from 'node:crypto';
import { ROLE_LABELS, type Actor, type Role } from '@domain/permissions';
import { normalizeEmail } from '@domain/protocol/auth';
import type { Lookup } from '@domain/records/definition';
import type { Stored } from '@domain/records/registry';
import type { Context } from '../context';
import { listRecords } from '../db/records';
import type { Database } from '../db/schema';
import type { AccountRow } from '../db/tables/accounts';
import { HttpError } from '../errors';
import { recordAudit } from './audit';
import { hashPassword } from './auth/passwords';
import { writeRecords, type RecordBatch } from './records';

export interface NewMember {
  orgId: string;
  email: string;
  password: string;
  displayName: string;
  role: Role;
}

export async function createOrganization(ctx: Context, { name }: { name: string }): Promise<string> {
  const orgId = randomUUID();
  await writeRecords(ctx, orgId, (batch) => addOrganization(ctx, batch, orgId, name));
  return orgId;
}

export async function createMember(ctx: Context, { password, ...member }: NewMember): Promise<Actor> {
  const passwordHash = await hashPassword(password);
  return writeRecords(ctx, member.orgId, (batch) => addMember(ctx, batch, { ...member, passwordHash }));
}

export async function addOrganization(
  ctx: Context,
  batch: RecordBatch,
  id: string,
  name: string,
): Promise<void> {
  const seatLimit = ctx.config.teamSeats;
  await batch.put('organization', { id, name: name.trim(), planTier: 'team', seatLimit, lapsedAt: null });
}

export async function addMember(
  ctx: Context,
  batch: RecordBatch,
  fields: Omit<NewMember, 'password'> & { passwordHash: string },
): Promise<Actor> {
  const { orgId, role, passwordHash } = fields;
  const email = normalizeEmail(fields.email);
  const displayName = fields.displayName.trim();
  const memberId = randomUUID();

  await requireFreeSeat(ctx, batch, orgId);
  await batch.db
    .insertInto('accounts')
    .values({ memberId, orgId, email, passwordHash })
    .onConflict((clash) => clash.column('email').doNothing())
    .returning('memberId')
    .executeTakeFirstOrThrow(
      () => new HttpError(409, 'emailTaken', `${email} already has an account here. Use another address.`),
    );
  await batch.put('member', {
    id: memberId,
    orgId,
    authSubject: memberId,
    displayName,
    role,
    isActive: true,
  });

  const detail = `${displayName} (${email}) as ${ROLE_LABELS[role]}`;
  await recordAudit(batch.db, { orgId, memberId, at: ctx.now(), action: 'team.joined', detail });
  return { memberId, orgId, role };
}

export async function findAccount(db: Database, email: string): Promise<AccountRow | null> {
  const query = db.selectFrom('accounts').selectAll().where('email', '=', normalizeEmail(email));
  return (await query.executeTakeFirst()) ?? null;
}

export function requireAccount(db: Database, orgId: string, memberId: string): Promise<AccountRow> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow(describeMissingMember);
}

export function describeMissingMember(): HttpError {
  return new HttpError(404, 'noSuchMember', 'Your organization has no such member.');
}

export async function requireOrganization(lookup: Lookup, orgId: string): Promise<Stored<'organization'>> {
  const organization = await lookup.get('organization', orgId);
  if (!organization) throw new Error(`Organization ${orgId} does not exist.`);
  return organization;
}

// ─── Seats ───

/** An active member holds a seat, and so does a pending invite. */
export async function countSeats(db: Database, orgId: string, now: number): Promise<number> {
  const members = await listRecords(db, orgId, 'member');
  const invites = await db
    .selectFrom('codes')
    .select('id')
    .where('orgId', '=', orgId)
    .where('purpose', '=', 'invite')
    .where('expiresAt', '>', now)
    .execute();
  return members.filter(({ isActive }) => isActive).length + invites.length;
}

/** The batch holds the organization's write lock, so two requests cannot both take the last seat. */
export async function requireFreeSeat(ctx: Context, batch: RecordBatch, orgId: string): Promise<void> {
  const { seatLimit } = await requireOrganization(batch, orgId);
  if ((await countSeats(batch.db, orgId, ctx.now())) < seatLimit) return;
  const seats = seatLimit === 1 ? 'The only seat is' : `All ${seatLimit} seats are`;
  throw new HttpError(402, 'seatLimit', `${seats} taken. Upgrade the plan, or free a seat.`);
}
