import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { HOUR_MS, MINUTE_MS } from '@domain/dates';
import { addWellWithStore, listenToFeed, listStored } from '../../../tests/support/feed';
import { waitUntil } from '../../../tests/support/wait';
import { startTestServer } from '../../../tests/support/server';

let server;
const stores = [];

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(async () => {
  await server.close();
  await Promise.all(stores.map((store) => store.close()));
});

async function addWell(options, on = server) {
  const well = await addWellWithStore(on, options);
  stores.push(well.store);
  return { ...well, stored: () => listStored(on.ctx.db, well.wellId) };
}

/** Appends `count` rows that end at `end`, and returns their times. */
function fill(store, count, stepMs, end = Date.now()) {
  const times = Array.from({ length: count }, (_, index) => end - (count - 1 - index) * stepMs);
  for (const time of times) store.append({ time, sppPsi: 3000, sbpPsi: 400 });
  return times;
}

const timesOf = (readings) => readings.map(({ time }) => time).sort((a, b) => a - b);

describe('following a feed', () => {
  test.concurrent.each([
    ['1.4.1.1', {}],
    ['1.3.1.1 in pages of 7', { versions: ['1.3.1.1'], maxRows: 7 }],
    ['newest first in pages of 7', { newestFirst: true, maxRows: 7 }],
    ['a store that ignores the range', { ignoresRange: true }],
    ['a store that refuses large replies', { versions: ['1.3.1.1'], maxRows: 20, refusesLargeReplies: true }],
  ])('the newest rows come first, then the past, each once: %s', async (_, quirks) => {
    await waitUntil(() => server);
    const { store, connect, heard, stored } = await addWell({ quirks });
    const times = fill(store, 200, 10_000);
    await connect();
    await waitUntil(() => heard.live.length + heard.history.length >= times.length, 'the past');
    times.push(...fill(store, 2, 1));
    await waitUntil(async () => (await stored()).length === times.length, 'the new rows');

    expect(heard.order[0]).toBe('live');
    expect(timesOf([...heard.live, ...heard.history])).toEqual(times);
    expect(heard.live.at(-1)).toMatchObject({ time: times.at(-1), sppPsi: 3000, sbpPsi: 400, pitBbl: null });
    expect(heard.live[0].time).toBeGreaterThanOrEqual(times[199] - MINUTE_MS);
    expect(heard.errors).toEqual([null]);
  });

  test.concurrent('an outage is named, and its rows are all there afterwards', async () => {
    await waitUntil(() => server);
    const { store, connect, heard, stored } = await addWell({ quirks: { maxRows: 50 } });
    const times = fill(store, 3, 1000, Date.now() - 2 * HOUR_MS);
    await connect();
    await waitUntil(() => heard.history.length === 3);
    expect(heard.live).toEqual([]);

    store.setPaused(true);
    await waitUntil(() => heard.errors.at(-1));
    expect(heard.errors.at(-1)).toMatch(/HTTP 503/);
    times.push(...fill(store, 600, 10_000));
    heard.order.length = 0;
    store.setPaused(false);
    await waitUntil(() => heard.live.length + heard.history.length >= times.length);

    expect(heard.order[0]).toBe('live');
    expect(timesOf([...heard.live, ...heard.history])).toEqual(times);
    expect(timesOf(await stored())).toEqual(times);
    expect(heard.errors.at(-1)).toBeNull();
  });

  test.concurrent('a backlog that reaches the store at once does not hold up its newest rows', async () => {
    await waitUntil(() => server);
    const { store, connect, heard } = await addWell({ quirks: { maxRows: 50 } });
    const times = fill(store, 1, 1, Date.now() - HOUR_MS);
    await connect();
    await waitUntil(() => heard.history.length === 1);
    heard.order.length = 0;
    times.push(...fill(store, 300, 10_000));
    await waitUntil(() => heard.live.length + heard.history.length >= times.length);

    expect(heard.order[0]).toBe('live');
    expect(timesOf([...heard.live, ...heard.history])).toEqual(times);
  });

  test.concurrent('a channel that arrives late joins its row', async () => {
    await waitUntil(() => server);
    const { store, connect, heard, stored } = await addWell();
    const start = Date.now() - 5000;
    store.append({ time: start, sppPsi: 1, flowOutGpm: 10 });
    store.append({ time: start + 1000, sppPsi: 2 });
    store.append({ time: start + 2000, sppPsi: 3 });
    await connect();
    await waitUntil(() => heard.live.length === 3);
    store.append({ time: start + 1000, flowOutGpm: 20 });
    await waitUntil(async () => (await stored())[1]?.flowOutGpm === 20);

    expect(heard.live.slice(3)).toMatchObject([{ time: start + 1000, sppPsi: 2, flowOutGpm: 20 }]);
    expect((await stored()).map(({ sppPsi }) => sppPsi)).toEqual([1, 2, 3]);
  });

  test.concurrent(
    "a clock offset moves rows onto the server's clock, and clears what it misplaced",
    async () => {
      await waitUntil(() => server);
      const { store, connect, heard, stored } = await addWell();
      fill(store, 1, 1, Date.now() + HOUR_MS);
      await connect();
      await waitUntil(async () => (await stored()).length === 1);
      await connect({ clockOffsetSeconds: -3600 });
      const [time] = fill(store, 1, 1, Date.now() + HOUR_MS + 1000);
      await waitUntil(async () => (await stored()).at(-1)?.time === time - HOUR_MS);

      expect(heard.live.at(-1).time).toBe(time - HOUR_MS);
    },
  );

  test.concurrent('one row dated next year does not stop the rows before it', async () => {
    await waitUntil(() => server);
    const { store, connect, heard } = await addWell();
    const times = fill(store, 1, 1);
    fill(store, 1, 1, Date.now() + 9000 * HOUR_MS);
    await connect();
    await waitUntil(() => heard.live.length === 1);
    times.push(...fill(store, 1, 1));
    await waitUntil(() => heard.live.length === 2);

    expect(timesOf(heard.live)).toEqual(times);
    expect(heard.errors.at(-1)).toMatch(/far in the future/);
  });
});

