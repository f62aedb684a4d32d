import { ValidationError, type Schema } from 'yup';
import { can, ROLE_LABELS } from '../permissions';
import {
  conflict,
  forbidden,
  invalid,
  type Attempt,
  type BaseFields,
  type Change,
  type Lookup,
  type Problem,
} from './definition';
import { isSurelyValid } from './quickCheck';
import { definitionOf, type AnyRecord, type Entity } from './registry';

// Whether a write is allowed. The tablet asks at the save and the server asks again at the push.

export type Decision = { change: Change<BaseFields>; problems?: undefined } | { problems: Problems };
export type Problems = [Problem, ...Problem[]];

/** Every way in which a value breaks a schema. */
export function findProblems(schema: Schema, value: unknown): Problem[] {
  if (isSurelyValid(schema, value)) return [];
  try {
    schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const causes = error.inner.length > 0 ? error.inner : [error];
    return causes.map(({ message, path }) => invalid(message, path || undefined));
  }
}

/** A record's own fields, without what the server adds. */
export function pickFields(entity: Entity, record: object): BaseFields {
  const source = record as Record<string, unknown>;
  const fields: Record<string, unknown> = {};
  for (const key in definitionOf(entity).schema.fields) {
    if (source[key] !== undefined) fields[key] = source[key];
  }
  return fields as unknown as BaseFields;
}

export function checkWriter(entity: Entity, { actor }: Pick<Attempt, 'actor'>): Problem | null {
  const { write, label } = definitionOf(entity);
  if (write === 'serverOnly') return forbidden(`${label} records are kept by the server.`);
  if (can(actor.role, write)) return null;
  return forbidden(`The ${ROLE_LABELS[actor.role]} role cannot change this kind of record (${label}).`);
}

export async function decideSave(
  entity: Entity,
  payload: object,
  before: AnyRecord | null,
  attempt: Attempt,
  lookup: Lookup,
): Promise<Decision> {
  const definition = definitionOf(entity);
  const refusal = checkWriter(entity, attempt);
  if (refusal) return { problems: [refusal] };
  if (before && definition.insertOnly) {
    return { problems: [forbidden(`${definition.label} records cannot be changed once saved.`)] };
  }

  const { actor, now, madeAt } = attempt;
  const change: Change<BaseFields> = { actor, now, madeAt, before, after: pickFields(entity, payload) };
  const [first, ...more] = findProblems(definition.schema, change.after);
  if (first) return { problems: [first, ...more] };

  const misplaced = await checkWell(change, lookup);
  if (misplaced) return { problems: [misplaced] };
  if (definition.stamp) change.after = await definition.stamp(change, lookup);
  const problem =
    (await checkNaturalKey(entity, change.after, lookup)) ?? (await definition.check?.(change, lookup));
  return problem ? { problems: [problem] } : { change };
}

export async function decideDelete(
  entity: Entity,
  record: AnyRecord,
  attempt: Attempt,
  lookup: Lookup,
): Promise<Problem | null> {
  const { checkDelete, label } = definitionOf(entity);
  if (!checkDelete) return forbidden(`${label} records cannot be deleted.`);
  return checkWriter(entity, attempt) ?? checkDelete(record, attempt, lookup);
}

async function checkWell({ before, after }: Change<BaseFields>, lookup: Lookup): Promise<Problem | null> {
  if (before && before.wellId !== after.wellId) return invalid('A record cannot move to another well.');
  if (after.wellId && !(await lookup.get('well', after.wellId))) return invalid('Its well does not exist.');
  return null;
}

async function checkNaturalKey(entity: Entity, record: BaseFields, lookup: Lookup): Promise<Problem | null> {
  const { naturalKey } = definitionOf(entity);
  if (!naturalKey) return null;
  const holder: AnyRecord | null = await lookup.withKey(entity, naturalKey.of(record));
  // A real record takes its key from a sample.
  const taken = holder && holder.id !== record.id && (record.isSample || !holder.isSample);
  return taken ? conflict(naturalKey.takenMessage, naturalKey.field) : null;
}
