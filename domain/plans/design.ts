import stringify from 'fast-json-stable-stringify';
import { computeMaaspPsi } from '../hydraulics';
import { formatNumber } from '../numbers';
import { invalid, type Problem } from '../records/definition';
import type { Design, Formation } from '../records/plans';

export const EMPTY_DESIGN: Design = { formations: [], casings: [], mudProgram: [], maxSurfacePsi: null };

export function designOf({ formations, casings, mudProgram, maxSurfacePsi }: Design): Design {
  return { formations, casings, mudProgram, maxSurfacePsi };
}

export function isSameDesign(a: Design, b: Design): boolean {
  return stringify(designOf(a)) === stringify(designOf(b));
}

/** Rows out of order, overlaps, and windows that are upside down. A draft may be incomplete but not wrong. */
export function findDesignProblems({ formations, casings, mudProgram }: Design): Problem[] {
  const problems: Problem[] = [];
  const refuse = (path: string, message: string): number => problems.push(invalid(message, path));

  formations.forEach(({ topFt, porePpg, fracPpg }, index) => {
    const above = formations[index - 1];
    if (above && topFt <= above.topFt)
      refuse(`formations[${index}].topFt`, `Top must be deeper than that of ${above.name}.`);
    if (fracPpg <= porePpg)
      refuse(`formations[${index}].fracPpg`, 'The fracture gradient must be above the pore gradient.');
  });
  casings.forEach(({ sizeIn, setDepthFt }, index) => {
    const outer = casings[index - 1];
    if (setDepthFt <= (outer?.setDepthFt ?? 0)) {
      refuse(
        `casings[${index}].setDepthFt`,
        `Set depth must be below ${outer ? `the ${outer.string} shoe` : 'the surface'}.`,
      );
    }
    if (outer && sizeIn >= outer.sizeIn)
      refuse(`casings[${index}].sizeIn`, `It must fit inside ${outer.string}.`);
  });
  mudProgram.forEach(({ topFt, bottomFt, minPpg, maxPpg }, index) => {
    const above = mudProgram[index - 1];
    if (above && topFt < above.bottomFt) {
      refuse(
        `mudProgram[${index}].topFt`,
        `This overlaps the interval above, which ends at ${formatNumber(above.bottomFt)} ft.`,
      );
    }
    if (bottomFt <= topFt) refuse(`mudProgram[${index}].bottomFt`, 'Bottom must be deeper than top.');
    if (maxPpg < minPpg)
      refuse(`mudProgram[${index}].maxPpg`, 'The highest density cannot be below the lowest.');
  });
  return problems;
}

/** What must still be entered before the plan can be submitted. */
export function listMissingParts({ formations, casings, mudProgram, maxSurfacePsi }: Design): string[] {
  return [
    formations.length === 0 && 'a formation',
    casings.length === 0 && 'a casing string',
    mudProgram.length === 0 && 'a mud interval',
    maxSurfacePsi === null && 'the maximum surface pressure',
  ].filter((part) => part !== false);
}

export interface Layer extends Formation {
  bottomFt: number;
}

/** Each formation runs to the next one's top, and the last a little past the deepest thing planned. */
export function listLayers({ formations, casings, mudProgram }: Design): Layer[] {
  const deepestFt = Math.max(
    (formations.at(-1)?.topFt ?? 0) + 500,
    casings.at(-1)?.setDepthFt ?? 0,
    mudProgram.at(-1)?.bottomFt ?? 0,
  );
  return formations.map((formation, index) => ({
    ...formation,
    bottomFt: formations[index + 1]?.topFt ?? deepestFt,
  }));
}

export interface ShoeLimit {
  string: string;
  shoeFt: number;
  mudWeightPpg: number;
  maaspPsi: number;
}

/** MAASP at each shoe that is drilled out, with the heaviest mud planned before the next one is set. */
export function listShoeLimits({ formations, casings, mudProgram }: Design): ShoeLimit[] {
  return casings.flatMap(({ string, setDepthFt: shoeFt }, index) => {
    const nextShoeFt = casings[index + 1]?.setDepthFt ?? Infinity;
    const rock = formations.filter(({ topFt }) => topFt <= shoeFt).pop();
    const muds = mudProgram.filter(({ topFt, bottomFt }) => bottomFt > shoeFt && topFt < nextShoeFt);
    if (!rock || muds.length === 0) return [];
    const mudWeightPpg = Math.max(...muds.map(({ maxPpg }) => maxPpg));
    return [{ string, shoeFt, mudWeightPpg, maaspPsi: computeMaaspPsi(rock.fracPpg, mudWeightPpg, shoeFt) }];
  });
}
