import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { toIso } from '@domain/dates';
import { openDatabase } from '../server/db/open';
import { moveDatabase, restoreBackup, using, writeBackup } from '../server/services/backup';
import { readDataConfig } from './serverData';
import { readLocation, type DataOptions } from './serverOptions';

export async function backUp(file: string, options: DataOptions): Promise<void> {
  await using(openDatabase(readDataConfig(options)), (db) => writeBackup(db, file));
  console.log(`Backed up to ${file}. It holds password hashes and keys: keep it as safe as the server.`);
}

export async function restore(file: string, options: DataOptions): Promise<void> {
  const { dataDir, databaseUrl } = options;
  const config = readLocation(options);
  const now = Date.now();
  const safetyFile = join(dataDir, `before-restore-${toIso(now).replaceAll(':', '')}.sqlite`);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const hadData = await using(openDatabase(config), (db) => restoreBackup(db, file, safetyFile, now));
  console.log(
    `Restored ${file} into ${databaseUrl ? 'PostgreSQL' : dataDir}.${hadData ? ` The data that it replaced is in ${safetyFile}.` : ''}`,
  );
  console.log(
    'Everyone is signed out and every PLC is disarmed. An admin should review the members, who are as they were then.',
  );
}

export async function moveToPostgres({ dataDir, databaseUrl }: DataOptions): Promise<void> {
  if (!databaseUrl) throw new Error('Give the PostgreSQL database with --database-url or DATABASE_URL.');
  await using(openDatabase(readDataConfig({ dataDir })), (source) =>
    using(openDatabase({ dataDir: null, databaseUrl }), (destination) => moveDatabase(source, destination)),
  );
  console.log(
    `Copied. Start the server with the same database address; ${dataDir} is unchanged and no longer used.`,
  );
}
