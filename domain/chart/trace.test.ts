import fc from 'fast-check';
import { advanceFeed, EMPTY_FEED } from '../freshness';
import { createReading } from '../readings';
import { findNearest, measureChange } from './series';
import { addReadings, createTrace, pruneTrace, readBand, readLine, readPumpStops } from './trace';
import { centerViewport, findLiveEnd, FIRST_VIEWPORT, panViewport, rangeOf, zoomViewport } from './viewport';

const T = Date.UTC(2027, 0, 6);
const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const WIDTH = 700;

function rows(from, to, stepMs, cellsAt) {
  return Array.from({ length: (to - from) / stepMs }, (_, index) => {
    const time = from + index * stepMs;
    return createReading('w', T + time, cellsAt(time));
  });
}

function traceOf(...batches) {
  const trace = createTrace();
  for (const batch of batches) addReadings(trace, batch);
  return trace;
}

const steady = () => ({ sppPsi: 2_900 });
const lineOf = (trace, from, to, channel = 'sppPsi') =>
  readLine(trace, channel, { from: T + from, to: T + to }, WIDTH);

test('a one-sample spike and dip survive every zoom of a day at 1 Hz, in a bounded number of points', () => {
  const cells = { [7 * HOUR]: 4_100, [7 * HOUR + 1_000]: 12 };
  const trace = traceOf(
    rows(0, DAY, 1_000, (time) => ({ sppPsi: cells[time] ?? 2_900 + (time % 7_000) / 1_000 })),
  );
  for (const spanMs of [10 * MINUTE, 37 * MINUTE, 2 * HOUR, 12 * HOUR, DAY]) {
    const from = Math.max(0, 7 * HOUR - spanMs / 2);
    const runs = lineOf(trace, from, from + spanMs);
    expect(runs).toHaveLength(1);
    expect(runs[0]).toContainEqual({ time: T + 7 * HOUR, value: 4_100 });
    expect(runs[0]).toContainEqual({ time: T + 7 * HOUR + 1_000, value: 12 });
    expect(runs[0].length).toBeLessThan(2.2 * WIDTH);
  }
});

test('a gap stays a gap until history fills it', () => {
  const trace = traceOf(rows(0, 10 * MINUTE, 5_000, steady), rows(11 * MINUTE, 30 * MINUTE, 5_000, steady));
  expect(lineOf(trace, 0, 30 * MINUTE)).toHaveLength(2);
  expect(findNearest(trace.series.sppPsi, T + 10.5 * MINUTE)).toBeNull();
  addReadings(trace, rows(10 * MINUTE, 11 * MINUTE, 5_000, steady));
  expect(lineOf(trace, 0, 30 * MINUTE)).toHaveLength(1);
});

test('channels sent on different rows, or only once a minute, are unbroken lines', () => {
  const trace = traceOf(
    rows(0, 30 * MINUTE, 1_000, (time) =>
      time % MINUTE === 0 ? { depthFt: time } : time % 2_000 ? steady() : { sbpPsi: 0 },
    ),
  );
  for (const channel of ['sppPsi', 'sbpPsi', 'depthFt'])
    expect(lineOf(trace, 0, 30 * MINUTE, channel)).toHaveLength(1);
  expect(lineOf(trace, 0, 30 * MINUTE, 'flowOutGpm')).toEqual([]);
});

