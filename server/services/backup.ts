import { existsSync } from 'node:fs';
import { copyFile, link, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { copyTables } from '../db/copy';
import { isPostgres, openSqlite } from '../db/open';
import type { Database } from '../db/schema';
import { disarmAllPlcs } from './choke/connections';
import { countNodes } from './leases';
import { endAllSessions } from './sessions';

// A backup is one SQLite file, whichever database it came from. It holds the server's keys too.

/** Safe while servers are running. The file appears whole or not at all. */
export async function writeBackup(db: Database, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  await inScratchFolder(dirname(file), async (draft) => {
    if (isPostgres(db)) {
      await using(openSqlite(draft), (copy) =>
        copy.transaction().execute((target) => copyTables(db, target)),
      );
    } else {
      await writeFile(draft, '', { mode: 0o600 });
      await sql`vacuum into ${draft}`.execute(db);
    }
    await link(draft, file);
  });
}

/** Replaces all data with a backup's, after keeping what was there in `safetyFile`. Returns whether there was any. */
export async function restoreBackup(
  db: Database,
  file: string,
  safetyFile: string,
  now: number,
): Promise<boolean> {
  requireSoundBackup(file);
  await requireStopped(db);
  const hadData = await hasData(db);
  if (hadData) await writeBackup(db, safetyFile);

  // Opening an older backup migrates it, which must not happen to the original.
  await inScratchFolder(tmpdir(), async (copy) => {
    await copyFile(file, copy);
    await using(openSqlite(copy), (backup) =>
      db.transaction().execute(async (target) => {
        await copyTables(backup, target);
        await target.updateTable('sequences').set({ epoch: now }).execute();
        await endAllSessions(target, now);
        await disarmAllPlcs(target);
      }),
    );
  });
  return hadData;
}

/** Unlike a restore this loses nothing, so sessions, cursors and armed PLCs all carry over. */
export async function moveDatabase(source: Database, destination: Database): Promise<void> {
  await requireStopped(source);
  await requireStopped(destination);
  if (await hasData(destination))
    throw new Error('That PostgreSQL database already holds drillops data. Give an empty one.');
  await destination.transaction().execute((target) => copyTables(source, target));
}

/** Runs `work` on a database and closes it. */
export async function using<T>(opening: Promise<Database>, work: (db: Database) => Promise<T>): Promise<T> {
  const db = await opening;
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

function requireSoundBackup(file: string): void {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const backup = new Sqlite(file, { readonly: true });
  try {
    backup.prepare('select count(*) from records, sequences where 0').get();
    if (backup.pragma('quick_check', { simple: true }) !== 'ok') throw new Error('its pages do not add up');
  } catch (cause) {
    throw new Error(
      `${file} is damaged or is not a drillops backup (${(cause as Error).message}). Nothing was changed.`,
      { cause },
    );
  } finally {
    backup.close();
  }
}

async function requireStopped(db: Database): Promise<void> {
  if ((await countNodes(db)) > 0)
    throw new Error('A server is running on this database. Stop it, wait ten seconds, and try again.');
}

async function hasData(db: Database): Promise<boolean> {
  return (await db.selectFrom('sequences').select('orgId').limit(1).execute()).length > 0;
}

async function inScratchFolder(parent: string, work: (file: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(join(parent, '.drillops-'));
  try {
    await work(join(folder, 'draft.sqlite'));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
