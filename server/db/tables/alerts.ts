import type { Kysely } from 'kysely';

// SEAM
export interface AlertTables {}

export async function createAlertTables({ schema }: Kysely<unknown>): Promise<void> {}
