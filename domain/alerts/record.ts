import { withState, type Alert } from '../records/alerts';
import type { AlertEvent } from './lifecycle';
import { RULES } from './rules';

/** The same event always gives the same id, so backlog that is read twice makes one alert. */
export function openAlert(wellId: string, event: AlertEvent, isBacklog = false): Alert {
  const { rule, time, severity, message, volumeBbl } = event;
  return withState({
    id: `${wellId}:${rule}:${time}`,
    wellId,
    time,
    kind: RULES[rule].kind,
    rule,
    severity,
    message,
    volumeBbl,
    sounding: 1,
    ackBy: null,
    ackAt: null,
    clearedAt: null,
    isBacklog,
  });
}

export function advanceAlert(alert: Alert, { type, time, severity, message, volumeBbl }: AlertEvent): Alert {
  if (type === 'cleared') return withState({ ...alert, clearedAt: time });
  const changed = { ...alert, severity, message, volumeBbl };
  if (type === 'updated') return changed;
  return withState({ ...changed, sounding: alert.sounding + 1, ackBy: null, ackAt: null });
}
