import { createWellSimulator, RAMPED_CONNECTION, SIMULATED_WELL } from '.';

const PERFECT = { flowNoiseGpm: 0, flowBiasPct: 0, pitNoiseBbl: 0 };

function record(well, seconds) {
  return Array.from({ length: seconds }, () => {
    well.advance(1);
    return well.sample();
  });
}

test('one seed gives one history, and another seed another', () => {
  const run = (seed) => record(createWellSimulator({ seed }), 20);
  expect(run(7)).toEqual(run(7));
  expect(run(7)).not.toEqual(run(8));
});

test('a new setpoint closes the choke and raises both pressures', () => {
  const well = createWellSimulator();
  const before = well.sample();
  well.setSetpointPsi(420);
  well.advance(60);
  const after = well.sample();
  expect(Math.abs(after.sbpPsi - 420)).toBeLessThan(6);
  expect(after.chokePct).toBeLessThan(before.chokePct - 4);
  expect(after.sppPsi - before.sppPsi).toBeGreaterThan(80);
});

test('back pressure replaces friction through a connection, below the maximum', () => {
  const well = createWellSimulator();
  well.startConnection();
  const samples = record(well, 480);
  const peakPsi = Math.max(...samples.map((sample) => sample.sbpPsi));
  expect(peakPsi).toBeGreaterThan(530);
  expect(peakPsi).toBeLessThan(SIMULATED_WELL.maxSurfacePsi);
  expect(samples.some((sample) => sample.flowInGpm === 0)).toBe(true);
  expect(well.isConnecting()).toBe(false);
  expect(well.getGainedBbl()).toBe(0);
});

test('the pits rise at a pump stop and give it all back', () => {
  const well = createWellSimulator({ ...PERFECT, drainBackBbl: 5 });
  well.startConnection(RAMPED_CONNECTION);
  well.advance(280);
  expect(well.sample().pitBbl - SIMULATED_WELL.pitBbl).toBeGreaterThan(5);
  well.advance(600);
  expect(well.sample().pitBbl).toBeCloseTo(SIMULATED_WELL.pitBbl, 1);
});

test('an influx shows in the returns and stops under 100 psi more back pressure', () => {
  const well = createWellSimulator(PERFECT);
  well.injectFault('influx', 42);
  well.advance(120);
  expect(well.sample().flowOutGpm).toBeCloseTo(542, -1);
  expect(well.getGainedBbl()).toBeCloseTo(2, 0);
  well.setSetpointPsi(425);
  well.advance(120);
  expect(well.sample().flowOutGpm).toBeCloseTo(500, 0);
});

test.each([
  ['pluggedChoke', (sample) => sample.chokePct === 100 && sample.sbpPsi > 650],
  ['washedOutChoke', (sample) => sample.chokePct === 0 && sample.sbpPsi < 250],
  ['stringWashout', (sample) => sample.sppPsi < 2700],
  ['packOff', (sample) => sample.sppPsi > 3100],
  ['loss', (sample) => sample.flowOutGpm < 470],
  ['missingFlowOut', (sample) => sample.flowOutGpm === null],
  ['copiedFlowOut', (sample) => sample.flowOutGpm === sample.flowInGpm],
])('%s shows in the readings until it is cleared', (fault, shows) => {
  const well = createWellSimulator();
  well.injectFault(fault);
  well.advance(120);
  expect(shows(well.sample())).toBe(true);
  well.clearFault(fault);
  well.advance(180);
  expect(shows(well.sample())).toBe(false);
});
