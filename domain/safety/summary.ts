import { dateIn, type PlainDate } from '../dates';
import type { DocKind } from './body';
import { hasEnded, listUnsigned, type Progress, type SafetyDocument } from './document';
import { listLostEdits } from './lineage';
import type { Person } from './parts';

/** All that a list needs of a document. It holds nothing that depends on the time of day. */
export interface DocSummary {
  id: string;
  wellId: string;
  kind: DocKind;
  topic: string;
  startsAt: number;
  endsAt: number | null;
  progress: Progress;
  signerCount: number;
  signedCount: number;
  /** The members who have yet to sign. */
  waitingIds: string[];
  lostEdits: { id: string; authorId: string | null }[];
  guests: Person[];
  searchText: string;
}

export type Stage = Exclude<Progress, 'unapproved' | 'approved'> | 'pending' | 'active' | 'expired';
export type DocStatus = 'draft' | 'open' | 'closed';

export const STAGES: Record<Stage, { label: string; status: DocStatus }> = {
  draft: { label: 'Draft', status: 'draft' },
  reopened: { label: 'Reopened', status: 'open' },
  saved: { label: 'Signed', status: 'closed' },
  pending: { label: 'Pending', status: 'open' },
  active: { label: 'Active', status: 'open' },
  expired: { label: 'Expired', status: 'open' },
  closedOut: { label: 'Closed out', status: 'closed' },
  voided: { label: 'Void', status: 'closed' },
};

export function summarizeDocument(document: SafetyDocument): DocSummary {
  const { doc, signers, removed, progress } = document;
  const { body } = document.current;
  const unsigned = listUnsigned(signers);
  const names = [...signers, ...removed].flatMap(({ name, company }) => [name, company]);
  return {
    id: doc.id,
    wellId: doc.wellId,
    kind: doc.kind,
    topic: body.topic,
    startsAt: body.startsAt,
    endsAt: body.kind === 'permit' ? body.endsAt : null,
    progress,
    signerCount: signers.length,
    signedCount: signers.length - unsigned.length,
    waitingIds: unsigned.filter(({ isGuest }) => !isGuest).map(({ personId }) => personId),
    lostEdits: listLostEdits(document.revisions).map(({ id, createdBy }) => ({ id, authorId: createdBy })),
    guests: signers.filter(({ isGuest }) => isGuest).map(toPerson),
    searchText: foldForSearch([body.topic, body.leader, body.place, ...names].join('\n')),
  };
}

export function toPerson({ personId, isGuest, name, company, job }: Person): Person {
  return { personId, isGuest, name, company, job };
}

/** A permit is active only between its times and with its approver's signature on the current words. */
export function stageAt({ progress, startsAt, endsAt }: DocSummary, now: number): Stage {
  if (progress !== 'approved' && progress !== 'unapproved') return progress;
  if (endsAt !== null && now >= endsAt) return 'expired';
  return progress === 'approved' && now >= startsAt ? 'active' : 'pending';
}

export function acceptsSignatures(summary: DocSummary, now: number): boolean {
  return !hasEnded(summary) && stageAt(summary, now) !== 'expired';
}

export function isWaitingFor(summary: DocSummary, memberId: string, now: number): boolean {
  return summary.waitingIds.includes(memberId) && acceptsSignatures(summary, now);
}

/** Each guest once, in the order of the documents given. */
export function listEarlierGuests(summaries: readonly DocSummary[]): Person[] {
  const guests = new Map<string, Person>();
  for (const guest of summaries.flatMap((summary) => summary.guests)) {
    if (!guests.has(guest.personId)) guests.set(guest.personId, guest);
  }
  return [...guests.values()];
}

// ─── Finding ───

export interface DateRange {
  from: PlainDate | null;
  to: PlainDate | null;
}

export function isInRange(date: PlainDate, { from, to }: DateRange): boolean {
  return (from === null || date >= from) && (to === null || date <= to);
}

export function startsInRange(startsAt: number, range: DateRange, timeZone: string): boolean {
  return (range.from === null && range.to === null) || isInRange(dateIn(startsAt, timeZone), range);
}

/** Lower case and without accents, so that "munoz" finds "Muñoz". */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Matches folded text that holds every word of the query. */
export function createMatcher(query: string): (searchText: string) => boolean {
  const words = foldForSearch(query).split(/\s+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}
