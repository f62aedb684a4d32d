import { explainAlert } from '@domain/alerts/explain';
import { LOOK_AHEAD_MS, LOOK_BACK_MS } from '@domain/alerts/symptoms';
import {
  catchInfluxAtStop,
  catchOnPaddle,
  catchSteadyFlow,
  drawVariedWell,
  PADDLE_ONLY,
  startRoughTrial,
  startTrial,
} from '../../bench/alerts/scenarios';

const SEEDS = [1, 2, 3];
const criticals = (events) => events.filter(({ severity }) => severity === 'critical');

function stopWithInflux(trial, gpm) {
  trial.run(600);
  const plan = trial.planConnection();
  trial.well.startConnection(plan);
  const events = trial.run(plan.stepSeconds);
  trial.well.injectFault('influx', gpm);
  events.push(...trial.run(plan.stoppedSeconds));
  trial.well.clearFault('influx');
  return [...events, ...trial.connect()];
}

test.each([true, false])(
  'the demo well is quiet through connections and setpoints (PLC known: %s)',
  (hasPlc) => {
    const trial = startTrial({ periodSeconds: 1, hasPlc });
    trial.run(30);
    trial.connect();
    for (const psi of [345, 420, 220, 600, 320]) {
      trial.run(200);
      trial.well.setSetpointPsi(psi);
    }
    trial.run(200);
    trial.connect();
    trial.run(600);
    expect(trial.events).toEqual([]);
  },
);

test.each(SEEDS)('influxes and losses are caught within their volumes (seed %i)', (seed) => {
  expect(catchSteadyFlow(seed, 'influx').bbl).toBeLessThan(1);
  expect(catchSteadyFlow(seed, 'loss').bbl).toBeLessThan(1);
  expect(catchInfluxAtStop(seed, 3).bbl).toBeLessThan(1.5);
  expect(catchOnPaddle(seed).bbl).toBeLessThan(6);
});

test.each([
  ['meters', {}],
  ['meters at 30 s', { periodSeconds: 30 }],
  ['a paddle, pits and standpipe', { channels: PADDLE_ONLY }],
  ['a paddle and pits alone', { channels: ['flowOutPct', 'pitBbl'] }],
])('with %s, connections raise nothing critical and a kick does', (_, options) => {
  const trial = startRoughTrial(4, options);
  expect(criticals(trial.drillStands(5))).toEqual([]);
  trial.run(900);
  trial.well.injectFault('influx', 60);
  expect(criticals(trial.run(400))).not.toEqual([]);
});

test('without flow in, pressure trapped in the string is a pump stop, and an influx there is caught', () => {
  const trial = startRoughTrial(1, { channels: PADDLE_ONLY });
  expect(trial.drillStands(3)).toEqual([]);
  trial.run(600);
  trial.well.startConnection({ ...trial.planConnection(), stoppedSeconds: 600 });
  trial.run(300);
  expect(trial.readings.at(-1).sppPsi).toBeGreaterThan(400);
  expect(trial.engine.getStatus()).toMatchObject({ pumps: 'stopped', stopCount: 4 });
  expect(catchInfluxAtStop(1, 3, { channels: PADDLE_ONLY }).bbl).toBeLessThan(6);
});

test.each([
  ['meters', { scale: 1.75, drainBackBbl: 5, drainBackSeconds: 30 }],
  ['a paddle and pits', { ...drawVariedWell(7), channels: PADDLE_ONLY }],
])("a large well's first stops raise nothing critical with %s", (_, options) => {
  expect(criticals(startRoughTrial(7, options).drillStands(5))).toEqual([]);
});

