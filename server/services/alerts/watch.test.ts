import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { createReading } from '@domain/readings';
import { operatorListId } from '@domain/records/choke';
import { pauseIdOf } from '@domain/records/monitoring';
import { addWellWithStore } from '../../../tests/support/feed';
import { waitUntil } from '../../../tests/support/wait';
import { addTeam, operation, startTestServer } from '../../../tests/support/server';
import { connectAs } from '../../../tests/support/socket';
import { storeReadings } from '../../db/readings';
import { findRecord, listRecords } from '../../db/records';
import { writeRecords } from '../records';

const STEADY = { flowInGpm: 500, flowOutGpm: 500, sppPsi: 2900, sbpPsi: 320 };
const KICK = { flowOutGpm: 545 };
const cleanups = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** A watched well on a server whose clock the test moves. Its store stays empty; rows go straight to the bus. */
async function openWell(config = {}) {
  let time = Date.now();
  const start = () => startTestServer({ now: () => time, ...config });
  const server = await start();
  const { wellId, store, connect, engineer, path } = await addWellWithStore(server);
  const { orgId } = server;
  let node = server;
  cleanups.push(store.close, () => node.close());
  await connect();

  const publish = (readings, isHistory = false) =>
    node.ctx.bus.publish('readings', { orgId, wellId, readings, isHistory, receivedAt: time });

  async function awaitWatcher() {
    let isWatched = false;
    const stop = node.ctx.bus.subscribe('detection', () => (isWatched = true));
    await waitUntil(() => (publish([]), isWatched), 'the watcher');
    stop();
  }
  await awaitWatcher();

  const listAlerts = () => listRecords(node.ctx.db, orgId, 'alert', { wellId });
  return {
    server,
    wellId,
    engineer,
    feedPath: path,
    publish,
    listAlerts,
    now: () => time,
    wait: (seconds) => (time += seconds * 1000),
    feed(seconds, values = {}) {
      return Array.from({ length: seconds / 5 }, () => {
        const reading = createReading(wellId, (time += 5000), { ...STEADY, ...values });
        publish([reading]);
        return reading;
      });
    },
    async alert(rule, matches = () => true) {
      const find = async () => (await listAlerts()).find((alert) => alert.rule === rule && matches(alert));
      await waitUntil(find, `a ${rule} alert`);
      return find();
    },
    ack: ({ id, sounding }) =>
      operation('alertAck', { id: randomUUID(), wellId, alertId: id, sounding, memberId: 'anyone', time }),
    async restart() {
      await node.close();
      node = await start();
      await awaitWatcher();
    },
  };
}

test('a kick reaches every tablet, is acknowledged by name, sounds again as it grows, and clears', async () => {
  const well = await openWell();
  const crew = await connectAs(well.server.url, await well.server.as('crew'));
  const operator = await well.server.as('mpdOperator');
  well.feed(60, KICK);
  const { alert } = await crew.next('alert', (message) => message.alert.rule === 'influx');
  expect(alert).toMatchObject({ severity: 'critical', state: 'open', kind: 'threshold' });

  await well.alert('influx');
  await operator.push(well.ack(alert));
  expect(await well.alert('influx')).toMatchObject({
    state: 'acknowledged',
    ackBy: operator.memberId,
    ackAt: well.now(),
  });

  well.feed(200, KICK);
  expect(await well.alert('influx', ({ sounding }) => sounding === 2)).toMatchObject({
    state: 'open',
    ackBy: null,
  });
  // Made offline, for the first sounding.
  expect((await operator.push(well.ack(alert)))[0].status).toBe('applied');
  well.feed(240);
  expect(await well.alert('influx', ({ clearedAt }) => clearedAt)).toMatchObject({
    state: 'cleared',
    ackAt: null,
  });

  await operator.push(well.ack({ ...alert, sounding: 2 }));
  expect(await well.alert('influx')).toMatchObject({ state: 'cleared', ackBy: operator.memberId });
  expect((await well.listAlerts()).filter(({ rule }) => rule === 'influx')).toHaveLength(1);
});

test("only the well's operators acknowledge, or an admin while there is no operator", async () => {
  const well = await openWell();
  const { server, wellId } = well;
  well.feed(60, KICK);
  const alert = await well.alert('influx');
  const isApplied = async (...who) =>
    (await (await server.as(...who)).push(well.ack(alert)))[0].status === 'applied';
  expect([await isApplied('crew'), await isApplied('engineer'), await isApplied('admin')]).toEqual([
    false,
    false,
    true,
  ]);

  const named = await server.as('mpdOperator');
  const list = { id: operatorListId(wellId), wellId, memberIds: [named.memberId] };
  await writeRecords(server.ctx, server.orgId, (batch) => batch.put('operatorList', list));
  expect([
    await isApplied('admin'),
    await isApplied('mpdOperator', 'relief'),
    await isApplied('mpdOperator'),
  ]).toEqual([false, false, true]);
});

