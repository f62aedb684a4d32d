import { STALE_AFTER_MS } from '../freshness';

/** A line breaks where its channel is silent for this many of its usual intervals. */
const GAP_INTERVALS = 2.5;
const INTERVAL_SAMPLES = 31;

/** One channel's samples in time order. Rows that lack the channel are simply not in it. */
export interface Series {
  times: number[];
  values: number[];
}

export interface Sample {
  time: number;
  value: number;
}

export interface TimeRange {
  from: number;
  to: number;
}

export function createSeries(): Series {
  return { times: [], values: [] };
}

/** The index of the first sample at or after `time`. */
export function findIndex({ times }: Series, time: number): number {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (times[middle]! < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Merges in samples that are in time order. One at a time already held replaces the old one. */
export function mergeSeries(series: Series, added: Series): void {
  const { times, values } = series;
  const merged = createSeries();
  const start = findIndex(series, added.times[0] ?? Infinity);
  let end = start;
  added.times.forEach((time, index) => {
    for (; end < times.length && times[end]! <= time; end++) {
      merged.times.push(times[end]!);
      merged.values.push(values[end]!);
    }
    if (merged.times[merged.times.length - 1] !== time) merged.times.push(time);
    merged.values[merged.times.length - 1] = added.values[index]!;
  });
  series.times = replaceRange(times, start, end, merged.times);
  series.values = replaceRange(values, start, end, merged.values);
}

/** A live row goes on the end in place. A page of history, too long to spread into `splice`, costs a copy. */
function replaceRange(list: number[], start: number, end: number, items: number[]): number[] {
  if (end < list.length) return list.slice(0, start).concat(items, list.slice(end));
  items.forEach((item, index) => (list[start + index] = item));
  return list;
}

export function dropBefore(series: Series, time: number): void {
  const count = findIndex(series, time);
  series.times.splice(0, count);
  series.values.splice(0, count);
}

/** How long a silence must be to count as a gap. A channel logged once a minute is not all gaps. */
export function measureGapMs(series: Series, { from, to }: TimeRange): number {
  const { times } = series;
  const last = Math.min(findIndex(series, to), times.length - 1);
  const first = Math.max(0, Math.min(findIndex(series, from), last - INTERVAL_SAMPLES));
  const step = Math.ceil((last - first) / INTERVAL_SAMPLES);
  const intervals: number[] = [];
  for (let index = first; index < last; index += step) intervals.push(times[index + 1]! - times[index]!);
  // With only one or two intervals there is no telling the usual one from an outage.
  if (intervals.length < 3) return STALE_AFTER_MS;
  const usualMs = intervals.sort((a, b) => a - b)[(intervals.length - 1) >> 1]!;
  return Math.max(STALE_AFTER_MS, GAP_INTERVALS * usualMs);
}

/** The sample closest to `time`, or null inside a gap. */
export function findNearest(series: Series, time: number): Sample | null {
  const { times, values } = series;
  const after = findIndex(series, time);
  const distanceOf = (index: number): number => Math.abs((times[index] ?? Infinity) - time);
  const index = distanceOf(after - 1) < distanceOf(after) ? after - 1 : after;
  if (distanceOf(index) > measureGapMs(series, { from: time, to: time }) / 2) return null;
  return { time: times[index]!, value: values[index]! };
}

/** How far the newest value has moved over a period, or null when there is no sample from back then. */
export function measureChange(series: Series, overMs: number): number | null {
  const last = series.times.length - 1;
  const earlier = last < 0 ? null : findNearest(series, series.times[last]! - overMs);
  return earlier && earlier.time < series.times[last]! ? series.values[last]! - earlier.value : null;
}
