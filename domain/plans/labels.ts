/** Moves ascending positions apart until they are `gap` from each other, with none past `end`. */
export function spreadLabels(positions: readonly number[], gap: number, end: number): number[] {
  let previous = -Infinity;
  return positions.map((position, index) => {
    const latest = end - (positions.length - 1 - index) * gap;
    return (previous = Math.min(Math.max(position, previous + gap), latest));
  });
}
