import type { Alert } from '@domain/records/alerts';
import type { ChokeCommand } from '@domain/records/choke';
import type { Sql } from '../database/queue';
import { selectJson } from '../records/rows';

// A long well has thousands of these, and the chart and the handover need a day's at most.

const OF_WELL = 'select body as json from records where entity = ? and well_id = ?';

/** A well's alerts that stood at `since` or later, in no particular order. */
export function loadAlertsSince(sql: Sql, wellId: string, since: number): Promise<Alert[]> {
  return selectJson(sql, `${OF_WELL} and ifnull(body ->> 'clearedAt' >= ?, true)`, 'alert', wellId, since);
}

export function loadCommandsSince(sql: Sql, wellId: string, since: number): Promise<ChokeCommand[]> {
  return selectJson(sql, `${OF_WELL} and body ->> 'sentAt' >= ?`, 'chokeCommand', wellId, since);
}
