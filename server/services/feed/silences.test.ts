import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/dates';
import { createSilenceCheck } from './silences';

/** Checks once a minute a log whose store never gains a row, and returns when each call was made. */
async function listCalls(storedTimes, spanMs) {
  const end = storedTimes.at(-1);
  const calls = [];
  let now = end;
  const recorder = {
    progress: { cursor: { time: storedTimes[0] }, gaps: [] },
    flush: async () => {},
    async *pageStored(from, to) {
      yield storedTimes.filter((time) => time >= from && time < to).map((time) => ({ time }));
    },
  };
  const reader = {
    async *readPages(from) {
      calls.push({ minute: (now - end) / MINUTE_MS, from: from.time });
      yield { readings: [] };
    },
  };
  const check = createSilenceCheck(recorder, () => now);
  recorder.progress.cursor = { time: end };
  for (; now <= end + spanMs; now += MINUTE_MS) await check(reader);
  expect(recorder.progress.gaps).toEqual([]);
  return calls;
}

test('a log without silences costs the store nothing', async () => {
  expect(await listCalls([0, 30_000, 60_000], HOUR_MS)).toEqual([]);
});

test('a silence is asked about ever less often, and given up after a day', async () => {
  const minutes = (await listCalls([0, HOUR_MS], 2 * DAY_MS)).map(({ minute }) => minute);
  expect(minutes.slice(0, 8)).toEqual([1, 2, 3, 5, 9, 17, 32, 47]);
  expect(minutes.at(-1)).toBe(1427);
});

test("a slow log's steps do not crowd out an outage, and cost few calls", async () => {
  const steps = Array.from({ length: 500 }, (_, index) => index * MINUTE_MS);
  const calls = await listCalls([...steps, ...steps.map((time) => time + 10 * HOUR_MS)], MINUTE_MS);
  expect(calls).toHaveLength(20);
  expect(calls[0].from).toBe(steps.at(-1) + 1);
});
