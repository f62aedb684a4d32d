import moment from 'moment';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { TimeRange } from '@domain/chart/series';
import type { Trace } from '@domain/chart/trace';
import { clamp } from '@domain/numbers';
import { Text, useLayout } from '@/components/ui';
import type { ChartView } from '@/hooks/chartView';
import { useStableHandler } from '@/hooks/stableHandler';
import { makeStyles, radius } from '@/theme';
import {
  chooseTracks,
  layOutChart,
  TIME_AXIS_HEIGHT,
  TITLE_HEIGHT,
  type ChartLayout,
  type TrackLayout,
} from './chartLayout';
import { ChartPlot, type ChartMark } from './ChartPlot';
import { GUTTER_WIDTH, TrackLabels } from './TrackLabels';

const LEAST_TRACK_HEIGHT = 88;
const DRAG_START_PX = 10;
const HOLD_MS = 250;
const GLIDE_MS = 250;
const LEAST_GLIDE_PX = 1.5;
const CURSOR_LABEL_WIDTH = 76;

interface StreamChartProps {
  /** A new object whenever its readings have changed. */
  trace: Trace;
  view: ChartView;
  maxSbpPsi: number | null;
  marks: readonly ChartMark[];
  isStale: boolean;
  /** An empty chart is about to be filled. */
  isLoading: boolean;
}

