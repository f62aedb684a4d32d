import { createTrace, type Trace } from '@domain/chart/trace';
import { HISTORY_MS, slotOf } from '@domain/protocol/live';
import type { Reading } from '@domain/readings';
import type { Sql } from '../database/queue';
import { onSocketMessage, onSocketState } from '../socket';
import { loadReadings, pruneReadings } from './stored';
import { openWellFeed, UNKNOWN_FEED, WELL_MESSAGES, type FeedView, type WellFeed } from './wellFeed';

export { UNKNOWN_FEED, type FeedView };

/** The view is null once the well is no longer followed. */
type FeedListener = (wellId: string, view: FeedView | null) => void;

const NO_TRACE = createTrace();

let database: Sql | null = null;
let releaseWatched: (() => void) | null = null;
/** How many callers want each well. They may ask before the feeds have started. */
const holders = new Map<string, number>();
const feeds = new Map<string, WellFeed>();
const listeners = new Set<FeedListener>();

/** Streams the followed wells into this member's database until the returned function is called. */
export function startFeeds(sql: Sql): () => void {
  database = sql;
  let prunedBefore = 0;

  // Only the server's clock may decide what is old: a tablet's that is a day out would wipe the history.
  function prune({ serverTime }: { serverTime: number }): void {
    const before = slotOf(serverTime - HISTORY_MS);
    if (before === prunedBefore) return;
    prunedBefore = before;
    feeds.forEach((feed) => feed.prune(before));
    // A failure shows when the next reading is saved, and the next slot prunes again.
    pruneReadings(sql, before).catch(() => {});
  }

  const unsubscribes = [
    onSocketState((state) => state === 'open' && feeds.forEach((feed) => feed.follow())),
    onSocketMessage('ready', prune),
    onSocketMessage('heartbeat', prune),
    ...WELL_MESSAGES.map((type) =>
      onSocketMessage(type, (message) => feeds.get(message.wellId ?? '')?.receive(message)),
    ),
  ];
  for (const wellId of holders.keys()) open(wellId);

  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    releaseWatched?.();
    releaseWatched = null;
    for (const wellId of [...feeds.keys()]) close(wellId);
    database = null;
  };
}

function open(wellId: string): void {
  if (!database || feeds.has(wellId)) return;
  const announce = (view: FeedView): void => listeners.forEach((listener) => listener(wellId, view));
  feeds.set(wellId, openWellFeed(database, wellId, announce));
  announce(UNKNOWN_FEED);
}

function close(wellId: string): void {
  feeds.get(wellId)?.close();
  if (feeds.delete(wellId)) listeners.forEach((listener) => listener(wellId, null));
}

/** Follows a well for as long as any caller wants it. */
export function followWell(wellId: string): () => void {
  holders.set(wellId, (holders.get(wellId) ?? 0) + 1);
  open(wellId);
  return () => {
    const left = (holders.get(wellId) ?? 1) - 1;
    if (left > 0) return void holders.set(wellId, left);
    holders.delete(wellId);
    close(wellId);
  };
}

/** Keeps following this well on every screen, until another takes its place or the member signs out. */
export function keepWatching(wellId: string): void {
  const releasePrevious = releaseWatched;
  releaseWatched = followWell(wellId);
  releasePrevious?.();
}

export function getTrace(wellId: string): Trace {
  return feeds.get(wellId)?.getTrace() ?? NO_TRACE;
}

/** Null for a well that is not followed. */
export function getFeedView(wellId: string): FeedView | null {
  return feeds.get(wellId)?.getView() ?? null;
}

export function onFeedChange(listener: FeedListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Live rows of followed wells, oldest first. History never comes this way. */
export function onReadings(listener: (wellId: string, readings: Reading[]) => void): () => void {
  return onSocketMessage('readings', ({ wellId, readings }) => listener(wellId, readings));
}

/** What the tablet holds of a well from a time onward, oldest first. */
export async function loadRecentReadings(wellId: string, since: number): Promise<Reading[]> {
  return database ? loadReadings(database, wellId, { from: since, to: Number.MAX_SAFE_INTEGER }) : [];
}
