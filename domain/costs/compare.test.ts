import { makeLedger, makeNpt, makeReport, makeWell } from '../../tests/support/costs';
import { canCompare, compareWells } from './compare';

function drilled(name, { cost = 1000, footage = 100, npt = 1, ...well } = {}) {
  return makeLedger({
    well: makeWell({ id: name, name, afeTotal: 2000, ...well }),
    reports: [makeReport(1, [0, footage], { rigRate: cost })],
    nptEvents: [makeNpt(1, npt)],
  });
}

function listWinners({ rankings }) {
  return Object.fromEntries(
    rankings.map(({ metric, winners }) => [metric.key, winners.map(({ name }) => name).join('')]),
  );
}

test('a comparison takes two or three wells', () => {
  expect([0, 1, 2, 3, 4].map(canCompare)).toEqual([false, false, true, true, false]);
  expect(() => compareWells([drilled('A')])).toThrow('Pick 2 or 3 wells');
});

test('the lowest value wins, except for footage per day, and tied wells share a win', () => {
  const comparison = compareWells([
    drilled('A', { cost: 900 }),
    drilled('B', { footage: 500 }),
    drilled('C', { npt: 5 }),
  ]);
  expect(listWinners(comparison)).toEqual({
    totalCost: 'A',
    costPerFt: 'B',
    variancePct: 'A',
    nptPct: 'AB',
    averageDailyCost: 'A',
    footagePerDayFt: 'B',
  });
  expect([comparison.winner.name, comparison.winnerWins]).toEqual(['A', 4]);
});

test('a tie in wins goes to the lower variance, and then by name', () => {
  const cheap = drilled('A', { cost: 900, npt: 0.5 });
  const fast = drilled('B', { footage: 500, afeTotal: 9000 });
  expect(compareWells([cheap, fast])).toMatchObject({ winner: { name: 'B' }, winnerWins: 3 });
  expect(compareWells([drilled('Z'), drilled('M')]).winner.name).toBe('M');
});

test('a well with no reports wins nothing', () => {
  const empty = makeLedger({ well: makeWell({ id: 'A', name: 'A' }) });
  expect(new Set(Object.values(listWinners(compareWells([empty, drilled('B')]))))).toEqual(new Set(['B']));
});

test('money is not ranked across currencies', () => {
  const comparison = compareWells([
    drilled('A', { cost: 1 }),
    drilled('B', { currency: 'NOK', footage: 200 }),
  ]);
  expect(listWinners(comparison)).toMatchObject({
    totalCost: '',
    costPerFt: '',
    averageDailyCost: '',
    variancePct: 'A',
  });
});
