import type { DocParts, SafetyEvent } from './parts';

// Which of a document's texts stands. Seals cover the answer, and the order of the rest, so neither
// may ever change for records that are already stored.

export type StoredRevision = DocParts['revisions'][number];

type Revisions = readonly StoredRevision[];

/** The current one first, then by falling number. `events` are in order of time. */
export function sortRevisions(revisions: Revisions, events: readonly SafetyEvent[]): StoredRevision[] {
  const sorted = [...revisions].sort((a, b) => b.number - a.number || compareReceipt(a, b));
  // The text that was closed out or voided stays current, whatever edit syncs later.
  const ending = events.find(({ action }) => action === 'closedOut' || action === 'voided');
  const current = sorted.find(({ id }) => id === ending?.subjectId) ?? followEdits(revisions);
  return current ? [current, ...sorted.filter((revision) => revision !== current)] : [];
}

/** Edits that the current text did not grow from. Takes the result of `sortRevisions`. */
export function listUnapplied(revisions: Revisions): StoredRevision[] {
  const applied = new Set<StoredRevision>();
  for (let step = revisions[0]; step; step = findParent(revisions, step)) applied.add(step);
  return revisions.filter((revision) => !applied.has(revision));
}

/** Each author's last word on the document, where it was not applied and differs from the current text. */
export function listLostEdits(revisions: Revisions): StoredRevision[] {
  const isLastWord = (edit: StoredRevision): boolean =>
    !revisions.some((other) => other.createdBy === edit.createdBy && compareReceipt(edit, other) < 0);
  return listUnapplied(revisions).filter(
    (edit) => edit.bodyHash !== revisions[0]?.bodyHash && isLastWord(edit),
  );
}

/** The server wins: of two edits of one text, the first that it received stands, and so do edits of that. */
function followEdits(revisions: Revisions): StoredRevision | undefined {
  const [first, ...edits] = [...revisions].sort((a, b) => a.number - b.number || compareReceipt(a, b));
  return first && edits.reduce((standing, edit) => (isEditOf(standing, edit) ? edit : standing), first);
}

function findParent(revisions: Revisions, edit: StoredRevision): StoredRevision | undefined {
  const [nearest, ...others] = revisions.filter((revision) => isEditOf(revision, edit));
  // Of two texts with one number, an edit that names neither most likely followed its own author's.
  const isOwn = ({ number, createdBy }: StoredRevision): boolean =>
    number === nearest?.number && createdBy === edit.createdBy;
  return nearest && ([nearest, ...others].find(isOwn) ?? nearest);
}

/** A revision that names no parent counts as an edit of any earlier one. */
function isEditOf(parent: StoredRevision, edit: StoredRevision): boolean {
  return edit.number > parent.number && (edit.parentId ?? parent.id) === parent.id;
}

/** One push can bring several edits in the same millisecond. */
function compareReceipt(a: StoredRevision, b: StoredRevision): number {
  const isUnsent = ({ version }: StoredRevision): number => Number(version === 0);
  const byId = Number(a.id > b.id) - Number(a.id < b.id);
  return isUnsent(a) - isUnsent(b) || a.receivedAt - b.receivedAt || a.number - b.number || byId;
}
