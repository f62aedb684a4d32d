import type { Actor } from './permissions';
import type { Lookup, Problem } from './records/definition';
import type { Entity } from './records/registry';

// SEAM: the tablet's store asks this before every write.
export async function checkNotLapsed(entity: Entity, actor: Actor, lookup: Lookup): Promise<Problem | null> {
  return null;
}
