import type { Lookup, RecordRef } from '@domain/records/definition';
import { keysOf, type AnyRecord, type Entity, type Stored } from '@domain/records/registry';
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
  const rows = await selectHeld(sql, from, JSON.stringify(refs.map(({ entity, id }) => [entity, id])));
  return new Map(rows.map((row) => [refKey(row), row]));
}

export function listDoubtedRows(sql: Sql): Promise<HeldRow[]> {
  return selectHeld(sql, 'records indexed by doubted_records where is_doubted order by records.rowid');
}

export async function putRows(sql: Sql, rows: LocalRow[]): Promise<void> {
  if (rows.length === 0) return;
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const chunk = rows.slice(start, start + ROWS_PER_INSERT);
    const cells = chunk.flatMap(({ entity, id, version, foreignVersion, record }) => {
      const { wellId, naturalKey, group } = keysOf(entity, record);
      return [
        entity,
        id,
        wellId,
        naturalKey,
        group,
        version,
        foreignVersion,
        record && JSON.stringify(record),
      ];
    });
    await sql.run(
      `insert into records (entity, id, well_id, natural_key, group_key, version, foreign_version, body)
       values ${chunk.map(() => '(?,?,?,?,?,?,?,?)').join()}
       on conflict do update set well_id = excluded.well_id, natural_key = excluded.natural_key,
         group_key = excluded.group_key, version = excluded.version, foreign_version = excluded.foreign_version,
         body = excluded.body, is_doubted = 0`,
      ...cells,
    );
  }
  await dropDisplacedSamples(sql, rows);
}

export async function dropRows(sql: Sql, refs: RecordRef[]): Promise<void> {
  if (refs.length === 0) return;
  await sql.run(
    'delete from records where (entity, id) in (select value ->> 0, value ->> 1 from json_each(?))',
    JSON.stringify(refs.map(({ entity, id }) => [entity, id])),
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
