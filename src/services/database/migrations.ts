import type { SQLiteDatabase } from 'expo-sqlite';
import { READING_TABLES } from './tables/readings';
import { RECORD_TABLES } from './tables/records';
import { LOST_EDIT_TABLES, SAFETY_TABLES } from './tables/safety';

/** `user_version` counts those that have run. A released migration never changes: append the next. */
const MIGRATIONS = [RECORD_TABLES, READING_TABLES, SAFETY_TABLES, LOST_EDIT_TABLES];

export const PRAGMAS = `
  -- Large pages, because in a browser each one is a slow file call. Their size must be set first.
  pragma page_size = 32768;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma cache_size = -32000;
  -- An insert of many rows keeps the pages that it changes, to undo itself. They need not go to a file.
  pragma temp_store = memory`;

export async function migrate(connection: SQLiteDatabase): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('pragma user_version');
  const done = row?.user_version ?? 0;
  if (done > MIGRATIONS.length) throw new Error('This data was saved by a newer drillops. Update the app.');
  if (done === MIGRATIONS.length) return;
  const steps = MIGRATIONS.slice(done).join(';');
  await connection.execAsync(`begin; ${steps}; pragma user_version = ${MIGRATIONS.length}; commit`);
}
