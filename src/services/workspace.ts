import type { Actor } from '@domain/permissions';
import { getMemberApi } from './api';
import { openLocalDatabase } from './database/open';
import type { LocalDatabase } from './database/queue';
import { createId } from './ids';
import { createRecordStore, type RecordStore } from './records/store';
import { createSync, type Sync } from './sync/runner';

/** The signed-in member's data on this tablet. Each member has a database of their own. */
export interface Workspace {
  actor: Actor;
  database: LocalDatabase;
  records: RecordStore;
  sync: Sync;
}

let current: Workspace | null = null;
let lastChange: Promise<unknown> = Promise.resolve();

/** Opening and closing take turns, as a shift change asks for both at once. */
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const turn = lastChange.then(work, work);
  lastChange = turn;
  return turn;
}

async function close(): Promise<void> {
  const closing = current;
  current = null;
  await closing?.sync.stop();
  await closing?.database.close();
}

/** Closes any other workspace first. Open it again when the member's role changes. */
export function openWorkspace(actor: Actor): Promise<Workspace> {
  return inTurn(async () => {
    await close();
    const database = await openLocalDatabase(actor.memberId);
    const options = { database, actor, createId, now: Date.now };
    const records = createRecordStore(options);
    const sync = await createSync({ ...options, records, api: getMemberApi(actor.memberId) });
    return (current = { actor, database, records, sync });
  });
}

/** Keeps everything stored, the outbox included. */
export function closeWorkspace(): Promise<void> {
  return inTurn(close);
}

export function getWorkspace(): Workspace {
  if (!current) throw new Error('You are signed out. Sign in to continue.');
  return current;
}
