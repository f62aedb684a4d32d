import type { Actor } from '@domain/permissions';
import type { SyncLog } from '@domain/protocol/sync';
import type { Database } from '../../db/schema';

const LISTED_LOGS = 200;

/** A tablet sends a history row again when a later run adds to it. */
export function saveSyncLogs(db: Database, { orgId, memberId }: Actor, logs: SyncLog[]): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    for (const log of logs) {
      await transaction
        .insertInto('syncLogs')
        .values({ ...log, orgId, memberId })
        .onConflict((clash) => clash.columns(['memberId', 'id']).doUpdateSet(log))
        .execute();
    }
  });
}

/** A member's newest runs, from all of their tablets. */
export function listSyncLogs(db: Database, { memberId }: Actor): Promise<SyncLog[]> {
  return db
    .selectFrom('syncLogs')
    .select(['id', 'startedAt', 'mode', 'pushed', 'pulled', 'conflicts', 'result', 'detail'])
    .where('memberId', '=', memberId)
    .orderBy('startedAt', 'desc')
    .limit(LISTED_LOGS)
    .execute();
}
