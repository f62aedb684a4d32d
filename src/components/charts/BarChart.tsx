import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Column, Row, Text } from '@/components/ui';
import { type ColorName, useTheme } from '@/theme';

const ROW_HEIGHT = 22;
const BAR_HEIGHT = 14;
/** Keeps the longest bar's mark inside the picture. */
const FULL_WIDTH_PCT = 99;

export interface Bar {
  key: string;
  label: string;
  value: number | null;
  /** The value in words, which the bar only pictures. */
  text: string;
  /** Drawn as an upright line, such as a budget. */
  mark?: number | null;
  color?: ColorName;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** Says what the bars and marks measure. */
  caption: string;
}

/** Horizontal bars on one scale, each under its own name and value. */
export function BarChart({ bars, caption }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const largest = Math.max(...bars.flatMap(({ value, mark }) => [value ?? 0, mark ?? 0])) || 1;
  const toWidth = (value: number): `${number}%` => `${(value / largest) * FULL_WIDTH_PCT}%`;
  const bar = { y: (ROW_HEIGHT - BAR_HEIGHT) / 2, height: BAR_HEIGHT, rx: 3 };

  return (
    <Column gap="sm">
      {bars.map(({ key, label, value, text, mark, color = 'traceBlue' }) => (
        <View key={key} accessible role="img" aria-label={`${label}: ${text}`}>
          <Row justify="space-between" align="baseline">
            <Text>{label}</Text>
            <Text variant="strong" align="right" style={styles.figure}>
              {text}
            </Text>
          </Row>
          <Svg width="100%" height={ROW_HEIGHT}>
            <Rect {...bar} width="100%" fill={colors.track} />
            {!!value && <Rect {...bar} width={toWidth(value)} fill={colors[color]} />}
            {!!mark && (
              <Line
                x1={toWidth(mark)}
                x2={toWidth(mark)}
                y2={ROW_HEIGHT}
                stroke={colors.text}
                strokeWidth={3}
              />
            )}
          </Svg>
        </View>
      ))}
      <Text variant="caption">{caption}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
