import { CompiledQuery, type Selectable } from 'kysely';
import { isPostgres } from './open';
import type { Database, Schema } from './schema';

/** Both databases allow a statement about 32,000 parameters. */
const ROWS_PER_STATEMENT = 1000;
/** Small, so that most inserts reuse one prepared statement. */
const ROWS_PER_INSERT = 100;

export function* inChunks<T>(items: readonly T[], size = ROWS_PER_STATEMENT): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** The rows must all have the same columns. The statement is written out, as building it costs more than running it. */
export async function insertMany<T extends keyof Schema>(
  db: Database,
  table: T,
  rows: readonly Selectable<Schema[T]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const isNumbered = isPostgres(db);
  for (const chunk of inChunks(rows as readonly Record<string, unknown>[], ROWS_PER_INSERT)) {
    const cells: unknown[] = [];
    const tuples = chunk.map((row) => {
      const places = columns.map((column) => cells.push(row[column]));
      return `(${places.map((place) => (isNumbered ? `$${place}` : '?')).join()})`;
    });
    await db.executeQuery(
      CompiledQuery.raw(`insert into "${table}" ("${columns.join('","')}") values ${tuples.join()}`, cells),
    );
  }
}
