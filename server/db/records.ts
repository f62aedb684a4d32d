import type { SyncRow } from '@domain/protocol/sync';
import type { AnyRecord, Entity, Stored } from '@domain/records/registry';
import type { Database } from './schema';
import type { RecordRow } from './tables/records';

export type SentColumns = Pick<RecordRow, 'entity' | 'id' | 'version' | 'opId' | 'body'>;

export function toSyncRow({ entity, id, version, opId, body }: SentColumns): SyncRow {
  return { entity, id, version, opId, record: body === null ? null : (JSON.parse(body) as AnyRecord) };
}

/** One of the organization's records, unfiltered: the caller decides who may see it. */
export async function findRecord<E extends Entity>(
  db: Database,
  orgId: string,
  entity: E,
  id: string,
): Promise<Stored<E> | null> {
  const [record] = await listRecords(db, orgId, entity, { id });
  return record ?? null;
}

export interface RecordFilter {
  id?: string;
  wellId?: string;
  group?: string;
}

export async function listRecords<E extends Entity>(
  db: Database,
  orgId: string,
  entity: E,
  { id, wellId, group }: RecordFilter = {},
): Promise<Stored<E>[]> {
  let query = db
    .selectFrom('records')
    .select('body')
    .where('entity', '=', entity as Entity)
    .where('orgId', '=', orgId);
  if (id !== undefined) query = query.where('id', '=', id);
  if (wellId !== undefined) query = query.where('wellId', '=', wellId);
  if (group !== undefined) query = query.where('groupKey', '=', group);
  const rows = await query.execute();
  return rows.flatMap(({ body }) => (body === null ? [] : [JSON.parse(body) as Stored<E>]));
}
