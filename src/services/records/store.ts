import type { Actor } from '@domain/permissions';
import type { BaseFields, RecordRef, Write } from '@domain/records/definition';
import type { Entity, Fields, Stored } from '@domain/records/registry';
import type { LocalDatabase, Sql } from '../database/queue';
import { refOf, removeNotApplied, type NotApplied } from './outbox';
import { createLookup, selectRecords, type RecordFilter } from './rows';
import { writeLocally, type LocalWrite } from './write';

/** What a change touched: kinds of record, or the outbox, history and "Not applied" list. */
export type Subject = Entity | 'sync';

export interface StoreChange {
  subjects: ReadonlySet<Subject>;
  /** Made on this tablet, so there is something to push. */
  isLocal: boolean;
}

/** One member's records on this tablet. Writes work offline, and throw a `RecordError` when refused. */
export interface RecordStore {
  get<E extends Entity>(entity: E, id: string): Promise<Stored<E> | null>;
  list<E extends Entity>(entity: E, filter?: RecordFilter): Promise<Stored<E>[]>;
  /** Pass the record's `version` too, and an edit that began before somebody else's change is refused. */
  save<E extends Entity>(entity: E, draft: Fields<E>): Promise<Stored<E>>;
  /** All or nothing: the removals first, then the writes in order. */
  saveAll(writes: Write[], removals?: RecordRef[]): Promise<void>;
  remove(entity: Entity, id: string): Promise<void>;
  /** Makes the input a new edit on top of what the server has now. */
  applyAgain(entry: NotApplied): Promise<void>;
  discard(entry: NotApplied): Promise<void>;
  subscribe(listener: (change: StoreChange) => void): () => void;
  announce(change: StoreChange): void;
}

export interface StoreOptions {
  database: LocalDatabase;
  actor: Actor;
  createId(): string;
  now(): number;
}

export function createRecordStore({ database, actor, createId, now }: StoreOptions): RecordStore {
  const listeners = new Set<(change: StoreChange) => void>();

  function announce(change: StoreChange): void {
    for (const listener of listeners) listener(change);
  }

  async function commit(writes: LocalWrite[], alongside?: (sql: Sql) => Promise<void>): Promise<unknown[]> {
    const attempt = { actor, now: now(), madeAt: now() };
    const records = await database.transaction(async (sql) => {
      const written = [];
      for (const write of writes) written.push(await writeLocally(sql, write, attempt, createId()));
      await alongside?.(sql);
      return written;
    });
    announce({
      subjects: new Set(['sync', ...writes.map(({ entity }) => entity)]),
      isLocal: writes.length > 0,
    });
    return records;
  }

  const saving = (entity: Entity, draft: BaseFields): LocalWrite => ({ entity, id: draft.id, draft });
  const removing = ({ entity, id }: RecordRef): LocalWrite => ({ entity, id, draft: null });

  return {
    get: createLookup(database).get,
    list: (entity, filter) => selectRecords(database, entity, filter),
    save: async (entity, draft) => (await commit([saving(entity, draft)]))[0] as Stored<typeof entity>,
    async saveAll(writes, removals = []) {
      await commit([
        ...removals.map(removing),
        ...writes.map(({ entity, record }) => saving(entity, record)),
      ]);
    },
    async remove(entity, id) {
      await commit([removing({ entity, id })]);
    },
    async applyAgain(entry) {
      const draft = entry.payload as BaseFields | null;
      await commit([{ ...refOf(entry), draft }], (sql) => removeNotApplied(sql, entry.id));
    },
    async discard({ id }) {
      await commit([], (sql) => removeNotApplied(sql, id));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    announce,
  };
}
