import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/dates';
import { MAX_LAG_MS, STALE_AFTER_MS } from '@domain/freshness';
import type { Channel, Reading } from '@domain/readings';
import type { LogReader, Mark, Page } from '../../witsml/logReader';
import { mergeReading, orderReadings } from '../../witsml/table';
import type { Recorder } from './recorder';

/** How much of its past a newly connected log brings along. */
export const FIRST_HISTORY_MS = DAY_MS;
/** Rows this close to the newest are live; older ones are backlog. */
const LIVE_SPAN_MS = MINUTE_MS;
/** How long a channel that reaches the store later than the others is waited for. */
const LATE_CHANNEL_MS = STALE_AFTER_MS;
/** No time zone explains a row this far ahead. */
const MAX_AHEAD_MS = 15 * HOUR_MS;

/** The rows that are new, or that have gained a value, as whole readings. Adds them to `known`. */
export function takeNews(known: Map<number, Reading>, readings: readonly Reading[]): Reading[] {
  return readings.flatMap((reading) => {
    const before = known.get(reading.time);
    const merged = before ? { ...before } : reading;
    if (before && !mergeReading(merged, reading)) return [];
    known.set(reading.time, merged);
    return merged;
  });
}

/**
 * The next poll starts at the last value of the channel that is furthest behind. A channel with no
 * recent value may yet come back late, so then the whole live span is read again.
 */
function findResumeTime(rows: readonly Reading[], newest: number, mapped: readonly Channel[]): number {
  const live = rows.filter(({ time }) => time >= newest - LIVE_SPAN_MS);
  const recent = live.filter(({ time }) => time >= newest - LATE_CHANNEL_MS);
  const lastTimes = mapped.map(
    (channel) => (recent.findLast((row) => row[channel] !== null) ?? live[0])?.time ?? newest,
  );
  return Math.min(newest, ...lastTimes);
}

export interface Poller {
  /** Records what is new at the log's end, and returns what was wrong with it, if anything. */
  poll(): Promise<string | null>;
}

/** Make a new one after a failure: it starts by finding the log's end, so the newest rows come first. */
export function createPoller(
  reader: LogReader,
  recorder: Recorder,
  known: Map<number, Reading>,
  mapped: readonly Channel[],
  now: () => number,
): Poller {
  const { progress } = recorder;
  let headerReadAt = -Infinity;
  let lastNewsAt = -Infinity;
  let isFirstPoll = true;

  /** When much is waiting, leaves it to the backfill. Returns where to read from. */
  async function skipToEnd(): Promise<Mark> {
    const end = await reader.findEnd();
    headerReadAt = now();
    const present = Math.min(end ?? Infinity, now());
    const from = progress.cursor ?? { time: present - FIRST_HISTORY_MS };
    // A header that gives no end leaves no safe place to skip to.
    if (end === null || from.time >= present - LIVE_SPAN_MS) return from;
    progress.cursor = { time: present - LIVE_SPAN_MS };
    progress.gaps.push({ from, to: progress.cursor });
    return progress.cursor;
  }

  async function readFrom(from: Mark, maySkip: boolean): Promise<Page[]> {
    const pages: Page[] = [];
    for await (const page of reader.readPages(from)) {
      pages.push(page);
      if (maySkip && page.mayHaveMore && (page.readings[0]?.time ?? 0) < now() - 2 * LIVE_SPAN_MS) {
        const start = await skipToEnd();
        if (start.time > from.time) return readFrom(start, false);
        maySkip = false;
      }
    }
    return pages;
  }

  function moveCursor(time: number, pages: Page[]): void {
    progress.cursor = { time, stamp: pages.find(({ stamps }) => stamps.has(time))?.stamps.get(time) };
    for (const old of known.keys()) if (old < time) known.delete(old);
  }

  function record(rows: Reading[], pages: Page[]): void {
    const present = now();
    const news = takeNews(known, rows);
    // A cursor on a row dated ahead would skip every real row until that time came.
    const past = rows.filter(({ time }) => time <= present);
    const newest = past.at(-1)?.time;
    if (newest !== undefined) moveCursor(findResumeTime(past, newest, mapped), pages);
    if (news.length === 0) return;

    lastNewsAt = present;
    // The last rows of a log that stopped long ago are not a sign of life.
    const hasStopped = newest === undefined || (isFirstPoll && newest < present - MAX_LAG_MS);
    const liveFrom = hasStopped ? present : newest - LIVE_SPAN_MS;
    // The end of a log whose clock runs ahead is live too, so that the feed shows as delayed.
    const aheadFrom = Math.max(present, (rows.at(-1)?.time ?? present) - LIVE_SPAN_MS);
    const isLive = ({ time }: Reading): boolean =>
      time >= (time > present + MAX_LAG_MS ? aheadFrom : liveFrom);
    recorder.recordHistory(news.filter((reading) => !isLive(reading)));
    recorder.recordLive(news.filter(isLive));
  }

  return {
    async poll() {
      // A deleted log and a quiet one answer alike, so a silence is checked against the header.
      const isHeaderDue = now() - Math.max(headerReadAt, lastNewsAt) >= STALE_AFTER_MS;
      const from = isHeaderDue || !progress.cursor ? await skipToEnd() : progress.cursor;
      const pages = await readFrom(from, !isHeaderDue);
      const rows = orderReadings(pages.flatMap(({ readings }) => readings));
      const possible = rows.filter(({ time }) => time <= now() + MAX_AHEAD_MS);
      record(possible, pages);
      isFirstPoll = false;
      if (possible.length < rows.length)
        return "The log has rows dated far in the future, which are ignored. Check the rig's clock.";
      return pages.flatMap(({ faults }) => faults)[0] ?? null;
    },
  };
}
