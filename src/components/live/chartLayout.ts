import { scaleLinear, scaleTime } from 'd3-scale';
import { area } from 'd3-shape';
import type { BandPoint } from '@domain/chart/band';
import type { Sample, TimeRange } from '@domain/chart/series';
import {
  hasChannel,
  readBand,
  readLine,
  readPumpStops,
  type Trace,
  type TraceChannel,
} from '@domain/chart/trace';
import { formatClock } from '@domain/dates';
import { clamp, formatNumber, sum } from '@domain/numbers';
import type { ColorName } from '@/theme';

export const TITLE_HEIGHT = 26;
export const TIME_AXIS_HEIGHT = 24;
const TIME_TICK_SPACING = 100;
const VALUE_TICK_SPACING = 36;
const LEAST_TICK_GAP = 22;
/** The plan's maximum joins the scale only when that does not flatten the trace. */
const LIMIT_IN_VIEW_RATIO = 3;

// ─── What is drawn ───

export interface LineSpec {
  channel: TraceChannel;
  color: ColorName;
  /** Tells the lines of one track apart. */
  name?: string;
  isDashed?: boolean;
}

export interface TrackSpec {
  title: string;
  unit: string;
  lines: LineSpec[];
  /** Its share of the chart's height. */
  weight: number;
  /** The least range of its scale, so that a steady channel's noise does not look like an event. */
  leastRange: number;
  hasBand?: boolean;
  /** Deeper is lower. */
  isDownward?: boolean;
  /** Shown only on a rig with no flow-out meter, where it is how a kick is seen. */
  isStandIn?: boolean;
}

const TRACKS: TrackSpec[] = [
  {
    title: 'Back pressure',
    unit: 'psi',
    lines: [{ channel: 'sbpPsi', color: 'traceBlue' }],
    weight: 3,
    leastRange: 100,
    hasBand: true,
  },
  {
    title: 'Standpipe',
    unit: 'psi',
    lines: [{ channel: 'sppPsi', color: 'tracePurple' }],
    weight: 2,
    leastRange: 200,
    hasBand: true,
  },
  {
    title: 'Flow',
    unit: 'gpm',
    lines: [
      { channel: 'flowInGpm', color: 'traceSlate', name: 'in', isDashed: true },
      { channel: 'flowOutGpm', color: 'traceTeal', name: 'out' },
    ],
    weight: 2.4,
    leastRange: 60,
  },
  {
    title: 'Paddle',
    unit: '%',
    lines: [{ channel: 'flowOutPct', color: 'traceTeal' }],
    weight: 1.3,
    leastRange: 10,
    isStandIn: true,
  },
  {
    title: 'Pits',
    unit: 'bbl',
    lines: [{ channel: 'pitBbl', color: 'traceTeal' }],
    weight: 1.3,
    leastRange: 10,
    isStandIn: true,
  },
  {
    title: 'Hole depth',
    unit: 'ft',
    lines: [{ channel: 'depthFt', color: 'traceSlate' }],
    weight: 1.3,
    leastRange: 10,
    isDownward: true,
  },
];

export function chooseTracks(trace: Trace): TrackSpec[] {
  const hasMeter = hasChannel(trace, 'flowOutGpm');
  return TRACKS.filter(
    ({ isStandIn, lines }) =>
      !isStandIn || (!hasMeter && lines.some(({ channel }) => hasChannel(trace, channel))),
  );
}

// ─── Where it is drawn ───

export interface Tick {
  at: number;
  label: string;
}

export interface TrackLayout {
  spec: TrackSpec;
  top: number;
  height: number;
  toY: (value: number) => number;
  ticks: Tick[];
  lines: (LineSpec & { path: string })[];
  bandPath: string;
  /** The lowest and highest values in view, or null when there are none. */
  extent: [number, number] | null;
  /** Null when the track has no limit, or it lies above the scale. */
  limitY: number | null;
}

export interface ChartLayout {
  width: number;
  height: number;
  toX: (time: number) => number;
  tracks: TrackLayout[];
  timeTicks: Tick[];
  pumpStops: { x: number; width: number }[];
}

export interface ChartFrame {
  range: TimeRange;
  /** Of the plot, without the value labels at its left. */
  width: number;
  height: number;
  maxSbpPsi: number | null;
}

