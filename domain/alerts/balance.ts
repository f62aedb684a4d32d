// Influx and losses from two flow meters: the volume that went out, less what went in.
import { MINUTE_MS } from '../dates';
import { formatNumber } from '../numbers';
import { createCompressionModel } from './displacement';
import { addStop, createFlowBackModel, createStopRecorder, findBaseline, type Baseline } from './flowBack';
import type { WellMemory } from './memory';
import { boundBias, learnBias } from './meterBias';
import { GALLONS_PER_BBL, type Finding } from './rules';
import { chooseAuxGpm, type WellView } from './setup';
import { createSwingWatch } from './swings';
import { createTally, type Tally } from './tally';

/** What a stop may return, beyond the mud's own expansion, until the well has a baseline. */
export const STATED_FLOW_BACK_BBL = 6;
/** A faster pump means fuller lines. A meter can allow for that, since it also sees whether the flow dies away. */
const STATED_AT_GPM = 500;
const LIMIT_GAL = 0.4 * GALLONS_PER_BBL;
const MIN_SLACK_GPM = 2;
const SLACK_SHARE = 0.004;
const LAPSE_SECONDS = 90;
/** By then the lines have filled or drained after a pump change. */
const TRANSIENT_MS = 3 * MINUTE_MS;
const QUIET_GPM = 3;
/** A pump change between two rows happened at an unknown moment, which blurs its volume. */
const SAMPLING_DOUBT = 0.25;
const SEVERE_LOSS_GPM = 25;
const SEVERE_LOSS_BBL = 5;
/** Makes white noise trip a sum about once in e^25 rows. */
const NOISE_EXPONENT = 25;

export interface FlowBalance {
  gain: Tally;
  loss: Tally;
  /** False when either meter is absent. */
  update(well: WellView, pipeGal: number): boolean;
  getBaseline(): Baseline | null;
  judgeGain(): Finding | null;
  judgeLoss(): Finding | null;
}

/** Flow out less flow in, with any auxiliary pump counted as flow in. */
export function measureNetGpm({ signals, setup }: WellView, kind: 'raw' | 'value'): number | null {
  const outGpm = signals.flowOutGpm[kind];
  const inGpm = signals.flowInGpm[kind];
  if (outGpm === null || inGpm === null) return null;
  return outGpm - inGpm - chooseAuxGpm(signals.auxFlowGpm[kind], setup.auxFlowGpm);
}

/** The smallest limit that noise alone does not reach, in the units of `noise` times `period`. */
export function limitForNoise(noise: number, slack: number, period: number): number {
  return (NOISE_EXPONENT * noise * noise * period) / (2 * slack);
}

/** A tally leaves out whatever it had allowed for, so the true volume may be larger. */
function describeTally({ totalGal, latestGpm }: Tally, verb: string): string {
  const volume = `at least ${formatNumber(totalGal / GALLONS_PER_BBL, 1)} bbl ${verb}`;
  return latestGpm >= MIN_SLACK_GPM ? `${volume}, at about ${formatNumber(latestGpm)} gpm.` : `${volume}.`;
}

