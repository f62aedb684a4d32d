import type { Kysely } from 'kysely';

export interface PlcRow {
  wellId: string;
  orgId: string;
  /** `PlcSettings` as JSON. */
  settings: string;
  /** Where the host led when it was saved. A name that later leads elsewhere cannot redirect a setpoint. */
  address: string;
  port: number;
  revision: string;
  armedAt: number | null;
  /** `Control` as JSON, kept so that a restart does not set control free. */
  control: string | null;
}

export interface ChokeTables {
  plcs: PlcRow;
}

export async function createChokeTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('plcs')
    .addColumn('wellId', 'text', (column) => column.primaryKey())
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('settings', 'text', (column) => column.notNull())
    .addColumn('address', 'text', (column) => column.notNull())
    .addColumn('port', 'integer', (column) => column.notNull())
    .addColumn('revision', 'text', (column) => column.notNull())
    .addColumn('armedAt', 'bigint')
    .addColumn('control', 'text')
    // The unit id is left out because many PLCs answer to any.
    .addUniqueConstraint('onePlcOneWell', ['address', 'port'])
    .execute();
}
