import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { buildCommand, COMMAND, prepareDatabase } from '../tests/support/serve';

const folder = mkdtempSync(join(tmpdir(), 'drillops-command-'));
const at = (name) => join(folder, name);

function run(...args) {
  const options = { cwd: folder, env: { PORT: '0' }, encoding: 'utf8', timeout: 30_000 };
  return spawnSync(process.execPath, [COMMAND, ...args], options);
}

function query(file, statement) {
  const db = new Sqlite(at(file));
  try {
    const prepared = db.prepare(statement);
    return prepared.reader ? prepared.pluck().all() : prepared.run();
  } finally {
    db.close();
  }
}

beforeAll(async () => {
  buildCommand();
  await prepareDatabase({ dataDir: at('drillops-data') }, ['admin']);
  for (const [name, content] of Object.entries({ damaged: 'Tour notes, not a database.', unused: '' })) {
    mkdirSync(at(name));
    writeFileSync(at(`${name}/drillops.sqlite`), content);
  }
  writeFileSync(at('empty'), '');
  expect(run('backup', 'backup').status).toBe(0);
  cpSync(at('backup'), at('newer'));
  query('newer', "insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')");
});
afterAll(() => rmSync(folder, { recursive: true }));

test.each([
  [['serve', '--data-dir', ''], 'is blank'],
  [['serve', '--data-dir', 'empty'], 'a file is where a folder should be'],
  [['serve', '--tls-cert', 'empty', '--tls-key', 'empty'], '--tls-cert needs a PEM file'],
  [['serve', '--rig-ca', 'none.pem'], 'Cannot use none.pem: no such file'],
  [['serve', '--trust-proxy', 'proxy'], '--trust-proxy takes IP addresses'],
  [['backup', 'new', '--data-dir', 'unused'], 'holds no organization'],
  [['backup', 'new', '--database-url', 'postgres://127.0.0.1:1/none'], 'Cannot use PostgreSQL'],
  [['backup', ''], 'a file name'],
  [['restore', 'backup', '--data-dir', 'damaged'], 'Move the folder aside'],
  [['restore', 'unused'], 'is a folder'],
  [['restore', 'empty'], 'not a drillops backup'],
  [['restore', 'newer'], 'a newer drillops'],
])('%j names its fault and leaves the data as it was', (args, cause) => {
  expect(run(...args)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(cause) });
  expect(readdirSync(at('drillops-data'))).toEqual(['drillops.sqlite']);
  expect(query('drillops-data/drillops.sqlite', 'select email from accounts')).toEqual(['admin@rig.test']);
});

test("restoring a killed server's database file keeps the changes in its write-ahead log", () => {
  cpSync(at('drillops-data'), at('running'), { recursive: true });
  const running = new Sqlite(at('running/drillops.sqlite'));
  running.exec("update accounts set email = 'newest@rig.test'");
  cpSync(at('running'), at('killed'), { recursive: true });
  running.close();

  expect(run('restore', 'killed/drillops.sqlite', '--data-dir', 'restored').stdout).toContain(
    'into restored.',
  );
  expect(query('restored/drillops.sqlite', 'select email from accounts')).toEqual(['newest@rig.test']);
});

test('alerts says which channels it had to go without', () => {
  writeFileSync(at('log.csv'), 'time,flowInGpm,Returns (gpm)\n2026-01-02T10:00:00Z,500,600');
  expect(run('alerts', 'log.csv').stderr).toMatch(/not mapped: .*flowOutGpm/);
});
