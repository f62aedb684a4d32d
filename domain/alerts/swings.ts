// Pumps that go up and down between two rates, as when a downhole tool is sent a command.
import { SECOND_MS } from '../dates';
import type { WellView } from './setup';

const MAX_LEG_MS = 45 * SECOND_MS;
const OVERSHOOT_SHARE = 0.02;

/** Returns how many times in a row the pumps have quickly turned back over their last move. */
export function createSwingWatch(): (well: WellView) => number {
  let leg = { direction: 0, fromGpm: 0, startedAt: -Infinity };
  let boundGpm = 0;
  let turns = 0;

  return ({ pumps: { gpm, stepGpm, isRunning }, signals: { time } }) => {
    const direction = Math.sign(stepGpm);
    const isQuick = time - leg.startedAt <= MAX_LEG_MS;
    if (direction !== 0 && (direction !== leg.direction || !isQuick)) {
      boundGpm = leg.fromGpm;
      leg = { direction, fromGpm: gpm - stepGpm, startedAt: time };
      turns++;
    }
    const isBeyond = (gpm - boundGpm) * leg.direction > OVERSHOOT_SHARE * gpm;
    if (!isQuick || isBeyond || !isRunning) turns = 0;
    return turns;
  };
}
