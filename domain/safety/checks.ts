import { can, type Actor } from '../permissions';
import { conflict, forbidden, invalid, type Change, type Lookup, type Problem } from '../records/definition';
import { hashBody, isApprover, KINDS, statementFor, type DocKind } from './body';
import { canTakeSignature, explainBlockedSave, listSigners, loadDocument } from './document';
import { EMPTY_PAD_MESSAGE, hashImage, isSignedImage } from './image';
import type { Attendee, Revision, SafetyEvent, Signature, SignatureImage } from './parts';
import { isPadEmpty } from './strokes';

// None of these asks whether the document has since been edited, voided or had the signer removed.
// An offline tablet cannot know that, and a signature that was honestly given must reach the server.

export const MAX_ATTENDEES = 200;

type Verdict = Promise<Problem | null>;

interface Part {
  docId: string;
  wellId: string;
}

export async function isListed(lookup: Lookup, docId: string, memberId: string): Promise<boolean> {
  return (await lookup.inGroup('attendee', docId)).some(({ personId }) => personId === memberId);
}

export function checkWriterOf(kind: DocKind, { role }: Actor): Problem | null {
  return can(role, KINDS[kind].writtenBy)
    ? null
    : forbidden(`Only an HSE officer or an admin can write a ${KINDS[kind].noun}.`);
}

export async function checkRevision({ after, actor }: Change<Revision>, lookup: Lookup): Verdict {
  const { body } = after;
  const doc = await lookup.get('safetyDoc', after.docId);
  const refusal = await checkAuthor(after, actor, lookup);
  if (refusal) return refusal;
  if (doc?.kind !== body.kind) return invalid('A document cannot change its kind.');
  if (after.bodyHash !== hashBody(body)) return invalid('The hash does not match the text.');
  const hasParent = (await lookup.inGroup('safetyRevision', after.docId)).some(
    ({ id, number }) => number === after.number - 1 && id === (after.parentId ?? id),
  );
  const isFirst = after.number === 1 && after.parentId === undefined;
  if (!isFirst && !hasParent) return invalid('The revision before this one is missing.');
  if (body.kind !== 'permit') return null;
  const approver = await lookup.get('member', body.approverId);
  if (!approver) return invalid('Choose an approver from the team.', 'body.approverId');
  return approver.displayName === body.approverName
    ? null
    : wrongName(approver.displayName, 'body.approverId');
}

export async function checkAttendee({ after, actor }: Change<Attendee>, lookup: Lookup): Verdict {
  const refusal = await checkAuthor(after, actor, lookup);
  if (refusal) return refusal;
  const member = await lookup.get('member', after.personId);
  const isMember = member !== null;
  if (isMember === after.isGuest) {
    return invalid(isMember ? 'A member cannot be listed as a guest.' : 'That person is not on the team.');
  }
  if (member && member.displayName !== after.name) return wrongName(member.displayName, 'name');
  const listed = await lookup.inGroup('attendee', after.docId);
  if (listed.length < MAX_ATTENDEES) return null;
  return invalid(`A document can list at most ${MAX_ATTENDEES} people. Start a second one for the rest.`);
}

export async function checkImage({ after, actor }: Change<SignatureImage>, lookup: Lookup): Verdict {
  const mayRead =
    can(actor.role, 'readAllSafetyDocs') || (await isListed(lookup, after.docId, actor.memberId));
  if (!mayRead) return forbidden('You can sign only a document that lists you.');
  if (!(await findKind(after, lookup))) return missingDocument();
  return isPadEmpty(after.strokes) || !isSignedImage(after.imagePng) ? invalid(EMPTY_PAD_MESSAGE) : null;
}

export async function checkSignature({ after, actor }: Change<Signature>, lookup: Lookup): Verdict {
  if (after.signedInId !== actor.memberId) {
    return forbidden('Only the member whose session took a signature can send it.');
  }
  const revision = await lookup.get('safetyRevision', after.revisionId);
  if (revision?.docId !== after.docId || revision.wellId !== after.wellId) return missingDocument();

  const { body } = revision;
  const { personId, printedName } = after;
  const signsOff = isApprover(body, personId);
  if (!canTakeSignature(actor, { personId, isApprover: signsOff })) {
    return forbidden(
      signsOff
        ? 'Only its approver can sign off a permit, from their own session.'
        : 'Crew can sign only for themselves.',
    );
  }
  const isNamed =
    body.kind === 'permit' && signsOff
      ? printedName === body.approverName
      : (await lookup.inGroup('attendee', after.docId)).some(
          (attendee) => attendee.personId === personId && attendee.name === printedName,
        );
  if (!isNamed) return forbidden(`${printedName} is not listed on this document.`);

  if (after.bodyHash !== revision.bodyHash || after.statement !== statementFor(body, after.personId)) {
    return invalid('This signature was made for other text. Read the document and sign again.');
  }
  const image = await lookup.get('signatureImage', after.imageId);
  const hasImage =
    image?.docId === after.docId &&
    image.createdBy === actor.memberId &&
    hashImage(image.imagePng) === after.imageHash;
  return hasImage ? null : invalid('This signature has no image of its own. Sign again on the pad.');
}

export async function checkEvent({ after, actor }: Change<SafetyEvent>, lookup: Lookup): Verdict {
  const refusal = await checkAuthor(after, actor, lookup);
  if (refusal) return refusal;
  const document = await loadDocument(lookup, after.docId);
  if (!document) return missingDocument();
  if (after.action !== 'saved' && after.reason.trim() === '') return invalid('Reason is required.', 'reason');
  if (after.action === 'removed') {
    return document.attendees.some(({ id }) => id === after.subjectId)
      ? null
      : invalid('That person is not listed.');
  }

  const revision = document.revisions.find(({ id }) => id === after.subjectId);
  if (!revision) return missingDocument();
  const isPermit = document.doc.kind === 'permit';
  if (after.action === 'closedOut' && !isPermit) return invalid('Only a permit is closed out.');
  if (after.action !== 'saved') return null;
  if (isPermit) return invalid("A permit takes effect with its approver's sign-off.");
  const blocked = explainBlockedSave(listSigners(document, revision).filter(({ removal }) => !removal));
  return blocked ? conflict(`"${revision.body.topic}" was not saved. ${blocked}`) : null;
}

async function checkAuthor(part: Part, actor: Actor, lookup: Lookup): Verdict {
  const kind = await findKind(part, lookup);
  return kind ? checkWriterOf(kind, actor) : missingDocument();
}

async function findKind({ docId, wellId }: Part, lookup: Lookup): Promise<DocKind | null> {
  const doc = await lookup.get('safetyDoc', docId);
  return doc?.wellId === wellId ? doc.kind : null;
}

function wrongName(displayName: string, field: string): Problem {
  return invalid(
    `A member is listed under their own name. Choose ${displayName} from the team again.`,
    field,
  );
}

function missingDocument(): Problem {
  return invalid('Its document or revision does not exist.');
}
