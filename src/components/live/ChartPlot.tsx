import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { TONES, useTheme, type Tone } from '@/theme';
import { TIME_AXIS_HEIGHT, TITLE_HEIGHT, type ChartLayout, type Tick, type TrackLayout } from './chartLayout';

const TIME_LABEL_WIDTH = 48;
/** A steady channel's band is narrower than its line, and shows only by this edge. */
const BAND_EDGE_WIDTH = 6;
const MARK_SIZE = 6;

/** In a long view, a reading leaves most paths as they were. */
const KeptPath = memo(Path);

/** An alert, or with a setpoint, a choke command. */
export interface ChartMark {
  id: string;
  time: number;
  describe: () => string;
  tone: Tone;
  setpointPsi?: number;
  /** A command that the PLC did not ack. */
  isHollow?: boolean;
}

interface ChartPlotProps {
  layout: ChartLayout;
  marks: readonly ChartMark[];
}

/** Everything that moves with time. */
export const ChartPlot = memo(function ChartPlot({ layout, marks }: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const { width, height, toX, tracks, timeTicks, pumpStops } = layout;
  const bottom = height - TIME_AXIS_HEIGHT;
  const backPressure = tracks[0]!;

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {tracks.map((track) => (
          <Fragment key={track.spec.title}>
            {pumpStops.length > 0 && <KeptPath d={drawColumns(pumpStops, track)} fill={colors.muted} />}
            <Track track={track} width={width} />
          </Fragment>
        ))}
        {marks.map(({ id, time, tone, setpointPsi, isHollow }) => {
          const x = toX(time);
          const color = colors[tone === 'warning' ? 'warningText' : TONES[tone].line];
          return setpointPsi === undefined ? (
            <G key={id} testID="chart-alert">
              <Line x1={x} x2={x} y1={TITLE_HEIGHT} y2={bottom} stroke={color} strokeWidth={1.5} />
              <KeptPath d={drawFlag(x, TITLE_HEIGHT, tone)} fill={color} />
            </G>
          ) : (
            <KeptPath
              key={id}
              testID="chart-command"
              d={drawDiamond(x, backPressure.toY(setpointPsi))}
              fill={isHollow ? colors.card : color}
              stroke={color}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
      {timeTicks.map(
        ({ at, label }) =>
          at > TIME_LABEL_WIDTH / 3 &&
          at < width - TIME_LABEL_WIDTH / 3 && <TimeLabel key={at} at={at} label={label} top={bottom + 4} />,
      )}
    </View>
  );
});

const TimeLabel = memo(function TimeLabel({ at, label, top }: Tick & { top: number }): ReactElement {
  return (
    <Text
      variant="caption"
      align="center"
      style={[styles.label, { left: at - TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH, top }]}
    >
      {label}
    </Text>
  );
});

function Track({ track, width }: { track: TrackLayout; width: number }): ReactElement {
  const { colors } = useTheme();
  const { top, height, ticks, bandPath, lines, limitY } = track;
  const rules = [...ticks.map(({ at }) => at), top + height].map((y) => `M0,${y}H${width}`).join('');
  return (
    <>
      {bandPath !== '' && (
        <KeptPath
          testID="chart-band"
          d={bandPath}
          fill={colors.band}
          stroke={colors.band}
          strokeWidth={BAND_EDGE_WIDTH}
          strokeLinejoin="round"
        />
      )}
      <KeptPath d={rules} stroke={colors.divider} />
      {limitY !== null && (
        <Line
          testID="chart-limit"
          x1={0}
          x2={width}
          y1={limitY}
          y2={limitY}
          stroke={colors.secondary}
          strokeDasharray="6 4"
        />
      )}
      {/* The dashed line goes on top, where the solid one cannot hide it. */}
      {[...lines]
        .reverse()
        .map(
          ({ channel, path, color, isDashed }) =>
            path !== '' && (
              <KeptPath
                key={channel}
                testID={`chart-line-${channel}`}
                d={path}
                fill="none"
                stroke={colors[color]}
                strokeWidth={2}
                strokeLinejoin="round"
                strokeLinecap="round"
                strokeDasharray={isDashed ? '4 5' : undefined}
              />
            ),
        )}
    </>
  );
}

function drawColumns(columns: ChartLayout['pumpStops'], { top, height }: TrackLayout): string {
  return columns.map(({ x, width }) => `M${x},${top}h${width}v${height}h${-width}z`).join('');
}

/** A square for a critical alert and a triangle for a warning, so that colour is not the only sign. */
function drawFlag(x: number, y: number, tone: Tone): string {
  return tone === 'critical'
    ? `M${x - 5},${y}h10v10h-10z`
    : `M${x - MARK_SIZE},${y}h${2 * MARK_SIZE}l${-MARK_SIZE},10z`;
}

function drawDiamond(x: number, y: number): string {
  return `M${x},${y - MARK_SIZE}L${x + MARK_SIZE},${y}L${x},${y + MARK_SIZE}L${x - MARK_SIZE},${y}z`;
}

const styles = StyleSheet.create({ label: { position: 'absolute', fontSize: 13 } });
