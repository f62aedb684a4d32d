import { GALLONS_PER_BBL } from '@domain/alerts/rules';
import { computeHydrostaticPsi } from '@domain/hydraulics';
import { lag } from '@domain/alerts/filters';
import { createRandom } from '@domain/random';
import type { ChannelValues } from '@domain/readings';
import {
  findPumpShare,
  measureConnectionSeconds,
  STEPPED_CONNECTION,
  type ConnectionPlan,
} from './connection';
import { createController, stepController } from './controller';
import { FAULT_NAMES, FAULTS, measureFault, type Fault, type InjectedFaults } from './faults';
import { computeChokeGpm, scaleFriction, stepHydraulics, type Hydraulics } from './hydraulics';
import { createSensors, type SensorOptions } from './sensors';
import { SIMULATED_WELL } from './well';

export interface SimulatorOptions extends SensorOptions {
  seed: number;
  setpointPsi: number;
  /** The mud inside the drill string. The more there is, the more flows back when the pumps slow. */
  stringBbl: number;
  /** What the surface lines hold at the drilling rate and give back when the pumps stop. */
  drainBackBbl: number;
  /** The time constant of that flow. */
  drainBackSeconds: number;
  /** The share of it that comes three times more slowly, so that it has no single time constant. */
  drainBackTail: number;
  /** Each stop's drain-back, and its time constant, stray by up to this share either way. */
  drainBackScatter: number;
  /** The time that returns take from the meter to the pits. What is on its way drains at a stop too. */
  flowLineSeconds: number;
  /** Multiplies the pump rate and every volume of the well, but not an injected fault. */
  scale: number;
}

export interface WellSimulator {
  advance(seconds: number): void;
  /** Reads the instruments. Each call draws fresh noise. */
  sample(): ChannelValues;
  getSetpointPsi(): number;
  setSetpointPsi(psi: number): void;
  getChokePct(): number;
  /** Does nothing while a connection is under way. */
  startConnection(plan?: ConnectionPlan): void;
  isConnecting(): boolean;
  /** `size` is in the fault's unit (see FAULTS). */
  injectFault(fault: Fault, size?: number): void;
  clearFault(fault: Fault): void;
  listFaults(): Fault[];
  /** What really entered the well from the rock so far; negative for losses. */
  getGainedBbl(): number;
}

const DEFAULTS: SimulatorOptions = {
  seed: 1,
  setpointPsi: SIMULATED_WELL.setpointPsi,
  stringBbl: 115,
  drainBackBbl: 0.2,
  drainBackSeconds: 20,
  drainBackTail: 0,
  drainBackScatter: 0,
  flowLineSeconds: 0,
  scale: 1,
  flowNoiseGpm: 1,
  flowBiasPct: 0.2,
  paddleNoisePct: 5,
  paddleZeroPct: 0,
  pitNoiseBbl: 0.1,
};

const STEP_SECONDS = 0.1;
const TAIL_SLOWNESS = 3;
/** An injected influx or loss stops once the bottomhole pressure has moved this far against it. */
const CURE_PSI = 100;
/** Flow for each psi outside the well's own pore and fracture pressures. */
const FORMATION_GPM_PER_PSI = 0.3;

