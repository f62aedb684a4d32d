import type { Kysely } from 'kysely';

export interface AlertMemoryRow {
  wellId: string;
  /** `WellMemory` as JSON: the meters' bias, the paddle's zero and the flow-back baseline. */
  memory: string;
}

export interface AlertTables {
  alertMemories: AlertMemoryRow;
}

export async function createAlertTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('alertMemories')
    .addColumn('wellId', 'text', (column) => column.primaryKey())
    .addColumn('memory', 'text', (column) => column.notNull())
    .execute();
}
