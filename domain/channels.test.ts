import { checkMapping, suggestMapping } from './channels';
import { describeSlowLog, doubtCurve, findSkewMs, suggestClockOffset } from './feedAdvice';
import { findFactor, fromFieldUnit, toFieldUnit } from './units';

const curve = (mnemonic, unit, description = null) => ({ mnemonic, unit, description });
const channelsOf = (...curves) => Object.keys(suggestMapping(curves).mapping);

test.each([
  [6894.757, 'Pa', 'pressure', 1],
  [100, 'BAR', 'pressure', 1450.377],
  [100, 'psig', 'pressure', 100],
  [1, 'm3/s', 'flow', 15850.323],
  [1000, 'l / min', 'flow', 264.172],
  [60, 'M³/h', 'flow', 264.172],
  [1, 'bbl/min', 'flow', 42],
  [1, 'm3', 'volume', 6.29],
  [304.8, 'm', 'length', 1000],
  [1198.264, 'kg/m3', 'density', 10],
  [1, 'sg', 'density', 8.345],
  [0.5, 'Euc', 'percent', 50],
])('%s %s of %s is %s in field units, and back', (value, unit, quantity, expected) => {
  expect(toFieldUnit(value, unit, quantity)).toBeCloseTo(expected, 3);
  expect(fromFieldUnit(toFieldUnit(value, unit, quantity), unit, quantity)).toBeCloseTo(value, 6);
});

test.each(['galUS/min', 'psia', 'unitless', ''])('"%s" is not a surface pressure', (unit) => {
  expect(findFactor(unit, 'pressure')).toBeNull();
});

test.each([
  ['sppPsi', curve('GS_SPPA', 'kPa')],
  ['sppPsi', curve('StandpipePressure', 'psig')],
  ['sppPsi', curve('SPP_AVG', 'bar')],
  ['sppPsi', curve('0121', 'kPa', 'Standpipe Pressure (avg)')],
  ['sbpPsi', curve('choke_press', 'Pa')],
  ['flowOutGpm', curve('FLOWOUT', 'm3/s')],
  ['flowOutPct', curve('FLOWOUT', '%')],
  ['bitDepthFt', curve('BIT_DEPTH', 'm')],
  ['auxFlowGpm', curve('BST_FLOW', 'gpm')],
])('%s is suggested for %j', (channel, given) => {
  expect(channelsOf(given)).toEqual([channel]);
});

test.each(['CPPA psi', 'CMT_PUMP psi', 'MAX_SPPA psi', 'SBP_SP psi', 'RM_DEPTH ft', 'CMT_FLOWIN gpm'])(
  '%s is not taken for any channel',
  (text) => {
    expect(channelsOf(curve(...text.split(' ')))).toEqual([]);
  },
);

test('a working sensor beats a better-named one that reads 0', () => {
  const curves = [curve('FLOWOUT', 'gpm'), curve('FLOWOUT_CORIOLIS', 'gpm')];
  expect(suggestMapping(curves).mapping.flowOutGpm.mnemonic).toBe('FLOWOUT_CORIOLIS');
  expect(suggestMapping(curves, ({ mnemonic }) => mnemonic === 'FLOWOUT').mapping.flowOutGpm.mnemonic).toBe(
    'FLOWOUT',
  );
});

test('a mapping is refused for a missing curve, a unit that does not fit, or flow in used as flow out', () => {
  const curves = [curve('SPPA', 'galUS/min'), curve('MFIA', 'gpm'), curve('TVA', null)];
  const mapping = {
    sppPsi: { mnemonic: 'sppa', unit: 'psi' },
    sbpPsi: { mnemonic: 'CHKP' },
    flowInGpm: { mnemonic: 'MFIA' },
    flowOutGpm: { mnemonic: 'MFIA' },
    pitBbl: { mnemonic: 'TVA', unit: 'm3' },
  };
  expect(checkMapping(curves, mapping)).toEqual({
    sppPsi: expect.stringContaining('SPPA is in galUS/min'),
    sbpPsi: 'The log has no curve named CHKP.',
    flowOutGpm: 'MFIA is already flow in.',
  });
});

test('a slow log, a flat sensor and a skewed clock are pointed out', () => {
  expect(describeSlowLog(5000)).toBeNull();
  expect(describeSlowLog(30_000)).toMatch(/every 30 s.*stale/);
  expect(doubtCurve('sbpPsi', { latest: 400, isFlat: true })).toMatch(/^Flat/);
  expect(doubtCurve('mudWeightPpg', { latest: 10, isFlat: true })).toBeNull();
  expect(findSkewMs(-3_598_000, 0)).toBe(-3_598_000);
  expect(findSkewMs(-3_598_000, -3600)).toBeNull();
});

test('a clock offset is offered for a time zone or a fast clock, never for late data', () => {
  expect([-3_598_000, 7_204_000, -200_000, 300_000, 9e10].map(suggestClockOffset)).toEqual([
    -3600,
    7200,
    -200,
    null,
    null,
  ]);
});
