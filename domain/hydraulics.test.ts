import { advanceFeed, EMPTY_FEED } from './freshness';
import {
  assessDownhole,
  buildConnectionTable,
  computeMaaspPsi,
  findStaleInputTime,
  NO_INPUTS,
  placeInWindow,
} from './hydraulics';

const T = 1_000_000;
const limits = {
  revision: 1,
  maxSurfacePsi: 650,
  formations: [
    { name: 'Shale', topFt: 2_000, porePpg: 9, fracPpg: 13.95 },
    { name: 'Sand', topFt: 7_500, porePpg: 11, fracPpg: 12 },
  ],
  shoesFt: [3_000, 7_000, 12_000],
};
const typed = { mudWeightPpg: 10, tvdFt: 8_000, frictionPsi: 400, frictionFlowGpm: 500 };

function assess(cells, inputs = typed, now = T) {
  const reading = { wellId: 'w', time: T, depthFt: 8_400, flowInGpm: 500, sbpPsi: 0, ...cells };
  return assessDownhole(advanceFeed(EMPTY_FEED, [reading], T), { limits, inputs }, now);
}

describe('published worked examples', () => {
  test('12.7 ppg at 10,000 ft with 50 psi of friction', () => {
    const downhole = assess({}, { ...typed, mudWeightPpg: 12.7, tvdFt: 10_000, frictionPsi: 50 });
    expect(downhole.hydrostaticPsi).toBeCloseTo(6_604);
    expect(downhole.bhpPsi).toBeCloseTo(6_654);
    expect(downhole.ecdPpg).toBeCloseTo(12.8, 1);
  });

  test('10 ppg at 8,000 ft with 400 psi of friction, then 150 psi of back pressure', () => {
    expect(assess({}).ecdPpg).toBeCloseTo(10.96);
    expect(assess({ sbpPsi: 150 }).bhpPsi).toBeCloseTo(4_710);
    const table = buildConnectionTable({ psi: 400, atFlowGpm: 500 }, 500, 150);
    expect(table).toContainEqual({ flowGpm: 250, frictionPsi: 100, sbpPsi: 450 });
    expect(table).toContainEqual({ flowGpm: 0, frictionPsi: 0, sbpPsi: 550 });
  });

  test('MAASP of a 7,000 ft shoe', () => {
    expect(Math.round(computeMaaspPsi(13.95, 9.5, 7_000))).toBe(1_620);
    expect(assess({ mudWeightPpg: 9.5 }).maasp).toEqual({ shoeFt: 7_000, maaspPsi: expect.closeTo(1_619.8) });
  });
});

test('the window is that of the formation at the vertical depth', () => {
  const { window } = assess({});
  expect(window).toEqual({
    formation: 'Sand',
    porePsi: expect.closeTo(4_576),
    fracPsi: expect.closeTo(4_992),
  });
  expect([4_500, 4_710, 5_000].map((psi) => placeInWindow(psi, window))).toEqual([
    'below',
    'inside',
    'above',
  ]);
  expect(assess({ tvdFt: 1_000 }).window).toBeNull();
});

test('the feed wins over a typed input, unless it reads zero or has gone stale', () => {
  expect(assess({ mudWeightPpg: 11 }).mudWeightPpg).toEqual({ value: 11, source: 'feed' });
  expect(assess({ mudWeightPpg: 0 }).mudWeightPpg).toEqual({ value: 10, source: 'typed' });
  expect(assess({ mudWeightPpg: 11 }, typed, T + 60_000).mudWeightPpg.source).toBe('typed');
  expect(assess({ mudWeightPpg: 11 }, NO_INPUTS, T + 60_000).mudWeightPpg.source).toBe('feed');
});

test('a missing or stale input gives no bottomhole pressure', () => {
  for (const field of Object.keys(typed)) expect(assess({}, { ...typed, [field]: null }).bhpPsi).toBeNull();
  expect(assess({ sbpPsi: null }).bhpPsi).toBeNull();
  expect(assess({}, typed, T + 30_000).bhpPsi).toBeNull();
});

test("a stale input that still serves carries its row's time", () => {
  const old = assess({ mudWeightPpg: 11 }, NO_INPUTS, T + 60_000);
  expect(old.mudWeightPpg).toEqual({ value: 11, source: 'feed', staleFrom: T });
  expect([old, assess({ mudWeightPpg: 11 })].map(findStaleInputTime)).toEqual([T, null]);
});
