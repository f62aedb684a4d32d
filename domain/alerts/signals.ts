import { SECOND_MS } from '../dates';
import { CHANNELS, type Channel, type Reading } from '../readings';
import { smooth } from './filters';

/** Two periods of the slowest feed. A value older than this is gone, and so is a longer interval. */
export const HOLD_MS = 65 * SECOND_MS;
const NOISE_SAMPLES = 40;
/** The mean size of white noise's second difference, in deviations. */
const SECOND_DIFFERENCE_SCALE = 1.95;

/** One channel as the rules see it, whichever rows it arrives on. */
export interface Signal {
  /** The latest value, or null once it is too old. */
  raw: number | null;
  /** The median of the last three, which no single wild value can move. */
  value: number | null;
  /** Whether the present row carried it. */
  isNew: boolean;
  time: number;
  /** The usual time between its values. */
  periodMs: number;
  count: number;
  /** Its standard deviation from one value to the next. */
  noise: number;
  previous: number;
}

export interface Signals extends Record<Channel, Signal> {
  time: number;
  /** Since the previous row; 0 after a gap, across which nothing is added up. */
  seconds: number;
  isAfterGap: boolean;
}

export function createSignals(): Signals {
  const blank = {
    raw: null,
    value: null,
    isNew: false,
    time: 0,
    periodMs: 0,
    count: 0,
    noise: 0,
    previous: 0,
  };
  const channels = Object.fromEntries(CHANNELS.map((channel) => [channel, { ...blank }]));
  return { ...(channels as Record<Channel, Signal>), time: -Infinity, seconds: 0, isAfterGap: true };
}

function takeValue(signal: Signal, time: number, value: number): void {
  const isContinued = signal.raw !== null && time - signal.time <= HOLD_MS;
  const last = isContinued ? (signal.raw ?? value) : value;
  const beforeLast = isContinued ? signal.previous : value;
  if (signal.count > 0) {
    const sinceMs = time - signal.time;
    signal.periodMs = smooth(
      signal.periodMs,
      Math.min(sinceMs, 4 * (signal.periodMs || sinceMs)),
      signal.count,
      8,
    );
  }
  signal.count++;
  // A second difference ignores ramps, and the cap keeps a real step from passing as noise.
  const jitter = Math.abs(value - 2 * last + beforeLast) / SECOND_DIFFERENCE_SCALE;
  const cap = signal.count > NOISE_SAMPLES ? 4 * signal.noise + Math.abs(value) / 1000 : Math.abs(value) / 4;
  signal.noise = smooth(signal.noise, Math.min(jitter, cap), signal.count, NOISE_SAMPLES);
  signal.value = Math.max(Math.min(value, last), Math.min(Math.max(value, last), beforeLast));
  signal.previous = last;
  signal.raw = value;
  signal.time = time;
}

function updateSignal(signal: Signal, time: number, value: number | null): void {
  signal.isNew = value !== null && (time > signal.time || signal.count === 0);
  if (value !== null && signal.isNew) takeValue(signal, time, value);
  else if (time - signal.time > HOLD_MS) signal.raw = signal.value = null;
}

export function updateSignals(signals: Signals, reading: Reading): void {
  const { time } = reading;
  // A store may fill in a row's cells after later rows have come. They count, but the clock stays.
  const stepMs = Math.max(0, time - signals.time);
  signals.isAfterGap = stepMs > HOLD_MS;
  signals.seconds = signals.isAfterGap ? 0 : stepMs / SECOND_MS;
  signals.time = Math.max(time, signals.time);
  // Spelled out, because a loop over the channels' names takes an eighth of the engine's time.
  updateSignal(signals.depthFt, time, reading.depthFt);
  updateSignal(signals.sppPsi, time, reading.sppPsi);
  updateSignal(signals.sbpPsi, time, reading.sbpPsi);
  updateSignal(signals.flowInGpm, time, reading.flowInGpm);
  updateSignal(signals.flowOutGpm, time, reading.flowOutGpm);
  updateSignal(signals.chokePct, time, reading.chokePct);
  updateSignal(signals.bitDepthFt, time, reading.bitDepthFt);
  updateSignal(signals.tvdFt, time, reading.tvdFt);
  updateSignal(signals.mudWeightPpg, time, reading.mudWeightPpg);
  updateSignal(signals.pitBbl, time, reading.pitBbl);
  updateSignal(signals.flowOutPct, time, reading.flowOutPct);
  updateSignal(signals.auxFlowGpm, time, reading.auxFlowGpm);
}

/** The last value ever seen of a slow channel, such as depth or mud weight. An unplugged one reads 0. */
export function readSlow(signal: Signal): number | null {
  const value = signal.value ?? signal.previous;
  return value > 0 ? value : null;
}
