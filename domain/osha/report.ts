import { countOf } from '../numbers';
import { CASE_OUTCOME_LABELS, CASE_TYPE_LABELS, type Incident } from '../records/incidents';
import { toFigure, type Cell, type ReportDocument, type ReportSection } from '../reports/document';
import {
  CASE_OUTCOMES,
  CASE_TYPES,
  computeIncidentRate,
  countDartCases,
  listLogEntries,
  totalLog,
  type LogEntry,
} from './log';

export interface OshaRequest {
  year: number;
  /** The well or the organization that the log covers. */
  establishment: string;
  incidents: readonly Incident[];
  wellNames: ReadonlyMap<string, string>;
  averageEmployees: number | null;
  hoursWorked: number | null;
}

const OUTCOME_COLUMNS = CASE_OUTCOMES.map(
  (outcome, index) => `(${'GHIJ'[index]}) ${CASE_OUTCOME_LABELS[outcome]}`,
);
const DAY_COLUMNS = ['(K) Days away', '(L) Days of transfer or restriction'];
const TYPE_COLUMNS = CASE_TYPES.map((type, index) => `(M${index + 1}) ${CASE_TYPE_LABELS[type]}`);

function buildForm300(entries: LogEntry[], { wellNames }: OshaRequest): ReportSection {
  const tick = (isTicked: boolean): string => (isTicked ? 'X' : '');
  return {
    title: 'Form 300: log of work-related injuries and illnesses',
    asBlocks: true,
    columns: [
      '(A) Case no.',
      "(B) Employee's name",
      '(C) Job title',
      '(D) Date',
      '(E) Where it happened',
      '(F) Description',
      ...OUTCOME_COLUMNS,
      ...DAY_COLUMNS,
      ...TYPE_COLUMNS,
    ],
    rows: entries.map(({ incident: { form300, ...incident }, caseNumber, daysAway, daysRestricted }) => [
      caseNumber,
      form300.isPrivacyCase ? 'privacy case' : form300.employeeName,
      incident.injuredRole,
      incident.date,
      [wellNames.get(incident.wellId), form300.location].filter(Boolean).join(', '),
      incident.description,
      ...CASE_OUTCOMES.map((outcome) => tick(form300.outcome === outcome)),
      toFigure(daysAway),
      toFigure(daysRestricted),
      ...CASE_TYPES.map((type) => tick(form300.caseType === type)),
    ]),
  };
}

function buildForm300A(entries: LogEntry[], { averageEmployees, hoursWorked }: OshaRequest): ReportSection {
  const { byOutcome, byType, daysAway, daysRestricted, unclassified } = totalLog(entries);
  const counts = [...Object.values(byOutcome), daysAway, daysRestricted, ...Object.values(byType)];
  const toRate = (cases: number): Cell => toFigure(computeIncidentRate(cases, hoursWorked), 1);
  return {
    title: 'Form 300A: summary of work-related injuries and illnesses',
    columns: ['Item', 'Total'],
    rows: [
      ...[...OUTCOME_COLUMNS, ...DAY_COLUMNS, ...TYPE_COLUMNS].map((column, index) => [
        column,
        toFigure(counts[index] ?? null),
      ]),
      ['Cases not yet classified', toFigure(unclassified)],
      ['All recordable cases', toFigure(entries.length)],
      ['Annual average number of employees', toFigure(averageEmployees)],
      ['Total hours worked', toFigure(hoursWorked)],
      ['TRIR (cases per 200,000 hours)', toRate(entries.length)],
      ['DART (H and I per 200,000 hours)', toRate(countDartCases(entries))],
    ],
    note:
      unclassified > 0
        ? 'A case is counted under G to J and M once it has both an outcome and a type. DART needs only its outcome.'
        : undefined,
  };
}

function buildIncompleteEntries(entries: LogEntry[]): ReportSection {
  return {
    title: 'Incomplete entries',
    columns: ['Case no.', 'Date', 'Missing'],
    rows: entries
      .filter(({ missing }) => missing.length > 0)
      .map(({ caseNumber, incident, missing }) => [caseNumber, incident.date, missing.join(', ')]),
  };
}

export function buildOshaReport(request: OshaRequest): ReportDocument {
  const { year, establishment } = request;
  const entries = listLogEntries(request.incidents, year);
  return {
    title: `OSHA log ${year}: ${establishment}`,
    fileName: `${establishment} OSHA log ${year}`,
    notes: [
      `${countOf(entries.length, 'recordable case')}, in the format of OSHA Forms 300 and 300A.`,
      'Days away and days restricted are counted up to 180 a case.',
    ],
    sections: [
      buildForm300(entries, request),
      buildForm300A(entries, request),
      buildIncompleteEntries(entries),
    ],
  };
}
