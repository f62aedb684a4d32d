import type { Kysely } from 'kysely';

// SEAM
export interface AccountTables {}

export async function createAccountTables({ schema }: Kysely<unknown>): Promise<void> {}
