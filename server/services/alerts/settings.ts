import { adjustmentIdOf, type FlowAdjustment } from '@domain/records/alerts';
import type { Entity } from '@domain/records/registry';
import type { RecordsEvent } from '../../bus/events';
import type { Context } from '../../context';
import { findRecord, listRecords } from '../../db/records';
import type { WellLease } from '../leases';

const SETTINGS_ENTITIES: Entity[] = ['flowAdjustment', 'holeSection'];

/** What the rules need besides the plan's limits. */
export interface AlertSettings {
  hasFeed: boolean;
  adjustment: FlowAdjustment | null;
  sectionTopsFt: number[];
}

export async function loadAlertSettings(
  { db }: Context,
  { orgId, wellId }: WellLease,
): Promise<AlertSettings> {
  const feed = await db.selectFrom('feeds').select('wellId').where('wellId', '=', wellId).executeTakeFirst();
  const sections = await listRecords(db, orgId, 'holeSection', { group: wellId });
  return {
    hasFeed: feed !== undefined,
    adjustment: await findRecord(db, orgId, 'flowAdjustment', adjustmentIdOf(wellId)),
    sectionTopsFt: sections.map(({ topFt }) => topFt),
  };
}

export function touchesAlertSettings({ changed }: RecordsEvent, wellId: string): boolean {
  return changed.some((change) => change.wellId === wellId && SETTINGS_ENTITIES.includes(change.entity));
}
