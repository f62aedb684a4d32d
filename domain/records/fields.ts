import * as yup from 'yup';
import { isPlainDate } from '../dates';
import { formatNumber } from '../numbers';

// Building blocks for record and request schemas. They are always validated strictly: nothing is cast.

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_DEPTH_FT = 60_000;
/** Minor units. Sums of many thousand such amounts stay exact in a double. */
export const MAX_MONEY = 1e14;
const MAX_INSTANT = Date.UTC(9999, 0);

export function id(): yup.StringSchema<string> {
  return yup
    .string()
    .required()
    .matches(/^[\w:.-]{1,200}$/, '${path} is not a valid id.');
}

/** Text that may be empty. */
export function text(label: string, maxLength = MAX_TEXT_LENGTH): yup.StringSchema<string> {
  return yup
    .string()
    .meta({ label })
    .defined(`${label} is missing.`)
    .typeError(`${label} must be text.`)
    .max(maxLength, `${label} can have at most ${formatNumber(maxLength)} characters.`);
}

/** Text with something other than spaces in it. */
export function name(label: string, maxLength = MAX_NAME_LENGTH): yup.StringSchema<string> {
  return text(label, maxLength).matches(/\S/, `${label} is required.`);
}

export function number(label: string, min: number, max: number): yup.NumberSchema<number> {
  return yup
    .number()
    .meta({ label })
    .required(`${label} is required.`)
    .typeError(`${label} must be a number.`)
    .min(min, min === 0 ? `${label} cannot be negative.` : `${label} must be at least ${min}.`)
    .max(max, `${label} can be at most ${formatNumber(max)}.`);
}

export function depthFt(label: string): yup.NumberSchema<number> {
  return number(label, 0, MAX_DEPTH_FT);
}

/** Whole minor units, such as cents. */
export function money(label: string): yup.NumberSchema<number> {
  return number(label, 0, MAX_MONEY)
    .meta({ unit: 'money' })
    .max(MAX_MONEY, `${label} is too large.`)
    .integer(`${label} must be in whole minor units.`);
}

/** Epoch milliseconds. */
export function instant(label = 'Time'): yup.NumberSchema<number> {
  return number(label, 0, MAX_INSTANT).meta({ unit: 'instant' }).integer();
}

export function date(label: string): yup.StringSchema<string> {
  return yup
    .string()
    .meta({ label })
    .required(`${label} is required.`)
    .test('date', `${label} must be a real date.`, (value) => !value || isPlainDate(value));
}

export function choice<T extends string>(label: string, values: readonly T[]): yup.StringSchema<T> {
  return yup
    .string<T>()
    .meta({ label })
    .required(`${label} is required.`)
    .oneOf(values, `${label} must be one of: ${values.join(', ')}.`) as yup.StringSchema<T>;
}

export function flag(): yup.BooleanSchema<boolean> {
  return yup.boolean().required();
}

/** An object with exactly these fields. */
export function shape<S extends yup.ObjectShape>(
  fields: S,
): yup.ObjectSchema<NonNullable<yup.InferType<ReturnType<typeof yup.object<yup.AnyObject, S>>>>> {
  return yup.object(fields).noUnknown().required() as never;
}

export function list<T>(item: yup.Schema<T>, maxItems: number): yup.ArraySchema<T[], yup.AnyObject> {
  return yup
    .array(item)
    .required()
    .max(maxItems, `At most ${formatNumber(maxItems)} entries are allowed.`);
}
