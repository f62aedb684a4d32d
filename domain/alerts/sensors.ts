import { MINUTE_MS } from '../dates';
import { CHANNEL_INFO, type Channel } from '../readings';
import { measureNetGpm } from './balance';
import { createTimer, smooth } from './filters';
import type { WellView } from './setup';

const WATCHED = ['flowOutGpm', 'flowInGpm', 'sbpPsi', 'sppPsi', 'flowOutPct', 'pitBbl'] as const;
/** Flow in is counted from strokes and the pits are coarse, so both may rightly stand still. */
const ALWAYS_MOVING: readonly Channel[] = ['flowOutGpm', 'sbpPsi', 'sppPsi', 'flowOutPct'];
const MIN_VALUES = 10;
const MISSING_MS = MINUTE_MS;
const FROZEN_MS = 2 * MINUTE_MS;
const COPYING_MS = MINUTE_MS;
/** A sensor that changed on this share of its rows does not repeat itself by chance. */
const LIVELY_SHARE = 0.8;
const LARGE_PUMP_CHANGE = 0.3;
/** Flow out must move by the first within the time, once flow in has moved by the second. */
const FOLLOWED_GPM = 25;
const LEAD_GPM = 100;
const FOLLOW_MS = MINUTE_MS;

const FAULT_WORDS = {
  missing: 'has stopped arriving.',
  frozen: 'is frozen at one value.',
  copying: 'is an exact copy of flow in.',
  unmoved: 'does not follow the pumps: either there are no returns, or the meter is bypassed or faulty.',
};

export interface SensorDoubt {
  channel: Channel;
  fault: keyof typeof FAULT_WORDS;
}

export function describeDoubt({ channel, fault }: SensorDoubt): string {
  return `${CHANNEL_INFO[channel].label} ${FAULT_WORDS[fault]}`;
}

function createChannelWatch(channel: Channel): (well: WellView) => SensorDoubt | null {
  const missing: SensorDoubt = { channel, fault: 'missing' };
  const frozen: SensorDoubt = { channel, fault: 'frozen' };
  const canFreeze = ALWAYS_MOVING.includes(channel);
  let liveliness = 0;
  let runs = 0;
  let repeats = 0;
  let stillMs = 0;
  let movedAtGpm = 0;
  let silentMs = 0;

  return ({ signals, pumps }) => {
    const { isNew, raw, previous, count, periodMs } = signals[channel];
    // Time is counted only while other rows arrive: a silent feed is another rule's business.
    const stepMs = signals.seconds * 1000;
    silentMs = isNew ? 0 : silentMs + stepMs;
    if (count >= MIN_VALUES && silentMs > Math.max(MISSING_MS, 4 * periodMs)) return missing;
    if (!canFreeze) return null;

    if (count === 1 || (isNew && raw !== previous)) {
      liveliness = smooth(liveliness, repeats === 0 ? 1 : 0, ++runs, MIN_VALUES);
      repeats = stillMs = 0;
      movedAtGpm = pumps.gpm;
    } else if (pumps.isRunning) {
      repeats += Number(isNew);
      stillMs += stepMs;
    }
    // An open choke really does read zero, and so do returns when trapped pressure passes for pumping.
    const isTrueZero = raw === 0 && (channel === 'sbpPsi' || pumps.source !== 'flow');
    if (stillMs < FROZEN_MS || repeats < MIN_VALUES || isTrueZero) return null;
    const ignoredPumps =
      channel !== 'sbpPsi' && Math.abs(pumps.gpm - movedAtGpm) > LARGE_PUMP_CHANGE * pumps.fullGpm;
    return ignoredPumps || (runs >= MIN_VALUES && liveliness > LIVELY_SHARE) ? frozen : null;
  };
}

function createCopyWatch(): (well: WellView) => SensorDoubt | null {
  const copying: SensorDoubt = { channel: 'flowOutGpm', fault: 'copying' };
  const equalFor = createTimer();
  let changes = 0;

  return ({ signals: { time, flowInGpm, flowOutGpm } }) => {
    if (flowOutGpm.isNew) {
      const isEqual = flowOutGpm.raw === flowInGpm.raw;
      // Two steady meters can agree, but not through one change after another.
      changes = isEqual ? changes + Number(flowOutGpm.raw !== flowOutGpm.previous) : 0;
    }
    return equalFor(time, changes > 0) >= COPYING_MS && changes >= 4 ? copying : null;
  };
}

/** The doubt outlasts the pumping that showed it, since such a meter is no better with the pumps off. */
function createFollowWatch(): (well: WellView) => SensorDoubt | null {
  const unmoved: SensorDoubt = { channel: 'flowOutGpm', fault: 'unmoved' };
  const ledFor = createTimer();
  let from: { inGpm: number; outGpm: number } | null = null;
  let isUnmoved = false;

  return (well) => {
    const outGpm = well.signals.flowOutGpm.value;
    const netGpm = measureNetGpm(well, 'value');
    if (outGpm === null || netGpm === null) return null;
    const inGpm = outGpm - netGpm;
    if (!from || Math.abs(outGpm - from.outGpm) > FOLLOWED_GPM) {
      from = { inGpm, outGpm };
      isUnmoved = false;
    }
    if (ledFor(well.signals.time, Math.abs(inGpm - from.inGpm) > LEAD_GPM) >= FOLLOW_MS) isUnmoved = true;
    return isUnmoved ? unmoved : null;
  };
}

/** Returns the sensors that are in doubt. No other rule is held back by them. */
export function createSensorWatch(): (well: WellView) => SensorDoubt[] {
  const watches = [createCopyWatch(), createFollowWatch(), ...WATCHED.map(createChannelWatch)];
  return (well) => {
    const doubts: SensorDoubt[] = [];
    for (const watch of watches) {
      const doubt = watch(well);
      if (doubt) doubts.push(doubt);
    }
    return doubts;
  };
}
