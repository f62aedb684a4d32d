import type { Actor } from '@domain/permissions';
import { createPinLock, describeWrongPin, pinSchema, tryPin } from '@domain/pin';
import { SESSION_IDLE_MS, type Grant } from '@domain/protocol/auth';
import type { Organization } from '@domain/records/team';
import { api, createCredentials, describeFailure, setActiveCredentials } from '../api';
import { createId } from '../ids';
import { closeWorkspace, openWorkspace } from '../workspace';
import { deleteProfile, loadProfile, loadRoster, saveProfile, type Profile } from './profiles';

const SIGN_OUT_TIMEOUT_MS = 3000;
const ENDED_NOTICE = 'Your session has ended. Sign in again; your work on this tablet is kept.';
const IDLE_NOTICE = 'This session has not reached the server for 30 days. Sign in again; your work is kept.';

/** What screens may know of the session. The tokens stay in this module. */
export interface Session {
  member: Grant['member'];
  actor: Actor;
  organization: Organization;
  isDemo: boolean;
  hasPin: boolean;
}

export type SessionState =
  | { status: 'opening' }
  | { status: 'unavailable'; message: string }
  | { status: 'signedOut'; notice: string | null }
  | { status: 'signedIn'; session: Session };

let active: Profile | null = null;
let state: SessionState = { status: 'opening' };
const listeners = new Set<(state: SessionState) => void>();

