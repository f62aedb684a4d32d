import { findColumn, numberNamesakes, readColumns, readHeading, readZone } from './csvHeadings';
import { splitLines, splitTopLines, type Line } from './csvLines';
import { createNumberReader, findDecimalMark, type DecimalMark } from './csvNumbers';
import { createTimeReader, type TimeOptions } from './csvTimes';
import { quote, WitsmlError } from './errors';
import type { Table } from './table';
import { hasZone } from './timestamps';

export interface CsvOptions extends TimeOptions {
  /** How to read 1,234 where the file does not settle it. */
  decimalMark?: DecimalMark;
}

const DELIMITERS = [',', ';', '\t', '|'];
/** A title, the well's name and the like may stand above the header. */
const MAX_HEADER_LINE = 100;
const DATE_NAME = /^(date|day|yyyymmdd|ddmmyyyy|mmddyyyy)(utc)?$/;
const TIME_NAME =
  /^(rig|log|local|utc)?(time|datetime|dateandtime|timestamp|dtim|hhmmss|epoch)(utc|gmt|local|stamp|s|ms)?$/;
/** Too short for an epoch time or a spreadsheet's serial date. */
const ELAPSED_TIME = /^\d{1,7}([.,]\d{1,3})?$/;
const EPOCH_TIME = /^\d{9,13}([.,]\d+)?$/;
/** The time of day after a date. Spreadsheets write midnight there for a plain date. */
const DATE_CLOCK = /[T\s](\d\d?:[\d:.]+).*$/;

function countHeadings({ cells }: Line): number {
  const columns = cells.map((cell) => readHeading(cell));
  const hasTime = findColumn(columns, TIME_NAME) >= 0 || findColumn(columns, DATE_NAME) >= 0;
  return hasTime ? cells.filter((cell) => /^\D/.test(cell)).length : 0;
}

/** The header is the line with a time column and the most names, under whichever delimiter gives most. */
function findHeader(text: string): { delimiter: string; line: Line } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    splitTopLines(text, delimiter, MAX_HEADER_LINE).map((line) => ({
      delimiter,
      line,
      count: countHeadings(line),
    })),
  );
  const [best] = candidates.filter(({ count }) => count > 1).sort((a, b) => b.count - a.count);
  if (best) return best;
  throw new WitsmlError(
    'unreadable',
    'The file is neither WITSML XML nor a UTF-8 CSV with a time column. A CSV needs a header such as: time,sppPsi,SPPA (kPa)',
  );
}

function isRepeat(line: Line, original: Line): boolean {
  return original.cells.every((cell, index) => cell === (line.cells[index] ?? ''));
}

function isOtherHeader(line: Line, header: Line): boolean {
  const sharedCount = line.cells.filter((cell) => cell !== '' && header.cells.includes(cell)).length;
  return sharedCount > 1 || countHeadings(line) >= countHeadings(header);
}

/** Files that were joined end to end repeat their header. Under another one, every later row would be misread. */
function dropRepeatedHeaders(lines: readonly Line[], header: Line, unitLine: Line | null): Line[] {
  const hasNumber = ({ cells }: Line): boolean => cells.some((cell) => /^\d/.test(cell));
  const firstRow = lines.findIndex(hasNumber);
  return lines.filter((line, index) => {
    if (isRepeat(line, header) || (unitLine && isRepeat(line, unitLine))) return false;
    // Above the first row, a second line of names only describes the columns.
    if (index < firstRow || hasNumber(line)) return true;
    const hasOtherUnits = isRepeat(lines[index - 1] ?? header, header) && readColumns(header, line).unitLine;
    if (!hasOtherUnits && !isOtherHeader(line, header)) return true;
    throw new WitsmlError(
      'unreadable',
      `Line ${line.number} changes the columns or their units. Save each part in a file of its own.`,
    );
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
  /** Whether the time column's heading or unit gives its zone, as in "Time (UTC+2)". */
  hasZoneHeading: boolean;
}

export function readCsvLog(text: string, options: CsvOptions): CsvLog {
  const { delimiter, line: header } = findHeader(text);
  const lines = splitLines(text, delimiter).filter(({ number }) => number > header.number);
  const { columns, unitLine } = readColumns(header, lines[0]);
  const rows = dropRepeatedHeaders(lines, header, unitLine);

  const [clockColumn, dateColumn] = [findColumn(columns, TIME_NAME), findColumn(columns, DATE_NAME)];
  const timeColumn = settleTimeColumn(rows, clockColumn, dateColumn);
  const zone = readZone(
    [timeColumn, dateColumn].flatMap((index) => [unitLine?.cells[index], header.cells[index]]),
  );
  const utcOffsetMinutes = options.utcOffsetMinutes ?? (zone ? zone.offsetMinutes : 0);
  const firstTime = rows[0]?.cells[timeColumn] ?? 'Z';
  if (zone && utcOffsetMinutes === null && !hasZone(firstTime) && !EPOCH_TIME.test(firstTime)) {
    throw new WitsmlError(
      'unreadable',
      `The times are in ${quote(zone.name)}, which does not settle their offset from UTC. Add it, as in --utc-offset +02:00.`,
    );
  }
  const readTime = createTimeReader(
    rows.map(({ cells }) => cells[timeColumn] ?? ''),
    { dateOrder: options.dateOrder, utcOffsetMinutes: utcOffsetMinutes ?? 0 },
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
    hasZoneHeading: zone !== null,
  };
}
