import type { Freshness } from '../freshness';
import type { PressureWindow } from '../hydraulics';
import type { ChokeCommand } from '../records/choke';
import type { PlcReading } from './plcReading';

/** With no answer for this long, a command's outcome is unknown. */
export const COMMAND_TIMEOUT_MS = 10_000;
/** A command can be written only this long after the stamp that it carries was issued. */
export const STAMP_LIFE_MS = 6_000;
export const STATUS_INTERVAL_MS = 1_000;
/** A tablet stops trusting a status this old, which leaves its stamp time to travel back. */
export const STATUS_LIFE_MS = 4_000;
export const CONTROL_LAPSE_MS = 60_000;

export interface Person {
  memberId: string;
  name: string;
}

export interface Control extends Person {
  since: number;
  /** Set when control was taken over rather than found free. */
  takenFrom: Person | null;
}

export interface Bottomhole {
  /** Hydrostatic pressure plus friction, to which a back pressure adds. */
  basePsi: number;
  window: PressureWindow | null;
  /** The time of the mud weight or vertical depth behind it, when that is no longer current. */
  staleFrom: number | null;
}

/** Everything that decides whether a setpoint may be sent. The app and the server judge it with the same checks. */
export interface ChokeFacts {
  isArmed: boolean;
  isLapsed: boolean;
  isMonitored: boolean;
  isPaused: boolean;
  operatorIds: string[];
  /** Null with no approved plan. */
  maxPsi: number | null;
  feed: Freshness['status'];
  /** Null unless fresh. */
  sbpPsi: number | null;
  bottomhole: Bottomhole | null;
  /** Null while the PLC cannot be read or trusted; `plcProblem` then says why. */
  plc: PlcReading | null;
  plcProblem: string | null;
  control: Control | null;
  /** What the last minute's commands add up to, whichever their direction. */
  recentChangePsi: number;
  /** The newest command that passed the checks. */
  lastCommand: ChokeCommand | null;
}

export interface ChokeStatus extends ChokeFacts {
  wellId: string;
  /** Sent back with a request, so that the server can tell its age without trusting the tablet's clock. */
  stamp: string;
}
