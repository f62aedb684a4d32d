import type { Channel, Reading } from '../readings';
import { BAND_MEMORY_MS, measureBand, type BandPoint } from './band';
import {
  chooseBucketMs,
  createBucketCache,
  forgetBuckets,
  readCached,
  summarizeBucket,
  type Bucket,
  type BucketCache,
} from './buckets';
import { findPumpStops, toLineRuns } from './lines';
import {
  createSeries,
  dropBefore,
  measureGapMs,
  mergeSeries,
  type Sample,
  type Series,
  type TimeRange,
} from './series';

const TRACE_CHANNELS = [
  'sbpPsi',
  'sppPsi',
  'flowInGpm',
  'flowOutGpm',
  'flowOutPct',
  'pitBbl',
  'depthFt',
] as const satisfies readonly Channel[];
export type TraceChannel = (typeof TRACE_CHANNELS)[number];

/** The band changes slowly, so it is measured only this many pixels apart. */
const BAND_STEP_PX = 4;

/** A well's readings as the chart needs them: by channel, with what was last drawn remembered. */
export interface Trace {
  series: Record<TraceChannel, Series>;
  lineCaches: Record<TraceChannel, BucketCache<Bucket>>;
  bandCaches: Record<TraceChannel, BucketCache<BandPoint>>;
}

function forEachChannel<T>(create: () => T): Record<TraceChannel, T> {
  return Object.fromEntries(TRACE_CHANNELS.map((channel) => [channel, create()])) as Record<TraceChannel, T>;
}

export function createTrace(): Trace {
  return {
    series: forEachChannel(createSeries),
    lineCaches: forEachChannel(createBucketCache<Bucket>),
    bandCaches: forEachChannel(createBucketCache<BandPoint>),
  };
}

/** Takes rows in time order, from any part of the history. Rows already held do no harm. */
export function addReadings(trace: Trace, readings: readonly Reading[]): void {
  for (const channel of TRACE_CHANNELS) {
    const added = createSeries();
    for (const reading of readings) {
      const value = reading[channel];
      if (value === null) continue;
      added.times.push(reading.time);
      added.values.push(value);
    }
    if (added.times.length === 0) continue;
    mergeSeries(trace.series[channel], added);
    forget(trace, channel, { from: added.times[0]!, to: added.times[added.times.length - 1]! });
  }
}

export function pruneTrace(trace: Trace, before: number): void {
  for (const channel of TRACE_CHANNELS) {
    dropBefore(trace.series[channel], before);
    forget(trace, channel, { from: -Infinity, to: before });
  }
}

function forget(trace: Trace, channel: TraceChannel, changed: TimeRange): void {
  forgetBuckets(trace.lineCaches[channel], changed);
  // Every band depends on the pumps.
  const bands = channel === 'flowInGpm' ? Object.values(trace.bandCaches) : [trace.bandCaches[channel]];
  for (const cache of bands) forgetBuckets(cache, { from: changed.from, to: changed.to + BAND_MEMORY_MS });
}

export function hasChannel(trace: Trace, channel: TraceChannel): boolean {
  return trace.series[channel].times.length > 0;
}

// ─── Reading it for a chart of some width ───

function readBuckets(
  trace: Trace,
  channel: TraceChannel,
  range: TimeRange,
  widthPx: number,
): [Bucket[], number] {
  const series = trace.series[channel];
  if (series.times.length === 0) return [[], 0];
  const gapMs = measureGapMs(series, range);
  // A line must reach the chart's edges, so it needs the samples just beyond them.
  const marginMs = Math.min(gapMs, range.to - range.from);
  const widened = { from: range.from - marginMs, to: range.to + marginMs };
  const buckets = readCached(trace.lineCaches[channel], widened, chooseBucketMs(range, widthPx), (bucket) =>
    summarizeBucket(series, bucket),
  );
  return [buckets.filter((bucket) => bucket !== null), gapMs];
}

/** At most two points for each pixel, in runs that break at gaps. */
export function readLine(trace: Trace, channel: TraceChannel, range: TimeRange, widthPx: number): Sample[][] {
  return toLineRuns(...readBuckets(trace, channel, range, widthPx));
}

export function readPumpStops(trace: Trace, range: TimeRange, widthPx: number): TimeRange[] {
  const stops = findPumpStops(...readBuckets(trace, 'flowInGpm', range, widthPx));
  return stops.filter(({ from, to }) => to >= range.from && from <= range.to);
}

/** A null breaks the band, where there is a gap or the pumps have just changed. */
export function readBand(
  trace: Trace,
  channel: TraceChannel,
  range: TimeRange,
  widthPx: number,
): (BandPoint | null)[] {
  const series = trace.series[channel];
  // Each bucket must be wide enough to hold a sample, or the band would break between them.
  const leastMs = 2 ** Math.ceil(Math.log2(measureGapMs(series, range) / 2));
  const bucketMs = Math.max(leastMs, chooseBucketMs(range, widthPx / BAND_STEP_PX));
  const widened = { from: range.from - bucketMs, to: range.to + bucketMs };
  return readCached(trace.bandCaches[channel], widened, bucketMs, (bucket) =>
    measureBand(series, trace.series.flowInGpm, bucket),
  );
}
