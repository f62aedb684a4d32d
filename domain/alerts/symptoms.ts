// What moved around an alert, as a doctor would note it before thinking of causes.
import { median, medianAbsoluteDeviation } from 'simple-statistics';
import { MINUTE_MS, SECOND_MS } from '../dates';
import { formatNumber } from '../numbers';
import type { Channel, Reading } from '../readings';
import type { Alert } from '../records/alerts';
import { createAlertEngine } from './engine';
import { describeDoubt } from './sensors';
import { chooseAuxGpm } from './setup';

export const LOOK_BACK_MS = 15 * MINUTE_MS;
export const LOOK_AHEAD_MS = MINUTE_MS;
/** What leads up to an alert is already abnormal, so it is left out of "before". */
const ONSET_MS = 2 * MINUTE_MS;
const LATEST_MS = 20 * SECOND_MS;
/** A gap between the meters that is at least this old may be their own. */
const STANDING_MS = 5 * MINUTE_MS;

export type Move = 'up' | 'down' | 'level';
export type Symptom =
  | 'pumps'
  /** Flow out less flow in, or else the paddle. */
  | 'returns'
  | 'pits'
  | 'backPressure'
  /** Standpipe less back pressure, at one pump rate. */
  | 'friction'
  /** How far the choke must open to pass one flow at one pressure. */
  | 'chokeDrag'
  | 'sensorDoubt';

export interface Symptoms {
  /** A symptom that the rig's channels cannot show is absent. */
  moves: Partial<Record<Symptom, Move>>;
  sentences: string[];
}

export type Subject = Pick<Alert, 'rule' | 'time' | 'severity'>;

/** What the readings around an alert do not show. */
export interface Circumstances {
  auxFlowGpm: number;
  /** The message of a sensor alert that stood at the time, whose cause may be older than the readings. */
  standingDoubt: string | null;
}

type Levels = (channel: Channel) => number | null;

function measureLevels(readings: readonly Reading[], from: number, to: number): Levels {
  const rows = readings.filter(({ time }) => time >= from && time <= to);
  return (channel) => {
    const values = rows.flatMap((row) => row[channel] ?? []);
    return values.length > 0 ? median(values) : null;
  };
}

function judgeMove(change: number, least: number): Move {
  if (Math.abs(change) <= least) return 'level';
  return change > 0 ? 'up' : 'down';
}

function measureNet(level: Levels, typedAuxGpm: number): number | null {
  const [outGpm, inGpm] = [level('flowOutGpm'), level('flowInGpm')];
  if (outGpm === null || inGpm === null) return null;
  return outGpm - inGpm - chooseAuxGpm(level('auxFlowGpm'), typedAuxGpm);
}

function measureFriction(level: Levels): number | null {
  const sppPsi = level('sppPsi');
  return sppPsi === null ? null : sppPsi - (level('sbpPsi') ?? 0);
}

function measureChokeDrag(level: Levels): number | null {
  const [openPct, psi, gpm] = [level('chokePct'), level('sbpPsi'), level('flowOutGpm') ?? level('flowInGpm')];
  if (openPct === null || psi === null || gpm === null || psi < 20 || gpm < 50) return null;
  return (openPct * Math.sqrt(psi)) / gpm;
}

