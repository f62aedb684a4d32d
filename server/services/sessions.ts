import { randomUUID } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@domain/dates';
import type { Actor } from '@domain/permissions';
import { normalizeEmail, SESSION_IDLE_MS, type Grant, type SignInRequest } from '@domain/protocol/auth';
import type { Device } from '@domain/protocol/team';
import type { Context } from '../context';
import { findRecord } from '../db/records';
import type { Database } from '../db/schema';
import type { AccountRow, SessionRow } from '../db/tables/accounts';
import { HttpError, isStorageFailure } from '../errors';
import { findAccount, requireAccount } from './accounts';
import { recordAudit } from './audit';
import { limitGuessing } from './auth/guessing';
import { verifyPassword } from './auth/passwords';
import { readAccessToken, readRefreshToken, signAccessToken, signRefreshToken } from './auth/tokens';

/** However much it is used, a session ends this long after its password was last entered. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Who is behind a request or a socket. */
export interface Caller {
  actor: Actor;
  sessionId: string;
  memberVersion: number;
  /** When the access token runs out. */
  expiresAt: number;
}

/** Where a sign-in comes from. */
export interface Origin {
  address: string;
  deviceName?: string;
}

type Owner = Pick<AccountRow, 'memberId' | 'orgId'>;

// ─── Checking a token ───

/** Null for a token that is forged or expired, or whose session or member has changed since it was made. */
export async function authenticate(ctx: Context, token: string): Promise<Caller | null> {
  const claims = await readAccessToken(ctx, token);
  if (!claims) return null;
  const actor = { memberId: claims.sub, orgId: claims.org, role: claims.role };
  const caller = {
    actor,
    sessionId: claims.sid,
    memberVersion: claims.ver,
    expiresAt: claims.exp * SECOND_MS,
  };
  return (await isStillAllowed(ctx, caller)) ? caller : null;
}

/** For a socket, which outlives its token: asks the database what a missed `revoked` event would have said. */
export async function isStillAllowed(ctx: Context, { sessionId, memberVersion }: Caller): Promise<boolean> {
  const found = await ctx.db
    .selectFrom('sessions')
    .innerJoin('records', 'records.id', 'sessions.memberId')
    .select('sessions.id')
    .where('sessions.id', '=', sessionId)
    .where('records.entity', '=', 'member')
    .where('records.version', '=', memberVersion)
    .executeTakeFirst();
  return found !== undefined;
}

// ─── Starting and renewing ───

export async function signIn(ctx: Context, request: SignInRequest, address: string): Promise<Grant> {
  const email = normalizeEmail(request.email);
  const account = await findAccount(ctx.db, email);
  const isRight = await limitGuessing(ctx, email, address, () =>
    verifyPassword(account?.passwordHash ?? null, request.password),
  );
  const member = account && (await findRecord(ctx.db, account.orgId, 'member', account.memberId));
  if (isRight && account && member?.isActive) {
    return startSession(ctx, account, { address, deviceName: request.deviceName });
  }

  const detail = `${isRight ? 'Deactivated account' : 'Wrong password'}, from ${address}`;
  if (account) await recordAudit(ctx.db, { ...account, at: ctx.now(), action: 'session.refused', detail });
  else ctx.log.warn({ address }, 'A sign-in named an unknown account');
  throw isRight
    ? new HttpError(403, 'deactivated', 'This account is deactivated. Ask an admin to restore it.')
    : new HttpError(401, 'wrongCredentials', 'The email or the password is wrong. Check both.');
}

export async function startSession(ctx: Context, { memberId, orgId }: Owner, origin: Origin): Promise<Grant> {
  const { address, deviceName = 'Unnamed device' } = origin;
  const at = ctx.now();
  const session = { id: randomUUID(), memberId, orgId, deviceName, address, generation: 0 };
  await ctx.db.transaction().execute(async (db) => {
    await db
      .deleteFrom('sessions')
      .where('orgId', '=', orgId)
      .where('refreshedAt', '<', at - SESSION_IDLE_MS)
      .execute();
    await db
      .insertInto('sessions')
      .values({ ...session, startedAt: at, refreshedAt: at })
      .execute();
    const detail = `${deviceName}, from ${address}`;
    await recordAudit(db, { orgId, memberId, at, action: 'session.started', detail });
  });
  return createGrant(ctx, { ...session, startedAt: at });
}

/**
 * Rotates the refresh token. The one before the newest gets the newest again, since its holder may never
 * have had the reply. Any older one means that two devices hold the session, and ends it for both.
 */
export async function refreshSession(ctx: Context, refreshToken: string, address: string): Promise<Grant> {
  const claims = await readRefreshToken(ctx, refreshToken);
  if (!claims) throw describeEndedSession();
  const session = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', claims.sessionId)
    .executeTakeFirstOrThrow(describeEndedSession);
  if (isExpired(session, ctx.now())) throw describeEndedSession();

  const generation = claims.generation + 1;
  if (generation < session.generation) {
    const detail = `${session.deviceName}: an old token came back from ${address}, so it may have been copied`;
    await endSession(ctx, session, { memberId: session.memberId, detail });
    throw describeEndedSession();
  }
  await ctx.db
    .updateTable('sessions')
    .set({ generation, address, refreshedAt: ctx.now() })
    .where('id', '=', session.id)
    .where('generation', '<=', generation)
    .execute();
  return createGrant(ctx, { ...session, generation });
}

