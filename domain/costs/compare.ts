import type { Well } from '../records/wells';
import type { Ledger } from './ledger';
import { summarizeCosts, type CostSummary } from './totals';

export const MIN_COMPARED_WELLS = 2;
export const MAX_COMPARED_WELLS = 3;
/** Sums of fractional feet and hours carry rounding noise, which must not break a tie. */
const TIE_TOLERANCE = 1e-9;

export const METRICS = [
  { key: 'totalCost', label: 'Total cost', best: 'lowest', isMoney: true },
  { key: 'costPerFt', label: 'Cost per foot', best: 'lowest', isMoney: true },
  { key: 'variancePct', label: 'Budget variance %', best: 'lowest', isMoney: false },
  { key: 'nptPct', label: 'NPT %', best: 'lowest', isMoney: false },
  { key: 'averageDailyCost', label: 'Average daily cost', best: 'lowest', isMoney: true },
  { key: 'footagePerDayFt', label: 'Footage per day', best: 'highest', isMoney: false },
] as const;
export type Metric = (typeof METRICS)[number];

export interface ComparedWell {
  ledger: Ledger;
  summary: CostSummary;
}

export interface Ranking {
  metric: Metric;
  /** Empty when the metric cannot be ranked; several when they tie. */
  winners: Well[];
}

export interface Comparison {
  wells: ComparedWell[];
  hasOneCurrency: boolean;
  rankings: Ranking[];
  winner: Well;
  winnerWins: number;
}

export function canCompare(wellCount: number): boolean {
  return wellCount >= MIN_COMPARED_WELLS && wellCount <= MAX_COMPARED_WELLS;
}

function findWinners(wells: ComparedWell[], metric: Metric): Well[] {
  const entries = wells.flatMap(({ ledger, summary }) => {
    const value = summary[metric.key];
    return summary.reportDays === 0 || value === null ? [] : [{ well: ledger.well, value }];
  });
  const best = (metric.best === 'lowest' ? Math.min : Math.max)(...entries.map(({ value }) => value));
  return entries.filter(({ value }) => Math.abs(value - best) < TIE_TOLERANCE).map(({ well }) => well);
}

export function compareWells(ledgers: Ledger[]): Comparison {
  const wells = ledgers.map((ledger) => ({ ledger, summary: summarizeCosts(ledger) }));
  const hasOneCurrency = new Set(ledgers.map(({ well }) => well.currency)).size === 1;
  const rankings = METRICS.map((metric) => ({
    metric,
    winners: metric.isMoney && !hasOneCurrency ? [] : findWinners(wells, metric),
  }));
  const [first] = wells
    .map(({ ledger: { well }, summary }) => ({
      well,
      wins: rankings.filter(({ winners }) => winners.includes(well)).length,
      variancePct: summary.variancePct ?? 0,
    }))
    .sort(
      (a, b) => b.wins - a.wins || a.variancePct - b.variancePct || a.well.name.localeCompare(b.well.name),
    );
  if (!first || !canCompare(wells.length)) {
    throw new RangeError(`Pick ${MIN_COMPARED_WELLS} or ${MAX_COMPARED_WELLS} wells to compare.`);
  }
  return { wells, hasOneCurrency, rankings, winner: first.well, winnerWins: first.wins };
}
