import { toIso } from '@domain/dates';
import type { Sample } from './log';

export interface ReplayOptions {
  /** Seconds of the recording played in one second. */
  speed?: number;
  /** The recording's instant that becomes now; by default its first. Earlier rows are served as history. */
  fromMs?: number;
  onEnd?: () => void;
}

const MAX_SPEED = 1000;
const TICK_MS = 100;

/**
 * Plays recorded rows, which must be in time order, into a store, with their times moved to the present and
 * compressed by the speed. Returns a function that stops it. Throws when there is nothing to play.
 */
export function startReplay(
  append: (sample: Sample) => void,
  recording: readonly Sample[],
  { speed = 1, fromMs, onEnd }: ReplayOptions = {},
): () => void {
  const [first, last] = [recording[0], recording.at(-1)];
  if (!first || !last) throw new RangeError('The log has no rows to replay.');
  if (!(speed > 0 && speed <= MAX_SPEED))
    throw new RangeError(`--speed must be above 0 and at most ${MAX_SPEED}.`);
  if (fromMs !== undefined && !(fromMs <= last.time)) {
    throw new RangeError(
      `--from must be within the log, which runs from ${toIso(first.time)} to ${toIso(last.time)}.`,
    );
  }
  const origin = Math.max(fromMs ?? first.time, first.time);
  const startedAt = Date.now();
  let next = 0;

  const playDueRows = (): void => {
    for (let sample = recording[next]; sample; sample = recording[++next]) {
      const time = Math.floor(startedAt + (sample.time - origin) / speed);
      if (time > Date.now()) return;
      append({ ...sample, time });
    }
    clearInterval(timer);
    onEnd?.();
  };
  const timer = setInterval(playDueRows, TICK_MS);
  playDueRows();
  return () => clearInterval(timer);
}
