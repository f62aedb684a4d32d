import { addDays, dateIn, daysBetween, isPlainDate } from './dates';

test('only real days in the one form are plain dates', () => {
  expect(['2024-02-29', '2026-02-30', '2026-2-3', '2026-02-03T00:00', ''].filter(isPlainDate)).toEqual([
    '2024-02-29',
  ]);
});

test("an instant falls on its zone's day", () => {
  const time = Date.parse('2027-01-01T05:30:00Z');
  expect([dateIn(time, 'America/Chicago'), dateIn(time, 'UTC')]).toEqual(['2026-12-31', '2027-01-01']);
});

test('days are counted across a clock change', () => {
  expect(addDays('2026-03-07', 2)).toBe('2026-03-09');
  expect(daysBetween('2026-03-07', '2026-03-09')).toBe(2);
});
