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
const MIN_CHANGE_PSI = 25;
const STOPPED_BELOW_PSI = 100;
/** A typical string: 2,500 psi at 500 gpm. Volumes that rest on it are rough. */
const GPM_PER_ROOT_PSI = 10;
/** With neither, the paddle still tells when the pumps stop, which the pits need to know. */
const GPM_PER_PADDLE_PCT = 10;
const PADDLE_CHANGE_SHARE = 0.3;
const FULL_RATE_MEMORY_SECONDS = 3 * 3600;
/** Pressure left in the string passes for at most this share of the full rate. */
const TRAPPED_BELOW_SHARE = 0.6;
/** Returns that fall away later than this after a slowdown are being lost. */
const DRAIN_MS = 90 * SECOND_MS;
const RETURNS_MEMORY_SECONDS = 60;

export interface Pumps {
  source: 'flow' | 'pressure' | 'paddle' | null;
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
  /** What the paddle reads for each gpm near the full rate; 0 until that has been seen. */
  paddlePctPerGpm: number;
  /** False also when `gpm` is only trapped pressure. */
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
    paddlePctPerGpm: 0,
    isRunning: false,
    isSettled: false,
  };
}

function findSource({ flowInGpm, sppPsi, flowOutPct }: Signals): Pumps['source'] {
  if (flowInGpm.value !== null) return 'flow';
  if (sppPsi.value !== null) return 'pressure';
  return flowOutPct.value === null ? null : 'paddle';
}

function measureGpm({ flowInGpm, sppPsi, sbpPsi, flowOutPct }: Signals, source: Pumps['source']): number {
  if (source === 'pressure') {
    const frictionPsi = (sppPsi.value ?? 0) - (sbpPsi.value ?? 0);
    return frictionPsi < STOPPED_BELOW_PSI ? 0 : GPM_PER_ROOT_PSI * Math.sqrt(frictionPsi);
  }
  const gpm = flowInGpm.value ?? GPM_PER_PADDLE_PCT * (flowOutPct.value ?? 0);
  return gpm < STOPPED_BELOW_GPM ? 0 : gpm;
}

/** The least change that is not noise. */
function findPlayGpm({ flowInGpm, sppPsi, sbpPsi, flowOutPct }: Signals, { source, gpm }: Pumps): number {
  if (source === 'flow') return Math.max(MIN_CHANGE_GPM, MIN_CHANGE_SHARE * gpm, 4 * flowInGpm.noise);
  if (source === 'pressure') {
    // At a low pressure, a few psi pass for many gpm.
    const heldPsi = Math.max(STOPPED_BELOW_PSI, (gpm / GPM_PER_ROOT_PSI) ** 2);
    const playPsi = Math.max(MIN_CHANGE_PSI, 5 * Math.hypot(sppPsi.noise, sbpPsi.noise));
    return Math.max(PRESSURE_CHANGE_SHARE * gpm, GPM_PER_ROOT_PSI * Math.sqrt(heldPsi + playPsi) - gpm);
  }
  return Math.max(PADDLE_CHANGE_SHARE * gpm, 3 * GPM_PER_PADDLE_PCT * flowOutPct.noise);
}

/** A float valve or a shut choke holds pressure in a stopped string. Returns that fall away give it away. */
function checkTrapped(pumps: Pumps, { flowOutPct, time, seconds }: Signals): boolean {
  const { source, gpm, fullGpm, slowedAt, paddlePctPerGpm } = pumps;
  if (source !== 'pressure' || flowOutPct.value === null || gpm === 0) return false;
  const pctPerGpm = flowOutPct.value / gpm;
  if (gpm >= TRAPPED_BELOW_SHARE * fullGpm) {
    pumps.paddlePctPerGpm = lag(paddlePctPerGpm || pctPerGpm, pctPerGpm, seconds, RETURNS_MEMORY_SECONDS);
    return false;
  }
  if (!pumps.isRunning) return slowedAt > -Infinity;
  return time - slowedAt <= DRAIN_MS && pctPerGpm < paddlePctPerGpm / 2;
}

export function updatePumps(pumps: Pumps, signals: Signals): void {
  const { time, seconds } = signals;
  const source = findSource(signals);
  const gpm = measureGpm(signals, source);
  const playGpm = findPlayGpm(signals, pumps);

  pumps.stepGpm = 0;
  if (source !== pumps.source || pumps.changedAt === -Infinity) {
    pumps.gpm = gpm;
    pumps.changedAt = time;
  } else if (Math.abs(gpm - pumps.gpm) > playGpm || (gpm === 0 && pumps.gpm > 0)) {
    // Trapped pressure that leaks away or is bled off is no slowing of the pumps, and excuses no flow.
    if (pumps.isRunning || gpm > pumps.gpm) {
      pumps.stepGpm = gpm - pumps.gpm;
      pumps.slowedAt = pumps.stepGpm < 0 ? time : -Infinity;
      pumps.changedAt = pumps.steppedAt = time;
    }
    pumps.gpm = gpm;
  } else if (!pumps.isSettled && time - pumps.changedAt >= SETTLE_MS) {
    // A ramp's last part is too small to count as a change, yet decides the rate that is compared from now on.
    pumps.gpm = gpm;
  }
  pumps.source = source;
  pumps.fullGpm = Math.max(pumps.gpm, lag(pumps.fullGpm, pumps.gpm, seconds, FULL_RATE_MEMORY_SECONDS));
  pumps.isRunning = !checkTrapped(pumps, signals) && pumps.gpm > 0;
  pumps.isSettled = time - pumps.changedAt >= SETTLE_MS;
}
