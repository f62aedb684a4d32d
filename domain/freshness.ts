import { CHANNELS, type Channel, type Reading } from './readings';

/** A feed with no new row for this long is stale, and so is a channel with no new value. */
export const STALE_AFTER_MS = 30_000;
/** A row further than this from the server's clock does not describe the present. */
export const MAX_LAG_MS = 60_000;

export interface LatestValue {
  value: number;
  /** The time of the row that held it. */
  time: number;
  /** When it was last current, by the server's clock. */
  seenAt: number;
}

/** All that is needed to judge a feed. Plain JSON, so the server can hand it to a tablet. */
export interface FeedState {
  /** When the newest row reached the server, by its clock. Null if it was only read from storage. */
  arrivedAt: number | null;
  /** The newest row's own time. */
  rowTime: number | null;
  latest: Partial<Record<Channel, LatestValue>>;
}

export const EMPTY_FEED: FeedState = { arrivedAt: null, rowTime: null, latest: {} };

export type Freshness =
  | { status: 'fresh' }
  /** Rows flow but lag. A negative lag means that the source's clock runs ahead. */
  | { status: 'delayed'; lagMs: number }
  /** `since` is the newest row's time, or null if there has never been one. */
  | { status: 'stale'; since: number | null };

/**
 * Folds in live rows, oldest first, that reached the server at `receivedAt`. A repeated row changes
 * nothing. Backlog must not be passed here.
 */
export function advanceFeed(feed: FeedState, readings: readonly Reading[], receivedAt: number): FeedState {
  const newest = readings[readings.length - 1];
  if (!newest) return feed;
  // Without this, one row dated in the future would make every later row look like a repeat.
  const isNewer = (time: number, known: number | null | undefined): boolean =>
    known == null || time > known || (known > receivedAt + MAX_LAG_MS && time !== known);

  const hasNewRow = isNewer(newest.time, feed.rowTime);
  // An older row comes again when it gains a value, and that value is as old as its row.
  const rowTime = hasNewRow ? newest.time : (feed.rowTime ?? newest.time);
  const arrivedAt = hasNewRow ? receivedAt : feed.arrivedAt;
  const latest = { ...feed.latest };
  for (const reading of readings) {
    const seenAt = (arrivedAt ?? rowTime) - (rowTime - reading.time);
    for (const channel of CHANNELS) {
      const value = reading[channel];
      // Many stores send channels on different rows, so a null cell leaves the last value standing.
      if (value == null || !isNewer(reading.time, latest[channel]?.time)) continue;
      latest[channel] = { value, time: reading.time, seenAt };
    }
  }
  return { arrivedAt, rowTime, latest };
}

/** The last known values of stored rows, oldest first. Such a feed is stale until a live row arrives. */
export function restoreFeed(readings: readonly Reading[]): FeedState {
  const newest = readings[readings.length - 1];
  return newest ? { ...advanceFeed(EMPTY_FEED, readings, newest.time), arrivedAt: null } : EMPTY_FEED;
}

/** `now` is the server's time; a tablet gets it from `estimateServerTime`. */
export function judgeFeed(feed: FeedState, now: number): Freshness {
  if (feed.arrivedAt === null || feed.rowTime === null || now - feed.arrivedAt >= STALE_AFTER_MS) {
    return { status: 'stale', since: feed.rowTime };
  }
  const lagMs = now - feed.rowTime;
  return Math.abs(lagMs) > MAX_LAG_MS ? { status: 'delayed', lagMs } : { status: 'fresh' };
}

/** A channel's value if it came under 30 s ago and its row is about the present, else null. */
export function readFreshValue(feed: FeedState, channel: Channel, now: number): number | null {
  const latest = feed.latest[channel];
  if (!latest || feed.arrivedAt === null || now - latest.seenAt >= STALE_AFTER_MS) return null;
  return Math.abs(now - latest.time) > MAX_LAG_MS + STALE_AFTER_MS ? null : latest.value;
}

// ─── The server's time, as a tablet knows it ───

/** The tablet's two clocks at one moment. */
export interface DeviceTime {
  monotonicMs: number;
  wallMs: number;
}

export interface ClockAnchor extends DeviceTime {
  serverTime: number;
}

/**
 * The server's last word on the time, plus what has passed since. The wall clock can be set back and
 * the monotonic one stops while a tablet sleeps, so the longer interval counts: a wrong clock can make
 * data look older than it is, never newer.
 */
export function estimateServerTime(anchor: ClockAnchor, device: DeviceTime): number {
  return anchor.serverTime + Math.max(device.monotonicMs - anchor.monotonicMs, device.wallMs - anchor.wallMs);
}
