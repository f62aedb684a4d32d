/** What one sync run has done so far. */
export interface Tally {
  pushed: number;
  pulled: number;
  conflicts: number;
  failed: number;
  notes: string[];
}

export function createTally(): Tally {
  return { pushed: 0, pulled: 0, conflicts: 0, failed: 0, notes: [] };
}

export function hasMoved({ pushed, pulled, conflicts, failed, notes }: Tally): boolean {
  return pushed + pulled + conflicts + failed + notes.length > 0;
}
