import type { RecordRef } from '@domain/records/definition';
import type { Entity } from '@domain/records/registry';
import type { Sql } from '../database/queue';
import { packRefs, selectJson } from './rows';

/** A write that the server has yet to answer, without its payload. */
export interface Waiting {
  id: string;
  entity: Entity;
  recordId: string;
  title: string;
  op: 'upsert' | 'delete';
  createdAt: number;
  /** The server version that the record was last known at. Edits to one record go one push at a time. */
  baseVersion: number;
  orgVersion: number;
  naturalKey: string | null;
  payloadChars: number;
}

/** Input that lost a conflict, was refused, or was lost by the server. */
export interface NotApplied {
  id: number;
  entity: Entity;
  recordId: string;
  title: string;
  /** Null for a delete. */
  payload: Record<string, unknown> | null;
  reason: string;
  createdAt: number;
}

export function refOf({ entity, recordId }: Pick<Waiting, 'entity' | 'recordId'>): RecordRef {
  return { entity, id: recordId };
}

/** The outbox in order: all of it, or the edits of some records. */
export function listWaiting(sql: Sql, refs?: RecordRef[]): Promise<Waiting[]> {
  const isWanted = '(outbox.entity, record_id) in (select value ->> 0, value ->> 1 from json_each(?))';
  return selectJson(
    sql,
    `select json_object('id', outbox.id, 'entity', outbox.entity, 'recordId', record_id, 'title', title,
       'op', iif(payload is null, 'delete', 'upsert'), 'createdAt', created_at, 'baseVersion', ifnull(version, 0),
       'orgVersion', ifnull(org_version, 0), 'naturalKey', natural_key, 'payloadChars', ifnull(length(payload), 0)) as json
     from outbox left join records on records.entity = outbox.entity and records.id = record_id
     ${refs ? `where ${isWanted}` : ''} order by position`,
    ...(refs ? [packRefs(refs)] : []),
  );
}

export async function countWaiting(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ count: number }>('select count(*) as count from outbox');
  return row?.count ?? 0;
}

export async function loadPayloads(sql: Sql, operationIds: string[]): Promise<Map<string, object | null>> {
  return new Map(
    await selectJson<[string, object | null]>(
      sql,
      'select json_array(id, json(payload)) as json from outbox where id in (select value from json_each(?))',
      JSON.stringify(operationIds),
    ),
  );
}

export async function removeWaiting(sql: Sql, operationIds: string[]): Promise<void> {
  if (operationIds.length === 0) return;
  await sql.run(
    'delete from outbox where id in (select value from json_each(?))',
    JSON.stringify(operationIds),
  );
}

/** Moves operations, each given as its id and the reason, from the outbox to the "Not applied" list. */
export async function turnDown(sql: Sql, reasons: [string, string][]): Promise<void> {
  if (reasons.length === 0) return;
  await sql.run(
    `insert into not_applied (entity, record_id, title, payload, reason, created_at)
     select entity, record_id, title, payload, value ->> 1, created_at
     from json_each(?) cross join outbox on outbox.id = value ->> 0 order by position`,
    JSON.stringify(reasons),
  );
  await removeWaiting(
    sql,
    reasons.map(([id]) => id),
  );
}

export async function addNotApplied(sql: Sql, entries: Omit<NotApplied, 'id'>[]): Promise<void> {
  if (entries.length === 0) return;
  await sql.run(
    `insert into not_applied (entity, record_id, title, payload, reason, created_at)
     select value ->> 'entity', value ->> 'recordId', value ->> 'title', value ->> 'payload', value ->> 'reason',
       value ->> 'createdAt' from json_each(?)`,
    JSON.stringify(entries),
  );
}

export function listNotApplied(sql: Sql): Promise<NotApplied[]> {
  return selectJson(
    sql,
    `select json_object('id', id, 'entity', entity, 'recordId', record_id, 'title', title, 'payload', json(payload),
       'reason', reason, 'createdAt', created_at) as json from not_applied order by id`,
  );
}

export function removeNotApplied(sql: Sql, id: number): Promise<void> {
  return sql.run('delete from not_applied where id = ?', id);
}
