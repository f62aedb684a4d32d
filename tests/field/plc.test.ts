import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { startChokeScene } from '../support/choke';

const PSI_PER_BAR = 14.5037738;

describe.each([
  ['highFirst', 'lowFirst'],
  ['lowFirst', 'highFirst'],
])('a pymodbus PLC that holds floats %s', (rightOrder, wrongOrder) => {
  let python, scene;
  afterEach(async () => {
    await scene?.close();
    python.kill();
  });

  test('cannot be armed in the other order, and takes a setpoint in its own', async () => {
    python = spawn('/usr/bin/python3', [join(__dirname, 'plc.py'), rightOrder]);
    let errors = '';
    python.stderr.on('data', (chunk) => (errors += chunk));
    const lines = createInterface(python.stdout)[Symbol.asyncIterator]();
    const port = Number((await lines.next()).value);
    if (!port) throw new Error(`This test needs Debian's python3-pymodbus.\n${errors}`);

    scene = await startChokeScene();
    const { engineer, day, wellId } = scene;
    async function saveAndArm(wordOrder) {
      const map = {
        wordOrder,
        pressure: { dataType: 'float32', scale: 1, unit: 'bar' },
        setpoint: { address: 100 },
        active: { table: 'input', address: 200 },
        position: { table: 'input', address: 202, dataType: 'uint16', scale: 0.1 },
        remote: { table: 'coil', address: 5, remoteValue: 1 },
        refusal: null,
        heartbeat: null,
      };
      const path = `/api/wells/${wellId}/plc`;
      const { revision } = (await engineer.http.put(path, { host: '127.0.0.1', port, unitId: 7, map })).data
        .plc;
      return engineer.http.post(`${path}/arm`, { operatorIds: [day.memberId], panelPsi: 412, revision });
    }

    expect((await saveAndArm(wrongOrder)).data.code).toBe('plcMismatch');
    expect(await scene.send(day, scene.request(450))).toMatchObject({
      reason: expect.stringMatching(/not armed/),
    });

    expect((await saveAndArm(rightOrder)).status).toBe(204);
    await scene.waitForStatus(({ isArmed, plc }) => isArmed && plc?.positionPct === 37.5);
    scene.feed();
    expect(await scene.send(day, scene.request(455.5))).toMatchObject({ type: 'acked' });
    expect(Number((await lines.next()).value) * PSI_PER_BAR).toBeCloseTo(455.5, 2);
  });
});
