import type { Lookup, RecordRef } from '@domain/records/definition';
import { keysOf, type AnyRecord, type Entity, type Stored } from '@domain/records/registry';
import type { SQLiteBindValue } from 'expo-sqlite';
import type { Sql } from '../database/queue';

// The records table. Rows cross to and from SQLite in bulk, since every call costs milliseconds in a browser.

export interface RecordFilter {
  id?: string;
  wellId?: string;
  group?: string;
  naturalKey?: string;
}

const FILTER_COLUMNS = {
  id: 'id',
  wellId: 'well_id',
  group: 'group_key',
  naturalKey: 'natural_key',
} as const;

const KEY_COLUMNS = ['well_id', 'natural_key', 'group_key'];
const CONTENT_COLUMNS = ['version', 'foreign_version', 'body'];
const ROWS_PER_INSERT = 250;

export interface LocalRow extends RecordRef {
  version: number;
  foreignVersion: number;
  record: AnyRecord | null;
}

export interface HeldRow extends LocalRow {
  isDoubted: boolean;
}

export function refKey({ entity, id }: RecordRef): string {
  return `${entity} ${id}`;
}

/** As one parameter for `json_each`: a list of `[entity, id]`. */
export function packRefs(refs: RecordRef[]): string {
  return JSON.stringify(refs.map(({ entity, id }) => [entity, id]));
}

/** Runs a query whose one column, `json`, is JSON text. */
export async function selectJson<T>(sql: Sql, query: string, ...params: (string | number)[]): Promise<T[]> {
  const [row] = await sql.all<{ list: string | null }>(
    `select group_concat(json) as list from (${query})`,
    ...params,
  );
  return JSON.parse(`[${row?.list ?? ''}]`) as T[];
}

export function selectRecords<E extends Entity>(
  sql: Sql,
  entity: E,
  filter: RecordFilter = {},
): Promise<Stored<E>[]> {
  const given = Object.entries(filter).filter(([, value]) => value !== undefined) as [
    keyof RecordFilter,
    string,
  ][];
  const conditions = given.map(([key]) => ` and ${FILTER_COLUMNS[key]} = ?`).join('');
  const query = `select body as json from records where entity = ?${conditions}`;
  return selectJson(sql, query, entity, ...given.map(([, value]) => value));
}

export function createLookup(sql: Sql): Lookup {
  return {
    get: async (entity, id) => (await selectRecords(sql, entity, { id }))[0] ?? null,
    withKey: async (entity, naturalKey) => (await selectRecords(sql, entity, { naturalKey }))[0] ?? null,
    inGroup: (entity, group) => selectRecords(sql, entity, { group }),
  };
}

const HELD_ROW = `'[' || json_array(entity, records.id, version, foreign_version, is_doubted) || ',' || ifnull(body, 'null') || ']'`;

async function selectHeld(sql: Sql, from: string, ...params: string[]): Promise<HeldRow[]> {
  type Packed = [[Entity, string, number, number, number], AnyRecord | null];
  const rows = await selectJson<Packed>(sql, `select ${HELD_ROW} as json from ${from}`, ...params);
  return rows.map(([[entity, id, version, foreignVersion, isDoubted], record]) => {
    return { entity, id, version, foreignVersion, isDoubted: isDoubted === 1, record };
  });
}

/** The rows held for these records, tombstones included, by `refKey`. */
export async function findRows(sql: Sql, refs: RecordRef[]): Promise<Map<string, HeldRow>> {
  const from = `json_each(?) cross join records on entity = value ->> 0 and records.id = value ->> 1`;
  const rows = await selectHeld(sql, from, packRefs(refs));
  return new Map(rows.map((row) => [refKey(row), row]));
}

export function listDoubtedRows(sql: Sql): Promise<HeldRow[]> {
  return selectHeld(sql, 'records indexed by doubted_records where is_doubted order by records.rowid');
}

/** `stored` is what `findRows` gave for them in this transaction. */
export async function putRows(
  sql: Sql,
  rows: LocalRow[],
  stored: ReadonlyMap<string, LocalRow>,
): Promise<void> {
  const withNewKeys: SQLiteBindValue[][] = [];
  const withSameKeys: SQLiteBindValue[][] = [];
  for (const row of rows) {
    const { entity, id, version, foreignVersion, record } = row;
    const { wellId, naturalKey, group } = keysOf(entity, record);
    const before = stored.get(refKey(row));
    const old = before && keysOf(entity, before.record);
    const hasSameKeys = old?.wellId === wellId && old.naturalKey === naturalKey && old.group === group;
    const body = record && JSON.stringify(record);
    (hasSameKeys ? withSameKeys : withNewKeys).push([
      entity,
      id,
      wellId,
      naturalKey,
      group,
      version,
      foreignVersion,
      body,
    ]);
  }
  // SQLite rewrites the indexes of every column that is set, changed or not, and those are most of a write.
  await upsertRows(sql, withSameKeys, CONTENT_COLUMNS);
  await upsertRows(sql, withNewKeys, [...KEY_COLUMNS, ...CONTENT_COLUMNS]);
  await dropDisplacedSamples(sql, rows);
}

async function upsertRows(sql: Sql, rows: SQLiteBindValue[][], replaced: string[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const chunk = rows.slice(start, start + ROWS_PER_INSERT);
    await sql.run(
      `insert into records (entity, id, ${KEY_COLUMNS.join()}, ${CONTENT_COLUMNS.join()})
       values ${chunk.map(() => '(?,?,?,?,?,?,?,?)').join()}
       on conflict do update set ${replaced.map((column) => `${column} = excluded.${column}`).join()}, is_doubted = 0`,
      ...chunk.flat(),
    );
  }
}

export async function dropRows(sql: Sql, refs: RecordRef[]): Promise<void> {
  if (refs.length === 0) return;
  await sql.run(
    'delete from records where (entity, id) in (select value ->> 0, value ->> 1 from json_each(?))',
    packRefs(refs),
  );
}

/** A real record takes its natural key, such as a report's date, from a sample. */
async function dropDisplacedSamples(sql: Sql, rows: LocalRow[]): Promise<void> {
  if (rows.every(({ record }) => !record || record.isSample)) return;
  await sql.run(
    `delete from records indexed by sample_records where version = 0 and body ->> 'isSample' and exists (
       select 1 from records as other
       where other.entity = records.entity and other.natural_key = records.natural_key and other.id != records.id)`,
  );
}
