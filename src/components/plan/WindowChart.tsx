import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { spreadLabels } from '@domain/plans/labels';
import { formatNumber } from '@domain/numbers';
import { listLayers, type Layer } from '@domain/plans/design';
import type { Design } from '@domain/records/plans';
import { Column, Row, Text } from '@/components/ui';
import { useTheme } from '@/theme';

const HEIGHT = 380;
const MARGIN = { top: 26, right: 110, bottom: 10, left: 56 };
const LABEL = { width: 48, height: 18 };
const SHOE_SIZE = 10;

/** Pore and fracture gradients against depth, with the planned mud and the casing shoes. */
export function WindowChart({ design }: { design: Design }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { casings, mudProgram } = design;
  const layers = listLayers(design);

  const densities = [
    ...layers.flatMap(({ porePpg, fracPpg }) => [porePpg, fracPpg]),
    ...mudProgram.flatMap(({ minPpg, maxPpg }) => [minPpg, maxPpg]),
  ];
  const right = width - MARGIN.right;
  const x = scaleLinear(
    [Math.floor(Math.min(...densities) - 0.3), Math.ceil(Math.max(...densities) + 0.3)],
    [MARGIN.left, right],
  );
  const y = scaleLinear([0, layers.at(-1)?.bottomFt ?? 1], [MARGIN.top, HEIGHT - MARGIN.bottom]);
  const xTicks = x.ticks(Math.max(2, (right - MARGIN.left) / 70));
  const yTicks = y.ticks(6);
  const labelYs = spreadLabels(
    casings.map(({ setDepthFt }) => y(setDepthFt)),
    LABEL.height,
    HEIGHT - LABEL.height / 2,
  );

  const trace = (key: keyof Pick<Layer, 'porePpg' | 'fracPpg'>): string =>
    `M${layers.map((layer) => `${x(layer[key])},${y(layer.topFt)}V${y(layer.bottomFt)}`).join('L')}`;
  const box = (
    lowPpg: number,
    highPpg: number,
    topFt: number,
    bottomFt: number,
  ): Record<'x' | 'y' | 'width' | 'height', number> => ({
    x: x(lowPpg) - 1,
    y: y(topFt),
    width: x(highPpg) - x(lowPpg) + 2,
    height: y(bottomFt) - y(topFt),
  });

  return (
    <Column gap="xs">
      <Row wrap gap="lg">
        <Text variant="strong" color="traceBlue">
          Pore (solid)
        </Text>
        <Text variant="strong" color="tracePurple">
          Fracture (dashed)
        </Text>
        <Text variant="strong" color="traceTeal">
          Mud (bars)
        </Text>
      </Row>
      <View
        role="img"
        aria-label="Pore and fracture gradients, mud weights and casing shoes against depth. The tables below hold the figures."
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={HEIGHT}>
              {layers.map(({ porePpg, fracPpg, topFt, bottomFt }) => (
                <Rect key={topFt} {...box(porePpg, fracPpg, topFt, bottomFt)} fill={colors.band} />
              ))}
              {xTicks.map((tick) => (
                <Line
                  key={tick}
                  x1={x(tick)}
                  x2={x(tick)}
                  y1={MARGIN.top}
                  y2={HEIGHT - MARGIN.bottom}
                  stroke={colors.divider}
                />
              ))}
              {mudProgram.map(({ minPpg, maxPpg, topFt, bottomFt }) => (
                <Rect
                  key={topFt}
                  {...box(minPpg, maxPpg, topFt, bottomFt)}
                  fill={colors.traceTeal}
                  opacity={0.75}
                />
              ))}
              <Path d={trace('porePpg')} fill="none" stroke={colors.traceBlue} strokeWidth={2.5} />
              <Path
                d={trace('fracPpg')}
                fill="none"
                stroke={colors.tracePurple}
                strokeWidth={2.5}
                strokeDasharray="7 4"
              />
              {casings.map(({ setDepthFt }, index) => (
                <G key={setDepthFt}>
                  <Line
                    x1={MARGIN.left}
                    x2={right}
                    y1={y(setDepthFt)}
                    y2={y(setDepthFt)}
                    stroke={colors.border}
                    strokeDasharray="2 4"
                  />
                  <Path
                    d={`M${right},${y(setDepthFt)}h-${SHOE_SIZE}l${SHOE_SIZE},-${SHOE_SIZE}z`}
                    fill={colors.text}
                  />
                  <Line
                    x1={right}
                    y1={y(setDepthFt)}
                    x2={right + SHOE_SIZE}
                    y2={labelYs[index]}
                    stroke={colors.border}
                  />
                </G>
              ))}
            </Svg>
            {xTicks.map((tick) => (
              <Text
                key={tick}
                variant="caption"
                align="center"
                style={[styles.tick, { left: x(tick) - LABEL.width / 2 }]}
              >
                {tick}
              </Text>
            ))}
            {yTicks.map((tick) => (
              <Text
                key={tick}
                variant="caption"
                align="right"
                style={[styles.tick, { top: y(tick) - LABEL.height / 2 }]}
              >
                {formatNumber(tick)}
              </Text>
            ))}
            {casings.map(({ string, setDepthFt }, index) => (
              <Text
                key={setDepthFt}
                variant="caption"
                color="text"
                numberOfLines={1}
                style={[styles.shoe, { top: (labelYs[index] ?? 0) - LABEL.height / 2 }]}
              >
                {string}
              </Text>
            ))}
          </>
        )}
      </View>
      <Text variant="caption">
        Across: equivalent mud weight, ppg. Down: true vertical depth, ft. Triangles are casing shoes.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  tick: { position: 'absolute', width: LABEL.width },
  shoe: { position: 'absolute', right: 0, width: MARGIN.right - SHOE_SIZE - 2 },
});
