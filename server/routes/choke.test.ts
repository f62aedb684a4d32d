import { toPlcSettings } from '../../cli/rig';
import { startTestPlc } from '../../tests/support/choke';
import { addTeam, startTestServer, wellFields } from '../../tests/support/server';
import { disarmAllPlcs } from '../services/choke/connections';

let server, plc, engineer, operator, settings, path;

async function addWell() {
  return `/api/wells/${(await engineer.save('well', wellFields())).id}/plc`;
}
const read = async () => (await engineer.http.get(path)).data.plc;
const arm = async (fields = {}) =>
  engineer.http.post(`${path}/arm`, {
    operatorIds: [operator.memberId],
    panelPsi: 320,
    revision: (await read()).revision,
    ...fields,
  });

beforeAll(async () => {
  server = await startTestServer();
  [engineer, operator] = [await server.as('engineer'), await server.as('mpdOperator')];
});
afterAll(() => server.close());
beforeEach(async () => {
  plc = await startTestPlc();
  settings = toPlcSettings(plc);
  path = await addWell();
  await engineer.http.put(path, settings);
});
afterEach(async () => {
  await engineer.http.delete(path);
  await plc.close();
});

test('testing and arming only read, and arming needs operators and the right figure', async () => {
  expect((await engineer.http.post(`${path}/test`, settings)).data.reading).toMatchObject({
    activePsi: 320,
    isRemote: true,
  });
  const refused = [
    { panelPsi: 330 },
    { operatorIds: [] },
    { operatorIds: [engineer.memberId] },
    { revision: 'old' },
  ];
  for (const fields of refused) expect((await arm(fields)).status).toBeGreaterThanOrEqual(400);
  expect((await read()).armedAt).toBeNull();

  expect((await arm()).status).toBe(204);
  expect(await operator.pull('operatorList')).toContainEqual(
    expect.objectContaining({ memberIds: [operator.memberId] }),
  );
  expect(plc.listWrites()).toEqual([]);
});

test('any change to the map disarms it, and so does a restore', async () => {
  await arm();
  await engineer.http.put(path, settings);
  expect((await read()).armedAt).not.toBeNull();
  await engineer.http.put(path, { ...settings, map: { ...settings.map, heartbeat: null } });
  expect((await read()).armedAt).toBeNull();

  await arm();
  expect(await disarmAllPlcs(server.ctx.db)).toBe(1);
  expect((await read()).armedAt).toBeNull();
});

test('one PLC belongs to one well, whatever its unit id', async () => {
  const reply = await engineer.http.put(await addWell(), { ...settings, unitId: 2 });
  expect(reply.data.code).toBe('plcInUse');
});

test("hosts off the server's list, other roles and other organizations are refused", async () => {
  const unlisted = { ...settings, host: 'localhost' };
  expect((await engineer.http.post(`${path}/test`, unlisted)).data.message).toMatch(/rig hosts/i);
  expect((await engineer.http.put(path, unlisted)).data.message).toMatch(/rig hosts/i);
  expect((await operator.http.get(path)).status).toBe(403);
  const outsider = await (await addTeam(server, 'other.test')).as('engineer');
  expect((await outsider.http.delete(`${path}/arm`)).status).toBe(404);
});
