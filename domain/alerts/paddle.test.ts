import { learnStops } from '../../tests/support/paddleRig';
import { listRules } from '../../tests/support/keptEngine';

const OPEN = () => 0;
const KICK_GPM = 25;

describe('a kick that a paddle and the pits have found', () => {
  let rig;
  beforeEach(() => {
    rig = learnStops(OPEN);
    expect(listRules(rig.stop(OPEN, KICK_GPM), 'raised')).toEqual(['influx', 'pitGain']);
  });

  test('stands while the pipe moves, and sounds again once it is still', () => {
    expect(listRules(rig.run(180, 0, OPEN, KICK_GPM, 90), 'cleared')).toEqual([]);
    expect(listRules(rig.stop(OPEN, KICK_GPM), 'renewed')).toContain('influx');
  });

  test('stands through a restart of the server', () => {
    rig.restartServer();
    expect(listRules(rig.stop(OPEN, KICK_GPM), 'cleared')).toEqual([]);
  });

  test('stands when the pumps start again', () => {
    const events = rig.run(900, 500, () => 2500, KICK_GPM);
    expect(listRules(events, 'cleared')).toEqual([]);
  });

  test('clears once the well is static', () => {
    expect(listRules(rig.run(360, 0, OPEN), 'cleared')).toEqual(['influx', 'pitGain']);
  });
});

test.each([450, 400, 320])(
  'a loss stands when the pumps slow to %d gpm, until the pits stop falling',
  (gpm) => {
    const rig = learnStops(OPEN);
    const pump = (rateGpm, lostGpm) => rig.run(600, rateGpm, () => (rateGpm / 10) ** 2, -lostGpm);
    expect(pump(500, 60).map(({ rule }) => rule)).toContain('loss');
    expect(listRules(pump(gpm, 60), 'cleared')).toEqual([]);
    expect(listRules(pump(gpm, 0), 'cleared')).toEqual(['loss']);
  },
);

test('a paddle that learned its level during a kick does not pass the pit gain off as a transfer', () => {
  const events = learnStops(OPEN, 0).run(1500, 200, () => 400, 45);
  expect(events.find(({ rule }) => rule === 'pitGain').bbl).toBeLessThan(10);
});

test("a small influx at a well's first stop is not taken for the paddle's zero", () => {
  expect(learnStops(OPEN, 0).stop(OPEN, 0)).toEqual([]);
  const [first] = learnStops(OPEN, 0).stop(OPEN, KICK_GPM);
  expect(first.rule).toBe('influx');
  expect(first.bbl).toBeLessThan(4.5);
});

test('a paddle that rests above 0 takes no transfer for a flow after a restart of the server', () => {
  const rig = learnStops(OPEN, 4, 3);
  rig.restartServer();
  expect(listRules(rig.run(900, 0, OPEN, 0, 0, 30), 'raised')).not.toContain('influx');
});
