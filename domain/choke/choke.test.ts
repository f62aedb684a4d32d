import { HOUR_MS, MINUTE_MS } from '../dates';
import { createReading } from '../readings';
import { listCautions, sumRecentChanges } from './checks';
import { decideControl } from './control';
import { writeCommandLogCsv } from './log';
import { findArmingProblem, readPlcAnswer } from './plcReading';
import { plcSettingsSchema, SUGGESTED_MAP } from './plcSettings';
import { advanceCommand, draftCommand } from './progress';
import { parseSetpoint } from './setpoint';
import { summarizeTour } from './tour';

const plc = {
  requestedPsi: 320,
  activePsi: 320,
  positionPct: 38,
  isRemote: true,
  refusalCode: 0,
  heartbeat: 1,
};
const request = {
  commandId: 'c',
  wellId: 'w',
  previousPsi: 320,
  setpointPsi: 420,
  confirmations: ['reviewed'],
};
const command = (fields = {}) => ({ ...draftCommand(request, 'm', 0), ...fields });

test.each([
  ['420', 420],
  [' 1 500 ', 1500],
  ['1,500', 1500],
  ['412.3', 412.3],
  ['0', 0],
])('the setpoint "%s" is understood', (text, value) => {
  expect(parseSetpoint(text)).toEqual({ value });
});

test.each([
  [' ', /Enter a setpoint/],
  ['-0', /negative/],
  ['+25', /or a change/],
  ['1.500', /two things/],
  ['12,5', /decimal comma/],
  ['4 20', /not a number/],
  ['4e2', /not a number/],
  ['420.25', /one decimal/],
])('the setpoint "%s" is refused', (text, reason) => {
  expect(parseSetpoint(text).error).toMatch(reason);
});

test('a second confirm is needed above 200 psi, not at it, and outside the window', () => {
  const reasons = (setpointPsi, facts = {}) =>
    listCautions({ recentChangePsi: 0, bottomhole: null, ...facts }, { previousPsi: 320.1, setpointPsi }).map(
      ({ confirmation }) => confirmation,
    );
  expect([reasons(520.1), reasons(120.1)]).toEqual([[], []]);
  expect([reasons(520.2), reasons(120)]).toEqual([['largeChange'], ['largeChange']]);
  expect(reasons(330, { recentChangePsi: 195 })).toEqual(['rapidChanges']);
  const bottomhole = { basePsi: 6_000, window: { porePsi: 6_300, fracPsi: 6_400 } };
  expect([299, 300, 400, 401].map((psi) => reasons(psi, { bottomhole }).length)).toEqual([1, 0, 0, 1]);
});

test("the last minute's changes include those that timed out, and not those rejected", () => {
  const commands = ['acked', 'timedOut', 'rejected'].map((state) => command({ state }));
  expect([sumRecentChanges(commands, 59_999), sumRecentChanges(commands, 60_000)]).toEqual([200, 0]);
});

test('a refusal code left by an earlier command is not an answer', () => {
  expect(readPlcAnswer({ ...plc, requestedPsi: 420, refusalCode: 3 }, 420, 3, 5_000)).toBeNull();
  expect(readPlcAnswer({ ...plc, requestedPsi: 420, refusalCode: 3 }, 420, 0, 0)).toBe('refused');
  expect(readPlcAnswer({ ...plc, refusalCode: 3 }, 420, 3, 1_500)).toBe('refused');
  expect(readPlcAnswer({ ...plc, refusalCode: 3 }, 420, 3, 500)).toBeNull();
});

test('a command is acked only before its ten seconds are up', () => {
  const seen = (now) => ({ plc: { ...plc, activePsi: 420 }, sbp: null, now });
  const write = { psi: 420, codeBefore: 0, time: 0 };
  expect(advanceCommand(command(), write, seen(9_999)).state).toBe('acked');
  expect(advanceCommand(command(), write, seen(10_000)).state).toBe('timedOut');
  expect(advanceCommand(command(), null, seen(5)).state).toBe('pending');
});

