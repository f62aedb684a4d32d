import type { Ledger } from '@domain/costs/ledger';
import { formatDate } from '@domain/dates';
import { formatMoney, formatMoneyShort, roundToMajorUnits } from '@domain/money';
import { formatNumber, NO_VALUE } from '@domain/numbers';

export const DAY_AXIS = 'Day on well';

export interface TabProps {
  ledger: Ledger;
}

type MoneyFormats = Record<'money' | 'signedMoney', (minorUnits: number | null) => string> & {
  shortMoney: (minorUnits: number) => string;
  /** For averages and planned figures, whose cents are noise. */
  round: (minorUnits: number | null) => number | null;
};

export function formatsFor({ well: { currency } }: Ledger): MoneyFormats {
  return {
    money: (minorUnits) => formatMoney(minorUnits, currency),
    signedMoney: (minorUnits) => `${plusFor(minorUnits)}${formatMoney(minorUnits, currency)}`,
    shortMoney: (minorUnits) => formatMoneyShort(minorUnits, currency),
    round: (minorUnits) => minorUnits && roundToMajorUnits(minorUnits, currency),
  };
}

function plusFor(value: number | null): string {
  return value !== null && value > 0 ? '+' : '';
}

export function formatPct(value: number | null): string {
  return value === null ? NO_VALUE : `${formatNumber(value, 1)}%`;
}

export function formatSignedPct(value: number | null): string {
  return `${plusFor(value)}${formatPct(value)}`;
}

/** "6", "6.5" or "6.25". */
export function formatHours(hours: number): string {
  return formatNumber(hours, 2).replace(/\.?0+$/, '');
}

export function formatRowDate({ date, isSample }: { date: string; isSample?: boolean }): string {
  return isSample ? `${formatDate(date)} · Sample` : formatDate(date);
}
