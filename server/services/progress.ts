import type { WellProgress } from '@domain/costs/totals';
import type { DailyCost } from '@domain/records/costs';
import { listRecords } from '../db/records';
import type { Database } from '../db/schema';

/** By well id, for each of the organization's wells that has a report or an NPT event. */
export async function listWellProgress(db: Database, orgId: string): Promise<Record<string, WellProgress>> {
  const reports = db.selectFrom('records').where('entity', '=', 'dailyCost').where('orgId', '=', orgId);
  // A report's key ends in its date, so each well's latest is found without parsing the others.
  const latestKeys = reports.select(({ fn }) => fn.max('naturalKey').as('key')).groupBy('wellId');
  const latestReports = await reports.select('body').where('naturalKey', 'in', latestKeys).execute();

  const progress = new Map<string, WellProgress>();
  for (const { body } of latestReports) {
    const { wellId, date, depthEndFt } = JSON.parse(String(body)) as DailyCost;
    progress.set(wellId, { latestDate: date, depthFt: depthEndFt });
  }
  for (const { wellId, date } of await listRecords(db, orgId, 'nptEvent')) {
    const known = progress.get(wellId);
    if (date > (known?.latestDate ?? ''))
      progress.set(wellId, { latestDate: date, depthFt: known?.depthFt ?? null });
  }
  return Object.fromEntries(progress);
}
