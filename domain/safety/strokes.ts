/** Strokes live in these units whatever the screen, so turning the tablet only rescales them. */
export const PAD_WIDTH = 600;
export const PAD_HEIGHT = 300;
export const PEN_WIDTH = 3.5;

export const MAX_STROKES = 120;
export const MAX_POINTS = 600;

const MIN_INK_LENGTH = 60;
const MIN_INK_SPAN = 40;
const FINEST_STEP = 1.5;

export type Point = [x: number, y: number, elapsedMs: number];
export type Stroke = Point[];

/** The scale at which the pad fills a view of this size without distortion. */
export function fitPad(viewWidth: number, viewHeight: number): number {
  return Math.min(viewWidth / PAD_WIDTH, viewHeight / PAD_HEIGHT);
}

/** A finger that slides off the pad draws along its edge. */
export function toPadPoint(scale: number, viewX: number, viewY: number, elapsedMs: number): Point {
  const clamp = (value: number, max: number): number => Math.min(max, Math.max(0, value));
  return [clamp(viewX / scale, PAD_WIDTH), clamp(viewY / scale, PAD_HEIGHT), Math.max(0, elapsedMs)];
}

/** Taps and dots add no length however many there are, and a wiggle on the spot has no span. */
export function isPadEmpty(strokes: readonly Stroke[]): boolean {
  const lines = strokes.filter((stroke) => measureLength(stroke) > PEN_WIDTH * 2);
  const length = lines.reduce((sum, stroke) => sum + measureLength(stroke), 0);
  return length < MIN_INK_LENGTH || measureSpan(lines.flat()) < MIN_INK_SPAN;
}

/** Whole numbers, thinned only as far as it takes to stay within MAX_POINTS. */
export function compactStrokes(strokes: readonly Stroke[]): Stroke[] {
  const kept = strokes.slice(0, MAX_STROKES);
  for (let step = FINEST_STEP; ; step *= 1.5) {
    const thinned = kept.map((stroke) => thinStroke(stroke, step));
    if (countPoints(thinned) <= MAX_POINTS) {
      return thinned.map((stroke) => stroke.map((point) => point.map(Math.round) as Point));
    }
  }
}

export function isStoredStrokes(value: unknown): value is Stroke[] {
  const isStroke = (stroke: unknown): boolean => Array.isArray(stroke) && stroke.every(isStoredPoint);
  return (
    Array.isArray(value) &&
    value.length <= MAX_STROKES &&
    value.every(isStroke) &&
    countPoints(value) <= MAX_POINTS
  );
}

/** An SVG path that curves through the midpoints, which hides the corners between touch samples. */
export function traceStrokes(strokes: readonly Stroke[]): string {
  return strokes.map(traceStroke).join('');
}

function traceStroke(stroke: Stroke): string {
  const at = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return stroke
    .map(([x, y], index) => {
      const next = stroke[index + 1];
      const start = index === 0 ? `M${at(x, y)}` : '';
      return start + (next ? `Q${at(x, y)} ${at((x + next[0]) / 2, (y + next[1]) / 2)}` : `L${at(x, y)}`);
    })
    .join('');
}

function thinStroke(stroke: Stroke, step: number): Stroke {
  const kept: Stroke = [];
  stroke.forEach((point, index) => {
    const last = kept.at(-1);
    if (!last || index === stroke.length - 1 || measureDistance(last, point) >= step) kept.push(point);
  });
  return kept;
}

function isStoredPoint(point: unknown): boolean {
  return (
    Array.isArray(point) &&
    point.length === 3 &&
    point.every((value) => Number.isSafeInteger(value) && value >= 0) &&
    point[0] <= PAD_WIDTH &&
    point[1] <= PAD_HEIGHT
  );
}

function countPoints(strokes: readonly Stroke[]): number {
  return strokes.reduce((sum, stroke) => sum + stroke.length, 0);
}

function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

function measureLength(stroke: Stroke): number {
  return stroke.reduce((sum, point, index) => sum + measureDistance(stroke[index - 1] ?? point, point), 0);
}

function measureSpan(points: readonly Point[]): number {
  const extent = (axis: 0 | 1): number =>
    points.reduce((max, point) => Math.max(max, point[axis]), -Infinity) -
    points.reduce((min, point) => Math.min(min, point[axis]), Infinity);
  return Math.hypot(extent(0), extent(1));
}
