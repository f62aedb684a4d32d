import { sql, type RawBuilder } from 'kysely';
import { CHANNELS, type Reading } from '@domain/readings';
import { inChunks } from './bulk';
import { isPostgres } from './open';
import type { Database } from './schema';

/** SQLite answers on the event loop, which live alerts share, so no query may be large. */
const PAGE_ROWS = 2000;

export interface TimeRange {
  from: number;
  /** Not included. */
  to: number;
}

/** At most `limit` readings, oldest first. */
export function listReadings(
  db: Database,
  wellId: string,
  { from, to, limit = PAGE_ROWS }: TimeRange & { limit?: number },
): Promise<Reading[]> {
  return db
    .selectFrom('readings')
    .selectAll()
    .where('wellId', '=', wellId)
    .where('time', '>=', Math.ceil(from))
    .where('time', '<', Math.ceil(to))
    .orderBy('time')
    .limit(limit)
    .execute();
}

/** Every reading of a range, oldest first, letting other work run between pages. */
export async function* pageReadings(
  db: Database,
  wellId: string,
  range: TimeRange,
): AsyncGenerator<Reading[]> {
  for (let { from } = range; ;) {
    const page = await listReadings(db, wellId, { from, to: range.to });
    const last = page.at(-1);
    if (last) yield page;
    if (!last || page.length < PAGE_ROWS) return;
    from = last.time + 1;
    await new Promise(setImmediate);
  }
}

/** The newest readings, oldest first. */
export async function listNewestReadings(db: Database, wellId: string, count: number): Promise<Reading[]> {
  const query = db.selectFrom('readings').selectAll().where('wellId', '=', wellId);
  return (await query.orderBy('time', 'desc').limit(count).execute()).reverse();
}

const COLUMNS = ['wellId', 'time', ...CHANNELS] as const;
const COLUMN_LIST = sql.raw(COLUMNS.map((name) => `"${name}"`).join(', '));
const SQLITE_CELLS = sql.raw(COLUMNS.map((_, index) => `value ->> ${index}`).join(', '));
const MERGE = sql.raw(
  CHANNELS.map((name) => `"${name}" = coalesce(excluded."${name}", readings."${name}")`).join(', '),
);

/** Rows travel as one JSON parameter: building a statement of thousands of parameters costs more than running it. */
function selectRows(db: Database, readings: Reading[]): RawBuilder<unknown> {
  if (isPostgres(db)) {
    return sql`select ${COLUMN_LIST} from json_populate_recordset(null::readings, ${JSON.stringify(readings)}::json)`;
  }
  const rows = readings.map((reading) => COLUMNS.map((name) => reading[name]));
  return sql`select ${SQLITE_CELLS} from jsonb_each(${JSON.stringify(rows)}) where true`;
}

/** Storing a reading again is harmless, and adds any values that it has gained. Each instant may occur once. */
export async function storeReadings(db: Database, readings: readonly Reading[]): Promise<void> {
  for (const chunk of inChunks(readings, PAGE_ROWS)) {
    await sql`insert into readings (${COLUMN_LIST}) ${selectRows(db, chunk)}
      on conflict ("wellId", "time") do update set ${MERGE}`.execute(db);
  }
}
