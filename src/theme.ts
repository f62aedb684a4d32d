import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

// ─── Colours ───

const DAY_COLORS = {
  /** Identity and action. Never a status, a value or a trace. */
  brand: '#FF6B35',
  onBrand: '#111111',
  tint: '#FFF3EE',
  onTint: '#9A3412',
  slate: '#2c3e50',
  onSlate: '#FFFFFF',
  /** Slate as a line or a ring on a card, where the night's slate would vanish. */
  accent: '#2c3e50',
  page: '#F5F5F5',
  card: '#FFFFFF',
  field: '#FAFAFA',
  text: '#222222',
  secondary: '#555555',
  border: '#767676',
  divider: '#E3E3E3',
  track: '#E6E6E6',
  muted: '#E9EDF1',
  onMuted: '#2c3e50',
  idle: '#C4C9CE',
  backdrop: 'rgba(17, 22, 27, 0.55)',
  good: '#1E8449',
  onGood: '#FFFFFF',
  goodText: '#17693A',
  goodSoft: '#E7F4EC',
  warning: '#FFBF00',
  onWarning: '#111111',
  warningText: '#7A5200',
  warningSoft: '#FFF6DA',
  critical: '#B00020',
  onCritical: '#FFFFFF',
  criticalText: '#B00020',
  criticalSoft: '#FCEBEE',
  traceBlue: '#1F6FA8',
  tracePurple: '#7D3C98',
  traceTeal: '#0E7C66',
  traceSlate: '#2c3e50',
  /** The shaded normal range behind a trace. */
  band: '#DCEAF5',
};

export type Colors = typeof DAY_COLORS;
export type ColorName = keyof Colors;

const NIGHT_COLORS: Colors = {
  ...DAY_COLORS,
  tint: '#3A2419',
  onTint: '#FFB899',
  accent: '#8FA9C2',
  page: '#11161B',
  card: '#1C232B',
  field: '#151B21',
  text: '#E6E6E6',
  secondary: '#A9B4BF',
  border: '#7A8794',
  divider: '#2E3843',
  track: '#333E4A',
  muted: '#2B3642',
  onMuted: '#D5DEE7',
  idle: '#4A5663',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  goodText: '#6FD69B',
  goodSoft: '#16301F',
  warningText: '#FFD45C',
  warningSoft: '#362C0E',
  criticalText: '#FF8A80',
  criticalSoft: '#3B171C',
  traceBlue: '#6CB8F0',
  tracePurple: '#C79BE0',
  traceTeal: '#4FD1B5',
  traceSlate: '#B8C7D6',
  band: '#21384B',
};

// ─── Measures ───

export const radius = { badge: 6, control: 8, card: 12, hero: 16, pill: 24 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
/** Least touch targets, for gloves. `large` is for acknowledging, the choke and signing. */
export const touch = { normal: 48, large: 56 } as const;
export const CARD_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.12)';

export const typography = StyleSheet.create({
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', fontVariant: ['tabular-nums'] },
  value: { fontSize: 22, lineHeight: 28, fontWeight: '800', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
});

// ─── Status tones ───

export type Tone = 'neutral' | 'info' | 'good' | 'warning' | 'critical';
type ToneColors = Record<'fill' | 'onFill' | 'soft' | 'text' | 'line', ColorName>;

export const TONES: Record<Tone, ToneColors> = {
  neutral: { fill: 'muted', onFill: 'onMuted', soft: 'muted', text: 'secondary', line: 'idle' },
  info: { fill: 'slate', onFill: 'onSlate', soft: 'muted', text: 'onMuted', line: 'accent' },
  good: { fill: 'good', onFill: 'onGood', soft: 'goodSoft', text: 'goodText', line: 'good' },
  warning: {
    fill: 'warning',
    onFill: 'onWarning',
    soft: 'warningSoft',
    text: 'warningText',
    line: 'warning',
  },
  critical: {
    fill: 'critical',
    onFill: 'onCritical',
    soft: 'criticalSoft',
    text: 'criticalText',
    line: 'criticalText',
  },
};

// ─── Reading the theme ───

export interface Theme {
  night: boolean;
  colors: Colors;
}

export const DAY: Theme = { night: false, colors: DAY_COLORS };
export const NIGHT: Theme = { night: true, colors: NIGHT_COLORS };
export const ThemeContext = createContext(DAY);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for day and once for night, and returns the hook that picks between them. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const day = StyleSheet.create(build(DAY_COLORS));
  const night = StyleSheet.create(build(NIGHT_COLORS));
  return function useStyles() {
    return useTheme().night ? night : day;
  };
}
