import fc from 'fast-check';
import { DEMO_DESIGN } from '../../cli/demo/plans';
import { makeNpt, makeReport, makeWell } from '../../tests/support/costs';
import { draftRevision } from '../plans/approval';
import { isSurelyValid } from './quickCheck';
import { definitionOf } from './registry';

const ODD_VALUES = [
  undefined,
  null,
  '',
  ' ',
  '5',
  -1,
  0,
  0.5,
  5,
  1e20,
  NaN,
  true,
  [],
  [null],
  {},
  '2026-02-30',
  'x'.repeat(201),
];

function listPlaces(holder) {
  const nested = Object.values(holder).filter((part) => part && typeof part === 'object');
  return [...[...Object.keys(holder), 'extra'].map((key) => [holder, key]), ...nested.flatMap(listPlaces)];
}

test.each([
  ['well', makeWell()],
  ['dailyCost', makeReport(1, [0, 100], { mud: 5 })],
  ['nptEvent', makeNpt(1, 2)],
  ['wellPlan', draftRevision('plan', 'well', DEMO_DESIGN, 1)],
])('it agrees with yup on a %s with any one value changed', (entity, sound) => {
  const { schema } = definitionOf(entity);
  expect(isSurelyValid(schema, sound)).toBe(true);

  const property = fc.property(fc.nat(), fc.constantFrom(...ODD_VALUES), (place, value) => {
    const record = JSON.parse(JSON.stringify(sound));
    const places = listPlaces(record);
    const [holder, key] = places[place % places.length];
    holder[key] = value;
    expect(isSurelyValid(schema, record)).toBe(schema.isValidSync(record, { strict: true }));
  });
  fc.assert(property, { seed: 1, numRuns: 600 });
});
