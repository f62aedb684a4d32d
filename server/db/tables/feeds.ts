import { sql, type Kysely } from 'kysely';
import { CHANNELS, type Reading } from '@domain/readings';
import { isPostgres } from '../open';

export interface FeedTables {
  /** `settings` is JSON and holds no secret. `password` is encrypted. */
  feeds: { wellId: string; orgId: string; settings: string; password: string };
  /** How much of a log is stored, as JSON. `source` names the log that it speaks of. */
  feedProgress: { wellId: string; source: string; progress: string };
  readings: Reading;
}

export async function createFeedTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('feeds')
    .addColumn('wellId', 'text', (column) => column.primaryKey())
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('settings', 'text', (column) => column.notNull())
    .addColumn('password', 'text', (column) => column.notNull())
    .execute();
  await db.schema
    .createTable('feedProgress')
    .addColumn('wellId', 'text', (column) => column.primaryKey())
    .addColumn('source', 'text', (column) => column.notNull())
    .addColumn('progress', 'text', (column) => column.notNull())
    .execute();

  let readings = db.schema
    .createTable('readings')
    .addColumn('wellId', 'text', (column) => column.notNull())
    .addColumn('time', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('readingsKey', ['wellId', 'time']);
  for (const channel of CHANNELS) readings = readings.addColumn(channel, 'double precision');
  // SQLite then keeps a well's rows together in time order, with no second index to write.
  await (isPostgres(db) ? readings : readings.modifyEnd(sql`without rowid`)).execute();
}