test('arming needs a non-zero figure that both registers hold', () => {
  expect(findArmingProblem({ ...plc, activePsi: 320.4 }, 320)).toBeNull();
  expect(findArmingProblem({ ...plc, activePsi: 0, requestedPsi: 0 }, 0)).toMatch(/zero/);
  expect(findArmingProblem({ ...plc, activePsi: 8e-16 }, 320)).toMatch(/active setpoint/);
  expect(findArmingProblem({ ...plc, requestedPsi: 0 }, 320)).toMatch(/^The setpoint register/);
});

test('taking over displaces only the holder that was seen', () => {
  const holder = { memberId: 'b', name: 'Night', since: 0, takenFrom: null };
  const asker = { memberId: 'a', name: 'Day' };
  expect(decideControl(holder, asker, { action: 'takeOver', fromMemberId: 'c' }, 1).refusal).toMatch(/Night/);
  expect(decideControl(holder, asker, { action: 'release', fromMemberId: null }, 1).refusal).toBeDefined();
});

test.each([
  [{ active: { table: 'holding', address: 1 } }, /overlaps Setpoint/],
  [{ setpoint: { address: 65_535 } }, /two registers/],
  [{ pressure: { dataType: 'uint16', scale: 1, unit: 'bar' } }, /finer scale/],
  [{ active: undefined }, /active/],
])('the register map %j is refused', (change, reason) => {
  const settings = { host: 'plc', port: 502, unitId: 1, map: { ...SUGGESTED_MAP, ...change } };
  expect(() => plcSettingsSchema.validateSync(settings, { strict: true })).toThrow(reason);
});

test('names in the exported log stay text', () => {
  const csv = writeCommandLogCsv('=1+1', [command({ sentByName: '@Day', setpointPsi: -5 })]);
  expect(csv).toContain("'=1+1,1970-01-01T00:00:00.000Z,'@Day,320,-5,");
});

test('the tour counts volumes and pump stops, skips gaps, and hands over old alerts that still stand', () => {
  const to = 24 * HOUR_MS;
  const readings = Array.from({ length: 121 }, (_, index) => {
    const isOff = index >= 48 && index < 72;
    const values = { flowInGpm: isOff ? 0 : 420, flowOutGpm: isOff ? 42 : 420, sbpPsi: isOff ? 550 : 300 };
    return createReading('w', to - 10 * MINUTE_MS + index * 5_000, values);
  });
  readings.unshift(createReading('w', to - HOUR_MS, { flowInGpm: 420 }));
  const alert = { time: 0, severity: 'warning', ackAt: null };
  const alerts = [
    { ...alert, message: 'Standing.', clearedAt: null },
    { ...alert, message: 'Long gone.', clearedAt: 1 },
  ];
  const lines = Object.fromEntries(
    summarizeTour({ to, readings, alerts, commands: [command()] }).map(({ title, lines }) => [title, lines]),
  );

  expect(lines.Volumes).toEqual(['Pumped: 80.0 bbl', 'Returned: 82.0 bbl', 'Pits: no data']);
  expect(lines['Connections and other pump stops']).toEqual([
    expect.stringMatching(/off for 2.0 min. Flow-back: 2.0 bbl/),
  ]);
  expect(lines.Pressures).toEqual([
    expect.stringMatching(/mean 350, low 300 .* high 550/),
    'Standpipe: no data',
  ]);
  expect(lines.Alerts).toEqual([expect.stringContaining('Standing.')]);
  expect(lines['Choke commands']).toEqual(['None']);
});

test("the tour's change in the pits is the difference of the figures that it prints", () => {
  const readings = [599.94, 599.96].map((pitBbl, index) => createReading('w', index * 5_000, { pitBbl }));
  const lines = summarizeTour({ to: HOUR_MS, readings, alerts: [], commands: [] }).flatMap(
    ({ lines }) => lines,
  );
  expect(lines).toContain('Pits: 599.9 → 600.0 bbl (+0.1)');
});
