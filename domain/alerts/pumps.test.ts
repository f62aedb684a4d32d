import { learnStops } from '../../tests/support/paddleRig';

const TRAPPED = () => 800;
const OPEN = () => 0;
const LEAKING = (second) => 800 * Math.exp(-second / 600);
const WAVERING = (second) => 105 + 8 * Math.sin(second ** 2);
const bledAt = (bledSecond) => (second) => (second < bledSecond ? 800 : 0);

describe('pressure left in a stopped string', () => {
  test.each([
    ['none', OPEN],
    ['held', TRAPPED],
    ['leaking', LEAKING],
    ['bled off', bledAt(150)],
  ])('does not change the baseline: %s', (_, psiAt) => {
    expect(learnStops(psiAt).getStatus().baselineBbl).toBeCloseTo(8.4, 0);
  });

  test('raises nothing on a well whose earlier stops left none', () => {
    expect(learnStops(OPEN).stop(TRAPPED, 0)).toEqual([]);
  });

  test.each([
    ['is absent this time', OPEN],
    ['leaks away', LEAKING],
    ['wavers around the least that passes for pumping', WAVERING],
    ['is bled off early', bledAt(150)],
    ['is bled off once the alert stands', bledAt(400)],
  ])('neither delays nor clears an influx when it %s', (_, psiAt) => {
    expect(learnStops(TRAPPED).stop(psiAt, 0)).toEqual([]);
    const events = learnStops(TRAPPED).stop(psiAt, 25);
    expect(events.find(({ rule }) => rule === 'influx').bbl).toBeLessThan(4.5);
    expect(events.find(({ rule }) => rule === 'pitGain').bbl).toBeLessThan(7);
    expect(events.filter(({ type }) => type === 'cleared')).toEqual([]);
  });
});
