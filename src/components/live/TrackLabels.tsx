import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findNearest } from '@domain/chart/series';
import type { Trace } from '@domain/chart/trace';
import { formatNumber, NO_VALUE } from '@domain/numbers';
import { Text } from '@/components/ui';
import { space, useTheme } from '@/theme';
import { TITLE_HEIGHT, type Tick, type TrackLayout, type TrackSpec } from './chartLayout';

export const GUTTER_WIDTH = 52;
const LINE_HEIGHT = 18;
/** A title hides the marks that run behind it, but not a line at the very edge of a track. */
const TITLE_INSET = 2;
/** The chart's rows have fixed heights, so its type can grow only a little. */
const MAX_FONT_SCALE = 1.2;

interface TrackLabelsProps {
  track: TrackLayout;
  trace: Trace;
  cursorTime: number | null;
  /** Said after the title where there is room. */
  legend: string | null;
  limitPsi: number | null;
}

/** A track's title and scale, and its values at the cursor or else its range in view. */
export function TrackLabels({ track, trace, cursorTime, legend, limitPsi }: TrackLabelsProps): ReactElement {
  const { spec, top, ticks, extent, limitY } = track;

  function describeValues(): string {
    if (cursorTime === null) {
      return extent ? `low ${formatNumber(extent[0], 1)} · high ${formatNumber(extent[1], 1)}` : NO_VALUE;
    }
    const values = spec.lines.map((line) => {
      const value = formatNumber(findNearest(trace.series[line.channel], cursorTime)?.value, 1);
      return line.name ? `${line.name} ${value}` : value;
    });
    return `${values.join(' · ')} ${spec.unit}`;
  }

  return (
    <>
      <TrackHeading {...{ spec, top, legend }} values={describeValues()} isPointed={cursorTime !== null} />
      {ticks.map(({ at, label }) => (
        <ValueLabel key={at} at={at} label={label} />
      ))}
      {limitPsi !== null && extent && (
        <Text
          color="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.small, styles.limit, { top: limitY ?? top }]}
        >
          {`plan max ${formatNumber(limitPsi)}${limitY === null ? ' ↑' : ''}`}
        </Text>
      )}
    </>
  );
}

interface TrackTitleProps {
  spec: TrackSpec;
  legend: string | null;
}

interface TrackHeadingProps extends TrackTitleProps {
  top: number;
  values: string;
  isPointed: boolean;
}

const TrackHeading = memo(function TrackHeading({
  spec,
  top,
  legend,
  values,
  isPointed,
}: TrackHeadingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      testID={`track-${spec.lines[0]?.channel}`}
      accessible
      style={[styles.title, { top: top - TITLE_HEIGHT + TITLE_INSET, backgroundColor: colors.card }]}
    >
      <TrackTitle spec={spec} legend={legend} />
      <Text
        color={isPointed ? 'text' : 'secondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.small, styles.values, isPointed && styles.strong]}
      >
        {values}
      </Text>
    </View>
  );
});

function TrackTitle({ spec, legend }: TrackTitleProps): ReactElement {
  return (
    <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.small, styles.strong]}>
      {spec.title}, {spec.unit}
      {spec.lines.map(({ name, color, isDashed }) => (
        <Fragment key={color}>
          {name !== undefined && (
            <Text color={color} style={[styles.small, styles.strong]}>
              {` ${isDashed ? '╌' : '━'} ${name}`}
            </Text>
          )}
        </Fragment>
      ))}
      {legend !== null && (
        <Text color="secondary" style={[styles.small, styles.plain]}>{` · ${legend}`}</Text>
      )}
    </Text>
  );
}

const ValueLabel = memo(function ValueLabel({ at, label }: Tick): ReactElement {
  return (
    <Text
      aria-hidden
      color="secondary"
      align="right"
      allowFontScaling={false}
      style={[styles.small, styles.tick, { top: at - LINE_HEIGHT / 2 }]}
    >
      {label}
    </Text>
  );
});

const styles = StyleSheet.create({
  title: {
    position: 'absolute',
    left: GUTTER_WIDTH,
    right: 0,
    height: TITLE_HEIGHT - 2 * TITLE_INSET,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  small: { fontSize: 13, lineHeight: LINE_HEIGHT },
  strong: { fontWeight: '700' },
  plain: { fontWeight: '400' },
  values: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  tick: { position: 'absolute', left: 0, width: GUTTER_WIDTH - 6 },
  limit: { position: 'absolute', left: GUTTER_WIDTH + space.xs },
});
