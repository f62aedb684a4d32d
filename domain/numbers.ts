export const NO_VALUE = '—';

export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

const PLAIN = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^[1-9]\d{0,2}((,\d{3})+|( \d{3})+)(\.\d*)?$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*)$/;
const DECIMAL_COMMA = /^[\d. ]*,\d+$/;

function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').replace('−', '-').trim();
}

/** Reads a number as people type it ("40,000", " 1 500 ") and refuses what could mean two things. */
export function parseNumber(text: string): Parsed<number> {
  const typed = tidy(text);
  if (typed === '') return { error: 'Enter a number.' };
  const digits = typed.replace(/^[-+]/, '');
  if (PLAIN.test(digits) || GROUPED.test(digits)) return { value: Number(typed.replace(/[, ]/g, '')) + 0 };
  if (DECIMAL_COMMA.test(digits)) {
    return { error: `"${typed}" has a decimal comma. Use a point for decimals, as in 12.5.` };
  }
  return { error: `"${typed}" is not a number.` };
}

/** Reads a hole or casing size in inches: "12.25", "12 1/4" or "12-1/4". */
export function parseInches(text: string): Parsed<number> {
  const typed = tidy(text.replace(/(["”″]|in)\s*$/, ''));
  const [, whole = '0', numerator, denominator] = FRACTION.exec(typed) ?? [];
  if (!denominator) return parseNumber(typed);
  const fraction = Number(numerator) / Number(denominator);
  if (fraction >= 1) return { error: `"${typed}" needs a space before its fraction, as in 12 1/4.` };
  return { value: Number(whole) + fraction };
}

const formats: Intl.NumberFormat[] = [];

/** "1,676.5", or a dash when there is no value. A value that rounds to zero has no sign. */
export function formatNumber(value: number | null | undefined, decimals = 0): string {
  if (value == null || !Number.isFinite(value)) return NO_VALUE;
  const format = (formats[decimals] ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }));
  return format.format(Math.abs(value) < 0.5 / 10 ** decimals ? 0 : value);
}

/** Null rather than Infinity or NaN when the divisor is zero. */
export function divide(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : dividend / divisor;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(Math.max(value, low), high);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** "1 alert", "3 alerts". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
