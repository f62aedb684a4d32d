import { divide } from '../numbers';
import {
  COST_CATEGORIES,
  NPT_CATEGORIES,
  type CostCategory,
  type DailyCost,
  type NptCategory,
} from '../records/costs';
import type { HoleSection } from '../records/wells';
import type { Ledger } from './ledger';
import { computeDailyTotal, computeFootageFt, computeVariancePct, sumBy } from './totals';

const UNASSIGNED = 'Unassigned';

/** Spend beside its budget. With no budget set, the other three are null. */
export interface Spend {
  actual: number;
  budget: number | null;
  variance: number | null;
  variancePct: number | null;
}

export interface CategorySpend extends Spend {
  category: CostCategory;
}

export interface SectionSpend extends Spend {
  /** Null on the "Unassigned" and "Whole well" rows. */
  section: HoleSection | null;
  name: string;
  days: number;
  footageFt: number;
  costPerFt: number | null;
}

export interface NptByCategory {
  category: NptCategory;
  events: number;
  hours: number;
  cost: number;
}

function compareSpend(actual: number, budget: number | undefined): Spend {
  if (!budget) return { actual, budget: null, variance: null, variancePct: null };
  return { actual, budget, variance: actual - budget, variancePct: computeVariancePct(actual, budget) };
}

export function sumByCategory({ reports, budgets }: Ledger): CategorySpend[] {
  return COST_CATEGORIES.map((category) => ({
    category,
    ...compareSpend(
      sumBy(reports, (report) => report.amounts[category]),
      budgets.find((budget) => budget.category === category)?.amount,
    ),
  }));
}

function sumSection(section: HoleSection | null, reports: DailyCost[]): SectionSpend {
  const actual = sumBy(reports, computeDailyTotal);
  const footageFt = sumBy(reports, computeFootageFt);
  return {
    section,
    name: section?.name ?? UNASSIGNED,
    days: reports.length,
    footageFt,
    costPerFt: divide(actual, footageFt),
    ...compareSpend(actual, section?.afeAmount),
  };
}

/** Reports with no section, or whose section was removed, go to an "Unassigned" row so the total stays whole. */
export function sumBySection({ sections, reports }: Ledger): SectionSpend[] {
  const rows = sections.map((section) =>
    sumSection(
      section,
      reports.filter((report) => report.sectionId === section.id),
    ),
  );
  const unassigned = reports.filter((report) => !sections.some(({ id }) => id === report.sectionId));
  return unassigned.length > 0 ? [...rows, sumSection(null, unassigned)] : rows;
}

export function sumWholeWell({ well, reports }: Ledger): SectionSpend {
  const row = sumSection(null, reports);
  return { ...row, name: 'Whole well', ...compareSpend(row.actual, well.afeTotal) };
}

export function sumNptByCategory({ nptEvents }: Ledger): NptByCategory[] {
  return NPT_CATEGORIES.map((category) => {
    const events = nptEvents.filter((event) => event.category === category);
    return {
      category,
      events: events.length,
      hours: sumBy(events, (event) => event.hours),
      cost: sumBy(events, (event) => event.cost),
    };
  });
}

/**
 * The section that holds most of a day's footage. A day without footage goes to the section at its
 * depth, and at a shared boundary to the upper one, whose casing is being run.
 */
export function findDefaultSection(
  sections: readonly HoleSection[],
  depthStartFt: number,
  depthEndFt: number,
): HoleSection | null {
  const overlapFt = ({ topFt, bottomFt }: HoleSection): number =>
    Math.min(bottomFt, depthEndFt) - Math.max(topFt, depthStartFt);
  const touched = sections.filter((section) => overlapFt(section) >= 0);
  return touched.sort((a, b) => overlapFt(b) - overlapFt(a) || a.topFt - b.topFt)[0] ?? null;
}
