import type { Actor } from './permissions';
import type { Operation } from './protocol/sync';
import { forbidden, type Lookup, type Problem } from './records/definition';
import { definitionOf, type Entity, type Stored } from './records/registry';
import { LAPSED_MESSAGE } from './records/team';

function refuseUnlessExempt(entity: Entity): Problem | null {
  return definitionOf(entity).writableWhenLapsed ? null : forbidden(LAPSED_MESSAGE);
}

/** The tablet's store asks this before every write. */
export async function checkNotLapsed(entity: Entity, actor: Actor, lookup: Lookup): Promise<Problem | null> {
  const organization = await lookup.get('organization', actor.orgId);
  return organization && organization.lapsedAt !== null ? refuseUnlessExempt(entity) : null;
}

/** The server asks this at the push. Work queued before the tablet learned of the lapse still uploads. */
export function checkQueuedWrite(operation: Operation, organization: Stored<'organization'>): Problem | null {
  const { lapsedAt, version } = organization;
  if (lapsedAt === null) return null;
  const wasQueuedUnaware = operation.createdAt < lapsedAt || (operation.orgVersion ?? version) < version;
  return wasQueuedUnaware ? null : refuseUnlessExempt(operation.entity);
}
