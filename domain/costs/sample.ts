import { addDays } from '../dates';
import { roundToMajorUnits } from '../money';
import { createRandom, type Random } from '../random';
import {
  HOURS_A_DAY,
  mapCategories,
  type CostCategory,
  type DailyCost,
  type NptEvent,
} from '../records/costs';
import { findDefaultSection } from './breakdown';
import type { Ledger } from './ledger';
import { computeDailyTotal, sumBy } from './totals';

export const SAMPLE_DAYS = 20;
const SAMPLE_SHAPE = { shareOfTd: 0.7, shareOfAfe: 0.62, nptEvents: 4, seed: 21 };

/** The share of a made-up well's cost that each category takes. */
export const CATEGORY_SHARES: Record<CostCategory, number> = {
  rigRate: 0.34,
  mud: 0.1,
  casing: 0.13,
  cementing: 0.05,
  logging: 0.04,
  bits: 0.04,
  rentals: 0.12,
  personnel: 0.1,
  fuel: 0.05,
  other: 0.03,
};

const NPT_STORIES: Pick<NptEvent, 'category' | 'description'>[] = [
  { category: 'equipment', description: 'Changed a washed-out mud pump liner.' },
  { category: 'wellbore', description: 'Partial losses; pumped and soaked an LCM pill.' },
  { category: 'weather', description: 'Stood down for lightning.' },
  { category: 'waiting', description: 'Waited on the cement crew.' },
  { category: 'equipment', description: 'Replaced the rotating control device element.' },
  { category: 'wellbore', description: 'Backreamed through a tight spot.' },
];

export interface HistoryShape {
  days: number;
  depthFt: number;
  /** Minor units; met to within rounding. */
  totalCost: number;
  nptEvents: number;
  seed: number;
}

export interface Author {
  memberId: string;
  createId: () => string;
}

export type CostHistory = Pick<Ledger, 'reports' | 'nptEvents'>;

interface DayWeights {
  footage: number;
  amounts: Record<CostCategory, number>;
}

/** Every few days the rig runs casing instead of drilling, and drilling slows with depth. */
function weighDay(index: number, { days, seed }: HistoryShape, random: Random): DayWeights {
  const vary = (): number => 0.7 + 0.6 * random();
  const isCasingDay = (index + 1) % (6 + (seed % 7)) === 0;
  const weights: Partial<Record<CostCategory, number>> = {
    rigRate: 1,
    personnel: 1,
    casing: isCasingDay ? vary() : 0,
    cementing: isCasingDay ? vary() : 0,
    bits: index % 4 === 0 ? vary() : 0,
  };
  return {
    footage: isCasingDay ? 0 : vary() * (1.5 - index / days),
    amounts: mapCategories((category) => weights[category] ?? vary()),
  };
}

/** Makes up daily reports and NPT events from the spud date on. The same shape gives the same figures. */
export function inventCostHistory(
  { well, sections }: Pick<Ledger, 'well' | 'sections'>,
  shape: HistoryShape,
  { memberId, createId }: Author,
): CostHistory {
  const random = createRandom(shape.seed);
  const days = Array.from({ length: shape.days }, (_, index) => weighDay(index, shape, random));
  const shares = mapCategories((category) => {
    const weight = sumBy(days, (day) => day.amounts[category]);
    const share = weight === 0 ? 0 : CATEGORY_SHARES[category] * (0.85 + 0.3 * random());
    return { share, perWeight: share / (weight || 1) };
  });
  const costPerShare = shape.totalCost / sumBy(Object.values(shares), ({ share }) => share);
  const footageWeight = sumBy(days, (day) => day.footage);
  const findDepthAfter = (dayCount: number): number =>
    Math.round((shape.depthFt * sumBy(days.slice(0, dayCount), (day) => day.footage)) / footageWeight);
  const roundMoney = (amount: number): number => roundToMajorUnits(amount, well.currency);

  const reports = days.map((day, index): DailyCost => {
    const [depthStartFt, depthEndFt] = [findDepthAfter(index), findDepthAfter(index + 1)];
    return {
      id: createId(),
      wellId: well.id,
      date: addDays(well.spudDate, index),
      depthStartFt,
      depthEndFt,
      sectionId: findDefaultSection(sections, depthStartFt, depthEndFt)?.id ?? null,
      amounts: mapCategories((category) =>
        roundMoney(costPerShare * shares[category].perWeight * day.amounts[category]),
      ),
      enteredBy: memberId,
    };
  });
  const nptEvents = NPT_STORIES.slice(0, shape.nptEvents).flatMap((story, index) => {
    const report = reports[Math.floor(((index + 0.5) * shape.days) / shape.nptEvents)];
    if (!report) return [];
    const hours = 2 + Math.round(random() * 20) / 2;
    const cost = roundMoney((computeDailyTotal(report) * hours) / HOURS_A_DAY);
    return [{ ...story, id: createId(), wellId: well.id, date: report.date, hours, cost }];
  });
  return { reports, nptEvents };
}

/** The rows behind "Load sample data", scaled to the well's own AFE and planned TD. */
export function createSampleRows(ledger: Ledger, author: Author): CostHistory {
  const { plannedTdFt, afeTotal } = ledger.well;
  const { reports, nptEvents } = inventCostHistory(
    ledger,
    {
      ...SAMPLE_SHAPE,
      days: SAMPLE_DAYS,
      depthFt: plannedTdFt * SAMPLE_SHAPE.shareOfTd,
      totalCost: afeTotal * SAMPLE_SHAPE.shareOfAfe,
    },
    author,
  );
  return {
    reports: reports.map((report) => ({ ...report, isSample: true })),
    nptEvents: nptEvents
      .filter(({ date }) => !ledger.nptEvents.some((event) => event.date === date))
      .map((event) => ({ ...event, isSample: true })),
  };
}
