import type { Actor } from '@domain/permissions';
import {
  MAX_RECORD_CHARS,
  type Operation,
  type OperationResult,
  type PushReply,
} from '@domain/protocol/sync';
import { checkWriter, decideDelete, decideSave } from '@domain/records/decide';
import {
  conflict,
  forbidden,
  invalid,
  type Attempt,
  type BaseFields,
  type Problem,
} from '@domain/records/definition';
import { definitionOf, describeRecord, isEntity } from '@domain/records/registry';
import type { Context } from '../../context';
import { insertMany } from '../../db/bulk';
import type { RecordRow } from '../../db/tables/records';
import { HttpError } from '../../errors';
import { recordAudit } from '../audit';
import { writeRecords, type RecordBatch } from '../records';
import { createLapseCheck } from '../subscription';
import { createPacer } from './pacer';
import { readCursor, viewRow, writeCursor } from './pull';

const ID = /^[\w:.-]{1,200}$/;

/** Applies a tablet's operations in order, in one transaction. One that is refused does not stop the rest. */
export function pushOperations(
  ctx: Context,
  actor: Actor,
  received: unknown[],
  cursor = '',
): Promise<PushReply> {
  const { orgId } = actor;
  const operations = new Set(received.filter(isOperation));

  return writeRecords(ctx, orgId, async (batch) => {
    const { epoch, fromSeq } = batch.listChanges();
    if (readCursor(cursor, epoch, fromSeq, actor).reset === 'restored')
      throw new HttpError(409, 'restored', 'The server was restored from a backup. Pull before you push.');
    const giveWay = createPacer();
    const versions = await findApplied(batch, orgId, [...operations]);
    const checkLapse = await createLapseCheck(batch, actor);
    await preload(batch, [...operations]);
    const newlyApplied: { orgId: string; id: string; version: number }[] = [];
    const results: OperationResult[] = [];

    for (const operation of received as Operation[]) {
      await giveWay();
      if (!operations.has(operation)) {
        const message = 'The server does not understand this operation. Update the app and the server.';
        results.push({ id: String(operation?.id).slice(0, 200), status: 'invalid', message, row: null });
        continue;
      }
      const { id, entity, recordId } = operation;
      const attempt = { actor, now: ctx.now(), madeAt: operation.createdAt };
      const problem = versions.has(id)
        ? null
        : (checkLapse(operation) ?? (await apply(batch, operation, attempt)));
      const cached = await batch.cache.find(entity, recordId);
      const row = cached ? await viewRow(cached, actor, batch) : null;

      if (problem) {
        if (problem.code === 'forbidden') await auditDenial(batch, operation, attempt, problem);
        results.push({ id, status: problem.code, message: problem.message, row });
        continue;
      }
      if (!versions.has(id)) {
        const version = cached?.row.version ?? 0;
        versions.set(id, version);
        newlyApplied.push({ orgId, id, version });
      }
      results.push({ id, status: 'applied', version: versions.get(id), row });
    }

    await insertMany(batch.db, 'appliedOperations', newlyApplied);
    return { results, covers: findCovered(batch, actor, results) };
  });
}

/** Spares the sender pulling back what it pushed, unless the push also changed records that the results lack. */
function findCovered(batch: RecordBatch, actor: Actor, results: OperationResult[]): PushReply['covers'] {
  const { epoch, fromSeq, toSeq, rows } = batch.listChanges();
  const returned = new Map(results.map(({ id, row }) => [id, row]));
  const isReturned = ({ opId, version }: RecordRow): boolean =>
    opId !== null && returned.get(opId)?.version === version;
  if (!rows.every(isReturned)) return undefined;
  return { from: writeCursor(epoch, fromSeq, actor), to: writeCursor(epoch, toSeq, actor) };
}

