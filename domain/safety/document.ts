import { MINUTE_MS } from '../dates';
import { can, type Actor } from '../permissions';
import type { Lookup } from '../records/definition';
import { isApprover } from './body';
import { sortRevisions, type StoredRevision } from './lineage';
import type { DocParts, EventAction, Person, SafetyEvent, Signature } from './parts';

// What a document's records add up to. The answer is the same in whatever order they arrived.

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export type StoredSignature = DocParts['signatures'][number];

export interface Signer extends Person {
  /** More than one when two tablets listed the same person; none for a permit's approver. */
  attendeeIds: string[];
  isApprover: boolean;
  signature: StoredSignature | null;
  removal: SafetyEvent | null;
}

/** How far a document has come, leaving aside the time of day. */
export type Progress = 'draft' | 'reopened' | 'saved' | 'unapproved' | 'approved' | 'closedOut' | 'voided';

export interface SafetyDocument extends DocParts {
  current: StoredRevision;
  /** Everyone who is asked to sign the current revision. */
  signers: Signer[];
  removed: Signer[];
  progress: Progress;
}

/** Null until both the document and a revision are at hand. */
export async function loadDocument(lookup: Lookup, docId: string): Promise<SafetyDocument | null> {
  const doc = await lookup.get('safetyDoc', docId);
  if (!doc) return null;
  return assembleDocument({
    doc,
    revisions: await lookup.inGroup('safetyRevision', docId),
    attendees: await lookup.inGroup('attendee', docId),
    signatures: await lookup.inGroup('signature', docId),
    events: await lookup.inGroup('safetyEvent', docId),
  });
}

export function assembleDocument(unsorted: DocParts): SafetyDocument | null {
  const events = sortByTime(unsorted.events, ({ at }) => at);
  const parts: DocParts = {
    doc: unsorted.doc,
    revisions: sortRevisions(unsorted.revisions, events),
    attendees: sortByTime(unsorted.attendees, ({ addedAt }) => addedAt),
    signatures: sortByTime(unsorted.signatures, ({ signedAt }) => signedAt),
    events,
  };
  const current = parts.revisions[0];
  if (!current) return null;
  const everyone = listSigners(parts, current);
  const signers = everyone.filter(({ removal }) => !removal);
  const removed = everyone.filter(({ removal }) => removal);
  return { ...parts, current, signers, removed, progress: judgeProgress(parts, current, signers) };
}

/** Everyone ever listed, once each, with their signature on this revision. */
export function listSigners(parts: DocParts, revision: StoredRevision): Signer[] {
  const { body } = revision;
  const people = new Map<string, Person>();
  if (body.kind === 'permit') {
    const { approverId: personId, approverName: name } = body;
    people.set(personId, { personId, name, isGuest: false, company: '', job: 'Approver' });
  }
  const signatures = parts.signatures.filter(({ revisionId }) => revisionId === revision.id);
  for (const { personId, name, isGuest, company, job } of parts.attendees) {
    if (!people.has(personId)) people.set(personId, { personId, name, isGuest, company, job });
  }
  return [...people.values()].map((person) => {
    const listings = parts.attendees.filter(({ personId }) => personId === person.personId);
    const removals = listings.map(({ id }) => findEvent(parts, 'removed', id));
    const approves = isApprover(body, person.personId);
    return {
      ...person,
      attendeeIds: listings.filter((_, index) => !removals[index]).map(({ id }) => id),
      isApprover: approves,
      signature: signatures.find(({ personId }) => personId === person.personId) ?? null,
      removal: approves || removals.includes(null) ? null : (removals.at(-1) ?? null),
    };
  });
}

export function findEvent(parts: DocParts, action: EventAction, subjectId?: string): SafetyEvent | null {
  const matches = (event: SafetyEvent): boolean =>
    event.action === action && (subjectId === undefined || event.subjectId === subjectId);
  return parts.events.find(matches) ?? null;
}

