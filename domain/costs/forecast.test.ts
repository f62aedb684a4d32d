import fc from 'fast-check';
import { dollars, makeLedger, makeNpt, makeReport, makeSection, makeWell } from '../../tests/support/costs';
import { forecastFinalCost } from './forecast';

function steadyDays(count, footage = 500, rigRate = dollars(100_000)) {
  return Array.from({ length: count }, (_, index) =>
    makeReport(index + 1, [index * footage, (index + 1) * footage], { rigRate }),
  );
}

const totalOf = (parts) => forecastFinalCost(makeLedger(parts)).total;

test('with too little data it says so', () => {
  for (const reports of [[], steadyDays(2), steadyDays(5, 0)]) {
    expect(forecastFinalCost(makeLedger({ reports }))).toEqual({
      status: 'tooLittleData',
      reason: expect.stringContaining('at least 3 daily reports and some footage'),
    });
  }
});

test('a steady well is projected from its pace, expected NPT and close-out', () => {
  const forecast = forecastFinalCost(makeLedger({ reports: steadyDays(10) }));
  const daysAhead = 5000 / 500 / (1 - 0.075) + 5;
  expect(forecast.total).toBe(dollars(1_000_000 + daysAhead * 100_000));
  expect(forecast.reason).toContain('5,000 ft remain');
});

test('the projection rises with burn rate, slow progress and costly sections ahead', () => {
  const base = totalOf({ reports: steadyDays(10) });
  expect(totalOf({ reports: steadyDays(10, 500, dollars(120_000)) })).toBeGreaterThan(base);
  expect(totalOf({ reports: steadyDays(10, 300) })).toBeGreaterThan(base);
  const sections = [makeSection('Lateral', 5000, 10_000, dollars(4_000_000))];
  expect(totalOf({ reports: steadyDays(10), sections })).toBeGreaterThan(base);
});

test('NPT so far raises the NPT expected, and is not mistaken for slow drilling', () => {
  const { reason } = forecastFinalCost(
    makeLedger({ reports: steadyDays(10), nptEvents: [makeNpt(2, 24), makeNpt(3, 24)] }),
  );
  expect(reason).toContain('At 625 ft a productive day, with 18% NPT expected');
});

test('a one-off on the spud day is counted once', () => {
  const [, ...rest] = steadyDays(10);
  const rigMove = makeReport(1, [0, 500], { rigRate: dollars(100_000), other: dollars(900_000) });
  expect(totalOf({ reports: [rigMove, ...rest] })).toBe(
    totalOf({ reports: steadyDays(10) }) + dollars(900_000),
  );
});

test('a completed well ends at what it spent', () => {
  const forecast = forecastFinalCost(
    makeLedger({ well: makeWell({ status: 'completed' }), reports: steadyDays(4) }),
  );
  expect([forecast.p10, forecast.total, forecast.p90]).toEqual(Array(3).fill(dollars(400_000)));
});

test('spent ≤ p10 ≤ total ≤ p90 in whole cents, and the same input gives the same answer', () => {
  const day = fc.record({
    footage: fc.nat(3000),
    rigRate: fc.nat(1e8),
    casing: fc.nat(1e8),
    npt: fc.nat(24),
  });
  fc.assert(
    fc.property(fc.array(day, { minLength: 3, maxLength: 30 }), fc.nat(1e9), (days, afe) => {
      fc.pre(days.some(({ footage }) => footage > 0));
      let depth = 0;
      const ledger = makeLedger({
        sections: [makeSection('Main', 2000, 9000, afe)],
        reports: days.map(({ footage, ...amounts }, index) =>
          makeReport(index + 1, [depth, (depth += footage)], amounts),
        ),
        nptEvents: days.map(({ npt }, index) => makeNpt(index + 1, npt)),
      });
      const forecast = forecastFinalCost(ledger);
      const figures = [forecast.spent, forecast.p10, forecast.total, forecast.p90];
      expect(figures.every(Number.isInteger)).toBe(true);
      expect(figures).toEqual([...figures].sort((a, b) => a - b));
      expect(forecastFinalCost(ledger)).toEqual(forecast);
    }),
    { seed: 9 },
  );
});
