import { existsSync } from 'node:fs';
import type { Config } from '../server/config';
import { sqliteFileIn } from '../server/db/open';
import { readLocation, type DataOptions } from './serverOptions';

/** Refuses a folder that holds no database, since a mistyped path would otherwise get a new, empty one. */
export function readDataConfig(options: DataOptions): Config {
  const config = readLocation(options);
  if (!options.databaseUrl && !existsSync(sqliteFileIn(options.dataDir))) {
    throw new Error(
      `There is no database in ${options.dataDir}. Give the server's --data-dir or --database-url.`,
    );
  }
  return config;
}
