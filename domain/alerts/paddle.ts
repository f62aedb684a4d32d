// Influx and losses from a paddle, which has no units: it is compared with itself at the same pump rate.
import { MINUTE_MS, SECOND_MS } from '../dates';
import { formatNumber } from '../numbers';
import { limitForNoise } from './balance';
import { createDecayWatch } from './decay';
import { createTimer, lag } from './filters';
import type { WellMemory } from './memory';
import { GALLONS_PER_BBL, type Finding } from './rules';
import type { WellView } from './setup';
import type { Signal, Signals } from './signals';
import { createTally, type Tally } from './tally';

const SETTLE_MS = 90 * SECOND_MS;
/** Returns read low for this long after a pump change, while the lines fill. */
export const REFILL_MS = 4 * MINUTE_MS;
const LEARN_SECONDS = 60;
const MIN_LEARN_VALUES = 6;
const PROVEN_MS = 2 * MINUTE_MS;
const MEMORY_SECONDS = 600;
const SAME_RATE_SHARE = 0.03;
const MIN_SLACK_SHARE = 0.07;
const LIMIT_GAL = GALLONS_PER_BBL;
/** A rise this large is a kick even before the pits show it. */
const STRONG_SHARE = 0.3;
/** A shift that the pits have not confirmed by then is the paddle's own, such as caked mud. */
const UNCONFIRMED_MS = 10 * MINUTE_MS;
/** With the pumps off, as shares of the circulating level. */
const REBOUND_SHARE = 0.08;
const STILL_FLOWING_SHARE = 0.15;
/** Above the lowest that it has ever read, which is enough when the pits agree. */
const TRICKLE_SHARE = 0.02;
const DRAINED_MS = 3 * MINUTE_MS;
const RESTED_MS = 6 * MINUTE_MS;
const FLOWING_MS = 30 * SECOND_MS;

/** What the pits say about a change in returns; null when there are none. */
export type PitTrend = 'rising' | 'settling' | 'falling' | 'level' | null;

/** Pits that are settling gain ever more slowly after the pumps slowed, which may yet prove a flow. */
const isGaining = (pits: PitTrend): boolean => pits === 'rising' || pits === 'settling';

export interface Paddle {
  /** Whether it now reads a level at which the pits have been seen not to gain. */
  isNormal: boolean;
  gain: Finding | null;
  loss: Finding | null;
  /** False when the rig has no paddle, or nothing else to tell the pump rate by. */
  update(well: WellView, pits: PitTrend, pipeGal: number): boolean;
}

interface Level {
  pumpGpm: number;
  mean: number;
  variance: number;
  seconds: number;
  count: number;
  /** A level that was learned while the pits rose may have a kick in it. */
  isProven: boolean;
}

/** A flow meter with no flow in to set against it serves as a paddle. */
export function choosePaddle({ flowOutPct, flowOutGpm, flowInGpm }: Signals): Signal {
  return flowOutPct.value === null && flowInGpm.value === null ? flowOutGpm : flowOutPct;
}

function learnLevel(level: Level, value: number, seconds: number): void {
  level.seconds = Math.min(level.seconds + seconds, MEMORY_SECONDS);
  level.count++;
  const weight = level.count === 1 ? 1 : seconds / level.seconds;
  const gap = value - level.mean;
  level.mean += weight * gap;
  level.variance = (1 - weight) * (level.variance + weight * gap * gap);
}

/** Returns whether the well flows with its pumps off: returns come back, or never fall away. */
function createFlowCheck(
  memory: WellMemory,
): (well: WellView, value: number, level: number, pits: PitTrend, pipeGal: number) => boolean {
  const flowingFor = createTimer();
  const quietFor = createTimer();
  const watchDecay = createDecayWatch(MINUTE_MS, MINUTE_MS);
  let smoothed: number | null = null;
  let rest = memory.paddleZero ?? Infinity;
  let lowest = Infinity;
  let pipeMovedAt = -Infinity;

  return (well, value, level, pits, pipeGal) => {
    const { pumps } = well;
    const { time, seconds } = well.signals;
    smoothed = lag(smoothed ?? value, value, seconds, 15);
    rest = Math.min(rest, smoothed);
    if (pipeGal !== 0) pipeMovedAt = time;
    const isStill = !pumps.isRunning && time - pipeMovedAt > MINUTE_MS;
    const quietMs = quietFor(time, isStill && pits !== 'rising');
    // Until a stop has ended or long been quiet, the lowest reading may itself be a flow.
    const hasRested = pumps.isRunning ? lowest < Infinity : quietMs > RESTED_MS;
    if (hasRested || memory.paddleZero !== null) memory.paddleZero = rest;
    lowest = isStill ? Math.min(lowest, smoothed) : Infinity;
    const hasRebounded = smoothed - lowest > REBOUND_SHARE * level;
    const isDying = watchDecay(well, smoothed);
    const zero = memory.paddleZero ?? (isGaining(pits) ? 0 : rest);
    const isTrickling = pits !== null && smoothed - zero > TRICKLE_SHARE * level;
    const neverDrained =
      !isDying &&
      time - pumps.changedAt > DRAINED_MS &&
      (isTrickling || smoothed > STILL_FLOWING_SHARE * level);
    const flowingMs = flowingFor(time, isStill && level > 0 && (hasRebounded || neverDrained));
    return flowingMs >= FLOWING_MS && (pits === null || pits === 'rising');
  };
}

