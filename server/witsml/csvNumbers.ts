import type { Line } from './csvLines';
import { quote, WitsmlError } from './errors';
import { parseDecimal } from './table';

export type DecimalMark = 'point' | 'comma';

const EITHER_MARK = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_FORMS: Record<DecimalMark, RegExp> = {
  point: /^[-+]?([1-9]\d{0,2}([,\s'’]\d{3})+|\d*)(\.\d*)?(e[-+]?\d+)?$/i,
  comma: /^[-+]?([1-9]\d{0,2}([.\s'’]\d{3})+|\d*)(,\d*)?(e[-+]?\d+)?$/i,
};

/** The first number that can be read only one way settles the mark for the whole file. */
export function findDecimalMark(
  rows: readonly Line[],
  measured: readonly number[],
  delimiter: string,
): DecimalMark {
  let unsettled: string | null = null;
  for (const { number, cells } of rows) {
    for (const cell of measured.map((index) => cells[index] ?? '')) {
      if (EITHER_MARK.test(cell)) unsettled ??= `Line ${number} has ${quote(cell)}`;
      else if (/\d/.test(cell) && NUMBER_FORMS.point.test(cell) !== NUMBER_FORMS.comma.test(cell)) {
        return NUMBER_FORMS.point.test(cell) ? 'point' : 'comma';
      }
    }
  }
  if (unsettled === null || delimiter === ',') return 'point';
  throw new WitsmlError(
    'unreadable',
    `${unsettled}, which could have a decimal mark or a thousands mark. Add --decimal-mark point or --decimal-mark comma.`,
  );
}

export function createNumberReader(mark: DecimalMark): (cell: string) => number {
  const grouping = mark === 'point' ? /[,\s'’]/g : /[.\s'’]/g;
  return (cell) => {
    // Most cells are plain digits, which need none of the patterns.
    const plain = parseDecimal(mark === 'point' ? cell : cell.replace(',', '.'));
    if (!Number.isNaN(plain) && (mark === 'point' || !cell.includes('.'))) return plain;
    const text = cell.replace('−', '-').replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
    return NUMBER_FORMS[mark].test(text) ? parseDecimal(text.replace(grouping, '').replace(',', '.')) : NaN;
  };
}
