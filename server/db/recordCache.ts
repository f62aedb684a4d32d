import type { Lookup } from '@domain/records/definition';
import type { AnyRecord, Entity, Stored } from '@domain/records/registry';
import type { Database } from './schema';
import type { RecordRow } from './tables/records';

type KeyColumn = 'id' | 'naturalKey' | 'groupKey';
const KEY_COLUMNS: KeyColumn[] = ['id', 'naturalKey', 'groupKey'];

export interface CachedRecord {
  row: RecordRow;
  record: AnyRecord | null;
}

/** One organization's records as a request sees them: each is read once, and its own writes lie on top. */
export interface RecordCache {
  lookup: Lookup;
  /** Reads many in one query, so that the lookups that follow need none. */
  preload(entity: Entity, column: KeyColumn, keys: string[]): Promise<void>;
  /** Finds tombstones too, and, as ids are global, another organization's record. */
  find(entity: Entity, id: string): Promise<CachedRecord | undefined>;
  set(cached: CachedRecord): void;
}

export function createRecordCache(db: Database, orgId: string): RecordCache {
  const records = new Map<string, CachedRecord>();
  const idsByKey = new Map<string, Set<string>>();
  const loaded = new Set<string>();

  function set(cached: CachedRecord): void {
    const { row } = cached;
    records.set(`${row.entity} ${row.id}`, cached);
    for (const column of KEY_COLUMNS) {
      if (row[column] === null) continue;
      const slot = `${row.entity} ${column} ${row[column]}`;
      idsByKey.set(slot, (idsByKey.get(slot) ?? new Set<string>()).add(row.id));
    }
  }

  async function preload(entity: Entity, column: KeyColumn, keys: string[]): Promise<void> {
    const missing = keys.filter((key) => !loaded.has(`${entity} ${column} ${key}`));
    if (missing.length === 0) return;
    const rows = await db
      .selectFrom('records')
      .selectAll()
      .where('entity', '=', entity)
      .$if(column !== 'id', (query) => query.where('orgId', '=', orgId))
      .where(column, 'in', missing)
      .execute();
    for (const row of rows) {
      if (records.has(`${entity} ${row.id}`)) continue;
      set({ row, record: row.body === null ? null : (JSON.parse(row.body) as AnyRecord) });
    }
    for (const key of missing) loaded.add(`${entity} ${column} ${key}`);
  }

  async function select<E extends Entity>(entity: E, column: KeyColumn, key: string): Promise<Stored<E>[]> {
    await preload(entity, column, [key]);
    const found: AnyRecord[] = [];
    for (const id of idsByKey.get(`${entity} ${column} ${key}`) ?? []) {
      const cached = records.get(`${entity} ${id}`);
      if (cached?.record && cached.row.orgId === orgId && cached.row[column] === key)
        found.push(cached.record);
    }
    return found as Stored<E>[];
  }

  return {
    preload,
    set,
    async find(entity, id) {
      await preload(entity, 'id', [id]);
      return records.get(`${entity} ${id}`);
    },
    lookup: {
      get: async (entity, id) => (await select(entity, 'id', id))[0] ?? null,
      withKey: async (entity, key) => (await select(entity, 'naturalKey', key))[0] ?? null,
      inGroup: (entity, group) => select(entity, 'groupKey', group),
    },
  };
}
