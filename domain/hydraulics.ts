import { readFreshValue, type FeedState } from './freshness';
import { findApprovedPlan, type Formation, type WellPlan } from './records/plans';

/** psi for each foot of true vertical depth and each ppg of mud. */
const PSI_PER_FT_PPG = 0.052;
const CONNECTION_RATE_FRACTIONS = [1, 0.75, 0.5, 0.25, 0];

// ─── Formulas ───

export function computeHydrostaticPsi(mudWeightPpg: number, tvdFt: number): number {
  return PSI_PER_FT_PPG * mudWeightPpg * tvdFt;
}

export function computeEcdPpg(bhpPsi: number, tvdFt: number): number {
  return bhpPsi / (PSI_PER_FT_PPG * tvdFt);
}

/** The most surface pressure that the rock at the casing shoe can bear. */
export function computeMaaspPsi(shoeFracPpg: number, mudWeightPpg: number, shoeTvdFt: number): number {
  return computeHydrostaticPsi(shoeFracPpg - mudWeightPpg, shoeTvdFt);
}

/** Annular friction as known at one pump rate, usually the drilling rate. */
export interface Friction {
  psi: number;
  atFlowGpm: number;
}

export function computeFrictionPsi(friction: Friction, flowGpm: number): number {
  return friction.psi * (Math.max(0, flowGpm) / friction.atFlowGpm) ** 2;
}

// ─── The plan's limits ───

/** What monitoring needs from the newest approved plan. Every role may see it, unlike the plan. */
export interface LiveLimits {
  revision: number;
  maxSurfacePsi: number;
  /** Shallowest first. */
  formations: Formation[];
  /** Casing set depths, shallowest first. */
  shoesFt: number[];
}

export interface PressureWindow {
  formation: string;
  porePsi: number;
  fracPsi: number;
}

export function limitsOfPlan({ revision, maxSurfacePsi, formations, casings }: WellPlan): LiveLimits | null {
  if (maxSurfacePsi === null) return null;
  return {
    revision,
    maxSurfacePsi,
    formations: [...formations].sort((a, b) => a.topFt - b.topFt),
    shoesFt: casings.map(({ setDepthFt }) => setDepthFt).sort((a, b) => a - b),
  };
}

/** The limits in force among a well's plans, or null with no approved plan. */
export function findLimits(plans: readonly WellPlan[]): LiveLimits | null {
  const plan = findApprovedPlan(plans);
  return plan && limitsOfPlan(plan);
}

function findFormation(limits: LiveLimits, tvdFt: number): Formation | undefined {
  return limits.formations.filter(({ topFt }) => topFt <= tvdFt).pop();
}

export function findWindow(limits: LiveLimits, tvdFt: number): PressureWindow | null {
  const formation = findFormation(limits, tvdFt);
  if (!formation) return null;
  return {
    formation: formation.name,
    porePsi: computeHydrostaticPsi(formation.porePpg, tvdFt),
    fracPsi: computeHydrostaticPsi(formation.fracPpg, tvdFt),
  };
}

export interface Maasp {
  shoeFt: number;
  maaspPsi: number;
}

/** MAASP at the deepest planned shoe that the hole has reached. */
export function findMaasp(limits: LiveLimits, tvdFt: number, mudWeightPpg: number): Maasp | null {
  const shoeFt = limits.shoesFt.filter((setDepthFt) => setDepthFt <= tvdFt).pop();
  if (shoeFt === undefined) return null;
  const formation = findFormation(limits, shoeFt);
  return formation ? { shoeFt, maaspPsi: computeMaaspPsi(formation.fracPpg, mudWeightPpg, shoeFt) } : null;
}

// ─── The well as it is now ───

/** What an engineer or operator typed for a feed that lacks it. */
export interface TypedInputs {
  mudWeightPpg: number | null;
  tvdFt: number | null;
  frictionPsi: number | null;
  frictionFlowGpm: number | null;
}

export const NO_INPUTS: TypedInputs = {
  mudWeightPpg: null,
  tvdFt: null,
  frictionPsi: null,
  frictionFlowGpm: null,
};

export interface SourcedValue {
  value: number;
  source: 'feed' | 'typed';
  /** The time of its row, when it is the feed's last value and no longer current. */
  staleFrom?: number;
}

