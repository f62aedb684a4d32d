import type { PinLock } from '@domain/pin';
import type { Grant } from '@domain/protocol/auth';
import { deleteSecret, readSecret, writeSecret } from '../secrets';

/** One member's cached session on this tablet. */
export interface Profile {
  serverUrl: string;
  grant: Grant;
  /** When the server last confirmed the session, by this tablet's clock. */
  reachedAt: number;
  pin: PinLock | null;
}

/** Secure storage cannot list its keys, and holds about 2 kB under each, so the profiles are indexed here. */
export interface Roster {
  /** Whose session opens at the next start. */
  activeId: string | null;
  /** Who can unlock a session with a PIN. */
  pinIds: string[];
  lastServerUrl: string | null;
}

const ROSTER_KEY = 'drillops.roster';
const EMPTY_ROSTER: Roster = { activeId: null, pinIds: [], lastServerUrl: null };

const keyOf = (memberId: string): string => `drillops.profile.${memberId}`;

let lastWrite: Promise<unknown> = Promise.resolve();

/** Writes take turns, so that a slow token refresh cannot land after the sign-out that followed it. */
function writeInTurn(write: () => Promise<void>): Promise<void> {
  return (lastWrite = lastWrite.then(write, write));
}

async function readJson<T>(key: string): Promise<T | null> {
  const text = await readSecret(key);
  return text === null ? null : (JSON.parse(text) as T);
}

export async function loadRoster(): Promise<Roster> {
  return (await readJson<Roster>(ROSTER_KEY)) ?? EMPTY_ROSTER;
}

export function loadProfile(memberId: string): Promise<Profile | null> {
  return readJson<Profile>(keyOf(memberId));
}

export function saveProfile(profile: Profile, standing: 'active' | 'locked'): Promise<void> {
  const memberId = profile.grant.member.id;
  return writeInTurn(async () => {
    await writeSecret(keyOf(memberId), JSON.stringify(profile));
    const roster = leaveOut(await loadRoster(), memberId);
    if (profile.pin) roster.pinIds.push(memberId);
    if (standing === 'active')
      Object.assign(roster, { activeId: memberId, lastServerUrl: profile.serverUrl });
    await writeSecret(ROSTER_KEY, JSON.stringify(roster));
  });
}

/** Forgets the tokens and the PIN. The member's database, with its outbox, stays. */
export function deleteProfile(memberId: string): Promise<void> {
  return writeInTurn(async () => {
    await deleteSecret(keyOf(memberId));
    await writeSecret(ROSTER_KEY, JSON.stringify(leaveOut(await loadRoster(), memberId)));
  });
}

function leaveOut(roster: Roster, memberId: string): Roster {
  return {
    ...roster,
    activeId: roster.activeId === memberId ? null : roster.activeId,
    pinIds: roster.pinIds.filter((id) => id !== memberId),
  };
}
