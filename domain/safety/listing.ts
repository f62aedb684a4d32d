import { dateIn, type PlainDate } from '../dates';
import { INCIDENT_TYPE_LABELS, type Incident } from '../records/incidents';
import type { DocKind } from './body';
import {
  createMatcher,
  foldForSearch,
  isInRange,
  isWaitingFor,
  stageAt,
  STAGES,
  type DateRange,
  type DocStatus,
  type DocSummary,
} from './summary';

export interface ListFilter extends DateRange {
  kind: DocKind | 'incident' | 'all';
  status: DocStatus | 'all';
  query: string;
}

export const NO_FILTER: ListFilter = { kind: 'all', status: 'all', query: '', from: null, to: null };

export type ListEntry = { id: string; summary: DocSummary } | { id: string; incident: Incident };

export interface Listing {
  waiting: ListEntry[];
  rest: ListEntry[];
}

interface Viewpoint {
  memberId: string;
  timeZone: string;
  now: number;
}

/** A well's documents and incidents that pass the filter, newest first, with the member's own to-do apart. */
export function buildListing(
  newestFirst: readonly DocSummary[],
  incidents: readonly Incident[],
  filter: ListFilter,
  { memberId, timeZone, now }: Viewpoint,
): Listing {
  const matches = createMatcher(filter.query);
  const passes = (kind: string, status: string, date: PlainDate, searchText: string): boolean =>
    ['all', kind].includes(filter.kind) &&
    ['all', status].includes(filter.status) &&
    isInRange(date, filter) &&
    matches(searchText);

  const waiting: ListEntry[] = [];
  const dated: [PlainDate, ListEntry][] = [];
  for (const incident of incidents) {
    const words = foldForSearch(`${INCIDENT_TYPE_LABELS[incident.type]}\n${incident.description}`);
    if (passes('incident', incident.status, incident.date, words))
      dated.push([incident.date, { id: incident.id, incident }]);
  }
  for (const summary of newestFirst) {
    const date = dateIn(summary.startsAt, timeZone);
    if (!passes(summary.kind, STAGES[stageAt(summary, now)].status, date, summary.searchText)) continue;
    if (isWaitingFor(summary, memberId, now)) waiting.push({ id: summary.id, summary });
    else dated.push([date, { id: summary.id, summary }]);
  }
  dated.sort(([a], [b]) => Number(a < b) - Number(a > b));
  return { waiting, rest: dated.map(([, entry]) => entry) };
}

/** Not counting the search, which is always in view. */
export function countFilters({ kind, status, from, to }: ListFilter): number {
  return [kind !== 'all', status !== 'all', from !== null || to !== null].filter(Boolean).length;
}
