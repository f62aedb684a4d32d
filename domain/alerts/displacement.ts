// Mud that crosses the meters without entering or leaving the rock.
import { createFollower } from './filters';
import type { WellView } from './setup';
import { readSlow } from './signals';

/** Mud at a bulk modulus of 14,000 bar, in 5 in pipe and the annulus of a 9 in hole. */
const STRING_GAL_PER_PSI_FT = 3.4e-6;
const ANNULUS_GAL_PER_PSI_FT = 11e-6;
const ASSUMED_DEPTH_FT = 10_000;
/** The real pipe and hole are not known, so the truth may be this much more, or as little as nothing. */
const COMPRESSION_DOUBT = 0.6;
const PLAY_GAL = 2;
/** By then the float valve has shut, and the standpipe may be bled off or tested on its own. */
const STRING_ISOLATED_MS = 30_000;
/** Closed-ended 5 1/2 in pipe. */
const PIPE_GAL_PER_FT = 1.3;
const PLAY_FT = 3;

export interface Compression {
  /** Squeezed into the well during this row; negative when released. */
  storedGal: number;
  /** How much gain, and how much loss, a wrong estimate could show in this row. */
  gainDoubtGal: number;
  lossDoubtGal: number;
}

export function createCompressionModel(): (well: WellView) => Compression {
  const [stringStep, stringMove] = [createFollower(), createFollower()];
  const [annulusStep, annulusMove] = [createFollower(), createFollower()];

  return ({ signals, pumps }) => {
    const depthFt = readSlow(signals.depthFt) ?? ASSUMED_DEPTH_FT;
    const isIsolated = !pumps.isRunning && signals.time - pumps.changedAt > STRING_ISOLATED_MS;
    const string = STRING_GAL_PER_PSI_FT * Math.min(depthFt, readSlow(signals.bitDepthFt) ?? depthFt);
    const annulus = ANNULUS_GAL_PER_PSI_FT * depthFt;
    const spp = signals.sppPsi.value;
    const sbp = signals.sbpPsi.value;
    const stringShare = isIsolated ? 0 : string;
    const stringGal = stringShare * stringMove(spp, PLAY_GAL / string);
    const annulusGal = annulus * annulusMove(sbp, PLAY_GAL / annulus);
    const squeezedGal = Math.max(0, stringGal) + Math.max(0, annulusGal);
    const releasedGal = squeezedGal - stringGal - annulusGal;
    return {
      storedGal: stringShare * stringStep(spp, 0) + annulus * annulusStep(sbp, 0),
      gainDoubtGal: squeezedGal + COMPRESSION_DOUBT * releasedGal,
      lossDoubtGal: releasedGal + COMPRESSION_DOUBT * squeezedGal,
    };
  };
}

/** Returns the most that moving pipe can have pushed out in this row; negative when it is pulled. */
export function createPipeModel(): (well: WellView) => number {
  const move = createFollower();
  return ({ signals: { bitDepthFt, depthFt } }) => {
    // Drilling ahead makes the room that it takes, so only travel off bottom counts.
    const offBottomFt = bitDepthFt.value === null ? null : bitDepthFt.value - (readSlow(depthFt) ?? 0);
    return PIPE_GAL_PER_FT * move(offBottomFt, PLAY_FT);
  };
}
