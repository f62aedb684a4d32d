import { GALLONS_PER_BBL } from '@domain/alerts/rules';
import { computeHydrostaticPsi } from '@domain/hydraulics';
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
  flowNoiseGpm: 1,
  flowBiasPct: 0.2,
  paddleNoisePct: 5,
  pitNoiseBbl: 0.1,
};

const STEP_SECONDS = 0.1;
/** An injected influx or loss stops once the bottomhole pressure has moved this far against it. */
const CURE_PSI = 100;
/** Flow for each psi outside the well's own pore and fracture pressures. */
const FORMATION_GPM_PER_PSI = 0.3;

/** A well being drilled under a choke PLC. It has no clock: time passes only in `advance`. */
export function createWellSimulator(overrides: Partial<SimulatorOptions> = {}): WellSimulator {
  const options = { ...DEFAULTS, ...overrides };
  const { drillingRateGpm, annularFrictionPsi, stringFrictionPsi, mudWeightPpg } = SIMULATED_WELL;
  const { stringBbl } = options;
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
  let linesBbl = options.drainBackBbl;
  let gainedBbl = 0;

  const sizeOf = (fault: Fault): number => measureFault(faults, fault, now);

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
    const surplusBbl = linesBbl - (options.drainBackBbl * pumpGpm) / drillingRateGpm;
    const drainGpm = (surplusBbl * GALLONS_PER_BBL * 60) / options.drainBackSeconds;
    returnsGpm = Math.max(0, chokeGpm + drainGpm);
    linesBbl += (chokeGpm - returnsGpm) * bblPerGpm;
    pitBbl += (returnsGpm - pumpGpm + sizeOf('pitTransfer')) * bblPerGpm;
    gainedBbl += formationGpm * bblPerGpm;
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
    sample: () =>
      readSensors({ ...well, depthFt, pumpGpm, returnsGpm, chokePct: getChokePct(), pitBbl }, faults),
    getSetpointPsi: () => controller.setpointPsi,
    setSetpointPsi(psi) {
      controller.setpointPsi = psi;
    },
    getChokePct,
    startConnection(plan = STEPPED_CONNECTION) {
      connection ??= { plan, atSeconds: now };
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
