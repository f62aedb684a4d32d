import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import type { Trace } from '@domain/chart/trace';
import { findLiveEnd } from '@domain/chart/viewport';
import { judgeFeed, readFreshValue, type FeedState, type Freshness } from '@domain/freshness';
import { assessDownhole, type Downhole } from '@domain/hydraulics';
import { HISTORY_MS, NO_SETUP, slotOf, type WellSetup } from '@domain/protocol/live';
import { isPaused } from '@domain/records/monitoring';
import {
  followWell,
  getFeedView,
  getTrace,
  keepWatching,
  onFeedChange,
  UNKNOWN_FEED,
  type FeedView,
} from '@/services/feed';
import { sendNow } from '@/services/socket';
import { useAppSelector } from '@/store';
import { getTickedTime, subscribeToTicks, useIsSocketOpen, useServerTime } from './socket';

export interface LiveFeed extends Omit<FeedView, 'setup'> {
  /** The server's time. */
  now: number;
  freshness: Freshness;
  setup: WellSetup;
  /** False until the limits are known, so that their absence means nothing yet. */
  hasSetup: boolean;
  downhole: Downhole;
  isPaused: boolean;
  isOnline: boolean;
}

/** Follows a well while mounted. It renders again every second, since a feed goes stale by doing nothing. */
export function useFeed(wellId: string): LiveFeed {
  const view = useAppSelector((state) => state.live.feeds[wellId]) ?? UNKNOWN_FEED;
  const isOnline = useIsSocketOpen();
  const now = useServerTime();
  useEffect(() => followWell(wellId), [wellId]);

  const setup = view.setup ?? NO_SETUP;
  return {
    ...view,
    now,
    setup,
    hasSetup: view.setup !== null,
    freshness: judgeFeed(view.feed, now),
    downhole: assessDownhole(view.feed, setup, now),
    isPaused: isPaused(setup.pause, now),
    isOnline,
  };
}

/** A followed well's downhole figures, worked out once a second however many readings come. */
export function useDownhole(wellId: string): Pick<LiveFeed, 'downhole' | 'setup'> {
  const now = useServerTime();
  const view = getFeedView(wellId) ?? UNKNOWN_FEED;
  const setup = view.setup ?? NO_SETUP;
  return { setup, downhole: assessDownhole(view.feed, setup, now) };
}

function subscribeToFeedsAndTicks(listener: () => void): () => void {
  const unsubscribes = [onFeedChange(listener), subscribeToTicks(listener)];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/** One fact about a followed well, as a primitive, so that a reading or a second that leaves it alone draws nothing. */
export function useFeedFact<Fact extends string | number | boolean | null>(
  wellId: string,
  read: (view: FeedView, now: number) => Fact,
): Fact {
  return useSyncExternalStore(subscribeToFeedsAndTicks, () =>
    read(getFeedView(wellId) ?? UNKNOWN_FEED, getTickedTime()),
  );
}

/** A little before the oldest moment that a followed well's chart can show. It moves on every half hour. */
export function useHistoryStart(wellId: string): number {
  return useFeedFact(wellId, ({ feed }, now) => slotOf(findLiveEnd(feed, now) - HISTORY_MS));
}

/** The readings of a well that is being followed. */
export function useTrace(wellId: string): Trace {
  return useSyncExternalStore(onFeedChange, () => getTrace(wellId));
}

/** Goes on following the well after the screen has closed, so that a lost link is still noticed. */
export function useKeepWatching(wellId: string, isWanted: boolean): void {
  useEffect(() => {
    if (isWanted) keepWatching(wellId);
  }, [wellId, isWanted]);
}

export interface WellGlance {
  freshness: Freshness;
  /** The last known hole depth, however old. */
  depthFt: number | null;
  /** Null unless fresh. */
  sbpPsi: number | null;
}

/** By well id, for the wells that have ever had a reading. Call it once, in the list. */
export function useWellSummaries(): Record<string, WellGlance | undefined> {
  const summaries = useAppSelector((state) => state.live.summaries);
  const isOnline = useIsSocketOpen();
  // The list stays mounted under a well's screens, where it need not be drawn every second.
  const now = useServerTime(useIsFocused());

  useEffect(() => {
    if (!isOnline) return;
    sendNow({ type: 'watchSummaries', isOn: true });
    return () => void sendNow({ type: 'watchSummaries', isOn: false });
  }, [isOnline]);

  const glanceAt = (feed: FeedState): WellGlance => ({
    freshness: judgeFeed(feed, now),
    depthFt: feed.latest.depthFt?.value ?? null,
    sbpPsi: readFreshValue(feed, 'sbpPsi', now),
  });
  return Object.fromEntries(Object.entries(summaries).map(([wellId, feed]) => [wellId, glanceAt(feed)]));
}
