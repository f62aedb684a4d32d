import { parse } from 'csv-parse/sync';
import { formatNumber } from '@domain/numbers';
import { CHANNEL_INFO, CHANNELS } from '@domain/readings';
import { findQuantity } from '@domain/units';
import { createTimeReader, type TimeOptions } from './csvTimes';
import { quote, WitsmlError } from './errors';
import { parseDecimal, type Column, type Table } from './table';
import { parseUtcOffset } from './timestamps';

export type DecimalMark = 'point' | 'comma';

export interface CsvOptions extends TimeOptions {
  /** How to read 1,234 where the file does not settle it. */
  decimalMark?: DecimalMark;
}

interface Line {
  number: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** A title, the well's name and the like may stand above the header. */
const MAX_HEADER_LINE = 100;
const MAX_LINE_LENGTH = 200_000;
const MAX_LINES = 2_000_000;
/** No name, time or number is longer, so a longer cell is a remark whose end can go. */
const MAX_CELL_LENGTH = 200;
const DATE_NAME = /^(date|day|yyyymmdd|ddmmyyyy|mmddyyyy)(utc)?$/;
const TIME_NAME =
  /^(rig|log|local|utc)?(time|datetime|dateandtime|timestamp|dtim|hhmmss|epoch)(utc|gmt|local|stamp|s|ms)?$/;
/** Too short for an epoch time or a spreadsheet's serial date. */
const ELAPSED_TIME = /^\d{1,7}([.,]\d{1,3})?$/;
/** The time of day after a date. Spreadsheets write midnight there for a plain date. */
const DATE_CLOCK = /[T\s](\d\d?:[\d:.]+).*$/;
const BRACKETED_UNIT = /^(.+?)\s*[([{](.*)[)\]}]$/s;
const TRAILING_UNIT = /^(.+)[\s_,.:]+([^\s_]+)$/s;

function simplify(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** "SPPA (kPa)", "SPPA [kPa]" and "SPPA_kPa" are a name and a unit. A `Reading` field implies its own. */
function readHeading(heading: string): Column {
  const text = heading.replace(/^#\s*/, '').replace(/\s+/g, ' ');
  const field = CHANNELS.find((channel) => simplify(channel) === simplify(text));
  const column = {
    mnemonic: text,
    unit: field ? CHANNEL_INFO[field].unit : null,
    description: null,
    nullValue: null,
  };
  if (field) return column;
  const [, name, unit] = BRACKETED_UNIT.exec(text) ?? [];
  if (name) return { ...column, mnemonic: name, unit: unit?.trim() || null };
  const [, stem, suffix = ''] = TRAILING_UNIT.exec(text) ?? [];
  // "Flow in" is not a flow measured in inches.
  return stem && findQuantity(suffix) && simplify(suffix) !== 'in'
    ? { ...column, mnemonic: stem, unit: suffix }
    : column;
}

function findColumn(columns: readonly Column[], name: RegExp): number {
  return columns.findIndex((column) => name.test(simplify(column.mnemonic)));
}

function splitLines(text: string, delimiter: string, toLine?: number): Line[] {
  const lines: Line[] = [];
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    to_line: toLine,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_LINE_LENGTH,
    on_record: (record: string[], { lines: number }) => {
      const cells = record.map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH).normalize('NFKC'));
      if (cells.some((cell) => cell !== '')) lines.push({ number, cells });
      return null;
    },
  });
  return lines;
}

function countHeadings({ cells }: Line): number {
  const columns = cells.map(readHeading);
  const hasTime = findColumn(columns, TIME_NAME) >= 0 || findColumn(columns, DATE_NAME) >= 0;
  return hasTime ? cells.filter((cell) => /^\D/.test(cell)).length : 0;
}

/** The header is the line with a time column and the most names, under whichever delimiter gives most. */
function findHeader(text: string): { delimiter: string; line: Line } {
  const top = text.slice(0, MAX_LINE_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    try {
      return splitLines(top, delimiter, MAX_HEADER_LINE).map((line) => ({
        delimiter,
        line,
        count: countHeadings(line),
      }));
    } catch {
      // Quotes that do not pair up under this delimiter rule it out.
      return [];
    }
  });
  const [best] = candidates.filter(({ count }) => count > 1).sort((a, b) => b.count - a.count);
  if (best) return best;
  throw new WitsmlError(
    'unreadable',
    'The file is neither WITSML XML nor a UTF-8 CSV with a time column. A CSV needs a header such as: time,sppPsi,SPPA (kPa)',
  );
}

function splitAllLines(text: string, delimiter: string): Line[] {
  if (text.split(/\r\n?|\n/, MAX_LINES + 1).length > MAX_LINES) {
    throw new WitsmlError(
      'tooLarge',
      `The file has more than ${formatNumber(MAX_LINES)} lines. Export a shorter time range.`,
    );
  }
  try {
    return splitLines(text, delimiter);
  } catch (error) {
    throw new WitsmlError('unreadable', `The file is malformed CSV. ${(error as Error).message}`);
  }
}

// ─── Numbers ───

