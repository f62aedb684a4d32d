import fc from 'fast-check';
import { mean, standardDeviation } from 'simple-statistics';
import { createRollingWindow, SCORE_WINDOW_MS, scoreValue } from './zScore';

test('the band equals a direct calculation over the last ten minutes', () => {
  const step = fc.record({
    gapMs: fc.integer({ min: 1, max: 90_000 }),
    psi: fc.integer({ min: 9000, max: 9100 }),
  });
  const property = fc.property(fc.array(step, { minLength: 40, maxLength: 200 }), (steps) => {
    const window = createRollingWindow();
    const seen = [];
    let time = 0;
    for (const { gapMs, psi } of steps) {
      time += gapMs;
      const values = seen.filter((row) => row.time >= time - SCORE_WINDOW_MS).map((row) => row.psi);
      const band = window.bandAt(time);
      expect(band === null).toBe(values.length < 6);
      if (band) {
        expect(band.mean).toBeCloseTo(mean(values), 6);
        expect(band.deviation).toBeCloseTo(standardDeviation(values), 4);
      }
      window.add(time, psi);
      seen.push({ time, psi });
    }
  });
  fc.assert(property, { seed: 6, numRuns: 25 });
});

test('the score counts deviations either way, also on a flat trace', () => {
  expect(scoreValue(70, { mean: 100, deviation: 10 })).toBe(3);
  expect(scoreValue(100, { mean: 100, deviation: 0 })).toBe(0);
  expect(scoreValue(101, { mean: 100, deviation: 0 })).toBe(Infinity);
});
