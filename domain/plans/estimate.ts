import { quantileSorted } from 'simple-statistics';
import { toMinorUnits } from '../money';
import { countOf, formatNumber, sum } from '../numbers';
import { createRandom, drawNormal, type Random } from '../random';
import type { Casing, Design, Estimate } from '../records/plans';
import { listRisks } from './risks';

const TRIALS = 4000;
const SEED = 1;

/** A land rig with MPD, in US dollars. docs/plans.md lists these; the organization's own wells rescale them. */
const ASSUMED = {
  moveInUsd: 400_000,
  spreadUsdPerDay: 85_000,
  surfaceFtPerDay: 1400,
  /** Progress slows by a factor of e over this much depth. */
  slowingFt: 12_000,
  casingDays: 1.5,
  casingFtPerDay: 5000,
  steelUsdPerLb: 1,
  cementUsdPerFt: 8,
  nptShare: 0.12,
};

/** Standard deviations of the logarithms. */
const SCATTER = { prices: 0.1, sectionDays: 0.25, npt: 0.7, steel: 0.08 };
/** The defaults count for this many wells against the organization's own. */
const DEFAULTS_WEIGHT = 0.5;

type CasingLoad = Pick<Casing, 'setDepthFt' | 'weightLbPerFt'>;

export interface CompletedWell {
  depthFt: number;
  /** Minor units, in the currency of the well being planned. */
  totalCost: number;
  /** From its approved plan, if it had one. */
  casings: CasingLoad[] | null;
}

export interface PlannedWell {
  plannedTdFt: number;
  afeTotal: number;
  currency: string;
}

interface Section {
  days: number;
  steelUsd: number;
}

/** A seeded Monte Carlo over the plan's sections: the same input gives the same answer. `total` is the median. */
export function estimateWell(well: PlannedWell, design: Design, history: CompletedWell[]): Estimate {
  const sections = planSections(design.casings, well.plannedTdFt);
  const { perUsd, source } = calibrate(well, history);
  const random = createRandom(SEED);
  const trials = Array.from({ length: TRIALS }, () => priceSections(sections, random)).sort((a, b) => a - b);
  const read = (share: number): number =>
    Math.round(Number((quantileSorted(trials, share) * perUsd).toPrecision(3)));
  const days = sum(sections.map((section) => section.days)) * (1 + ASSUMED.nptShare);

  return {
    total: read(0.5),
    p10: read(0.1),
    p90: read(0.9),
    risks: listRisks(design, well.plannedTdFt),
    basis: `The median of ${formatNumber(TRIALS)} simulated wells of ${countOf(sections.length, 'section')} and about ${formatNumber(days)} days. ${source}`,
  };
}

/** One section to each shoe, and an open one from the last shoe to TD. */
function planSections(casings: CasingLoad[], tdFt: number): Section[] {
  const { slowingFt, surfaceFtPerDay, casingDays, casingFtPerDay, steelUsdPerLb, cementUsdPerFt } = ASSUMED;
  const daysToReach = (depthFt: number): number =>
    (slowingFt / surfaceFtPerDay) * Math.exp(depthFt / slowingFt);
  let topFt = 0;
  const sections = casings.map(({ setDepthFt, weightLbPerFt }) => {
    const drillingDays = daysToReach(setDepthFt) - daysToReach(topFt);
    topFt = setDepthFt;
    return {
      days: drillingDays + casingDays + setDepthFt / casingFtPerDay,
      steelUsd: setDepthFt * (weightLbPerFt * steelUsdPerLb + cementUsdPerFt),
    };
  });
  return tdFt > topFt
    ? [...sections, { days: daysToReach(tdFt) - daysToReach(topFt), steelUsd: 0 }]
    : sections;
}

/** One trial, or without `random` the well in which everything goes as assumed. */
function priceSections(sections: Section[], random?: Random): number {
  const vary = (scatter: number): number => (random ? Math.exp(scatter * drawNormal(random)) : 1);
  let usd = ASSUMED.moveInUsd;
  for (const { days, steelUsd } of sections) {
    const rigDays = days * vary(SCATTER.sectionDays) * (1 + ASSUMED.nptShare * vary(SCATTER.npt));
    usd += rigDays * ASSUMED.spreadUsdPerDay + steelUsd * vary(SCATTER.steel);
  }
  return usd * vary(SCATTER.prices);
}

/** What the defaults say that a well cost, on a three-string design when its own is unknown. */
function priceAsAssumed(depthFt: number, casings: CasingLoad[] | null): number {
  const usual = [
    { setDepthFt: 0.15 * depthFt, weightLbPerFt: 54.5 },
    { setDepthFt: 0.55 * depthFt, weightLbPerFt: 47 },
    { setDepthFt: depthFt, weightLbPerFt: 20 },
  ];
  return priceSections(planSections(casings ?? usual, depthFt));
}

/** How many of the well's minor units one assumed dollar stands for. */
function calibrate(
  { currency, afeTotal, plannedTdFt }: PlannedWell,
  history: CompletedWell[],
): { perUsd: number; source: string } {
  const logScales = history.map(({ totalCost, depthFt, casings }) =>
    Math.log(totalCost / priceAsAssumed(depthFt, casings)),
  );
  const dollar = toMinorUnits(1, 'USD');

  if (history.length > 0) {
    const weight = currency === 'USD' ? DEFAULTS_WEIGHT : 0;
    const perUsd = Math.exp((sum(logScales) + weight * Math.log(dollar)) / (history.length + weight));
    return {
      perUsd,
      source: `Costs are calibrated on ${countOf(history.length, 'completed well')} of your own.`,
    };
  }
  if (currency === 'USD') {
    const { spreadUsdPerDay, nptShare, surfaceFtPerDay } = ASSUMED;
    const assumptions = `$${formatNumber(spreadUsdPerDay)} a day, ${formatNumber(surfaceFtPerDay)} ft a day slowing with depth, and ${nptShare * 100}% NPT`;
    return {
      perUsd: dollar,
      source: `You have no completed wells in USD, so it assumes a land rig at ${assumptions}.`,
    };
  }
  return {
    perUsd: afeTotal / priceAsAssumed(plannedTdFt, null),
    source: `You have no completed wells in ${currency}, so it assumes that the AFE is right for a usual three-string well to this depth. It shows the range and the effect of the design, and is no check on the AFE.`,
  };
}
