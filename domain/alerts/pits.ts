import { MINUTE_MS } from '../dates';
import { formatNumber } from '../numbers';
import { createDecayWatch } from './decay';
import { createFollower, lag } from './filters';
import { addStop, createFlowBackModel, createStopRecorder, findBaseline } from './flowBack';
import type { WellMemory } from './memory';
import { REFILL_MS, type PitTrend } from './paddle';
import { GALLONS_PER_BBL, type Finding } from './rules';
import type { WellView } from './setup';
import { createTally, type Tally } from './tally';

/** The flowline and shakers drain to the pits too, so they get back more than a meter sees. */
export const STATED_PIT_DRAIN_BBL = 15;
const LIMIT_BBL = 3.5;
const MIN_GROWTH_BBL = 0.5;
const SLACK_GPM = 3;
const LAPSE_SECONDS = 150;
/** Evens out the slosh of a mud tank. */
const LEVEL_SECONDS = 10;
const TREND_SECONDS = 45;
const TREND_GPM = 10;
const QUIET_GPM = 5;
/** A gain this fast would show on any paddle. */
const OBVIOUS_SHARE = 0.2;

/** What else is watching the returns, and finds them normal. */
export type Witness = 'meter' | 'paddle' | null;

export interface Pits {
  tally: Tally;
  trend: PitTrend;
  /** False when the rig reports no pit volume. */
  update(well: WellView, pipeGal: number): boolean;
  judge(well: WellView, witness: Witness): Finding | null;
  /** True also while the lines fill after the pumps speed up, which hides a gain. */
  mayBeGaining(well: WellView): boolean;
}

export function createPits(memory: WellMemory): Pits {
  const tally = createTally(LAPSE_SECONDS, TREND_SECONDS);
  const measureRise = createFollower();
  const expectDrain = createFlowBackModel(STATED_PIT_DRAIN_BBL * GALLONS_PER_BBL);
  const recordStop = createStopRecorder();
  const watchDecay = createDecayWatch(MINUTE_MS, MINUTE_MS);
  let history = memory.pitStops;
  let baseline = findBaseline(history);
  let levelBbl: number | null = null;
  let trendGpm = 0;
  let isDraining = false;
  let excusedBbl = 0;

  function update(well: WellView, pipeGal: number): boolean {
    const { time, seconds, pitBbl } = well.signals;
    if (history !== memory.pitStops) baseline = findBaseline((history = memory.pitStops));
    const { expectedGal, allowedGal } = expectDrain(well, baseline);
    const { value, noise } = pitBbl;
    levelBbl = value === null ? null : lag(levelBbl ?? value, value, seconds, LEVEL_SECONDS);
    const gal = measureRise(levelBbl, 0) * GALLONS_PER_BBL;
    pits.trend = null;
    if (levelBbl === null) return false;

    if (seconds > 0) trendGpm = lag(trendGpm, (gal * 60) / seconds, seconds, TREND_SECONDS);
    const noiseGpm = (noise * GALLONS_PER_BBL * 60) / TREND_SECONDS;
    const isMoving = Math.abs(trendGpm) > Math.max(TREND_GPM, noiseGpm);
    isDraining = watchDecay(well, trendGpm);
    if (!isMoving) pits.trend = 'level';
    else if (trendGpm < 0) pits.trend = 'falling';
    else pits.trend = isDraining ? 'settling' : 'rising';
    tally.add({
      time,
      seconds,
      gal: gal - expectedGal,
      allowedGal: allowedGal + Math.max(0, pipeGal),
      deferredGal: expectedGal,
      slackGpm: SLACK_GPM,
      limitGal: Math.hypot(LIMIT_BBL, 5 * noise) * GALLONS_PER_BBL,
      canRecover: well.pumps.isSettled,
    });
    const stop = recordStop(well, gal, QUIET_GPM);
    if (stop) memory.pitStops = addStop(memory.pitStops, { ...stop, time });
    return true;
  }

  function findInnocentCause({ pumps }: WellView, witness: Witness): string | null {
    // The meters raise their own alert for a kick, and one kick should not sound twice.
    if (witness === 'meter') return 'Compare with the flow balance, and ask about transfers.';
    if (isDraining && !baseline) return 'So far it looks like drain-back: check that it stops.';
    const isObvious = tally.rateGpm > OBVIOUS_SHARE * pumps.gpm;
    return witness === 'paddle' && isObvious
      ? 'The paddle shows no rise in returns, so ask about transfers.'
      : null;
  }

  function judge(well: WellView, witness: Witness): Finding | null {
    if (!tally.isTripped) {
      excusedBbl = 0;
      return null;
    }
    const volumeBbl = tally.totalGal / GALLONS_PER_BBL;
    const excuse = findInnocentCause(well, witness);
    if (excuse) excusedBbl = volumeBbl;
    // Only a gain beyond what had a harmless cause is worth escalating for, and slosh is not one.
    const hasGrown = volumeBbl - excusedBbl > MIN_GROWTH_BBL + 3 * well.signals.pitBbl.noise;
    const cause =
      excuse ?? (hasGrown && tally.rateGpm >= SLACK_GPM ? null : 'Check whether they are still rising.');
    return {
      severity: cause === null ? 'critical' : 'warning',
      volumeBbl,
      describe: () =>
        `The pits have gained at least ${formatNumber(volumeBbl, 1)} bbl. ${cause ?? 'The well may be flowing.'}`,
    };
  }

  function mayBeGaining({ pumps, signals }: WellView): boolean {
    const isRefilling = pumps.slowedAt < pumps.steppedAt && signals.time - pumps.steppedAt < REFILL_MS;
    return isRefilling || tally.isTripped || pits.trend === 'rising';
  }

  const pits: Pits = { tally, trend: null, update, judge, mayBeGaining };
  return pits;
}
