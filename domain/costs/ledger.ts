import type { CategoryBudget, DailyCost, NptEvent } from '../records/costs';
import type { HoleSection, Well } from '../records/wells';

/** A well as the members who may see money get it. */
export type BudgetedWell = Well & { afeTotal: number };

export function isBudgeted(well: Well): well is BudgetedWell {
  return well.afeTotal !== null;
}

/** Everything that a well's cost figures are derived from. Money is in minor units throughout. */
export interface Ledger {
  well: BudgetedWell;
  /** Shallowest first. */
  sections: HoleSection[];
  budgets: CategoryBudget[];
  /** Oldest first. */
  reports: DailyCost[];
  /** Oldest first. */
  nptEvents: NptEvent[];
}

function compareDates(a: { date: string }, b: { date: string }): number {
  return Number(a.date > b.date) - Number(a.date < b.date);
}

/** Puts a well's records in the order that the formulas rely on. */
export function buildLedger(records: Ledger): Ledger {
  return {
    ...records,
    sections: [...records.sections].sort((a, b) => a.topFt - b.topFt),
    reports: [...records.reports].sort(compareDates),
    nptEvents: [...records.nptEvents].sort(compareDates),
  };
}

export function hasSampleRows({ reports, nptEvents }: Ledger): boolean {
  return reports.some((report) => report.isSample) || nptEvents.some((event) => event.isSample);
}
