import { computeHydrostaticPsi } from '../hydraulics';
import { formatNumber } from '../numbers';
import { MAX_RISKS, type Design } from '../records/plans';
import { listLayers, listShoeLimits } from './design';

const NARROW_WINDOW_PPG = 1;
const LONG_OPEN_HOLE_FT = 7000;

const ppg = (value: number): string => `${formatNumber(value, 1)} ppg`;
const feet = (value: number): string => `${formatNumber(value)} ft`;
const psi = (value: number): string => `${formatNumber(value)} psi`;

/** What in the plan itself an approver should look at twice, the gravest kinds first. */
export function listRisks(design: Design, plannedTdFt: number): string[] {
  const risks = [
    ...listShoeRisks(design),
    ...listMudRisks(design),
    ...listWindowRisks(design),
    ...listOpenHoleRisks(design, plannedTdFt),
  ];
  return risks.slice(0, MAX_RISKS);
}

function listShoeRisks(design: Design): string[] {
  const { maxSurfacePsi } = design;
  return listShoeLimits(design).flatMap(({ string, shoeFt, maaspPsi }) =>
    maxSurfacePsi !== null && maxSurfacePsi > maaspPsi
      ? [
          `The ${psi(maxSurfacePsi)} maximum is above the MAASP of ${psi(maaspPsi)} at the ${string} shoe (${feet(shoeFt)}).`,
        ]
      : [],
  );
}

function listMudRisks(design: Design): string[] {
  const risks: string[] = [];
  for (const { name, porePpg, fracPpg, ...layer } of listLayers(design)) {
    for (const { minPpg, maxPpg, ...mud } of design.mudProgram) {
      const bottomFt = Math.min(layer.bottomFt, mud.bottomFt);
      if (bottomFt <= Math.max(layer.topFt, mud.topFt)) continue;
      if (maxPpg > fracPpg) {
        risks.push(
          `Mud at ${ppg(maxPpg)} is above the fracture gradient of ${name} (${ppg(fracPpg)}): expect losses.`,
        );
      }
      if (minPpg < porePpg) {
        const neededPsi = computeHydrostaticPsi(porePpg - minPpg, bottomFt);
        const isHeld = neededPsi <= (design.maxSurfacePsi ?? 0);
        risks.push(
          `Mud at ${ppg(minPpg)} is below the pore gradient of ${name} (${ppg(porePpg)}). With the pumps off it needs ` +
            `${psi(neededPsi)} of back pressure at ${feet(bottomFt)}${isHeld ? '' : ', more than the plan allows'}.`,
        );
      }
    }
  }
  return risks;
}

function listWindowRisks({ formations }: Design): string[] {
  return formations
    .filter(({ porePpg, fracPpg }) => fracPpg - porePpg < NARROW_WINDOW_PPG)
    .map(
      ({ name, porePpg, fracPpg }) =>
        `Narrow window in ${name}: ${ppg(fracPpg - porePpg)} between pore and fracture.`,
    );
}

function listOpenHoleRisks({ casings }: Design, plannedTdFt: number): string[] {
  const ends = [...casings.map(({ setDepthFt }) => setDepthFt), plannedTdFt];
  return ends.flatMap((bottomFt, index) => {
    const topFt = ends[index - 1] ?? 0;
    return bottomFt - topFt > LONG_OPEN_HOLE_FT
      ? [
          `Long open hole: ${feet(bottomFt - topFt)} below ${topFt === 0 ? 'the surface' : `the shoe at ${feet(topFt)}`}.`,
        ]
      : [];
  });
}