/** Turns a well's trace into paths and ticks. Its cost follows the chart's width, not the readings held. */
export function layOutChart(trace: Trace, frame: ChartFrame): ChartLayout {
  const { range, width, height } = frame;
  const toX = (time: number): number => ((time - range.from) / (range.to - range.from)) * width;
  const specs = chooseTracks(trace);
  const weightPx =
    (height - TIME_AXIS_HEIGHT - specs.length * TITLE_HEIGHT) / sum(specs.map(({ weight }) => weight));

  let bottom = 0;
  const tracks = specs.map((spec) => {
    const top = bottom + TITLE_HEIGHT;
    bottom = top + spec.weight * weightPx;
    return layOutTrack(trace, frame, toX, { spec, top, height: bottom - top });
  });
  const timeTicks = scaleTime([range.from, range.to], [0, width])
    .ticks(Math.max(2, width / TIME_TICK_SPACING))
    .map((date) => ({ at: toX(date.getTime()), label: formatClock(date.getTime()) }));
  const pumpStops = readPumpStops(trace, range, width).map(({ from, to }) => {
    const x = Math.max(0, toX(from));
    return { x, width: Math.max(1, Math.min(width, toX(to)) - x) };
  });
  return { width, height, toX, tracks, timeTicks, pumpStops };
}

function layOutTrack(
  trace: Trace,
  { range, width, maxSbpPsi }: ChartFrame,
  toX: ChartLayout['toX'],
  { spec, top, height }: Pick<TrackLayout, 'spec' | 'top' | 'height'>,
): TrackLayout {
  const runsByLine = spec.lines.map(({ channel }) => readLine(trace, channel, range, width));
  const extent = measureExtent(runsByLine.flat(), range);
  const { channel } = spec.lines[0]!;
  const limit = channel === 'sbpPsi' && extent ? maxSbpPsi : null;

  const tickCount = Math.max(1, Math.round(height / VALUE_TICK_SPACING));
  const scale = scaleLinear(
    chooseDomain(extent ?? [0, 0], spec.leastRange, limit),
    spec.isDownward ? [top, top + height] : [top + height, top],
  );
  const ticks = scale.ticks(scale.ticks(tickCount).length < 2 ? tickCount + 1 : tickCount);
  const isCrowded = ticks.length > 2 && Math.abs(scale(ticks[1]!) - scale(ticks[0]!)) < LEAST_TICK_GAP;
  const shownTicks = ticks.filter((_, index) => !isCrowded || index % 2 === 0);

  // The same as `scale`, without its cost for each of thousands of points.
  const [low, high] = scale.domain() as [number, number];
  const [lowY, highY] = scale.range() as [number, number];
  const toY = (value: number): number =>
    lowY + ((clamp(value, low, high) - low) / (high - low)) * (highY - lowY);
  const drawBand = area<BandPoint | null>()
    .defined((point) => point !== null)
    .x((point) => toX(point!.time))
    .y0((point) => toY(point!.low))
    .y1((point) => toY(point!.high))
    .digits(1);

  return {
    spec,
    top,
    height,
    toY,
    extent,
    ticks: extent ? shownTicks.map((value) => ({ at: scale(value), label: formatNumber(value) })) : [],
    lines: spec.lines.map((lineSpec, index) => ({
      ...lineSpec,
      path: runsByLine[index]!.map((run) => drawRun(run, toX, toY)).join(''),
    })),
    bandPath: (spec.hasBand && extent && drawBand(readBand(trace, channel, range, width))) || '',
    limitY: limit !== null && limit <= scale.domain()[1]! ? scale(limit) : null,
  };
}

/** Points that fall on the one before are left out. A lone sample is closed on itself, which draws a dot. */
function drawRun(run: Sample[], toX: (time: number) => number, toY: (value: number) => number): string {
  const points: string[] = [];
  let [lastX, lastY] = [NaN, NaN];
  for (const { time, value } of run) {
    // Whole and half pixels are much quicker to write than other fractions, and look the same.
    const x = Math.round(toX(time));
    const y = Math.round(toY(value) * 2) / 2;
    if (x !== lastX || y !== lastY) points.push(`${x},${y}`);
    lastX = x;
    lastY = y;
  }
  return `M${points.join('L')}${points.length === 1 ? 'Z' : ''}`;
}

function measureExtent(runs: Sample[][], { from, to }: TimeRange): [number, number] | null {
  let low = Infinity;
  let high = -Infinity;
  for (const run of runs) {
    for (const { time, value } of run) {
      if (time < from || time > to) continue;
      if (value < low) low = value;
      if (value > high) high = value;
    }
  }
  return low <= high ? [low, high] : null;
}

/** Rounded outward in steps, so that the scale holds still while readings wander within one. */
function chooseDomain(
  [low, high]: [number, number],
  leastRange: number,
  limit: number | null,
): [number, number] {
  const top = limit !== null && limit <= high * LIMIT_IN_VIEW_RATIO ? Math.max(high, limit) : high;
  const margin = Math.max((leastRange - (top - low)) / 2, (top - low) * 0.06);
  const bottom = low < 0 ? low - margin : Math.max(0, low - margin);
  const [niceBottom, niceTop] = scaleLinear([bottom, Math.max(top + margin, bottom + leastRange)], [0, 1])
    .nice(10)
    .domain();
  return [niceBottom!, niceTop!];
}
