import { MINUTE_MS } from '../dates';

export const SCORE_WINDOW_MS = 10 * MINUTE_MS;
export const SCORE_LIMIT = 3;
/** Fewer values than this give no usable deviation. */
const MIN_VALUES = 6;

/** What is normal for a channel: the values of the last ten minutes. */
export interface Band {
  mean: number;
  deviation: number;
}

export interface RollingWindow {
  /** The band of the values before `time`, or null while there are too few. Times must not go back. */
  bandAt(time: number): Band | null;
  add(time: number, value: number): void;
  reset(): void;
}

/** Mean and deviation at constant cost for each value. */
export function createRollingWindow(): RollingWindow {
  let times: number[] = [];
  let offsets: number[] = [];
  let first = 0;
  // Sums are kept about an origin near the values, so that their squares lose no precision.
  let origin = 0;
  let total = 0;
  let squares = 0;

  function compact(): void {
    const shift = offsets[first] ?? 0;
    origin += shift;
    times = times.slice(first);
    offsets = offsets.slice(first).map((offset) => offset - shift);
    first = 0;
    total = offsets.reduce((sum, offset) => sum + offset, 0);
    squares = offsets.reduce((sum, offset) => sum + offset * offset, 0);
  }

  function expire(time: number): void {
    while ((times[first] ?? Infinity) < time - SCORE_WINDOW_MS) {
      const offset = offsets[first++] ?? 0;
      total -= offset;
      squares -= offset * offset;
    }
    if (first * 2 > times.length) compact();
  }

  return {
    bandAt(time) {
      expire(time);
      const count = times.length - first;
      if (count < MIN_VALUES) return null;
      const mean = total / count;
      return { mean: origin + mean, deviation: Math.sqrt(Math.max(0, squares / count - mean * mean)) };
    },
    add(time, value) {
      expire(time);
      if (times.length === 0) origin = value;
      times.push(time);
      offsets.push(value - origin);
      total += value - origin;
      squares += (value - origin) ** 2;
    },
    reset() {
      first = times.length;
      compact();
    },
  };
}

/** The anomaly score: how many deviations a value lies from the mean, either way. */
export function scoreValue(value: number, { mean, deviation }: Band): number {
  return value === mean ? 0 : Math.abs(value - mean) / deviation;
}
