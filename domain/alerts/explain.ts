import { countOf, sum } from '../numbers';
import type { Explanation, LikelyCause } from '../protocol/alerts';
import type { Reading } from '../readings';
import type { Rule } from './rules';
import {
  findSymptoms,
  type Circumstances,
  type Move,
  type Subject,
  type Symptom,
  type Symptoms,
} from './symptoms';

interface Cause {
  title: string;
  /** The alerts that it tends to raise. */
  rules: Rule[];
  /** What it does to each symptom, and how telling that is. */
  signs: Partial<Record<Symptom, [Move, weight: number]>>;
  /** Never a setpoint: that is the operator's decision. */
  check: string;
}

/** Of two causes that fit equally, the earlier and more dangerous is ranked first. */
export const CAUSES = {
  influx: {
    title: 'Influx',
    rules: ['influx', 'flowGain', 'pitGain', 'lowBackPressure'],
    signs: { returns: ['up', 4], pits: ['up', 1], chokeDrag: ['level', 1] },
    check:
      "Confirm it against the pits and follow the well's influx procedure. Hold the bottomhole pressure during any flow check.",
  },
  loss: {
    title: 'Losses',
    rules: ['loss'],
    signs: { returns: ['down', 4], pits: ['down', 1], chokeDrag: ['level', 1] },
    check:
      'Check the pits and the surface lines for a leak, and the bottomhole pressure against the fracture limit.',
  },
  pluggedChoke: {
    title: 'Plugged choke',
    rules: ['highBackPressure', 'chokeResponse', 'anomaly'],
    signs: { chokeDrag: ['up', 5], backPressure: ['up', 2] },
    check: 'Check the choke and its junk catcher for debris, and line up the spare choke.',
  },
  washedOutChoke: {
    title: 'Washed-out choke',
    rules: ['lowBackPressure', 'chokeResponse', 'anomaly', 'flowGain'],
    signs: { chokeDrag: ['down', 5], backPressure: ['down', 2] },
    check: 'Check the choke trim and the rotating seal for a leak, and line up the spare choke.',
  },
  packOff: {
    title: 'Pack-off or plugged nozzle',
    rules: ['anomaly'],
    signs: { friction: ['up', 5], chokeDrag: ['level', 1] },
    check: 'Check torque, drag and the cuttings at the shakers.',
  },
  stringWashout: {
    title: 'String washout',
    rules: ['anomaly'],
    signs: { friction: ['down', 5], chokeDrag: ['level', 1], returns: ['level', 1] },
    check: 'Rule out the pumps and the surface lines, then pressure-test the string.',
  },
  sensor: {
    title: 'Sensor fault',
    rules: ['sensor'],
    signs: { sensorDoubt: ['up', 5] },
    check: 'Compare the sensor with a second gauge, and treat other alerts as real until it is proved wrong.',
  },
  pitTransfer: {
    title: 'Mud transfer',
    rules: ['pitGain'],
    signs: { pits: ['up', 3], returns: ['level', 3], pumps: ['level', 1] },
    check: 'Ask the pit room whether mud is being moved or mixed.',
  },
  flowBack: {
    title: 'Flow-back as the pumps slow',
    rules: [],
    signs: { pumps: ['down', 5], pits: ['up', 1] },
    check: 'Watch that the flow dies away to nothing.',
  },
} satisfies Record<string, Cause>;

const RULE_WEIGHT = 2;
/** A harmless cause is never the first answer while a dangerous one fits about as well. */
const HARMLESS_WEIGHT = 0.5;
const LEAST_MATCH = 0.5;
const MAX_CAUSES = 3;

const FEED_EXPLANATION: Explanation = {
  observations: ['No new readings arrived for 30 s or more, so no other alert could be raised meanwhile.'],
  causes: [
    {
      title: 'Link or WITSML store down',
      match: 1,
      check: "Watch the rig's own displays, and test the connection on the well's feed screen.",
    },
  ],
  basis: 'The time since the last reading.',
};

function matchCause(cause: Cause, alert: Subject, { moves }: Symptoms): number {
  const signs = Object.entries(cause.signs) as [Symptom, [Move, number]][];
  // The flow rule is only a warning when the engine has already found it to be flow-back.
  const isFlowBack = alert.rule === 'flowGain' && alert.severity === 'warning';
  if (isFlowBack && cause === CAUSES.flowBack) return 1;
  const fitsRule = cause.rules.includes(alert.rule) && !isFlowBack;
  // A sign that the rig cannot show counts for a little: it neither supports the cause nor rules it out.
  const shown = signs.map(([symptom, [move, weight]]) =>
    moves[symptom] === undefined ? weight / 4 : moves[symptom] === move ? weight : 0,
  );
  return (
    (sum(shown) + (fitsRule ? RULE_WEIGHT : 0)) / (sum(signs.map(([, [, weight]]) => weight)) + RULE_WEIGHT)
  );
}

/** The same alert and readings always give the same answer. */
export function explainAlert(
  alert: Subject,
  readings: readonly Reading[],
  circumstances: Circumstances = { auxFlowGpm: 0, standingDoubt: null },
): Explanation {
  if (alert.rule === 'lostFeed') return FEED_EXPLANATION;
  const symptoms = findSymptoms(readings, alert, circumstances);
  const harmless: Cause[] = [
    ...(alert.rule === 'sensor' ? [] : [CAUSES.sensor]),
    ...(alert.severity === 'critical' ? [CAUSES.pitTransfer, CAUSES.flowBack] : []),
  ];
  const weigh = ({ title, match }: LikelyCause): number =>
    harmless.some((cause) => cause.title === title) ? HARMLESS_WEIGHT * match : match;
  const ranked = Object.values<Cause>(CAUSES)
    .map((cause): LikelyCause => ({
      title: cause.title,
      match: matchCause(cause, alert, symptoms),
      check: cause.check,
    }))
    .sort((a, b) => weigh(b) - weigh(a));
  const isDoubted = symptoms.moves.sensorDoubt === 'up';
  return {
    observations: symptoms.sentences,
    causes: ranked.filter(
      ({ title, match }, rank) =>
        rank === 0 ||
        (rank < MAX_CAUSES && match >= LEAST_MATCH) ||
        (isDoubted && title === CAUSES.sensor.title),
    ),
    basis: `A table of symptoms, matched against ${countOf(readings.length, 'reading')} around the alert.`,
  };
}
