import moment from 'moment';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/dates';
import { quote, WitsmlError } from './errors';
import { parseTimestamp } from './timestamps';

export type DateOrder = 'dmy' | 'mdy';

export interface TimeOptions {
  /** How to read 01/02/2024 where the file does not settle it. */
  dateOrder?: DateOrder;
  /** For times that name no zone. */
  utcOffsetMinutes?: number;
}

const DATE_AND_CLOCK =
  /^(.+?)(?:T|[\s,_]+(?:at\s+)?)(\d\d?)[:.](\d\d)(?:[:.](\d\d)([.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_LAST = /^(\d\d?)([/.-])(\d\d?)\2(?:\d\d|\d{4})\b/;
const DATE_FORMATS = [
  'YYYY-M-D',
  'YYYYMMDD',
  'D-MMM-YYYY',
  'D-MMM-YY',
  'D-MMMM-YYYY',
  'MMM-D-YYYY',
  'MMMM-D-YYYY',
  'YYYY-MMM-D',
];
const ORDERED_FORMATS: Record<DateOrder, string[]> = {
  dmy: ['D-M-YYYY', 'D-M-YY'],
  mdy: ['M-D-YYYY', 'M-D-YY'],
};
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/i;
/** A number is taken for an instant only between 1990 and 2100, which rules out elapsed seconds and depths. */
const EPOCH_SECONDS = { min: 631_152_000, max: 4_102_444_800 };
const SPREADSHEET_DAYS = { min: 32_874, max: 73_051, atEpoch: 25_569 };

/** A day above 12 anywhere in the column settles the order. Dates with points always put the day first. */
function findDateOrder(texts: readonly string[]): DateOrder {
  let unsettled: string | null = null;
  for (const text of texts) {
    const [, first, mark, second] = YEAR_LAST.exec(text) ?? [];
    if (first === undefined) continue;
    if (Number(first) > 12 || mark === '.') return 'dmy';
    if (Number(second) > 12) return 'mdy';
    if (Number(first) !== Number(second)) unsettled ??= text;
  }
  if (unsettled === null) return 'dmy';
  throw new WitsmlError(
    'unreadable',
    `The date in ${quote(unsettled)} could have its day or its month first. Add --date-order dmy or --date-order mdy.`,
  );
}

function parseDate(text: string, order: DateOrder): string | null {
  const formats = YEAR_LAST.test(text) ? ORDERED_FORMATS[order] : DATE_FORMATS;
  const dashed = text.replace(WEEKDAY, '').replace(/[\s,./-]+/g, '-');
  // Strict parsing refuses a leading zero under D and M.
  const date = moment.utc(
    dashed.replace(/(^|-)0(\d)(?=-)/g, '$1$2').replace(/^(\d{4}-\w+-)0/, '$1'),
    formats,
    'en',
    true,
  );
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

function parseNumericTime(text: string, offsetMinutes: number, isDays: boolean): number | null {
  const value = Number(text.replace(',', '.'));
  const isWithin = ({ min, max }: { min: number; max: number }, scale = 1): boolean =>
    value >= min * scale && value < max * scale;
  if (isWithin(EPOCH_SECONDS)) return Math.round(value * SECOND_MS);
  if (isWithin(EPOCH_SECONDS, SECOND_MS)) return Math.round(value);
  if (!isDays || !isWithin(SPREADSHEET_DAYS)) return null;
  return Math.round((value - SPREADSHEET_DAYS.atEpoch) * DAY_MS) - offsetMinutes * MINUTE_MS;
}

/** Spreadsheet serial dates have a long fraction; elapsed seconds of the same size do not. */
function holdsSpreadsheetDays(texts: readonly string[]): boolean {
  return (
    texts.some((text) => /^\d{5}[.,]\d{5,}$/.test(text)) &&
    !texts.some((text) => /^\d{1,4}([.,]\d+)?$/.test(text))
  );
}

/** Makes a reader for a column of times as loggers and spreadsheets write them, given all its cells. */
export function createTimeReader(
  texts: readonly string[],
  { dateOrder, utcOffsetMinutes = 0 }: TimeOptions,
): (text: string) => number | null {
  const order = dateOrder ?? findDateOrder(texts);
  const isDays = holdsSpreadsheetDays(texts);
  const dates = new Map<string, string | null>();
  return (text) => {
    const exact = parseTimestamp(text, utcOffsetMinutes);
    if (exact !== null) return exact;
    const [, date, hour, minute, second = '00', fraction = '', meridiem, zone = ''] =
      DATE_AND_CLOCK.exec(text) ?? [];
    if (date === undefined) return parseNumericTime(text, utcOffsetMinutes, isDays);
    if (!dates.has(date)) dates.set(date, parseDate(date, order));
    const hours = meridiem ? (Number(hour) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hour);
    const clock = `${String(hours).padStart(2, '0')}:${minute}:${second}${fraction}`;
    return parseTimestamp(`${dates.get(date)}T${clock}${zone}`, utcOffsetMinutes);
  };
}