/** Whether the database would refuse the write that a refresh needs. SQLite skips one that changes nothing. */
export function isRefreshImpossible({ db }: Context, { sessionId }: Caller): Promise<boolean> {
  return db
    .updateTable('sessions')
    .set((session) => ({ refreshedAt: session('refreshedAt', '+', 1) }))
    .where('id', '=', sessionId)
    .execute()
    .then(() => false, isStorageFailure);
}

/** As good as signing in again, but the tablet's sockets and alerts carry on. */
export async function extendSession(
  ctx: Context,
  { actor, sessionId }: Caller,
  password: string,
  address: string,
): Promise<void> {
  const { orgId, memberId } = actor;
  await confirmPassword(ctx, actor, password, address);
  const at = ctx.now();
  await ctx.db.transaction().execute(async (db) => {
    const { deviceName } = await db
      .updateTable('sessions')
      .set({ startedAt: at })
      .where('id', '=', sessionId)
      .returning('deviceName')
      .executeTakeFirstOrThrow(describeEndedSession);
    const detail = `${deviceName} stays signed in, from ${address}`;
    await recordAudit(db, { orgId, memberId, at, action: 'session.started', detail });
  });
}

/** Throws unless this is the signed-in member's password. Wrong tries count as they do at sign-in. */
export async function confirmPassword(
  ctx: Context,
  actor: Actor,
  password: string,
  address: string,
): Promise<AccountRow> {
  const account = await requireAccount(ctx.db, actor.orgId, actor.memberId);
  const isRight = await limitGuessing(ctx, account.email, address, () =>
    verifyPassword(account.passwordHash, password),
  );
  if (!isRight) throw new HttpError(400, 'wrongPassword', 'The current password is wrong.');
  return account;
}

async function createGrant(
  ctx: Context,
  { id: sessionId, orgId, memberId, generation, startedAt }: Omit<SessionRow, 'refreshedAt'>,
): Promise<Grant> {
  const member = await findRecord(ctx.db, orgId, 'member', memberId);
  const organization = await findRecord(ctx.db, orgId, 'organization', orgId);
  if (!member?.isActive || !organization) throw describeEndedSession();
  const { email } = await requireAccount(ctx.db, orgId, memberId);
  const { role, displayName, version } = member;
  return {
    accessToken: await signAccessToken(ctx, {
      sub: memberId,
      org: orgId,
      role,
      sid: sessionId,
      ver: version,
    }),
    refreshToken: await signRefreshToken(ctx, { sessionId, generation }),
    member: { id: memberId, displayName, role, email },
    organization,
    simulated: ctx.config.simulated,
    endsAt: startedAt + SESSION_LIFETIME_MS,
  };
}

function isExpired({ startedAt, refreshedAt }: SessionRow, now: number): boolean {
  return now - refreshedAt > SESSION_IDLE_MS || now - startedAt > SESSION_LIFETIME_MS;
}

function describeEndedSession(): HttpError {
  return new HttpError(401, 'sessionEnded', 'Your session has ended. Sign in again; your work is kept.');
}

// ─── Listing and ending ───

/** The organization's signed-in devices, most recently seen first. */
export async function listDevices(ctx: Context, { actor, sessionId }: Caller): Promise<Device[]> {
  const sessions = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('orgId', '=', actor.orgId)
    .orderBy('refreshedAt', 'desc')
    .execute();
  return sessions
    .filter((session) => !isExpired(session, ctx.now()))
    .map(({ id, memberId, deviceName, address, startedAt, refreshedAt }) => ({
      id,
      memberId,
      name: deviceName,
      address,
      startedAt,
      seenAt: refreshedAt,
      isCurrent: id === sessionId,
    }));
}

/** Signs out one of the organization's devices: the caller's own, or another for an admin. */
export async function signOutDevice(ctx: Context, actor: Actor, sessionId: string): Promise<void> {
  const session = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .where('orgId', '=', actor.orgId)
    .executeTakeFirstOrThrow(() => new HttpError(404, 'noSuchDevice', 'That device is already signed out.'));
  const { email } = await requireAccount(ctx.db, session.orgId, session.memberId);
  await endSession(ctx, session, { memberId: actor.memberId, detail: `${email} on ${session.deviceName}` });
}

async function endSession(
  ctx: Context,
  { id, orgId, memberId }: SessionRow,
  cause: { memberId: string; detail: string },
): Promise<void> {
  await ctx.db.transaction().execute(async (db) => {
    await db.deleteFrom('sessions').where('id', '=', id).execute();
    await recordAudit(db, { ...cause, orgId, at: ctx.now(), action: 'session.ended' });
  });
  ctx.bus.publish('revoked', { memberId, sessionId: id });
}

/**
 * For a restored backup, in which ended sessions, used links and deactivated members would all be back. The
 * audit entry makes the app ask each organization's admins to review the members.
 */
export async function endAllSessions(db: Database, at = Date.now()): Promise<void> {
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('codes').execute();
  const detail = 'A backup was restored. Every session and every pending link was ended.';
  for (const { orgId } of await db.selectFrom('accounts').select('orgId').distinct().execute()) {
    await recordAudit(db, { orgId, at, memberId: null, action: 'team.reviewNeeded', detail });
  }
}
