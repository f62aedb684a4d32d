import type { Reading } from '../readings';
import { createAnomalyRule } from './anomaly';
import { createFlowBalance } from './balance';
import { createPipeModel } from './displacement';
import { createFlowGainRule } from './flowGain';
import { createLifecycle, type AlertEvent, type Lifecycle, type StandingAlert } from './lifecycle';
import { acceptRecentStops, createContextWatch, createMemory, type WellMemory } from './memory';
import { NO_BIAS } from './meterBias';
import { createPaddle } from './paddle';
import { createPits, type Witness } from './pits';
import { createChokeResponseRule, createLowBackPressureRule, judgeHighBackPressure } from './pressureRules';
import { createPumps, updatePumps } from './pumps';
import { GALLONS_PER_BBL, RULE_NAMES, type Finding, type Rule, type Verdict } from './rules';
import { createSensorWatch, describeDoubt, type SensorDoubt } from './sensors';
import { NO_ALERT_SETUP, type AlertSetup, type WellView } from './setup';
import { createSignals, HOLD_MS, updateSignals } from './signals';
import { buildStatus, type DetectionStatus } from './status';

export interface AlertEngine {
  /** Judges one row. A row over a minute older than the last is ignored: backlog needs an engine of its own. */
  push(reading: Reading): AlertEvent[];
  /** Learns from a row that has been judged before, and raises nothing. */
  prime(reading: Reading): void;
  /** The feed has been silent for 30 s. The alert clears once rows flow again. */
  reportSilence(time: number): AlertEvent[];
  configure(setup: Partial<AlertSetup>): void;
  /** Takes up an alert that stood before a restart, so that it is neither repeated nor dropped. */
  resume(alert: StandingAlert): void;
  acceptBaseline(): void;
  getMemory(): WellMemory;
  getDoubts(): SensorDoubt[];
  getStatus(): DetectionStatus;
}

const SILENCE: Finding = {
  severity: 'critical',
  describe: () =>
    'No readings from the rig for 30 s or more. No other alert can be raised until they return.',
};

type Sources = Record<'hasMeters' | 'hadMeters' | 'trustsMeters' | 'hasPaddle', boolean>;

/** The paddle speaks only when the meters cannot. */
function combineReturns(sources: Sources, metered: Finding | null, paddled: Finding | null): Verdict {
  const fallback = sources.hasPaddle && !sources.trustsMeters ? paddled : null;
  if (sources.hasMeters) return metered ?? fallback;
  // A paddle cannot vouch that a flow which the meters found has stopped.
  return fallback ?? (sources.hasPaddle && !(metered && sources.hadMeters) ? null : 'unknown');
}

