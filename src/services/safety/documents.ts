import type { Entity } from '@domain/records/registry';
import { assembleDocument, type SafetyDocument } from '@domain/safety/document';
import type { DocParts } from '@domain/safety/parts';
import { summarizeDocument, type DocSummary } from '@domain/safety/summary';
import type { LocalDatabase, Sql } from '../database/queue';
import { selectJson } from '../records/rows';

export const DOCUMENT_ENTITIES = [
  'safetyDoc',
  'safetyRevision',
  'attendee',
  'signature',
  'safetyEvent',
] as const satisfies Entity[];

/** Few enough that a first list after a long pull never keeps a signature from being stored. */
const DOCUMENTS_PER_TURN = 100;

type Part = DocParts['doc'] & { docId?: string };

/** Without their pictures, in one query. A document whose text has yet to arrive is left out. */
async function readDocuments(sql: Sql, docIds: readonly string[]): Promise<SafetyDocument[]> {
  const rows = await selectJson<[Entity, Part]>(
    sql,
    `select '["' || entity || '",' || body || ']' as json from records indexed by records_by_group
     where entity in (select value from json_each(?)) and group_key in (select value from json_each(?))
       and group_key is not null`,
    JSON.stringify(DOCUMENT_ENTITIES),
    JSON.stringify(docIds),
  );
  const groups = new Map<string, Part[]>();
  for (const [entity, part] of rows) {
    const key = `${entity} ${part.docId ?? part.id}`;
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    group.push(part);
  }
  return docIds.flatMap((docId) => {
    const [[doc] = [], revisions, attendees, signatures, events] = DOCUMENT_ENTITIES.map(
      (entity) => groups.get(`${entity} ${docId}`) ?? [],
    );
    const parts = { doc, revisions, attendees, signatures, events } as unknown as DocParts;
    return (doc && assembleDocument(parts)) ?? [];
  });
}

export async function readDocument(sql: Sql, docId: string): Promise<SafetyDocument | null> {
  return (await readDocuments(sql, [docId]))[0] ?? null;
}

export async function readManyDocuments(
  database: LocalDatabase,
  docIds: readonly string[],
): Promise<SafetyDocument[]> {
  const documents: SafetyDocument[] = [];
  for (let start = 0; start < docIds.length; start += DOCUMENTS_PER_TURN) {
    documents.push(...(await readDocuments(database, docIds.slice(start, start + DOCUMENTS_PER_TURN))));
  }
  return documents;
}

export type SummaryFilter = { wellId: string } | { waitingFor: string } | { lostBy: string } | 'all';

/** Newest first. */
export async function listSummaries(database: LocalDatabase, filter: SummaryFilter): Promise<DocSummary[]> {
  await fillSummaries(database);
  const [condition, ...params] = toCondition(filter);
  const query = `select body as json from safety_summaries where ${condition}`;
  const summaries = await selectJson<DocSummary>(database, query, ...params);
  return summaries.sort((a, b) => b.startsAt - a.startsAt);
}

function toCondition(filter: SummaryFilter): string[] {
  if (filter === 'all') return ['true'];
  if ('wellId' in filter) return [`body ->> 'wellId' = ?`, filter.wellId];
  if ('lostBy' in filter)
    return [`? in (select value ->> 'authorId' from json_each(body, '$.lostEdits'))`, filter.lostBy];
  return [`? in (select value from json_each(body, '$.waitingIds'))`, filter.waitingFor];
}

async function fillSummaries(database: LocalDatabase): Promise<void> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const afterId: string = lastId;
    lastId = await database.transaction((sql) => fillTurn(sql, afterId));
  }
}

/** Each turn looks afresh for what is missing, so lists that load together share the work. */
async function fillTurn(sql: Sql, afterId: string): Promise<string | undefined> {
  const missing = `select json_quote(id) as json from records
    where entity = 'safetyDoc' and id > ? and id not in (select doc_id from safety_summaries)
    order by id limit ${DOCUMENTS_PER_TURN}`;
  const docIds = (await selectJson<string>(sql, missing, afterId)).sort();
  if (docIds.length === 0) return undefined;
  await sql.run(
    `insert into safety_summaries select value ->> 'id', value from json_each(?)`,
    JSON.stringify((await readDocuments(sql, docIds)).map(summarizeDocument)),
  );
  return docIds.length === DOCUMENTS_PER_TURN ? docIds.at(-1) : undefined;
}
