import type { LocalDatabase } from '../database/queue';

/** The document that this tablet is locked on, if it is being passed round. */
export async function readPassedDocId(database: LocalDatabase): Promise<string | null> {
  const [row] = await database.all<{ doc_id: string }>('select doc_id from passed_tablet');
  return row?.doc_id ?? null;
}

export function writePassedDocId(database: LocalDatabase, docId: string | null): Promise<void> {
  return database.transaction(async (sql) => {
    await sql.run('delete from passed_tablet');
    if (docId !== null) await sql.run('insert into passed_tablet values (?)', docId);
  });
}
