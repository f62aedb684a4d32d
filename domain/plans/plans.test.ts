import fc from 'fast-check';
import { draftRow, readDesignDraft, toDesignDraft } from '../drafts/plans';
import { listShoeLimits } from './design';
import { estimateWell } from './estimate';
import { listRisks } from './risks';

const casing = (setDepthFt, sizeIn) => ({
  string: `${sizeIn} in`,
  sizeIn,
  weightLbPerFt: 40,
  grade: 'L-80',
  setDepthFt,
});
const DESIGN = {
  formations: [{ name: 'Shale', topFt: 0, porePpg: 9, fracPpg: 13.95 }],
  casings: [casing(7000, 9.625)],
  mudProgram: [{ topFt: 0, bottomFt: 10_000, mudType: 'Brine', minPpg: 9.2, maxPpg: 9.5 }],
  maxSurfacePsi: 800,
};
const WELL = { plannedTdFt: 10_000, afeTotal: 500_000_000, currency: 'USD' };

test('MAASP at a 7,000 ft shoe with a 13.95 ppg leak-off and 9.5 ppg mud is 1,620 psi', () => {
  expect(Math.round(listShoeLimits(DESIGN)[0].maaspPsi)).toBe(1620);
});

test.each([
  [{}, []],
  [{ maxSurfacePsi: 1700 }, ['above the MAASP of 1,620 psi']],
  [{ casings: [casing(2900, 13.375)], maxSurfacePsi: 500 }, ['Long open hole: 7,100 ft']],
  [
    { formations: [{ ...DESIGN.formations[0], porePpg: 11 }] },
    ['936 psi of back pressure at 10,000 ft, more than'],
  ],
  [
    { formations: [...DESIGN.formations, { name: 'Sand', topFt: 9000, porePpg: 8.8, fracPpg: 9.4 }] },
    ['expect losses', 'Narrow window in Sand'],
  ],
])('the risks of %j', (change, expected) => {
  expect(listRisks({ ...DESIGN, ...change }, 10_000)).toEqual(
    expected.map((words) => expect.stringContaining(words)),
  );
});

test('the estimate repeats, is ordered, and rises with depth and with casing strings', () => {
  const property = fc.property(
    fc.integer({ min: 8000, max: 30_000 }),
    fc.constantFrom('USD', 'JPY'),
    (plannedTdFt, currency) => {
      const history = currency === 'USD' ? [] : [{ depthFt: 9000, totalCost: 6e8, casings: null }];
      const estimate = (well, design = DESIGN) =>
        estimateWell({ ...WELL, currency, ...well }, design, history);
      const { p10, total, p90 } = estimate({ plannedTdFt });

      expect(estimate({ plannedTdFt }).total).toBe(total);
      expect(p10 < total && total < p90).toBe(true);
      expect(estimate({ plannedTdFt: plannedTdFt + 1000 }).total).toBeGreaterThan(total);
      expect(
        estimate({ plannedTdFt }, { ...DESIGN, casings: [casing(2000, 13.375), ...DESIGN.casings] }).total,
      ).toBeGreaterThan(total);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 15 });
});

test('with no history in its currency, a well is priced around its AFE and not in dollars', () => {
  const { total, basis } = estimateWell({ ...WELL, currency: 'NOK', afeTotal: 9e9 }, DESIGN, []);
  expect(total / 9e9).toBeCloseTo(0.8, 0);
  expect(basis).toContain('no check on the AFE');
});

test('a design comes back unchanged from its form, without the blank rows at the end', () => {
  const draft = toDesignDraft(DESIGN);
  expect(
    readDesignDraft({ ...draft, casings: [{ ...draft.casings[0], sizeIn: '9 5/8' }, draftRow('casings')] }),
  ).toEqual({ value: DESIGN, problems: [] });
});

test('wrong order, overlap and units are each named at their field', () => {
  const { problems } = readDesignDraft(
    toDesignDraft({
      ...DESIGN,
      formations: [{ ...DESIGN.formations[0], porePpg: 0.468 }],
      casings: [casing(7000, 9.625), casing(2000, 13.375)],
      mudProgram: [DESIGN.mudProgram[0], { ...DESIGN.mudProgram[0], topFt: 9000 }],
    }),
  );
  expect(problems.map(({ field }) => field)).toEqual([
    'formations[0].porePpg',
    'casings[1].setDepthFt',
    'casings[1].sizeIn',
    'mudProgram[1].topFt',
  ]);
  expect(problems[0].message).toContain('psi/ft');
});
