import type { Control } from '@domain/choke/status';
import type { PlcConnection } from '@domain/protocol/choke';
import type { Database } from './schema';

export interface StoredPlc extends PlcConnection {
  address: string;
  control: Control | null;
}

export async function findPlc(db: Database, orgId: string, wellId: string): Promise<StoredPlc | null> {
  const row = await db
    .selectFrom('plcs')
    .select(['settings', 'address', 'revision', 'armedAt', 'control'])
    .where('wellId', '=', wellId)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...row,
    settings: JSON.parse(row.settings) as StoredPlc['settings'],
    control: row.control === null ? null : (JSON.parse(row.control) as Control),
  };
}

export async function storeControl(db: Database, wellId: string, control: Control | null): Promise<void> {
  await db
    .updateTable('plcs')
    .set({ control: control && JSON.stringify(control) })
    .where('wellId', '=', wellId)
    .execute();
}
