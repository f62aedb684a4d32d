import { measureNetGpm, type FlowBalance } from './balance';
import { findBaseline, summarizeStops } from './flowBack';
import type { WellMemory } from './memory';
import { choosePaddle } from './paddle';
import { findNeededPsi } from './pressureRules';
import { GALLONS_PER_BBL, type Finding, type Rule } from './rules';
import type { WellView } from './setup';

/** A baseline is offered for acceptance once recent stops exceed it by this share and volume. */
const PROPOSE_SHARE = 0.1;
const PROPOSE_BBL = 0.3;

export interface Detection {
  rule: Rule;
  isActive: boolean;
  /** What it works from, or what it lacks. */
  note: string;
}

/** What the rules are doing for a well right now. Plain JSON. */
export interface DetectionStatus {
  time: number;
  pumps: 'steady' | 'changing' | 'stopped' | 'unknown';
  pumpsChangedAt: number | null;
  /** Unexplained volume in the present excursion; negative for losses. */
  balanceBbl: number | null;
  /** Flow out less flow in, before any meter zero. */
  netGpm: number | null;
  /** What a stop from the full rate normally returns. */
  baselineBbl: number | null;
  /** What recent stops returned, when that is more and waits for an operator. */
  proposedBbl: number | null;
  stopCount: number;
  detections: Detection[];
}

function listDetections(well: WellView): Detection[] {
  const { signals, setup, pumps } = well;
  const hasSbp = signals.sbpPsi.value !== null;
  const hasMeters = measureNetGpm(well, 'raw') !== null;
  const hasPaddle = choosePaddle(signals).value !== null && pumps.source !== 'paddle';
  const noSbp = !hasSbp && 'Needs back pressure';
  const noPlan = !setup.limits && 'Needs an approved plan';
  const noReturns = !hasMeters && !hasPaddle && 'Needs flow out or a paddle, and the pump rate';
  const returns = hasMeters ? 'From the flow meters' : 'From the paddle';
  const hasSetpoint = setup.setpointPsi !== null;
  const rows: [Rule, note: string, lack: string | false][] = [
    ['influx', returns, noReturns],
    ['loss', returns, noReturns],
    ['flowGain', 'Over 10 gpm for 30 s', !hasMeters && 'Needs flow in and flow out'],
    ['pitGain', 'From the pit volume', signals.pitBbl.value === null && 'Needs the pit volume'],
    ['highBackPressure', "Against the plan's maximum", noPlan || noSbp],
    [
      'lowBackPressure',
      "Against the plan's pore pressure",
      noPlan || noSbp || (findNeededPsi(well) === null && 'Needs mud weight, vertical depth and friction'),
    ],
    [
      'chokeResponse',
      hasSetpoint ? "Against the PLC's setpoint" : "From the choke's travel",
      hasSetpoint ? noSbp : signals.chokePct.value === null && 'Needs a PLC or the choke position',
    ],
    ['anomaly', 'Score above 3 for 15 s', !hasSbp && signals.sppPsi.value === null && 'Needs a pressure'],
    ['sensor', 'Frozen, missing or copied values', false],
    ['lostFeed', 'No readings for 30 s', false],
  ];
  return rows.map(([rule, note, lack]) => ({ rule, isActive: !lack, note: lack || note }));
}

function describePumps({ pumps }: WellView): DetectionStatus['pumps'] {
  if (pumps.source === null) return 'unknown';
  if (!pumps.isRunning) return 'stopped';
  return pumps.isSettled ? 'steady' : 'changing';
}

export function buildStatus(
  well: WellView,
  memory: WellMemory,
  balance: FlowBalance,
  paddleFinding: Finding | null,
): DetectionStatus {
  const { pumps } = well;
  const netGpm = measureNetGpm(well, 'value');
  const history = netGpm === null ? memory.pitStops : memory.meterStops;
  const toBbl = (flowBack: { galPerGpm: number } | null): number | null =>
    flowBack && (flowBack.galPerGpm * pumps.fullGpm) / GALLONS_PER_BBL;
  const baselineBbl = toBbl(findBaseline(history));
  const recentBbl = toBbl(summarizeStops(history)) ?? 0;
  const isHigher = baselineBbl !== null && recentBbl > baselineBbl * (1 + PROPOSE_SHARE) + PROPOSE_BBL;
  const meteredBbl = (balance.gain.totalGal - balance.loss.totalGal) / GALLONS_PER_BBL;
  return {
    time: well.signals.time,
    pumps: describePumps(well),
    pumpsChangedAt: Number.isFinite(pumps.steppedAt) ? pumps.steppedAt : null,
    balanceBbl: netGpm === null ? (paddleFinding?.volumeBbl ?? null) : meteredBbl,
    netGpm,
    baselineBbl,
    proposedBbl: isHigher ? recentBbl : null,
    stopCount: history.stops.length,
    detections: listDetections(well),
  };
}
