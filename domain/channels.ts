import { CHANNEL_INFO, CHANNELS, type Channel } from './readings';
import { CHANNEL_QUANTITY, findFactor, findQuantity } from './units';

/** One column of a rig's log, as the rig names it. */
export interface Curve {
  mnemonic: string;
  unit: string | null;
  description: string | null;
  /** The name that a file gave it, where an earlier column has the same and `mnemonic` had to differ. */
  sharedName?: string;
}

export interface ChannelSource {
  mnemonic: string;
  /** Counts only where the log gives the curve no unit, or one that we do not know. */
  unit?: string;
}

export type Mapping = Partial<Record<Channel, ChannelSource>>;

// Best first. Names compare by letters and digits alone. CPPA is the cement pump, so it is not here.
const NAMES: Record<Channel, string> = {
  depthFt:
    'DMEA HDEP HDTH DEPTMEAS HOLEDEPTH DEPTHHOLE HOLEDEP HOLEMD TOTALDEPTH MDEPTH MEASUREDDEPTH DEPTH DEPT MD',
  sppPsi:
    'SPPA SPP STANDPIPEPRESSURE STANDPIPEPRESS STANDPIPEPRES STPPRESS STPPRS SPRESS PRESSTANDPIPE PRESPUMP ' +
    'PUMPPRESSURE PUMPPRESS PUMPPAVG STANDPIPE PUMP',
  sbpPsi:
    'SBP SURFACEBACKPRESSURE BACKPRESSURE CHKP CHOKEPRESS CHOKEPRESSURE PRESCHOKE CASPR CASINGPRESSURE CASINGPRESS ' +
    'CSGP WHP WELLHEADPRESSURE',
  flowInGpm: 'MFIA FLIA TFLO FLOWIN MUDFLOWIN FLOWINRATE FLOWRATEIN MFI TOTALPUMPOUTPUT PUMPOUTPUT',
  flowOutGpm:
    'FLOWOUTCORIOLIS CORIOLISFLOWOUT MFOA FWOA FLOA FLOWOUT MUDFLOWOUT FLOWOUTRATE FLOWRATEOUT RETURNFLOW MFO',
  chokePct: 'CHOKEPOSITION CHOKEPOS CHKPOS CHOKEOPENING CHOKEOPEN CHOKE',
  bitDepthFt: 'DBTM BITDEP BITDEPTH DEPTBITM DEPTHBIT BDEP BDTH BITMD BITPOSITION',
  tvdFt:
    'DVER DEPTVERT TRUEVERTICALDEPTH HOLETVD HOLEDEPTHTVD VERTICALDEPTH VDEPTH TVDE TVD ' +
    'TRUEVERTICALDEPTHTVD VERTICALDEPTHTVD DEPTHTVD',
  mudWeightPpg: 'MWIN MDIA MWTI MUDWEIGHTIN MUDDENSITYIN DENSITYIN MUDWEIGHT MUDDENSITY MW',
  pitBbl:
    'TVA TVOLACT TVOL PITTOT ACTIVEVOLUME ACTIVEPITVOLUME TOTALPITVOLUME PITVOLUME TOTALMUDVOLUME PVT PIT',
  flowOutPct: 'MFOP FLOWOUTPC FLOWOUTPERCENT FLOWPADDLE FLOWOUT MUDFLOWOUT RETURNFLOW FLOW',
  auxFlowGpm: 'AUXFLOW AUXILIARYFLOW BPPFLOW BACKPRESSUREPUMPFLOW BOOSTERFLOW BOOSTFLOW BSTFLOW',
};

/** Too common to trust with anything added: RM_DEPTH is not the hole's depth, nor CEMENT_PUMP the standpipe. */
const VAGUE_NAMES = new Set(['DEPTH', 'DEPT', 'MD', 'TVD', 'PUMP', 'CHOKE', 'MW', 'PIT', 'FLOW']);
/** Words that make a curve something else than the measurement that its name contains. */
const OTHER_MEASUREMENT =
  /^(MIN|MAX|HI|HIGH|LO|LOW|LAG|CMT|CEM|KILL|BST|AUX|BPP|SET|SP|TGT|PLAN|CUM|TRIP|DIFF|DEL|D|ALM|LIM|CALC|SIM|BIT|DH)$/;
const HARMLESS_WORD = /^(RT|AV|AVG|AVERAGE|MEAS)$/;
const VENDOR_PREFIX = /^[A-Z]{1,4}$/;

const RANKS = new Map(
  CHANNELS.map((channel) => [
    channel,
    new Map([channel.toUpperCase(), ...NAMES[channel].split(' ')].map((name, rank) => [name, rank])),
  ]),
);
const ALL_NAMES = new Set([...RANKS.values()].flatMap((ranks) => [...ranks.keys()]));
/** Puts every match of a looser kind behind every match of a stricter one. */
const LOOSER = 100;

function splitWords(name: string): string[] {
  return name.toUpperCase().match(/[A-Z\d]+/g) ?? [];
}

