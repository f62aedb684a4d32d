import moment from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar day with no time or zone, as 'YYYY-MM-DD'. Such strings sort by date. */
export type PlainDate = string;

export function isPlainDate(text: string): boolean {
  // Date rolls 30 February over into March, so the day must survive the round trip.
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return moment.utc(date).add(days, 'days').format('YYYY-MM-DD');
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return moment.utc(to).diff(moment.utc(from), 'days');
}

const zonedFormats = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string): Intl.DateTimeFormat {
  let format = zonedFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    zonedFormats.set(timeZone, format);
  }
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    formatIn(name);
    return true;
  } catch {
    return false;
  }
}

/** The calendar day on which an instant falls in a time zone. */
export function dateIn(time: number, timeZone: string): PlainDate {
  const [month, day, year] = formatIn(timeZone).format(time).split('/');
  return `${year}-${month}-${day}`;
}

/** "6 Jan 2027". */
export function formatDate(date: PlainDate): string {
  return moment.utc(date).format('D MMM YYYY');
}

/** "09:48", in the device's time zone. */
export function formatClock(time: number): string {
  return moment(time).format('HH:mm');
}

/** "6 Jan 2027, 09:48", in the device's time zone. */
export function formatInstant(time: number): string {
  return moment(time).format('D MMM YYYY, HH:mm');
}

export function toIso(time: number): string {
  return new Date(time).toISOString();
}
