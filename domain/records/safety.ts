import { can, type Actor } from '../permissions';
import { KINDS } from '../safety/body';
import {
  checkAttendee,
  checkEvent,
  checkImage,
  checkRevision,
  checkSignature,
  checkWriterOf,
  isListed,
} from '../safety/checks';
import * as parts from '../safety/parts';
import type { Lookup, RecordDefinition, RecordRef } from './definition';

const PART_ENTITIES = [
  'safetyRevision',
  'attendee',
  'signatureImage',
  'signature',
  'safetyEvent',
  'safetySeal',
] as const;

const EVENT_AUDIT_ACTIONS: Record<parts.EventAction, string> = {
  saved: 'safety.saved',
  removed: 'safety.attendeeRemoved',
  voided: 'safety.voided',
  closedOut: 'permit.closedOut',
};

/** Crew read a document that lists them, or ever did. */
const documentPart = {
  read: 'readAllSafetyDocs',
  alsoReadBy: ({ docId }: { docId: string }, actor: Actor, lookup: Lookup): Promise<boolean> =>
    isListed(lookup, docId, actor.memberId),
  group: ({ docId }: { docId: string }): string => docId,
  insertOnly: true,
} as const;

/** Records are only ever added, so their number names one state of a document. */
export function sealKeyOf(docId: string, recordCount: number): string {
  return `${docId}:${recordCount}`;
}

async function findName({ memberId }: Actor, lookup: Lookup): Promise<string> {
  return (await lookup.get('member', memberId))?.displayName ?? memberId;
}

/** Rival edits rank by this time, so it must rise even when the clock is set back or another node's is behind. */
async function findReceiptTime(
  { docId, number }: parts.Revision,
  now: number,
  lookup: Lookup,
): Promise<number> {
  const rivals = (await lookup.inGroup('safetyRevision', docId)).filter((other) => other.number === number);
  return Math.max(now, ...rivals.map(({ receivedAt }) => receivedAt + 1));
}

const safetyDoc: RecordDefinition<parts.SafetyDoc> = {
  label: 'Safety document',
  schema: parts.safetyDocSchema,
  title: ({ kind }) => `(${KINDS[kind].noun})`,
  read: 'readAllSafetyDocs',
  alsoReadBy: ({ id }, actor, lookup) => isListed(lookup, id, actor.memberId),
  group: ({ id }) => id,
  write: 'runMeetings',
  insertOnly: true,
  check: ({ after, actor }) => checkWriterOf(after.kind, actor),
};

const safetyRevision: RecordDefinition<parts.Revision> = {
  ...documentPart,
  label: 'Safety text',
  schema: parts.revisionSchema,
  title: ({ body, number }) => `"${body.topic}", revision ${number}`,
  write: 'runMeetings',
  stamp: async ({ after, actor, now }, lookup) => ({
    ...after,
    writtenByName: await findName(actor, lookup),
    receivedAt: await findReceiptTime(after, now, lookup),
  }),
  check: checkRevision,
};

const attendee: RecordDefinition<parts.Attendee> = {
  ...documentPart,
  label: 'Attendee',
  schema: parts.attendeeSchema,
  title: ({ name }) => name,
  write: 'runMeetings',
  check: checkAttendee,
  async reveals({ after: { docId, personId, id } }, lookup) {
    const member = await lookup.get('member', personId);
    if (!member || can(member.role, 'readAllSafetyDocs')) return [];
    const refs: RecordRef[] = [{ entity: 'safetyDoc', id: docId }];
    for (const entity of PART_ENTITIES) {
      const older = (await lookup.inGroup(entity, docId)).filter((part) => part.id !== id);
      refs.push(...older.map((part) => ({ entity, id: part.id })));
    }
    return refs;
  },
};

const signatureImage: RecordDefinition<parts.SignatureImage> = {
  ...documentPart,
  label: 'Signature image',
  schema: parts.signatureImageSchema,
  write: 'sign',
  check: checkImage,
};

const signature: RecordDefinition<parts.Signature> = {
  ...documentPart,
  label: 'Signature',
  schema: parts.signatureSchema,
  title: ({ printedName }) => `of ${printedName}`,
  write: 'sign',
  naturalKey: {
    of: ({ imageHash }) => imageHash,
    takenMessage: 'That image belongs to another signature. Sign again on the pad.',
  },
  stamp: async ({ after, actor, now }, lookup) => ({
    ...after,
    signedInName: await findName(actor, lookup),
    receivedAt: now,
  }),
  check: checkSignature,
  async audit({ after }, lookup) {
    const body = (await lookup.get('safetyRevision', after.revisionId))?.body;
    const signsOff = body?.kind === 'permit' && body.approverId === after.personId;
    return signsOff ? { action: 'permit.signedOff', detail: body.topic } : null;
  },
};

const safetyEvent: RecordDefinition<parts.SafetyEvent> = {
  ...documentPart,
  label: 'Safety document event',
  schema: parts.safetyEventSchema,
  title: ({ action }) => `(${action})`,
  write: 'runMeetings',
  stamp: async ({ after, actor }, lookup) => ({ ...after, byName: await findName(actor, lookup) }),
  check: checkEvent,
  async audit({ after }, lookup) {
    const subject =
      after.action === 'removed'
        ? (await lookup.get('attendee', after.subjectId))?.name
        : (await lookup.get('safetyRevision', after.subjectId))?.body.topic;
    return {
      action: EVENT_AUDIT_ACTIONS[after.action],
      detail: [subject, after.reason].filter(Boolean).join(': '),
    };
  },
};

const safetySeal: RecordDefinition<parts.SafetySeal> = {
  ...documentPart,
  label: 'Seal',
  schema: parts.safetySealSchema,
  write: 'serverOnly',
  naturalKey: {
    of: ({ docId, manifest }) => sealKeyOf(docId, manifest.length),
    takenMessage: 'The document is already sealed as it stands.',
  },
};

export const safetyRecords = {
  safetyDoc,
  safetyRevision,
  attendee,
  signatureImage,
  signature,
  safetyEvent,
  safetySeal,
};
