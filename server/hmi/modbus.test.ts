import { once } from 'node:events';
import { createServer } from 'node:net';
import { SUGGESTED_MAP } from '@domain/choke/plcSettings';
import { startTestPlc, until } from '../../tests/support/choke';
import { keepReading } from '../services/choke/link';
import { openModbusGateway } from './modbus';
import { decodePressure, encodePressure } from './registers';

const closers = [];
afterEach(async () => {
  for (const close of closers.splice(0).reverse()) await close();
});

function open(port, map = {}, timeoutMs = 5_000) {
  const settings = { host: '127.0.0.1', port, unitId: 1, map: { ...SUGGESTED_MAP, ...map } };
  const gateway = openModbusGateway(settings, { resolveAddress: async (host) => host, timeoutMs });
  closers.push(gateway.close);
  return gateway;
}

async function startPlc(options) {
  const plc = await startTestPlc(options);
  closers.push(plc.close);
  return plc;
}

test('whole counts round down, and a value that does not fit is refused', () => {
  const inTenthsOf = (unit) => ({ ...SUGGESTED_MAP, pressure: { dataType: 'int16', scale: 0.1, unit } });
  expect(encodePressure(412.3, inTenthsOf('psi'))).toEqual([4123]);
  expect(decodePressure(encodePressure(650, inTenthsOf('bar')), inTenthsOf('bar'))).toBeCloseTo(649.77, 2);
  expect(encodePressure(3_300, inTenthsOf('psi'))).toBeNull();
  expect(encodePressure(320, { ...SUGGESTED_MAP, wordOrder: 'lowFirst' })).toEqual([0, 0x43a0]);
});

test('a write never opens a connection, and a time-out resets the one that it used', async () => {
  const plc = await startPlc();
  const gateway = open(plc.port, {}, 1_500);
  expect(await gateway.writeSetpoint(400)).toMatchObject({ outcome: 'refused' });

  await gateway.read();
  plc.setBehaviour('loseReply');
  expect(await gateway.writeSetpoint(410)).toEqual({ outcome: 'unknown' });
  expect(await gateway.writeSetpoint(420)).toMatchObject({ reason: 'The link to the PLC is down.' });
  expect(await gateway.read()).toMatchObject({ activePsi: 410 });
  expect(plc.listWrites()).toHaveLength(1);
});

test('a Modbus exception is a refusal in words', async () => {
  const plc = await startPlc();
  await expect(open(plc.port, { heartbeat: { table: 'holding', address: 90 } }).read()).rejects.toThrow(
    /Heartbeat: it has no such address/,
  );
  const gateway = open(plc.port, { setpoint: { address: 2 }, active: { table: 'input', address: 2 } });
  await gateway.read();
  expect(await gateway.writeSetpoint(400)).toMatchObject({
    outcome: 'refused',
    reason: expect.stringMatching(/exception 2/),
  });
});

test.each(['HTTP/1.1 400 Bad Request\r\n\r\n', '\0\x01\0\0\0\0\0\0\0'])(
  'something that answers %j is not a PLC',
  async (reply) => {
    const server = createServer((socket) => socket.on('error', () => {}).on('data', () => socket.end(reply)));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    closers.push(() => server.close());
    await expect(open(server.address().port).read()).rejects.toThrow(/gave no Modbus answer/);
  },
);

test('a PLC whose heartbeat stops is not trusted until it beats again', async () => {
  let [plcTime, serverTime] = [0, 0];
  const plc = await startPlc({ now: () => plcTime });
  const link = keepReading(
    open(plc.port),
    () => serverTime,
    () => {},
  );
  closers.push(link.close);
  await until(() => link.getView().plc);
  serverTime += 6_000;
  expect(await until(() => link.getView().plcProblem)).toMatch(/heartbeat/);
  plcTime += 1_000;
  await until(() => link.getView().plc);
});
