import { closeSync, mkdirSync, openSync } from 'node:fs';
import { Socket } from 'node:net';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { Pool, types, type PoolConfig } from 'pg';
import type { Config } from '../config';
import { migrate } from './migrations';
import type { Database, Schema } from './schema';

export type DatabaseLocation = Pick<Config, 'dataDir' | 'databaseUrl'>;

const POSTGRES_TIMEOUT_MS = 4000;
const POSTGRES_SILENCE_MS = 10_000;
const KEPT_STATEMENTS = 200;

// Instants and counters are bigint columns, all far below 2^53.
types.setTypeParser(types.builtins.INT8, Number);

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'drillops.sqlite');
}

export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Database> {
  if (databaseUrl) return openWith(createPostgresDialect(databaseUrl));
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(dataDir && sqliteFileIn(dataDir));
}

/**
 * For a server, which must not wait for ever on a PostgreSQL that has fallen silent. A migration, like a backup
 * or a restore, may take as long as it needs.
 */
export async function openServingDatabase(location: DatabaseLocation): Promise<Database> {
  const migrated = await openDatabase(location);
  if (!location.databaseUrl) return migrated;
  await migrated.destroy();
  const limits = { stream: createImpatientSocket, idleTimeoutMillis: POSTGRES_SILENCE_MS / 2 };
  return new Kysely<Schema>({ dialect: createPostgresDialect(location.databaseUrl, limits) });
}

/** Opens a database file, creating it if need be, or an in-memory database for null. */
export function openSqlite(file: string | null): Promise<Database> {
  // It holds password hashes and keys, so only its owner may read it.
  if (file) closeSync(openSync(file, 'a', 0o600));
  const database = new Sqlite(file ?? ':memory:');
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // An insert of many rows keeps the pages that it changes, to undo itself. They need not go to a file.
  database.pragma('temp_store = MEMORY');
  // A large push alone passes the default, and would then pay for a checkpoint in every request.
  database.pragma('wal_autocheckpoint = 8000');
  return openWith(new TransactionalSqliteDialect(database));
}

export function isPostgres<S>(db: Kysely<S>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** The database's encoding, if it is one that cannot hold every character. */
export async function findNarrowEncoding(db: Database): Promise<string | undefined> {
  if (!isPostgres(db)) return undefined;
  const { rows } = await sql<{ name: string }>`select getdatabaseencoding() as name`.execute(db);
  return rows.find(({ name }) => name !== 'UTF8' && name !== 'SQL_ASCII')?.name;
}

async function openWith(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Schema>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Unlike a timeout on the query, this also takes the dead connection out of the pool. */
function createImpatientSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(POSTGRES_SILENCE_MS, () => socket.destroy());
}

function createPostgresDialect(connectionString: string, limits: PoolConfig = {}): Dialect {
  const pool = new Pool({
    ...limits,
    connectionString,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
    // A frozen node must not keep its row locks from the node that replaces it.
    idle_in_transaction_session_timeout: POSTGRES_TIMEOUT_MS,
  });
  // A broken connection fails its own queries and leaves the pool; unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/** Kysely prepares a statement anew for each query, which costs more than running most of them. */
function keepStatements(database: SqliteDatabase): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => database.close(),
    prepare(sql) {
      if (statements.size >= KEPT_STATEMENTS) statements.clear();
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}

class TransactionalSqliteDialect extends SqliteDialect {
  constructor(private readonly database: Sqlite.Database) {
    super({ database });
  }

  /** SQLite can roll back schema changes. Saying so means that a kill cannot leave half a migration. */
  override createAdapter(): SqliteAdapter {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }

  override createDriver(): Driver {
    return new TransactionalSqliteDriver(this.database);
  }
}

class TransactionalSqliteDriver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database: keepStatements(database) });
  }

  /** On a full disk SQLite rolls back by itself. Asking again would fail, and hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}
