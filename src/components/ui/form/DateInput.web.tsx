import type { ReactElement } from 'react';
import { radius, space, touch, typography, useTheme } from '@/theme';
import { DATE_MODES, type DateInputProps } from './dateModes';
import { FieldFrame } from './FieldFrame';

/** The native picker draws nothing in a browser, which has its own. */
export function DateInput({ mode, value, onChange, ...look }: DateInputProps): ReactElement {
  const { colors, night } = useTheme();
  return (
    <FieldFrame {...look}>
      <input
        type={DATE_MODES[mode].htmlType}
        aria-label={look.label}
        aria-invalid={look.error !== undefined}
        disabled={look.disabled}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          height: touch.normal,
          padding: `0 ${space.md}px`,
          borderRadius: radius.control,
          border: `1px solid ${look.error === undefined ? colors.border : colors.criticalText}`,
          outlineColor: colors.brand,
          background: look.disabled ? colors.muted : colors.field,
          color: colors.text,
          colorScheme: night ? 'dark' : 'light',
          font: `${typography.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
        }}
      />
    </FieldFrame>
  );
}