/** Lower is better; null when the curve is not named like the channel. */
function rankCurve(channel: Channel, curve: Curve): number | null {
  const ranks = RANKS.get(channel);
  const words = splitWords(curve.sharedName ?? curve.mnemonic);
  // "Depth (ft)" spells the field depthFt, but says no more than "Depth" does.
  const spellsField = words.join('') === channel.toUpperCase();
  const stemRank = spellsField ? ranks?.get(words.slice(0, -1).join('')) : undefined;
  const exact = stemRank ?? ranks?.get(words.join(''));
  if (exact !== undefined) return exact;
  // A standard name outweighs a description that says otherwise.
  if (ALL_NAMES.has(words.join(''))) return null;

  const core = words.filter((word) => !HARMLESS_WORD.test(word));
  const [prefix = '', ...rest] = core;
  const looseNames = [
    core,
    VENDOR_PREFIX.test(prefix) && !OTHER_MEASUREMENT.test(prefix) ? rest : [],
    splitWords(curve.description ?? '').filter((word) => !HARMLESS_WORD.test(word)),
  ].map((parts) => parts.join(''));
  for (const [index, name] of looseNames.entries()) {
    const rank = VAGUE_NAMES.has(name) ? undefined : ranks?.get(name);
    if (rank !== undefined) return rank + LOOSER * (index + 1);
  }
  return null;
}

export function isSameMnemonic(one: string, other: string): boolean {
  return one.toLowerCase() === other.toLowerCase();
}

export function findCurve<T extends Curve>(curves: readonly T[], mnemonic: string): T | undefined {
  return curves.find((curve) => isSameMnemonic(curve.mnemonic, mnemonic));
}

/** True when somebody has to say what the curve's unit is. */
export function lacksUnit(curve: Curve): boolean {
  return curve.unit === null || findQuantity(curve.unit) === null;
}

/** The factor that turns the curve's values into the channel's unit, or null when its unit does not fit. */
export function findCurveFactor(channel: Channel, curve: Curve, statedUnit?: string): number | null {
  const unit = lacksUnit(curve) ? statedUnit : curve.unit;
  return unit ? findFactor(unit, CHANNEL_QUANTITY[channel]) : null;
}

/** Why the curve cannot feed the channel, or null when it can. */
export function findUnitFault(channel: Channel, curve: Curve, statedUnit?: string): string | null {
  if (findCurveFactor(channel, curve, statedUnit) !== null) return null;
  const unit = (lacksUnit(curve) && statedUnit) || curve.unit;
  const { label } = CHANNEL_INFO[channel];
  return unit
    ? `${curve.mnemonic} is in ${unit}, which is not a known unit of ${CHANNEL_QUANTITY[channel]}, so it cannot be ${label.toLowerCase()}.`
    : `${curve.mnemonic} has no unit, so it cannot be ${label.toLowerCase()} until its unit is given.`;
}

export interface Suggestion {
  mapping: Mapping;
  /** Curves named like a channel that was left unmapped because their unit does not fit it. */
  refused: { channel: Channel; curve: Curve; reason: string }[];
}

/**
 * Picks a curve for each channel by name and unit. Rigs log unconnected sensors too, so a curve that
 * `isAlive` beats a better-named one that is not.
 */
export function suggestMapping<T extends Curve>(
  curves: readonly T[],
  isAlive: (curve: T) => boolean = () => true,
): Suggestion {
  const mapping: Mapping = {};
  const taken = new Set<Curve>();
  const fitsSome = new Set<Curve>();
  const misfits: Suggestion['refused'] = [];
  for (const channel of CHANNELS) {
    const named = curves
      .map((curve) => ({ curve, rank: rankCurve(channel, curve) ?? Infinity }))
      .filter(({ curve, rank }) => rank < Infinity && !taken.has(curve))
      .sort((a, b) => a.rank - b.rank)
      .map(({ curve }) => curve);
    const fitting = named.filter((curve) => findCurveFactor(channel, curve) !== null);
    for (const curve of fitting) fitsSome.add(curve);
    const misfit = named.find(
      (curve) => lacksUnit(curve) || !VAGUE_NAMES.has(splitWords(curve.mnemonic).join('')),
    );
    const chosen = (fitting.length > 1 && fitting.find(isAlive)) || fitting[0];
    if (chosen) {
      mapping[channel] = { mnemonic: chosen.mnemonic };
      taken.add(chosen);
    } else if (misfit && !misfits.some(({ curve }) => curve === misfit)) {
      misfits.push({ channel, curve: misfit, reason: findUnitFault(channel, misfit) ?? '' });
    }
  }
  // A spare "Flow Out" in gpm is a second meter, not a paddle in the wrong unit.
  return { mapping, refused: misfits.filter(({ curve }) => !fitsSome.has(curve)) };
}

export function listMapped(mapping: Mapping): [Channel, ChannelSource][] {
  return CHANNELS.flatMap((channel) => (mapping[channel] ? [[channel, mapping[channel]]] : []));
}

/** Why each wrongly mapped channel is refused. Empty for a sound mapping. */
export function checkMapping(curves: readonly Curve[], mapping: Mapping): Partial<Record<Channel, string>> {
  const faults: Partial<Record<Channel, string>> = {};
  for (const [channel, { mnemonic, unit }] of listMapped(mapping)) {
    const curve = findCurve(curves, mnemonic);
    if (!curve) {
      faults[channel] = `The log has no curve named ${mnemonic}.`;
      continue;
    }
    const fault = findUnitFault(channel, curve, unit);
    if (fault) faults[channel] = fault;
    // One curve as both flow in and flow out would hide every kick.
    else if (channel !== 'flowInGpm' && isSameMnemonic(mnemonic, mapping.flowInGpm?.mnemonic ?? '')) {
      faults[channel] = `${mnemonic} is already flow in.`;
    }
  }
  return faults;
}
