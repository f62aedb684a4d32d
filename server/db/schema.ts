import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { AlertTables } from './tables/alerts';
import type { AuditTables } from './tables/audit';
import type { ChokeTables } from './tables/choke';
import type { FeedTables } from './tables/feeds';
import type { LeaseTables } from './tables/leases';
import type { RecordTables } from './tables/records';

export interface Schema
  extends RecordTables, AuditTables, AccountTables, FeedTables, AlertTables, ChokeTables, LeaseTables {}

/** The database or a transaction on it. On SQLite, using the outer one inside a transaction hangs. */
export type Database = Kysely<Schema>;