test('pages in any order, with repeats and with drawing in between, give the line of one load', () => {
  const all = rows(0, 20 * MINUTE, 1_000, (time) => ({ sppPsi: (time * 7_919) % 3_001 }));
  const pages = fc.array(fc.tuple(fc.nat(all.length), fc.nat(400)), { maxLength: 8 });
  fc.assert(
    fc.property(pages, (slices) => {
      const trace = createTrace();
      const seen = new Set();
      for (const [start, length] of slices) {
        const page = all.slice(start, start + length);
        addReadings(trace, page);
        page.forEach((row) => seen.add(row));
        lineOf(trace, 0, HOUR);
      }
      const whole = traceOf(all.filter((row) => seen.has(row)));
      expect(trace.series.sppPsi).toEqual(whole.series.sppPsi);
      expect(lineOf(trace, 0, HOUR)).toEqual(lineOf(whole, 0, HOUR));
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('pruning drops old samples from the line', () => {
  const trace = traceOf(rows(0, HOUR, 5_000, steady));
  lineOf(trace, 0, HOUR);
  pruneTrace(trace, T + 30 * MINUTE);
  expect(lineOf(trace, 0, HOUR)[0][0].time).toBe(T + 30 * MINUTE);
});

test('pumps are off where flow in reads nothing, not where it is missing', () => {
  const flowAt = (time) => ({ flowInGpm: time >= 5 * MINUTE && time <= 8 * MINUTE ? 0 : 500 });
  const trace = traceOf(rows(0, 15 * MINUTE, 5_000, flowAt), rows(20 * MINUTE, 30 * MINUTE, 5_000, flowAt));
  expect(readPumpStops(trace, { from: T, to: T + 30 * MINUTE }, WIDTH)).toEqual([
    { from: T + 5 * MINUTE, to: T + 8 * MINUTE },
  ]);
});

test('the band is three deviations about the mean, and starts afresh after a connection', () => {
  const cellsAt = (time) =>
    time >= 12 * MINUTE && time < 16 * MINUTE
      ? { flowInGpm: 0, sbpPsi: 600 }
      : { flowInGpm: 500, sbpPsi: time % 2_000 ? 310 : 290 };
  const all = rows(0, 30 * MINUTE, 1_000, cellsAt);
  const bandOf = (trace) => readBand(trace, 'sbpPsi', { from: T, to: T + 30 * MINUTE }, WIDTH);
  const trace = traceOf(all.slice(900));
  bandOf(trace);
  addReadings(trace, all.slice(0, 900));
  expect(bandOf(trace)).toEqual(bandOf(traceOf(all)));

  const pointsIn = (from, to) =>
    bandOf(trace).filter((point) => point?.time >= T + from && point?.time < T + to);
  expect(pointsIn(16 * MINUTE, 17 * MINUTE)).toEqual([]);
  for (const start of [11 * MINUTE, 19 * MINUTE]) {
    const [{ low, high }] = pointsIn(start, start + MINUTE);
    expect([Math.round(low), Math.round(high)]).toEqual([270, 330]);
  }
});

test('a change needs a sample from the start of its period', () => {
  const rising = (time) => ({ sppPsi: time / 1_000 });
  expect(measureChange(traceOf(rows(0, 5 * MINUTE, 5_000, rising)).series.sppPsi, MINUTE)).toBe(60);
  expect(measureChange(traceOf(rows(0, 20_000, 5_000, rising)).series.sppPsi, MINUTE)).toBeNull();
});

describe('the viewport', () => {
  test('follows the clock, and freezes when the feed goes stale', () => {
    const feed = advanceFeed(EMPTY_FEED, [createReading('w', T)], T);
    expect([5_000, 30_000, HOUR].map((ageMs) => findLiveEnd(feed, T + ageMs) - T)).toEqual([
      5_000, 30_000, 30_000,
    ]);
  });

  test('pans no further back than a day, and is live again at the newest reading', () => {
    const oldest = panViewport(FIRST_VIEWPORT, -2 * DAY, T);
    expect(rangeOf(oldest, T).from).toBe(T - DAY);
    expect(panViewport(oldest, DAY, T).end).toBeNull();
  });

  test('zooms about its pivot, between 10 minutes and a day', () => {
    const view = centerViewport(FIRST_VIEWPORT, T - 5 * HOUR, T);
    expect(rangeOf(zoomViewport(view, 1, 0.5, T), T)).toEqual({
      from: T - 5 * HOUR - 5 * MINUTE,
      to: T - 5 * HOUR + 5 * MINUTE,
    });
    expect(zoomViewport(view, 9 * DAY, 0.5, T)).toEqual({ spanMs: DAY, end: null });
  });
});
