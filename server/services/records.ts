import type { BaseFields, Lookup, RecordRef } from '@domain/records/definition';
import { findProblems, pickFields } from '@domain/records/decide';
import { definitionOf, keysOf, type Entity, type Fields, type Stored } from '@domain/records/registry';
import type { Context } from '../context';
import { insertMany } from '../db/bulk';
import { createRecordCache, type CachedRecord, type RecordCache } from '../db/recordCache';
import { findRecord, toSyncRow } from '../db/records';
import type { Database } from '../db/schema';
import type { RecordRow } from '../db/tables/records';
import { HttpError } from '../errors';

/** One transaction on an organization's records. Reads see its earlier writes. */
export interface RecordBatch extends Lookup {
  /** For other tables that must change together with the records. */
  db: Database;
  cache: RecordCache;
  /** Saves a record that the server itself writes. Only its schema is checked. */
  put<E extends Entity>(entity: E, fields: Fields<E>, createdBy?: string): Promise<Stored<E>>;
  /** Saves a record that has passed its checks, or its tombstone for null. */
  commit(ref: RecordRef, fields: BaseFields | null, origin: Origin): Promise<CachedRecord>;
  /** Makes tablets pull a record again although it has not changed. */
  resend(ref: RecordRef): Promise<void>;
  /** The stretch of the organization's sequence that this batch has filled so far, and the rows in it. */
  listChanges(): { epoch: number; fromSeq: number; toSeq: number; rows: RecordRow[] };
}

interface Origin {
  memberId: string | null;
  opId: string | null;
}

/**
 * The one way in which records change. An organization's writers take turns on its sequence row, so changes
 * commit in sequence order and a pull can never pass one that has yet to commit.
 */
export async function writeRecords<T>(
  ctx: Context,
  orgId: string,
  work: (batch: RecordBatch) => Promise<T>,
): Promise<T> {
  const changed = new Map<string, CachedRecord>();
  const listRows = (): RecordRow[] => Array.from(changed.values(), ({ row }) => row);

  const outcome = await ctx.db.transaction().execute(async (db) => {
    const { epoch, seq: fromSeq } = await lockSequence(db, orgId, ctx.now());
    let seq = fromSeq;
    const cache = createRecordCache(db, orgId);
    const replaced = new Map<string, RecordRef>();

    function stage(cached: CachedRecord, isNew: boolean): CachedRecord {
      const { row } = cached;
      const key = `${row.entity} ${row.id}`;
      if (!isNew && !changed.has(key)) replaced.set(key, row);
      changed.set(key, cached);
      cache.set(cached);
      return cached;
    }

    const commit: RecordBatch['commit'] = async ({ entity, id }, fields, { memberId, opId }) => {
      const before = await cache.find(entity, id);
      if (before && before.row.orgId !== orgId) throw new Error(`${entity} ${id} is another organization's.`);
      const version = (before?.row.version ?? 0) + 1;
      const createdBy = before?.record ? before.record.createdBy : memberId;
      // Several times quicker than a spread that adds fields, on Node 20.
      const record = fields && Object.assign({}, fields, { version, updatedAt: ctx.now(), createdBy });
      const { wellId, naturalKey, group: groupKey } = keysOf(entity, record);
      const body = record && JSON.stringify(record);
      const row = { entity, id, orgId, wellId, naturalKey, groupKey, version, seq: ++seq, opId, body };
      return stage({ row, record }, !before);
    };

    const result = await work({
      ...cache.lookup,
      db,
      cache,
      commit,
      listChanges: () => ({ epoch, fromSeq, toSeq: seq, rows: listRows() }),
      async put(entity, draft, createdBy) {
        const fields = pickFields(entity, draft);
        const [problem] = findProblems(definitionOf(entity).schema, fields);
        if (problem) throw new HttpError(400, 'invalid', problem.message);
        const { record } = await commit({ entity, id: fields.id }, fields, {
          memberId: createdBy ?? null,
          opId: null,
        });
        return record as Stored<typeof entity>;
      },
      async resend({ entity, id }) {
        const cached = await cache.find(entity, id);
        if (cached?.row.orgId === orgId) stage({ ...cached, row: { ...cached.row, seq: ++seq } }, false);
      },
    });

    if (changed.size === 0) return result;
    // Deleting first lets two records of one batch hand over a natural key.
    for (const { entity, id } of replaced.values()) {
      await db.deleteFrom('records').where('entity', '=', entity).where('id', '=', id).execute();
    }
    await insertMany(db, 'records', listRows());
    await db.updateTable('sequences').set({ seq }).where('orgId', '=', orgId).execute();
    return result;
  });

  if (changed.size > 0) {
    const rows = listRows();
    ctx.bus.publish('records', {
      orgId,
      changed: rows.map(({ entity, id, wellId }) => ({ entity, id, wellId })),
      urgentRows: rows.filter(({ entity }) => definitionOf(entity).urgent).map(toSyncRow),
    });
  }
  return outcome;
}

function lockSequence(db: Database, orgId: string, now: number): Promise<{ seq: number; epoch: number }> {
  return db
    .insertInto('sequences')
    .values({ orgId, seq: 0, epoch: now })
    .onConflict((clash) => clash.column('orgId').doUpdateSet({ orgId }))
    .returning(['seq', 'epoch'])
    .executeTakeFirstOrThrow();
}

/** Another organization's well is as absent as one that never existed. */
export async function requireWell(db: Database, orgId: string, wellId: string): Promise<Stored<'well'>> {
  const well = await findRecord(db, orgId, 'well', wellId);
  if (!well)
    throw new HttpError(404, 'noSuchWell', 'The server does not have this well. Sync, then try again.');
  return well;
}
