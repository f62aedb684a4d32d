// The three-state model of Kaasa, Stamnes, Imsland and Aamo (SPE 143097), in psi, gpm and seconds.
import { SIMULATED_WELL } from './well';

/** What a barrel of mud gives up under pressure, at a bulk modulus of 14,000 bar. */
const GAL_PER_PSI_BBL = 0.000207;
const ANNULUS_BBL = 604;
export const ANNULUS_GAL_PER_PSI = ANNULUS_BBL * GAL_PER_PSI_BBL;
/** The inverse of the mud column's inertia. */
const BIT_GPM_PER_PSI_SECOND = 0.149;
/** Passes the drilling rate at 320 psi when 38% open. */
const CHOKE_GPM_PER_ROOT_PSI = 73.6;

export interface Hydraulics {
  standpipePsi: number;
  backPressurePsi: number;
  bitGpm: number;
}

export interface Drive {
  pumpGpm: number;
  chokeGpm: number;
  /** Positive into the well, negative into the rock. */
  formationGpm: number;
  /** String and annulus together, at the drilling rate. */
  frictionPsi: number;
  stringBbl: number;
}

/** `opening` runs from 0 (shut) to 1. */
export function computeChokeGpm(opening: number, backPressurePsi: number): number {
  return CHOKE_GPM_PER_ROOT_PSI * opening * Math.sqrt(Math.max(0, backPressurePsi));
}

export function scaleFriction(drillingRatePsi: number, flowGpm: number): number {
  return drillingRatePsi * (flowGpm / SIMULATED_WELL.drillingRateGpm) ** 2;
}

export function stepHydraulics(state: Hydraulics, drive: Drive, seconds: number): void {
  const minutes = seconds / 60;
  const pushPsi = state.standpipePsi - state.backPressurePsi - scaleFriction(drive.frictionPsi, state.bitGpm);
  // The float valve stops mud from flowing back up the string.
  state.bitGpm = Math.max(0, state.bitGpm + pushPsi * BIT_GPM_PER_PSI_SECOND * seconds);
  state.standpipePsi += ((drive.pumpGpm - state.bitGpm) * minutes) / (drive.stringBbl * GAL_PER_PSI_BBL);
  const annulusGal = (state.bitGpm + drive.formationGpm - drive.chokeGpm) * minutes;
  state.backPressurePsi = Math.max(0, state.backPressurePsi + annulusGal / ANNULUS_GAL_PER_PSI);
}
