import { writeCsv, writeCsvRows } from '@domain/csv';
import { toIso } from '@domain/dates';
import { CHANNELS } from '@domain/readings';
import { pageReadings, type TimeRange } from '../../db/readings';
import type { Database } from '../../db/schema';

/** A page at a time, so that a range of any length takes little memory. `drillops readings` reads it back. */
export async function* writeReadingsCsv(
  db: Database,
  wellId: string,
  range: TimeRange,
): AsyncGenerator<string> {
  yield writeCsv([['time', ...CHANNELS]]);
  for await (const page of pageReadings(db, wellId, range)) {
    yield writeCsvRows(
      page.map((reading) => [toIso(reading.time), ...CHANNELS.map((channel) => reading[channel])]),
    );
  }
}
