import { SECOND_MS } from '../dates';
import { computeFrictionPsi, computeHydrostaticPsi, findWindow } from '../hydraulics';
import { formatNumber } from '../numbers';
import { createTimer } from './filters';
import type { Verdict } from './rules';
import type { WellView } from './setup';
import { readSlow, type Signal } from './signals';

const BELOW_WINDOW_MS = 15 * SECOND_MS;
const OFF_SETPOINT_MS = 45 * SECOND_MS;
const OFF_SETPOINT_PSI = 25;
const OFF_SETPOINT_SHARE = 0.08;
/** Below this share of the full rate a PLC adds back pressure of its own, to replace friction. */
const FULL_RATE_SHARE = 0.97;
const END_OF_TRAVEL_PCT = 1;

const psi = (value: number): string => `${formatNumber(value)} psi`;

/** Judges the value as it arrived, unfiltered and at once. */
export function judgeHighBackPressure({ signals, setup: { limits } }: WellView): Verdict {
  const sbpPsi = signals.sbpPsi.raw;
  if (!limits) return null;
  if (sbpPsi === null) return 'unknown';
  if (sbpPsi <= limits.maxSurfacePsi) return null;
  return {
    severity: 'critical',
    size: sbpPsi - limits.maxSurfacePsi,
    describe: () =>
      `Back pressure reached ${psi(Math.ceil(sbpPsi))}, above the maximum of ${psi(limits.maxSurfacePsi)}.`,
  };
}

function findFrictionPsi({ pumps, setup: { inputs } }: WellView): number | null {
  if (pumps.source !== 'flow') return null;
  if (!pumps.isRunning) return 0;
  if (inputs.frictionPsi === null || inputs.frictionFlowGpm === null) return null;
  return computeFrictionPsi({ psi: inputs.frictionPsi, atFlowGpm: inputs.frictionFlowGpm }, pumps.gpm);
}

/** The feed's last value serves, unless it has gone stale and someone has typed one. */
function chooseInput(signal: Signal, typed: number | null): number | null {
  return (signal.value === null ? typed : null) ?? readSlow(signal) ?? typed;
}

/** The back pressure that balances the pore pressure, or null if an input is unknown. */
export function findNeededPsi(well: WellView): number | null {
  const { signals, setup } = well;
  if (!setup.limits) return null;
  const tvdFt = chooseInput(signals.tvdFt, setup.inputs.tvdFt);
  const mudPpg = chooseInput(signals.mudWeightPpg, setup.inputs.mudWeightPpg);
  const frictionPsi = findFrictionPsi(well);
  if (tvdFt === null || mudPpg === null || frictionPsi === null) return null;
  const window = findWindow(setup.limits, tvdFt);
  return window && window.porePsi - computeHydrostaticPsi(mudPpg, tvdFt) - frictionPsi;
}

export function createLowBackPressureRule(): (well: WellView) => Verdict {
  const belowFor = createTimer();

  return (well) => {
    const { time, sbpPsi } = well.signals;
    const neededPsi = findNeededPsi(well);
    const actualPsi = sbpPsi.value;
    const isBelow = neededPsi !== null && actualPsi !== null && actualPsi < neededPsi;
    if (belowFor(time, isBelow) < BELOW_WINDOW_MS || !isBelow) {
      return actualPsi === null && well.setup.limits ? 'unknown' : null;
    }
    return {
      severity: 'critical',
      size: neededPsi - actualPsi,
      describe: () =>
        `Calculated bottomhole pressure fell to ${psi(Math.ceil(neededPsi - actualPsi))} below the plan's pore pressure, ` +
        `with ${psi(actualPsi)} of back pressure.`,
    };
  };
}

export function createChokeResponseRule(): (well: WellView) => Verdict {
  const offFor = createTimer();
  const pinnedFor = createTimer();
  let lastSetpointPsi: number | null = null;
  let hasTravelled = false;

  function judgeSetpoint({ signals, pumps }: WellView, setpointPsi: number): Verdict {
    const sbpPsi = signals.sbpPsi.value;
    if (setpointPsi !== lastSetpointPsi || sbpPsi === null) offFor(signals.time, false);
    lastSetpointPsi = setpointPsi;
    if (sbpPsi === null) return 'unknown';
    const errorPsi = sbpPsi - setpointPsi;
    const isAtFullRate = pumps.isRunning && pumps.isSettled && pumps.gpm >= FULL_RATE_SHARE * pumps.fullGpm;
    const isOff = Math.abs(errorPsi) > Math.max(OFF_SETPOINT_PSI, OFF_SETPOINT_SHARE * setpointPsi);
    if (offFor(signals.time, isOff && (errorPsi < 0 || isAtFullRate)) < OFF_SETPOINT_MS) return null;
    return {
      severity: 'warning',
      size: Math.abs(errorPsi),
      describe: () =>
        `Back pressure is not following the setpoint of ${psi(setpointPsi)}: it read ${psi(sbpPsi)}.`,
    };
  }

  /** With no setpoint to compare, a choke that has run out of travel is the sign. */
  function judgeTravel({ signals, pumps }: WellView): Verdict {
    const openPct = signals.chokePct.value;
    const isAtEnd = openPct !== null && Math.min(openPct, 100 - openPct) < END_OF_TRAVEL_PCT;
    hasTravelled ||= openPct !== null && !isAtEnd;
    const isPinned = isAtEnd && hasTravelled && pumps.isRunning;
    if (pinnedFor(signals.time, isPinned) < OFF_SETPOINT_MS || openPct === null) return null;
    return {
      severity: 'warning',
      describe: () =>
        `The choke is fully ${openPct > 50 ? 'open' : 'shut'} and has no travel left to hold the pressure.`,
    };
  }

  return (well) =>
    well.setup.setpointPsi === null ? judgeTravel(well) : judgeSetpoint(well, well.setup.setpointPsi);
}
