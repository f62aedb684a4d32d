import type * as yup from 'yup';
import { ALERT_KINDS, RULE_NAMES, RULES, SEVERITIES } from '../alerts/rules';
import type { Actor } from '../permissions';
import { isWellOperator, operatorListId, type OperatorList } from './choke';
import { forbidden, invalid, type Lookup, type RecordDefinition } from './definition';
import * as field from './fields';
import { ACTIVE_OPERATORS, type Member } from './team';

export const ALERT_STATES = ['open', 'acknowledged', 'cleared'] as const;

const MAX_SOUNDINGS = 1e9;

// ─── Alerts ───

const alertSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  /** When it was raised. */
  time: field.instant(),
  kind: field.choice('Kind', ALERT_KINDS),
  rule: field.choice('Rule', RULE_NAMES),
  severity: field.choice('Severity', SEVERITIES),
  message: field.text('Message'),
  state: field.choice('State', ALERT_STATES),
  /** Gained, or lost when negative. */
  volumeBbl: field.number('Volume', -1e12, 1e12).nullable(),
  /** Counts the times that it has called for attention. An acknowledgement or a mute covers one of them. */
  sounding: field.number('Sounding', 1, MAX_SOUNDINGS).integer(),
  ackBy: field.id().nullable(),
  ackAt: field.instant().nullable(),
  clearedAt: field.instant().nullable(),
  /** Found afterwards, in rows that filled a gap. */
  isBacklog: field.flag(),
});
export type Alert = yup.InferType<typeof alertSchema>;

/** The group of alerts that still stand or still need an acknowledgement, in all wells. */
export const UNSETTLED = 'unsettled';

/** A critical alert keeps its banner until it is acknowledged, even once it has cleared. */
export function isSounding({ severity, ackAt }: Alert): boolean {
  return severity === 'critical' && ackAt === null;
}

export function isUnsettled(alert: Alert): boolean {
  return alert.clearedAt === null || isSounding(alert);
}

export function withState(alert: Omit<Alert, 'state'>): Alert {
  const standing = alert.ackAt === null ? 'open' : 'acknowledged';
  return { ...alert, state: alert.clearedAt === null ? standing : 'cleared' };
}

const alert: RecordDefinition<Alert> = {
  label: 'Alert',
  schema: alertSchema,
  title: ({ rule }) => `"${RULES[rule].title}"`,
  read: 'viewWells',
  write: 'serverOnly',
  group: (record) => (isUnsettled(record) ? UNSETTLED : record.wellId),
  urgent: true,
};

// ─── Acknowledgements ───

const ackSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  alertId: field.id(),
  sounding: field.number('Sounding', 1, MAX_SOUNDINGS).integer(),
  memberId: field.id(),
  time: field.instant(),
});
export type AlertAck = yup.InferType<typeof ackSchema>;

/** An acknowledgement of an earlier sounding, or a second one, changes nothing. */
export function applyAck<A extends Alert>(target: A, ack: AlertAck): A {
  if (ack.alertId !== target.id || ack.sounding !== target.sounding || target.ackAt !== null) return target;
  return { ...target, ...withState({ ...target, ackBy: ack.memberId, ackAt: ack.time }) };
}

export function mayAcknowledge(
  actor: Pick<Actor, 'memberId' | 'role'>,
  operators: OperatorList | null,
  activeOperators: readonly Pick<Member, 'id'>[],
): boolean {
  if (actor.role === 'admin') return activeOperators.length === 0;
  // If every named operator has left, the well's alerts must still be answerable.
  const isStaffed = activeOperators.some(({ id }) => operators?.memberIds.includes(id));
  return isWellOperator(isStaffed ? operators : null, actor);
}

export async function findAckRefusal(actor: Actor, wellId: string, lookup: Lookup): Promise<string | null> {
  const operators = await lookup.get('operatorList', operatorListId(wellId));
  const allowed = mayAcknowledge(actor, operators, await lookup.inGroup('member', ACTIVE_OPERATORS));
  return allowed ? null : "Only this well's MPD operators can acknowledge its alerts.";
}

/** A record of its own, so that one made offline survives whatever the server did to the alert meanwhile. */
const alertAck: RecordDefinition<AlertAck> = {
  label: 'Acknowledgement',
  schema: ackSchema,
  read: 'viewWells',
  write: 'viewWells',
  insertOnly: true,
  writableWhenLapsed: true,
  group: ({ alertId }) => alertId,
  stamp: ({ after, actor }) => ({ ...after, memberId: actor.memberId }),
  async check({ after, actor }, lookup) {
    const refusal = await findAckRefusal(actor, after.wellId, lookup);
    if (refusal) return forbidden(refusal);
    // The alert may be missing: it reaches tablets before the server has stored it.
    const target = await lookup.get('alert', after.alertId);
    return target && target.wellId !== after.wellId ? invalid('That alert belongs to another well.') : null;
  },
  async effects({ after }, lookup) {
    const target = await lookup.get('alert', after.alertId);
    const acknowledged = target && applyAck(target, after);
    return acknowledged && acknowledged !== target ? [{ entity: 'alert', record: acknowledged }] : [];
  },
  async audit({ after }, lookup) {
    const well = (await lookup.get('well', after.wellId))?.name;
    const target = await lookup.get('alert', after.alertId);
    return { action: 'alert.acknowledged', detail: `${well}: ${target?.message ?? after.alertId}` };
  },
};

// ─── Flow adjustments ───

export const MAX_AUX_FLOW_GPM = 1_000;
export const MAX_METER_ZERO_GPM = 50;

export const flowAdjustmentFields = {
  auxFlowGpm: field.number('Auxiliary flow', 0, MAX_AUX_FLOW_GPM),
  meterZeroGpm: field.number('Meter zero', -MAX_METER_ZERO_GPM, MAX_METER_ZERO_GPM),
};

const flowAdjustmentSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  ...flowAdjustmentFields,
  /** When these were last set or confirmed. */
  setAt: field.instant(),
  /** When an operator last accepted recent pump stops as the baseline. */
  baselineAcceptedAt: field.instant().nullable(),
});
export type FlowAdjustment = yup.InferType<typeof flowAdjustmentSchema>;

export const adjustmentIdOf = (wellId: string): string => `flow:${wellId}`;

/** Set through a route, never queued: one that arrived late could hide a kick. */
const flowAdjustment: RecordDefinition<FlowAdjustment> = {
  label: 'Flow adjustment',
  schema: flowAdjustmentSchema,
  read: 'viewWells',
  write: 'serverOnly',
  urgent: true,
};

export const alertRecords = { alert, alertAck, flowAdjustment };
