import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Client } from 'pg';
import { openDatabase, openSqlite } from '../../server/db/open';
import { moveDatabase, restoreBackup, using, writeBackup } from '../../server/services/backup';
import { createTestDatabase } from '../support/server';

const FIXTURES = join(__dirname, '../fixtures');
const RELEASES = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

let folder;
const at = (name) => join(folder, name);
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'drillops-copying-'))));
afterEach(() => rmSync(folder, { recursive: true }));

async function createDatabaseWith(statement) {
  const databaseUrl = await createTestDatabase();
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
  return openDatabase({ databaseUrl });
}

async function readTables(db, tables) {
  const rows = {};
  for (const { name } of tables)
    rows[name] = (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  return rows;
}

describe.each(RELEASES)('the data of %s', (release) => {
  test.each([
    ["in its user's own schema", 'create schema authorization current_user'],
    ["beside another program's table", 'create table payroll (cents integer)'],
  ])('moves, backs up and restores whole %s', async (_, statement) => {
    writeFileSync(at('old'), gunzipSync(readFileSync(join(FIXTURES, release, 'server.sqlite.gz'))));
    const tables = (await using(openSqlite(at('old')), (old) => old.introspection.getTables())).filter(
      ({ name }) => !['leases', 'nodes'].includes(name),
    );
    const readFile = (name) => using(openSqlite(at(name)), (db) => readTables(db, tables));
    const held = await readFile('old');

    await using(createDatabaseWith(statement), async (db) => {
      await using(openSqlite(at('old')), (old) => moveDatabase(old, db));
      await writeBackup(db, at('backup'));
      expect(await readFile('backup')).toEqual(held);

      await db.deleteFrom('readings').execute();
      await restoreBackup(db, at('backup'), at('replaced'), Date.now());
      expect(await readTables(db, tables)).toMatchObject({ records: held.records, readings: held.readings });
    });
  });
});
