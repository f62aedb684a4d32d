import type { AnyObjectSchema } from 'yup';
import type { Actor, Permission } from '../permissions';
import type { Entity, Fields, Stored } from './registry';

export interface BaseFields {
  id: string;
  /** A record with a well can be saved only while that well exists. */
  wellId?: string | null;
  /** Sample rows stay on the tablet that made them. */
  isSample?: boolean;
}

/** What the server adds to every record. A tablet holds provisional values until its push is accepted. */
export interface Meta {
  /** 0 until the server has the record. */
  version: number;
  updatedAt: number;
  /** The member who made it, or null when the server did. */
  createdBy: string | null;
}

export interface Problem {
  /** `conflict`: valid by itself, but another record got there first. */
  code: 'invalid' | 'conflict' | 'forbidden';
  message: string;
  /** The path of the field at fault, when there is one. */
  field?: string;
}

export interface Attempt {
  actor: Actor;
  /** The clock of whoever is deciding: the tablet's at the save, the server's at the push. */
  now: number;
  /** The tablet's clock at the save. */
  madeAt: number;
}

export interface Change<T> extends Attempt {
  before: (T & Meta) | null;
  after: T;
}

/** Reads the organization's other records, including earlier writes of the same transaction. */
export interface Lookup {
  get<E extends Entity>(entity: E, id: string): Promise<Stored<E> | null>;
  inGroup<E extends Entity>(entity: E, group: string): Promise<Stored<E>[]>;
  withKey<E extends Entity>(entity: E, naturalKey: string): Promise<Stored<E> | null>;
}

export type Write = { [E in Entity]: { entity: E; record: Fields<E> } }[Entity];

export interface RecordRef {
  entity: Entity;
  id: string;
}

type Eventually<T> = T | Promise<T>;

/** Everything that forms, the tablet's store and the server need to know about one kind of record. */
export interface RecordDefinition<T extends BaseFields> {
  /** "Daily report". */
  label: string;
  schema: AnyObjectSchema;
  /** Names one record in the sync history, such as by its date. */
  title?(record: T): string;

  /** Members with this permission read every record. */
  read: Permission;
  /** Lets other members read some. Once true for a member and record, it must stay true. */
  alsoReadBy?(record: T & Meta, actor: Actor, lookup: Lookup): Eventually<boolean>;
  /** Fields that reach members without the permission as null. */
  hide?: { unless: Permission; fields: readonly string[] };
  /** Older records that this change lets more members read. They are sent again. */
  reveals?(change: Change<T>, lookup: Lookup): Eventually<RecordRef[]>;

  /** The least that a writer needs; `check` can ask for more. */
  write: Permission | 'serverOnly';
  insertOnly?: boolean;
  /** Can still be written after the subscription has lapsed. */
  writableWhenLapsed?: boolean;
  /** No two records share this key. */
  naturalKey?: { of(record: T): string; field?: string; takenMessage: string };
  /** An indexed key for `Lookup.inGroup` and for lists. */
  group?(record: T): string;
  /** Overwrites the fields that a payload is not trusted with. Runs before `check`. */
  stamp?(change: Change<T>, lookup: Lookup): Eventually<T>;
  /** Rules beyond the schema: legal state changes, and how the record must fit the others. */
  check?(change: Change<T>, lookup: Lookup): Eventually<Problem | null>;
  /** Records without this can never be deleted. */
  checkDelete?(record: T & Meta, attempt: Attempt, lookup: Lookup): Eventually<Problem | null>;
  /** Other records that the server writes in the same transaction. */
  effects?(change: Change<T>, lookup: Lookup): Eventually<Write[]>;
  /** What to offer its author when a restored server has lost it, if it cannot be saved again as it is. */
  whenLost?(record: T, serverCopy: T | null): T;
  /** The audit trail's entry for a change, if it deserves one. */
  audit?(change: Change<T>, lookup: Lookup): Eventually<{ action: string; detail: string } | null>;

  /** Goes straight down the socket, and its new versions are not counted as sync conflicts. */
  urgent?: boolean;
}

export function invalid(message: string, field?: string): Problem {
  return { code: 'invalid', message, field };
}

export function conflict(message: string, field?: string): Problem {
  return { code: 'conflict', message, field };
}

export function forbidden(message: string): Problem {
  return { code: 'forbidden', message };
}
