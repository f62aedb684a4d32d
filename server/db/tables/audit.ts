import type { Kysely } from 'kysely';

export interface AuditRow {
  id: string;
  orgId: string;
  at: number;
  /** Null when the server or the command line acted. */
  memberId: string | null;
  /** Topic and deed, such as "choke.sent" or "plan.approved". */
  action: string;
  wellId: string | null;
  detail: string;
}

export interface AuditTables {
  audit: AuditRow;
}

export async function createAuditTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('audit')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('at', 'bigint', (column) => column.notNull())
    .addColumn('memberId', 'text')
    .addColumn('action', 'text', (column) => column.notNull())
    .addColumn('wellId', 'text')
    .addColumn('detail', 'text', (column) => column.notNull())
    .execute();
  await schema.createIndex('auditByTime').on('audit').columns(['orgId', 'at']).execute();
}
