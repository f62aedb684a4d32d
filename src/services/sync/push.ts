import {
  MAX_PUSH_OPERATIONS,
  type Operation,
  type OperationResult,
  type PushReply,
} from '@domain/protocol/sync';
import type { RecordRef } from '@domain/records/definition';
import { isAxiosError } from 'axios';
import { listWaiting, loadPayloads, refOf, type Waiting } from '../records/outbox';
import { refKey } from '../records/rows';
import { commitMerge, requireReply, type Run } from './run';

/** Small enough to cross a slow satellite link within the time-out. */
const BATCH_CHARS = 600_000;
const TIMEOUT_MS = 60_000;
/** When this many operations each fail alone, it is the server that is at fault. */
const MAX_SET_ASIDE = 3;

/** Sends the outbox in order. An operation that the server cannot answer stays queued while the rest go on. */
export async function pushOutbox(run: Run): Promise<void> {
  const setAside = new Set<string>();
  let size = MAX_PUSH_OPERATIONS;

  for (;;) {
    const waiting = await listWaiting(run.database);
    const batch = takeBatch(
      waiting.filter((operation) => !setAside.has(refKey(refOf(operation)))),
      size,
    );
    const [first] = batch;
    if (!first) return;

    try {
      await takeResults(run, batch, await send(run, batch));
    } catch (error) {
      if (!mayBeOneOperation(error) || setAside.size >= MAX_SET_ASIDE) throw error;
      size = Math.ceil(batch.length / 2);
      if (batch.length > 1) continue;
      size = MAX_PUSH_OPERATIONS;
      setAside.add(refKey(refOf(first)));
      run.tally.failed++;
      run.tally.notes.push(`${first.title}: failed, and stays queued. ${(error as Error).message}`);
    }
  }
}

/** Sends one record's edits ahead of the rest. */
export async function pushRecord(run: Run, ref: RecordRef): Promise<void> {
  for (;;) {
    const waiting = await listWaiting(run.database);
    const operation = waiting.find((candidate) => refKey(refOf(candidate)) === refKey(ref));
    if (!operation) return;
    const results = await send(run, [operation]);
    if (results[0]?.status !== 'applied' && operation !== waiting[0]) {
      run.tally.failed++;
      run.tally.notes.push(
        `${operation.title}: stays queued, as it may need the changes before it. ${results[0]?.message}`,
      );
      return;
    }
    await takeResults(run, [operation], results);
  }
}

/** A record's next edit needs the version that its last one makes, so a batch ends where a record repeats. */
function takeBatch(waiting: Waiting[], size: number): Waiting[] {
  const batch = new Map<string, Waiting>();
  let chars = 0;
  for (const operation of waiting) {
    const key = refKey(refOf(operation));
    if (batch.has(key) || batch.size >= size || chars >= BATCH_CHARS) break;
    batch.set(key, operation);
    chars += operation.payloadChars;
  }
  return [...batch.values()];
}

async function send(
  { api, database, actor, signal, onReply }: Run,
  batch: Waiting[],
): Promise<OperationResult[]> {
  const payloads = await loadPayloads(
    database,
    batch.map(({ id }) => id),
  );
  const operations = batch.flatMap(
    ({ id, entity, recordId, op, baseVersion, createdAt, orgVersion }): Operation[] => {
      const payload = payloads.get(id);
      return payload === undefined
        ? []
        : [{ id, entity, recordId, op, payload, baseVersion, createdAt, orgVersion }];
    },
  );
  const body = { memberId: actor.memberId, operations };
  const { data } = await api.post<Partial<PushReply> | null>('/sync/push', body, {
    signal,
    timeout: TIMEOUT_MS,
  });
  const results = Array.isArray(data?.results) ? data.results : null;
  requireReply(results !== null && operations.every(({ id }, index) => results[index]?.id === id));
  onReply();
  return results ?? [];
}

function takeResults(run: Run, batch: Waiting[], results: OperationResult[]): Promise<void> {
  return commitMerge(run, batch.map(refOf), { take: (merge) => results.forEach(merge.takeResult) });
}

function mayBeOneOperation(error: unknown): boolean {
  return isAxiosError(error) && [400, 413, 500].includes(error.response?.status ?? 0);
}
