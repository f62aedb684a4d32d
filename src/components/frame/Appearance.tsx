import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, useContext, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider } from 'react-native-paper';
import { Card, Chips, type Option } from '@/components/ui';
import { readPreference, writePreference } from '@/services/preferences';
import { DAY, NIGHT, type Theme, ThemeContext } from '@/theme';

const PREFERENCE = 'appearance';
const OPTIONS: Option<string>[] = [
  { value: 'system', label: 'Follow the device', icon: 'theme-light-dark' },
  { value: 'day', label: 'Day', icon: 'white-balance-sunny' },
  { value: 'night', label: 'Night', icon: 'weather-night' },
];

const ChoiceContext = createContext<[choice: string, setChoice: (choice: string) => void]>([
  'system',
  () => {},
]);

/** Gives the app, Paper and the navigator one theme. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const choiceState = useState(() => readPreference(PREFERENCE) ?? 'system');
  const [choice] = choiceState;
  const deviceIsDark = useColorScheme() === 'dark';
  const theme = choice === 'night' || (choice === 'system' && deviceIsDark) ? NIGHT : DAY;
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  return (
    <ChoiceContext value={choiceState}>
      <ThemeContext value={theme}>
        <NavigationThemeProvider value={navigationTheme}>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </NavigationThemeProvider>
      </ThemeContext>
    </ChoiceContext>
  );
}

export function AppearanceSettings(): ReactElement {
  const [choice, setChoice] = useContext(ChoiceContext);

  function choose(value: string): void {
    setChoice(value);
    writePreference(PREFERENCE, value);
  }

  return (
    <Card title="Appearance">
      <Chips label="Appearance" options={OPTIONS} value={choice} onChange={choose} />
    </Card>
  );
}

function toPaperTheme({ night, colors }: Theme): MD3Theme {
  const base = night ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.brand,
      onPrimary: colors.onBrand,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.onTint,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.criticalText,
      backdrop: colors.backdrop,
    },
  };
}

function toNavigationTheme({ night, colors }: Theme): typeof DefaultTheme {
  const base = night ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.page } };
}
