import { SECOND_MS } from '@domain/dates';
import type { SyncLog, SyncRow } from '@domain/protocol/sync';
import type { RecordRef } from '@domain/records/definition';
import { isEntity } from '@domain/records/registry';
import { isAxiosError } from 'axios';
import debounce from 'lodash.debounce';
import { countWaiting } from '../records/outbox';
import { keepClockSkew, readClockSkew } from './clock';
import { logRun, uploadLogs } from './history';
import { pullChanges, pullRecord, readCursor } from './pull';
import { pushOutbox, pushRecord } from './push';
import { commitMerge, type Run, type SyncOptions } from './run';
import { createTally, hasMoved } from './tally';

/** Sync shares the database with the screen, which shows a save first. */
const AFTER_WRITE_MS = 150;
const FIRST_RETRY_MS = SECOND_MS;
/** Also how often a tablet checks in when nothing prompts it. */
const LONGEST_WAIT_MS = 30 * SECOND_MS;

export interface SyncStatus {
  /** `online` means that our own server answered the last run. */
  phase: 'online' | 'syncing' | 'offline';
  waiting: number;
  /** Records taken so far by a pull of several pages, and 0 at other times. */
  received: number;
  /** Why the last run failed. */
  error: string | null;
  /** False until the first page of records has reached this tablet. */
  hasPulled: boolean;
  syncedAt: number | null;
  /** The tablet's clock minus the server's, once measured. */
  clockSkewMs: number | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: 'syncing',
  waiting: 0,
  received: 0,
  error: null,
  hasPulled: false,
  syncedAt: null,
  clockSkewMs: null,
};

/** Runs go one at a time and never throw: the status and the history say how they went. */
export interface Sync {
  /** An automatic full sync. Callers share the one that is waiting for its turn. */
  request(): Promise<void>;
  run(mode: 'push' | 'pull' | 'full'): Promise<void>;
  runSingle(direction: 'push' | 'pull', ref: RecordRef): Promise<void>;
  /** Takes urgent rows from the socket at once, outside the runs and without moving the cursor. */
  receive(rows: SyncRow[]): Promise<void>;
  /** From now on syncs after each write, retries after a failure, and checks in regularly. */
  start(): void;
  stop(): Promise<void>;
  getStatus(): SyncStatus;
  subscribe(listener: (status: SyncStatus) => void): () => void;
}

export async function createSync(options: SyncOptions): Promise<Sync> {
  const { database, records, now } = options;
  const listeners = new Set<(status: SyncStatus) => void>();
  const stopping = new AbortController();
  let status = {
    ...INITIAL_SYNC_STATUS,
    waiting: await countWaiting(database),
    hasPulled: (await readCursor(database)) !== '',
    clockSkewMs: await readClockSkew(database),
  };
  let queue = Promise.resolve();
  let requested: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStarted = false;

  function report(change: Partial<SyncStatus>): void {
    status = { ...status, ...change };
    for (const listener of listeners) listener(status);
  }

  async function perform(
    mode: SyncLog['mode'],
    isAutomatic: boolean,
    work: (run: Run) => Promise<void>,
  ): Promise<void> {
    if (stopping.signal.aborted) return;
    clearTimeout(timer);
    const startedAt = now();
    const waitingBefore = await countWaiting(database);
    // Retries stay red until the server answers, and a check-in with nothing to send stays green.
    if (!isAutomatic || (status.phase === 'online' && waitingBefore > 0)) report({ phase: 'syncing' });
    const tally = createTally();
    const onProgress = (): void => report({ phase: 'syncing', received: tally.pulled });
    const run: Run = { ...options, tally, signal: stopping.signal, onReply, onProgress };

    let error: string | null = null;
    try {
      await work(run);
    } catch (failure) {
      if (stopping.signal.aborted) return;
      error = (failure as Error).message;
      if (isAxiosError(failure) && failure.response?.status === 403) run.tally.failed++;
    }

    if (!isAutomatic || hasMoved(run.tally)) {
      await logRun(run, { startedAt, mode, isAutomatic, error });
      records.announce({ subjects: new Set(['sync']), isLocal: false });
    }
    if (!error) await keepClockSkew(database, status.clockSkewMs);
    const waiting = await countWaiting(database);
    const hasPulled = status.hasPulled || (await readCursor(database)) !== '';
    report({
      phase: error ? 'offline' : 'online',
      error,
      waiting,
      received: 0,
      hasPulled,
      ...(!error && { syncedAt: now() }),
    });
    failures = error ? failures + 1 : 0;
    // History that cannot be uploaded now goes with a later run.
    if (!error) await uploadLogs(run).catch(() => {});
  }

  function onReply(serverTime?: number): void {
    if (status.phase === 'offline') report({ phase: 'syncing' });
    if (serverTime !== undefined) status = { ...status, clockSkewMs: now() - serverTime };
  }

  function enqueue(task: () => Promise<void>): Promise<void> {
    queue = queue
      .then(task)
      .catch((error: Error) =>
        report({ phase: 'offline', received: 0, error: `This tablet's storage failed: ${error.message}` }),
      )
      .then(waitForNextRun);
    return queue;
  }

  function waitForNextRun(): void {
    clearTimeout(timer);
    if (!isStarted) return;
    const backoffMs = failures > 0 ? FIRST_RETRY_MS * 2 ** (failures - 1) : Infinity;
    timer = setTimeout(request, Math.min(backoffMs, LONGEST_WAIT_MS));
  }

  function request(): Promise<void> {
    return (requested ??= enqueue(() => {
      requested = null;
      return perform('full', true, syncBothWays);
    }));
  }

  function noticeWrites(): void {
    countWaiting(database).then(
      (waiting) => report({ waiting }),
      () => {},
    );
    if (isStarted) void request();
  }

  const noticeWritesSoon = debounce(noticeWrites, AFTER_WRITE_MS, { maxWait: SECOND_MS });
  const unsubscribe = records.subscribe(({ isLocal }) => isLocal && noticeWritesSoon());

  return {
    request,
    run: (mode) =>
      enqueue(() => perform(mode, false, { push: pushOutbox, pull: pullChanges, full: syncBothWays }[mode])),
    runSingle: (direction, ref) =>
      enqueue(() =>
        perform('single', false, (run) => (direction === 'push' ? pushRecord : pullRecord)(run, ref)),
      ),
    async receive(received) {
      const rows = received.filter(({ entity }) => isEntity(entity));
      await commitMerge({ ...options, tally: createTally() }, rows, {
        take: (merge) => rows.forEach((row) => merge.takeRow(row)),
      });
    },
    start() {
      isStarted = true;
      void request();
    },
    async stop() {
      isStarted = false;
      stopping.abort();
      clearTimeout(timer);
      unsubscribe();
      noticeWritesSoon.cancel();
      await queue;
    },
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

async function syncBothWays(run: Run): Promise<void> {
  await pushOutbox(run);
  await pullChanges(run);
}
