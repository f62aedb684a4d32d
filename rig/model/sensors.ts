import { drawNormal, type Random } from '@domain/random';
import type { ChannelValues } from '@domain/readings';
import type { InjectedFaults } from './faults';
import { SIMULATED_WELL } from './well';

/** Noise figures are standard deviations. */
export interface SensorOptions {
  flowNoiseGpm: number;
  /** How much too high the flow-out meter reads. */
  flowBiasPct: number;
  /** As a share of the flow. */
  paddleNoisePct: number;
  /** What the paddle reads with no flow. */
  paddleZeroPct: number;
  pitNoiseBbl: number;
}

/** What a perfect set of instruments would show. */
export interface TrueValues {
  depthFt: number;
  standpipePsi: number;
  backPressurePsi: number;
  pumpGpm: number;
  returnsGpm: number;
  chokePct: number;
  pitBbl: number;
}

const STANDPIPE_NOISE_PSI = 5;
const BACK_PRESSURE_NOISE_PSI = 1.5;
/** Flow in is counted from pump strokes, which is steadier than a meter. */
const STROKE_NOISE_GPM = 0.5;
const PADDLE_PCT_PER_GPM = 0.08;
const WILD_FACTOR = 1.5;

function round(value: number): number {
  return Math.round(value * 100) / 100;
}

export function createSensors(
  options: SensorOptions,
  random: Random,
): (truth: TrueValues, faults: InjectedFaults) => ChannelValues {
  let lastFlowOutGpm: number | null = null;

  const measure = (value: number, noise: number): number =>
    round(Math.max(0, value + drawNormal(random) * noise));

  function measureFlowOut(returnsGpm: number, flowInGpm: number, faults: InjectedFaults): number | null {
    if (faults.missingFlowOut) return null;
    if (faults.copiedFlowOut) return flowInGpm;
    if (!faults.frozenFlowOut || lastFlowOutGpm === null) {
      lastFlowOutGpm = measure(returnsGpm * (1 + options.flowBiasPct / 100), options.flowNoiseGpm);
    }
    return lastFlowOutGpm;
  }

  return (truth, faults) => {
    const wildChance = (faults.wildValues?.size ?? 0) / 100;
    const distort = (value: number): number => (random() < wildChance ? value * WILD_FACTOR : value);
    const flowInGpm = truth.pumpGpm > 0 ? measure(truth.pumpGpm, STROKE_NOISE_GPM) : 0;
    const paddlePct = options.paddleZeroPct + truth.returnsGpm * PADDLE_PCT_PER_GPM;
    const depthFt = round(truth.depthFt);
    return {
      depthFt,
      bitDepthFt: depthFt,
      tvdFt: depthFt,
      sppPsi: measure(distort(truth.standpipePsi), STANDPIPE_NOISE_PSI),
      sbpPsi: measure(truth.backPressurePsi, BACK_PRESSURE_NOISE_PSI),
      flowInGpm,
      flowOutGpm: measureFlowOut(distort(truth.returnsGpm), flowInGpm, faults),
      chokePct: round(truth.chokePct),
      mudWeightPpg: SIMULATED_WELL.mudWeightPpg,
      pitBbl: measure(truth.pitBbl, options.pitNoiseBbl),
      flowOutPct: measure(paddlePct, (paddlePct * options.paddleNoisePct) / 100),
      auxFlowGpm: null,
    };
  };
}