/** Each figure is null when one of its inputs is unknown: nothing here is guessed. */
export interface Downhole {
  mudWeightPpg: SourcedValue | null;
  tvdFt: SourcedValue | null;
  friction: Friction | null;
  flowInGpm: number | null;
  sbpPsi: number | null;
  hydrostaticPsi: number | null;
  frictionPsi: number | null;
  /** Hydrostatic plus friction. Add a back pressure to get the bottomhole pressure that it would give. */
  basePsi: number | null;
  bhpPsi: number | null;
  ecdPpg: number | null;
  window: PressureWindow | null;
  maasp: Maasp | null;
}

/**
 * Pressures and flow must be fresh. TVD and mud weight change slowly and many rigs send them
 * rarely, so their last value serves, unless it has gone stale and someone has typed one.
 */
export function assessDownhole(
  feed: FeedState,
  { limits, inputs }: { limits: LiveLimits | null; inputs: TypedInputs },
  now: number,
): Downhole {
  const chooseInput = (channel: 'mudWeightPpg' | 'tvdFt'): SourcedValue | null => {
    const typed = inputs[channel];
    const fed = feed.latest[channel];
    // An unplugged sensor reads zero, which no mud weight or depth can be.
    if (fed && fed.value > 0) {
      if (readFreshValue(feed, channel, now) !== null) return { value: fed.value, source: 'feed' };
      if (typed === null) return { value: fed.value, source: 'feed', staleFrom: fed.time };
    }
    return typed === null ? null : { value: typed, source: 'typed' };
  };
  const mud = chooseInput('mudWeightPpg');
  const tvd = chooseInput('tvdFt');
  const flowInGpm = readFreshValue(feed, 'flowInGpm', now);
  const sbpPsi = readFreshValue(feed, 'sbpPsi', now);
  const friction =
    inputs.frictionPsi !== null && inputs.frictionFlowGpm !== null
      ? { psi: inputs.frictionPsi, atFlowGpm: inputs.frictionFlowGpm }
      : null;

  const hydrostaticPsi = mud && tvd ? computeHydrostaticPsi(mud.value, tvd.value) : null;
  const frictionPsi = friction && flowInGpm !== null ? computeFrictionPsi(friction, flowInGpm) : null;
  const basePsi = hydrostaticPsi !== null && frictionPsi !== null ? hydrostaticPsi + frictionPsi : null;
  const bhpPsi = basePsi !== null && sbpPsi !== null ? basePsi + sbpPsi : null;
  return {
    mudWeightPpg: mud,
    tvdFt: tvd,
    friction,
    flowInGpm,
    sbpPsi,
    hydrostaticPsi,
    frictionPsi,
    basePsi,
    bhpPsi,
    ecdPpg: bhpPsi !== null && tvd ? computeEcdPpg(bhpPsi, tvd.value) : null,
    window: limits && tvd ? findWindow(limits, tvd.value) : null,
    maasp: limits && tvd && mud ? findMaasp(limits, tvd.value, mud.value) : null,
  };
}

/** The time of the oldest stale input to the bottomhole pressure, or null when none is stale. */
export function findStaleInputTime({ mudWeightPpg, tvdFt }: Downhole): number | null {
  const times = [mudWeightPpg, tvdFt].flatMap((input) => input?.staleFrom ?? []);
  return times.length > 0 ? Math.min(...times) : null;
}

export function placeInWindow(bhpPsi: number, window: PressureWindow): 'below' | 'inside' | 'above' {
  if (bhpPsi < window.porePsi) return 'below';
  return bhpPsi > window.fracPsi ? 'above' : 'inside';
}

export interface ConnectionStep {
  flowGpm: number;
  frictionPsi: number;
  /** Negative when friction alone exceeds the target, so that no back pressure can hold it. */
  sbpPsi: number;
}

/** The back pressure that holds the present bottomhole pressure at each step down to pumps off. */
export function buildConnectionTable(friction: Friction, flowGpm: number, sbpPsi: number): ConnectionStep[] {
  const heldPsi = sbpPsi + computeFrictionPsi(friction, flowGpm);
  return CONNECTION_RATE_FRACTIONS.map((fraction) => {
    const stepGpm = friction.atFlowGpm * fraction;
    const frictionPsi = computeFrictionPsi(friction, stepGpm);
    return { flowGpm: stepGpm, frictionPsi, sbpPsi: heldPsi - frictionPsi };
  });
}
