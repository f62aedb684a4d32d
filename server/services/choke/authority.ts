import type { Person } from '@domain/choke/status';
import { can } from '@domain/permissions';
import type { WellSetup } from '@domain/protocol/live';
import { operatorListId } from '@domain/records/choke';
import type { Lookup } from '@domain/records/definition';
import type { Entity } from '@domain/records/registry';
import { isMonitored } from '@domain/records/wells';
import type { RecordsEvent } from '../../bus/events';
import { findPlc, type StoredPlc } from '../../db/plcs';
import type { Database } from '../../db/schema';
import type { WellLease } from '../leases';
import { readSetup } from '../limits';

const ORG_ENTITIES: Entity[] = ['organization', 'member'];
const WELL_ENTITIES: Entity[] = ['operatorList', 'wellPlan', 'wellInputs', 'monitoringPause'];

/** What the database says about who may send what to a well's choke. */
export interface Authority {
  plc: StoredPlc | null;
  isLapsed: boolean;
  isMonitored: boolean;
  /** The named operators who are still active and still hold the role, whatever their tokens say. */
  operators: Person[];
  setup: WellSetup;
}

/** Of these members, those who can send setpoints today. */
export async function listActiveOperators(lookup: Lookup, memberIds: readonly string[]): Promise<Person[]> {
  const operators: Person[] = [];
  for (const memberId of memberIds) {
    const member = await lookup.get('member', memberId);
    if (member?.isActive && can(member.role, 'sendSetpoints'))
      operators.push({ memberId, name: member.displayName });
  }
  return operators;
}

export async function readAuthority(
  db: Database,
  lookup: Lookup,
  { orgId, wellId }: WellLease,
): Promise<Authority> {
  const organization = await lookup.get('organization', orgId);
  const well = await lookup.get('well', wellId);
  const list = await lookup.get('operatorList', operatorListId(wellId));
  return {
    plc: await findPlc(db, orgId, wellId),
    isLapsed: organization?.lapsedAt !== null,
    isMonitored: well !== null && isMonitored(well),
    operators: await listActiveOperators(lookup, list?.memberIds ?? []),
    setup: await readSetup(lookup, wellId),
  };
}

export function touchesAuthority({ orgId, changed }: RecordsEvent, lease: WellLease): boolean {
  return (
    orgId === lease.orgId &&
    changed.some(
      ({ entity, id, wellId }) =>
        ORG_ENTITIES.includes(entity) ||
        id === lease.wellId ||
        (wellId === lease.wellId && WELL_ENTITIES.includes(entity)),
    )
  );
}
