import { sql } from 'kysely';
import { insertMany } from './bulk';
import { isPostgres } from './open';
import type { Database, Schema } from './schema';

const PAGE_ROWS = 1000;
/** These describe running servers, not the data. */
const TRANSIENT_TABLES = ['leases', 'nodes'];

/** Replaces everything in `target`, a transaction, with one consistent snapshot of `source`. Either may be of either kind. */
export async function copyTables(source: Database, target: Database): Promise<void> {
  const tables = (await target.introspection.getTables()).filter(
    ({ schema }) => !schema || schema === 'public',
  );
  const names = tables
    .map(({ name }) => name as keyof Schema)
    .filter((name) => !TRANSIENT_TABLES.includes(name));
  const reading = isPostgres(source)
    ? source.transaction().setIsolationLevel('repeatable read')
    : source.transaction();

  await reading.execute(async (snapshot) => {
    if (isPostgres(source)) await sql`set local idle_in_transaction_session_timeout = 0`.execute(snapshot);
    for (const name of names) {
      await target.deleteFrom(name).execute();
      const pages = isPostgres(source) ? readWithCursor(snapshot, name) : readWithStream(snapshot, name);
      for await (const rows of pages) await insertMany(target, name, rows as never[]);
    }
  });
}

async function* readWithCursor(db: Database, table: keyof Schema): AsyncGenerator<unknown[]> {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(PAGE_ROWS)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

async function* readWithStream(db: Database, table: keyof Schema): AsyncGenerator<unknown[]> {
  const page: unknown[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (page.push(row) === PAGE_ROWS) yield page.splice(0);
  }
  yield page;
}
