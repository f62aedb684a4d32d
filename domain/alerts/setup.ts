import { NO_INPUTS, type LiveLimits, type TypedInputs } from '../hydraulics';
import type { Pumps } from './pumps';
import type { Signals } from './signals';

/** What the rules know about a well besides its readings. */
export interface AlertSetup {
  /** From the approved plan; with no formations, only the maximum applies. */
  limits: LiveLimits | null;
  inputs: TypedInputs;
  /** The PLC's active setpoint, when there is a PLC. */
  setpointPsi: number | null;
  /** Typed by the operator: a pump that the feed does not report. */
  auxFlowGpm: number;
  /** Typed by the operator: how much more flow out reads than flow in on a static well. */
  meterZeroGpm: number;
  /** Where each hole section starts. Crossing one resets the flow-back baseline. */
  sectionTopsFt: readonly number[];
}

export const NO_ALERT_SETUP: AlertSetup = {
  limits: null,
  inputs: NO_INPUTS,
  setpointPsi: null,
  auxFlowGpm: 0,
  meterZeroGpm: 0,
  sectionTopsFt: [],
};

/** The feed and the operator may both be reporting one pump. Adding them would hide that much of a kick. */
export function chooseAuxGpm(fedGpm: number | null, typedGpm: number): number {
  return Math.max(fedGpm ?? 0, typedGpm);
}

/** The well at one row, as every rule reads it. */
export interface WellView {
  signals: Signals;
  pumps: Pumps;
  setup: AlertSetup;
}
