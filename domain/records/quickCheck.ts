import { ArraySchema, ObjectSchema, Schema, type TestConfig } from 'yup';

type Check = (value: unknown, parent?: unknown) => boolean;

/** The parts of a yup schema that its types keep protected. */
interface Internals {
  internalTests: Record<string, { OPTIONS?: TestConfig } | undefined>;
  conditions: unknown[];
}

const checks = new WeakMap<object, Check>();

/**
 * Runs a schema's own tests without the paths, contexts and errors that yup builds for each, which are most of
 * the cost of a large push. True means strictly valid. False means only that yup has to be asked.
 */
export function isSurelyValid(schema: Schema, value: unknown): boolean {
  let check = checks.get(schema);
  if (!check) checks.set(schema, (check = compile(schema)));
  try {
    return check(value);
  } catch {
    return false;
  }
}

function resolve(limit: unknown): unknown {
  if (typeof limit === 'object') throw new Error('Only yup can follow a reference.');
  return limit;
}

function compile(schema: unknown): Check {
  if (!(schema instanceof Schema) || schema.type === 'tuple') return () => false;
  const { internalTests, conditions } = schema as unknown as Internals;
  if (conditions.length > 0) return () => false;

  const tests = [...Object.values(internalTests), ...schema.tests].flatMap((test) => test?.OPTIONS ?? []);
  const checkParts = compileParts(schema);
  return (value, parent) => {
    const context = { schema, parent, resolve, originalValue: value, createError: () => false } as never;
    for (const { test, skipAbsent } of tests) {
      if (!(skipAbsent && value == null) && test.call(context, value, context) !== true) return false;
    }
    return value == null || checkParts(value);
  };
}

function compileParts(schema: Schema): Check {
  if (schema instanceof ObjectSchema) {
    const fields = Object.entries(schema.fields).map(([key, part]) => ({ key, check: compile(part) }));
    return (value) => fields.every(({ key, check }) => check((value as Record<string, unknown>)[key], value));
  }
  if (schema instanceof ArraySchema && schema.innerType) {
    const check = compile(schema.innerType);
    return (value) => Array.from(value as unknown[]).every((item) => check(item, value));
  }
  return () => true;
}
