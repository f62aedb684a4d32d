import { can, type Actor, type Role } from '../permissions';
import type { Lookup } from './definition';
import { definitionOf, type AnyRecord, type Entity } from './registry';

/** How much of one kind of record a role reads: all of it, certain records or fields, or nothing. */
export function accessTo(entity: Entity, role: Role): 'all' | 'some' | 'none' {
  const { read, alsoReadBy, hide } = definitionOf(entity);
  if (!can(role, read)) return alsoReadBy ? 'some' : 'none';
  return hide && !can(role, hide.unless) ? 'some' : 'all';
}

/** The record as this member may see it, or null when they may not. */
export async function viewRecord(
  entity: Entity,
  record: AnyRecord,
  actor: Actor,
  lookup: Lookup,
): Promise<AnyRecord | null> {
  const { read, alsoReadBy, hide } = definitionOf(entity);
  if (!can(actor.role, read) && !(await alsoReadBy?.(record, actor, lookup))) return null;
  if (!hide || can(actor.role, hide.unless)) return record;
  return { ...record, ...Object.fromEntries(hide.fields.map((field) => [field, null])) };
}
