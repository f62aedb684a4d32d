import { createRollingWindow, SCORE_LIMIT, SCORE_WINDOW_MS } from '../alerts/zScore';
import { MINUTE_MS } from '../dates';
import { findIndex, type Series, type TimeRange } from './series';

const PUMP_CHANGE_SHARE = 0.05;
const PUMP_CHANGE_GPM = 15;
const SETTLE_MS = MINUTE_MS;

/** How far ahead of a sample the band can still depend on it. */
export const BAND_MEMORY_MS = SCORE_WINDOW_MS + SETTLE_MS;

/** The values that an anomaly score would have called normal at one time. */
export interface BandPoint {
  time: number;
  low: number;
  high: number;
}

/** When pressures had settled after the last pump change before `time`. */
function findSettledTime(flowIn: Series, time: number): number {
  const { times, values } = flowIn;
  const last = findIndex(flowIn, time + 1) - 1;
  const rateGpm = values[last] ?? 0;
  const toleranceGpm = Math.max(PUMP_CHANGE_GPM, PUMP_CHANGE_SHARE * rateGpm);
  for (let index = last; index >= 0 && times[index]! > time - BAND_MEMORY_MS; index--) {
    if (Math.abs(values[index]! - rateGpm) > toleranceGpm) return times[index]! + SETTLE_MS;
  }
  return -Infinity;
}

/**
 * The band at a bucket's last sample. Like the anomaly alert it starts afresh after a pump change, or one
 * connection would widen it over the whole track for ten minutes.
 */
export function measureBand(pressure: Series, flowIn: Series, bucket: TimeRange): BandPoint | null {
  const last = findIndex(pressure, bucket.to) - 1;
  const time = pressure.times[last];
  if (time === undefined || time < bucket.from) return null;

  const window = createRollingWindow();
  const first = findIndex(pressure, Math.max(time - SCORE_WINDOW_MS, findSettledTime(flowIn, time)));
  for (let index = first; index < last; index++) window.add(pressure.times[index]!, pressure.values[index]!);
  const band = window.bandAt(time);
  if (!band) return null;
  const reach = SCORE_LIMIT * band.deviation;
  return { time, low: band.mean - reach, high: band.mean + reach };
}
