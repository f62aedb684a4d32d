import { Migrator, type Kysely, type Migration } from 'kysely';
import { createAccountTables } from './tables/accounts';
import { createAlertTables } from './tables/alerts';
import { createAuditTables } from './tables/audit';
import { createChokeTables } from './tables/choke';
import { createFeedTables } from './tables/feeds';
import { createLeaseTables } from './tables/leases';
import { createRecordTables } from './tables/records';

/** One list for SQLite and PostgreSQL. A released migration never changes: add the next number. */
const MIGRATIONS: Record<string, Migration> = {
  '001-records': { up: createRecordTables },
  '002-audit': { up: createAuditTables },
  '003-accounts': { up: createAccountTables },
  '004-feeds': { up: createFeedTables },
  '005-alerts': { up: createAlertTables },
  '006-choke': { up: createChokeTables },
  '007-leases': { up: createLeaseTables },
};

export async function migrate<S>(db: Kysely<S>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
