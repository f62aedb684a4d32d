import type { Kysely } from 'kysely';

// SEAM
export interface FeedTables {
  feeds: { wellId: string };
}

export async function createFeedTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema.createTable('feeds').addColumn('wellId', 'text').execute();
}
