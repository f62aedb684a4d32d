import { SECOND_MS } from '@domain/dates';
import type { Sql } from '../database/queue';

/** Each measurement differs by the link's delay, which is not worth a write. */
const JITTER_MS = 5 * SECOND_MS;

/** The tablet's clock minus the server's, as last measured. A restart with no link must still know it. */
export async function readClockSkew(sql: Sql): Promise<number | null> {
  const [row] = await sql.all<{ skewMs: number | null }>('select clock_skew_ms as skewMs from sync_state');
  return row?.skewMs ?? null;
}

export function keepClockSkew(sql: Sql, skewMs: number | null): Promise<void> {
  const isNews = `clock_skew_ms is null or abs(clock_skew_ms - ?) > ${JITTER_MS}`;
  return sql.run(`update sync_state set clock_skew_ms = ? where ${isNews}`, skewMs, skewMs);
}
