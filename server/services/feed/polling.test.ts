import { HOUR_MS, SECOND_MS } from '@domain/dates';
import { advanceFeed, EMPTY_FEED, judgeFeed } from '@domain/freshness';
import { createReading } from '@domain/readings';
import { createPoller } from './polling';

const T = Date.UTC(2027, 0, 6, 9);

/** Polls once a second. `listRows` gives what reaches the store in that second, as [time, values]. */
async function follow(seconds, mapped, listRows) {
  const log = [];
  const live = [];
  const statuses = [];
  let feed = EMPTY_FEED;
  let now = T;
  const reader = {
    findEnd: async () => Math.max(...log.map(([time]) => time)),
    async *readPages(from) {
      const readings = log.filter(([time]) => time >= from.time).map((row) => createReading('w', ...row));
      yield { readings, stamps: new Map(), faults: [], mayHaveMore: false };
    },
  };
  const recorder = {
    progress: { cursor: null, gaps: [] },
    recordHistory() {},
    recordLive(rows) {
      live.push(...rows);
      feed = advanceFeed(feed, rows, now);
    },
  };
  const poller = createPoller(reader, recorder, new Map(), mapped, () => now);
  for (let second = 0; second < seconds; second += 1, now += SECOND_MS) {
    log.push(...listRows(now, second));
    await poller.poll();
    statuses.push(judgeFeed(feed, now).status);
  }
  return { live, statuses };
}

test.each([
  ['15 s late, after a dropout of 40 s', 15, (second) => second < 50 || second >= 90],
  ['always 45 s late', 45, () => true],
])('a channel is picked up that comes %s', async (_, lateSeconds, isSent) => {
  const { live } = await follow(200, ['sppPsi', 'flowOutGpm'], (now, second) => [
    [now, { sppPsi: 1 }],
    ...(isSent(second) ? [[now - lateSeconds * SECOND_MS, { flowOutGpm: second }]] : []),
  ]);
  expect(live.filter(({ flowOutGpm }) => flowOutGpm >= 90)).toHaveLength(110);
});

test.each([HOUR_MS, 90_500])('one row dated %i ms ahead costs no other row', async (aheadMs) => {
  const { live, statuses } = await follow(120, ['sppPsi'], (now, second) => [
    [now, { sppPsi: 1 }],
    ...(second === 5 ? [[now + aheadMs, { sppPsi: 2 }]] : []),
  ]);
  expect(live.filter(({ sppPsi }) => sppPsi === 1)).toHaveLength(120);
  expect(new Set(statuses.slice(6))).toEqual(new Set(['fresh']));
});

test('a store whose clock runs ahead shows as delayed, although its past covers the present', async () => {
  const past = Array.from({ length: 400 }, (_, index) => [T + HOUR_MS - index * 10_000, { sppPsi: 1 }]);
  const { statuses } = await follow(90, ['sppPsi'], (now, second) =>
    second === 0 ? past : [[now + HOUR_MS, { sppPsi: 1 }]],
  );
  expect(new Set(statuses)).toEqual(new Set(['delayed']));
});
