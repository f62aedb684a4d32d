import { dateIn, formatDate } from '../dates';

/** "6 Jan 2027, 05:52" at the well, so that a printed record reads the same wherever it was made. */
export function createWellClock(timeZone: string): (time: number) => string {
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return (time) => `${formatDate(dateIn(time, timeZone))}, ${clock.format(time)}`;
}
