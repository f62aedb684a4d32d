import type { WellProgress } from '@domain/costs/totals';
import type { DailyCost } from '@domain/records/costs';
import type { Context } from '../context';
import { listRecords } from '../db/records';
import type { Database } from '../db/schema';

/** By well id, for each of an organization's wells that has a report or an NPT event. */
type ProgressByWell = Record<string, WellProgress>;

/** Every crew tablet asks, so an organization's answer is kept until its costs change. */
export function createProgressReader({ db, bus }: Context): (orgId: string) => Promise<ProgressByWell> {
  const answers = new Map<string, Promise<ProgressByWell>>();
  bus.subscribe('resumed', () => answers.clear());
  bus.subscribe('records', ({ orgId, changed }) => {
    if (changed.some(({ entity }) => entity === 'dailyCost' || entity === 'nptEvent')) answers.delete(orgId);
  });

  return function readProgress(orgId) {
    const answer = answers.get(orgId) ?? listWellProgress(db, orgId);
    answers.set(orgId, answer);
    answer.catch(() => answers.delete(orgId));
    return answer;
  };
}

async function listWellProgress(db: Database, orgId: string): Promise<ProgressByWell> {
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
