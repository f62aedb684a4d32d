import { formatClock, formatInstant, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/dates';
import { formatNumber } from '@domain/numbers';

/** "2 s", "3 min", "1 h 20 min". */
export function formatSpan(spanMs: number): string {
  const minutes = Math.floor(spanMs / MINUTE_MS);
  if (minutes < 2) return `${Math.floor(Math.max(0, spanMs) / SECOND_MS)} s`;
  if (minutes < 60) return `${minutes} min`;
  return `${formatNumber(Math.floor(minutes / 60))} h ${minutes % 60} min`;
}

/** "09:48", with the date once that could be taken for another day's. */
export function formatMoment(time: number, now: number): string {
  return Math.abs(now - time) < 12 * HOUR_MS ? formatClock(time) : formatInstant(time);
}

/** "+46", "−3", "0". */
export function formatSigned(value: number, decimals = 0): string {
  const size = formatNumber(Math.abs(value), decimals);
  if (size === formatNumber(0, decimals)) return size;
  return `${value > 0 ? '+' : '−'}${size}`;
}
