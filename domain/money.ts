import { formatNumber, NO_VALUE, parseNumber, type Parsed } from './numbers';

interface Currency {
  /** Digits after the point: 2 for dollars, 0 for yen, 3 for dinars. */
  decimals: number;
  symbol: string;
}

/**
 * ISO 4217's currencies without two decimals. Intl's own count differs between engines, and a stored
 * amount must mean the same on every tablet and on the server.
 */
const CODES_BY_DECIMALS = [
  { decimals: 0, codes: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' ') },
  { decimals: 3, codes: 'BHD IQD JOD KWD LYD OMR TND'.split(' ') },
  { decimals: 4, codes: 'CLF UYW'.split(' ') },
];
const USUAL_DECIMALS = 2;

const currencies = new Map<string, Currency>();

function describeCurrency(code: string): Currency {
  let currency = currencies.get(code);
  if (!currency) {
    const format = new Intl.NumberFormat('en-US', { style: 'currency', currency: code });
    const decimals = CODES_BY_DECIMALS.find(({ codes }) => codes.includes(code))?.decimals ?? USUAL_DECIMALS;
    currency = { decimals, symbol: format.format(0).replace(/[\d.]/g, '') };
    currencies.set(code, currency);
  }
  return currency;
}

export function countDecimals(currency: string): number {
  return describeCurrency(currency).decimals;
}

export function toMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** describeCurrency(currency).decimals;
}

export function toMinorUnits(majorUnits: number, currency: string): number {
  return Math.round(majorUnits * 10 ** describeCurrency(currency).decimals);
}

export function roundToMajorUnits(minorUnits: number, currency: string): number {
  return toMinorUnits(Math.round(toMajorUnits(minorUnits, currency)), currency);
}

/** Reads "40,000", "$40,000" or "40000.50 USD" as minor units. Another currency's sign is refused. */
export function parseMoney(text: string, currency: string): Parsed<number> {
  const { decimals, symbol } = describeCurrency(currency);
  const sign = symbol.replace(/[A-Z\s]/g, '');
  const bare = text.replace(currency, '').replace(symbol.trim(), '').replace(sign, '');
  const { value, error } = parseNumber(bare);
  if (error !== undefined) return { error };
  if ((bare.trim().split('.')[1] ?? '').length > decimals) {
    return { error: `"${text.trim()}" has too many decimals for ${currency}. Use a comma for thousands.` };
  }
  return { value: toMinorUnits(value, currency) };
}

/** "$50,000", or "$50,000.25" when there are minor units. */
export function formatMoney(minorUnits: number | null, currency: string): string {
  if (minorUnits === null) return NO_VALUE;
  const { decimals, symbol } = describeCurrency(currency);
  const amount = toMajorUnits(Math.round(Math.abs(minorUnits)), currency);
  const digits = formatNumber(amount, Number.isInteger(amount) ? 0 : decimals);
  return `${minorUnits < 0 && amount > 0 ? '-' : ''}${symbol}${digits}`;
}

/** "$3.10M", "$412k" or "$950", for cards and chart axes. */
export function formatMoneyShort(minorUnits: number, currency: string): string {
  const amount = toMajorUnits(Math.abs(minorUnits), currency);
  const prefix = `${minorUnits < 0 ? '-' : ''}${describeCurrency(currency).symbol}`;
  if (amount >= 999_500) return `${prefix}${formatNumber(amount / 1e6, 2)}M`;
  if (amount >= 10_000) return `${prefix}${formatNumber(amount / 1e3)}k`;
  return `${prefix}${formatNumber(amount)}`;
}
