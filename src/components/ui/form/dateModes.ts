import type { FieldLook } from './FieldFrame';

/** How each kind of value is held (the form that HTML's inputs use too) and how it is shown. */
export const DATE_MODES = {
  date: { held: 'YYYY-MM-DD', shown: 'D MMM YYYY', htmlType: 'date' },
  time: { held: 'HH:mm', shown: 'HH:mm', htmlType: 'time' },
  datetime: { held: 'YYYY-MM-DDTHH:mm', shown: 'D MMM YYYY, HH:mm', htmlType: 'datetime-local' },
} as const;

export interface DateInputProps extends FieldLook {
  mode: keyof typeof DATE_MODES;
  /** In the mode's `held` form, or '' for none. */
  value: string;
  onChange: (value: string) => void;
}
