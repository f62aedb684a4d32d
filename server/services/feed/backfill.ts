import { MINUTE_MS, SECOND_MS } from '@domain/dates';
import type { Reading } from '@domain/readings';
import { WitsmlError } from '../../witsml/errors';
import type { LogReader } from '../../witsml/logReader';
import { orderReadings } from '../../witsml/table';
import { takeNews } from './polling';
import type { Recorder } from './recorder';

/** A gap is read in slices, so that no reply and no write is large. */
const SLICE_MS = 15 * MINUTE_MS;
const MIN_SLICE_MS = SECOND_MS;
const MAX_SLICES_AT_ONCE = 3;

let freeTurns = MAX_SLICES_AT_ONCE;
const waiting: (() => void)[] = [];

/** After a server outage every well has a gap, and they share this process's event loop with live rows. */
async function takeTurn(work: () => Promise<void>): Promise<void> {
  if (freeTurns > 0) freeTurns -= 1;
  else await new Promise<void>((resolve) => waiting.push(resolve));
  try {
    await work();
  } finally {
    const next = waiting.shift();
    if (next) next();
    else freeTurns += 1;
  }
}

/** Returns a function that fills the next slice of the oldest gap. */
export function createBackfill(
  recorder: Recorder,
  stopped: AbortSignal,
): (reader: LogReader) => Promise<void> {
  const { gaps } = recorder.progress;
  let sliceMs = SLICE_MS;

  async function fillSlice(reader: LogReader): Promise<void> {
    const [gap] = gaps;
    if (!gap || stopped.aborted) return;
    const isLast = gap.to.time - gap.from.time <= sliceMs;
    const to = isLast ? gap.to : { time: gap.from.time + sliceMs };
    const rows: Reading[] = [];
    for await (const { readings } of reader.readPages(gap.from, to)) {
      // The row at the end belongs to whatever reads on from there.
      for (const reading of readings) if (reading.time < to.time) rows.push(reading);
    }
    const stored = rows.length > 0 ? await recorder.listStored(gap.from.time, to.time) : [];
    const news = takeNews(new Map(stored.map((reading) => [reading.time, reading])), orderReadings(rows));
    if (isLast) gaps.shift();
    else gap.from = to;
    if (news.length > 0 || isLast) recorder.recordHistory(news);
  }

  return async (reader) => {
    // What is stored decides what is new, and a database that is down gets no more to hold.
    await recorder.flush();
    try {
      await takeTurn(() => fillSlice(reader));
    } catch (error) {
      const fault = error instanceof WitsmlError && error.fault;
      if ((fault !== 'tooLarge' && fault !== 'timeout') || sliceMs <= MIN_SLICE_MS) throw error;
      sliceMs = Math.max(Math.floor(sliceMs / 2), fault === 'timeout' ? MINUTE_MS : MIN_SLICE_MS);
    }
  };
}
