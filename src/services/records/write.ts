import { MAX_RECORD_CHARS } from '@domain/protocol/sync';
import { decideDelete, decideSave, type Problems } from '@domain/records/decide';
import { conflict, invalid, type Attempt, type BaseFields, type RecordRef } from '@domain/records/definition';
import { describeRecord, type AnyRecord } from '@domain/records/registry';
import { checkNotLapsed } from '@domain/subscription';
import type { Sql } from '../database/queue';
import { createLookup, dropRows, findRows, putRows, refKey } from './rows';

/** A write that the rules refuse. Nothing was saved. */
export class RecordError extends Error {
  constructor(readonly problems: Problems) {
    super(problems[0].message);
  }

  /** Messages by field path, for a form. */
  get fieldErrors(): Record<string, string> {
    const entries = this.problems.flatMap(({ field, message }) => (field ? [[field, message] as const] : []));
    return Object.fromEntries(entries.reverse());
  }
}

export interface LocalWrite extends RecordRef {
  /** Null deletes. A `version` in it is the one that the edit started from. */
  draft: (BaseFields & { version?: number }) | null;
}

/** Checks one write, then stores the record and its outbox operation. Call it inside a transaction. */
export async function writeLocally(
  sql: Sql,
  write: LocalWrite,
  attempt: Attempt,
  operationId: string,
): Promise<AnyRecord | null> {
  const { entity, id, draft } = write;
  const { actor, now } = attempt;
  const lookup = createLookup(sql);
  const lapse = await checkNotLapsed(entity, actor, lookup);
  if (lapse) throw new RecordError([lapse]);

  const stored = await findRows(sql, [write]);
  const { version = 0, foreignVersion = 0, record: before = null } = stored.get(refKey(write)) ?? {};
  let fields: BaseFields | null = null;

  if (draft) {
    if (draft.version !== undefined && draft.version < foreignVersion) {
      throw new RecordError([
        conflict('Someone else changed this while you were editing. Open it again to see their change.'),
      ]);
    }
    const decision = await decideSave(entity, draft, before, attempt, lookup);
    if (decision.problems) throw new RecordError(decision.problems);
    fields = decision.change.after;
  } else {
    if (!before) return null;
    const problem = await decideDelete(entity, before, attempt, lookup);
    if (problem) throw new RecordError([problem]);
  }

  const payload = fields && JSON.stringify(fields);
  if (payload && payload.length > MAX_RECORD_CHARS)
    throw new RecordError([invalid('This is larger than 512 kB. Shorten it.')]);
  const record = fields && {
    ...fields,
    version,
    updatedAt: now,
    createdBy: before ? before.createdBy : actor.memberId,
  };
  const isSample = (record ?? before)?.isSample;

  if (isSample && !record) await dropRows(sql, [write]);
  else await putRows(sql, [{ entity, id, version, foreignVersion, record }], stored);
  if (isSample) return record;

  await sql.run(
    `insert into outbox (id, entity, record_id, title, payload, created_at, org_version)
     values (?, ?, ?, ?, ?, ?, (select version from records where entity = 'organization'))`,
    operationId,
    entity,
    id,
    describeRecord(entity, record ?? before),
    payload,
    now,
  );
  return record;
}
