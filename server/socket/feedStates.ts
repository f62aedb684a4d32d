import { advanceFeed, EMPTY_FEED, restoreFeed, type FeedState } from '@domain/freshness';
import type { Context } from '../context';
import { listNewestReadings } from '../db/readings';

/** Enough rows to meet every channel of a store that sends them on separate rows. */
const RESTORED_ROWS = 100;

interface KnownFeed {
  feed: FeedState;
  isRestored: boolean;
  sourceError: string | null;
}

/** The newest values of every well, whichever node polls it. */
export interface FeedStates {
  /** Reads the well's stored values if this node has yet to. Await it before the first `get`. */
  restore(wellId: string): Promise<void>;
  get(wellId: string): FeedState;
  getSourceError(wellId: string): string | null;
  stop(): void;
}

export function createFeedStates(ctx: Context): FeedStates {
  const feeds = new Map<string, KnownFeed>();

  function find(wellId: string): KnownFeed {
    const known = feeds.get(wellId) ?? { feed: EMPTY_FEED, isRestored: false, sourceError: null };
    feeds.set(wellId, known);
    return known;
  }

  const unsubscribes = [
    ctx.bus.subscribe('readings', ({ wellId, readings, isHistory, receivedAt }) => {
      const known = find(wellId);
      if (!isHistory) known.feed = advanceFeed(known.feed, readings, receivedAt);
    }),
    ctx.bus.subscribe('feedSource', ({ wellId, error }) => (find(wellId).sourceError = error)),
  ];

  return {
    async restore(wellId) {
      const known = find(wellId);
      if (known.isRestored) return;
      const stored = restoreFeed(await listNewestReadings(ctx.db, wellId, RESTORED_ROWS));
      const { feed } = known;
      const isLive = feed.arrivedAt !== null;
      known.feed = isLive ? { ...feed, latest: { ...stored.latest, ...feed.latest } } : stored;
      // Until a live row comes, backlog can still change what the newest stored values are.
      known.isRestored = isLive;
    },
    get: (wellId) => feeds.get(wellId)?.feed ?? EMPTY_FEED,
    getSourceError: (wellId) => feeds.get(wellId)?.sourceError ?? null,
    stop: () => unsubscribes.forEach((unsubscribe) => unsubscribe()),
  };
}
