import { explainAlert } from '@domain/alerts/explain';
import { LOOK_AHEAD_MS, LOOK_BACK_MS } from '@domain/alerts/symptoms';
import type { Explanation } from '@domain/protocol/alerts';
import { adjustmentIdOf } from '@domain/records/alerts';
import type { Context } from '../../context';
import { listReadings } from '../../db/readings';
import { findRecord, listRecords } from '../../db/records';
import { HttpError } from '../../errors';

/** Sixteen minutes of a store that sends each channel on its own row every second. */
const MAX_ROWS = 12_000;

export async function loadExplanation({ db }: Context, orgId: string, alertId: string): Promise<Explanation> {
  const alert = await findRecord(db, orgId, 'alert', alertId);
  if (!alert)
    throw new HttpError(404, 'noSuchAlert', 'The server has not stored this alert. Try again in a moment.');
  const { wellId, time, rule } = alert;
  const readings = await listReadings(db, wellId, {
    from: time - LOOK_BACK_MS,
    to: time + LOOK_AHEAD_MS,
    limit: MAX_ROWS,
  });
  if (readings.length === 0 && rule !== 'lostFeed') {
    throw new HttpError(404, 'noReadings', 'The server holds no readings from the time of this alert.');
  }
  const adjustment = await findRecord(db, orgId, 'flowAdjustment', adjustmentIdOf(wellId));
  const doubt = (await listRecords(db, orgId, 'alert', { wellId })).find(
    (other) => other.rule === 'sensor' && other.time <= time && time < (other.clearedAt ?? Infinity),
  );
  return explainAlert(alert, readings, {
    auxFlowGpm: adjustment && adjustment.setAt <= time ? adjustment.auxFlowGpm : 0,
    standingDoubt: doubt?.message ?? null,
  });
}
