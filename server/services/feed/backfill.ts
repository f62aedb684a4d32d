import { MINUTE_MS, SECOND_MS } from '@domain/dates';
import type { Reading } from '@domain/readings';
import { WitsmlError } from '../../witsml/errors';
import type { LogReader, Mark } from '../../witsml/logReader';
import { orderReadings } from '../../witsml/table';
import { pause } from './pause';
import { takeNews } from './polling';
import type { Gap, Recorder } from './recorder';

/** A gap is read in slices, so that no reply and no write is large. */
const SLICE_MS = 15 * MINUTE_MS;
const MIN_SLICE_MS = 10 * SECOND_MS;
const MAX_SLICES_AT_ONCE = 3;
const TURN_WAIT_MS = SECOND_MS;

const turns = new Set<Promise<void>>();

/** After a server outage every well has a gap, and they share this process's event loop with live rows. */
async function takeTurn(work: () => Promise<void>, stopped: AbortSignal): Promise<void> {
  while (turns.size >= MAX_SLICES_AT_ONCE && !stopped.aborted)
    await pause(TURN_WAIT_MS * Math.random(), stopped);
  const turn = work();
  turns.add(turn);
  await turn.finally(() => turns.delete(turn));
}

/** Returns a function that fills the next slice of the oldest gap. */
export function createBackfill(
  recorder: Recorder,
  stopped: AbortSignal,
): (reader: LogReader) => Promise<void> {
  const { gaps } = recorder.progress;
  let sliceMs = SLICE_MS;

  function findSliceEnd({ from, to }: Gap): Mark {
    return to.time - from.time <= sliceMs ? to : { time: from.time + sliceMs };
  }

  async function fillSlice(reader: LogReader): Promise<void> {
    const [gap] = gaps;
    if (!gap || stopped.aborted) return;
    const to = findSliceEnd(gap);
    const isLast = to === gap.to;
    const rows: Reading[] = [];
    for await (const { readings } of reader.readPages(gap.from, to)) {
      // The row at the end belongs to whatever reads on from there.
      for (const reading of readings) if (reading.time < to.time) rows.push(reading);
    }
    const stored = rows.length > 0 ? await recorder.listStored(gap.from.time, to.time) : [];
    const news = takeNews(new Map(stored.map((reading) => [reading.time, reading])), orderReadings(rows));
    if (isLast) gaps.shift();
    else gap.from = to;
    if (gaps.length === 0) sliceMs = SLICE_MS;
    if (news.length > 0 || isLast) recorder.recordHistory(news);
  }

  /** One slice that the store cannot serve must not keep the rest from being read. */
  function postponeSlice(): void {
    const gap = gaps.shift();
    if (!gap) return;
    const to = findSliceEnd(gap);
    if (to !== gap.to) gaps.unshift({ from: to, to: gap.to });
    gaps.push({ from: gap.from, to });
  }

  return async (reader) => {
    // What is stored decides what is new, and a database that is down gets no more to hold.
    await recorder.flush();
    try {
      await takeTurn(() => fillSlice(reader), stopped);
    } catch (error) {
      const fault = error instanceof WitsmlError && error.fault;
      if (fault === 'unreadable') postponeSlice();
      if ((fault !== 'tooLarge' && fault !== 'timeout') || sliceMs <= MIN_SLICE_MS) throw error;
      sliceMs = Math.floor(sliceMs / 2);
    }
  };
}
