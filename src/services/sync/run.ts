import type { RecordRef } from '@domain/records/definition';
import type { AxiosInstance } from 'axios';
import type { Sql } from '../database/queue';
import { listWaiting, type Waiting } from '../records/outbox';
import { findRows } from '../records/rows';
import type { RecordStore, StoreOptions } from '../records/store';
import { beginMerge, type Merge } from './merge';
import type { Tally } from './tally';

export interface SyncOptions extends StoreOptions {
  records: RecordStore;
  api: AxiosInstance;
}

/** One sync in progress. */
export interface Run extends SyncOptions {
  tally: Tally;
  signal: AbortSignal;
  /** Told of each reply that came from our own server, with its clock when the reply holds that. */
  onReply(serverTime?: number): void;
  /** Told between the pages of a long pull, once `tally` has grown. */
  onProgress(): void;
}

export interface MergeSteps {
  before?(sql: Sql): Promise<void>;
  /** The waiting edits that the merge can affect. A pulled row can displace any, so it is all of them by default. */
  listEdits?(sql: Sql): Promise<Waiting[]>;
  take(merge: Merge): void;
  after?(sql: Sql): Promise<void>;
}

/** Applies the server's word on some records in one transaction, then tells the screens. */
export async function commitMerge(
  { database, records, actor, tally }: SyncOptions & Pick<Run, 'tally'>,
  refs: RecordRef[],
  { before, listEdits = listWaiting, take, after }: MergeSteps,
): Promise<void> {
  const entities = await database.transaction(async (sql) => {
    await before?.(sql);
    const merge = beginMerge(await findRows(sql, refs), await listEdits(sql), actor, tally);
    take(merge);
    const changed = await merge.finish(sql);
    await after?.(sql);
    return changed;
  });
  if (entities.size > 0) records.announce({ subjects: new Set(['sync', ...entities]), isLocal: false });
}

/** Lets a request leave, and the screen draw, before a long write. The caller awaits the request afterwards. */
export function letLeave(request: Promise<unknown>): Promise<void> {
  // Until then, its failure must not count as unhandled.
  request.catch(() => {});
  return new Promise((resolve) => setTimeout(resolve));
}

/** A Wi-Fi login page answers 200 to anything. */
export function requireReply(isOurs: boolean): asserts isOurs {
  if (!isOurs) throw new Error('Something other than the drillops server answered. Check the Wi-Fi login.');
}
