import { existsSync, statSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { copySqliteFile, copyTables } from '../db/copy';
import { isPostgres, openSqlite } from '../db/open';
import type { Database } from '../db/schema';
import { disarmAllPlcs } from './choke/connections';
import { countNodes } from './leases';
import { endAllSessions } from './sessions';

// A backup is one SQLite file, whichever database it came from. It holds the server's keys too.

/** Safe while servers are running. The file appears whole or not at all. */
export async function writeBackup(db: Database, file: string): Promise<void> {
  requireNewFile(file);
  if (!(await hasData(db)))
    throw new Error("This database holds no organization. Give the server's --data-dir or --database-url.");
  await inScratchFolder(dirname(file), async (draft) => {
    if (isPostgres(db)) {
      await using(openSqlite(draft), async (copy) => {
        // With a write-ahead log every page would be written twice.
        await sql`pragma journal_mode = delete`.execute(copy);
        await copy.transaction().execute((target) => copyTables(db, target));
      });
    } else {
      await writeFile(draft, '', { mode: 0o600 });
      await sql`vacuum into ${draft}`.execute(db);
    }
    // A hard link would do both in one step, but memory sticks and many shares have none.
    requireNewFile(file);
    await rename(draft, file);
  });
}

/** Replaces all data with a backup's, after keeping what was there in `safetyFile`. Returns whether there was any. */
export async function restoreBackup(
  db: Database,
  file: string,
  safetyFile: string,
  now: number,
): Promise<boolean> {
  return inScratchFolder(dirname(safetyFile), async (copy) => {
    await prepareCopy(file, copy);
    await requireStopped(db);
    const hadData = await hasData(db);
    if (hadData) await writeBackup(db, safetyFile);

    async function finish(target: Database): Promise<void> {
      await target.updateTable('sequences').set({ epoch: now }).execute();
      await endAllSessions(target, now);
      await disarmAllPlcs(target);
    }
    if (isPostgres(db)) {
      await using(openSqlite(copy), (backup) =>
        db.transaction().execute((target) => copyTables(backup, target).then(() => finish(target))),
      );
    } else await copySqliteFile(copy, db, finish);
    return hadData;
  });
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

function requireNewFile(file: string): void {
  if (file === '') throw new Error('Give the backup a file name.');
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  if (!existsSync(`${dirname(file)}/`)) throw new Error(`There is no folder ${dirname(file)}.`);
}

/** Makes a checked copy in this release's format. The original is never opened, since that can change it. */
async function prepareCopy(file: string, copy: string): Promise<void> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  if (statSync(file).isDirectory()) throw new Error(`${file} is a folder. Give the backup file itself.`);
  // The database of a server that was killed keeps its newest changes in a log beside it.
  for (const suffix of ['', '-wal'].filter((each) => existsSync(file + each))) {
    await copyFile(file + suffix, copy + suffix);
    await chmod(copy + suffix, 0o600);
  }
  const backup = new Sqlite(copy);
  try {
    backup.prepare('select count(*) from records, sequences where 0').get();
    if (backup.pragma('quick_check', { simple: true }) !== 'ok') throw new Error('its pages do not add up');
  } catch (cause) {
    throw new Error(
      `${file} is damaged, compressed or not a drillops backup (${(cause as Error).message}). Nothing was changed.`,
      { cause },
    );
  } finally {
    backup.close();
  }
  // Opening migrates it.
  await (await openSqlite(copy)).destroy();
}

async function requireStopped(db: Database): Promise<void> {
  if ((await countNodes(db)) > 0)
    throw new Error('A server is running on this database. Stop it, wait ten seconds, and try again.');
}

async function hasData(db: Database): Promise<boolean> {
  return (await db.selectFrom('sequences').select('orgId').limit(1).execute()).length > 0;
}

async function inScratchFolder<T>(parent: string, work: (file: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(join(parent, '.drillops-'));
  try {
    return await work(join(folder, 'draft.sqlite'));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
