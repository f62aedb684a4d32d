import { randomBytes } from 'node:crypto';
import type { Context } from '../context';
import type { Database } from '../db/schema';

const KEY_BYTES = 32;

const loaded = new WeakMap<Database, Map<string, string>>();

function createKey(): string {
  return randomBytes(KEY_BYTES).toString('hex');
}

/**
 * A named secret, made on first use: by default 32 random bytes in hex. Secrets live in the database, so
 * every node agrees on them and a backup holds them. Never call this inside a transaction.
 */
export async function loadSecret(
  { db }: Pick<Context, 'db'>,
  name: string,
  create: () => string = createKey,
): Promise<string> {
  const secrets = loaded.get(db) ?? new Map<string, string>();
  const value = secrets.get(name) ?? (await readOrStore(db, name, create));
  loaded.set(db, secrets.set(name, value));
  return value;
}

async function readOrStore(db: Database, name: string, create: () => string): Promise<string> {
  const query = db.selectFrom('secrets').select('value').where('name', '=', name);
  const existing = await query.executeTakeFirst();
  if (existing) return existing.value;

  // When two nodes race, both read back the winner's.
  await db
    .insertInto('secrets')
    .values({ name, value: create() })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return (await query.executeTakeFirstOrThrow()).value;
}