/** `readings` run from LOOK_BACK_MS before the alert to at most LOOK_AHEAD_MS after it. */
export function findSymptoms(
  readings: readonly Reading[],
  alert: Subject,
  { auxFlowGpm, standingDoubt }: Circumstances,
): Symptoms {
  const alertTime = alert.time;
  const isCritical = alert.severity === 'critical';
  const { moves, sentences }: Symptoms = { moves: {}, sentences: [] };
  const first = readings[0]?.time ?? alertTime;
  const last = readings[readings.length - 1]?.time ?? alertTime;
  const onset = Math.max(alertTime - ONSET_MS, (first + alertTime) / 2);
  const before = measureLevels(readings, first, onset);
  const after = measureLevels(readings, last - LATEST_MS, last);

  /** Notes a change of more than `least`, and of more than `share` of the earlier level. */
  function compare(
    symptom: Symptom | null,
    measure: (level: Levels) => number | null,
    least: number,
    share: number,
    label?: string,
    unit = '',
  ): void {
    const [from, to] = [measure(before), measure(after)];
    if (from === null || to === null) return;
    const move = judgeMove(to - from, Math.max(least, share * from));
    if (symptom) moves[symptom] = move;
    if (move === 'level' || !label) return;
    const write = (value: number): string => formatNumber(value, unit === ' bbl' ? 1 : 0);
    sentences.push(`${label} ${move === 'up' ? 'rose' : 'fell'} from ${write(from)} to ${write(to)}${unit}.`);
  }

  const engine = createAlertEngine();
  for (const reading of readings) engine.prime(reading);
  const doubts = engine.getDoubts();
  const doubtSentences = doubts.length > 0 || !standingDoubt ? doubts.map(describeDoubt) : [standingDoubt];
  moves.sensorDoubt = doubtSentences.length > 0 ? 'up' : 'level';
  // A doubtful meter must not argue against an influx.
  const trustsMeter = !doubts.some(({ channel }) => channel === 'flowOutGpm');

  compare('pumps', (level) => level('flowInGpm'), 10, 0.03, 'The pump rate', ' gpm');
  const { pumps, pumpsChangedAt } = engine.getStatus();
  // Without flow in, only the engine can tell a pump change from a change in the well.
  const isSteady = moves.pumps ? moves.pumps === 'level' : (pumpsChangedAt ?? first) <= (first + onset) / 2;
  if (!moves.pumps && !isSteady && pumps === 'stopped') {
    moves.pumps = 'down';
    sentences.push('The pumps seem to have stopped.');
  }

  const netGpm = measureNet(after, auxFlowGpm);
  if (netGpm !== null) {
    const leastGpm = Math.max(3, 0.007 * (after('flowInGpm') ?? 0));
    const move = judgeMove(netGpm, leastGpm);
    if (trustsMeter) moves.returns = move;
    const gap = `${formatNumber(Math.abs(netGpm))} gpm ${netGpm > 0 ? 'above' : 'below'}`;
    sentences.push(`Flow out ${move === 'level' ? 'read about the same as' : `read ${gap}`} flow in.`);
    const firstGpm = measureNet(measureLevels(readings, first, first + MINUTE_MS), auxFlowGpm) ?? 0;
    const isStanding = Math.abs(netGpm - firstGpm) < leastGpm / 2 && alertTime - first >= STANDING_MS;
    if (move !== 'level' && isStanding) {
      const minutes = formatNumber((last - first) / MINUTE_MS);
      sentences.push(`The gap was the same ${minutes} minutes earlier, so a meter offset is possible.`);
    }
  }
  if (!moves.returns && isSteady) {
    const earlierPcts = readings.flatMap(({ time, flowOutPct }) => (time <= onset ? (flowOutPct ?? []) : []));
    const noisePct = earlierPcts.length > 0 ? medianAbsoluteDeviation(earlierPcts) : 0;
    compare('returns', (level) => level('flowOutPct'), Math.max(1, 2 * noisePct), 0.07, 'The paddle', '%');
    // A paddle is too coarse to show that a small influx is not there.
    if (moves.returns !== 'up' && isCritical) delete moves.returns;
  }
  // These rules add up the returns over time, and see more than two levels can.
  if (alert.rule === 'influx' || (alert.rule === 'flowGain' && isCritical)) moves.returns = 'up';
  if (alert.rule === 'loss') moves.returns = 'down';
  compare('pits', (level) => level('pitBbl'), 0.5, 0, 'The pit volume', ' bbl');
  compare(isSteady ? 'backPressure' : null, (level) => level('sbpPsi'), 15, 0.04, 'Back pressure', ' psi');
  compare(null, (level) => level('sppPsi'), 40, 0.02, 'Standpipe pressure', ' psi');
  compare(null, (level) => level('chokePct'), 2, 0, 'The choke opening', '%');
  if (isSteady) compare('friction', measureFriction, 40, 0.03);
  if (isSteady && trustsMeter) compare('chokeDrag', measureChokeDrag, 0, 0.15);

  return { moves, sentences: [...sentences, ...doubtSentences] };
}
