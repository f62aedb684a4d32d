import { formatNumber, parseInches, parseNumber } from './numbers';

test.each([
  ['40,000', 40_000],
  [' 1 500 ', 1500],
  ['1\u00a0500.25', 1500.25],
  ['.5', 0.5],
  ['−3', -3],
  ['-0', 0],
])('%j is %d', (text, value) => expect(parseNumber(text)).toEqual({ value }));

test.each(['12,5', '0,500', '1.234,5'])('%j is refused for its decimal comma', (text) =>
  expect(parseNumber(text).error).toContain('decimal comma'),
);

test.each(['', '1 2', '1e3', '0x10', 'Infinity', '1.2.3', '4,00,000', '--1'])('%j is refused', (text) =>
  expect(parseNumber(text).error).toBeDefined(),
);

test.each(['12 1/4', '12-1/4', '12.25"', '12 1/4 in'])('%j is 12.25 inches', (text) =>
  expect(parseInches(text)).toEqual({ value: 12.25 }),
);

test('a fraction run into its whole number is refused', () => {
  expect(parseInches('121/4').error).toContain('needs a space');
});

test('a missing value is a dash, and zero has no sign', () => {
  expect([null, 1 / 0, -0.2, 0, 1676.5].map((value) => formatNumber(value))).toEqual([
    '—',
    '—',
    '0',
    '0',
    '1,677',
  ]);
});
