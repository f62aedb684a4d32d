import { csvFormatRow } from 'd3-dsv';

export type Cell = string | number | null;

const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** Text that a spreadsheet would run as a formula gains a leading apostrophe. Numbers stay numbers. */
function toText(cell: Cell): string {
  return typeof cell === 'string' && FORMULA_START.test(cell) ? `'${cell}` : String(cell ?? '');
}

export function writeCsvRows(rows: readonly (readonly Cell[])[]): string {
  return rows.map((row) => `${csvFormatRow(row.map(toText))}\r\n`).join('');
}

/** A whole file. The byte order mark makes Excel read it as UTF-8. */
export function writeCsv(rows: readonly (readonly Cell[])[]): string {
  return `\uFEFF${writeCsvRows(rows)}`;
}
