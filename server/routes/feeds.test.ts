import { createReading } from '@domain/readings';
import { addWellWithStore } from '../../tests/support/feed';
import { addTeam, startTestServer } from '../../tests/support/server';
import { storeReadings } from '../db/readings';
import { readLogText } from '../witsml/logFile';

let server;
let well;
let login;

beforeAll(async () => {
  server = await startTestServer();
  well = await addWellWithStore(server, { password: 'mud & <water>', quirks: { maxRows: 4 } });
  const { url, username, password } = well.store.feed;
  login = { url, username, password };
});

afterAll(async () => {
  await server.close();
  await well.store.close();
});

const ask = (question, body) => well.engineer.http.post(`${well.path}/${question}`, { ...login, ...body });

test('an engineer walks from the store to a suggested mapping with the latest values', async () => {
  const end = Date.now() - 600_000;
  for (let row = 10; row >= 0; row -= 1)
    well.store.append({ time: end - row * 30_000, sbpPsi: 0, tvdFt: 9000 - row });

  const { data: store } = await ask('test');
  expect(store).toMatchObject({ version: '1.4.1.1', wells: [{ name: 'Simulated well' }] });
  const wellUid = store.wells[0].uid;
  const wellboreUid = (await ask('wellbores', { wellUid })).data[0].uid;
  const { data: logs } = await ask('logs', { wellUid, wellboreUid });
  expect(logs).toMatchObject([{ isTimeLog: false }, { isTimeLog: true, endTime: end }]);

  const { data: preview } = await ask('preview', { wellUid, wellboreUid, logUid: logs[1].uid });
  expect(preview).toMatchObject({ suggested: well.store.feed.mapping, rowIntervalMs: 30_000 });
  expect(preview.lagMs).toBeGreaterThanOrEqual(600_000);
  expect(preview.curves.filter(({ latest }) => latest !== null)).toMatchObject([
    { mnemonic: 'CHKP', unit: 'bar', latest: 0, isFlat: true },
    { mnemonic: 'DVER', latest: 9000, isFlat: false },
  ]);
});

test.each([
  [{ mapping: { sppPsi: { mnemonic: 'MFIA' } } }, 422, 'not a known unit of pressure'],
  [{ mapping: {} }, 400, 'at least one channel'],
  [{ logUid: 'sim-depth-log' }, 422, 'indexed by measured depth'],
  [{ logUid: '"/><x' }, 422, 'has no log'],
  [{ password: 'wrong' }, 422, 'user name or password'],
  [{ url: 'file:///store' }, 400, 'whole address'],
  [{ url: 'http://a:b@127.0.0.1/' }, 400, 'no user or password'],
  [{ pollSeconds: 0 }, 400, 'at least 1'],
])('%j is not saved', async (changes, status, reason) => {
  const reply = await well.engineer.http.put(well.path, { ...well.store.feed, ...changes });
  expect([reply.status, reply.data.message]).toEqual([status, expect.stringContaining(reason)]);
});

test('a host that is not listed is refused, with what to add', async () => {
  const url = login.url.replace('127.0.0.1', 'localhost');
  const { data } = await ask('test', { url });
  expect(data.message).toContain(`${new URL(url).host} is not on`);
  expect(data.message).toContain('DRILLOPS_RIG_HOSTS');
});

test('the password is stored encrypted, never sent back, and reused only for its own address', async () => {
  await well.connect();
  const { db } = server.ctx;
  const kept = [
    (await well.engineer.http.get(well.path)).data,
    await db.selectFrom('feeds').selectAll().execute(),
    await db.selectFrom('audit').selectAll().execute(),
  ];
  expect(JSON.stringify(kept)).toContain('feed.saved');
  expect(JSON.stringify(kept)).not.toContain('water');
  expect((await ask('test', { password: undefined })).status).toBe(200);
  expect((await ask('test', { password: undefined, url: `${login.url}2` })).data.code).toBe('passwordNeeded');

  server.ctx.config.feedKey = 'a key that is not the one in the database';
  expect((await ask('test', { password: undefined })).data.code).toBe('passwordLost');
  expect((await well.engineer.http.delete(well.path)).status).toBe(204);
  expect((await well.engineer.http.get(well.path)).data).toEqual({ feed: null });
});

test('other roles and other organizations get nothing', async () => {
  const stranger = await (await addTeam(server, 'other.test')).as('admin');
  const operator = await server.as('mpdOperator');
  const replies = await Promise.all([
    operator.http.get(well.path),
    operator.http.put(well.path, well.store.feed),
    stranger.http.put(well.path, well.store.feed),
    stranger.http.delete(well.path),
    stranger.http.get(`/api/wells/${well.wellId}/readings.csv?from=0&to=1`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 404, 404, 404]);
});

test('any range exports as a CSV that reads back the same', async () => {
  const from = Date.UTC(2025, 0);
  const readings = Array.from({ length: 4500 }, (_, row) =>
    createReading(well.wellId, from + row * 1000, { sbpPsi: row / 4 - 5, flowInGpm: 0 }),
  );
  await storeReadings(server.ctx.db, readings);
  const { http } = await server.as('crew');
  const get = (to) => http.get(`/api/wells/${well.wellId}/readings.csv`, { params: { from, to } });

  expect(readLogText((await get(readings[4400].time)).data, { wellId: well.wellId }).readings).toEqual(
    readings.slice(0, 4400),
  );
  expect((await get(from)).status).toBe(400);
});
