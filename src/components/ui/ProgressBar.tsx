import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { makeStyles, type Tone, TONES, useTheme } from '@/theme';

const HEIGHT = 10;
const SLIDE = { transitionProperty: 'width', transitionDuration: 400 } as const;

interface ProgressBarProps {
  /** From 0 to 1. More than 1 fills the bar. */
  fraction: number;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  testID?: string;
}

export function ProgressBar({ fraction, label, tone = 'info', testID }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View
        testID={testID}
        style={[styles.fill, SLIDE, { width: `${percent}%`, backgroundColor: colors[TONES[tone].line] }]}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colors.track, overflow: 'hidden' },
  // An empty bar keeps a dot, so that its colour shows at 0%.
  fill: { height: HEIGHT, minWidth: HEIGHT, borderRadius: HEIGHT / 2 },
}));