/** Stacked tracks on one time axis. Drag to pan, pinch to zoom, and tap or hold for values. */
export function StreamChart({
  trace,
  view,
  maxSbpPsi,
  marks,
  isStale,
  isLoading,
}: StreamChartProps): ReactElement {
  const styles = useStyles();
  const { compact } = useLayout();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isDragging, setIsDragging] = useState(false);
  const { cursorTime } = view;
  const width = Math.max(0, size.width - GUTTER_WIDTH);
  const { height } = size;
  const { from, to } = snapToPixels(view.range, width);

  const layout = useMemo(
    () => (width > 0 ? layOutChart(trace, { range: { from, to }, width, height, maxSbpPsi }) : null),
    [trace, from, to, width, height, maxSbpPsi],
  );
  const marksInView = useMemo(
    () => marks.filter(({ time }) => time >= from && time <= to),
    [marks, from, to],
  );
  const glide = useGlide({ from, to }, width, isDragging);

  const fractionAt = (x: number): number => clamp((x - GUTTER_WIDTH) / width, 0, 1);
  const gesture = useGestures({
    point: (x) => view.setCursor(from + fractionAt(x) * (to - from)),
    zoom: (factor, x) => view.zoomBy(factor, fractionAt(x)),
    drag: (byPx) => view.panBy(-byPx / width),
    setIsDragging,
  });

  const cursorX = layout && cursorTime !== null ? layout.toX(cursorTime) : null;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="live-chart"
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[
          styles.chart,
          { minHeight: chooseTracks(trace).length * LEAST_TRACK_HEIGHT + TIME_AXIS_HEIGHT },
        ]}
      >
        <View style={styles.plot}>
          <Animated.View style={[glide, isStale && styles.frozen]}>
            {layout && <ChartPlot layout={layout} marks={marksInView} />}
          </Animated.View>
          {cursorX !== null && (
            <>
              <View style={[styles.cursor, { left: cursorX - 1 }]} />
              <Text
                testID="chart-cursor"
                variant="caption"
                color="onSlate"
                align="center"
                allowFontScaling={false}
                style={[
                  styles.cursorTime,
                  { left: clamp(cursorX - CURSOR_LABEL_WIDTH / 2, 0, width - CURSOR_LABEL_WIDTH) },
                ]}
              >
                {moment(cursorTime).format('HH:mm:ss')}
              </Text>
            </>
          )}
        </View>
        {layout?.tracks.every(({ extent }) => extent === null) && (
          <View style={styles.empty}>
            <Text color="secondary" style={styles.emptyWords}>
              {isLoading ? 'Loading the history…' : 'No readings in this period'}
            </Text>
          </View>
        )}
        {layout?.tracks.map((track, index) => (
          <TrackLabels
            key={track.spec.title}
            track={track}
            trace={trace}
            cursorTime={cursorTime}
            legend={compact ? null : explainShading(track, layout)}
            limitPsi={index === 0 ? maxSbpPsi : null}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface Touches {
  point: (x: number) => void;
  zoom: (factor: number, x: number) => void;
  drag: (byPx: number) => void;
  setIsDragging: (isDragging: boolean) => void;
}

/** Made once, since a new gesture is handed to the native side again. */
function useGestures({ setIsDragging, ...touches }: Touches): ComposedGesture {
  const point = useStableHandler(({ x }: { x: number }) => touches.point(x));
  const zoom = useStableHandler(touches.zoom);
  const drag = useStableHandler(touches.drag);
  return useMemo(
    () =>
      Gesture.Race(
        Gesture.Pinch()
          .withTestId('chart-pinch')
          .runOnJS(true)
          .onChange(({ scaleChange, focalX }) => zoom(1 / scaleChange, focalX)),
        Gesture.Pan()
          .runOnJS(true)
          .maxPointers(1)
          .activateAfterLongPress(HOLD_MS)
          .onStart(point)
          .onUpdate(point),
        Gesture.Pan()
          .runOnJS(true)
          .maxPointers(1)
          .activeOffsetX([-DRAG_START_PX, DRAG_START_PX])
          .failOffsetY([-DRAG_START_PX, DRAG_START_PX])
          .onStart(() => setIsDragging(true))
          .onChange(({ changeX }) => drag(changeX))
          .onFinalize(() => setIsDragging(false)),
        Gesture.Tap().runOnJS(true).onStart(point),
      ),
    [point, zoom, drag, setIsDragging],
  );
}

/** A day's chart moves a pixel every two minutes, and need not be drawn again every second. */
function snapToPixels({ from, to }: TimeRange, width: number): TimeRange {
  const pixelMs = Math.ceil((to - from) / Math.max(1, width));
  const end = Math.ceil(to / pixelMs) * pixelMs;
  return { from: end - (to - from), to: end };
}

function explainShading({ spec, bandPath }: TrackLayout, { pumpStops }: ChartLayout): string | null {
  if (bandPath !== '') return 'blue: normal band';
  return spec.lines[0]?.channel === 'flowInGpm' && pumpStops.length > 0 ? 'grey: pumps off' : null;
}

/** Each step through time is drawn in its new place, then slid there from the old on the UI thread. */
function useGlide({ from, to }: TimeRange, width: number, isDragging: boolean): object {
  const offset = useSharedValue(0);
  const drawn = useRef({ from, to });

  useLayoutEffect(() => {
    const before = drawn.current;
    drawn.current = { from, to };
    const shiftPx = ((to - before.to) / (to - from)) * width;
    const isSameSpan = Math.abs(to - from - (before.to - before.from)) < 1;
    if (isDragging || !isSameSpan || Math.abs(shiftPx) < LEAST_GLIDE_PX || Math.abs(shiftPx) > width) return;
    offset.set(shiftPx);
    offset.set(withTiming(0, { duration: GLIDE_MS }));
  }, [from, to, width, isDragging, offset]);

  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
}

const useStyles = makeStyles((colors) => ({
  chart: { flexGrow: 1 },
  plot: { position: 'absolute', top: 0, bottom: 0, left: GUTTER_WIDTH, right: 0, overflow: 'hidden' },
  empty: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  emptyWords: { backgroundColor: colors.card },
  frozen: { filter: 'grayscale(1)' },
  cursor: {
    position: 'absolute',
    top: TITLE_HEIGHT,
    bottom: TIME_AXIS_HEIGHT,
    width: 2,
    backgroundColor: colors.accent,
  },
  cursorTime: {
    position: 'absolute',
    bottom: 0,
    width: CURSOR_LABEL_WIDTH,
    lineHeight: TIME_AXIS_HEIGHT,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.slate,
  },
}));
