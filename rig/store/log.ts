import { CHANNELS, type Channel, type ChannelValues } from '@domain/readings';

export interface StoreCurve {
  mnemonic: string;
  unit: string;
  description?: string;
  nullValue?: string;
}

export interface StoreRow {
  time: number;
  /** The time as the store spells it. */
  stamp: string;
  /** One for each curve; blank for no value. */
  cells: string[];
}

/** Two days at one row a second. */
const MAX_ROWS = 172_800;
const ROWS_DROPPED_AT_ONCE = 3600;

/**
 * Mixed units, as on a real rig. The factors are the stand-in's own, so that a slip in the client's
 * table cannot cancel itself out.
 */
const RIG_CHANNELS: Record<Channel, StoreCurve & { perFieldUnit: number }> = {
  depthFt: { mnemonic: 'DMEA', unit: 'm', perFieldUnit: 0.3048, description: 'Hole depth' },
  sppPsi: { mnemonic: 'SPPA', unit: 'kPa', perFieldUnit: 6.894757293, description: 'Standpipe pressure' },
  sbpPsi: { mnemonic: 'CHKP', unit: 'bar', perFieldUnit: 0.06894757293, description: 'Choke pressure' },
  flowInGpm: { mnemonic: 'MFIA', unit: 'L/min', perFieldUnit: 3.785411784, description: 'Mud flow in' },
  flowOutGpm: { mnemonic: 'MFOA', unit: 'm3/min', perFieldUnit: 0.003785411784, description: 'Mud flow out' },
  chokePct: { mnemonic: 'CHOKE_POS', unit: '%', perFieldUnit: 1, description: 'Choke position' },
  bitDepthFt: { mnemonic: 'DBTM', unit: 'm', perFieldUnit: 0.3048, description: 'Bit depth' },
  tvdFt: { mnemonic: 'DVER', unit: 'ft', perFieldUnit: 1, description: 'Vertical depth' },
  mudWeightPpg: { mnemonic: 'MDIA', unit: 'kg/m3', perFieldUnit: 119.8264273, description: 'Mud density in' },
  pitBbl: { mnemonic: 'TVA', unit: 'm3', perFieldUnit: 0.158987294928, description: 'Active pit volume' },
  flowOutPct: { mnemonic: 'MFOP', unit: 'Euc', perFieldUnit: 0.01, description: 'Flow paddle' },
  auxFlowGpm: {
    mnemonic: 'AUX_FLOW',
    unit: 'galUS/min',
    perFieldUnit: 1,
    description: 'Back-pressure pump flow',
  },
};

export const RIG_CURVES: StoreCurve[] = CHANNELS.map((channel) => RIG_CHANNELS[channel]);

export const RIG_MAPPING = Object.fromEntries(
  CHANNELS.map((channel) => [channel, { mnemonic: RIG_CHANNELS[channel].mnemonic }]),
) as Record<Channel, { mnemonic: string }>;

export type Sample = { time: number } & Partial<ChannelValues>;

const SIGNIFICANT_DIGITS = 10;

export function toRow(sample: Sample): StoreRow {
  const time = Math.round(sample.time);
  const cells = CHANNELS.map((channel) => {
    const value = sample[channel];
    if (value === null || value === undefined) return '';
    return String(Number((value * RIG_CHANNELS[channel].perFieldUnit).toPrecision(SIGNIFICANT_DIGITS)));
  });
  return { time, stamp: new Date(time).toISOString(), cells };
}

/** How many rows are older than the time. */
export function countBefore(rows: readonly StoreRow[], time: number): number {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((rows[middle]?.time ?? Infinity) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Keeps time order. A second row for one instant stays a second row, as in some real stores. */
export function insertRow(rows: StoreRow[], row: StoreRow): void {
  rows.splice(countBefore(rows, row.time + 1), 0, row);
  if (rows.length > MAX_ROWS) rows.splice(0, ROWS_DROPPED_AT_ONCE);
}
