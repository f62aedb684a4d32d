import { getIn, useFormikContext } from 'formik';
import moment from 'moment';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Chips, type Option } from '../Chips';
import { Toggle, type ToggleProps } from '../Toggle';
import { DateInput } from './DateInput';
import { DATE_MODES } from './dateModes';
import { FieldFrame, type FieldLook } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { Select, type SelectProps } from './Select';

const DATE_TIME_WIDTH = 240;

/** A control's props, with the value and the error taken from the form's field `name`. */
type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

interface Binding<T> {
  value: T;
  error: string | undefined;
  change: (value: T) => void;
  leave: () => void;
}

function useBinding<T>(name: string): Binding<T> {
  const { values, errors, touched, submitCount, setFieldValue, setFieldTouched } = useFormikContext();
  const error: unknown = getIn(errors, name);
  const judged = submitCount > 0 || Boolean(getIn(touched, name));
  return {
    value: getIn(values, name),
    error: judged && typeof error === 'string' ? error : undefined,
    change: (value) => void setFieldValue(name, value),
    leave: () => void setFieldTouched(name),
  };
}

export function TextField({ name, ...input }: Bound<InputProps>): ReactElement {
  const { value, error, change, leave } = useBinding<string | null | undefined>(name);
  // An untouched empty field is not judged on leaving: its error would move the control being tapped.
  return (
    <Input
      value={value ?? ''}
      error={error}
      onChangeText={change}
      onBlur={value ? leave : undefined}
      {...input}
    />
  );
}

/**
 * Holds the text as typed, so that "40,000" is parsed once, by the form's rules.
 * `punctuation` offers a keypad with the minus, space and slash that a sign or "12 1/4" needs.
 */
export function NumberField({
  punctuation,
  ...field
}: Bound<InputProps> & { punctuation?: boolean }): ReactElement {
  const punctuationKeypad = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';
  return (
    <TextField
      keyboardType={punctuation ? punctuationKeypad : 'decimal-pad'}
      autoCorrect={false}
      {...field}
    />
  );
}

/** Holds 'YYYY-MM-DD', or with `mode="time"` 'HH:mm'; '' when empty. */
export function DateField({
  name,
  mode = 'date',
  ...look
}: Bound<FieldLook> & { mode?: 'date' | 'time' }): ReactElement {
  const { value, error, change } = useBinding<string | null>(name);
  return <DateInput mode={mode} value={value ?? ''} error={error} onChange={change} {...look} />;
}

/** Holds epoch milliseconds, or null when empty. Entered in the device's time zone. */
export function DateTimeField({ name, ...look }: Bound<FieldLook>): ReactElement {
  const { value, error, change } = useBinding<number | null>(name);
  const { held } = DATE_MODES.datetime;
  return (
    <DateInput
      mode="datetime"
      style={{ minWidth: DATE_TIME_WIDTH }}
      value={value === null ? '' : moment(value).format(held)}
      error={error}
      onChange={(text) => change(text === '' ? null : moment(text, held).valueOf())}
      {...look}
    />
  );
}

export function SelectField<T extends string | number>({
  name,
  ...select
}: Bound<SelectProps<T>>): ReactElement {
  const { value, error, change } = useBinding<T>(name);
  return <Select value={value} error={error} onChange={change} {...select} />;
}

/** One choice of a few, all in view. */
export function ChipsField<T extends string | number>({
  name,
  options,
  ...look
}: Bound<FieldLook> & { options: readonly Option<T>[] }): ReactElement {
  const { value, error, change } = useBinding<T>(name);
  return (
    <FieldFrame error={error} {...look}>
      <Chips label={look.label} options={options} value={value} onChange={change} disabled={look.disabled} />
    </FieldFrame>
  );
}

export function SwitchField({ name, ...toggle }: Bound<ToggleProps>): ReactElement {
  const { value, change } = useBinding<boolean>(name);
  return <Toggle value={value} onChange={change} {...toggle} />;
}