async function apply(batch: RecordBatch, operation: Operation, attempt: Attempt): Promise<Problem | null> {
  const { entity, recordId, payload } = operation;
  const { memberId, orgId } = attempt.actor;
  const ref = { entity, id: recordId };
  const origin = { memberId, opId: operation.id };

  const refusal = checkWriter(entity, attempt);
  if (refusal) return refusal;
  const current = await batch.cache.find(entity, recordId);
  const before = current?.record ?? null;
  if (current && !(await viewRow(current, attempt.actor, batch)))
    return forbidden('This record is not yours to change.');
  if (operation.op === 'delete' && !before) return null;
  if (operation.baseVersion !== (current?.row.version ?? 0)) {
    return conflict(before ? 'It was changed on the server first.' : 'The server no longer has it.');
  }

  if (operation.op === 'delete' && before) {
    const problem = await decideDelete(entity, before, attempt, batch);
    if (!problem) await batch.commit(ref, null, origin);
    return problem;
  }

  const draft = { ...payload, id: recordId } as BaseFields;
  if (draft.isSample) return invalid('Sample data stays on the tablet.');
  if (JSON.stringify(draft).length > MAX_RECORD_CHARS) return invalid('The record is larger than 512 kB.');
  const decision = await decideSave(entity, draft, before, attempt, batch);
  if (decision.problems) return decision.problems[0];

  const { change } = decision;
  const { effects, reveals, audit } = definitionOf(entity);
  await batch.commit(ref, change.after, origin);
  for (const write of (await effects?.(change, batch)) ?? []) await batch.put(write.entity, write.record);
  for (const revealed of (await reveals?.(change, batch)) ?? []) await batch.resend(revealed);
  const entry = await audit?.(change, batch);
  if (entry)
    await recordAudit(batch.db, { ...entry, orgId, memberId, at: attempt.now, wellId: change.after.wellId });
  return null;
}

function auditDenial(
  batch: RecordBatch,
  operation: Operation,
  { actor, now }: Attempt,
  problem: Problem,
): Promise<void> {
  const detail = `${describeRecord(operation.entity, null)} ${operation.recordId}: ${problem.message}`;
  return recordAudit(batch.db, { ...actor, at: now, action: 'access.denied', detail });
}

/** The envelope only; the registry's schema checks the payload. */
function isOperation(value: unknown): value is Operation {
  const { id, entity, recordId, op, payload, baseVersion, createdAt } = (value ?? {}) as Partial<Operation>;
  return (
    [id, recordId].every((text) => typeof text === 'string' && ID.test(text)) &&
    typeof entity === 'string' &&
    isEntity(entity) &&
    (op === 'delete' || (op === 'upsert' && typeof payload === 'object' && payload !== null)) &&
    Number.isSafeInteger(baseVersion) &&
    Number.isSafeInteger(createdAt)
  );
}

async function findApplied(
  { db }: RecordBatch,
  orgId: string,
  operations: Operation[],
): Promise<Map<string, number>> {
  if (operations.length === 0) return new Map();
  const rows = await db
    .selectFrom('appliedOperations')
    .select(['id', 'version'])
    .where('orgId', '=', orgId)
    .where(
      'id',
      'in',
      operations.map(({ id }) => id),
    )
    .execute();
  return new Map(rows.map(({ id, version }) => [id, version]));
}

/** A few queries for each kind of record instead of a few for each operation. */
async function preload({ cache }: RecordBatch, operations: Operation[]): Promise<void> {
  await cache.preload(
    'well',
    'id',
    operations.flatMap(({ payload }) => guessKey(payload, ({ wellId }) => wellId)),
  );
  for (const entity of new Set(operations.map(({ entity }) => entity))) {
    const ofEntity = operations.filter((operation) => operation.entity === entity);
    await cache.preload(
      entity,
      'id',
      ofEntity.map(({ recordId }) => recordId),
    );
    await cache.preload(
      entity,
      'naturalKey',
      ofEntity.flatMap(({ payload }) => guessKey(payload, definitionOf(entity).naturalKey?.of)),
    );
  }
}

/** The payload has not been checked yet, so its key may be unreadable. */
function guessKey(payload: object | null, readKey?: (record: BaseFields) => unknown): string[] {
  try {
    const key = payload && readKey?.(payload as BaseFields);
    return typeof key === 'string' && ID.test(key) ? [key] : [];
  } catch {
    return [];
  }
}