export function listUnsigned(signers: readonly Signer[]): Signer[] {
  return signers.filter(({ signature }) => !signature);
}

export function countSignatures(parts: DocParts, revision: StoredRevision): number {
  return listSigners(parts, revision).filter(({ signature }) => signature).length;
}

/** Why these people's document cannot be saved yet, or null when it can. */
export function explainBlockedSave(signers: readonly Signer[]): string | null {
  if (signers.length === 0) return 'Add at least one person to sign.';
  const waiting = listUnsigned(signers).length;
  if (waiting === 0) return null;
  const who = waiting === 1 ? '1 person still has' : `${waiting} people still have`;
  return `${who} to sign. Signatures so far are kept.`;
}

/** True once nothing more may be signed or edited. */
export function hasEnded({ progress }: Pick<SafetyDocument, 'progress'>): boolean {
  return progress === 'voided' || progress === 'closedOut';
}

export function isReadyToSeal({ progress, signatures }: SafetyDocument): boolean {
  return signatures.length > 0 && (progress === 'saved' || progress === 'approved' || hasEnded({ progress }));
}

export function describePerson({ isGuest, company, job }: Person): string {
  return [isGuest ? 'Guest' : 'Member', company, job].filter(Boolean).join(' · ');
}

/** Staff witness anyone's signature but a permit's sign-off. Crew give only their own. */
export function canTakeSignature(actor: Actor, signer: Pick<Signer, 'personId' | 'isApprover'>): boolean {
  const isOwn = signer.personId === actor.memberId;
  return signer.isApprover
    ? isOwn && can(actor.role, 'signOffPermits')
    : isOwn || can(actor.role, 'runMeetings');
}

/** Whose signatures this tablet can take. Passed round, it takes none that would count as the holder's own. */
export function listWaiting(signers: readonly Signer[], actor: Actor, isPassedRound: boolean): Signer[] {
  return listUnsigned(signers).filter(
    (signer) => canTakeSignature(actor, signer) && !(isPassedRound && signer.personId === actor.memberId),
  );
}

/** Who signs after this person: the next one down the list who has yet to, going round to the top. */
export function findNextSigner(
  waiting: readonly Signer[],
  all: readonly Signer[],
  afterId: string,
): Signer | null {
  const start = all.findIndex(({ personId }) => personId === afterId) + 1;
  const inTurn = [...all.slice(start), ...all.slice(0, start)];
  return inTurn.find((signer) => signer.personId !== afterId && waiting.includes(signer)) ?? null;
}

/** The member whose session took a signature, unless it was the signer's own. */
export function findWitness({ personId, signedInId, signedInName }: Signature): string | null {
  return personId === signedInId ? null : signedInName;
}

/** A late receipt is only a spell offline, but a receipt before the signing proves the clock wrong. */
export function isClockInDoubt({ clockSkewMs, signedAt, receivedAt }: Signature): boolean {
  return Math.abs(clockSkewMs ?? 0) > CLOCK_TOLERANCE_MS || signedAt - receivedAt > CLOCK_TOLERANCE_MS;
}

function judgeProgress(parts: DocParts, current: StoredRevision, signers: Signer[]): Progress {
  if (findEvent(parts, 'voided')) return 'voided';
  if (current.body.kind === 'permit') {
    if (findEvent(parts, 'closedOut')) return 'closedOut';
    return signers.some((signer) => signer.isApprover && signer.signature) ? 'approved' : 'unapproved';
  }
  if (!findEvent(parts, 'saved', current.id)) return 'draft';
  return explainBlockedSave(signers) ? 'reopened' : 'saved';
}

function sortByTime<T extends { id: string }>(items: readonly T[], timeOf: (item: T) => number): T[] {
  return [...items].sort((a, b) => timeOf(a) - timeOf(b) || compareIds(a, b));
}

function compareIds(a: { id: string }, b: { id: string }): number {
  return Number(a.id > b.id) - Number(a.id < b.id);
}
