import type { Entity } from '@domain/records/registry';
import { sealKeyOf } from '@domain/records/safety';
import type { Database } from './schema';

/** Each of these records is one entry of a seal's manifest. */
export const SEALED_ENTITIES: Entity[] = [
  'safetyDoc',
  'safetyRevision',
  'attendee',
  'signature',
  'safetyEvent',
];

/** Beyond this many ids, reading the organization's index is cheaper than naming them. */
const MAX_NAMED_RECORDS = 500;

/** The documents that these records belong to. */
export interface DocScope {
  orgId: string;
  recordIds: string[];
}

/** Documents, finished or not, that have no seal for their present records. It reads indexes only. */
export async function listUnsealed(
  db: Database,
  scope?: DocScope,
): Promise<{ orgId: string; docId: string }[]> {
  let records = db.selectFrom('records');
  if (scope) records = records.where('orgId', '=', scope.orgId);
  if (scope && scope.recordIds.length <= MAX_NAMED_RECORDS) {
    const docIds = db
      .selectFrom('records')
      .select('groupKey')
      .where('entity', 'in', SEALED_ENTITIES)
      .where('id', 'in', scope.recordIds);
    records = records.where('groupKey', 'in', docIds);
  }

  const seals = await records.select(['orgId', 'naturalKey']).where('entity', '=', 'safetySeal').execute();
  const sealed = new Set(seals.map(({ orgId, naturalKey }) => `${orgId} ${naturalKey}`));
  const documents = await records
    .select(({ fn }) => ['orgId', 'groupKey', fn.countAll().as('recordCount')])
    .where('entity', 'in', SEALED_ENTITIES)
    .groupBy(['orgId', 'groupKey'])
    .execute();
  return documents.flatMap(({ orgId, groupKey: docId, recordCount }) =>
    docId === null || sealed.has(`${orgId} ${sealKeyOf(docId, Number(recordCount))}`)
      ? []
      : [{ orgId, docId }],
  );
}
