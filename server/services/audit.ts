import { randomUUID } from 'node:crypto';
import type { Database } from '../db/schema';
import type { AuditRow } from '../db/tables/audit';

export type AuditEntry = Omit<AuditRow, 'id' | 'wellId'> & { wellId?: string | null };

/** Pass the transaction that makes the change, so that neither stands without the other. */
export async function recordAudit(db: Database, entry: AuditEntry): Promise<void> {
  const { orgId, at, memberId, action, detail, wellId = null } = entry;
  await db
    .insertInto('audit')
    .values({ id: randomUUID(), orgId, at, memberId, action, wellId, detail })
    .execute();
}