export function subscribeToSession(listener: (state: SessionState) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function publish(next: SessionState): void {
  state = next;
  for (const listener of listeners) listener(next);
}

function describeSession({ grant: { member, organization, simulated }, pin }: Profile): Session {
  const actor = { memberId: member.id, orgId: organization.id, role: member.role };
  return { member, actor, organization, isDemo: simulated, hasPin: pin !== null };
}

function requireActive(): Profile {
  if (!active) throw new Error('You are signed out. Sign in to continue.');
  return active;
}

function isIdle({ reachedAt }: Profile): boolean {
  return Date.now() - reachedAt > SESSION_IDLE_MS;
}

export interface SessionEnd {
  at: number;
  /** What would put it off: the member's password, or any contact with the server. */
  needs: 'password' | 'server';
}

export function findSessionEnd(): SessionEnd {
  const { grant, reachedAt } = requireActive();
  const idleAt = reachedAt + SESSION_IDLE_MS;
  return grant.endsAt !== undefined && grant.endsAt < idleAt
    ? { at: grant.endsAt, needs: 'password' }
    : { at: idleAt, needs: 'server' };
}

// ─── Entering ───

/** Opens the cached session, with or without a network. Storage that fails wipes nothing: call it again. */
export async function restoreSession(): Promise<void> {
  publish({ status: 'opening' });
  try {
    const { activeId } = await loadRoster();
    const profile = activeId === null ? null : await loadProfile(activeId);
    if (!profile) await leave(null);
    else if (isIdle(profile)) await forget(profile, IDLE_NOTICE);
    else await enter(profile);
  } catch (error) {
    const message = `The saved session cannot be read. Unlock the device, then retry. (${describeFailure(error)})`;
    publish({ status: 'unavailable', message });
  }
}

export async function beginSession(serverUrl: string, grant: Grant): Promise<void> {
  const pin = (await loadProfile(grant.member.id))?.pin ?? null;
  const profile = { serverUrl, grant, reachedAt: Date.now(), pin };
  await saveProfile(profile, 'active');
  await enter(profile);
}

async function enter(profile: Profile): Promise<void> {
  active = profile;
  const credentials = createCredentials({
    baseUrl: profile.serverUrl,
    tokens: profile.grant,
    onRenewed: (grant) => acceptRenewal(profile, grant),
    onEnded: () => {
      // Should the deletion fail, the next start meets the same refusal and tries again.
      if (active === profile) forget(profile, ENDED_NOTICE).catch(() => {});
    },
  });
  setActiveCredentials({ memberId: profile.grant.member.id, credentials });
  await openData(profile);
}

async function openData(profile: Profile): Promise<void> {
  try {
    await openWorkspace(describeSession(profile).actor);
    if (active === profile) publish({ status: 'signedIn', session: describeSession(profile) });
  } catch (error) {
    if (active === profile) publish({ status: 'unavailable', message: describeFailure(error) });
  }
}

async function acceptRenewal(profile: Profile, grant: Grant): Promise<void> {
  // After a change of shift the stored token is one behind, which the server accepts.
  if (active !== profile) return;
  const isNewRole = grant.member.role !== profile.grant.member.role;
  Object.assign(profile, { grant, reachedAt: Date.now() });
  // A locked keychain must not end a working session. The next renewal stores it.
  await saveProfile(profile, 'active').catch(() => {});
  if (active !== profile || !isNewRole) return;

  publish({ status: 'opening' });
  // Not awaited: closing the old workspace waits for its sync, which is waiting for this renewal.
  void openData(profile);
}

// ─── Leaving ───

async function leave(notice: string | null): Promise<void> {
  active = null;
  setActiveCredentials(null);
  publish({ status: 'signedOut', notice });
  await closeWorkspace();
}

async function forget(profile: Profile, notice: string | null): Promise<void> {
  await Promise.all([deleteProfile(profile.grant.member.id), leave(notice)]);
}

/** Works offline too; the server then lists the device until its session runs out. */
export async function signOut(): Promise<void> {
  const profile = requireActive();
  await api.post('/auth/logout', {}, { timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => {});
  await forget(profile, null);
}

/** For a member whose data will not open, who must not keep the tablet from everyone else. */
export async function abandonSession(): Promise<void> {
  if (!active) await leave(null);
  else if (active.pin) await lockSession();
  else await forget(active, null);
}

/** For a tablet that stays on for a month without a link. */
export async function endSessionIfIdle(): Promise<void> {
  if (active && isIdle(active)) await forget(active, IDLE_NOTICE);
}

// ─── PINs ───

export async function setPin(pin: string | null): Promise<void> {
  const profile = requireActive();
  profile.pin = pin === null ? null : createPinLock(pinSchema.validateSync(pin), createId());
  await saveProfile(profile, 'active');
  if (state.status === 'signedIn') publish({ ...state, session: { ...state.session, hasPin: pin !== null } });
}

/** Hands the tablet to the next shift. The member's PIN opens the session again, offline too. */
export async function lockSession(): Promise<void> {
  const profile = requireActive();
  if (!profile.pin) throw new Error('Set a PIN first, or sign out.');
  await Promise.all([saveProfile(profile, 'locked'), leave(null)]);
}

export async function listLockedMembers(): Promise<Grant['member'][]> {
  const profiles = await Promise.all((await loadRoster()).pinIds.map(loadProfile));
  return profiles
    .flatMap((profile) => (profile ? [profile.grant.member] : []))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

export async function unlockSession(memberId: string, pin: string): Promise<void> {
  const profile = await loadProfile(memberId);
  if (!profile || isIdle(profile)) {
    await deleteProfile(memberId);
    throw new Error(profile ? IDLE_NOTICE : ENDED_NOTICE);
  }
  await spendPinTry(profile, pin);
  await saveProfile(profile, 'active');
  await enter(profile);
}

/** Throws unless this is the signed-in member's PIN. The last wrong try signs them out. */
export async function confirmPin(pin: string): Promise<void> {
  await spendPinTry(requireActive(), pin);
}

async function spendPinTry(profile: Profile, pin: string): Promise<void> {
  if (!profile.pin) throw new Error('No PIN is set on this tablet.');
  const { opened, lock } = tryPin(profile.pin, pin);
  profile.pin = lock;
  if (lock.triesLeft === 0) await forget(profile, describeWrongPin(lock));
  else await saveProfile(profile, profile === active ? 'active' : 'locked');
  if (!opened) throw new Error(describeWrongPin(lock));
}
