// Which anomaly scores become alerts: those that persist, clear the noise and have no ordinary cause.
import { MINUTE_MS, SECOND_MS } from '../dates';
import { clamp, formatNumber } from '../numbers';
import { CHANNEL_INFO } from '../readings';
import { createTimer, lag } from './filters';
import type { Finding, Verdict } from './rules';
import type { WellView } from './setup';
import { createRollingWindow, SCORE_LIMIT, scoreValue, type Band } from './zScore';

const NOISE_FLOOR_PSI = { sppPsi: 15, sbpPsi: 5 } as const;
/** Weight on the bit moves a mud motor's pressure by a few per cent all day. */
const NOISE_FLOOR_SHARE = 0.02;
const MAX_NOISE_FLOOR_PSI = 30;
const PERSIST_MS = 15 * SECOND_MS;
/** A window shorter than this has not seen the channel's ordinary swings. */
const WARM_UP_MS = 30 * SECOND_MS;
/** A level that has held this long is the well's new normal. */
const NEW_NORMAL_MS = 20 * MINUTE_MS;
const COMMAND_SETTLE_MS = 60 * SECOND_MS;
const CHOKE_MOVE_SHARE = 0.015;
const COMMAND_PSI = 8;

type Scored = keyof typeof NOISE_FLOOR_PSI;

function createChannelWatch(channel: Scored): (well: WellView, isExplained: boolean) => Finding | null {
  const window = createRollingWindow();
  const scoredFor = createTimer();
  const outsideFor = createTimer();
  let held: { band: Band; side: number; since: number; finding: Finding } | null = null;

  function describe(value: number, band: Band, isRateKnown: boolean): string {
    const move = `${value > band.mean ? 'rose' : 'fell'} ${formatNumber(Math.abs(value - band.mean))} psi`;
    const pumps = isRateKnown ? ', with no change of pump rate.' : '. Check whether the pump rate changed.';
    return `${CHANNEL_INFO[channel].label} ${move}, to ${formatNumber(value)} psi${pumps}`;
  }

  return ({ signals, pumps }, isExplained) => {
    const { time } = signals;
    const { raw: value, isNew } = signals[channel];
    if (isExplained || value === null || (held && time - held.since > NEW_NORMAL_MS)) {
      window.reset();
      scoredFor(time, false);
      outsideFor(time, false);
      held = null;
    }
    if (isExplained || value === null || !isNew) return held?.finding ?? null;

    const isWarm = scoredFor(time, true) >= WARM_UP_MS;
    const band = held?.band ?? (isWarm ? window.bandAt(time) : null);
    if (!band) {
      window.add(time, value);
      return null;
    }
    const floorPsi = clamp(NOISE_FLOOR_SHARE * band.mean, NOISE_FLOOR_PSI[channel], MAX_NOISE_FLOOR_PSI);
    const deviation = Math.max(band.deviation, floorPsi);
    const score = scoreValue(value, { mean: band.mean, deviation });
    const side = Math.sign(value - band.mean);
    // A score soon forgets a step, so an alert stands until the pressure is back at its old level.
    if (held && (score < SCORE_LIMIT / 2 || side !== held.side)) held = null;
    // An excursion is kept out of the band that it is being judged against.
    const outsideMs = outsideFor(time, score > SCORE_LIMIT);
    if (outsideMs < 0 && !held) window.add(time, value);
    if (outsideMs >= PERSIST_MS) {
      const isRateKnown = pumps.source === 'flow';
      held ??= {
        band,
        side,
        since: time,
        finding: { severity: 'warning', describe: () => describe(value, band, isRateKnown) },
      };
    }
    return held?.finding ?? null;
  };
}

/** A choke that closes as pressure rises, or opens as it falls, is causing the change on purpose. */
function createCommandWatch(): (well: WellView) => boolean {
  let usualPct: number | null = null;
  let usualPsi: number | null = null;
  let setpointPsi: number | null = null;
  let commandedAt = -Infinity;

  return ({ signals, setup }) => {
    const { time, seconds } = signals;
    const openPct = signals.chokePct.value;
    const sbpPsi = signals.sbpPsi.value;
    if (setup.setpointPsi !== setpointPsi) commandedAt = setpointPsi === null ? commandedAt : time;
    setpointPsi = setup.setpointPsi;
    if (setpointPsi === null && openPct !== null && sbpPsi !== null) {
      usualPct = lag(usualPct ?? openPct, openPct, seconds, 30);
      usualPsi = lag(usualPsi ?? sbpPsi, sbpPsi, seconds, 30);
      const hasMoved =
        Math.abs(openPct - usualPct) > CHOKE_MOVE_SHARE * usualPct &&
        Math.abs(sbpPsi - usualPsi) > COMMAND_PSI;
      if (hasMoved && (openPct - usualPct) * (sbpPsi - usualPsi) < 0) commandedAt = time;
    }
    return time - commandedAt < COMMAND_SETTLE_MS;
  };
}

export function createAnomalyRule(): (well: WellView) => Verdict {
  const watchStandpipe = createChannelWatch('sppPsi');
  const watchBackPressure = createChannelWatch('sbpPsi');
  const isCommanded = createCommandWatch();

  return (well) => {
    const { pumps } = well;
    const isExplained = isCommanded(well) || !pumps.isSettled;
    const backPressure = watchBackPressure(well, isExplained);
    // With the pumps off the standpipe is bled and tested at will.
    const standpipe = watchStandpipe(well, isExplained || !pumps.isRunning);
    return backPressure ?? standpipe;
  };
}
