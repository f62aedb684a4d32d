/** How the driller takes the pumps down, and later up again, to add a stand of pipe. */
export interface ConnectionPlan {
  /** The shares of the drilling rate at which the pumps pause between full rate and stopped. */
  pauses: readonly number[];
  /** How long each change of rate takes. */
  stepSeconds: number;
  /** The wait after each change, for the choke to catch up. */
  holdSeconds: number;
  stoppedSeconds: number;
}

/** A ramp schedule in even steps of pressure. The mud that each releases stays under the 30 s flow rule. */
export const STEPPED_CONNECTION: ConnectionPlan = {
  pauses: [0.9, 0.78, 0.63, 0.42],
  stepSeconds: 6,
  holdSeconds: 26,
  stoppedSeconds: 90,
};

/** One ramp of a minute, which gives a long flow-back. */
export const RAMPED_CONNECTION: ConnectionPlan = {
  pauses: [],
  stepSeconds: 60,
  holdSeconds: 0,
  stoppedSeconds: 240,
};

function measureRampSeconds(plan: ConnectionPlan): number {
  return (plan.pauses.length + 1) * (plan.stepSeconds + plan.holdSeconds);
}

export function measureConnectionSeconds(plan: ConnectionPlan): number {
  return 2 * measureRampSeconds(plan) + plan.stoppedSeconds;
}

function followShares(shares: readonly number[], plan: ConnectionPlan, seconds: number): number {
  const period = plan.stepSeconds + plan.holdSeconds;
  const step = Math.min(Math.floor(seconds / period), shares.length - 2);
  const [from = 0, to = 0] = shares.slice(step);
  return from + (to - from) * Math.min(1, (seconds - step * period) / plan.stepSeconds);
}

/** The share of the drilling rate, `seconds` into a connection. */
export function findPumpShare(plan: ConnectionPlan, seconds: number): number {
  const down = [1, ...plan.pauses, 0];
  const restart = measureRampSeconds(plan) + plan.stoppedSeconds;
  return seconds < restart
    ? followShares(down, plan, seconds)
    : followShares(down.reverse(), plan, seconds - restart);
}
