import type { Bucket } from './buckets';
import type { Sample, TimeRange } from './series';

/** A mud pump's rate is never this low while it turns. */
const PUMPS_OFF_GPM = 10;

/** Splits buckets into unbroken runs. An empty bucket is a gap only if the silence is long enough. */
function splitAtGaps(buckets: readonly Bucket[], gapMs: number): Bucket[][] {
  const runs: Bucket[][] = [];
  let lastTime = -Infinity;
  for (const bucket of buckets) {
    if (bucket.firstTime - lastTime > gapMs) runs.push([]);
    runs[runs.length - 1]!.push(bucket);
    lastTime = bucket.lastTime;
  }
  return runs;
}

/** Each bucket's lowest and highest sample in time order, so that a one-sample spike survives any zoom. */
export function toLineRuns(buckets: readonly Bucket[], gapMs: number): Sample[][] {
  return splitAtGaps(buckets, gapMs).map((run) => {
    const points: Sample[] = [];
    for (const { min, minTime, max, maxTime, lastTime } of run) {
      const low = { time: minTime, value: min };
      // A level bucket has one extreme, but its line must still reach its last sample.
      const high = { time: min === max ? lastTime : maxTime, value: max };
      if (low.time === high.time) points.push(low);
      else if (low.time < high.time) points.push(low, high);
      else points.push(high, low);
    }
    return points;
  });
}

/** The periods in which flow in was seen to be off. A gap in the data is not one. */
export function findPumpStops(flowIn: readonly Bucket[], gapMs: number): TimeRange[] {
  const stops: TimeRange[] = [];
  for (const run of splitAtGaps(flowIn, gapMs)) {
    let stop: TimeRange | null = null;
    for (const { min, firstTime, lastTime } of run) {
      if (min >= PUMPS_OFF_GPM) stop = null;
      else if (stop) stop.to = lastTime;
      else stops.push((stop = { from: firstTime, to: lastTime }));
    }
  }
  return stops;
}
