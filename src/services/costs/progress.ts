import type { WellProgress } from '@domain/costs/totals';
import { getMemberApi } from '../api';
import { readPreference, writePreference } from '../preferences';

export type ProgressByWell = Record<string, WellProgress | undefined>;

const keyOf = (memberId: string): string => `wellProgress.${memberId}`;

/** The server's last answer, for a start without a link. */
export function readKeptProgress(memberId: string): ProgressByWell | undefined {
  const text = readPreference(keyOf(memberId));
  return text === null ? undefined : (JSON.parse(text) as ProgressByWell);
}

export async function fetchProgress(memberId: string): Promise<ProgressByWell> {
  const { data } = await getMemberApi(memberId).get<{ wells?: ProgressByWell } | null>('/api/progress');
  // A Wi-Fi login page answers 200 too.
  if (!data?.wells) throw new Error('Something other than the server answered.');
  writePreference(keyOf(memberId), JSON.stringify(data.wells));
  return data.wells;
}
