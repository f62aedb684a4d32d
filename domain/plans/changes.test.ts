import { listDesignChanges } from './changes';

const casing = (string, sizeIn, setDepthFt) => ({
  string,
  sizeIn,
  weightLbPerFt: 47,
  grade: 'L-80',
  setDepthFt,
});
const DESIGN = {
  formations: [{ name: 'Mesa', topFt: 0, porePpg: 11.7, fracPpg: 12.8 }],
  casings: [casing('Intermediate', 9.625, 9400), casing('Liner', 7, 14_000)],
  mudProgram: [{ topFt: 9400, bottomFt: 14_000, mudType: 'Oil', minPpg: 11.1, maxPpg: 11.4 }],
  maxSurfacePsi: 650,
};

test('a copy changes nothing', () => {
  expect(listDesignChanges(DESIGN, structuredClone(DESIGN))).toEqual([]);
});

test('names each changed figure, and an inserted row does not disturb those below it', () => {
  const revised = {
    ...DESIGN,
    casings: [casing('Surface', 13.375, 2000), casing('Intermediate', 9.625, 9800)],
    mudProgram: [{ ...DESIGN.mudProgram[0], mudType: 'Brine' }],
    maxSurfacePsi: 1000,
  };
  expect(listDesignChanges(DESIGN, revised)).toEqual([
    'Maximum surface pressure: 650 psi → 1,000 psi',
    'Casing Surface: added (size 13.375 in, weight 47 lb/ft, grade L-80, set depth 2,000 ft TVD)',
    'Casing Intermediate, set depth: 9,400 → 9,800 ft TVD',
    'Casing Liner: removed (size 7 in, weight 47 lb/ft, grade L-80, set depth 14,000 ft TVD)',
    'Mud from 9,400 ft, mud type: Oil → Brine',
  ]);
});
