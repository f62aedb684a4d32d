import { startMeteredRig } from '../../tests/support/meteredRig';
import { listRules } from '../../tests/support/keptEngine';

const METERS_ONLY = { lacks: { pitBbl: null, flowOutPct: null } };

function expectToStand(rig, rule, before, after) {
  expect(rig.run(600, before).map((event) => event.rule)).toContain(rule);
  expect(listRules(rig.run(400, { ...before, ...after }), 'cleared')).not.toContain(rule);
  expect(listRules(rig.run(900), 'cleared')).toContain(rule);
}

test.each([
  ['influx', 'the pumps start', { gpm: 0, influxGpm: 8 }, { gpm: 500 }],
  ['influx', 'the pumps speed up', { influxGpm: 8 }, { gpm: 800 }],
  ['influx', 'pipe is pulled', { influxGpm: 30 }, { lowerFtPerMinAt: () => -60 }],
  ['loss', 'pipe is run in', { influxGpm: -40 }, { lowerFtPerMinAt: () => 60 }],
])('a metered %s stands when %s, until the well is static', (rule, _, before, after) => {
  expectToStand(startMeteredRig(METERS_ONLY), rule, before, after);
});

const copyFlowIn = ({ flowInGpm }) => ({ flowOutGpm: flowInGpm });
const readNothingOut = () => ({ flowOutGpm: 0 });

test.each([
  ['influx', 'copies flow in', { influxGpm: 30 }, { misread: copyFlowIn }],
  ['loss', 'copies flow in', { influxGpm: -40 }, { misread: copyFlowIn }],
  ['influx', 'is frozen', { influxGpm: 30 }, { gpm: 600, misread: () => ({ flowOutGpm: 530 }) }],
])('a metered %s stands while flow out %s', (rule, _, before, after) => {
  expectToStand(startMeteredRig(METERS_ONLY), rule, before, after);
});

test.each([
  ['flow out is bypassed at a stop', { gpm: 0, influxGpm: 30 }, { misread: readNothingOut }],
  ['flow in sticks as the pumps slow', { influxGpm: 30 }, { gpm: 400, misread: () => ({ flowInGpm: 500 }) }],
])('rising pits keep an influx standing when %s', (_, before, after) => {
  expectToStand(startMeteredRig({ lacks: { flowOutPct: null } }), 'influx', before, after);
});

test('a paddle and the pits raise an influx that goes past the meter with the pumps off', () => {
  const rig = startMeteredRig();
  rig.run(600, { gpm: 0 });
  const events = rig.run(600, { gpm: 0, influxGpm: 30, misread: readNothingOut });
  expect(events.find(({ rule }) => rule === 'influx').bbl).toBeLessThan(4.5);
});

test('a new mud weight that shows during flow-back raises nothing, and hides no kick', () => {
  const stop = (influxGpm) => {
    const rig = startMeteredRig();
    const misread = () => ({ mudWeightPpg: 12 });
    rig.run(90, { misread });
    return listRules(rig.run(600, { gpm: 0, influxGpm, misread }), 'raised');
  };
  expect(stop(0)).toEqual([]);
  expect(stop(8)).toEqual(['influx']);
});

describe.each([0, 4])('pumps that swing between two rates, after %i stops,', (stops) => {
  function swing(influxGpm) {
    const rig = startMeteredRig({ stops });
    const rates = Array.from({ length: 10 }, (_, index) => (index % 2 ? 500 : 400));
    return { rig, events: rates.flatMap((gpm) => rig.run(25, { gpm, influxGpm })) };
  }

  test('raise nothing, nor does a stop straight afterwards', () => {
    const { rig, events } = swing(0);
    expect([...events, ...rig.run(400, { gpm: 0 })]).toEqual([]);
  });

  test('hide neither an influx nor a loss', () => {
    expect(swing(30).events.map(({ rule }) => rule)).toContain('influx');
    expect(swing(-40).events.map(({ rule }) => rule)).toContain('loss');
  });
});

test.each([
  ['influx', 'a trip out', 45, () => ({ lowerFtPerMinAt: (second) => (second < 80 ? -40 : 0) })],
  ['loss', 'a trip in', -60, () => ({ lowerFtPerMinAt: (second) => (second < 80 ? 40 : 0) })],
  ['influx', 'frequent pump changes', 30, (index) => ({ gpm: index % 2 ? 500 : 480 })],
])('a second %s sounds during %s, while the first still stands', (rule, _, influxGpm, stageAt) => {
  const rig = startMeteredRig(METERS_ONLY);
  const work = (stages, influxGpm) =>
    Array.from({ length: stages }, (_, index) => rig.run(120, { ...stageAt(index), influxGpm })).flat();

  expect(work(6, influxGpm).map((event) => event.rule)).toContain(rule);
  expect(listRules(work(10, 0), 'cleared')).not.toContain(rule);
  expect(listRules(work(2, influxGpm), 'renewed')).toContain(rule);
});
