import { randomUUID } from 'node:crypto';
import type {
  AcceptInviteRequest,
  ChangePasswordRequest,
  Grant,
  LinkDetails,
  ResetPasswordRequest,
  SetupRequest,
} from '@domain/protocol/auth';
import type { Role } from '@domain/permissions';
import type { Context } from '../../context';
import { findRecord } from '../../db/records';
import type { Database } from '../../db/schema';
import type { AccountRow, CodeRow } from '../../db/tables/accounts';
import { addMember, addOrganization, describeMissingMember, findAccount } from '../accounts';
import { recordAudit } from '../audit';
import { writeRecords } from '../records';
import { confirmPassword, startSession, type Caller } from '../sessions';
import { findCode, useUpCode } from './codes';
import { forgetTries } from './guessing';
import { hashPassword, refuseCommonPassword } from './passwords';

// The ways in which someone comes to have a password.

/** Invite and reset codes always name these. */
type LinkRow = CodeRow & { orgId: string; email: string; role: Role };

export async function needsSetup(db: Database): Promise<boolean> {
  return (await db.selectFrom('accounts').select('memberId').limit(1).executeTakeFirst()) === undefined;
}

export async function setUpOrganization(
  ctx: Context,
  request: SetupRequest,
  address: string,
): Promise<Grant> {
  const { email, displayName, deviceName } = request;
  const code = await findCode(ctx.db, ctx.now(), request.code, ['setup']);
  const passwordHash = await hashNewPassword(request.password);
  const orgId = randomUUID();
  const admin = await writeRecords(ctx, orgId, async (batch) => {
    await useUpCode(batch.db, code);
    // Each start of an empty server printed a code, and those left in its logs must not stay good.
    if (await needsSetup(batch.db)) await batch.db.deleteFrom('codes').execute();
    await addOrganization(ctx, batch, orgId, request.organizationName);
    return addMember(ctx, batch, { orgId, email, displayName, passwordHash, role: 'admin' });
  });
  return startSession(ctx, admin, { address, deviceName });
}

export async function describeLink(ctx: Context, code: string): Promise<LinkDetails> {
  const { purpose, orgId, email, role } = await findLink(ctx, code, ['invite', 'reset']);
  const organization = await findRecord(ctx.db, orgId, 'organization', orgId);
  return {
    purpose: purpose as LinkDetails['purpose'],
    organizationName: organization?.name ?? '',
    email,
    role,
  };
}

export async function acceptInvite(
  ctx: Context,
  request: AcceptInviteRequest,
  address: string,
): Promise<Grant> {
  const { displayName, deviceName } = request;
  const invite = await findLink(ctx, request.code, ['invite']);
  const { orgId, email, role } = invite;
  const passwordHash = await hashNewPassword(request.password);
  const member = await writeRecords(ctx, orgId, async (batch) => {
    await useUpCode(batch.db, invite);
    return addMember(ctx, batch, { orgId, email, role, displayName, passwordHash });
  });
  return startSession(ctx, member, { address, deviceName });
}

export async function resetPassword(
  ctx: Context,
  request: ResetPasswordRequest,
  address: string,
): Promise<Grant> {
  const reset = await findLink(ctx, request.code, ['reset']);
  const account = await findAccount(ctx.db, reset.email);
  if (!account) throw describeMissingMember();
  await replacePassword(ctx, account, request.password, { reset });
  return startSession(ctx, account, { address, deviceName: request.deviceName });
}

export async function changePassword(
  ctx: Context,
  { actor, sessionId }: Caller,
  request: ChangePasswordRequest,
  address: string,
): Promise<void> {
  const account = await confirmPassword(ctx, actor, request.currentPassword, address);
  await replacePassword(ctx, account, request.password, { keptSessionId: sessionId });
}

/** Whoever knew the old password, or holds another reset link, is shut out with it. */
async function replacePassword(
  ctx: Context,
  { memberId, orgId, email }: AccountRow,
  password: string,
  { reset, keptSessionId = '' }: { reset?: CodeRow; keptSessionId?: string },
): Promise<void> {
  const passwordHash = await hashNewPassword(password);
  const ended = await ctx.db.transaction().execute(async (db) => {
    if (reset) await useUpCode(db, reset);
    await db.deleteFrom('codes').where('purpose', '=', 'reset').where('email', '=', email).execute();
    await db.updateTable('accounts').set({ passwordHash }).where('memberId', '=', memberId).execute();
    await forgetTries(db, email);
    const detail = reset ? 'With a reset link' : 'With the old password';
    await recordAudit(db, { orgId, memberId, at: ctx.now(), action: 'session.passwordChanged', detail });
    return db
      .deleteFrom('sessions')
      .where('memberId', '=', memberId)
      .where('id', '!=', keptSessionId)
      .returning('id')
      .execute();
  });
  for (const { id } of ended) ctx.bus.publish('revoked', { memberId, sessionId: id });
}

function findLink(ctx: Context, code: string, purposes: LinkDetails['purpose'][]): Promise<LinkRow> {
  return findCode(ctx.db, ctx.now(), code, purposes) as Promise<LinkRow>;
}

async function hashNewPassword(password: string): Promise<string> {
  await refuseCommonPassword(password);
  return hashPassword(password);
}
