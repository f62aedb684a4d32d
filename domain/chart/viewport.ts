import { HOUR_MS, MINUTE_MS } from '../dates';
import { STALE_AFTER_MS, type FeedState } from '../freshness';
import { clamp } from '../numbers';
import { HISTORY_MS } from '../protocol/live';
import type { TimeRange } from './series';

export const SHORTEST_SPAN_MS = 10 * MINUTE_MS;
export const SPANS = [
  { value: SHORTEST_SPAN_MS, label: '10 min' },
  { value: 30 * MINUTE_MS, label: '30 min' },
  { value: 2 * HOUR_MS, label: '2 h' },
  { value: 12 * HOUR_MS, label: '12 h' },
  { value: HISTORY_MS, label: '24 h' },
];

export interface Viewport {
  spanMs: number;
  /** The time at the right edge, or null to follow the newest reading. */
  end: number | null;
}

export const FIRST_VIEWPORT: Viewport = { spanMs: 30 * MINUTE_MS, end: null };

/** The right edge of a live chart. It keeps up with the clock, and freezes when the feed goes stale. */
export function findLiveEnd({ rowTime }: FeedState, now: number): number {
  return rowTime === null ? now : clamp(now, rowTime, rowTime + STALE_AFTER_MS);
}

export function rangeOf({ spanMs, end }: Viewport, liveEnd: number): TimeRange {
  const to = end ?? liveEnd;
  return { from: to - spanMs, to };
}

/** Keeps a view within the history held. One that reaches the newest reading follows it again. */
function placeViewport(spanMs: number, end: number, liveEnd: number): Viewport {
  const heldEnd = Math.max(end, liveEnd - HISTORY_MS + spanMs);
  return { spanMs, end: heldEnd >= liveEnd ? null : heldEnd };
}

export function panViewport(viewport: Viewport, byMs: number, liveEnd: number): Viewport {
  return placeViewport(viewport.spanMs, (viewport.end ?? liveEnd) + byMs, liveEnd);
}

/** Keeps the time at `pivot` (0 is the left edge, 1 the right) in its place. A live view stays live. */
export function zoomViewport(viewport: Viewport, wantedMs: number, pivot: number, liveEnd: number): Viewport {
  const spanMs = clamp(wantedMs, SHORTEST_SPAN_MS, HISTORY_MS);
  if (viewport.end === null) return { spanMs, end: null };
  return placeViewport(spanMs, viewport.end + (1 - pivot) * (spanMs - viewport.spanMs), liveEnd);
}

export function centerViewport({ spanMs }: Viewport, time: number, liveEnd: number): Viewport {
  return placeViewport(spanMs, time + spanMs / 2, liveEnd);
}
