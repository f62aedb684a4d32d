import { clamp } from '../numbers';

/** Flow out reading high looks like a kick, so little of it is believed. Worn pumps make it read low. */
const MAX_BIAS = 0.0075;
const MIN_BIAS = -0.03;
const CALIBRATION_SECONDS = 120;
const MEMORY_SECONDS = 1800;
/** After calibration it may drift only this far, so that a slowly growing flow is never absorbed. */
const MAX_DRIFT = 0.003;

/** By what share of the flow the meters disagree on a static well. Plain JSON. */
export interface MeterBias {
  share: number;
  seconds: number;
  calibrated: number | null;
}

export const NO_BIAS: MeterBias = { share: 0, seconds: 0, calibrated: null };

export function learnBias(bias: MeterBias, observedShare: number, seconds: number): MeterBias {
  const total = Math.min(bias.seconds + seconds, MEMORY_SECONDS);
  const share = bias.share + ((observedShare - bias.share) * seconds) / total;
  if (total < CALIBRATION_SECONDS) return { share, seconds: total, calibrated: null };
  const calibrated = bias.calibrated ?? clamp(share, MIN_BIAS, MAX_BIAS);
  const highest = Math.min(calibrated + MAX_DRIFT, MAX_BIAS);
  return { share: clamp(share, calibrated - MAX_DRIFT, highest), seconds: total, calibrated };
}

/** The lowest and highest that the bias may be. They meet once it is calibrated. */
export function boundBias({ share, calibrated }: MeterBias): [low: number, high: number] {
  return calibrated === null ? [MIN_BIAS, MAX_BIAS] : [share, share];
}
