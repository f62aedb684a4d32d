import {
  advanceFeed,
  EMPTY_FEED,
  estimateServerTime,
  judgeFeed,
  readFreshValue,
  restoreFeed,
} from './freshness';

const T = Date.UTC(2027, 0, 6, 9);
const DAY_MS = 86_400_000;
const row = (time, cells = { sbpPsi: 300 }) => ({ wellId: 'w', time, ...cells });

test('a feed is fresh until 30 s pass without a new row', () => {
  const feed = advanceFeed(EMPTY_FEED, [row(T - 2_000)], T);
  expect(judgeFeed(feed, T + 29_999)).toEqual({ status: 'fresh' });
  expect(judgeFeed(feed, T + 30_000)).toEqual({ status: 'stale', since: T - 2_000 });
  expect(judgeFeed(EMPTY_FEED, T)).toEqual({ status: 'stale', since: null });
});

test('a repeated or older row is not a new row', () => {
  const feed = advanceFeed(EMPTY_FEED, [row(T)], T);
  const repeated = advanceFeed(feed, [row(T - 5_000, { sbpPsi: 1 }), row(T)], T + 25_000);
  expect(repeated).toEqual(feed);
});

test('rows that flow more than 60 s from the server clock are delayed, in either direction', () => {
  const judge = (lagMs) => judgeFeed(advanceFeed(EMPTY_FEED, [row(T - lagMs)], T), T);
  expect(judge(60_000)).toEqual({ status: 'fresh' });
  expect(judge(61_000)).toEqual({ status: 'delayed', lagMs: 61_000 });
  expect(judge(-90_000)).toEqual({ status: 'delayed', lagMs: -90_000 });
});

test('one row dated in the future does not hide the rows after it', () => {
  const wild = advanceFeed(EMPTY_FEED, [row(T + DAY_MS, { sbpPsi: 1 })], T);
  const feed = advanceFeed(wild, [row(T + 5_000)], T + 5_000);
  expect(judgeFeed(feed, T + 5_000).status).toBe('fresh');
  expect(readFreshValue(feed, 'sbpPsi', T + 5_000)).toBe(300);
});

test('each channel has its own age, and a null cell keeps the last value', () => {
  let feed = advanceFeed(EMPTY_FEED, [row(T, { sbpPsi: 0, sppPsi: null })], T);
  feed = advanceFeed(feed, [row(T + 20_000, { sbpPsi: null, sppPsi: 2_900 })], T + 20_000);
  expect(readFreshValue(feed, 'sbpPsi', T + 29_000)).toBe(0);
  expect(readFreshValue(feed, 'sbpPsi', T + 31_000)).toBeNull();
  expect(readFreshValue(feed, 'sppPsi', T + 31_000)).toBe(2_900);
  expect(judgeFeed(feed, T + 31_000).status).toBe('fresh');
});

test('a value from early in a long batch is already old when it arrives', () => {
  const feed = advanceFeed(EMPTY_FEED, [row(T - 40_000), row(T, { sppPsi: 2_900 })], T);
  expect(readFreshValue(feed, 'sbpPsi', T)).toBeNull();
});

test('a value added late to an older row is as old as that row', () => {
  const feed = advanceFeed(EMPTY_FEED, [row(T)], T);
  const merged = advanceFeed(feed, [row(T - 25_000, { sppPsi: 2_900 })], T + 1_000);
  expect(readFreshValue(merged, 'sppPsi', T + 4_000)).toBe(2_900);
  expect(readFreshValue(merged, 'sppPsi', T + 5_000)).toBeNull();
});

test('stored rows give last values but never a fresh feed', () => {
  const feed = restoreFeed([row(T)]);
  expect(feed.latest.sbpPsi.value).toBe(300);
  expect(judgeFeed(feed, T)).toEqual({ status: 'stale', since: T });
  expect(readFreshValue(feed, 'sbpPsi', T)).toBeNull();
});

test("a tablet's wrong, reset or sleeping clock never makes data look newer", () => {
  const anchor = { serverTime: T, monotonicMs: 1_000, wallMs: T + DAY_MS };
  expect(estimateServerTime(anchor, { monotonicMs: 6_000, wallMs: T + DAY_MS + 5_000 })).toBe(T + 5_000);
  expect(estimateServerTime(anchor, { monotonicMs: 41_000, wallMs: T })).toBe(T + 40_000);
  expect(estimateServerTime(anchor, { monotonicMs: 2_000, wallMs: T + DAY_MS + 600_000 })).toBe(T + 600_000);
});

test('a value that has just arrived is not current if its row is minutes from now', () => {
  const read = (lagMs) => readFreshValue(advanceFeed(EMPTY_FEED, [row(T - lagMs)], T), 'sbpPsi', T);
  expect([90_000, 90_001, -90_001].map(read)).toEqual([300, null, null]);
});