describe('the flow-back baseline', () => {
  test('never learns an influx that comes at every stop', () => {
    const trial = startRoughTrial(5);
    for (let stop = 0; stop < 6; stop++) expect(criticals(stopWithInflux(trial, 20))).not.toEqual([]);
    expect(trial.engine.getStatus().baselineBbl).toBeNull();
  });

  test('never follows an influx that grows a little at each stop', () => {
    const trial = startRoughTrial(6);
    trial.drillStands(3);
    const { baselineBbl } = trial.engine.getStatus();
    const alerted = [1, 2, 4, 6, 8, 10, 12, 14, 16].map(
      (gpm) => criticals(stopWithInflux(trial, gpm)).length > 0,
    );
    expect(alerted.slice(-3)).toEqual([true, true, true]);
    expect(trial.engine.getStatus().baselineBbl).toBeLessThanOrEqual(baselineBbl + 0.05);
  });

  test('rises only when an operator accepts the larger stops', () => {
    const before = startRoughTrial(7, { drainBackBbl: 2 });
    before.drillStands(3);
    const trial = startRoughTrial(7, {
      drainBackBbl: 4,
      memory: before.engine.getMemory(),
      startsAt: before.readings.at(-1).time,
    });
    for (let stop = 0; stop < 5; stop++) expect(criticals(trial.drillStands(1, 900))).not.toEqual([]);
    expect(trial.engine.getStatus().proposedBbl).toBeGreaterThan(3.5);
    trial.engine.acceptBaseline();
    expect(criticals(trial.drillStands(2, 900))).toEqual([]);
    expect(trial.engine.getStatus().proposedBbl).toBeNull();
  });

  test.each([
    [
      'mud weight',
      (trial) =>
        trial.engine.configure({
          inputs: { mudWeightPpg: 12, tvdFt: null, frictionPsi: null, frictionFlowGpm: null },
        }),
    ],
    ['hole section', (trial) => trial.engine.configure({ sectionTopsFt: [0, 11_240] })],
  ])('resets with the %s', (_, change) => {
    const trial = startRoughTrial(8, {
      channels: ['depthFt', 'sppPsi', 'sbpPsi', 'flowInGpm', 'flowOutGpm'],
    });
    trial.engine.configure({
      sectionTopsFt: [0],
      inputs: { mudWeightPpg: 11.1, tvdFt: null, frictionPsi: null, frictionFlowGpm: null },
    });
    trial.drillStands(3);
    expect(trial.engine.getStatus().baselineBbl).toBeGreaterThan(1);
    change(trial);
    trial.run(900);
    expect(trial.engine.getStatus()).toMatchObject({ baselineBbl: null, stopCount: 0 });
  });
});

function explainFirst(trial, [alert]) {
  const around = trial.readings.filter(
    ({ time }) => time >= alert.time - LOOK_BACK_MS && time <= alert.time + LOOK_AHEAD_MS,
  );
  return explainAlert(alert, around);
}

test.each([
  ['influx', 'Influx'],
  ['loss', 'Losses'],
  ['pluggedChoke', 'Plugged choke'],
  ['washedOutChoke', 'Washed-out choke'],
  ['stringWashout', 'String washout'],
  ['packOff', 'Pack-off or plugged nozzle'],
  ['pitTransfer', 'Mud transfer'],
  ['frozenFlowOut', 'Sensor fault'],
  ['missingFlowOut', 'Sensor fault'],
  ['copiedFlowOut', 'Sensor fault'],
])('%s raises an alert that ranks "%s" first and proposes no setpoint', (fault, title) => {
  const trial = startRoughTrial(9);
  trial.run(900);
  trial.well.injectFault(fault);
  const explanation = explainFirst(trial, trial.run(240));
  expect(explanation.causes[0].title).toBe(title);
  expect(explanation.observations).not.toEqual([]);
  expect(JSON.stringify(explanation)).not.toMatch(/setpoint/i);
});

test.each([
  ['meters', {}],
  ['a paddle and pits', { channels: PADDLE_ONLY }],
])('with %s, a small kick is explained as an influx, while drilling and at a stop', (_, options) => {
  for (const seed of [1, 2, 4, 5]) {
    const trial = startRoughTrial(seed, { ...drawVariedWell(seed), ...options });
    trial.drillStands(seed < 3 ? 0 : 1);
    trial.run(900);
    if (seed % 2) trial.well.startConnection({ ...trial.planConnection(), stoppedSeconds: 1500 });
    trial.well.injectFault('influx', 30);
    expect(explainFirst(trial, criticals(trial.run(1200))).causes[0].title).toBe('Influx');
  }
});

test('a frozen meter hides no kick, and the explanation names it', () => {
  const trial = startRoughTrial(10);
  trial.run(900);
  trial.well.injectFault('frozenFlowOut');
  trial.run(200);
  trial.well.injectFault('influx', 60);
  const titles = explainFirst(trial, criticals(trial.run(400))).causes.map(({ title }) => title);
  expect(titles[0]).toBe('Influx');
  expect(titles).toContain('Sensor fault');
});
