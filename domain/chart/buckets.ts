import { findIndex, type Series, type TimeRange } from './series';

/** What a stretch about one pixel wide must keep of its samples for the line to look the same. */
export interface Bucket {
  firstTime: number;
  lastTime: number;
  min: number;
  minTime: number;
  max: number;
  maxTime: number;
}

/**
 * Values for buckets of one width, by the bucket's number since the epoch. Buckets do not move as the
 * chart scrolls, so a new reading changes only the last one and the line does not shimmer.
 */
export interface BucketCache<T> {
  bucketMs: number;
  values: Map<number, T | null>;
}

const NARROWEST_BUCKET_MS = 256;

export function createBucketCache<T>(): BucketCache<T> {
  return { bucketMs: NARROWEST_BUCKET_MS, values: new Map() };
}

/** A power of two, so that a pinch changes it only now and then. */
export function chooseBucketMs({ from, to }: TimeRange, widthPx: number): number {
  return Math.max(NARROWEST_BUCKET_MS, 2 ** Math.ceil(Math.log2((to - from) / Math.max(1, widthPx))));
}

export function forgetBuckets({ bucketMs, values }: BucketCache<unknown>, { from, to }: TimeRange): void {
  for (const index of values.keys()) {
    if ((index + 1) * bucketMs > from && index * bucketMs <= to) values.delete(index);
  }
}

/** One entry for each bucket of the range, oldest first. `compute` sees only those not yet known. */
export function readCached<T>(
  cache: BucketCache<T>,
  range: TimeRange,
  bucketMs: number,
  compute: (bucket: TimeRange) => T | null,
): (T | null)[] {
  if (cache.bucketMs !== bucketMs) cache.values.clear();
  cache.bucketMs = bucketMs;
  const found: (T | null)[] = [];
  for (let index = Math.floor(range.from / bucketMs); index * bucketMs <= range.to; index++) {
    let value = cache.values.get(index);
    if (value === undefined) {
      value = compute({ from: index * bucketMs, to: (index + 1) * bucketMs });
      cache.values.set(index, value);
    }
    found.push(value);
  }
  return found;
}

export function summarizeBucket(series: Series, { from, to }: TimeRange): Bucket | null {
  const { times, values } = series;
  const first = findIndex(series, from);
  const last = findIndex(series, to) - 1;
  if (last < first) return null;
  let lowest = first;
  let highest = first;
  for (let index = first + 1; index <= last; index++) {
    if (values[index]! < values[lowest]!) lowest = index;
    else if (values[index]! > values[highest]!) highest = index;
  }
  return {
    firstTime: times[first]!,
    lastTime: times[last]!,
    min: values[lowest]!,
    minTime: times[lowest]!,
    max: values[highest]!,
    maxTime: times[highest]!,
  };
}
