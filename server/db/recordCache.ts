import type { Lookup } from '@domain/records/definition';
import type { AnyRecord, Entity, Stored } from '@domain/records/registry';
import type { Database } from './schema';
import type { RecordRow } from './tables/records';

const LOOKUP_KEYS = ['naturalKey', 'groupKey'] as const;
type LookupKey = (typeof LOOKUP_KEYS)[number];
type KeyColumn = 'id' | LookupKey;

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

/** What is known of one kind of record. */
interface Shelf {
  records: Map<string, CachedRecord>;
  /** The ids that have had each key. One may since have moved to another. */
  idsBy: Record<LookupKey, Map<string, Set<string>>>;
  /** The keys that the database has been asked for. */
  loaded: Record<KeyColumn, Set<string>>;
}

export function createRecordCache(db: Database, orgId: string): RecordCache {
  const shelves: Partial<Record<Entity, Shelf>> = {};

  function shelfOf(entity: Entity): Shelf {
    return (shelves[entity] ??= {
      records: new Map(),
      idsBy: { naturalKey: new Map(), groupKey: new Map() },
      loaded: { id: new Set(), naturalKey: new Set(), groupKey: new Set() },
    });
  }

  function set(cached: CachedRecord): void {
    const { row } = cached;
    const { records, idsBy } = shelfOf(row.entity);
    records.set(row.id, cached);
    for (const column of LOOKUP_KEYS) {
      const key = row[column];
      if (key !== null) idsBy[column].set(key, (idsBy[column].get(key) ?? new Set<string>()).add(row.id));
    }
  }

  async function preload(entity: Entity, column: KeyColumn, keys: string[]): Promise<void> {
    const { records, loaded } = shelfOf(entity);
    const missing = [...new Set(keys)].filter((key) => !loaded[column].has(key));
    if (missing.length === 0) return;
    const rows = await db
      .selectFrom('records')
      .selectAll()
      .where('entity', '=', entity)
      .$if(column !== 'id', (query) => query.where('orgId', '=', orgId))
      .where(column, 'in', missing)
      .execute();
    for (const row of rows) {
      if (records.has(row.id)) continue;
      set({ row, record: row.body === null ? null : (JSON.parse(row.body) as AnyRecord) });
    }
    for (const key of missing) loaded[column].add(key);
  }

  async function find(entity: Entity, id: string): Promise<CachedRecord | undefined> {
    const { records, loaded } = shelfOf(entity);
    if (!loaded.id.has(id)) await preload(entity, 'id', [id]);
    return records.get(id);
  }

  function readOwn<E extends Entity>(cached: CachedRecord | undefined): Stored<E> | null {
    return cached?.row.orgId === orgId ? (cached.record as Stored<E> | null) : null;
  }

  async function select<E extends Entity>(entity: E, column: LookupKey, key: string): Promise<Stored<E>[]> {
    const { records, idsBy, loaded } = shelfOf(entity);
    if (!loaded[column].has(key)) await preload(entity, column, [key]);
    const found: Stored<E>[] = [];
    for (const id of idsBy[column].get(key) ?? []) {
      const cached = records.get(id);
      const record = readOwn<E>(cached);
      if (record && cached?.row[column] === key) found.push(record);
    }
    return found;
  }

  return {
    preload,
    set,
    find,
    lookup: {
      get: async (entity, id) => readOwn(await find(entity, id)),
      withKey: async (entity, key) => (await select(entity, 'naturalKey', key))[0] ?? null,
      inGroup: (entity, group) => select(entity, 'groupKey', group),
    },
  };
}
