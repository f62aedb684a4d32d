import type { PullReply, SyncRow } from '@domain/protocol/sync';
import type { RecordRef } from '@domain/records/definition';
import { ENTITIES, isEntity } from '@domain/records/registry';
import { accessTo } from '@domain/records/visibility';
import type { Role } from '@domain/permissions';
import type { Sql } from '../database/queue';
import { listDoubtedRows } from '../records/rows';
import { commitMerge, letLeave, requireReply, type Run } from './run';

const TIMEOUT_MS = 120_000;

export async function readCursor(sql: Sql): Promise<string> {
  const [row] = await sql.all<{ cursor: string }>('select cursor from sync_state');
  return row?.cursor ?? '';
}

/** Each page commits together with its cursor, while the next is on its way. */
export async function pullChanges(run: Run): Promise<void> {
  let next: Promise<PullReply> | null = fetchPage(run, await readCursor(run.database));
  while (next) {
    const page: PullReply = await next;
    next = page.hasMore ? fetchPage(run, page.cursor) : null;
    if (next) await letLeave(next);
    await takePage(run, page);
    if (next) run.onProgress();
  }

  const lost = await listDoubtedRows(run.database);
  if (lost.length > 0) await commitMerge(run, lost, { take: (merge) => lost.forEach(merge.takeLoss) });
}

export async function pullRecord(run: Run, { entity, id }: RecordRef): Promise<void> {
  const path = `/sync/pull/${entity}/${encodeURIComponent(id)}`;
  const { data } = await run.api.get<{ row?: SyncRow | null } | null>(path, { signal: run.signal });
  const row = data?.row;
  requireReply(row !== undefined);
  run.onReply();
  if (row) await commitMerge(run, [row], { take: (merge) => merge.takeRow(row) });
  else run.tally.notes.push('The server does not have this record.');
}

async function fetchPage({ api, signal, onReply }: Run, cursor: string): Promise<PullReply> {
  const { data } = await api.get<PullReply>('/sync/pull', {
    params: { cursor },
    signal,
    timeout: TIMEOUT_MS,
  });
  requireReply(Array.isArray(data?.rows) && typeof data.cursor === 'string');
  onReply(data.serverTime);
  // Passing over such a row would move the cursor beyond it for good.
  if (!data.rows.every(({ entity }) => isEntity(entity)))
    throw new Error('The server is newer than this app. Update the app.');
  return data;
}

async function takePage(run: Run, { rows, cursor, reset, epoch }: PullReply): Promise<void> {
  if (reset === 'restored')
    run.tally.notes.push('The server was restored from a backup, so everything was pulled again.');
  await commitMerge(run, rows, {
    async before(sql) {
      if (reset) await dropUnreadable(sql, run.actor.role, reset === 'roleChanged');
      if (reset === 'restored') await sql.run('update records set is_doubted = 1 where version > 0');
    },
    take: (merge) => rows.forEach((row) => merge.takeRow(row, epoch)),
    after: (sql) => sql.run('update sync_state set cursor = ? where cursor != ?', cursor, cursor),
  });
  if (reset) run.records.announce({ subjects: new Set(ENTITIES), isLocal: false });
}

/**
 * Drops what a role may not read. With `everything`, it drops all synced records, since a new role may see
 * other fields of them. Unsent edits stay, until the server answers them.
 */
function dropUnreadable(sql: Sql, role: Role, everything: boolean): Promise<void> {
  const unreadable = ENTITIES.filter((entity) => accessTo(entity, role) === 'none');
  return sql.run(
    `delete from records where (entity in (select value from json_each(?)) or (? and version > 0))
     and (entity, id) not in (select entity, record_id from outbox)`,
    JSON.stringify(unreadable),
    Number(everything),
  );
}
