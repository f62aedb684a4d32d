import * as yup from 'yup';
import type { Meta } from '../records/definition';
import * as field from '../records/fields';
import { bodySchema, DOC_KINDS } from './body';
import { isStoredStrokes, type Stroke } from './strokes';

// A document is a set of small records that are only ever added to. No two tablets write the same
// record, so "the server wins" has nothing to overwrite, and syncing is the union of what each holds.

const MAX_IMAGE_LENGTH = 32_000;
const MAX_REASON_LENGTH = 1000;

const partFields = { id: field.id(), wellId: field.id(), docId: field.id() };

function sha256Hex(): yup.StringSchema<string> {
  return field.text('Hash').matches(/^[0-9a-f]{64}$/, '${path} must be a SHA-256 in hexadecimal.');
}

export const safetyDocSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  kind: field.choice('Kind', DOC_KINDS),
});
export type SafetyDoc = yup.InferType<typeof safetyDocSchema>;

export const revisionSchema = field.shape({
  ...partFields,
  /** One more than the revision that was edited. Edits made apart can share a number. */
  number: field.number('Revision', 1, 10_000).integer(),
  /** The revision that was edited. The first has none, and neither have those that release 0.1.0 writes. */
  parentId: field.id().optional(),
  body: bodySchema,
  bodyHash: sha256Hex(),
  writtenAt: field.instant(),
  writtenByName: field.text('Author'),
  receivedAt: field.instant(),
});
export type Revision = yup.InferType<typeof revisionSchema>;

export const personFields = {
  /** A member's id, or the id that a guest keeps from one document to the next. */
  personId: field.id(),
  isGuest: field.flag(),
  name: field.name('Name'),
  company: field.text('Company', field.MAX_NAME_LENGTH),
  job: field.text('Job', field.MAX_NAME_LENGTH),
};
export type Person = yup.InferType<ReturnType<typeof field.shape<typeof personFields>>>;

export const attendeeSchema = field.shape({ ...partFields, ...personFields, addedAt: field.instant() });
export type Attendee = yup.InferType<typeof attendeeSchema>;

/** Kept apart from its signature so that lists never load pictures. */
export const signatureImageSchema = field.shape({
  ...partFields,
  imagePng: field.name('Signature image', MAX_IMAGE_LENGTH),
  strokes: yup.mixed<Stroke[]>().required().test('strokes', 'The strokes are not valid.', isStoredStrokes),
});
export type SignatureImage = yup.InferType<typeof signatureImageSchema>;

export const signatureSchema = field.shape({
  ...partFields,
  revisionId: field.id(),
  bodyHash: sha256Hex(),
  personId: field.id(),
  printedName: field.name('Printed name'),
  statement: field.name('Statement', MAX_REASON_LENGTH),
  imageId: field.id(),
  imageHash: sha256Hex(),
  /** By the tablet's clock. */
  signedAt: field.instant(),
  /** How far the tablet's clock was ahead of the server's when they last met. */
  clockSkewMs: yup.number().integer().defined().nullable(),
  receivedAt: field.instant(),
  signedInId: field.id(),
  signedInName: field.text('Member'),
});
export type Signature = yup.InferType<typeof signatureSchema>;

export const EVENT_ACTIONS = ['saved', 'removed', 'voided', 'closedOut'] as const;
export type EventAction = (typeof EVENT_ACTIONS)[number];

export const reasonSchema = field.name('Reason', MAX_REASON_LENGTH);

export const safetyEventSchema = field.shape({
  ...partFields,
  action: field.choice('Action', EVENT_ACTIONS),
  /** The attendee that was removed, or else the revision that was showing. */
  subjectId: field.id(),
  reason: field.text('Reason', MAX_REASON_LENGTH),
  at: field.instant(),
  byName: field.text('Member'),
});
export type SafetyEvent = yup.InferType<typeof safetyEventSchema>;

export interface ManifestEntry {
  section: string;
  id: string;
  label: string;
  sha256: string;
  /** A few digits of each field's hash: enough to name what changed. `sha256` is the proof. */
  fields: Record<string, string>;
}

export const safetySealSchema = field.shape({
  ...partFields,
  sealedAt: field.instant(),
  /** As they were at sealing, since a well can be renamed. */
  wellName: field.name('Well'),
  timeZone: field.name('Time zone'),
  manifest: yup.mixed<ManifestEntry[]>().required(),
  publicKey: field.name('Key'),
  signature: field.name('Seal'),
});
export type SafetySeal = yup.InferType<typeof safetySealSchema>;

/** Everything about one document but its pictures and seals. */
export interface DocParts {
  doc: SafetyDoc & Meta;
  revisions: (Revision & Meta)[];
  attendees: (Attendee & Meta)[];
  signatures: (Signature & Meta)[];
  events: (SafetyEvent & Meta)[];
}
