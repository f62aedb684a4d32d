import type { Reading } from '@domain/readings';

export interface FeedEvents {
  /**
   * Rows in time order, on the server's clock. A row comes again, whole, only when it has gained a value.
   * Live rows are published before they are stored. History is backlog, which never changes the live
   * state, and is published once it is stored.
   */
  readings: { orgId: string; wellId: string; readings: Reading[]; isHistory: boolean; receivedAt: number };
  /** What is wrong with a well's source, if anything. Rows may be flowing even so. */
  feedSource: { orgId: string; wellId: string; error: string | null };
}
