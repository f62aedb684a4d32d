import { sql } from 'kysely';
import { insertMany } from './bulk';
import { isPostgres } from './open';
import type { Database, Schema } from './schema';

const PAGE_ROWS = 1000;
const IS_COPIED: Record<keyof Schema, boolean> = {
  accounts: true,
  alertMemories: true,
  appliedOperations: true,
  attempts: true,
  audit: true,
  codes: true,
  feedProgress: true,
  feeds: true,
  plcs: true,
  readings: true,
  records: true,
  secrets: true,
  sequences: true,
  sessions: true,
  syncLogs: true,
  // These describe running servers, not the data.
  leases: false,
  nodes: false,
};
const COPIED_TABLES = (Object.keys(IS_COPIED) as (keyof Schema)[]).filter((name) => IS_COPIED[name]);

type Pages = AsyncGenerator<unknown[]>;

/** Replaces everything in `target`, a transaction, with one consistent snapshot of `source`. Either may be of either kind. */
export async function copyTables(source: Database, target: Database): Promise<void> {
  const reading = isPostgres(source)
    ? source.transaction().setIsolationLevel('repeatable read')
    : source.transaction();

  await reading.execute(async (snapshot) => {
    if (isPostgres(source)) await sql`set local idle_in_transaction_session_timeout = 0`.execute(snapshot);
    for (const name of COPIED_TABLES) {
      await target.deleteFrom(name).execute();
      const pages = isPostgres(source) ? readWithCursor(snapshot, name) : readWithStream(snapshot, name);
      await writePages(target, name, pages);
    }
  });
}

/**
 * Does the same between two SQLite databases of one version, then `finish`, in one transaction. SQLite moves
 * the rows itself, which is many times faster.
 */
export async function copySqliteFile(
  file: string,
  db: Database,
  finish: (target: Database) => Promise<void>,
): Promise<void> {
  // Undoing these statements takes a copy of every page that they change, too much to hold in memory.
  await sql`pragma temp_store = file`.execute(db);
  await sql`attach ${file} as source`.execute(db);
  try {
    await db.transaction().execute(async (target) => {
      for (const name of COPIED_TABLES) {
        await target.deleteFrom(name).execute();
        await sql`insert into ${sql.id('main', name)} select * from ${sql.id('source', name)}`.execute(
          target,
        );
      }
      await finish(target);
    });
  } finally {
    await sql`detach source`.execute(db);
  }
}

/** Each page is read while the one before it is written, so that PostgreSQL and this process both work. */
async function writePages(db: Database, table: keyof Schema, pages: Pages): Promise<void> {
  try {
    for (let page = await pages.next(); !page.done;)
      [, page] = await Promise.all([writeRows(db, table, page.value), pages.next()]);
  } finally {
    await pages.return(null);
  }
}

async function writeRows(db: Database, table: keyof Schema, rows: unknown[]): Promise<void> {
  if (!isPostgres(db)) return insertMany(db, table, rows as never[]);
  // PostgreSQL reads one JSON parameter faster than it plans a statement with thousands.
  const name = sql.table(table);
  const json = JSON.stringify(rows);
  await sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${json})`.execute(db);
}

async function* readWithCursor(db: Database, table: keyof Schema): Pages {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(PAGE_ROWS)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

async function* readWithStream(db: Database, table: keyof Schema): Pages {
  const page: unknown[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (page.push(row) === PAGE_ROWS) yield page.splice(0);
  }
  yield page;
}
