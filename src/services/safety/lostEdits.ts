import type { SafetyDocument } from '@domain/safety/document';
import type { StoredRevision } from '@domain/safety/lineage';
import type { Workspace } from '../workspace';
import { listSummaries, readManyDocuments } from './documents';

/** The server keeps such an edit with its signatures, so it never enters the outbox's "Not applied" list. */
export interface LostEdit {
  document: SafetyDocument;
  revision: StoredRevision;
}

/** The member's edits that lost to another's, until they edit that document again or dismiss them. */
export async function listOwnLostEdits({
  database,
  actor: { memberId },
}: Pick<Workspace, 'database' | 'actor'>): Promise<LostEdit[]> {
  const rows = await database.all<{ revision_id: string }>('select revision_id from dismissed_edits');
  const dismissed = new Set(rows.map(({ revision_id }) => revision_id));
  const docIdByEdit = new Map<string, string>();
  for (const { id: docId, lostEdits } of await listSummaries(database, { lostBy: memberId })) {
    for (const { id, authorId } of lostEdits) {
      if (authorId === memberId && !dismissed.has(id)) docIdByEdit.set(id, docId);
    }
  }
  const documents = await readManyDocuments(database, [...docIdByEdit.values()]);
  return documents.flatMap((document) =>
    document.revisions.filter(({ id }) => docIdByEdit.has(id)).map((revision) => ({ document, revision })),
  );
}

export async function dismissLostEdit(
  { database, records }: Pick<Workspace, 'database' | 'records'>,
  revisionId: string,
): Promise<void> {
  await database.transaction((sql) =>
    sql.run('insert or ignore into dismissed_edits values (?)', revisionId),
  );
  records.announce({ subjects: new Set(['safetyRevision']), isLocal: false });
}
