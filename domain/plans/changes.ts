import { PART_COLUMNS, PARTS, type Column, type Part } from '../drafts/plans';
import type { Design } from '../records/plans';

type Row = Record<string, string | number>;

const AS_ENTERED = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

const NAMES: Record<Part, (row: Row) => string> = {
  formations: ({ name }) => `Formation ${name}`,
  casings: ({ string }) => `Casing ${string}`,
  mudProgram: ({ topFt }) => `Mud from ${AS_ENTERED.format(Number(topFt))} ft`,
};

const unitOf = ({ unit }: Column): string => (unit ? ` ${unit}` : '');

export function formatCell(row: Row, { key, unit }: Column): string {
  return unit ? AS_ENTERED.format(Number(row[key])) : String(row[key]);
}

/** What a revision changes, one line for each figure. Rows are paired by name, and mud intervals by their top. */
export function listDesignChanges(before: Design, after: Design): string[] {
  const [was, is] = [before, after].map(({ maxSurfacePsi }) =>
    maxSurfacePsi === null ? 'none' : `${AS_ENTERED.format(maxSurfacePsi)} psi`,
  );
  return [
    ...(was === is ? [] : [`Maximum surface pressure: ${was} → ${is}`]),
    ...PARTS.flatMap((part) => listRowChanges(part, before[part], after[part])),
  ];
}

function listRowChanges(part: Part, before: readonly Row[], after: readonly Row[]): string[] {
  const nameOf = NAMES[part];
  const describeRow = (row: Row, fate: string): string =>
    `${nameOf(row)}: ${fate} (${PART_COLUMNS[part]
      .slice(1)
      .map((column) => `${column.label.toLowerCase()} ${formatCell(row, column)}${unitOf(column)}`)
      .join(', ')})`;
  const unpaired = [...before];
  const changes = after.flatMap((row) => {
    const index = unpaired.findIndex((other) => nameOf(other) === nameOf(row));
    const [old] = index < 0 ? [] : unpaired.splice(index, 1);
    if (!old) return [describeRow(row, 'added')];
    return PART_COLUMNS[part]
      .filter(({ key }) => old[key] !== row[key])
      .map(
        (column) =>
          `${nameOf(row)}, ${column.label.toLowerCase()}: ${formatCell(old, column)} → ${formatCell(row, column)}${unitOf(column)}`,
      );
  });
  return [...changes, ...unpaired.map((row) => describeRow(row, 'removed'))];
}
