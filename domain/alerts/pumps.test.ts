import { createReading } from '../readings';
import { createAlertEngine } from './engine';
import { lag } from './filters';

const TRAPPED = () => 800;
const OPEN = () => 0;
const LEAKING = (second) => 800 * Math.exp(-second / 600);
const bledAt = (bledSecond) => (second) => (second < bledSecond ? 800 : 0);

/** A rig with standpipe pressure, a paddle and pits, whose four stops have each drained 8.4 bbl. */
function learnStops(leftPsiAt) {
  const engine = createAlertEngine();
  let [time, returnsGpm, pitBbl] = [0, 500, 800];

  /** Returns the critical events, each with the volume that had flowed by then. */
  function run(seconds, gpm, psiAt, influxGpm = 0) {
    const events = [];
    for (let second = 0; second < seconds; second += 5) {
      time += 5000;
      returnsGpm = lag(returnsGpm, gpm + influxGpm, 5, 45);
      pitBbl += ((returnsGpm - gpm) * 5) / 60 / 42;
      const noise = Math.sin(time) / 20;
      const values = { sppPsi: psiAt(second) + noise, flowOutPct: returnsGpm / 10 + noise, pitBbl };
      for (const event of engine.push(createReading('well', time, values)))
        if (event.severity === 'critical') events.push({ ...event, bbl: (influxGpm * second) / 60 / 42 });
    }
    return events;
  }

  const drill = () => run(900, 500, () => 2500);
  for (let count = 0; count < 4; count++) {
    drill();
    run(400, 0, leftPsiAt);
  }
  drill();
  return { engine, stop: (psiAt, influxGpm) => run(1500, 0, psiAt, influxGpm) };
}

describe('pressure left in a stopped string', () => {
  test.each([
    ['none', OPEN],
    ['held', TRAPPED],
    ['leaking', LEAKING],
    ['bled off', bledAt(150)],
  ])('does not change the baseline: %s', (_, psiAt) => {
    expect(learnStops(psiAt).engine.getStatus().baselineBbl).toBeCloseTo(8.4, 0);
  });

  test('raises nothing on a well whose earlier stops left none', () => {
    expect(learnStops(OPEN).stop(TRAPPED, 0)).toEqual([]);
  });

  test.each([
    ['is absent this time', OPEN],
    ['leaks away', LEAKING],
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
