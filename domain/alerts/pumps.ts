import { SECOND_MS } from '../dates';
import { lag } from './filters';
import type { Signals } from './signals';

/** Pressures and returns need about this long to follow a change of pump rate. */
const SETTLE_MS = 60 * SECOND_MS;
const STOPPED_BELOW_GPM = 20;
const MIN_CHANGE_GPM = 5;
const MIN_CHANGE_SHARE = 0.012;
/** Without flow in, standpipe pressure stands in for it, and only a large move counts as the pumps. */
const PRESSURE_CHANGE_SHARE = 0.05;
const STOPPED_BELOW_PSI = 100;
/** A typical string: 2,500 psi at 500 gpm. Volumes that rest on it are rough. */
const GPM_PER_ROOT_PSI = 10;
const FULL_RATE_MEMORY_SECONDS = 3 * 3600;

export interface Pumps {
  source: 'flow' | 'pressure' | null;
  /** The rate, held still between real changes. */
  gpm: number;
  /** The change that this row brought, or 0. */
  stepGpm: number;
  /** The last real change, or -Infinity if none has been seen. */
  steppedAt: number;
  /** The last real change, or when watching began. */
  changedAt: number;
  /** When they last slowed, or -Infinity if they have sped up since. */
  slowedAt: number;
  /** The highest recent rate. */
  fullGpm: number;
  isRunning: boolean;
  /** Running or stopped, but unchanged for a minute. */
  isSettled: boolean;
}

export function createPumps(): Pumps {
  return {
    source: null,
    gpm: 0,
    stepGpm: 0,
    steppedAt: -Infinity,
    changedAt: -Infinity,
    slowedAt: -Infinity,
    fullGpm: 0,
    isRunning: false,
    isSettled: false,
  };
}

function findSource({ flowInGpm, sppPsi }: Signals): Pumps['source'] {
  if (flowInGpm.value !== null) return 'flow';
  return sppPsi.value === null ? null : 'pressure';
}

function measureGpm({ flowInGpm, sppPsi, sbpPsi }: Signals): number {
  if (flowInGpm.value !== null) return flowInGpm.value < STOPPED_BELOW_GPM ? 0 : flowInGpm.value;
  const frictionPsi = (sppPsi.value ?? 0) - (sbpPsi.value ?? 0);
  return frictionPsi < STOPPED_BELOW_PSI ? 0 : GPM_PER_ROOT_PSI * Math.sqrt(frictionPsi);
}

export function updatePumps(pumps: Pumps, signals: Signals): void {
  const { time, seconds } = signals;
  const source = findSource(signals);
  const gpm = measureGpm(signals);
  const playGpm =
    source === 'flow'
      ? Math.max(MIN_CHANGE_GPM, MIN_CHANGE_SHARE * pumps.gpm, 4 * signals.flowInGpm.noise)
      : PRESSURE_CHANGE_SHARE * pumps.gpm;

  pumps.stepGpm = 0;
  if (source !== pumps.source || pumps.changedAt === -Infinity) {
    pumps.gpm = gpm;
    pumps.changedAt = time;
  } else if (Math.abs(gpm - pumps.gpm) > playGpm || (gpm === 0 && pumps.gpm > 0)) {
    pumps.stepGpm = gpm - pumps.gpm;
    pumps.slowedAt = pumps.stepGpm < 0 ? time : -Infinity;
    pumps.gpm = gpm;
    pumps.changedAt = pumps.steppedAt = time;
  }
  pumps.source = source;
  pumps.fullGpm = Math.max(pumps.gpm, lag(pumps.fullGpm, pumps.gpm, seconds, FULL_RATE_MEMORY_SECONDS));
  pumps.isRunning = pumps.gpm > 0;
  pumps.isSettled = time - pumps.changedAt >= SETTLE_MS;
}
