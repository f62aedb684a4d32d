import { useState } from 'react';
import type { TimeRange } from '@domain/chart/series';
import { centerViewport, FIRST_VIEWPORT, panViewport, rangeOf, zoomViewport } from '@domain/chart/viewport';
import { HISTORY_MS } from '@domain/protocol/live';

/** Which part of a well's history the chart shows, and the moment picked out in it. */
export interface ChartView {
  range: TimeRange;
  spanMs: number;
  isLive: boolean;
  isAtOldest: boolean;
  /** Null when there is none, or it has scrolled out of view. */
  cursorTime: number | null;
  setCursor(time: number): void;
  setSpan(spanMs: number): void;
  /** In widths of the chart; negative goes back in time. */
  panBy(widths: number): void;
  zoomBy(factor: number, pivot: number): void;
  showMoment(time: number): void;
  returnToLive(): void;
}

/** Opens at `moment`, and goes to each new one. */
export function useChartView(liveEnd: number, moment: number | null): ChartView {
  const [viewport, setViewport] = useState(FIRST_VIEWPORT);
  const [cursor, setCursor] = useState<number | null>(null);
  const [shownMoment, setShownMoment] = useState<number | null>(null);

  function showMoment(time: number): void {
    setCursor(Math.min(time, liveEnd));
    setViewport((before) => centerViewport(before, time, liveEnd));
  }

  if (moment !== null && moment !== shownMoment) {
    setShownMoment(moment);
    showMoment(moment);
  }

  const range = rangeOf(viewport, liveEnd);
  const cursorTime = cursor !== null && cursor >= range.from && cursor <= range.to ? cursor : null;

  return {
    range,
    spanMs: viewport.spanMs,
    isLive: viewport.end === null,
    isAtOldest: range.from <= liveEnd - HISTORY_MS,
    cursorTime,
    setCursor,
    setSpan(spanMs) {
      setViewport((before) =>
        cursorTime === null
          ? zoomViewport(before, spanMs, 0.5, liveEnd)
          : centerViewport({ ...before, spanMs }, cursorTime, liveEnd),
      );
    },
    panBy: (widths) => setViewport((before) => panViewport(before, widths * before.spanMs, liveEnd)),
    zoomBy: (factor, pivot) =>
      setViewport((before) => zoomViewport(before, before.spanMs * factor, pivot, liveEnd)),
    showMoment,
    returnToLive() {
      setCursor(null);
      setViewport(({ spanMs }) => ({ spanMs, end: null }));
    },
  };
}
