import * as yup from 'yup';
import { toIso } from '../dates';
import type { Permission } from '../permissions';
import * as field from '../records/fields';
import { hashCanonical } from './hashing';

// The words that people sign, for all three kinds of document.

export const DOC_KINDS = ['meeting', 'jsa', 'permit'] as const;
export type DocKind = (typeof DOC_KINDS)[number];

interface KindTerms {
  /** As a heading. */
  title: string;
  /** Inside a sentence or on a button. */
  noun: string;
  topic: string;
  leader: string;
  people: string;
  statement: string;
  writtenBy: Permission;
}

export const KINDS: Record<DocKind, KindTerms> = {
  meeting: {
    title: 'Pre-job meeting',
    noun: 'meeting',
    topic: 'Topic',
    leader: 'Leader',
    people: 'Attendees',
    statement:
      'By signing I confirm that I attended, understood the above, and agree to sign electronically.',
    writtenBy: 'runMeetings',
  },
  jsa: {
    title: 'Job safety analysis',
    noun: 'JSA',
    topic: 'Job',
    leader: 'Supervisor',
    people: 'Crew',
    statement:
      'By signing I confirm that I understood these steps, hazards and controls, will follow them, and agree to sign electronically.',
    writtenBy: 'writeJsasAndPermits',
  },
  permit: {
    title: 'Permit to work',
    noun: 'permit',
    topic: 'Work',
    leader: 'Person in charge',
    people: 'Signers',
    statement:
      'By signing I confirm that I understood this permit, will work within it, and agree to sign electronically.',
    writtenBy: 'writeJsasAndPermits',
  },
};

export const SIGN_OFF_STATEMENT =
  'By signing I authorize this work within the times and controls above, and agree to sign electronically.';

export const PERMIT_TYPE_LABELS = {
  hotWork: 'Hot work',
  coldWork: 'Cold work',
  confinedSpace: 'Confined space',
  workAtHeight: 'Work at height',
  isolation: 'Energy isolation',
  lifting: 'Lifting',
  pressureTest: 'Pressure test',
  other: 'Other',
} as const;
export type PermitType = keyof typeof PERMIT_TYPE_LABELS;
export const PERMIT_TYPES = Object.keys(PERMIT_TYPE_LABELS) as PermitType[];

export const MAX_ROWS = 50;
const MAX_CELL_LENGTH = 1000;

const hazardFields = {
  hazard: field.name('Hazard', MAX_CELL_LENGTH),
  control: field.name('Control', MAX_CELL_LENGTH),
};
const hazardSchema = field.shape(hazardFields);
export type HazardControl = yup.InferType<typeof hazardSchema>;

function commonFields<K extends DocKind>(kind: K) {
  return {
    kind: field.choice('Kind', [kind]),
    topic: field.name(KINDS[kind].topic),
    startsAt: field.instant('Time'),
    place: field.text('Place', field.MAX_NAME_LENGTH),
    leader: field.text(KINDS[kind].leader, field.MAX_NAME_LENGTH),
    notes: field.text('Notes'),
  };
}

export const BODY_SCHEMAS = {
  meeting: field.shape({ ...commonFields('meeting'), hazards: field.list(hazardSchema, MAX_ROWS) }),
  jsa: field.shape({
    ...commonFields('jsa'),
    hazards: field
      .list(field.shape({ step: field.name('Step', MAX_CELL_LENGTH), ...hazardFields }), MAX_ROWS)
      .min(1, 'A JSA needs at least one step.'),
  }),
  permit: field.shape({
    ...commonFields('permit'),
    hazards: field.list(hazardSchema, MAX_ROWS),
    permitType: field.choice('Permit type', PERMIT_TYPES),
    endsAt: field.instant('Valid until').moreThan(yup.ref('startsAt'), 'A permit must end after it starts.'),
    approverId: field.name('Approver'),
    approverName: field.text('Approver', field.MAX_NAME_LENGTH),
  }),
};

export type Body = yup.InferType<(typeof BODY_SCHEMAS)[DocKind]>;

export const bodySchema: yup.ISchema<Body> = yup.lazy((body?: { kind?: unknown }) => {
  const kind = DOC_KINDS.find((known) => known === body?.kind) ?? 'meeting';
  return BODY_SCHEMAS[kind];
});

/** The body as files hold it, with ISO times. */
export function exportBody(body: Body): Record<string, unknown> {
  const ending = body.kind === 'permit' ? { endsAt: toIso(body.endsAt) } : {};
  return { ...body, startsAt: toIso(body.startsAt), ...ending };
}

/** Taken over the exported form, so that anyone with an evidence file can work it out again. */
export function hashBody(body: Body): string {
  return hashCanonical(exportBody(body));
}

export function isApprover(body: Body, personId: string): boolean {
  return body.kind === 'permit' && body.approverId === personId;
}

export function statementFor(body: Body, personId: string): string {
  return isApprover(body, personId) ? SIGN_OFF_STATEMENT : KINDS[body.kind].statement;
}

/** The hazards as a table, the same on screen and on paper. */
export function tabulateHazards(body: Body): { headings: string[]; rows: string[][] } {
  return body.kind === 'jsa'
    ? {
        headings: ['Steps', 'Hazards', 'Controls'],
        rows: body.hazards.map(({ step, hazard, control }, index) => [
          `${index + 1}. ${step}`,
          hazard,
          control,
        ]),
      }
    : {
        headings: ['Hazards', 'Controls'],
        rows: body.hazards.map(({ hazard, control }) => [hazard, control]),
      };
}

/** When, where and who, as labelled values. Empty ones are left out. */
export function listParticulars(body: Body, formatTime: (time: number) => string): [string, string][] {
  const when: [string, string][] =
    body.kind === 'permit'
      ? [
          ['Valid from', formatTime(body.startsAt)],
          ['Valid until', formatTime(body.endsAt)],
          ['Type', PERMIT_TYPE_LABELS[body.permitType]],
          ['Approver', body.approverName],
        ]
      : [['Time', formatTime(body.startsAt)]];
  const all: [string, string][] = [...when, ['Place', body.place], [KINDS[body.kind].leader, body.leader]];
  return all.filter(([, value]) => value.trim() !== '');
}
