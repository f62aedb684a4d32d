import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, typography, useTheme } from '@/theme';

export type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme();
  const usualColor = variant === 'caption' || variant === 'label' ? 'secondary' : 'text';
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color ?? usualColor], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
