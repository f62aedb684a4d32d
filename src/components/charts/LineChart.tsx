import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { Column, Row, Text } from '@/components/ui';
import { type ColorName, space, useTheme } from '@/theme';

const HEIGHT = 260;
const MARGIN = { top: 12, right: 12, bottom: 26, left: 68 };
const X_LABEL_WIDTH = 64;
const LABEL_HEIGHT = 19;
const COLUMN_FILL = 0.7;
const MAX_COLUMN_WIDTH = 48;
const STROKES = { solid: undefined, dashed: '8 5', dotted: '2 4' };

type Scale = ScaleLinear<number, number>;

export interface Series {
  key: string;
  label: string;
  color: ColorName;
  /** Lines differ by stroke as well as colour. */
  look: keyof typeof STROKES | 'columns';
  /** In rising x, which counts whole steps such as days. */
  points: readonly { x: number; y: number }[];
}

interface LineChartProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  series: readonly Series[];
  xTitle: string;
  formatY: (value: number) => string;
}

export function LineChart({ label, series, xTitle, formatY }: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const points = series.flatMap((one) => one.points);
  const x = scaleLinear(
    [0.5, points.reduce((last, point) => Math.max(last, point.x), 1) + 0.5],
    [MARGIN.left, width - MARGIN.right],
  );
  const y = scaleLinear(
    [0, points.reduce((top, point) => Math.max(top, point.y), 1)],
    [HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(5);
  const xTicks = x.ticks(width / 90).filter(Number.isInteger);
  const yTicks = y.ticks(5).filter(Number.isInteger);

  return (
    <Column gap="xs">
      <Row wrap gap="lg">
        {series.map((one) => (
          <LegendEntry key={one.key} series={one} />
        ))}
      </Row>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={HEIGHT}>
              {yTicks.map((tick) => (
                <Line
                  key={tick}
                  x1={MARGIN.left}
                  x2={width - MARGIN.right}
                  y1={y(tick)}
                  y2={y(tick)}
                  stroke={tick === 0 ? colors.border : colors.divider}
                />
              ))}
              {series.map((one) => (
                <Trace key={one.key} series={one} x={x} y={y} />
              ))}
            </Svg>
            {yTicks.map((tick) => (
              <Text
                key={tick}
                variant="caption"
                align="right"
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.yLabel, { top: y(tick) - LABEL_HEIGHT / 2 }]}
              >
                {formatY(tick)}
              </Text>
            ))}
            {xTicks.map((tick) => (
              <Text
                key={tick}
                variant="caption"
                align="center"
                allowFontScaling={false}
                style={[styles.xLabel, { left: x(tick) - X_LABEL_WIDTH / 2 }]}
              >
                {tick}
              </Text>
            ))}
          </>
        )}
      </View>
      <Text variant="caption" align="center">
        {xTitle}
      </Text>
    </Column>
  );
}

/** One path for a whole series, so that a thousand days draw as quickly as ten. */
function Trace({
  series: { points, color, look },
  x,
  y,
}: {
  series: Series;
  x: Scale;
  y: Scale;
}): ReactElement {
  const ink = useTheme().colors[color];
  if (look === 'columns') {
    const columns = points.map((point) => `M${x(point.x).toFixed(1)},${y(0)}V${y(point.y).toFixed(1)}`);
    const columnWidth = Math.min((x(1) - x(0)) * COLUMN_FILL, MAX_COLUMN_WIDTH);
    return <Path d={columns.join('')} stroke={ink} strokeWidth={columnWidth} />;
  }
  const last = points.at(-1);
  const path = line().digits(1)(points.map((point) => [x(point.x), y(point.y)]));
  return (
    <G>
      <Path
        d={path ?? ''}
        fill="none"
        stroke={ink}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeDasharray={STROKES[look]}
      />
      {last && <Circle cx={x(last.x)} cy={y(last.y)} r={4} fill={ink} />}
    </G>
  );
}

function LegendEntry({ series: { label, color, look } }: { series: Series }): ReactElement {
  const ink = useTheme().colors[color];
  const stroke =
    look === 'columns' ? { strokeWidth: 12 } : { strokeWidth: 3, strokeDasharray: STROKES[look] };
  return (
    <Row gap="sm" style={styles.legendEntry}>
      <Svg width={22} height={12}>
        <Line x2={22} y1={6} y2={6} stroke={ink} {...stroke} />
      </Svg>
      <Text variant="caption" color="text">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, overflow: 'hidden' },
  yLabel: { position: 'absolute', left: 0, width: MARGIN.left - space.xs, fontSize: 13 },
  xLabel: { position: 'absolute', bottom: 0, width: X_LABEL_WIDTH, fontSize: 13 },
  legendEntry: { maxWidth: '100%' },
});
