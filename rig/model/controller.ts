// The PLC's pressure loop. It knows the choke as built, so it meets a fault only as unexplained flow.
import { clamp } from '@domain/numbers';
import { ANNULUS_GAL_PER_PSI, computeChokeGpm, scaleFriction, type Hydraulics } from './hydraulics';
import { SIMULATED_WELL } from './well';

const TRAVEL_PER_SECOND = 0.05;
const RESPONSE_SECONDS = 3;
const OBSERVER_SECONDS = 5;
/** Replacing friction never takes the pressure closer than this to the well's maximum. */
const HEADROOM_PSI = 20;
const GPM_PER_PSI_SECOND = ANNULUS_GAL_PER_PSI * 60;

export interface Controller {
  setpointPsi: number;
  /** From 0 (shut) to 1. */
  opening: number;
  unexplainedGpm: number;
  lastPsi: number;
}

export function createController(setpointPsi: number, flowGpm: number): Controller {
  const opening = clamp(flowGpm / computeChokeGpm(1, setpointPsi), 0, 1);
  return { setpointPsi, opening, unexplainedGpm: 0, lastPsi: setpointPsi };
}

/** The setpoint, plus the annular friction that slower pumps no longer supply. */
function findTargetPsi(setpointPsi: number, flowGpm: number): number {
  const { annularFrictionPsi, maxSurfacePsi } = SIMULATED_WELL;
  const lostFrictionPsi = annularFrictionPsi - scaleFriction(annularFrictionPsi, flowGpm);
  return Math.max(setpointPsi, Math.min(setpointPsi + lostFrictionPsi, maxSurfacePsi - HEADROOM_PSI));
}

export function stepController(controller: Controller, well: Hydraulics, seconds: number): void {
  const { backPressurePsi, bitGpm } = well;
  const storedGpm = ((backPressurePsi - controller.lastPsi) / seconds) * GPM_PER_PSI_SECOND;
  const unexplainedGpm = storedGpm + computeChokeGpm(controller.opening, backPressurePsi) - bitGpm;
  controller.unexplainedGpm += ((unexplainedGpm - controller.unexplainedGpm) * seconds) / OBSERVER_SECONDS;
  controller.lastPsi = backPressurePsi;

  const errorPsi = backPressurePsi - findTargetPsi(controller.setpointPsi, bitGpm);
  const wantedGpm = bitGpm + controller.unexplainedGpm + (errorPsi * GPM_PER_PSI_SECOND) / RESPONSE_SECONDS;
  const wanted = clamp(wantedGpm / computeChokeGpm(1, Math.max(1, backPressurePsi)), 0, 1);
  const travel = TRAVEL_PER_SECOND * seconds;
  controller.opening += clamp(wanted - controller.opening, -travel, travel);
}
