import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '@/theme';
import { Text } from '../Text';
import { FieldFrame, type FieldLook, useFieldStyles } from './FieldFrame';

export interface InputProps extends FieldLook, Omit<TextInputProps, 'style'> {
  unit?: string;
}

/** A labelled text input for use outside a form, such as a search box. */
export function Input(props: InputProps): ReactElement {
  const { label, hint, error, disabled, style, unit, onFocus, onBlur, ...input } = props;
  const styles = useFieldStyles();
  const { colors, night } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          error !== undefined && styles.invalid,
          focused && styles.focused,
          disabled && styles.disabled,
        ]}
      >
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? unit}
          readOnly={disabled}
          keyboardAppearance={night ? 'dark' : 'light'}
          placeholderTextColor={colors.border}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {unit !== undefined && <Text variant="caption">{unit}</Text>}
      </View>
    </FieldFrame>
  );
}
