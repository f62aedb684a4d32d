import { addTeam } from '../../../tests/support/server';
import { KICK, openWell } from '../../../tests/support/watchedWell';
import { storeReadings } from '../../db/readings';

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
