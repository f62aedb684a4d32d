import type * as yup from 'yup';
import { formatDate } from '../dates';
import { can } from '../permissions';
import { forbidden, invalid, type Problem, type RecordDefinition } from './definition';
import * as field from './fields';

export const INCIDENT_TYPE_LABELS = {
  nearMiss: 'Near miss',
  injury: 'Injury',
  illness: 'Illness',
  wellControl: 'Well control',
  spill: 'Spill',
  fire: 'Fire',
  damage: 'Equipment damage',
  other: 'Other',
} as const;

export const INCIDENT_SEVERITY_LABELS = {
  minor: 'Minor',
  moderate: 'Moderate',
  severe: 'Severe',
  fatal: 'Fatal',
} as const;

/** Form 300's columns G to J, the most serious first. */
export const CASE_OUTCOME_LABELS = {
  death: 'Death',
  daysAway: 'Days away from work',
  restricted: 'Job transfer or restriction',
  other: 'Other recordable case',
} as const;
export type CaseOutcome = keyof typeof CASE_OUTCOME_LABELS;

/** Form 300's columns M1 to M6. */
export const CASE_TYPE_LABELS = {
  injury: 'Injury',
  skin: 'Skin disorder',
  respiratory: 'Respiratory condition',
  poisoning: 'Poisoning',
  hearing: 'Hearing loss',
  otherIllness: 'All other illnesses',
} as const;
export type CaseType = keyof typeof CASE_TYPE_LABELS;

const MAX_CASE_DAYS = 3650;

function choiceOf<T extends string>(label: string, labels: Record<T, string>): yup.StringSchema<T> {
  return field.choice(label, Object.keys(labels) as T[]);
}

function caseDays(label: string): yup.NumberSchema<number> {
  return field.number(label, 0, MAX_CASE_DAYS).integer(`${label} must be a whole number.`);
}

/** What Form 300 needs beyond the incident itself. Any of it can be filled in later. */
const form300Schema = field.shape({
  employeeName: field.text('Name', field.MAX_NAME_LENGTH),
  isPrivacyCase: field.flag(),
  location: field.text('Where it happened', field.MAX_NAME_LENGTH),
  outcome: choiceOf('Outcome', CASE_OUTCOME_LABELS).nullable(),
  daysAway: caseDays('Days away'),
  daysRestricted: caseDays('Days restricted'),
  caseType: choiceOf('Injury or illness', CASE_TYPE_LABELS).nullable(),
});
export type Form300 = yup.InferType<typeof form300Schema>;

export const BLANK_FORM_300: Form300 = {
  employeeName: '',
  isPrivacyCase: false,
  location: '',
  outcome: null,
  daysAway: 0,
  daysRestricted: 0,
  caseType: null,
};

const incidentSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  /** The calendar day at the well, which decides the log's year. */
  date: field.date('Date'),
  type: choiceOf('Type', INCIDENT_TYPE_LABELS),
  severity: choiceOf('Severity', INCIDENT_SEVERITY_LABELS),
  oshaRecordable: field.flag(),
  description: field.name('Description', field.MAX_TEXT_LENGTH),
  /** Empty when nobody was hurt. */
  injuredRole: field.text("Injured person's role", field.MAX_NAME_LENGTH),
  form300: form300Schema,
  status: field.choice('Status', ['open', 'closed'] as const),
});
export type Incident = yup.InferType<typeof incidentSchema>;

/** A case is classified by its most serious outcome. */
function checkOutcome({
  severity,
  form300: { outcome, daysAway, daysRestricted },
}: Incident): Problem | null {
  const refuse = (reason: string, expected: CaseOutcome): Problem =>
    invalid(`${reason} is classified as "${CASE_OUTCOME_LABELS[expected]}".`, 'form300.outcome');
  if (outcome === null || outcome === 'death') return null;
  if (severity === 'fatal') return refuse('A fatal case', 'death');
  if (daysAway > 0 && outcome !== 'daysAway') return refuse('A case with days away', 'daysAway');
  if (daysRestricted > 0 && outcome === 'other') return refuse('A case with restricted days', 'restricted');
  return null;
}

function changesLogEntry(before: Incident, after: Incident): boolean {
  const keys = Object.keys(BLANK_FORM_300) as (keyof Form300)[];
  return !after.oshaRecordable || keys.some((key) => before.form300[key] !== after.form300[key]);
}

// There is no checkDelete: OSHA records are kept five years.
const incident: RecordDefinition<Incident> = {
  label: 'Incident',
  schema: incidentSchema,
  title: ({ date }) => formatDate(date),
  read: 'readAllIncidents',
  alsoReadBy: ({ createdBy }, actor) => createdBy === actor.memberId && can(actor.role, 'reportIncidents'),
  write: 'reportIncidents',
  // A privacy case's name is left out of the record itself, so that it reaches no tablet or export.
  stamp: ({ after }) =>
    after.form300.isPrivacyCase ? { ...after, form300: { ...after.form300, employeeName: '' } } : after,
  check({ before, after, actor }) {
    if (!can(actor.role, 'readAllIncidents')) {
      if (before && before.createdBy !== actor.memberId) {
        return forbidden("Only an HSE officer or an admin can change another member's incident report.");
      }
      if (before?.status === 'closed' || after.status === 'closed') {
        return forbidden('Only an HSE officer or an admin can close an incident or change a closed one.');
      }
      if (before?.oshaRecordable && changesLogEntry(before, after)) {
        return forbidden(
          'Only an HSE officer or an admin can take a case out of the OSHA log or change its Form 300.',
        );
      }
    }
    return after.oshaRecordable ? checkOutcome(after) : null;
  },
};

export const incidentRecords = { incident };
