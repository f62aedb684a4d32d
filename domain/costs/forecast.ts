import { mean, median, sampleStandardDeviation } from 'simple-statistics';
import { formatMoney, formatMoneyShort } from '../money';
import { countOf, formatNumber } from '../numbers';
import { HOURS_A_DAY, type DailyCost } from '../records/costs';
import { computePlannedCost, hasSectionAfe } from './curve';
import type { Ledger } from './ledger';
import { computeDailyTotal, computeFootageFt, sumBy, summarizeCosts } from './totals';

export const MIN_FORECAST_REPORTS = 3;
/** Days from TD to rig release: logging, the last casing string and rigging down. */
const CLOSE_OUT_DAYS = 5;
/** A young well's NPT says little, so it is mixed with this many days at an assumed share. */
const ASSUMED_NPT = { share: 0.15, days: 10 };
/** Doubt about the work ahead that no number of past reports removes, as a log-normal sigma. */
const BASE_SIGMA = 0.25;
const Z_OF_P90 = 1.2816;

export type Forecast =
  | { status: 'tooLittleData'; reason: string }
  | { status: 'ready'; spent: number; total: number; p10: number; p90: number; reason: string };

interface Remainder {
  cost: number;
  reasons: string[];
}

function computeTubularCost({ amounts }: DailyCost): number {
  return amounts.casing + amounts.cementing;
}

/** Casing and cement come in lumps that follow depth, not time, so they are projected apart. */
function computeRunningCost(report: DailyCost): number {
  return computeDailyTotal(report) - computeTubularCost(report);
}

function computeRelativeError(values: number[]): number {
  const average = mean(values);
  return average === 0 ? 0 : sampleStandardDeviation(values) / average / Math.sqrt(values.length);
}

function projectCloseOut({ well, reports }: Ledger, burnRate: number): Remainder {
  const daysSinceTd = reports.filter((report) => report.depthStartFt >= well.plannedTdFt).length;
  const days = Math.max(1, CLOSE_OUT_DAYS - daysSinceTd);
  return {
    cost: days * burnRate,
    reasons: [`The well is at its planned TD, with ${countOf(days, 'day')} allowed to close out.`],
  };
}

function projectDrilling(ledger: Ledger, depthFt: number, burnRate: number): Remainder {
  const { well, reports, nptEvents } = ledger;
  const footageFt = sumBy(reports, computeFootageFt);
  const remainingFt = well.plannedTdFt - depthFt;
  const reportDates = new Set(reports.map((report) => report.date));
  const nptDays = sumBy(nptEvents, (event) => (reportDates.has(event.date) ? event.hours : 0)) / HOURS_A_DAY;
  const nptShare = (nptDays + ASSUMED_NPT.share * ASSUMED_NPT.days) / (reports.length + ASSUMED_NPT.days);
  const productivePaceFt = footageFt / Math.max(1, reports.length - nptDays);
  const days = remainingFt / productivePaceFt / (1 - nptShare) + CLOSE_OUT_DAYS;
  const tubularCost = (sumBy(reports, computeTubularCost) / footageFt) * remainingFt;
  return {
    cost: days * burnRate + tubularCost,
    reasons: [
      `${formatNumber(remainingFt)} ft remain. At ${formatNumber(productivePaceFt)} ft a productive day, ` +
        `with ${formatNumber(nptShare * 100)}% NPT expected and ${CLOSE_OUT_DAYS} days to close out, ` +
        `that is about ${formatNumber(days)} more days.`,
      ...(tubularCost > 0
        ? [
            `Casing and cement add ${formatMoneyShort(tubularCost, well.currency)} at their cost per foot so far.`,
          ]
        : []),
    ],
  };
}

/** Shallow hole drills fast and cheap, so early on the AFE of the sections ahead counts for more than pace. */
function weighRemainingSections(ledger: Ledger, depthFt: number, byPace: Remainder): Remainder {
  const { well, sections } = ledger;
  const afeAhead = computePlannedCost(ledger, well.plannedTdFt) - computePlannedCost(ledger, depthFt);
  if (!hasSectionAfe(ledger) || afeAhead === 0) return byPace;
  const progress = depthFt / well.plannedTdFt;
  const names = sections.filter((section) => section.bottomFt > depthFt).map((section) => section.name);
  return {
    cost: progress * byPace.cost + (1 - progress) * afeAhead,
    reasons: [
      ...byPace.reasons,
      `The hole still to drill (${names.join(', ')}) has an AFE of ${formatMoneyShort(afeAhead, well.currency)}. ` +
        `That counts for ${formatNumber((1 - progress) * 100)}% of the projection, the share of depth remaining.`,
    ],
  };
}

/** Projects a well's final cost. The caller leaves sample rows out. */
export function forecastFinalCost(ledger: Ledger): Forecast {
  const { well, reports } = ledger;
  const { totalCost: spent, depthFt, footageFt } = summarizeCosts(ledger);
  if (well.status === 'completed' && reports.length > 0) {
    const reason = 'The well is completed, so its final cost is the sum of its daily reports.';
    return { status: 'ready', spent, total: spent, p10: spent, p90: spent, reason };
  }
  if (reports.length < MIN_FORECAST_REPORTS || depthFt === null || footageFt === 0) {
    return {
      status: 'tooLittleData',
      reason:
        `A forecast needs at least ${MIN_FORECAST_REPORTS} daily reports and some footage drilled. ` +
        `The server has ${reports.length} for this well. Sample rows do not count.`,
    };
  }

  const runningCosts = reports.map(computeRunningCost);
  // The median keeps a one-off, such as the rig move booked on the spud day, out of the rate.
  const burnRate = median(runningCosts);
  const isAtTd = depthFt >= well.plannedTdFt;
  const remainder = isAtTd
    ? projectCloseOut(ledger, burnRate)
    : weighRemainingSections(ledger, depthFt, projectDrilling(ledger, depthFt, burnRate));
  const paceError = isAtTd ? 0 : computeRelativeError(reports.map(computeFootageFt));
  const spread = Math.exp(Z_OF_P90 * Math.hypot(BASE_SIGMA, computeRelativeError(runningCosts), paceError));
  return {
    status: 'ready',
    spent,
    total: spent + Math.round(remainder.cost),
    p10: spent + Math.round(remainder.cost / spread),
    p90: spent + Math.round(remainder.cost * spread),
    reason: [
      `${formatMoney(spent, well.currency)} is spent over ${reports.length} daily reports, and a typical day ` +
        `costs ${formatMoneyShort(burnRate, well.currency)} before casing and cement.`,
      ...remainder.reasons,
    ].join('\n'),
  };
}
