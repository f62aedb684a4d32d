import { divide, sum } from '../numbers';
import {
  CASE_OUTCOME_LABELS,
  CASE_TYPE_LABELS,
  type CaseOutcome,
  type CaseType,
  type Incident,
} from '../records/incidents';

/** 29 CFR 1904.7 lets days away and days restricted together stop at this count. */
const MAX_COUNTED_DAYS = 180;
/** 100 people working 40 hours for 50 weeks. */
const RATE_BASE_HOURS = 200_000;
const CASE_NUMBER_ID_CHARS = 8;

export const CASE_OUTCOMES = Object.keys(CASE_OUTCOME_LABELS) as CaseOutcome[];
export const CASE_TYPES = Object.keys(CASE_TYPE_LABELS) as CaseType[];

export interface LogEntry {
  incident: Incident;
  /** Made from the id, so that it stays the same as other cases are added. */
  caseNumber: string;
  daysAway: number;
  daysRestricted: number;
  /** What Form 300 asks for and the entry lacks. */
  missing: string[];
}

export interface LogTotals {
  byOutcome: Record<CaseOutcome, number>;
  byType: Record<CaseType, number>;
  daysAway: number;
  daysRestricted: number;
  /** Cases that lack an outcome or a type. They are in neither count, so the two stay equal. */
  unclassified: number;
}

export function readYear({ date }: Pick<Incident, 'date'>): number {
  return Number(date.slice(0, 4));
}

export function listMissingFields({
  injuredRole,
  form300,
}: Pick<Incident, 'injuredRole' | 'form300'>): string[] {
  const isMissing = {
    name: !form300.isPrivacyCase && form300.employeeName.trim() === '',
    'job title': injuredRole.trim() === '',
    'where it happened': form300.location.trim() === '',
    outcome: form300.outcome === null,
    'days away': form300.outcome === 'daysAway' && form300.daysAway === 0,
    'days restricted': form300.outcome === 'restricted' && form300.daysRestricted === 0,
    'injury or illness type': form300.caseType === null,
  };
  return Object.entries(isMissing).flatMap(([name, missing]) => (missing ? [name] : []));
}

function toEntry(incident: Incident): LogEntry {
  const daysAway = Math.min(incident.form300.daysAway, MAX_COUNTED_DAYS);
  return {
    incident,
    caseNumber: `${readYear(incident)}-${incident.id.slice(-CASE_NUMBER_ID_CHARS).toUpperCase()}`,
    daysAway,
    daysRestricted: Math.min(incident.form300.daysRestricted, MAX_COUNTED_DAYS - daysAway),
    missing: listMissingFields(incident),
  };
}

/** The recordable cases of one calendar year, oldest first. */
export function listLogEntries(incidents: readonly Incident[], year: number): LogEntry[] {
  const sortKey = ({ date, id }: Incident): string => date + id;
  return incidents
    .filter((incident) => incident.oshaRecordable && readYear(incident) === year)
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .map(toEntry);
}

function countEach<T extends string>(keys: T[], values: (T | null)[]): Record<T, number> {
  const counts = keys.map((key) => [key, values.filter((value) => value === key).length]);
  return Object.fromEntries(counts) as Record<T, number>;
}

export function totalLog(entries: readonly LogEntry[]): LogTotals {
  const classified = entries
    .map(({ incident }) => incident.form300)
    .filter((form) => form.outcome && form.caseType);
  return {
    byOutcome: countEach(
      CASE_OUTCOMES,
      classified.map((form) => form.outcome),
    ),
    byType: countEach(
      CASE_TYPES,
      classified.map((form) => form.caseType),
    ),
    daysAway: sum(entries.map((entry) => entry.daysAway)),
    daysRestricted: sum(entries.map((entry) => entry.daysRestricted)),
    unclassified: entries.length - classified.length,
  };
}

/** Days away, restricted or transferred. The outcome decides it, also before the case has a type. */
export function countDartCases(entries: readonly LogEntry[]): number {
  const outcomes = entries.map(({ incident }) => incident.form300.outcome);
  return outcomes.filter((outcome) => outcome === 'daysAway' || outcome === 'restricted').length;
}

/** Cases for each 200,000 hours worked. */
export function computeIncidentRate(cases: number, hoursWorked: number | null): number | null {
  return divide(cases * RATE_BASE_HOURS, hoursWorked ?? 0);
}

/** Whether the incident may have to be reported to OSHA within 8 or 24 hours. */
export function mayNeedReporting({ severity, oshaRecordable, form300 }: Incident): boolean {
  return severity === 'severe' || severity === 'fatal' || (oshaRecordable && form300.outcome === 'death');
}
