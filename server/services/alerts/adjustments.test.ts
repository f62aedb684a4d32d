import { pauseIdOf } from '@domain/records/monitoring';
import { waitUntil } from '../../../tests/support/wait';
import { KICK, openStoredWell, openWell } from '../../../tests/support/watchedWell';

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
  const well = await openStoredWell();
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
