import type { InputLine } from './inputs';

export interface Difference {
  label: string;
  mine: string | null;
  current: string | null;
}

/** The lines in which two copies of a record differ. A label that repeats is paired in order. */
export function listDifferences(mine: readonly InputLine[], current: readonly InputLine[]): Difference[] {
  const unpaired = [...current];
  const pairs = mine.map(({ label, value }): Difference => {
    const index = unpaired.findIndex((line) => line.label === label);
    const [other] = index < 0 ? [] : unpaired.splice(index, 1);
    return { label, mine: value, current: other?.value ?? null };
  });
  return [
    ...pairs.filter((pair) => pair.mine !== pair.current),
    ...unpaired.map(({ label, value }) => ({ label, mine: null, current: value })),
  ];
}
