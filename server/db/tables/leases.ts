import type { Kysely } from 'kysely';

export interface LeaseTables {
  /** `token` rises each time that a well changes hands. Expiry is on the database's clock. */
  leases: { wellId: string; nodeId: string; token: number; expiresAt: number };
  nodes: { id: string; expiresAt: number };
}

export async function createLeaseTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('leases')
    .addColumn('wellId', 'text', (column) => column.primaryKey())
    .addColumn('nodeId', 'text', (column) => column.notNull())
    .addColumn('token', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
  await schema
    .createTable('nodes')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
}
