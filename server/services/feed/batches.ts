import { setTimeout as sleep } from 'node:timers/promises';
import type { Reading } from '@domain/readings';
import { storeReadings } from '../../db/readings';
import type { Database, Schema } from '../../db/schema';

/** One commit, and so one sync to disk, serves every well that polled within this time. */
const BATCH_MS = 100;

export interface WellWrite {
  readings: Reading[];
  progress: Schema['feedProgress'];
}

const openBatches = new WeakMap<Database, { writes: WellWrite[]; done: Promise<void> }>();

async function commitSoon(database: Database, writes: WellWrite[]): Promise<void> {
  await sleep(BATCH_MS);
  openBatches.delete(database);
  // Two nodes that overlap on a well then take their row locks in the same order.
  writes.sort((a, b) => (a.progress.wellId < b.progress.wellId ? -1 : 1));
  await database.transaction().execute(async (db) => {
    await db
      .insertInto('feedProgress')
      .values(writes.map(({ progress }) => progress))
      .onConflict((clash) =>
        clash.column('wellId').doUpdateSet((row) => ({
          source: row.ref('excluded.source'),
          progress: row.ref('excluded.progress'),
        })),
      )
      .execute();
    await storeReadings(
      db,
      writes.flatMap(({ readings }) => readings),
    );
  });
}

/**
 * Stores a well's readings and its progress together; a well may have one write under way. No lease is
 * checked: a late write by a node that lost the well holds true rows, and at worst makes the next owner
 * read some of them again.
 */
export function writeInBatch(db: Database, write: WellWrite): Promise<void> {
  let batch = openBatches.get(db);
  if (!batch) {
    const writes: WellWrite[] = [];
    openBatches.set(db, (batch = { writes, done: commitSoon(db, writes) }));
  }
  batch.writes.push(write);
  return batch.done;
}
