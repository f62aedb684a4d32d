import * as yup from 'yup';
import { formatPsi } from '../choke/setpoint';
import { can, type Actor } from '../permissions';
import type { RecordDefinition } from './definition';
import * as field from './fields';

export const COMMAND_STATES = ['pending', 'acked', 'rejected', 'timedOut'] as const;
export type CommandState = (typeof COMMAND_STATES)[number];

/** `reviewed` is the first confirm; the others are the reasons that a second one named. */
export const CONFIRMATIONS = ['reviewed', 'largeChange', 'rapidChanges', 'outsideWindow'] as const;
export type Confirmation = (typeof CONFIRMATIONS)[number];

export const MAX_OPERATORS = 50;

/** Wider than any plan allows, so that a setpoint out of range is refused in words and logged. */
export function anyPressure(label: string): yup.NumberSchema<number> {
  return field.number(label, -1e9, 1e9);
}

export const confirmationsSchema = field.list(
  field.choice('Confirmation', CONFIRMATIONS),
  CONFIRMATIONS.length,
);

const chokeCommandSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  setpointPsi: anyPressure('Setpoint'),
  previousPsi: anyPressure('Previous setpoint'),
  confirmations: confirmationsSchema,
  sentBy: field.id(),
  /** As it was at the time, so that renaming a member does not edit the log. */
  sentByName: field.text('Name'),
  sentAt: field.instant(),
  state: field.choice('State', COMMAND_STATES),
  /** Why it was rejected. */
  reason: field.text('Reason').nullable(),
  answeredAt: field.instant().nullable(),
  /** The PLC's active setpoint when the state was settled; null if it could not be read. */
  plcPsi: anyPressure('PLC setpoint').nullable(),
  /** What the PLC did after the time-out. The state stays `timedOut`. */
  lateAnswer: field
    .shape({ answer: field.choice('Answer', ['applied', 'refused'] as const), time: field.instant() })
    .nullable(),
  /** When the measured back pressure arrived at the setpoint. */
  reachedAt: field.instant().nullable(),
});
export type ChokeCommand = yup.InferType<typeof chokeCommandSchema>;

const chokeCommand: RecordDefinition<ChokeCommand> = {
  label: 'Choke command',
  schema: chokeCommandSchema,
  title: ({ setpointPsi }) => `${formatPsi(setpointPsi)} psi`,
  read: 'viewWells',
  write: 'serverOnly',
  group: ({ wellId }) => wellId,
  urgent: true,
};

const operatorListSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  /** Named when the PLC is armed. Empty once the PLC has been removed. */
  memberIds: field.list(field.id(), MAX_OPERATORS),
});
export type OperatorList = yup.InferType<typeof operatorListSchema>;

const operatorList: RecordDefinition<OperatorList> = {
  label: "Well's operators",
  schema: operatorListSchema,
  read: 'viewWells',
  write: 'serverOnly',
  group: ({ wellId }) => wellId,
  urgent: true,
};

export function operatorListId(wellId: string): string {
  return `operators:${wellId}`;
}

/** Until a well's operators are named, every MPD operator counts as one. */
export function isWellOperator(list: OperatorList | null, member: Pick<Actor, 'memberId' | 'role'>): boolean {
  return (
    can(member.role, 'sendSetpoints') && (!list?.memberIds.length || list.memberIds.includes(member.memberId))
  );
}

export const chokeRecords = { chokeCommand, operatorList };
