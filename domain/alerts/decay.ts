// Drain-back as a paddle and the pits show it, which is too roughly to hold it to a curve.
import type { WellView } from './setup';

/** It is dying away while it keeps falling by this share within `fallMs`. */
const FALL_SHARE = 0.2;
const SURGE_FACTOR = 1.5;
const SURGE_GPM = 10;

/** Returns whether a flow that followed a slowing of the pumps has kept falling ever since. */
export function createDecayWatch(fallMs: number, peakMs: number): (well: WellView, gpm: number) => boolean {
  let lowGpm = 0;
  let lowAt = -Infinity;

  return ({ pumps, signals: { time } }, gpm) => {
    const isPeaking = time - pumps.slowedAt <= peakMs;
    const wasDying = time - lowAt <= fallMs;
    if (isPeaking || (wasDying && gpm < lowGpm * (1 - FALL_SHARE))) {
      lowGpm = gpm;
      lowAt = time;
    } else if (gpm > lowGpm * SURGE_FACTOR + SURGE_GPM) {
      lowAt = -Infinity;
    }
    return time - lowAt <= fallMs;
  };
}
