import type { Write } from '../records/definition';
import { hashBody, statementFor, type Body } from './body';
import type { SafetyDocument, Signer } from './document';
import { hashImage } from './image';
import type { EventAction, Person, Revision } from './parts';
import type { Stroke } from './strokes';
import { toPerson } from './summary';

// The records that each thing a person does turns into. The signed-in member's name, and when
// the server received them, are left for the record's stamp.

export interface Moment {
  now: number;
  clockSkewMs: number | null;
  /** The member who is signed in. */
  memberId: string;
  newId(): string;
}

interface DocRef {
  id: string;
  wellId: string;
}

export interface Ink {
  /** Chosen before the capture, whose caption shows it. */
  signatureId: string;
  imagePng: string;
  strokes: Stroke[];
}

export function startDocument(doc: DocRef, body: Body, people: readonly Person[], moment: Moment): Write[] {
  return [
    { entity: 'safetyDoc', record: { ...doc, kind: body.kind } },
    writeRevision(doc, { number: 1 }, body, moment),
    ...addPeople(doc, people, moment),
  ];
}

/** Nothing, when no word changed: signatures are not cleared for that. */
export function reviseDocument(edited: Revision, body: Body, moment: Moment): Write[] {
  if (hashBody(body) === edited.bodyHash) return [];
  const place = { number: edited.number + 1, parentId: edited.id };
  return [writeRevision({ id: edited.docId, wellId: edited.wellId }, place, body, moment)];
}

export function addPeople(doc: DocRef, people: readonly Person[], moment: Moment): Write[] {
  return people.map((person, index) => ({
    entity: 'attendee',
    // A millisecond apart, so that the list keeps the order in which they were picked.
    record: { ...newPart(doc, moment), ...toPerson(person), addedAt: moment.now + index },
  }));
}

export function signRevision(
  revision: Revision,
  signer: Person,
  { signatureId, imagePng, strokes }: Ink,
  moment: Moment,
): Write[] {
  const image = { ...newPart({ id: revision.docId, wellId: revision.wellId }, moment), imagePng, strokes };
  const signature = {
    id: signatureId,
    docId: revision.docId,
    wellId: revision.wellId,
    revisionId: revision.id,
    bodyHash: revision.bodyHash,
    personId: signer.personId,
    printedName: signer.name,
    statement: statementFor(revision.body, signer.personId),
    imageId: image.id,
    imageHash: hashImage(imagePng),
    signedAt: moment.now,
    clockSkewMs: moment.clockSkewMs,
    receivedAt: moment.now,
    signedInId: moment.memberId,
    signedInName: '',
  };
  return [
    { entity: 'signatureImage', record: image },
    { entity: 'signature', record: signature },
  ];
}

export function removeSigner(
  { doc }: SafetyDocument,
  signer: Signer,
  reason: string,
  moment: Moment,
): Write[] {
  return signer.attendeeIds.map((attendeeId) => writeEvent(doc, 'removed', attendeeId, reason, moment));
}

export function concludeDocument(
  { doc, current }: SafetyDocument,
  action: Exclude<EventAction, 'removed'>,
  reason: string,
  moment: Moment,
): Write[] {
  return [writeEvent(doc, action, current.id, reason, moment)];
}

function writeRevision(
  doc: DocRef,
  place: Pick<Revision, 'number' | 'parentId'>,
  body: Body,
  moment: Moment,
): Write {
  const times = { writtenAt: moment.now, receivedAt: moment.now };
  return {
    entity: 'safetyRevision',
    record: {
      ...newPart(doc, moment),
      ...place,
      body,
      bodyHash: hashBody(body),
      writtenByName: '',
      ...times,
    },
  };
}

function writeEvent(
  doc: DocRef,
  action: EventAction,
  subjectId: string,
  reason: string,
  moment: Moment,
): Write {
  return {
    entity: 'safetyEvent',
    record: { ...newPart(doc, moment), action, subjectId, reason, at: moment.now, byName: '' },
  };
}

function newPart(doc: DocRef, { newId }: Moment): { id: string; docId: string; wellId: string } {
  return { id: newId(), docId: doc.id, wellId: doc.wellId };
}