/** Every alert rule for one well. It has no clock and does no I/O, and its memory does not grow. */
export function createAlertEngine(setup: Partial<AlertSetup> = {}, learned = createMemory()): AlertEngine {
  const memory = { ...createMemory(), ...learned };
  const well: WellView = {
    signals: createSignals(),
    pumps: createPumps(),
    setup: { ...NO_ALERT_SETUP, ...setup },
  };
  const watchContext = createContextWatch(memory);
  const watchSensors = createSensorWatch();
  const movePipe = createPipeModel();
  const balance = createFlowBalance(memory);
  const paddle = createPaddle(memory);
  const pits = createPits(memory);
  const judgeFlowGain = createFlowGainRule();
  const judgeLowBackPressure = createLowBackPressureRule();
  const judgeChokeResponse = createChokeResponseRule();
  const judgeAnomaly = createAnomalyRule();
  const lifecycles = Object.fromEntries(RULE_NAMES.map((rule) => [rule, createLifecycle(rule)])) as Record<
    Rule,
    Lifecycle
  >;
  let doubts: SensorDoubt[] = [];
  const held: Partial<Record<Rule, boolean>> = {};

  const isTooOld = ({ time }: Reading): boolean => time < well.signals.time - HOLD_MS;

  function judge(reading: Reading): Record<Rule, Verdict> {
    updateSignals(well.signals, reading);
    updatePumps(well.pumps, well.signals);
    watchContext(well);
    const found = (doubts = watchSensors(well));
    const pipeGal = movePipe(well);
    const hasMeters = balance.update(well, pipeGal);
    const hasPits = pits.update(well, pipeGal);
    const hasPaddle = paddle.update(well, pits.trend, pipeGal);

    // A doubtful meter still raises its alerts, and the paddle and the pits then raise theirs as well.
    const doubtsMeters = hasMeters && found.some(({ channel }) => channel === 'flowOutGpm');
    const meteredGain = balance.judgeGain();
    // With the pumps off, a dead or bypassed meter reads like a static well. Two other sensors outvote it.
    const isOutvoted =
      !meteredGain && paddle.gain !== null && pits.trend === 'rising' && pits.tally.isTripped;
    const trustsMeters = hasMeters && !doubtsMeters && !isOutvoted;
    const trustsPaddle = paddle.isNormal && !found.some(({ channel }) => channel === 'flowOutPct');
    const witness: Witness = trustsMeters ? 'meter' : trustsPaddle ? 'paddle' : null;
    const sources = { hasMeters, hasPaddle, trustsMeters, hadMeters: well.signals.flowOutGpm.count > 0 };
    // A paddle loses sight of a flow when the pipe moves, the pumps change or the server restarts.
    held.pitGain = !trustsMeters && hasPits && pits.mayBeGaining(well);
    // A meter cannot end an alert while it is in doubt, the flow may be hidden, or the pits contradict it.
    held.influx = held.pitGain || doubtsMeters || balance.gain.isDormant || pits.trend === 'rising';
    held.loss = doubtsMeters || balance.loss.isDormant || pits.trend === 'falling';
    return {
      influx: combineReturns(sources, meteredGain, paddle.gain),
      flowGain: judgeFlowGain(well, balance),
      highBackPressure: judgeHighBackPressure(well),
      lowBackPressure: judgeLowBackPressure(well),
      pitGain: hasPits ? pits.judge(well, witness) : 'unknown',
      loss: combineReturns(sources, balance.judgeLoss(), paddle.loss),
      lostFeed: null,
      chokeResponse: judgeChokeResponse(well),
      anomaly: judgeAnomaly(well),
      sensor:
        found.length > 0
          ? { severity: 'warning', size: found.length, describe: () => found.map(describeDoubt).join(' ') }
          : null,
    };
  }

  return {
    push(reading) {
      const events: AlertEvent[] = [];
      if (isTooOld(reading)) return events;
      const verdicts = judge(reading);
      for (const rule of RULE_NAMES) {
        const event = lifecycles[rule].advance(well.signals.time, verdicts[rule], held[rule]);
        if (event) events.push(event);
      }
      return events;
    },
    prime(reading) {
      if (!isTooOld(reading)) judge(reading);
    },
    reportSilence(time) {
      const event = lifecycles.lostFeed.advance(time, SILENCE);
      return event ? [event] : [];
    },
    configure(change) {
      const before = well.setup;
      well.setup = { ...before, ...change };
      // The operator's figure replaces whatever disagreement had been learned.
      if (well.setup.meterZeroGpm !== before.meterZeroGpm) memory.bias = NO_BIAS;
    },
    resume(alert) {
      lifecycles[alert.rule].resume(alert);
      const tallies: Partial<Record<Rule, typeof pits.tally>> = {
        influx: balance.gain,
        loss: balance.loss,
        pitGain: pits.tally,
      };
      tallies[alert.rule]?.resume(Math.abs(alert.volumeBbl ?? 0) * GALLONS_PER_BBL);
    },
    acceptBaseline: () => acceptRecentStops(memory),
    getMemory: () => ({ ...memory }),
    getDoubts: () => doubts,
    getStatus: () => buildStatus(well, memory, balance, paddle.gain ?? paddle.loss),
  };
}
