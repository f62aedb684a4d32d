import { SECOND_MS } from '../dates';
import { createTimer, lag } from './filters';

const RATE_SECONDS = 20;
const LATEST_SECONDS = 3;
const CALM_MS = 45 * SECOND_MS;

export interface TallyStep {
  time: number;
  seconds: number;
  /** Unexplained volume in this row, positive in the direction being watched. */
  gal: number;
  /** Volume that something harmless may bring now or shortly. It lapses if it is not used. */
  allowedGal: number;
  /** How far a shortfall now may be made up shortly. */
  deferredGal: number;
  /** A rate too small to tell from the instruments' error. */
  slackGpm: number;
  limitGal: number;
  /** False while something, such as a pump change, could be hiding the flow. */
  canRecover: boolean;
  /** True while a calm may be real or not. The tally then stays tripped, and watches for a new flow. */
  mayBeHidden?: boolean;
}

/** A one-sided cumulative sum (CUSUM) of volume, which stays tripped until the flow has stopped. */
export interface Tally {
  isTripped: boolean;
  /** Still tripped, but the flow has gone from view and the sum has started afresh. */
  isDormant: boolean;
  /** The sum that is compared with the limit. Negative while an allowance is unused. */
  sumGal: number;
  /** The volume since the sum left zero, slack included. */
  totalGal: number;
  /** Smoothed, for decisions. */
  rateGpm: number;
  /** Barely smoothed, so that a message does not understate a flow that has just begun. */
  latestGpm: number;
  add(step: TallyStep): void;
  /** Takes up an alert that stood before a restart. */
  resume(totalGal: number): void;
  reset(): void;
}

/** `lapseSeconds` is the slowest that a harmless flow may die away. */
export function createTally(lapseSeconds: number, rateSeconds = RATE_SECONDS): Tally {
  const calmFor = createTimer();
  const provenFor = createTimer();
  let roomGal = 0;

  const tally: Tally = {
    isTripped: false,
    isDormant: false,
    sumGal: 0,
    totalGal: 0,
    rateGpm: 0,
    latestGpm: 0,
    add({ time, seconds, gal, allowedGal, deferredGal, slackGpm, limitGal, canRecover, mayBeHidden }) {
      roomGal = lag(roomGal, 0, seconds, lapseSeconds) + allowedGal + deferredGal;
      if (seconds > 0) {
        tally.rateGpm = lag(tally.rateGpm, (gal * 60) / seconds, seconds, rateSeconds);
        tally.latestGpm = lag(tally.latestGpm, (gal * 60) / seconds, seconds, LATEST_SECONDS);
      }
      const slackGal = (slackGpm * seconds) / 60;
      const before = tally.sumGal;
      tally.sumGal = Math.max(-roomGal, before + gal - slackGal - allowedGal);

      if (tally.isTripped) tally.totalGal = Math.max(0, tally.totalGal + gal);
      else if (tally.sumGal <= 0) tally.totalGal = 0;
      else tally.totalGal += tally.sumGal - Math.max(0, before) + slackGal;

      tally.isTripped ||= tally.sumGal > limitGal;
      tally.isDormant &&= tally.sumGal <= limitGal;
      const isCalm = tally.isTripped && canRecover && tally.rateGpm < slackGpm;
      if (calmFor(time, isCalm && !tally.isDormant) >= CALM_MS) {
        tally.isDormant = true;
        tally.sumGal = 0;
      }
      if (provenFor(time, isCalm && !mayBeHidden) >= CALM_MS) tally.reset();
    },
    resume(totalGal) {
      tally.isTripped = true;
      tally.totalGal = totalGal;
    },
    reset() {
      tally.isTripped = tally.isDormant = false;
      tally.sumGal = tally.totalGal = 0;
    },
  };
  return tally;
}
