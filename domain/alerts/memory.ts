import { MINUTE_MS } from '../dates';
import { lag } from './filters';
import { NO_STOPS, summarizeStops, type StopHistory } from './flowBack';
import { NO_BIAS, type MeterBias } from './meterBias';
import type { WellView } from './setup';
import { readSlow } from './signals';

const MUD_CHANGE_PPG = 0.3;
const MUD_LAG_SECONDS = 300;
const FLOW_BACK_MS = 5 * MINUTE_MS;

/** What the rules have learned about one well. Plain JSON, which the server keeps across restarts. */
export interface WellMemory {
  bias: MeterBias;
  meterStops: StopHistory;
  pitStops: StopHistory;
  /** The mud and the hole section in which those stops were seen. */
  mudWeightPpg: number | null;
  section: number | null;
  /** The lowest that the paddle has read, once a stop has shown it at rest. */
  paddleZero: number | null;
}

export function createMemory(): WellMemory {
  return {
    bias: NO_BIAS,
    meterStops: NO_STOPS,
    pitStops: NO_STOPS,
    mudWeightPpg: null,
    section: null,
    paddleZero: null,
  };
}

/** An operator vouches that the recent stops were normal. */
export function acceptRecentStops(memory: WellMemory): void {
  const accept = (history: StopHistory): StopHistory => ({ ...history, accepted: summarizeStops(history) });
  memory.meterStops = accept(memory.meterStops);
  memory.pitStops = accept(memory.pitStops);
}

/** Forgets the stops when the mud weight or the hole section changes, since flow-back changes with them. */
export function createContextWatch(memory: WellMemory): (well: WellView) => void {
  let mudPpg: number | null = null;

  return ({ signals, pumps, setup }) => {
    const measuredPpg = readSlow(signals.mudWeightPpg) ?? setup.inputs.mudWeightPpg;
    if (measuredPpg !== null)
      mudPpg = lag(mudPpg ?? measuredPpg, measuredPpg, signals.seconds, MUD_LAG_SECONDS);
    const depthFt = readSlow(signals.depthFt);
    const section =
      depthFt === null
        ? memory.section
        : setup.sectionTopsFt.reduce((n, topFt) => n + Number(topFt <= depthFt), 0);

    memory.mudWeightPpg ??= mudPpg;
    memory.section ??= section;
    const isNewMud =
      Math.abs((mudPpg ?? 0) - (memory.mudWeightPpg ?? 0)) >= MUD_CHANGE_PPG && mudPpg !== null;
    if (!isNewMud && section === memory.section) return;
    // Flow-back that is under way has only the old baseline to explain it.
    if (signals.time - pumps.slowedAt < FLOW_BACK_MS) return;
    Object.assign(memory, { meterStops: NO_STOPS, pitStops: NO_STOPS, mudWeightPpg: mudPpg, section });
  };
}
