// What a well gives back when its pumps slow: the surface lines drain and the hole relaxes.
import { median } from 'simple-statistics';
import { SECOND_MS } from '../dates';
import { clamp } from '../numbers';
import { lag } from './filters';
import type { WellView } from './setup';

export const STOPS_FOR_BASELINE = 3;
const STOPS_KEPT = 5;
const MIN_STOP_MS = 60 * SECOND_MS;
const TAIL_SECONDS = 30;
const MIN_LAG_SECONDS = 3;
const MAX_LAG_SECONDS = 120;
/** 3 bbl at 500 gpm. */
const MIN_SCALE_GAL_PER_GPM = 0.25;
const MIN_TOLERANCE = 0.1;
const MAX_TOLERANCE = 0.5;
/** A few stops understate how far the next may stray. */
const SCATTER_MARGIN = 3;
const FALL_MARGIN = 1.5;

/** A stop's flow-back as a first-order lag, which makes stops with different ramps comparable. */
export interface FlowBack {
  /** For each gpm that the pumps lost. */
  galPerGpm: number;
  lagSeconds: number;
  /** The share of the full rate that pressure left in the string passed for. */
  trappedShare?: number;
}

/** Plain JSON, so that it outlives a restart. */
export interface StopHistory {
  /** The latest stops whose flow died away, oldest first. */
  stops: (FlowBack & { time: number })[];
  /** The first baseline, or the last that an operator accepted. Later stops cannot raise its volume. */
  accepted: Baseline | null;
}

export interface Baseline extends FlowBack {
  /** The share by which a normal stop may exceed it. */
  tolerance: number;
}

export const NO_STOPS: StopHistory = { stops: [], accepted: null };

/** A small baseline is the difference of two larger volumes, and scatters as they do. */
function scaleOf(galPerGpm: number): number {
  return Math.max(galPerGpm, MIN_SCALE_GAL_PER_GPM);
}

/** What the recent stops say, before any limit on creeping upward. */
export function summarizeStops({ stops }: StopHistory): Baseline | null {
  if (stops.length < STOPS_FOR_BASELINE) return null;
  const galPerGpm = median(stops.map((stop) => stop.galPerGpm));
  const spread = Math.max(...stops.map((stop) => Math.abs(stop.galPerGpm - galPerGpm)));
  return {
    galPerGpm,
    lagSeconds: median(stops.map((stop) => stop.lagSeconds)),
    trappedShare: median(stops.map((stop) => stop.trappedShare ?? 0)),
    tolerance: clamp((SCATTER_MARGIN * spread) / scaleOf(galPerGpm), MIN_TOLERANCE, MAX_TOLERANCE),
  };
}

export function findBaseline(history: StopHistory): Baseline | null {
  const recent = summarizeStops(history);
  const { accepted } = history;
  if (!recent || !accepted) return null;
  const hasShrunk = recent.galPerGpm < accepted.galPerGpm * (1 - accepted.tolerance);
  return hasShrunk ? { ...recent, tolerance: accepted.tolerance } : accepted;
}

export function addStop(history: StopHistory, stop: StopHistory['stops'][number]): StopHistory {
  const last = history.stops[history.stops.length - 1];
  // Readings are replayed after a restart, and a stop must count once.
  if (last && last.time >= stop.time - MIN_STOP_MS) return history;
  const stops = [...history.stops, stop].slice(-STOPS_KEPT);
  const { accepted } = history;
  if (!accepted || !last) return { stops, accepted: summarizeStops({ stops, accepted }) };
  // A stop smaller than the one before shows that they scatter. Growth alone never widens the tolerance.
  const fall = (FALL_MARGIN * (last.galPerGpm - stop.galPerGpm)) / scaleOf(accepted.galPerGpm);
  return { stops, accepted: { ...accepted, tolerance: clamp(fall, accepted.tolerance, MAX_TOLERANCE) } };
}

interface Stop {
  fullGpm: number;
  fromGpm: number;
  toGpm: number;
  gal: number;
  /** Time integrals of the volume returned and of the rate lost, which give the lag. */
  galSeconds: number;
  lostGpmSeconds: number;
  tailGpm: number;
}

