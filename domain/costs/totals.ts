import { daysBetween } from '../dates';
import { divide, sum } from '../numbers';
import { COST_CATEGORIES, HOURS_A_DAY, type DailyCost } from '../records/costs';
import type { Ledger } from './ledger';

const AMBER_FROM_PCT = 90;
const RED_ABOVE_PCT = 100;

export type BudgetLevel = 'green' | 'amber' | 'red';

/** A ratio is null where it would divide by zero. */
export interface CostSummary {
  totalCost: number;
  variance: number;
  variancePct: number | null;
  footageFt: number;
  depthFt: number | null;
  costPerFt: number | null;
  reportDays: number;
  daysOnWell: number;
  averageDailyCost: number | null;
  footagePerDayFt: number | null;
  nptHours: number;
  nptCost: number;
  nptPct: number | null;
}

/** How far a well has got, by its reports. It holds no money, so every role may know it. */
export interface WellProgress {
  /** Of the latest report or NPT event. */
  latestDate: string | null;
  /** At the end of the latest report. */
  depthFt: number | null;
}

export const NO_PROGRESS: WellProgress = { latestDate: null, depthFt: null };

export function sumBy<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return sum(items.map(valueOf));
}

export function computeDailyTotal({ amounts }: Pick<DailyCost, 'amounts'>): number {
  return sumBy(COST_CATEGORIES, (category) => amounts[category]);
}

export function computeFootageFt(report: Pick<DailyCost, 'depthStartFt' | 'depthEndFt'>): number {
  return report.depthEndFt - report.depthStartFt;
}

export function computeVariancePct(actual: number, budget: number): number | null {
  return divide((actual - budget) * 100, budget);
}

/** Counts from the spud date to the latest report or NPT date, both included. */
export function countDaysOnWell(spudDate: string, latestDate: string | null): number {
  return latestDate === null ? 0 : Math.max(0, daysBetween(spudDate, latestDate) + 1);
}

/** Compares whole minor units, so that exactly 90% and exactly 100% are amber. */
export function gradeBudget(spent: number, budget: number): BudgetLevel {
  if (spent * 100 > budget * RED_ABOVE_PCT) return 'red';
  return spent * 100 >= budget * AMBER_FROM_PCT ? 'amber' : 'green';
}

/** The whole percentage beside a bar. It never rounds across a colour's limit: 89.7 is 89, 100.2 is 101. */
export function roundBudgetPct(spent: number, budget: number): number {
  const pct = Math.round((spent * 100) / budget);
  const level = gradeBudget(spent, budget);
  if (level === 'green') return Math.min(pct, AMBER_FROM_PCT - 1);
  return level === 'red' ? Math.max(pct, RED_ABOVE_PCT + 1) : pct;
}

export function summarizeCosts({ well, reports, nptEvents }: Ledger): CostSummary {
  const totalCost = sumBy(reports, computeDailyTotal);
  const footageFt = sumBy(reports, computeFootageFt);
  const nptHours = sumBy(nptEvents, (event) => event.hours);
  const latestDates = [reports.at(-1), nptEvents.at(-1)].flatMap((row) => (row ? [row.date] : []));
  const daysOnWell = countDaysOnWell(well.spudDate, latestDates.sort().at(-1) ?? null);
  return {
    totalCost,
    variance: totalCost - well.afeTotal,
    variancePct: computeVariancePct(totalCost, well.afeTotal),
    footageFt,
    depthFt: reports.at(-1)?.depthEndFt ?? null,
    costPerFt: divide(totalCost, footageFt),
    reportDays: reports.length,
    daysOnWell,
    averageDailyCost: divide(totalCost, reports.length),
    footagePerDayFt: divide(footageFt, reports.length),
    nptHours,
    nptCost: sumBy(nptEvents, (event) => event.cost),
    nptPct: divide(nptHours * 100, daysOnWell * HOURS_A_DAY),
  };
}