test('a deleted log is told apart from a quiet one', async () => {
  let skewMs = 0;
  const own = await startTestServer({ now: () => Date.now() + skewMs });
  try {
    const { store, connect, heard } = await addWell({}, own);
    fill(store, 1, 1);
    await connect();
    await waitUntil(() => heard.live.length === 1);
    store.setQuirks({ logDeleted: true });
    skewMs = 31_000;
    await waitUntil(() => heard.errors.at(-1));
    expect(heard.errors.at(-1)).toMatch(/no log "sim-time-log".*choose the log again/);
  } finally {
    await own.close();
  }
});

describe('a backlog that a rig inserts behind its newest rows', () => {
  let skewMs;
  let dataDir;
  let own;
  const now = () => Date.now() + skewMs;
  beforeEach(async () => {
    skewMs = 0;
    dataDir = mkdtempSync(join(tmpdir(), 'drillops-feed-'));
    own = await startTestServer({ dataDir, now });
  });
  afterEach(async () => {
    await own.close();
    rmSync(dataDir, { recursive: true });
  });

  test.each([
    ['1.4.1.1', { maxRows: 50 }],
    [
      'a store that refuses large replies',
      { versions: ['1.3.1.1'], maxRows: 100, refusesLargeReplies: true },
    ],
  ])('is read as history, part by part and across a restart: %s', async (_, quirks) => {
    const { store, connect, heard, wellId } = await addWell({ quirks }, own);
    const start = now();
    const times = [...fill(store, 1, 1, start - HOUR_MS), ...fill(store, 2, 1000, start)];
    const hurryUntil = (isDone) => waitUntil(() => ((skewMs += 10_000), isDone()));
    const hasAll = async () => (await listStored(own.ctx.db, wellId)).length === times.length;
    await connect();
    await waitUntil(hasAll);
    const liveCount = heard.live.length;

    times.push(...fill(store, 179, 10_000, start - 30 * MINUTE_MS));
    await hurryUntil(hasAll);
    await own.close();
    own = await startTestServer({ dataDir, now });
    listenToFeed(own, wellId, heard);
    times.push(...fill(store, 179, 10_000, start - 10_000));
    await hurryUntil(hasAll);

    await waitUntil(() => heard.live.length + heard.history.length >= times.length);
    expect(timesOf([...heard.live, ...heard.history])).toEqual(times.sort((a, b) => a - b));
    expect(heard.live).toHaveLength(liveCount);
  });
});

describe('on a database file', () => {
  let dataDir;
  let own;
  beforeEach(async () => {
    dataDir = mkdtempSync(join(tmpdir(), 'drillops-feed-'));
    own = await startTestServer({ dataDir });
  });
  afterEach(async () => {
    await own.close();
    rmSync(dataDir, { recursive: true });
  });
  const refuseWrites = (isRefusing) => sql.raw(`pragma query_only = ${isRefusing}`).execute(own.ctx.db);

  test('rows flow while writes are refused, and are stored afterwards, however many', async () => {
    const { store, connect, heard, stored } = await addWell({}, own);
    const times = fill(store, 1, 1, Date.now() - 10_000);
    await connect();
    await waitUntil(async () => (await stored()).length === 1);
    await refuseWrites(true);
    times.push(...fill(store, 4000, 1, times[0] + 4000));
    await waitUntil(() => heard.live.length === 4001);
    times.push(...fill(store, 1, 1));
    await waitUntil(() => heard.live.length === 4002);
    expect(await stored()).toHaveLength(1);

    await refuseWrites(false);
    await waitUntil(async () => (await stored()).length === times.length);
    expect(timesOf(await stored())).toEqual(times);
  });

  test('a saved cursor in the future does not stop the feed', async () => {
    const { store, connect, stored, wellId } = await addWell({}, own);
    fill(store, 1, 1, Date.now() - 10_000);
    await connect();
    await waitUntil(async () => (await stored()).length === 1);
    const progress = JSON.stringify({ cursor: { time: Date.now() + HOUR_MS }, gaps: [] });
    await own.ctx.db.updateTable('feedProgress').set({ progress }).execute();
    await own.close();

    fill(store, 1, 1, Date.now() - 5_000);
    own = await startTestServer({ dataDir });
    await waitUntil(async () => (await listStored(own.ctx.db, wellId)).length > 1);
    expect(await listStored(own.ctx.db, wellId)).toHaveLength(2);
  });

  test('a restart in the middle of a backfill loses and repeats nothing', async () => {
    const { store, connect, heard, wellId } = await addWell({}, own);
    const times = fill(store, 300, 30_000);
    await connect();
    await waitUntil(() => heard.history.length > 0);
    await own.close();
    expect(heard.history.length).toBeLessThan(290);

    times.push(...fill(store, 2, 1));
    store.setPaused(true);
    own = await startTestServer({ dataDir });
    listenToFeed(own, wellId, heard);
    store.setPaused(false);
    await waitUntil(async () => (await listStored(own.ctx.db, wellId)).length === times.length);
    await waitUntil(() => heard.live.length + heard.history.length >= times.length);
    expect(timesOf([...heard.live, ...heard.history])).toEqual(times);
  });
});
