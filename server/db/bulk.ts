import type { Insertable } from 'kysely';
import type { Database, Schema } from './schema';

/** Both databases allow a statement about 32,000 parameters. */
const ROWS_PER_STATEMENT = 1000;

export function* inChunks<T>(items: readonly T[], size = ROWS_PER_STATEMENT): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export async function insertMany<T extends keyof Schema>(
  db: Database,
  table: T,
  rows: readonly Insertable<Schema[T]>[],
): Promise<void> {
  for (const chunk of inChunks(rows))
    await db
      .insertInto(table)
      .values(chunk as never)
      .execute();
}
