import type { Channel } from './readings';

export type Quantity = 'length' | 'pressure' | 'flow' | 'volume' | 'density' | 'percent';

export const CHANNEL_QUANTITY: Record<Channel, Quantity> = {
  depthFt: 'length',
  sppPsi: 'pressure',
  sbpPsi: 'pressure',
  flowInGpm: 'flow',
  flowOutGpm: 'flow',
  chokePct: 'percent',
  bitDepthFt: 'length',
  tvdFt: 'length',
  mudWeightPpg: 'density',
  pitBbl: 'volume',
  flowOutPct: 'percent',
  auxFlowGpm: 'flow',
};

/** Offered when a log gives a curve no unit. */
export const COMMON_UNITS: Record<Quantity, string[]> = {
  length: ['ft', 'm'],
  pressure: ['psi', 'kPa', 'bar', 'MPa', 'Pa'],
  flow: ['gpm', 'L/min', 'm3/min', 'm3/s', 'bbl/min'],
  volume: ['bbl', 'm3', 'L'],
  density: ['ppg', 'kg/m3', 'sg'],
  percent: ['%', 'fraction'],
};

const PA_PER_PSI = 6894.757293168;
const M_PER_FT = 0.3048;
const M3_PER_GAL = 0.003785411784;
const KG_PER_LB = 0.45359237;
export const GAL_PER_BBL = 42;

/** How many field units make one of the units spelled so. */
type Scale = [factor: number, ...spellings: [string, ...string[]]];

const GALLONS: Scale[] = [
  [GAL_PER_BBL, 'bbl', 'bbls', 'barrel', 'barrels'],
  [1 / M3_PER_GAL, 'm3', 'cum', 'cubicmeters', 'cubicmetres'],
  [0.001 / M3_PER_GAL, 'L', 'dm3', 'ltr', 'liter', 'liters', 'litre', 'litres'],
  [1, 'galUS', 'gal', 'usgal', 'gals', 'gallons'],
  [0.00454609 / M3_PER_GAL, 'galUK', 'ukgal'],
  [M_PER_FT ** 3 / M3_PER_GAL, 'ft3', 'cuft'],
];

const PER_MINUTE: Scale[] = [
  [1, 'min', 'mn', 'minute'],
  [60, 's', 'sec'],
  [1 / 60, 'h', 'hr'],
  [1 / 1440, 'd', 'day'],
];

function listFlowScales(): Scale[] {
  return GALLONS.flatMap(([gallons, ...volumes]) =>
    PER_MINUTE.flatMap(([perMinute, ...periods]) =>
      volumes.flatMap((volume) =>
        periods.map((period): Scale => [gallons * perMinute, `${volume}/${period}`]),
      ),
    ),
  );
}

const PPG_PER_KG_M3 = M3_PER_GAL / KG_PER_LB;

// Surface pressures are gauge pressures, so psig is psi. Absolute units (psia, bara) are left out on purpose.
const SCALES: Record<Quantity, Scale[]> = {
  length: [
    [1, 'ft', 'f', 'feet', 'foot'],
    [1 / M_PER_FT, 'm', 'meter', 'meters', 'metre', 'metres'],
    [1200 / 3937 / M_PER_FT, 'ftUS', 'usft'],
    [0.01 / M_PER_FT, 'cm'],
    [1000 / M_PER_FT, 'km'],
    [1 / 12, 'in'],
  ],
  pressure: [
    [1, 'psi', 'psig', 'lbf/in2', 'lb/in2'],
    [1e3 / PA_PER_PSI, 'kPa', 'kPag', 'kPa(g)'],
    [1e5 / PA_PER_PSI, 'bar', 'barg', 'bar(g)', 'bars'],
    [1e6 / PA_PER_PSI, 'MPa', 'MPag', 'N/mm2'],
    [1 / PA_PER_PSI, 'Pa', 'Pag', 'Pa(g)', 'N/m2'],
    [100 / PA_PER_PSI, 'mbar', 'hPa'],
    [101325 / PA_PER_PSI, 'atm'],
    [98066.5 / PA_PER_PSI, 'kgf/cm2', 'kg/cm2', 'at'],
    [1000, 'kpsi', 'ksi'],
  ],
  flow: [
    [1, 'gpm', 'usgpm', 'gal_per_min'],
    [0.001 / M3_PER_GAL, 'lpm', 'l/m', 'l_per_min'],
    [0.06 / M3_PER_GAL, 'lps'],
    [1 / M3_PER_GAL, 'm3/m', 'm3pm', 'm3_per_min'],
    [GAL_PER_BBL, 'bpm'],
    ...listFlowScales(),
  ],
  volume: GALLONS.map(([gallons, ...spellings]) => [gallons / GAL_PER_BBL, ...spellings]),
  density: [
    [1, 'ppg', 'lbm/galUS', 'lbm/gal', 'lb/gal', 'lbs/gal', 'lb/galUS', 'lb/g', 'lb_per_gal'],
    [PPG_PER_KG_M3, 'kg/m3', 'g/L', 'g/dm3', 'kgm3'],
    [1000 * PPG_PER_KG_M3, 'sg', 's.g.', 'g/cm3', 'g/cc', 'g/mL', 'kg/L', 'kg/dm3', 't/m3'],
    [M3_PER_GAL / M_PER_FT ** 3, 'lbm/ft3', 'lb/ft3', 'pcf'],
    [1 / GAL_PER_BBL, 'lbm/bbl', 'lb/bbl'],
  ],
  percent: [
    [1, '%', 'pct', 'percent', '%open', 'flow_percent'],
    [100, 'Euc', 'fraction', 'frac'],
  ],
};

/** Vendors differ in case, spacing and how they write a power: "M³ / min" is "m3/min". */
function normalizeUnit(unit: string): string {
  return unit.toLowerCase().replace('²', '2').replace('³', '3').replace(/[\s^]/g, '');
}

const FACTORS = new Map(
  Object.entries(SCALES).flatMap(([quantity, scales]) =>
    scales.flatMap(([factor, ...spellings]) =>
      spellings.map((unit) => [normalizeUnit(unit), { quantity: quantity as Quantity, factor }] as const),
    ),
  ),
);

/** What a unit measures, or null for a unit that this table does not know. */
export function findQuantity(unit: string): Quantity | null {
  return FACTORS.get(normalizeUnit(unit))?.quantity ?? null;
}

/** Multiply by this to get ft, psi, gpm, bbl, ppg or %. Null when the unit does not measure the quantity. */
export function findFactor(unit: string, quantity: Quantity): number | null {
  const found = FACTORS.get(normalizeUnit(unit));
  return found?.quantity === quantity ? found.factor : null;
}

/** Every distinct factor of a quantity. */
export function listFactors(quantity: Quantity): number[] {
  return [...new Set(SCALES[quantity].map(([factor]) => factor))];
}

function requireFactor(unit: string, quantity: Quantity): number {
  const factor = findFactor(unit, quantity);
  if (factor === null) throw new RangeError(`"${unit}" is not a unit of ${quantity}.`);
  return factor;
}

export function toFieldUnit(value: number, unit: string, quantity: Quantity): number {
  return value * requireFactor(unit, quantity);
}

export function fromFieldUnit(value: number, unit: string, quantity: Quantity): number {
  return value / requireFactor(unit, quantity);
}
