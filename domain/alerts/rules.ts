export const ALERT_KINDS = ['threshold', 'anomaly', 'lostFeed'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const SEVERITIES = ['warning', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Most urgent first: of several alerts at one severity, the banner shows the earliest of these. */
export const RULES = {
  influx: { kind: 'threshold', title: 'Possible influx' },
  flowGain: { kind: 'threshold', title: 'Flow out above flow in' },
  highBackPressure: { kind: 'threshold', title: 'Back pressure above maximum' },
  lowBackPressure: { kind: 'threshold', title: 'Below the pressure window' },
  pitGain: { kind: 'threshold', title: 'Pit gain' },
  loss: { kind: 'threshold', title: 'Possible losses' },
  lostFeed: { kind: 'lostFeed', title: 'Feed lost' },
  chokeResponse: { kind: 'threshold', title: 'Choke not holding pressure' },
  anomaly: { kind: 'anomaly', title: 'Pressure anomaly' },
  sensor: { kind: 'anomaly', title: 'Doubtful sensor' },
} as const satisfies Record<string, { kind: AlertKind; title: string }>;

export type Rule = keyof typeof RULES;
export const RULE_NAMES = Object.keys(RULES) as Rule[];

/** While one of these stands, nobody may adjust the flow balance. */
export const FLOW_RULES: readonly Rule[] = ['influx', 'flowGain', 'loss'];

export const GALLONS_PER_BBL = 42;

/** A rule's condition holds. */
export interface Finding {
  severity: Severity;
  /** Called only when the words are needed, since most readings change nothing. */
  describe(): string;
  /** Gained, or lost when negative. */
  volumeBbl?: number;
  /** How far out it is, in any unit. The message is written again when this grows. */
  size?: number;
}

/** Null when all is well; `unknown` when the rule's channels are absent, which never clears an alert. */
export type Verdict = Finding | null | 'unknown';
