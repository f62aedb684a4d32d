import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import {
  fitPad,
  MAX_STROKES,
  PAD_HEIGHT,
  PAD_WIDTH,
  PEN_WIDTH,
  type Stroke,
  toPadPoint,
  traceStrokes,
} from '@domain/safety/strokes';
import { makeStyles, radius, useTheme } from '@/theme';

const BASELINE_Y = PAD_HEIGHT * 0.68;
const BASELINE_MARGIN = 36;

interface SignaturePadProps {
  label: string;
  strokes: readonly Stroke[];
  onBegin: () => void;
  onStroke: (stroke: Stroke) => void;
  disabled: boolean;
  /** Takes the height that is left, rather than the height that its width asks for. */
  fill: boolean;
}

export function SignaturePad({
  label,
  strokes,
  onBegin,
  onStroke,
  disabled,
  fill,
}: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);
  // The stroke under the finger is drawn apart, so that a move never redraws the finished ones.
  const [wet, setWet] = useState('');
  const [pen] = useState(createPen);
  const dry = useMemo(() => traceStrokes(strokes), [strokes]);
  const isEnabled = !disabled && strokes.length < MAX_STROKES;

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature-pad')
        .enabled(isEnabled)
        .runOnJS(true)
        // Claiming the touch at once keeps the page from scrolling under the finger.
        .minDistance(0)
        .onBegin(({ x, y }) => {
          onBegin();
          setWet(pen.moveTo(scale, x, y));
        })
        .onUpdate(({ x, y }) => setWet(pen.moveTo(scale, x, y)))
        .onFinalize(() => {
          const stroke = pen.lift();
          if (stroke.length > 0) onStroke(stroke);
          setWet('');
        }),
    [isEnabled, scale, pen, onBegin, onStroke],
  );

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setScale(fitPad(layout.width, layout.height));
  }

  return (
    <View onLayout={measure} style={[styles.room, fill ? styles.fill : styles.shaped]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          testID="signature-pad"
          collapsable={false}
          style={[styles.pad, { width: PAD_WIDTH * scale, height: PAD_HEIGHT * scale }]}
        >
          <Svg style={drawing.layer} width="100%" height="100%" viewBox={`0 0 ${PAD_WIDTH} ${PAD_HEIGHT}`}>
            <Line
              x1={BASELINE_MARGIN}
              x2={PAD_WIDTH - BASELINE_MARGIN}
              y1={BASELINE_Y}
              y2={BASELINE_Y}
              stroke={colors.idle}
              strokeDasharray="4 4"
            />
            <InkPath d={dry} color={colors.traceSlate} />
            <InkPath d={wet} color={colors.traceSlate} />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

export function InkPath({ d, color }: { d: string; color: string }): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface Pen {
  /** Returns the stroke so far as a path. */
  moveTo(scale: number, x: number, y: number): string;
  lift(): Stroke;
}

function createPen(): Pen {
  const stroke: Stroke = [];
  let firstTouchAt: number | null = null;
  return {
    moveTo(scale, x, y) {
      firstTouchAt ??= Date.now();
      stroke.push(toPadPoint(scale, x, y, Date.now() - firstTouchAt));
      return traceStrokes([stroke]);
    },
    lift: () => stroke.splice(0),
  };
}

const drawing = StyleSheet.create({ layer: { pointerEvents: 'none' } });

const useStyles = makeStyles((colors) => ({
  room: { alignItems: 'center', justifyContent: 'center' },
  fill: { flexGrow: 1, minHeight: 200 },
  shaped: { width: '100%', aspectRatio: PAD_WIDTH / PAD_HEIGHT },
  pad: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
