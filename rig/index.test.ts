import { request } from 'node:http';
import { startRig } from '.';

let rig;
const post = (action, body, headers) =>
  fetch(`${rig.controlUrl}/actions/${action}`, { method: 'POST', body, headers });

beforeEach(async () => {
  rig = await startRig({ actions: [{ id: 'extra', group: 'Demo', label: 'Extra', run: () => 'Ran.' }] });
});
afterEach(() => rig.close());

test("the control page's switches reach the well, the feed and the PLC", async () => {
  for (const action of ['influx', 'stopFeed', 'withhold', 'local']) await post(action);
  expect(rig.well.listFaults()).toEqual(['influx']);
  expect((await fetch(rig.witsmlUrl, { method: 'POST' })).status).toBe(503);
  expect(rig.plc.getState()).toMatchObject({ behaviour: 'withhold', isLocal: true });
  expect(await (await post('influx')).text()).toBe('Influx: off.');
  expect(await (await post('extra')).text()).toBe('Ran.');
});

test("the rig's panel moves the well's back pressure, and bad input changes nothing", async () => {
  for (const text of ['', 'abc', '-5']) expect((await post('panelSetpoint', text)).status).toBe(400);
  expect(rig.plc.getState().activePsi).toBe(320);
  await post('panelSetpoint', '420');
  rig.well.advance(90);
  expect(Math.abs(rig.well.sample().sbpPsi - 420)).toBeLessThan(10);
});

test('posts from another site, or under another host name, are refused', async () => {
  expect((await post('influx', '', { origin: 'http://other.test' })).status).toBe(403);
  const options = { method: 'POST', headers: { host: 'other.test' } };
  const reply = await new Promise((resolve) =>
    request(`${rig.controlUrl}/actions/influx`, options, resolve).end(),
  );
  expect(reply.resume().statusCode).toBe(403);
  expect(rig.well.listFaults()).toEqual([]);
});

test('a busy port is named', async () => {
  await expect(startRig({ ports: { plc: rig.plc.port } })).rejects.toThrow(`Port ${rig.plc.port} is in use`);
});