/** A well being drilled under a choke PLC. It has no clock: time passes only in `advance`. */
export function createWellSimulator(overrides: Partial<SimulatorOptions> = {}): WellSimulator {
  const options = { ...DEFAULTS, ...overrides };
  const { drillingRateGpm, annularFrictionPsi, stringFrictionPsi, mudWeightPpg } = SIMULATED_WELL;
  const { stringBbl, scale } = options;
  const randomForStops = createRandom(-options.seed);
  const readSensors = createSensors(options, createRandom(options.seed));
  const controller = createController(options.setpointPsi, drillingRateGpm);
  const well: Hydraulics = {
    standpipePsi: options.setpointPsi + annularFrictionPsi + stringFrictionPsi,
    backPressurePsi: options.setpointPsi,
    bitGpm: drillingRateGpm,
  };
  const faults: InjectedFaults = {};
  let connection: { plan: ConnectionPlan; atSeconds: number } | null = null;
  let now = 0;
  let owedSeconds = 0;
  let depthFt: number = SIMULATED_WELL.depthFt;
  let pitBbl: number = SIMULATED_WELL.pitBbl;
  let pumpGpm: number = drillingRateGpm;
  let returnsGpm: number = drillingRateGpm;
  let pitInGpm: number = drillingRateGpm;
  let drain = { bbl: options.drainBackBbl, seconds: options.drainBackSeconds };
  let drainedBbl = 0;
  let tailBbl = 0;
  let gainedBbl = 0;

  const sizeOf = (fault: Fault): number =>
    measureFault(faults, fault, now) / (FAULTS[fault].unit === 'gpm' ? scale : 1);
  const stray = (value: number): number =>
    value * (1 + options.drainBackScatter * (2 * randomForStops() - 1));

  function findBottomholePsi(): number {
    const frictionPsi = scaleFriction(annularFrictionPsi + sizeOf('packOff'), well.bitGpm);
    return computeHydrostaticPsi(mudWeightPpg, depthFt) + frictionPsi + well.backPressurePsi;
  }

  function findFormationGpm(): number {
    const psi = findBottomholePsi();
    const underPsi = Math.max(0, computeHydrostaticPsi(SIMULATED_WELL.porePpg, depthFt) - psi);
    const overPsi = Math.max(0, psi - computeHydrostaticPsi(SIMULATED_WELL.fracturePpg, depthFt));
    let gpm = (underPsi - overPsi) * FORMATION_GPM_PER_PSI;
    const { influx, loss } = faults;
    if (influx) gpm += sizeOf('influx') * Math.max(0, 1 - (psi - influx.bottomholePsi) / CURE_PSI);
    if (loss) gpm -= sizeOf('loss') * Math.max(0, 1 + (psi - loss.bottomholePsi) / CURE_PSI);
    return gpm;
  }

  function findChokeGpm(): number {
    const opening = controller.opening * (1 - sizeOf('pluggedChoke') / 100) + sizeOf('washedOutChoke') / 100;
    return computeChokeGpm(opening, well.backPressurePsi);
  }

  function step(): void {
    now += STEP_SECONDS;
    if (connection && now - connection.atSeconds >= measureConnectionSeconds(connection.plan))
      connection = null;
    pumpGpm = drillingRateGpm * (connection ? findPumpShare(connection.plan, now - connection.atSeconds) : 1);

    const chokeGpm = findChokeGpm();
    const formationGpm = findFormationGpm();
    const frictionPsi = annularFrictionPsi + stringFrictionPsi + sizeOf('packOff') - sizeOf('stringWashout');
    stepHydraulics(well, { pumpGpm, chokeGpm, formationGpm, frictionPsi, stringBbl }, STEP_SECONDS);
    stepController(controller, well, STEP_SECONDS);

    const bblPerGpm = STEP_SECONDS / 60 / GALLONS_PER_BBL;
    const emptiedBbl = drain.bbl * (1 - pumpGpm / drillingRateGpm);
    tailBbl = lag(tailBbl, emptiedBbl * options.drainBackTail, STEP_SECONDS, TAIL_SLOWNESS * drain.seconds);
    const surplusBbl = emptiedBbl * (1 - options.drainBackTail) + tailBbl - drainedBbl;
    const drainGpm = (surplusBbl * GALLONS_PER_BBL * 60) / drain.seconds;
    returnsGpm = Math.max(0, chokeGpm + drainGpm);
    drainedBbl += (returnsGpm - chokeGpm) * bblPerGpm;
    pitInGpm = lag(pitInGpm, returnsGpm, STEP_SECONDS, options.flowLineSeconds);
    pitBbl += (pitInGpm - pumpGpm + sizeOf('pitTransfer')) * bblPerGpm * scale;
    gainedBbl += formationGpm * bblPerGpm * scale;
    if (!connection) depthFt += (SIMULATED_WELL.penetrationFtPerHour * STEP_SECONDS) / 3600;
  }

  const getChokePct = (): number => controller.opening * 100;

  return {
    advance(seconds) {
      owedSeconds += seconds;
      const steps = Math.round(owedSeconds / STEP_SECONDS);
      owedSeconds -= steps * STEP_SECONDS;
      for (let done = 0; done < steps; done++) step();
    },
    sample() {
      const flows = { pumpGpm: pumpGpm * scale, returnsGpm: returnsGpm * scale };
      return readSensors({ ...well, ...flows, depthFt, chokePct: getChokePct(), pitBbl }, faults);
    },
    getSetpointPsi: () => controller.setpointPsi,
    setSetpointPsi(psi) {
      controller.setpointPsi = psi;
    },
    getChokePct,
    startConnection(plan = STEPPED_CONNECTION) {
      if (connection) return;
      connection = { plan, atSeconds: now };
      drain = { bbl: stray(options.drainBackBbl), seconds: stray(options.drainBackSeconds) };
    },
    isConnecting: () => connection !== null,
    injectFault(fault, size = FAULTS[fault].size) {
      faults[fault] = { size, atSeconds: now, bottomholePsi: findBottomholePsi() };
    },
    clearFault(fault) {
      delete faults[fault];
    },
    listFaults: () => FAULT_NAMES.filter((fault) => faults[fault]),
    getGainedBbl: () => gainedBbl,
  };
}
