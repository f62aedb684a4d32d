import Database from 'better-sqlite3';
import { WebSocket } from 'ws';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/dates';
import { judgeFeed } from '@domain/freshness';
import { NO_SETUP } from '@domain/protocol/live';
import { createReading } from '@domain/readings';
import { READING_TABLES } from '@/services/database/tables/readings';
import {
  followWell,
  getFeedView,
  getTrace,
  loadRecentReadings,
  onReadings,
  startFeeds,
} from '@/services/feed';
import { saveReadings, saveSetup } from '@/services/feed/stored';
import { getServerTime, getSocketState, startSocket } from '@/services/socket';
import { storeReadings } from '../../server/db/readings';
import { waitUntil } from '../support/wait';
import { startTestServer, wellFields } from '../support/server';

let server, engineer, wellId, device, sql, stops;
const NOW = Math.floor(Date.now() / 1_000) * 1_000;

beforeAll(async () => {
  globalThis.WebSocket = WebSocket;
  server = await startTestServer();
  engineer = await server.as('engineer');
});
afterAll(() => server.close());

beforeEach(async () => {
  wellId = (await engineer.save('well', wellFields())).id;
  device = new Database(':memory:').exec(READING_TABLES);
  sql = {
    all: async (query, ...params) => device.prepare(query).all(...params),
    run: async (query, ...params) => void device.prepare(query).run(...params),
  };
  stops = [];
});
afterEach(closeApp);

function openApp({ isOnline = true } = {}) {
  stops.push(followWell(wellId), startFeeds(sql));
  if (isOnline)
    stops.push(startSocket({ baseUrl: server.url, getAccessToken: () => engineer.tokens.accessToken }));
}

function closeApp() {
  for (const stop of stops.splice(0)) stop();
}

function rowsBetween(fromAgoMs, toAgoMs, stepMs = 1_000) {
  const count = (fromAgoMs - toAgoMs) / stepMs;
  return Array.from({ length: count }, (_, index) =>
    createReading(wellId, NOW - fromAgoMs + index * stepMs, { sbpPsi: index }),
  );
}

async function record(readings, isHistory) {
  await storeReadings(server.ctx.db, readings);
  server.ctx.bus.publish('readings', {
    orgId: server.orgId,
    wellId,
    readings,
    isHistory,
    receivedAt: Date.now(),
  });
}

const timesOf = (readings) => readings.map(({ time }) => time);
const drawnTimes = () => getTrace(wellId).series.sbpPsi.times;
const waitForDrawn = (count) => waitUntil(() => drawnTimes().length >= count, `${count} rows`);
const waitForFollow = () => waitUntil(() => getFeedView(wellId).source, 'the follow');

test('a day of history arrives in pages, is not fresh, and is still there offline after a restart', async () => {
  const rows = [...rowsBetween(23 * HOUR_MS, 22 * HOUR_MS, 60_000), ...rowsBetween(HOUR_MS, 0)];
  await record([...rowsBetween(2 * DAY_MS, 26 * HOUR_MS, HOUR_MS), ...rows], true);
  openApp();
  await waitForDrawn(rows.length);
  expect(await loadRecentReadings(wellId, 0)).toEqual(rows);
  closeApp();

  openApp({ isOnline: false });
  await waitUntil(() => !getFeedView(wellId).isLoading);
  expect(drawnTimes()).toEqual(timesOf(rows));
  const { feed, setup } = getFeedView(wellId);
  expect(judgeFeed(feed, NOW)).toEqual({ status: 'stale', since: NOW - 1_000 });
  expect(setup).toMatchObject({ limits: null });
});

test('rows missed while the link was down, and a gap filled later, arrive once each', async () => {
  const live = [];
  stops.push(onReadings((_, readings) => live.push(...readings)));
  openApp();
  await waitForFollow();
  const rows = rowsBetween(3 * MINUTE_MS, 0);
  await record(rows.slice(60, 120), false);
  await waitForDrawn(60);

  for (const socket of server.app.websocketServer.clients) socket.terminate();
  await record(rows.slice(120), false);
  await waitForDrawn(120);
  await record(rows.slice(0, 61), true);
  await waitForDrawn(180);

  expect(drawnTimes()).toEqual(timesOf(rows));
  expect(await loadRecentReadings(wellId, 0)).toEqual(rows);
  expect(live).toEqual(rows.slice(60, 120));
});

test('a row that gains a value is one row', async () => {
  await saveReadings(sql, wellId, [createReading(wellId, NOW, { sbpPsi: 0 })]);
  await saveReadings(sql, wellId, [createReading(wellId, NOW, { sppPsi: 2_900.25 })]);
  openApp({ isOnline: false });
  expect(await loadRecentReadings(wellId, 0)).toEqual([
    createReading(wellId, NOW, { sbpPsi: 0, sppPsi: 2_900.25 }),
  ]);
});

test("readings older than a day are pruned, but only on the server's word of the time", async () => {
  await saveReadings(sql, wellId, rowsBetween(30 * HOUR_MS, 0, 10 * HOUR_MS));
  await saveReadings(sql, 'a well no longer opened', rowsBetween(30 * HOUR_MS, 29 * HOUR_MS, HOUR_MS));
  for (const id of [wellId, 'a well no longer opened']) await saveSetup(sql, id, NO_SETUP);
  const countHeld = () => device.prepare('select count(*) from readings').pluck().get();
  openApp({ isOnline: false });
  await waitForDrawn(3);
  expect(countHeld()).toBe(4);

  stops.push(startSocket({ baseUrl: server.url, getAccessToken: () => engineer.tokens.accessToken }));
  await waitForFollow();
  expect(countHeld()).toBe(2);
  expect(drawnTimes()).toEqual([NOW - 20 * HOUR_MS, NOW - 10 * HOUR_MS]);
});

test('live data goes on, and says so, when the tablet cannot store it', async () => {
  openApp();
  await waitForFollow();
  device.pragma('query_only = on');
  await record([createReading(wellId, Date.now(), { sbpPsi: 320 })], false);
  await waitUntil(() => getFeedView(wellId).hasStorageFailed && drawnTimes().length === 1);
  expect(judgeFeed(getFeedView(wellId).feed, getServerTime()).status).toBe('fresh');
});

test('a well that the server does not have yet is followed once it has been pushed', async () => {
  const unsent = wellFields();
  wellId = unsent.id;
  openApp();
  await waitUntil(() => getFeedView(wellId).refusal);
  await engineer.save('well', unsent);
  await waitForFollow();
  expect(getFeedView(wellId).refusal).toBeNull();
  expect(getSocketState()).toBe('open');
});
