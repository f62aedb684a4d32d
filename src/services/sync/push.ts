import { MAX_PUSH_OPERATIONS, type Operation, type PushReply } from '@domain/protocol/sync';
import type { RecordRef } from '@domain/records/definition';
import { isAxiosError } from 'axios';
import { getFailureCode } from '../api';
import { listWaiting, loadPayloads, refOf, type Waiting } from '../records/outbox';
import { listDoubtedRows, refKey } from '../records/rows';
import { pullChanges, readCursor } from './pull';
import { commitMerge, letLeave, requireReply, type Run } from './run';

/** Small enough to cross a slow satellite link within the time-out. */
const BATCH_CHARS = 600_000;
const TIMEOUT_MS = 60_000;
/** When this many operations each fail alone, it is the server that is at fault. */
const MAX_SET_ASIDE = 3;

/** A batch as it goes over the wire, less any operations that have left the outbox since it was listed. */
interface Parcel {
  operations: Waiting[];
  body: string;
}

/** Sends the outbox in order. An operation that the server cannot answer stays queued while the rest go on. */
export function pushOutbox(run: Run): Promise<void> {
  return afterAnyRestore(run, () => sendOutbox(run));
}

/** Sends one record's edits ahead of the rest. */
export function pushRecord(run: Run, ref: RecordRef): Promise<void> {
  return afterAnyRestore(run, () => sendRecord(run, ref));
}

/** A restored server gives out versions again, so a whole pull must first check what each edit was made from. */
async function afterAnyRestore(run: Run, push: () => Promise<void>): Promise<void> {
  if ((await listDoubtedRows(run.database)).length > 0) await pullChanges(run);
  try {
    await push();
  } catch (error) {
    if (getFailureCode(error) !== 'restored') throw error;
    await pullChanges(run);
    await push();
  }
}

async function sendOutbox(run: Run): Promise<void> {
  const setAside = new Set<string>();
  let size = MAX_PUSH_OPERATIONS;

  for (;;) {
    const waiting = await listWaiting(run.database);
    const sendable = waiting.filter((operation) => !setAside.has(refKey(refOf(operation))));
    if (sendable.length === 0) return;
    const failure = await sendBatches(run, cutBatches(sendable, size));
    if (!failure) continue;

    const { error, operations } = failure;
    const [first] = operations;
    if (!first || !mayBeOneOperation(error) || setAside.size >= MAX_SET_ASIDE) throw error;
    size = Math.ceil(operations.length / 2);
    if (operations.length > 1) continue;
    size = MAX_PUSH_OPERATIONS;
    setAside.add(refKey(refOf(first)));
    run.tally.failed++;
    run.tally.notes.push(`${first.title}: failed, and stays queued. ${(error as Error).message}`);
  }
}

async function sendRecord(run: Run, ref: RecordRef): Promise<void> {
  for (;;) {
    const waiting = await listWaiting(run.database);
    const operation = waiting.find((candidate) => refKey(refOf(candidate)) === refKey(ref));
    if (!operation) return;
    const reply = await send(run, await pack(run, [operation]));
    const [result] = reply.results;
    if (result?.status !== 'applied' && operation !== waiting[0]) {
      run.tally.failed++;
      run.tally.notes.push(
        `${operation.title}: stays queued, as it may need the changes before it. ${result?.message}`,
      );
      return;
    }
    await takeReply(run, [operation], reply);
  }
}

/** A record's next edit needs the version that its last one makes, so the batches end where a record repeats. */
function cutBatches(waiting: Waiting[], size: number): Waiting[][] {
  const records = new Set<string>();
  const batches: Waiting[][] = [];
  let batch: Waiting[] = [];
  let chars = 0;
  for (const operation of waiting) {
    const key = refKey(refOf(operation));
    if (records.has(key)) break;
    records.add(key);
    if (batch.length >= size || chars >= BATCH_CHARS) {
      batches.push(batch);
      [batch, chars] = [[], 0];
    }
    batch.push(operation);
    chars += operation.payloadChars;
  }
  return [...batches, batch];
}

/**
 * One request at a time keeps the server's order. While the server works on a batch, the tablet stores the
 * answer to the one before and packs the one after. It stops at the first request that fails.
 */
async function sendBatches(
  run: Run,
  [first = [], ...later]: Waiting[][],
): Promise<{ error: unknown; operations: Waiting[] } | null> {
  let parcel: Parcel | null = await pack(run, first);
  let storeAnswer: (() => Promise<void>) | null = null;

  while (parcel) {
    const { operations }: Parcel = parcel;
    const request = send(run, parcel);
    await letLeave(request);
    await storeAnswer?.();
    const next = later.shift();
    parcel = next ? await pack(run, next) : null;
    try {
      const reply = await request;
      storeAnswer = () => takeReply(run, operations, reply);
    } catch (error) {
      return { error, operations };
    }
  }
  await storeAnswer?.();
  return null;
}

async function pack({ database, actor }: Run, batch: Waiting[]): Promise<Parcel> {
  const payloads = await loadPayloads(
    database,
    batch.map(({ id }) => id),
  );
  const operations = batch.filter(({ id }) => payloads.has(id));
  const sent = operations.map(
    ({ id, entity, recordId, op, baseVersion, createdAt, orgVersion }): Operation => {
      return {
        id,
        entity,
        recordId,
        op,
        payload: payloads.get(id) ?? null,
        baseVersion,
        createdAt,
        orgVersion,
      };
    },
  );
  const cursor = await readCursor(database);
  return { operations, body: JSON.stringify({ memberId: actor.memberId, cursor, operations: sent }) };
}

async function send({ api, signal, onReply }: Run, { operations, body }: Parcel): Promise<PushReply> {
  const { data } = await api.post<PushReply>('/sync/push', body, {
    signal,
    timeout: TIMEOUT_MS,
    headers: { 'Content-Type': 'application/json' },
    // Left to itself, axios would parse the text again.
    transformRequest: [],
  });
  requireReply(Array.isArray(data?.results) && operations.every(({ id }, at) => data.results[at]?.id === id));
  onReply();
  return data;
}

function takeReply(run: Run, operations: Waiting[], { results, covers }: PushReply): Promise<void> {
  const refs = operations.map(refOf);
  return commitMerge(run, refs, {
    listEdits: (sql) => listWaiting(sql, refs),
    take: (merge) => results.forEach(merge.takeResult),
    after:
      covers &&
      ((sql) => sql.run('update sync_state set cursor = ? where cursor = ?', covers.to, covers.from)),
  });
}

function mayBeOneOperation(error: unknown): boolean {
  return isAxiosError(error) && [400, 413, 500].includes(error.response?.status ?? 0);
}