export function createFlowBalance(memory: WellMemory): FlowBalance {
  const gain = createTally(LAPSE_SECONDS);
  const loss = createTally(LAPSE_SECONDS);
  const compress = createCompressionModel();
  const expectFlowBack = createFlowBackModel(STATED_FLOW_BACK_BBL * GALLONS_PER_BBL, STATED_AT_GPM);
  const recordStop = createStopRecorder();
  const countTurns = createSwingWatch();
  let history = memory.meterStops;
  let baseline = findBaseline(history);
  let lastGpm: number | null = null;
  let lastStepGpm = 0;

  /** Only a well that has long been steady, with nothing building up, shows the meters' own error. */
  function isStatic({ pumps, signals }: WellView): boolean {
    const isQuiet = !gain.isTripped && !loss.isTripped && Math.max(gain.sumGal, loss.sumGal) < LIMIT_GAL / 4;
    return isQuiet && pumps.isRunning && signals.time - pumps.steppedAt >= TRANSIENT_MS;
  }

  function update(well: WellView, pipeGal: number): boolean {
    const { signals, pumps, setup } = well;
    const { time, seconds } = signals;
    if (history !== memory.meterStops) baseline = findBaseline((history = memory.meterStops));
    const { storedGal, gainDoubtGal, lossDoubtGal } = compress(well);
    const { expectedGal, allowedGal, refillGal } = expectFlowBack(well, baseline);
    const turns = countTurns(well);
    const netGpm = measureNetGpm(well, 'value');
    const meanGpm = netGpm === null ? null : (netGpm + (lastGpm ?? netGpm)) / 2 - setup.meterZeroGpm;
    lastGpm = netGpm;
    if (meanGpm === null) return false;

    const minutes = seconds / 60;
    const rawGal = signals.isAfterGap ? 0 : meanGpm * minutes + storedGal;
    const pumpedGal = pumps.gpm * minutes;
    if (seconds > 0 && isStatic(well)) memory.bias = learnBias(memory.bias, rawGal / pumpedGal, seconds);
    const [lowBias, highBias] = boundBias(memory.bias);

    const noiseGpm = Math.hypot(signals.flowOutGpm.noise, signals.flowInGpm.noise);
    const slackGpm = Math.max(MIN_SLACK_GPM, SLACK_SHARE * pumps.gpm, noiseGpm / 2);
    const limitGal = Math.max(
      LIMIT_GAL,
      limitForNoise(noiseGpm, slackGpm, signals.flowOutGpm.periodMs / MINUTE_MS),
    );
    // A steady ramp adds up exactly from its rows, so only its steepening counts.
    const blurGal = SAMPLING_DOUBT * Math.max(0, Math.abs(pumps.stepGpm) - lastStepGpm) * minutes;
    lastStepGpm = Math.abs(pumps.stepGpm);
    // A baseline was measured with the same estimate of compression, so it already holds that error.
    const isMeasured = baseline !== null && pumps.slowedAt > time - TRANSIENT_MS;
    // Lines that are filling or draining hide a flow, and so does pipe that moves against it.
    const isLevel = time - pumps.changedAt >= TRANSIENT_MS;
    const gainGal = allowedGal + blurGal + (isMeasured ? 0 : gainDoubtGal);
    const lossGal = refillGal + blurGal + lossDoubtGal;
    // Swings of the pumps make up for each other. A fresh allowance for each would hide a flow for good.
    const swingGal = turns > 0 ? gainGal + lossGal + expectedGal : 0;
    const isRepeat = turns > 1;
    gain.add({
      time,
      seconds,
      gal: rawGal - highBias * pumpedGal - (isRepeat ? 0 : expectedGal),
      allowedGal: Math.max(0, pipeGal) + (isRepeat ? 0 : gainGal),
      deferredGal: swingGal + (isMeasured ? lossDoubtGal + expectedGal : 0),
      slackGpm,
      limitGal,
      canRecover: pumps.isSettled,
      mayBeHidden: !isLevel || pipeGal < 0,
    });
    loss.add({
      time,
      seconds,
      gal: lowBias * pumpedGal - rawGal,
      allowedGal: Math.max(0, -pipeGal) + (isRepeat ? 0 : lossGal),
      deferredGal: swingGal,
      slackGpm,
      limitGal,
      // Many wells lose mud only under the pumps' friction, so a short stop proves nothing. A long one must
      // clear it, or a meter that reads low could never be zeroed.
      canRecover: pumps.isRunning ? pumps.isSettled : isLevel,
      mayBeHidden: !isLevel || pipeGal > 0,
    });

    const stop = recordStop(well, rawGal - highBias * pumpedGal, Math.max(QUIET_GPM, noiseGpm / 2));
    if (stop) memory.meterStops = addStop(memory.meterStops, { ...stop, time });
    return true;
  }

  function judgeGain(): Finding | null {
    if (!gain.isTripped || gain.isDormant) return null;
    return {
      severity: 'critical',
      volumeBbl: gain.totalGal / GALLONS_PER_BBL,
      describe: () => `More mud is coming out than going in: ${describeTally(gain, 'gained')}`,
    };
  }

  function judgeLoss(): Finding | null {
    if (!loss.isTripped || loss.isDormant) return null;
    const lostBbl = loss.totalGal / GALLONS_PER_BBL;
    return {
      severity: loss.rateGpm >= SEVERE_LOSS_GPM || lostBbl >= SEVERE_LOSS_BBL ? 'critical' : 'warning',
      volumeBbl: -lostBbl,
      describe: () => `Less mud is coming out than going in: ${describeTally(loss, 'lost')}`,
    };
  }

  return { gain, loss, update, getBaseline: () => baseline, judgeGain, judgeLoss };
}
