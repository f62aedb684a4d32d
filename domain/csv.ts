// This build of the library brings its own Buffer, which Hermes lacks.
import { stringify } from 'csv-stringify/browser/esm/sync';

export type Cell = string | number | null;

const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** Text that a spreadsheet would run as a formula gains a leading apostrophe. Numbers stay numbers. */
export function writeCsvRows(rows: readonly (readonly Cell[])[]): string {
  return stringify(rows as Cell[][], {
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: { string: (text) => (FORMULA_START.test(text) ? `'${text}` : text) },
  });
}

/** A whole file. The byte order mark makes Excel read it as UTF-8. */
export function writeCsv(rows: readonly (readonly Cell[])[]): string {
  return `\uFEFF${writeCsvRows(rows)}`;
}
