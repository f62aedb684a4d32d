import type { Kysely } from 'kysely';

// SEAM
export interface ChokeTables {
  plcs: { wellId: string };
}

export async function createChokeTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema.createTable('plcs').addColumn('wellId', 'text').execute();
}
