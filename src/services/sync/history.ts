import { MINUTE_MS } from '@domain/dates';
import { countOf } from '@domain/numbers';
import { MAX_LOGS_PER_UPLOAD, type SyncLog } from '@domain/protocol/sync';
import { MAX_TEXT_LENGTH } from '@domain/records/fields';
import type { Sql } from '../database/queue';
import { selectJson } from '../records/rows';
import type { Run } from './run';

const KEPT_LOGS = 200;
const LISTED_NOTES = 50;
/** A tap on Full sync adds to an automatic run this recent, so that the newest row shows what was moved. */
const JOIN_MS = 2 * MINUTE_MS;

export interface Outcome {
  startedAt: number;
  mode: SyncLog['mode'];
  isAutomatic: boolean;
  error: string | null;
}

export function listSyncLogs(sql: Sql): Promise<SyncLog[]> {
  return selectJson(sql, 'select body as json from sync_logs order by rowid desc');
}

export function logRun({ database, tally, createId }: Run, outcome: Outcome): Promise<void> {
  const { startedAt, mode, isAutomatic, error } = outcome;
  const { pushed, pulled, conflicts, failed, notes } = tally;
  const unlisted = notes.length - LISTED_NOTES;
  const lines = [
    error,
    ...notes.slice(0, LISTED_NOTES),
    unlisted > 0 && `And ${countOf(unlisted, 'more change')}.`,
  ];
  const isWhole = !error && failed === 0;
  const result = isWhole ? 'ok' : pushed + pulled > 0 ? 'partial' : 'failed';
  let log: SyncLog = {
    id: createId(),
    startedAt,
    mode,
    pushed,
    pulled,
    conflicts,
    result,
    detail: joinLines(lines),
  };

  return database.transaction(async (sql) => {
    const [newest] = await selectJson<SyncLog>(
      sql,
      'select body as json from sync_logs where is_automatic and rowid = (select max(rowid) from sync_logs)',
    );
    if (newest && isAutomatic && !isWhole && newest.detail === log.detail) return;
    if (newest && !isAutomatic && mode === 'full' && !error && startedAt - newest.startedAt < JOIN_MS)
      log = combine(newest, log);
    await sql.run(
      'replace into sync_logs values (?, ?, ?, 0)',
      log.id,
      JSON.stringify(log),
      Number(isAutomatic),
    );
    await sql.run(
      'delete from sync_logs where rowid not in (select rowid from sync_logs order by rowid desc limit ?)',
      KEPT_LOGS,
    );
  });
}

export async function uploadLogs({ database, api, signal }: Run): Promise<void> {
  const query = 'select body as json from sync_logs where not is_uploaded limit ?';
  const logs = await selectJson<SyncLog>(database, query, MAX_LOGS_PER_UPLOAD);
  if (logs.length === 0) return;
  const { status } = await api.post('/sync/logs', { logs }, { signal });
  if (status !== 204) return;
  await database.run(
    'update sync_logs set is_uploaded = 1 where id in (select value from json_each(?))',
    JSON.stringify(logs.map(({ id }) => id)),
  );
}

function combine(earlier: SyncLog, later: SyncLog): SyncLog {
  return {
    ...earlier,
    pushed: earlier.pushed + later.pushed,
    pulled: earlier.pulled + later.pulled,
    conflicts: earlier.conflicts + later.conflicts,
    result: earlier.result === later.result ? later.result : 'partial',
    detail: joinLines([earlier.detail, later.detail]),
  };
}

function joinLines(lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n').slice(0, MAX_TEXT_LENGTH);
}
