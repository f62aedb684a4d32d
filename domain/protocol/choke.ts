import * as yup from 'yup';
import type { PlcSettings } from '../choke/plcSettings';
import type { ChokeStatus, Person } from '../choke/status';
import {
  anyPressure,
  confirmationsSchema,
  MAX_OPERATORS,
  type ChokeCommand,
  type CommandState,
} from '../records/choke';
import * as field from '../records/fields';

// ─── Tablet to server ───

export const chokeRequestSchema = field.shape({
  type: field.choice('Type', ['choke'] as const),
  wellId: field.id(),
  commandId: field.id(),
  setpointPsi: anyPressure('Setpoint'),
  /** The old value that the operator saw. */
  previousPsi: anyPressure('Previous setpoint'),
  confirmations: confirmationsSchema,
  stamp: field.id(),
});
export type ChokeRequest = yup.InferType<typeof chokeRequestSchema>;

export const controlRequestSchema = field.shape({
  type: field.choice('Type', ['chokeControl'] as const),
  wellId: field.id(),
  action: field.choice('Action', ['take', 'release', 'takeOver'] as const),
  /** For `takeOver`: the holder that the operator saw. */
  fromMemberId: field.id().nullable(),
  stamp: field.id(),
});
export type ControlRequest = yup.InferType<typeof controlRequestSchema>;

export type ChokeClientMessage = ChokeRequest | ControlRequest;

// ─── Server to tablet ───

export interface ChokeAnswer {
  type: CommandState;
  wellId: string;
  commandId: string;
  reason: string | null;
}

/** Goes to one member's sockets, whichever well they are looking at. */
export type ChokeNotice =
  | ChokeAnswer
  | { type: 'controlRefused'; wellId: string; reason: string }
  | { type: 'controlTaken'; wellId: string; by: Person };

export type ChokeServerMessage =
  ChokeNotice | { type: 'chokeStatus'; status: ChokeStatus } | { type: 'chokeUnconnected'; wellId: string };

export function toAnswer({ id, wellId, state, reason }: ChokeCommand): ChokeAnswer {
  return { type: state, wellId, commandId: id, reason };
}

// ─── Connecting a PLC ───

export const armRequestSchema = field.shape({
  operatorIds: field.list(field.id(), MAX_OPERATORS).min(1, "Name at least one of the well's operators."),
  /** What the rig's own panel shows. */
  panelPsi: anyPressure("The panel's setpoint"),
  /** The settings that the person was looking at. */
  revision: field.id(),
});
export type ArmRequest = yup.InferType<typeof armRequestSchema>;

export interface PlcConnection {
  settings: PlcSettings;
  /** Changes whenever the settings do. */
  revision: string;
  armedAt: number | null;
}
