import { CHANNEL_INFO, CHANNELS } from '@domain/readings';
import { findFactor, findQuantity } from '@domain/units';
import type { Line } from './csvLines';
import type { Column } from './table';
import { parseUtcOffset } from './timestamps';

/** The last bracket, which may hold another, such as the (g) of a gauge pressure. */
const BRACKETED_UNIT = /^(.+?)\s*[([{]((?:[^()[\]{}]|\([^()]*\))*)[)\]}]$/s;
const TRAILING_UNIT = /^(.+)[\s_,.:]+([^\s_]+)$/s;
const DASH = /[−\p{Pd}]/gu;
/** Etc/GMT+6 is six hours behind UTC, so it is kept whole and settles nothing. */
const OFFSET_ZONE =
  /Etc\/GMT[-+]\d+|(?:UTC|GMT)(?:[\s([]*(?:offset:?\s*)?([-+]\s*\d[\d:.,]*))?|(?<!\d)[-+]\d\d:?\d\d\b/i;
/** CET, CST, MDT and the like. Several mean different offsets in different countries. */
const NAMED_ZONE = /(?:^|[\s([])((?:[A-Z]{1,2}[SD]|[CEW]E|[EW]A)T|MSK)(?:$|[)\]])/;
/** Above a unit, these are part of the name: "Depth (bit)" is another measurement than "Depth". */
const QUALIFIER = /^(in|out|returns?|bit|hole|tvd|trip( tank)?|set ?point|target|plan|min|max)$/i;
const TRAILING_ZONE = /^(.+?)[\s_]+((?:UTC|GMT)\s*[-+−–][\s\d:.]+)$/i;

function simplify(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** "Flow in" is not a flow measured in inches. */
function isUnit(text: string): boolean {
  return findQuantity(text) !== null && simplify(text) !== 'in';
}

function splitHeading(text: string): [name: string, unit: string | null] {
  const field = CHANNELS.find((channel) => simplify(channel) === simplify(text));
  if (field) return [text, CHANNEL_INFO[field].unit];
  const [, name, unit] = BRACKETED_UNIT.exec(text) ?? TRAILING_ZONE.exec(text) ?? [];
  if (name) return [name, unit?.trim() || null];
  const [, stem, suffix = ''] = TRAILING_UNIT.exec(text) ?? [];
  return stem && isUnit(suffix) ? [stem, suffix] : [text, null];
}

/** "SPPA (kPa)", "SPPA [kPa]" and "SPPA_kPa" are a name and a unit. A `Reading` field implies its own. */
export function readHeading(heading: string, unitBelow = ''): Column {
  const text = heading.replace(/^#\s*/, '').replace(/\s+/g, ' ');
  const [mnemonic, unit] = splitHeading(text);
  const column = { mnemonic, unit: unitBelow || unit, description: null, nullValue: null };
  const quantity = findQuantity(unitBelow);
  if (!quantity || !unit) return column;
  if (QUALIFIER.test(unit)) return { ...column, mnemonic: text };
  const isContradicted = isUnit(unit) && findFactor(unit, quantity) !== findFactor(unitBelow, quantity);
  // That is no unit that we know, so the column is refused until one is given.
  return isContradicted ? { ...column, unit: `both ${unit} and ${unitBelow}` } : column;
}

/** Units may stand on a line of their own under the names. */
export function readColumns(header: Line, next?: Line): { columns: Column[]; unitLine: Line | null } {
  const units = next?.cells.map((cell) => cell.replace(/^[([](.*)[)\]]$/, '$1').replace(/^-+$/, '')) ?? [];
  const areUnits =
    units.some((unit) => findQuantity(unit) || /^(UTC|GMT)/i.test(unit)) &&
    !units.some((unit) => /^[-+]?\d[\d.,]*$/.test(unit));
  const columns = header.cells.map((heading, index) => readHeading(heading, areUnits ? units[index] : ''));
  while (columns.at(-1)?.mnemonic === '') columns.pop();
  return { columns, unitLine: (areUnits && next) || null };
}

interface Zone {
  name: string;
  offsetMinutes: number | null;
}

function findZone(text: string): Zone | null {
  const [offsetName, offset] = OFFSET_ZONE.exec(text.replace(DASH, '-')) ?? [];
  const name = offsetName ?? NAMED_ZONE.exec(text)?.[1];
  return name ? { name, offsetMinutes: parseUtcOffset((offset ?? name).replaceAll(' ', '')) } : null;
}

/** The first zone that the texts name, as in "Time (UTC+2)". Two offsets that disagree settle nothing. */
export function readZone(texts: readonly (string | undefined)[]): Zone | null {
  const [first, ...others] = texts.flatMap((text) => findZone(text ?? '') ?? []);
  if (!first) return null;
  const rival = others.find(
    ({ offsetMinutes }) => offsetMinutes !== null && offsetMinutes !== first.offsetMinutes,
  );
  return rival ? { name: `${first.name} and ${rival.name}`, offsetMinutes: null } : first;
}

export function findColumn(columns: readonly Column[], name: RegExp): number {
  return columns.findIndex((column) => name.test(simplify(column.mnemonic)));
}

/** A mapping goes by name, so the second "Flow Out" becomes "Flow Out #2". */
export function numberNamesakes(columns: readonly Column[]): Column[] {
  const counts = new Map<string, number>();
  return columns.map((column) => {
    const { mnemonic } = column;
    const count = (counts.get(mnemonic.toLowerCase()) ?? 0) + 1;
    counts.set(mnemonic.toLowerCase(), count);
    return count > 1 && mnemonic
      ? { ...column, mnemonic: `${mnemonic} #${count}`, sharedName: mnemonic }
      : column;
  });
}
