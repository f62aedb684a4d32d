// The flow rule: flow out above flow in by more than 10 gpm for 30 s.
import { SECOND_MS } from '../dates';
import { formatNumber } from '../numbers';
import { measureNetGpm, type FlowBalance } from './balance';
import { createTimer, lag } from './filters';
import type { Baseline } from './flowBack';
import type { Verdict } from './rules';
import type { WellView } from './setup';

export const FLOW_GAIN_GPM = 10;
export const FLOW_GAIN_MS = 30 * SECOND_MS;
/** Returns peak a little after the pumps' last change. */
const PEAK_MS = 15 * SECOND_MS;
/** The slowest time constant of flow-back: stated until there is a baseline, then a multiple of its lag. */
const STATED_FADE_SECONDS = 80;
const MIN_FADE_SECONDS = 60;
const FADE_LAGS = 1.75;
const SMOOTH_SECONDS = 5;
const MARGIN_SHARE = 0.05;
const MARGIN_DEVIATIONS = 2.5;
const MAX_NOISE_GPM = 5;

/**
 * Returns whether the flow since the pumps slowed has stayed under a ceiling, which follows it down and keeps
 * sinking toward the rule's 10 gpm. A steady flow soon meets it, and a thin tail does not.
 */
function createFadeWatch(): (well: WellView, gpm: number, baseline: Baseline | null) => boolean {
  let smoothedGpm = 0;
  let noiseGpm = 0;
  let ceilingGpm = -Infinity;

  return ({ pumps, signals: { time, seconds, flowOutGpm } }, gpm, baseline) => {
    const isPeaking = time - pumps.slowedAt <= PEAK_MS;
    smoothedGpm = isPeaking && gpm > smoothedGpm ? gpm : lag(smoothedGpm, gpm, seconds, SMOOTH_SECONDS);
    // The bends of a ramp would pass for noise.
    if (pumps.isRunning && pumps.isSettled) noiseGpm = Math.min(flowOutGpm.noise, MAX_NOISE_GPM);
    const leftShare = Math.min(1, Math.sqrt(flowOutGpm.periodMs / (2 * SMOOTH_SECONDS * SECOND_MS)));
    const topGpm =
      Math.max(FLOW_GAIN_GPM, smoothedGpm) * (1 + MARGIN_SHARE) + MARGIN_DEVIATIONS * noiseGpm * leftShare;
    const fadeSeconds = baseline
      ? Math.max(MIN_FADE_SECONDS, FADE_LAGS * baseline.lagSeconds)
      : STATED_FADE_SECONDS;

    if (isPeaking) ceilingGpm = topGpm;
    else if (smoothedGpm > ceilingGpm) ceilingGpm = -Infinity;
    else ceilingGpm = Math.min(topGpm, lag(ceilingGpm, FLOW_GAIN_GPM, seconds, fadeSeconds));
    return ceilingGpm > -Infinity;
  };
}

export function createFlowGainRule(): (well: WellView, balance: FlowBalance) => Verdict {
  const aboveFor = createTimer();
  const watchFade = createFadeWatch();

  return (well, balance) => {
    const { time, isAfterGap, flowOutGpm } = well.signals;
    const netGpm = measureNetGpm(well, 'raw');
    if (isAfterGap) aboveFor(time, false);
    const heldMs = aboveFor(time, netGpm !== null && netGpm > FLOW_GAIN_GPM);
    if (netGpm === null) return 'unknown';
    const steadyGpm = measureNetGpm(well, 'value') ?? netGpm;
    const isDying = watchFade(well, steadyGpm, balance.getBaseline());
    // A value that is only being held proves nothing about the time since it was measured.
    if (heldMs < FLOW_GAIN_MS + (time - flowOutGpm.time)) return null;

    const isFlowBack = isDying && !balance.gain.isTripped;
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
