import type { Well, WellStatus } from './records/wells';

/** "All" leaves archived wells out. */
export type WellFilter = 'all' | WellStatus;

export const STATUS_ORDER: readonly WellStatus[] = ['drilling', 'planning', 'completed', 'archived'];

// Numeric, so that 14-2H comes before 14-10H.
const compareNames = new Intl.Collator('en', { numeric: true }).compare;

export function isInFilter({ status }: Well, filter: WellFilter): boolean {
  return filter === 'all' ? status !== 'archived' : status === filter;
}

export function searchWells<T extends Well>(wells: readonly T[], search: string): T[] {
  const wanted = search.trim().toLowerCase();
  return wells.filter(({ name, field, rig }) => `${name} ${field} ${rig}`.toLowerCase().includes(wanted));
}

/** Drilling wells first, and among them those with a rig feed, then by name. */
export function sortWells<T extends Well>(
  wells: readonly T[],
  hasFeed: (well: T) => boolean = () => false,
): T[] {
  const rank = ({ status }: Well): number => STATUS_ORDER.indexOf(status);
  return [...wells].sort(
    (a, b) => rank(a) - rank(b) || Number(hasFeed(b)) - Number(hasFeed(a)) || compareNames(a.name, b.name),
  );
}
