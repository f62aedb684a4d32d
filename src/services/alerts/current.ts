import { RULE_NAMES, type Rule } from '@domain/alerts/rules';
import {
  applyAck,
  isSounding,
  UNSETTLED,
  withState,
  type Alert,
  type AlertAck,
} from '@domain/records/alerts';
import type { Sql } from '../database/queue';
import { selectJson } from '../records/rows';

export const OWN_PREFIX = 'own:';

/** One kick trips each of these in turn. */
const KICK_RULES: readonly Rule[] = ['influx', 'flowGain', 'pitGain'];

/** Raised by this tablet alone: never pushed, and anyone holding the tablet can dismiss it. */
export function isOwnAlert({ id }: Pick<Alert, 'id'>): boolean {
  return id.startsWith(OWN_PREFIX);
}

export interface StoredAlerts {
  alerts: Alert[];
  acks: AlertAck[];
}

/** Every unsettled alert and those with the given ids, with their acknowledgements, sent or not. */
export async function loadAlerts(sql: Sql, alsoIds: string[]): Promise<StoredAlerts> {
  const ids = `select id from records where entity = 'alert' and group_key = '${UNSETTLED}' union select value from json_each(?)`;
  const select = <T>(where: string): Promise<T[]> =>
    selectJson(sql, `select body as json from records where ${where} in (${ids})`, JSON.stringify(alsoIds));
  return {
    alerts: await select(`entity = 'alert' and id`),
    acks: await select(`entity = 'alertAck' and group_key`),
  };
}

/** Whether the stored row says all that the socket has said of an alert. */
export function isCovered(heard: Alert, stored?: Alert): boolean {
  return (
    stored !== undefined &&
    stored.sounding >= heard.sounding &&
    (heard.clearedAt === null || stored.clearedAt !== null)
  );
}

/** A well has one standing alert for each rule, so the tablet's own gives way to the server's. */
export function isSuperseded(own: Alert, alerts: readonly Alert[]): boolean {
  return alerts.some(
    (other) =>
      !isOwnAlert(other) &&
      other.wellId === own.wellId &&
      other.rule === own.rule &&
      (other.clearedAt ?? Infinity) >= own.time,
  );
}

/** Lays what is not stored (the socket's latest word, and the tablet's own alerts) over what is. Most urgent first. */
export function mergeAlerts({ alerts, acks }: StoredAlerts, unstored: readonly Alert[]): Alert[] {
  const byId = new Map(alerts.map((alert) => [alert.id, alert]));
  for (const heard of unstored) {
    const stored = byId.get(heard.id);
    const isKnown = stored && stored.sounding >= heard.sounding;
    byId.set(
      heard.id,
      isKnown ? withState({ ...stored, clearedAt: stored.clearedAt ?? heard.clearedAt }) : heard,
    );
  }
  const merged = [...byId.values()].map((alert) => acks.reduce(applyAck, alert));
  return merged.filter((alert) => !isOwnAlert(alert) || !isSuperseded(alert, merged)).sort(compareUrgency);
}

function compareUrgency(a: Alert, b: Alert): number {
  const rank = (alert: Alert): number =>
    (isSounding(alert) ? 0 : 4) +
    (alert.clearedAt === null ? 0 : 2) +
    (alert.severity === 'critical' ? 0 : 1);
  return rank(a) - rank(b) || RULE_NAMES.indexOf(a.rule) - RULE_NAMES.indexOf(b.rule) || b.time - a.time;
}

/** Alerts that are shown and acknowledged as one, most urgent first. */
export type AlertGroup = [Alert, ...Alert[]];

/** Puts the alerts of one kick together, and every other alert by itself. The order is kept. */
export function groupAlerts(alerts: readonly Alert[]): AlertGroup[] {
  const groups: AlertGroup[] = [];
  for (const alert of alerts) {
    const group = groups.find((members) => members.every((member) => isSameKick(member, alert)));
    if (group) group.push(alert);
    else groups.push([alert]);
  }
  return groups;
}

function isSameKick(a: Alert, b: Alert): boolean {
  const stoodTogether = a.time <= (b.clearedAt ?? Infinity) && b.time <= (a.clearedAt ?? Infinity);
  const areKickRules = a.rule !== b.rule && KICK_RULES.includes(a.rule) && KICK_RULES.includes(b.rule);
  return a.wellId === b.wellId && areKickRules && stoodTogether;
}
