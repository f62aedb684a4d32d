import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { toIso } from '@domain/dates';
import type { Command } from 'commander';
import { openDatabase } from '../server/db/open';
import { moveDatabase, restoreBackup, using, writeBackup } from '../server/services/backup';
import { addDataOptions, readDataConfig, type DataOptions } from './serverOptions';

export function addBackupCommands(program: Command): void {
  addDataOptions(program.command('backup'))
    .description("Write all of a server's data and keys to one new file. The server may be running.")
    .argument('<file>', 'where to write the backup')
    .action(backUp);

  addDataOptions(program.command('restore'))
    .description("Replace a stopped server's data with a backup.")
    .argument('<file>', 'a file written by drillops backup')
    .action(restore);

  addDataOptions(program.command('move-to-postgres'))
    .description("Copy a stopped server's SQLite data into the empty PostgreSQL database at --database-url.")
    .action(moveToPostgres);
}

async function backUp(file: string, options: DataOptions): Promise<void> {
  await using(openDatabase(readDataConfig(options)), (db) => writeBackup(db, file));
  console.log(`Backed up to ${file}. It holds password hashes and keys: keep it as safe as the server.`);
}

async function restore(file: string, { dataDir, databaseUrl }: DataOptions): Promise<void> {
  const now = Date.now();
  const safetyFile = join(dataDir, `before-restore-${toIso(now).replaceAll(':', '')}.sqlite`);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = openDatabase({ dataDir, databaseUrl: databaseUrl || null });
  const hadData = await using(database, (db) => restoreBackup(db, file, safetyFile, now));
  console.log(`Restored ${file}.${hadData ? ` The data that it replaced is in ${safetyFile}.` : ''}`);
  console.log(
    'Everyone is signed out and every PLC is disarmed. An admin should review the members, who are as they were then.',
  );
}

async function moveToPostgres({ dataDir, databaseUrl }: DataOptions): Promise<void> {
  if (!databaseUrl) throw new Error('Give the PostgreSQL database with --database-url or DATABASE_URL.');
  await using(openDatabase(readDataConfig({ dataDir })), (source) =>
    using(openDatabase({ dataDir: null, databaseUrl }), (destination) => moveDatabase(source, destination)),
  );
  console.log(
    `Copied. Start the server with the same database address; ${dataDir} is unchanged and no longer used.`,
  );
}
