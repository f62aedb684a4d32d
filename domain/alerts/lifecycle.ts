import { MINUTE_MS, SECOND_MS } from '../dates';
import { clamp } from '../numbers';
import type { Finding, Rule, Severity, Verdict } from './rules';

const HOLD_OFF_MS = 60 * SECOND_MS;
const FEED_HOLD_OFF_MS = 10 * SECOND_MS;
/** A rule that fires again this soon after clearing is chattering, and is then slower to clear. */
const CHATTER_MS = 10 * MINUTE_MS;
const UPDATE_MS = 15 * SECOND_MS;
/** A gain sounds again each time that it has doubled, within these steps. */
const MIN_GROWTH_BBL = 3;
const MAX_GROWTH_BBL = 20;
const WORSE_FACTOR = 1.2;

export interface AlertEvent {
  /** `renewed` sounds a standing critical alert again; `updated` only refreshes its figures. */
  type: 'raised' | 'escalated' | 'renewed' | 'updated' | 'cleared';
  rule: Rule;
  time: number;
  severity: Severity;
  message: string;
  volumeBbl: number | null;
}

export interface StandingAlert {
  rule: Rule;
  severity: Severity;
  message: string;
  volumeBbl: number | null;
}

export interface Lifecycle {
  /** Returns what the verdict changed, if anything. A held alert stands, and sounds if its cause returns. */
  advance(time: number, verdict: Verdict, isHeld?: boolean): AlertEvent | null;
  resume(alert: StandingAlert): void;
}

interface Standing extends StandingAlert {
  soundedBbl: number;
  reportedAt: number;
  reportedSize: number;
  holdOffMs: number;
  absentSince: number | null;
  /** It went away and came back as only a warning, so the next critical finding is a new event. */
  hasEased: boolean;
}

/** One rule's alert: at most one stands, it only ever escalates, and it clears after a hold-off. */
export function createLifecycle(rule: Rule): Lifecycle {
  const baseHoldOffMs = rule === 'lostFeed' ? FEED_HOLD_OFF_MS : HOLD_OFF_MS;
  let standing: Standing | null = null;
  let clearedAt = -Infinity;

  function begin({ severity, message, volumeBbl }: StandingAlert, holdOffMs: number): Standing {
    const soundedBbl = volumeBbl ?? 0;
    return {
      rule,
      severity,
      message,
      volumeBbl,
      soundedBbl,
      holdOffMs,
      reportedAt: -Infinity,
      reportedSize: 0,
      absentSince: null,
      hasEased: false,
    };
  }

  function report(type: AlertEvent['type'], time: number, alert: Standing, finding?: Finding): AlertEvent {
    if (finding) {
      alert.message = finding.describe();
      alert.reportedSize = finding.size ?? 0;
      alert.volumeBbl = finding.volumeBbl === undefined ? null : Math.round(finding.volumeBbl * 10) / 10;
    }
    if (type !== 'updated') alert.soundedBbl = alert.volumeBbl ?? 0;
    alert.reportedAt = time;
    return { type, rule, time, severity: alert.severity, message: alert.message, volumeBbl: alert.volumeBbl };
  }

  function raise(time: number, finding: Finding): AlertEvent {
    const isChatter = time - clearedAt < CHATTER_MS;
    const alert = { rule, severity: finding.severity, message: '', volumeBbl: null };
    standing = begin(alert, baseHoldOffMs * (isChatter ? 10 : 1));
    return report('raised', time, standing, finding);
  }

  function sustain(time: number, alert: Standing, finding: Finding): AlertEvent | null {
    const hasReturned =
      alert.hasEased || (alert.absentSince !== null && time - alert.absentSince >= baseHoldOffMs);
    alert.hasEased = finding.severity === 'warning' && (alert.hasEased || alert.absentSince !== null);
    alert.absentSince = null;
    if (finding.severity === 'critical' && alert.severity === 'warning') {
      alert.severity = 'critical';
      return report('escalated', time, alert, finding);
    }
    const volumeBbl = finding.volumeBbl ?? 0;
    const hasGrown = volumeBbl >= alert.soundedBbl + clamp(alert.soundedBbl, MIN_GROWTH_BBL, MAX_GROWTH_BBL);
    if (finding.severity === 'critical' && (hasReturned || (hasGrown && volumeBbl > 0))) {
      return report('renewed', time, alert, finding);
    }
    const changeBbl = Math.abs(volumeBbl) - Math.abs(alert.volumeBbl ?? 0);
    const isWorse =
      finding.severity === alert.severity && (finding.size ?? 0) > WORSE_FACTOR * alert.reportedSize;
    const isWorthTelling = isWorse || changeBbl >= Math.max(0.2, 0.05 * Math.abs(volumeBbl));
    return isWorthTelling && time - alert.reportedAt >= UPDATE_MS
      ? report('updated', time, alert, finding)
      : null;
  }

  return {
    advance(time, verdict, isHeld = false) {
      if (verdict === 'unknown') {
        if (standing) standing.absentSince = null;
        return null;
      }
      if (verdict) return standing ? sustain(time, standing, verdict) : raise(time, verdict);
      if (!standing) return null;
      standing.absentSince ??= time;
      if (isHeld || time - standing.absentSince < standing.holdOffMs) return null;
      const event = report('cleared', time, standing);
      standing = null;
      clearedAt = time;
      return event;
    },
    resume(alert) {
      standing = begin(alert, baseHoldOffMs);
    },
  };
}
