import { clamp } from '../numbers';
import type { DailyCost } from '../records/costs';
import type { Ledger } from './ledger';
import { computeDailyTotal, computeFootageFt, countDaysOnWell, sumBy } from './totals';

export interface CostDay {
  report: DailyCost;
  /** The spud day is day 1. */
  day: number;
  total: number;
  footageFt: number;
  cumulative: number;
  planned: number;
}

type Plan = Pick<Ledger, 'well' | 'sections'>;

export function hasSectionAfe({ sections }: Plan): boolean {
  return sections.some((section) => section.afeAmount > 0);
}

export function describePlannedBasis(plan: Plan): string {
  return hasSectionAfe(plan)
    ? "Planned cost spreads each hole section's AFE over its depth, read at each day's depth."
    : "Planned cost spreads the well's AFE over its planned TD, read at each day's depth.";
}

export function computePlannedCost(plan: Plan, depthFt: number): number {
  const spans = hasSectionAfe(plan)
    ? plan.sections
    : [{ topFt: 0, bottomFt: plan.well.plannedTdFt, afeAmount: plan.well.afeTotal }];
  return sumBy(spans, ({ topFt, bottomFt, afeAmount }) => {
    const share = (depthFt - topFt) / (bottomFt - topFt);
    return Math.round(afeAmount * clamp(share, 0, 1));
  });
}

export function listCostDays(ledger: Ledger): CostDay[] {
  let cumulative = 0;
  return ledger.reports.map((report) => {
    const total = computeDailyTotal(report);
    cumulative += total;
    return {
      report,
      day: countDaysOnWell(ledger.well.spudDate, report.date),
      total,
      footageFt: computeFootageFt(report),
      cumulative,
      planned: computePlannedCost(ledger, report.depthEndFt),
    };
  });
}