export function createPaddle(memory: WellMemory): Paddle {
  const gain = createTally(1);
  const loss = createTally(1);
  const checkFlow = createFlowCheck(memory);
  const unconfirmedFor = createTimer();
  const drainingFor = createTimer();
  let level: Level | null = null;
  let pitsRoseAt = -Infinity;

  function relearn(pumpGpm: number): Level {
    gain.reset();
    loss.reset();
    return { pumpGpm, mean: 0, variance: 0, seconds: 0, count: 0, isProven: false };
  }

  function compare({ signals, pumps }: WellView, signal: Signal, pits: PitTrend, pipeGal: number): void {
    const { time, seconds } = signals;
    const value = signal.value ?? 0;
    const isFilled = time - pumps.steppedAt >= REFILL_MS;
    const isDoubted = (gain.isTripped && pits !== 'rising') || (loss.isTripped && pits !== 'falling');
    const isShifted = unconfirmedFor(time, pits !== null && isDoubted) > UNCONFIRMED_MS;
    // The level from before a connection is kept, so that a kick taken during it is not learned.
    if (!level || isShifted || Math.abs(pumps.gpm - level.pumpGpm) > SAME_RATE_SHARE * level.pumpGpm) {
      level = relearn(pumps.gpm);
    }
    const isLearned = level.seconds >= LEARN_SECONDS && level.count >= MIN_LEARN_VALUES && level.mean > 0;
    let isSteady = true;
    if (isLearned) {
      const noiseGpm = (Math.max(Math.sqrt(level.variance), signal.noise) / level.mean) * pumps.gpm;
      // A level taken from few values is itself uncertain.
      const levelDoubtGpm = (2 * noiseGpm) / Math.sqrt(level.count);
      const slackGpm = Math.max(MIN_SLACK_SHARE * pumps.gpm, noiseGpm / 2 + levelDoubtGpm);
      const limitGal = Math.max(LIMIT_GAL, limitForNoise(noiseGpm, slackGpm, signal.periodMs / MINUTE_MS));
      const gal = ((value / level.mean - 1) * pumps.gpm * seconds) / 60;
      const step = {
        time,
        seconds,
        gal,
        allowedGal: 0,
        deferredGal: 0,
        slackGpm,
        limitGal,
        canRecover: true,
      };
      step.gal = gal - Math.max(0, pipeGal);
      gain.add(step);
      step.gal = -gal - Math.max(0, -pipeGal);
      if (isFilled) loss.add(step);
      isSteady = !gain.isTripped && !loss.isTripped && Math.max(gain.sumGal, loss.sumGal) < limitGal / 2;
      level.isProven ||= isSteady && time - pitsRoseAt > PROVEN_MS;
      paddle.isNormal = isSteady && level.isProven;
    }
    if (signal.isNew && isFilled && isSteady) learnLevel(level, value, signal.periodMs / SECOND_MS);
  }

  function report(tally: Tally, sign: 1 | -1, isConfirmed: boolean): Finding | null {
    if (!tally.isTripped || !level) return null;
    const share = Math.max(0, tally.rateGpm / level.pumpGpm);
    const volumeBbl = tally.totalGal / GALLONS_PER_BBL;
    const [side, verb] = sign > 0 ? ['above', 'gained'] : ['below', 'lost'];
    return {
      severity: isConfirmed || share >= STRONG_SHARE ? 'critical' : 'warning',
      volumeBbl: sign * volumeBbl,
      describe: () =>
        `Returns read ${formatNumber(share * 100)}% ${side} normal for this pump rate: ` +
        `roughly ${formatNumber(volumeBbl, 1)} bbl ${verb}.`,
    };
  }

  const paddle: Paddle = {
    isNormal: false,
    gain: null,
    loss: null,
    update(well, pits, pipeGal) {
      const { signals, pumps } = well;
      const signal = choosePaddle(signals);
      paddle.isNormal = false;
      if (isGaining(pits)) pitsRoseAt = signals.time;
      if (signal.value === null || pumps.source === 'paddle') return false;
      if (pumps.isRunning && signals.time - pumps.changedAt >= SETTLE_MS)
        compare(well, signal, pits, pipeGal);

      paddle.gain = report(gain, 1, pits === null || pits === 'rising');
      paddle.loss = report(loss, -1, pits === 'falling');
      // What passes for trapped pressure may be slow pumping with the returns lost.
      const isDraining = !pumps.isRunning && pumps.gpm > 0 && pits === 'falling';
      if (drainingFor(signals.time, isDraining) >= MINUTE_MS) {
        paddle.loss = {
          severity: 'critical',
          describe: () => 'The pits are falling, with pressure on the standpipe and little coming back.',
        };
      }
      if (checkFlow(well, signal.value, level?.mean ?? 0, pits, pipeGal)) {
        paddle.gain = {
          severity: 'critical',
          describe: () => 'Mud is still coming back with the pumps off. The well may be flowing.',
        };
      }
      return true;
    },
  };
  return paddle;
}
