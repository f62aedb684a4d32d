import fc from 'fast-check';
import { dollars, makeLedger, makeNpt, makeReport, makeSection, makeWell } from '../../tests/support/costs';
import { mapCategories } from '../records/costs';
import { findDefaultSection, sumByCategory, sumBySection, sumNptByCategory } from './breakdown';
import { computePlannedCost, describePlannedBasis, listCostDays } from './curve';
import { createSampleRows } from './sample';
import { gradeBudget, roundBudgetPct, sumBy, summarizeCosts } from './totals';

const SECTIONS = [
  makeSection('Surface', 0, 1000, dollars(100_000)),
  makeSection('Main', 1000, 5000, dollars(800_000)),
];

describe('the summary', () => {
  test('follows the formulas', () => {
    const summary = summarizeCosts(
      makeLedger({
        reports: [
          makeReport(3, [1600, 2100], { rigRate: dollars(40_000), fuel: dollars(30_000) }),
          makeReport(1, [1000, 1500], { rigRate: dollars(40_000), mud: dollars(10_000) }),
        ],
        nptEvents: [makeNpt(5, 12, { cost: dollars(9000) })],
      }),
    );
    expect(summary).toEqual({
      totalCost: dollars(120_000),
      variance: dollars(-4_880_000),
      variancePct: -97.6,
      footageFt: 1000,
      depthFt: 2100,
      costPerFt: dollars(120),
      reportDays: 2,
      daysOnWell: 5,
      averageDailyCost: dollars(60_000),
      footagePerDayFt: 500,
      nptHours: 12,
      nptCost: dollars(9000),
      nptPct: 10,
    });
  });

  test('has no ratio where it would divide by zero', () => {
    expect(summarizeCosts(makeLedger())).toMatchObject({
      daysOnWell: 0,
      depthFt: null,
      costPerFt: null,
      averageDailyCost: null,
      footagePerDayFt: null,
      nptPct: null,
    });
    expect(
      summarizeCosts(makeLedger({ reports: [makeReport(1, [50, 50], { mud: 100 })] })).costPerFt,
    ).toBeNull();
  });
});

test.each([
  [0, 'green', 0],
  [89_999, 'green', 89],
  [90_000, 'amber', 90],
  [100_000, 'amber', 100],
  [100_001, 'red', 101],
  [106_200, 'red', 106],
])('%d of a budget of 100,000 is %s and reads %d%%', (spent, level, pct) => {
  expect([gradeBudget(spent, 100_000), roundBudgetPct(spent, 100_000)]).toEqual([level, pct]);
});

test.each([
  [900, 1300, 'Main'],
  [700, 1100, 'Surface'],
  [1000, 1000, 'Surface'],
  [1000, 1001, 'Main'],
  [0, 0, 'Surface'],
  [6000, 6500, undefined],
])('a day from %d to %d ft defaults to the section %s', (start, end, name) => {
  expect(findDefaultSection(SECTIONS, start, end)?.name).toBe(name);
});

describe('the planned curve', () => {
  test("spreads each section's AFE over its depth", () => {
    const ledger = makeLedger({ sections: SECTIONS });
    expect([500, 1000, 3000, 9000].map((depth) => computePlannedCost(ledger, depth))).toEqual(
      [50_000, 100_000, 500_000, 900_000].map(dollars),
    );
    expect(describePlannedBasis(ledger)).toContain('hole section');
  });

  test("spreads the well's AFE over its planned TD when no section has one", () => {
    const ledger = makeLedger({ sections: [makeSection('Surface', 0, 1000)] });
    expect([2500, 12_000].map((depth) => computePlannedCost(ledger, depth))).toEqual(
      [1_250_000, 5_000_000].map(dollars),
    );
    expect(describePlannedBasis(ledger)).toContain('planned TD');
  });
});

test('categories, sections and days each add up to the total, to the cent', () => {
  const day = fc.record({
    amounts: fc.record(mapCategories(() => fc.integer({ min: 0, max: 2e9 }))),
    sectionId: fc.constantFrom('Surface', 'Main', 'removed', null),
    footage: fc.nat(900),
  });
  fc.assert(
    fc.property(fc.array(day, { maxLength: 60 }), (days) => {
      const reports = days.map(({ amounts, sectionId, footage }, index) =>
        makeReport(index + 1, [0, footage], amounts, { sectionId }),
      );
      const ledger = makeLedger({ sections: SECTIONS, reports });
      const exact = days
        .flatMap(({ amounts }) => Object.values(amounts))
        .reduce((total, cents) => total + BigInt(cents), 0n);
      const totals = [
        summarizeCosts(ledger).totalCost,
        sumBy(sumByCategory(ledger), (row) => row.actual),
        sumBy(sumBySection(ledger), (row) => row.actual),
        sumBy(listCostDays(ledger), (row) => row.total),
        listCostDays(ledger).at(-1)?.cumulative ?? 0,
      ];
      expect(totals.map(BigInt)).toEqual(totals.map(() => exact));
    }),
    { seed: 9 },
  );
});

test('NPT is totalled by category', () => {
  const nptEvents = [
    makeNpt(1, 2, { cost: 500 }),
    makeNpt(2, 3, { cost: 700 }),
    makeNpt(2, 4, { category: 'weather' }),
  ];
  expect(sumNptByCategory(makeLedger({ nptEvents })).filter((row) => row.events > 0)).toEqual([
    { category: 'equipment', events: 2, hours: 5, cost: 1200 },
    { category: 'weather', events: 1, hours: 4, cost: 0 },
  ]);
});

test("sample rows run 20 days from spud, all marked, within the well's AFE and TD", () => {
  let count = 0;
  const ledger = makeLedger({ well: makeWell({ currency: 'JPY' }), sections: SECTIONS });
  const rows = createSampleRows(ledger, { memberId: 'member-1', createId: () => `id-${count++}` });
  const summary = summarizeCosts({ ...ledger, ...rows });
  expect([rows.reports[0].date, rows.reports.at(-1).date]).toEqual(['2026-03-01', '2026-03-20']);
  expect(rows.nptEvents).toHaveLength(4);
  expect([...rows.reports, ...rows.nptEvents].every((row) => row.isSample)).toBe(true);
  expect(summary).toMatchObject({ reportDays: 20, footageFt: 7000, depthFt: 7000 });
  expect(summary.variancePct).toBeCloseTo(-38);
});