test('an alert reaches tablets while the database refuses it, and is stored with its acknowledgement later', async () => {
  const well = await openWell();
  const { db } = well.server.ctx;
  const operator = await well.server.as('mpdOperator');
  const tablet = await connectAs(well.server.url, operator);
  await sql`alter table sequences rename to broken`.execute(db);
  well.feed(60, KICK);
  const { alert } = await tablet.next('alert');
  expect(await well.listAlerts()).toEqual([]);

  await sql`alter table broken rename to sequences`.execute(db);
  await operator.push(well.ack(alert));
  expect(await well.alert(alert.rule)).toMatchObject({ id: alert.id, state: 'acknowledged' });
});

test('a standing alert survives a restart, and is not raised again', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'alerts-'));
  cleanups.push(() => rmSync(dataDir, { recursive: true }));
  const well = await openWell({ dataDir });
  well.feed(60, KICK);
  const alert = await well.alert('influx');
  await (await well.server.as('mpdOperator')).push(well.ack(alert));
  await well.restart();
  well.feed(100, KICK);
  const after = await well.alert('influx', ({ volumeBbl }) => volumeBbl > 2);
  expect(after).toMatchObject({ id: alert.id, state: 'acknowledged' });
  expect((await well.listAlerts()).map(({ rule }) => rule).sort()).toEqual(['flowGain', 'influx']);
});

test('a quiet source is a lost feed unless monitoring is paused, and removing the feed clears it', async () => {
  const well = await openWell();
  const { wellId, engineer } = well;
  const tablet = await connectAs(well.server.url, engineer);
  await tablet.follow(wellId);
  const until = well.now() + 100_000;
  await engineer.save('monitoringPause', {
    id: pauseIdOf(wellId),
    wellId,
    reason: 'Rig move',
    until,
    pausedBy: 'x',
  });
  await tablet.next('setup');
  well.feed(60, KICK);
  well.wait(75);
  const alert = await well.alert('lostFeed');
  expect(alert).toMatchObject({ severity: 'critical', kind: 'lostFeed' });
  expect(await well.listAlerts()).toHaveLength(1);

  await engineer.http.delete(well.feedPath);
  expect((await well.alert('lostFeed', ({ clearedAt }) => clearedAt)).state).toBe('cleared');
});

test('a pause closes what stands, so that the same trouble after it is a new alert', async () => {
  const well = await openWell();
  const { wellId, engineer } = well;
  well.feed(60, KICK);
  const first = await well.alert('flowGain');
  const pause = {
    id: pauseIdOf(wellId),
    wellId,
    reason: 'Pressure test',
    until: well.now() + 20_000,
    pausedBy: 'x',
  };
  await engineer.save('monitoringPause', pause);
  await well.alert('flowGain', ({ clearedAt }) => clearedAt);

  well.feed(90, KICK);
  expect(await well.alert('flowGain', ({ id }) => id !== first.id)).toMatchObject({
    state: 'open',
    severity: 'critical',
  });
});

test('backlog gives alerts at the time of the event, once, and leaves the live state alone', async () => {
  const well = await openWell();
  const from = well.now() - 3_600_000;
  const backlog = Array.from({ length: 24 }, (_, row) =>
    createReading(well.wellId, from + row * 5000, { ...STEADY, ...KICK }),
  );
  well.publish(backlog, true);
  well.publish(backlog, true);
  expect(await well.alert('flowGain')).toMatchObject({
    time: from + 30_000,
    isBacklog: true,
    state: 'cleared',
  });

  well.feed(60, KICK);
  expect((await well.alert('flowGain', ({ isBacklog }) => !isBacklog)).state).toBe('open');
  expect(await well.listAlerts()).toHaveLength(4);
});

test('backlog is not judged for the time of any pause, even one resumed early, and is judged after it', async () => {
  const well = await openWell();
  const { wellId, engineer } = well;
  const tablet = await connectAs(well.server.url, engineer);
  await tablet.follow(wellId);
  const from = well.now();
  let pause = { id: pauseIdOf(wellId), wellId, reason: 'Test', pausedBy: 'x' };
  for (const [lengthMs, waitSeconds] of [
    [3_600_000, 120],
    [0, 0],
    [120_000, 120],
    [3_600_000, 60],
    [0, 0],
  ]) {
    const change = { until: well.now() + lengthMs, periods: [{ from: 0, until: 9e12 }] };
    pause = await engineer.save('monitoringPause', { ...pause, ...change });
    await tablet.next('setup');
    well.wait(waitSeconds);
  }

  const backlog = Array.from({ length: 80 }, (_, row) =>
    createReading(wellId, from + row * 5000, { ...STEADY, ...KICK }),
  );
  well.publish(backlog, true);
  expect(await well.alert('flowGain')).toMatchObject({ time: from + 300_000, isBacklog: true });
  expect((await well.listAlerts()).filter(({ time }) => time < from + 300_000)).toEqual([]);
});

