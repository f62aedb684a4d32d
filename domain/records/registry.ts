import { alertRecords } from './alerts';
import { chokeRecords } from './choke';
import { costRecords } from './costs';
import type { BaseFields, Meta, RecordDefinition } from './definition';
import { incidentRecords } from './incidents';
import { monitoringRecords } from './monitoring';
import { planRecords } from './plans';
import { safetyRecords } from './safety';
import { teamRecords } from './team';
import { wellRecords } from './wells';

const REGISTRY = {
  ...teamRecords,
  ...wellRecords,
  ...costRecords,
  ...planRecords,
  ...monitoringRecords,
  ...alertRecords,
  ...chokeRecords,
  ...safetyRecords,
  ...incidentRecords,
};

export type Entity = keyof typeof REGISTRY;
export type Fields<E extends Entity> = (typeof REGISTRY)[E] extends RecordDefinition<infer T> ? T : never;
export type Stored<E extends Entity> = Fields<E> & Meta;

/** A record of any kind, as the code that only moves records sees it. */
export type AnyRecord = BaseFields & Meta;

export const ENTITIES = Object.keys(REGISTRY) as Entity[];

export function isEntity(name: string): name is Entity {
  return (ENTITIES as string[]).includes(name);
}

export function definitionOf(entity: Entity): RecordDefinition<BaseFields> {
  return REGISTRY[entity];
}

/** The columns by which both databases find a record. A deleted record has none. */
export interface RecordKeys {
  wellId: string | null;
  naturalKey: string | null;
  group: string | null;
}

export function keysOf(entity: Entity, record: BaseFields | null): RecordKeys {
  if (!record) return { wellId: null, naturalKey: null, group: null };
  const { naturalKey, group } = definitionOf(entity);
  return {
    wellId: record.wellId ?? null,
    naturalKey: naturalKey?.of(record) ?? null,
    group: group?.(record) ?? null,
  };
}

/** "Daily report 6 Jan 2027". */
export function describeRecord(entity: Entity, record: BaseFields | null): string {
  const { label, title } = definitionOf(entity);
  return record && title ? `${label} ${title(record)}` : label;
}