const EITHER_MARK = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_FORMS: Record<DecimalMark, RegExp> = {
  point: /^[-+]?([1-9]\d{0,2}([,\s'’]\d{3})+|\d*)(\.\d*)?(e[-+]?\d+)?$/i,
  comma: /^[-+]?([1-9]\d{0,2}([.\s'’]\d{3})+|\d*)(,\d*)?(e[-+]?\d+)?$/i,
};

/** The first number that can be read only one way settles the mark for the whole file. */
function findDecimalMark(rows: readonly Line[], measured: readonly number[], delimiter: string): DecimalMark {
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

function createNumberReader(mark: DecimalMark): (cell: string) => number {
  const grouping = mark === 'point' ? /[,\s'’]/g : /[.\s'’]/g;
  return (cell) => {
    const text = cell.replace('−', '-').replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
    return NUMBER_FORMS[mark].test(text) ? parseDecimal(text.replace(grouping, '').replace(',', '.')) : NaN;
  };
}

// ─── The table ───

/** Units may stand on a line of their own under the names. */
function takeUnitLine(columns: Column[], rows: Line[]): void {
  const units = rows[0]?.cells.map((cell) => cell.replace(/^[([](.*)[)\]]$/, '$1')) ?? [];
  if (!units.some(findQuantity) || units.some((unit) => /^[-+]?\d[\d.,]*$/.test(unit))) return;
  for (const [index, column] of columns.entries()) column.unit = units[index] || column.unit;
  rows.shift();
}

/** A mapping goes by name, so the second "Flow Out" becomes "Flow Out #2". */
function numberNamesakes(columns: readonly Column[]): Column[] {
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

/** Of a time and a date column, returns the one that holds the instants, joining them where it takes both. */
function settleTimeColumn(rows: readonly Line[], clockColumn: number, dateColumn: number): number {
  if (clockColumn < 0 || dateColumn < 0) return Math.max(clockColumn, dateColumn);
  const isElapsed = rows.some(({ cells }) => ELAPSED_TIME.test(cells[clockColumn] ?? ''));
  const dateClocks = new Set(
    rows.flatMap(({ cells }) => DATE_CLOCK.exec(cells[dateColumn] ?? '')?.[1] ?? []),
  );
  if (isElapsed && dateClocks.size > 1) return dateColumn;
  for (const { cells } of rows) {
    if (/^\d\d?:/.test(cells[clockColumn] ?? ''))
      cells[clockColumn] = `${cells[dateColumn]?.replace(DATE_CLOCK, '')} ${cells[clockColumn]}`;
  }
  return clockColumn;
}

export interface CsvLog {
  table: Table;
  /** The first row's `wellId`, when there is such a column. */
  wellId: string | null;
  /** Whether the time column's heading gives its zone, as in "Time (UTC+2)". */
  hasZoneHeading: boolean;
}

export function readCsvLog(text: string, options: CsvOptions): CsvLog {
  const { delimiter, line: header } = findHeader(text);
  const columns = header.cells.map(readHeading);
  while (columns.at(-1)?.mnemonic === '') columns.pop();
  const rows = splitAllLines(text, delimiter).filter(
    // Files that were joined end to end repeat their header.
    ({ number, cells }) =>
      number > header.number && !header.cells.every((cell, index) => cell === cells[index]),
  );
  takeUnitLine(columns, rows);

  const [clockColumn, dateColumn] = [findColumn(columns, TIME_NAME), findColumn(columns, DATE_NAME)];
  const timeColumn = settleTimeColumn(rows, clockColumn, dateColumn);
  const zone = /(UTC|GMT)[^)\]]*/i.exec(header.cells[timeColumn] ?? '')?.[0];
  const headingOffset = parseUtcOffset(zone ?? '');
  const readTime = createTimeReader(
    rows.map(({ cells }) => cells[timeColumn] ?? ''),
    { dateOrder: options.dateOrder, utcOffsetMinutes: options.utcOffsetMinutes ?? headingOffset ?? 0 },
  );

  const wellColumn = findColumn(columns, /^wellid$/);
  const wellIds = new Set(rows.map(({ cells }) => cells[wellColumn]).filter(Boolean));
  if (wellIds.size > 1) {
    throw new WitsmlError(
      'unreadable',
      `The file mixes the rows of ${wellIds.size} wells. Save each well's rows in a file of its own.`,
    );
  }
  const measured = [...columns.keys()].filter(
    (index) => ![clockColumn, dateColumn, wellColumn].includes(index),
  );
  return {
    table: {
      columns: numberNamesakes(columns),
      timeColumn,
      rowCount: rows.length,
      readCells: (row) => rows[row]?.cells ?? [],
      readTime: (cells) => readTime(cells[timeColumn] ?? ''),
      readNumber: createNumberReader(options.decimalMark ?? findDecimalMark(rows, measured, delimiter)),
      nameRow: (row) => `Line ${rows[row]?.number}`,
    },
    wellId: [...wellIds][0] ?? null,
    hasZoneHeading: headingOffset !== null,
  };
}
