import type { Reading } from '@domain/readings';

// SEAM
export interface FeedEvents {
  /** New rows in time order. History is backlog, which never changes the live state. */
  readings: { orgId: string; wellId: string; readings: Reading[]; isHistory: boolean; receivedAt: number };
  /** How the latest poll of a well's store went. */
  feedSource: { orgId: string; wellId: string; error: string | null };
}
