import moment from 'moment';
import type { TimeRange } from '@domain/chart/series';
import { MINUTE_MS } from '@domain/dates';
import type { Well } from '@domain/records/wells';
import { api } from '../api';
import { shareFile } from '../sharing';

const EXPORT_TIMEOUT_MS = 5 * MINUTE_MS;

/** The server writes the file, as only it holds more than a day. */
export async function shareReadings(well: Well, range: TimeRange): Promise<void> {
  const { data } = await api.get<string>(`/api/wells/${well.id}/readings.csv`, {
    params: range,
    timeout: EXPORT_TIMEOUT_MS,
  });
  const name = `${well.name} readings ${moment(range.from).format('YYYY-MM-DD HHmm')}.csv`;
  await shareFile({ name, mimeType: 'text/csv', content: data });
}