test('an auxiliary flow is logged and counted, and cannot be raised while a flow alert stands', async () => {
  const well = await openWell();
  const { server, wellId } = well;
  const operator = await server.as('mpdOperator');
  const adjust = async (member, auxFlowGpm) =>
    (await member.http.put(`/api/wells/${wellId}/flow-adjustment`, { auxFlowGpm, meterZeroGpm: 0 })).status;
  expect([await adjust(well.engineer, 45), await adjust(operator, -1), await adjust(operator, 45)]).toEqual([
    403, 400, 200,
  ]);
  const audit = await server.ctx.db
    .selectFrom('audit')
    .selectAll()
    .where('action', '=', 'alert.flowAdjusted')
    .execute();
  expect(audit).toMatchObject([{ memberId: operator.memberId, detail: expect.stringContaining('45.0 gpm') }]);

  let netGpm = null;
  server.ctx.bus.subscribe('detection', ({ status }) => (netGpm = status.netGpm));
  well.feed(5, KICK);
  await waitUntil(() => (well.publish([]), netGpm === 0), 'the adjustment');
  well.feed(120, KICK);
  const raisedAfter = well.now();
  well.feed(60, { flowOutGpm: 600 });
  expect((await well.alert('influx')).time).toBeGreaterThan(raisedAfter);
  expect([await adjust(operator, 100), await adjust(operator, 45), await adjust(operator, 0)]).toEqual([
    409, 200, 200,
  ]);
  expect((await operator.http.post(`/api/wells/${wellId}/flow-baseline`, {})).status).toBe(409);
});

test('a meter offset that holds its own alert standing can be zeroed during a pause', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'alerts-'));
  cleanups.push(() => rmSync(dataDir, { recursive: true }));
  const well = await openWell({ dataDir });
  const { wellId, engineer } = well;
  const operator = await well.server.as('mpdOperator');
  const offset = { flowInGpm: 0, flowOutGpm: 5 };
  const zero = async () =>
    (await operator.http.put(`/api/wells/${wellId}/flow-adjustment`, { auxFlowGpm: 0, meterZeroGpm: 5 }))
      .status;
  well.feed(600, offset);
  await well.alert('influx');
  expect(await zero()).toBe(409);

  const pause = {
    id: pauseIdOf(wellId),
    wellId,
    reason: 'Zeroing',
    until: well.now() + 60_000,
    pausedBy: 'x',
  };
  await engineer.save('monitoringPause', pause);
  await well.alert('influx', ({ clearedAt }) => clearedAt);
  expect(await zero()).toBe(200);
  await well.restart();
  well.feed(900, offset);
  const quietUntil = well.now();
  well.feed(60, { ...offset, flowOutGpm: 50 });
  expect((await well.alert('influx', ({ clearedAt }) => !clearedAt)).time).toBeGreaterThan(quietUntil);
});

test('an explanation says what moved, to this organization only', async () => {
  const well = await openWell();
  const { server } = well;
  await storeReadings(server.ctx.db, [...well.feed(300), ...well.feed(60, KICK)]);
  const path = `/api/alerts/${(await well.alert('influx')).id}/explanation`;
  const { data } = await (await server.as('crew')).http.get(path);
  expect(data.observations).toEqual(['Flow out read 45 gpm above flow in.']);
  expect(data.causes[0].title).toBe('Influx');
  const stranger = await (await addTeam(server, 'other.test')).as('admin');
  expect((await stranger.http.get(path)).status).toBe(404);
});

test('an explanation names a meter that was put in doubt long before the alert', async () => {
  const well = await openWell();
  const idle = { flowInGpm: 0, flowOutGpm: 0, sppPsi: null, sbpPsi: null };
  well.feed(30, idle);
  well.feed(90, { ...idle, flowInGpm: 500 });
  const readings = [...well.feed(1200, idle), ...well.feed(300, { ...idle, flowOutGpm: 8 })];
  await storeReadings(well.server.ctx.db, readings);
  const path = `/api/alerts/${(await well.alert('influx')).id}/explanation`;
  const { data } = await (await well.server.as('crew')).http.get(path);
  expect(data.observations).toContainEqual(expect.stringContaining('does not follow the pumps'));
  expect(data.causes.map(({ title }) => title)).toEqual(['Influx', 'Sensor fault']);
});

test('completing a well clears its standing alerts', async () => {
  const well = await openWell();
  const { ctx, orgId } = well.server;
  well.feed(60, KICK);
  await well.engineer.save('well', {
    ...(await findRecord(ctx.db, orgId, 'well', well.wellId)),
    status: 'completed',
  });
  expect((await well.alert('influx', ({ clearedAt }) => clearedAt)).state).toBe('cleared');
});
