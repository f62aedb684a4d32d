import { LazySchema, Schema } from 'yup';
import { formatInstant } from '../dates';
import { formatMoney } from '../money';
import { definitionOf, type Entity } from './registry';

export interface InputLine {
  /** In a list it names the row too, as in "Mud program 2 · Top". */
  label: string;
  value: string;
}

/** What someone typed into a record, field by field, under the labels and in the units of its schema. */
export function listInputs(entity: Entity, payload: object, currency: string): InputLine[] {
  return walk(definitionOf(entity).schema, payload, currency);
}

function walk(schema: unknown, value: unknown, currency: string, key = ''): InputLine[] {
  if (schema instanceof LazySchema) return walk(schema.resolve({ value }), value, currency, key);
  if (!(schema instanceof Schema) || value == null || value === '') return [];
  const { innerType, fields = {} } = schema as { innerType?: unknown; fields?: Record<string, unknown> };
  if (Array.isArray(value)) {
    const list = key
      .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
      .replace(/^./, (first) => first.toUpperCase());
    return value.flatMap((item, index) =>
      walk(innerType, item, currency).map((line) => ({
        ...line,
        label: `${list} ${index + 1} · ${line.label}`,
      })),
    );
  }
  if (typeof value === 'object')
    return Object.entries(value).flatMap(([name, part]) => walk(fields[name], part, currency, name));

  const { label, unit } = (schema.meta() ?? {}) as { label?: string; unit?: 'money' | 'instant' };
  if (!label) return [];
  if (unit === 'money') return [{ label, value: formatMoney(value as number, currency) }];
  return [{ label, value: unit === 'instant' ? formatInstant(value as number) : String(value) }];
}
