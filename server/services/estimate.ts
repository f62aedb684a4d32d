import type { BudgetedWell } from '@domain/costs/ledger';
import { computeDailyTotal, sumBy } from '@domain/costs/totals';
import { estimateWell, type CompletedWell } from '@domain/plans/estimate';
import { findApprovedPlan, type Design, type Estimate } from '@domain/records/plans';
import { listRecords } from '../db/records';
import type { Database } from '../db/schema';
import { HttpError } from '../errors';
import { requireWell } from './records';

/** Prices move, so only this many of the latest wells calibrate an estimate. */
const CALIBRATION_WELLS = 20;

export async function estimatePlan(
  db: Database,
  orgId: string,
  wellId: string,
  given?: Design,
): Promise<Estimate> {
  const well = (await requireWell(db, orgId, wellId)) as BudgetedWell;
  const design =
    given ??
    (await listRecords(db, orgId, 'wellPlan', { wellId })).sort((a, b) => b.revision - a.revision)[0];
  if (!design)
    throw new HttpError(409, 'noPlan', 'This well has no plan to estimate. Enter its casing first.');
  return estimateWell(well, design, await listCompletedWells(db, orgId, well));
}

async function listCompletedWells(
  db: Database,
  orgId: string,
  planned: BudgetedWell,
): Promise<CompletedWell[]> {
  const wells = (await listRecords(db, orgId, 'well'))
    .filter(
      ({ id, status, currency }) =>
        status === 'completed' && currency === planned.currency && id !== planned.id,
    )
    .sort((a, b) => b.spudDate.localeCompare(a.spudDate) || a.id.localeCompare(b.id));

  const completed: CompletedWell[] = [];
  for (const { id: wellId } of wells) {
    if (completed.length === CALIBRATION_WELLS) break;
    const reports = await listRecords(db, orgId, 'dailyCost', { wellId });
    const totalCost = sumBy(reports, computeDailyTotal);
    const depthFt = reports.reduce((deepest, { depthEndFt }) => Math.max(deepest, depthEndFt), 0);
    if (totalCost === 0 || depthFt === 0) continue;
    const plan = findApprovedPlan(await listRecords(db, orgId, 'wellPlan', { wellId }));
    completed.push({ totalCost, depthFt, casings: plan?.casings ?? null });
  }
  return completed;
}
