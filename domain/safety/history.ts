import { isApprover } from './body';
import type { SafetyDocument } from './document';
import { listUnapplied } from './lineage';
import type { SafetyEvent } from './parts';

export interface HistoryLine {
  id: string;
  at: number;
  text: string;
}

/** Who wrote, signed off, saved, removed, voided and closed out, oldest first. */
export function listHistory(document: SafetyDocument): HistoryLine[] {
  const unapplied = listUnapplied(document.revisions);
  const revisions = document.revisions.map((revision) => ({
    id: revision.id,
    at: revision.writtenAt,
    text: `${revision.writtenByName} wrote revision ${revision.number}${unapplied.includes(revision) ? ', which was not applied' : ''}`,
  }));
  const events = document.events.map((event) => ({
    id: event.id,
    at: event.at,
    text: `${event.byName} ${describeEvent(document, event)}${event.reason && `: ${event.reason}`}`,
  }));
  const signOffs = document.revisions.flatMap(({ id: revisionId, number, body }) =>
    document.signatures
      .filter((signature) => signature.revisionId === revisionId && isApprover(body, signature.personId))
      .map(({ id, signedAt, printedName }) => ({
        id,
        at: signedAt,
        text: `${printedName} signed off revision ${number}`,
      })),
  );
  return [...revisions, ...signOffs, ...events].sort((a, b) => a.at - b.at);
}

function describeEvent({ attendees, revisions }: SafetyDocument, { action, subjectId }: SafetyEvent): string {
  const isSubject = ({ id }: { id: string }): boolean => id === subjectId;
  switch (action) {
    case 'saved':
      return `saved revision ${revisions.find(isSubject)?.number ?? ''}`;
    case 'removed':
      return `removed ${attendees.find(isSubject)?.name ?? 'an attendee'}`;
    case 'voided':
      return 'voided the document';
    case 'closedOut':
      return 'closed out the permit';
  }
}
