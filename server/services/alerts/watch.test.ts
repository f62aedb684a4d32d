import { sql } from 'kysely';
import { operatorListId } from '@domain/records/choke';
import { pauseIdOf } from '@domain/records/monitoring';
import { connectAs } from '../../../tests/support/socket';
import { KICK, openStoredWell, openWell } from '../../../tests/support/watchedWell';
import { findRecord } from '../../db/records';
import { writeRecords } from '../records';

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
  const well = await openStoredWell();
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
  well.wait(35);
  await well.alert('lostFeed');
  const until = well.now() + 100_000;
  await engineer.save('monitoringPause', {
    id: pauseIdOf(wellId),
    wellId,
    reason: 'Rig move',
    until,
    pausedBy: 'x',
  });
  const first = await well.alert('lostFeed', ({ clearedAt }) => clearedAt);
  well.feed(60, KICK);
  well.wait(75);
  const alert = await well.alert('lostFeed', ({ id }) => id !== first.id);
  expect(alert).toMatchObject({ severity: 'critical', kind: 'lostFeed', time: well.now() });
  expect(await well.listAlerts()).toHaveLength(2);

  await engineer.http.delete(well.feedPath);
  const ended = await well.alert('lostFeed', ({ id, clearedAt }) => id === alert.id && clearedAt);
  expect(ended.state).toBe('cleared');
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
