// The flow rule: flow out above flow in by more than 10 gpm for 30 s.
import { SECOND_MS } from '../dates';
import { formatNumber } from '../numbers';
import { measureNetGpm } from './balance';
import { createTimer } from './filters';
import type { Verdict } from './rules';
import type { WellView } from './setup';

export const FLOW_GAIN_GPM = 10;
export const FLOW_GAIN_MS = 30 * SECOND_MS;
/** Flow-back is dying away while it keeps falling by this share within this time. */
const FALL_SHARE = 0.2;
const FALL_MS = 35 * SECOND_MS;
/** Returns peak a little after the pumps' last change. */
const PEAK_MS = 15 * SECOND_MS;
const SURGE_FACTOR = 1.5;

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
    } else if (gpm > lowGpm * SURGE_FACTOR + FLOW_GAIN_GPM) {
      lowAt = -Infinity;
    }
    return time - lowAt <= fallMs;
  };
}

export function createFlowGainRule(): (well: WellView, isWithinBaseline: boolean) => Verdict {
  const aboveFor = createTimer();
  const watchDecay = createDecayWatch(FALL_MS, PEAK_MS);

  return (well, isWithinBaseline) => {
    const { time, isAfterGap, flowOutGpm } = well.signals;
    const netGpm = measureNetGpm(well, 'raw');
    if (isAfterGap) aboveFor(time, false);
    const heldMs = aboveFor(time, netGpm !== null && netGpm > FLOW_GAIN_GPM);
    if (netGpm === null) return 'unknown';
    const steadyGpm = measureNetGpm(well, 'value') ?? netGpm;
    const isDying = watchDecay(well, steadyGpm);
    // A value that is only being held proves nothing about the time since it was measured.
    if (heldMs < FLOW_GAIN_MS + (time - flowOutGpm.time)) return null;

    const isFlowBack = isDying && isWithinBaseline;
    const above = (): string => `Flow out exceeded flow in by ${formatNumber(steadyGpm)} gpm`;
    const pumpsOff = well.pumps.isRunning ? '' : ' with the pumps off';
    return isFlowBack
      ? {
          severity: 'warning',
          describe: () =>
            `${above()} after the pumps slowed. So far it looks like flow-back: check that it stops.`,
        }
      : {
          severity: 'critical',
          size: steadyGpm,
          describe: () => `${above()}${pumpsOff}, and by over ${FLOW_GAIN_GPM} gpm for 30 s or more.`,
        };
  };
}
