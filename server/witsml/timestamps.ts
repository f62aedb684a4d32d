import { MINUTE_MS } from '@domain/dates';

const TIMESTAMP =
  /^\s*(\d{4})-(\d\d)-(\d\d)[T ](\d\d):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?\s*$/i;
const OFFSET = /^(?:UTC|GMT|Z)?\s*(?:([+-])(\d\d?)(?::?([0-5]\d))?)?$/i;
const ZONED = /(Z|UTC|GMT|:\d\d([.,]\d+)? ?[+-]\d\d(:?\d\d)?)\s*$/i;
const ZERO = '0'.charCodeAt(0);
const DAYS_IN_EVERY_MONTH = 28;
const MAX_ZONE_OFFSET_MINUTES = 14 * 60;

/** Minutes east of UTC for "+02:00", "-6", "UTC+1" or "Z"; null for anything else. */
export function parseUtcOffset(text: string): number | null {
  const match = text.trim() === '' ? null : OFFSET.exec(text.trim());
  if (!match) return null;
  const minutes = Number(match[2] ?? 0) * 60 + Number(match[3] ?? 0);
  if (minutes > MAX_ZONE_OFFSET_MINUTES) return null;
  return match[1] === '-' ? -minutes : minutes;
}

export function hasZone(timestamp: string): boolean {
  return ZONED.test(timestamp);
}

/** Several times faster than `Number`, which counts with a timestamp on every row. */
function readDigits(digits = ''): number {
  let value = 0;
  for (let index = 0; index < digits.length; index += 1) value = value * 10 + digits.charCodeAt(index) - ZERO;
  return value;
}

/**
 * Reads an ISO 8601 timestamp. `Date.parse` will not do: it takes "499" for a year, 30 February for a
 * day in March, and a time without a zone for this machine's local time.
 */
export function parseTimestamp(text: string, defaultOffsetMinutes = 0): number | null {
  const match = TIMESTAMP.exec(text);
  if (!match) return null;
  const [year, month, day] = [readDigits(match[1]), readDigits(match[2]), readDigits(match[3])];
  const [hour, minute, second] = [readDigits(match[4]), readDigits(match[5]), readDigits(match[6])];
  const isEndOfDay = hour === 24 && minute === 0 && second === 0;
  if (year < 1900 || month < 1 || month > 12 || day < 1) return null;
  if ((hour > 23 && !isEndOfDay) || minute > 59 || second > 60) return null;
  if (day > DAYS_IN_EVERY_MONTH && Date.UTC(year, month - 1, day) >= Date.UTC(year, month, 1)) return null;

  const zone = match[8];
  const offset = zone === undefined ? defaultOffsetMinutes : zone === 'Z' ? 0 : parseUtcOffset(zone);
  if (offset === null) return null;
  const millisecond = match[7] ? readDigits(match[7].slice(0, 3).padEnd(3, '0')) : 0;
  return Date.UTC(year, month - 1, day, hour, minute, second, millisecond) - offset * MINUTE_MS;
}