/** Follows each slowing of the pumps, and returns its flow-back once that has died away to `quietGpm`. */
export function createStopRecorder(): (well: WellView, gal: number, quietGpm: number) => FlowBack | null {
  let stop: Stop | null = null;
  let wasCirculating = false;

  return ({ pumps, signals }, gal, quietGpm) => {
    const { seconds, time, isAfterGap } = signals;
    if (pumps.stepGpm < 0 && wasCirculating) {
      const rates = { fullGpm: pumps.fullGpm, fromGpm: pumps.gpm - pumps.stepGpm, toGpm: pumps.gpm };
      stop = { ...rates, gal: 0, galSeconds: 0, lostGpmSeconds: 0, tailGpm: 0 };
    }
    wasCirculating = pumps.isRunning && pumps.isSettled;
    if (isAfterGap || (stop && pumps.gpm >= stop.fromGpm)) stop = null;
    if (!stop) return null;

    if (pumps.changedAt === time) stop.toGpm = pumps.gpm;
    const lostGpm = stop.fromGpm - stop.toGpm;
    stop.gal += gal;
    stop.galSeconds += stop.gal * seconds;
    stop.lostGpmSeconds += lostGpm * seconds;
    if (seconds > 0) stop.tailGpm = lag(stop.tailGpm, (gal * 60) / seconds, seconds, TAIL_SECONDS / 2);
    if (pumps.isRunning || time - pumps.changedAt < MIN_STOP_MS || Math.abs(stop.tailGpm) > quietGpm)
      return null;

    const trappedShare = stop.toGpm / stop.fullGpm;
    const lagSeconds = stop.gal > 0 ? stop.lostGpmSeconds / lostGpm - stop.galSeconds / stop.gal : 0;
    const flowBack = {
      galPerGpm: (Math.max(0, stop.gal) / lostGpm) * (1 - trappedShare),
      lagSeconds: clamp(lagSeconds, MIN_LAG_SECONDS, MAX_LAG_SECONDS),
      trappedShare,
    };
    stop = null;
    return flowBack;
  };
}

export interface Expectation {
  /** What the baseline says came back during this row. */
  expectedGal: number;
  /** What this row's slowing of the pumps may yet bring back on top of that. */
  allowedGal: number;
  /** What this row's speeding up of the pumps may take to fill the lines again. */
  refillGal: number;
}

/**
 * `statedGal` is what a stop from the full rate may return until there is a baseline. It grows in proportion
 * to a full rate above `statedAtGpm`.
 */
export function createFlowBackModel(
  statedGal: number,
  statedAtGpm = Infinity,
): (well: WellView, baseline: Baseline | null) => Expectation {
  let laggedGpm: number | null = null;

  return ({ pumps, signals }, baseline) => {
    // Trapped pressure is recognised only once the lines have drained, so its usual level counts as stopped.
    const trappedShare = baseline?.trappedShare ?? 0;
    const aboveGpm = pumps.isRunning ? Math.max(0, pumps.gpm - trappedShare * pumps.fullGpm) : 0;
    const gpm = aboveGpm / (1 - trappedShare);
    const before = laggedGpm ?? gpm;
    laggedGpm = lag(before, gpm, signals.seconds, baseline?.lagSeconds ?? MIN_LAG_SECONDS);
    const slowedGpm = Math.max(0, -pumps.stepGpm) / (1 - trappedShare);
    const spedGpm = Math.max(0, pumps.stepGpm);
    if (!baseline) {
      const galPerGpm = statedGal / clamp(pumps.fullGpm, 1, statedAtGpm);
      return { expectedGal: 0, allowedGal: galPerGpm * slowedGpm, refillGal: galPerGpm * spedGpm };
    }
    return {
      expectedGal: baseline.galPerGpm * Math.max(0, before - laggedGpm),
      allowedGal: scaleOf(baseline.galPerGpm) * baseline.tolerance * slowedGpm,
      // Lines that stood empty for long take more to fill than a short stop drained.
      refillGal: scaleOf(baseline.galPerGpm) * (1 + MAX_TOLERANCE) * spedGpm,
    };
  };
}
