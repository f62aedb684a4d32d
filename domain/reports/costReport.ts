import { sumByCategory, sumBySection, sumNptByCategory, sumWholeWell, type Spend } from '../costs/breakdown';
import { describePlannedBasis, listCostDays, type CostDay } from '../costs/curve';
import { hasSampleRows, type Ledger } from '../costs/ledger';
import { summarizeCosts, type CostSummary } from '../costs/totals';
import type { PlainDate } from '../dates';
import { countDecimals, toMajorUnits } from '../money';
import { COST_CATEGORIES, COST_CATEGORY_LABELS, NPT_CATEGORY_LABELS } from '../records/costs';
import { WELL_STATUS_LABELS } from '../records/wells';
import { toFigure, type Cell, type ReportDocument, type ReportSection } from './document';

interface Source {
  ledger: Ledger;
  summary: CostSummary;
  days: CostDay[];
  money: (minorUnits: number | null) => Cell;
}

const SAMPLE_MARK = 'Sample';

function buildWellSummary({ ledger: { well }, summary, money }: Source): ReportSection {
  return {
    title: 'Well summary',
    columns: ['Item', 'Value'],
    rows: [
      ['Well', well.name],
      ['Field', well.field],
      ['Rig', well.rig],
      ['Status', WELL_STATUS_LABELS[well.status]],
      ['Spud date', well.spudDate],
      ['Planned TD (ft)', toFigure(well.plannedTdFt, 1)],
      ['Depth (ft)', toFigure(summary.depthFt, 1)],
      ['Days on well', toFigure(summary.daysOnWell)],
      ['Report days', toFigure(summary.reportDays)],
      ['Total cost', money(summary.totalCost)],
      ['Total footage (ft)', toFigure(summary.footageFt, 1)],
      ['Cost per foot', money(summary.costPerFt)],
      ['Average daily cost', money(summary.averageDailyCost)],
      ['Footage per day (ft)', toFigure(summary.footagePerDayFt, 1)],
    ],
  };
}

function buildAfeComparison({ ledger, money }: Source): ReportSection {
  const toRow = (name: string, { actual, budget }: Spend): Cell[] => [
    name,
    money(budget),
    money(actual),
    money(budget && budget - actual),
    toFigure(budget && (actual * 100) / budget, 1),
  ];
  return {
    title: 'AFE comparison',
    columns: ['Category', 'Budget', 'Actual', 'Remaining', 'Used %'],
    rows: [
      ...sumByCategory(ledger).map((spend) => toRow(COST_CATEGORY_LABELS[spend.category], spend)),
      toRow('Well AFE', sumWholeWell(ledger)),
    ],
  };
}

function buildDailyBreakdown({ ledger, days, money }: Source): ReportSection {
  const marksSamples = hasSampleRows(ledger);
  return {
    title: 'Daily breakdown',
    columns: [
      'Date',
      'Depth in (ft)',
      'Depth out (ft)',
      'Footage (ft)',
      ...Object.values(COST_CATEGORY_LABELS),
      'Daily total',
      ...(marksSamples ? ['Source'] : []),
    ],
    rows: days.map(({ report, footageFt, total }) => [
      report.date,
      ...[report.depthStartFt, report.depthEndFt, footageFt].map((feet) => toFigure(feet, 1)),
      ...COST_CATEGORIES.map((category) => money(report.amounts[category])),
      money(total),
      ...(marksSamples ? [report.isSample ? SAMPLE_MARK : 'Entered'] : []),
    ]),
  };
}

function buildCostPerFoot({ ledger, money }: Source): ReportSection {
  return {
    title: 'Cost per foot by section',
    columns: ['Section', 'Days', 'Footage (ft)', 'Cost', 'Cost per foot'],
    rows: [...sumBySection(ledger), sumWholeWell(ledger)].map(
      ({ name, days, footageFt, actual, costPerFt }) => [
        name,
        toFigure(days),
        toFigure(footageFt, 1),
        money(actual),
        money(costPerFt),
      ],
    ),
  };
}

function buildNptSummary({ ledger, summary, money }: Source): ReportSection {
  return {
    title: 'NPT summary',
    columns: ['Category', 'Date', 'Hours', 'Cost', 'Description'],
    rows: [
      ...ledger.nptEvents.map(({ category, date, hours, cost, description, isSample }) => [
        NPT_CATEGORY_LABELS[category],
        date,
        toFigure(hours, 2),
        money(cost),
        isSample ? `${SAMPLE_MARK}: ${description}` : description,
      ]),
      ...sumNptByCategory(ledger)
        .filter(({ events }) => events > 0)
        .map(({ category, hours, cost }) => [
          `${NPT_CATEGORY_LABELS[category]} total`,
          '',
          toFigure(hours, 2),
          money(cost),
          '',
        ]),
      ['All NPT', '', toFigure(summary.nptHours, 2), money(summary.nptCost), ''],
      ['NPT % of time on well', '', toFigure(summary.nptPct, 2), null, ''],
    ],
    note: 'NPT cost is part of the daily amounts and is not added to them.',
  };
}

function buildCumulativeCurves({ ledger, days, money }: Source): ReportSection {
  return {
    title: 'Cumulative curves',
    columns: ['Date', 'Day', 'Depth (ft)', 'Actual', 'Planned', 'Actual less planned'],
    rows: days.map(({ report, day, cumulative, planned }) => [
      report.date,
      toFigure(day),
      toFigure(report.depthEndFt, 1),
      money(cumulative),
      money(planned),
      money(cumulative - planned),
    ]),
    note: describePlannedBasis(ledger),
  };
}

function buildVarianceAnalysis({ ledger, money }: Source): ReportSection {
  const toRow = (scope: string, name: string, spend: Spend): Cell[] => [
    scope,
    name,
    money(spend.budget),
    money(spend.actual),
    money(spend.variance),
    toFigure(spend.variancePct, 1),
  ];
  const hasBudget = ({ budget }: Spend): boolean => budget !== null;
  return {
    title: 'Variance analysis',
    columns: ['Scope', 'Name', 'Budget', 'Actual', 'Variance', 'Variance %'],
    rows: [
      toRow('Well', ledger.well.name, sumWholeWell(ledger)),
      ...sumBySection(ledger)
        .filter(hasBudget)
        .map((spend) => toRow('Section', spend.name, spend)),
      ...sumByCategory(ledger)
        .filter(hasBudget)
        .map((spend) => toRow('Category', COST_CATEGORY_LABELS[spend.category], spend)),
    ],
    note: 'Variance is actual less budget, so a positive figure is over budget.',
  };
}

const SECTION_BUILDERS = [
  buildWellSummary,
  buildAfeComparison,
  buildDailyBreakdown,
  buildCostPerFoot,
  buildNptSummary,
  buildCumulativeCurves,
  buildVarianceAnalysis,
];

export function buildCostReport(ledger: Ledger, today: PlainDate): ReportDocument {
  const { name, currency } = ledger.well;
  const decimals = countDecimals(currency);
  const source: Source = {
    ledger,
    summary: summarizeCosts(ledger),
    days: listCostDays(ledger),
    money: (minorUnits) => toFigure(minorUnits && toMajorUnits(minorUnits, currency), decimals),
  };
  return {
    title: `Cost report: ${name}`,
    fileName: `${name} cost report ${today}`,
    notes: [
      `Prepared ${today}. Amounts are in ${currency}.`,
      ...(hasSampleRows(ledger) ? ['Includes sample data, which is not real cost.'] : []),
    ],
    sections: SECTION_BUILDERS.map((build) => build(source)),
  };
}
