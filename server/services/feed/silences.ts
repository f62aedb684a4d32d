import { DAY_MS, MINUTE_MS } from '@domain/dates';
import { STALE_AFTER_MS } from '@domain/freshness';
import { WitsmlError } from '../../witsml/errors';
import type { LogReader } from '../../witsml/logReader';
import { FIRST_HISTORY_MS } from './polling';
import type { Gap, Recorder, Silence } from './recorder';

// A rig whose link was down often sends its newest rows first, and its backlog behind them later.

const MIN_WAIT_MS = MINUTE_MS;
const MAX_WAIT_MS = 15 * MINUTE_MS;
const WATCH_MS = DAY_MS;
/** In a slow log every step between rows is a silence, and each costs the store a call. */
const MAX_SILENCES = 20;

/** The rows at a silence's ends are stored already. */
function toGap({ from, to }: Silence): Gap {
  return { from: { time: from + 1 }, to: { time: to } };
}

async function hasRows(reader: LogReader, { from, to }: Silence): Promise<boolean> {
  try {
    for await (const { readings } of reader.readPages({ time: from + 1 }, { time: to - 1 }))
      if (readings.length > 0) return true;
    return false;
  } catch (error) {
    // The backfill reads in slices what is too much for one reply.
    if (error instanceof WitsmlError && ['tooLarge', 'timeout'].includes(error.fault)) return true;
    throw error;
  }
}

/**
 * Returns a function to call after each poll. Once a minute it notes the silences among the stored rows,
 * asks the store about those that are due, and leaves any that has gained rows to the backfill.
 */
export function createSilenceCheck(
  recorder: Recorder,
  now: () => number,
): (reader: LogReader) => Promise<void> {
  const { progress } = recorder;
  const watch = (progress.watch ??= {
    surveyedTo: progress.cursor?.time ?? now() - FIRST_HISTORY_MS,
    silences: [],
  });
  let checkedAt = now();

  /** The silences between `from` and each stored row up to `to`, and the time of the last such row. */
  async function survey(from: number, to: number): Promise<{ found: Silence[]; last: number }> {
    const found: Silence[] = [];
    let last = from;
    for await (const page of recorder.pageStored(from + 1, to + 1)) {
      for (const { time } of page) {
        if (time - last > STALE_AFTER_MS) found.push({ from: last, to: time, foundAt: now(), dueAt: now() });
        last = time;
      }
    }
    return { found, last };
  }

  /** What is left of a silence that has gained rows counts as new, since the rig may still be sending. */
  async function narrow(silence: Silence): Promise<Silence[]> {
    const { found } = await survey(silence.from, silence.to);
    return found[0]?.from === silence.from && found[0].to === silence.to ? [silence] : found;
  }

  function isDue({ from, to, dueAt }: Silence): boolean {
    return dueAt <= now() && !progress.gaps.some((gap) => gap.from.time < to && gap.to.time > from);
  }

  async function updateSilences(): Promise<void> {
    await recorder.flush();
    const { found, last } = await survey(watch.surveyedTo, progress.cursor?.time ?? watch.surveyedTo);
    for (const silence of watch.silences) found.push(...(isDue(silence) ? await narrow(silence) : [silence]));
    watch.surveyedTo = last;
    watch.silences = found
      .filter(({ foundAt }) => now() - foundAt < WATCH_MS)
      .sort((a, b) => b.to - b.from - (a.to - a.from))
      .slice(0, MAX_SILENCES);
  }

  return async (reader) => {
    if (Math.abs(now() - checkedAt) < MIN_WAIT_MS) return;
    checkedAt = now();
    await updateSilences();
    for (const silence of watch.silences.filter(isDue)) {
      silence.dueAt = checkedAt + Math.min(Math.max(checkedAt - silence.foundAt, MIN_WAIT_MS), MAX_WAIT_MS);
      if (await hasRows(reader, silence)) progress.gaps.push(toGap(silence));
    }
  };
}
