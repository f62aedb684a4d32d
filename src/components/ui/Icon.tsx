import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { type ColorName, type Tone, useTheme } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Each status has its own shape, so that colour is never the only sign. */
export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  good: 'check-circle',
  warning: 'alert',
  critical: 'alert-octagon',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
