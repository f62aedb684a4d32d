import { toMinorUnits } from './money';

test.each([
  ['USD', 100],
  ['JPY', 1],
  ['KWD', 1000],
  ['IQD', 1000],
  ['IDR', 100],
  ['COP', 100],
  ['CLF', 10_000],
])("one %s is ISO 4217's %i minor units, whatever the engine's Intl says", (currency, minorUnits) => {
  expect(toMinorUnits(1, currency)).toBe(minorUnits);
});
