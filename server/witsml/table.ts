import {
  findCurve,
  findCurveFactor,
  findUnitFault,
  listMapped,
  type Curve,
  type Mapping,
} from '@domain/channels';
import { CHANNELS, createReading, type Channel, type Reading } from '@domain/readings';
import { CHANNEL_QUANTITY, listFactors } from '@domain/units';
import { quote } from './errors';

export interface Column extends Curve {
  /** The value that the log declares to mean "no value". */
  nullValue: string | null;
}

/** Rows of text under named columns: one `logData` block, or a CSV file. */
export interface Table {
  columns: Column[];
  timeColumn: number;
  rowCount: number;
  readCells(row: number): string[];
  readTime(cells: string[]): number | null;
  /** NaN for text that is not a number. */
  readNumber(cell: string): number;
  /** For messages: "Row 12", "Line 14". */
  nameRow(row: number): string;
}

export interface Decoded {
  /** In time order, one for each instant. */
  readings: Reading[];
  /** Mapped curves that were left out because their unit does not fit. */
  unitFaults: string[];
  /** The first few faults of single rows. */
  rowFaults: string[];
  faultyRowCount: number;
  /** Rows that were merged into another of the same instant. */
  mergedRowCount: number;
}

interface ColumnReader {
  channel: Channel;
  index: number;
  column: Column;
  factor: number;
  declaredNull: number;
  /** The undeclared null as it reads after a store has converted it from each unit. */
  convertedNulls: number[];
}

const USUAL_NULL = -999.25;
const UNDECLARED_NULLS = new Set([
  USUAL_NULL,
  -999.2,
  -999.3,
  -999,
  -999.99,
  -9999,
  -9999.25,
  -99999,
  -999250,
]);
/** Wide enough for a null that went through a 32-bit float, too narrow for a real value to land in. */
const NULL_TOLERANCE = 2e-6;
/** Above any rig measurement in any unit; loggers write the largest float for "bad value". */
const MAX_MAGNITUDE = 1e12;
const NO_VALUE_TEXT = /^(|[-+]?nan|[-+]?inf(inity)?|null|nil|none|n\/?a|#[a-z/0]+[!?]?|[-–—]+|\\N)$/i;
const ROUNDING = 1e4;
const MAX_ROW_FAULTS = 5;

const DECIMAL = /^\s*[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?\s*$/i;
const [ZERO, POINT] = ['0'.charCodeAt(0), '.'.charCodeAt(0)];
/** So many digits, and their power of ten, are exact in a double, so one division rounds as `Number` does. */
const MAX_EXACT_LENGTH = 15;

/** `Number` alone would take blank text for 0 and "0x10" for 16. */
function parseAnyDecimal(cell: string): number {
  return DECIMAL.test(cell) ? Number(cell) : NaN;
}

/** NaN for text that is not a number. Plain digits, which most cells are, take a much faster path. */
export function parseDecimal(cell: string): number {
  if (cell.length < 2 || cell.length > MAX_EXACT_LENGTH) return parseAnyDecimal(cell);
  let digits = 0;
  let scale = 0;
  for (let index = 0; index < cell.length; index += 1) {
    const code = cell.charCodeAt(index);
    if (code >= ZERO && code <= ZERO + 9) {
      digits = digits * 10 + code - ZERO;
      scale *= 10;
    } else if (code === POINT && scale === 0) scale = 1;
    else return parseAnyDecimal(cell);
  }
  return digits / (scale || 1);
}

function isNullValue(value: number, declaredNull: number): boolean {
  return (
    value === declaredNull || Math.abs(value) > MAX_MAGNITUDE || (value < 0 && UNDECLARED_NULLS.has(value))
  );
}

function convertValue(value: number, reader: ColumnReader): number | null {
  if (isNullValue(value, reader.declaredNull)) return null;
  const converted = value * reader.factor;
  if (value < 0 && reader.convertedNulls.some((mark) => Math.abs(converted / mark - 1) < NULL_TOLERANCE)) {
    return null;
  }
  // Adding zero turns -0 into 0.
  return Math.round(converted * ROUNDING) / ROUNDING + 0;
}

function planReaders(table: Table, mapping: Mapping, unitFaults: string[]): ColumnReader[] {
  return listMapped(mapping).flatMap(([channel, source]) => {
    const column = findCurve(table.columns, source.mnemonic);
    // A store leaves out a curve that has no value in the range.
    if (!column) return [];
    const factor = findCurveFactor(channel, column, source.unit);
    if (factor === null) {
      const fault = findUnitFault(channel, column, source.unit);
      if (fault && !unitFaults.includes(fault)) unitFaults.push(fault);
      return [];
    }
    return {
      channel,
      index: table.columns.indexOf(column),
      column,
      factor,
      declaredNull: parseDecimal(column.nullValue ?? ''),
      convertedNulls: listFactors(CHANNEL_QUANTITY[channel]).map((each) => each * USUAL_NULL),
    };
  });
}

/** Fills the reading from the cells, and says what was wrong with them, if anything. */
function fillReading(
  reading: Reading,
  cells: string[],
  table: Table,
  readers: ColumnReader[],
): string | null {
  let fault: string | null = null;
  for (const reader of readers) {
    const cell = cells[reader.index] ?? '';
    const value = table.readNumber(cell);
    if (!Number.isNaN(value)) reading[reader.channel] = convertValue(value, reader);
    else if (!NO_VALUE_TEXT.test(cell.trim()) && cell.trim() !== reader.column.nullValue) {
      fault = `has ${quote(cell)} under ${reader.column.mnemonic}, which is not a number and was left empty`;
    }
  }
  return fault;
}

/** Copies the values that `later` has onto `reading`. True when that changed anything. */
export function mergeReading(reading: Reading, later: Reading): boolean {
  let hasChanged = false;
  for (const channel of CHANNELS) {
    if (later[channel] === null || later[channel] === reading[channel]) continue;
    reading[channel] = later[channel];
    hasChanged = true;
  }
  return hasChanged;
}

/** Sorts in place, and returns one reading for each instant. */
export function orderReadings(readings: Reading[]): Reading[] {
  const ordered: Reading[] = [];
  let previous: Reading | undefined;
  for (const reading of readings.sort((a, b) => a.time - b.time)) {
    if (previous?.time === reading.time) mergeReading(previous, reading);
    else ordered.push((previous = reading));
  }
  return ordered;
}

/** One bad row never costs the others. `stamps` collects each instant as the log spelled it. */
export function decodeTables(
  tables: readonly Table[],
  mapping: Mapping,
  wellId: string,
  stamps?: Map<number, string>,
): Decoded {
  const rows: Reading[] = [];
  const unitFaults: string[] = [];
  const rowFaults: string[] = [];
  let faultyRowCount = 0;
  for (const table of tables) {
    const readers = planReaders(table, mapping, unitFaults);
    const width = table.columns.length;
    for (let row = 0; row < table.rowCount; row += 1) {
      const cells = table.readCells(row);
      const time = table.readTime(cells);
      let fault: string | null;
      if (time === null) {
        fault = `has ${quote(cells[table.timeColumn] ?? '')} for its time, which is not a date and time, and was skipped`;
      } else if (cells.length > width && cells.slice(width).some((cell) => cell.trim() !== '')) {
        fault = `has ${cells.length} cells for ${width} columns and was skipped`;
      } else {
        const reading = createReading(wellId, time);
        fault = fillReading(reading, cells, table, readers);
        if (cells.length < width)
          fault ??= `has ${cells.length} cells for ${width} columns; the last were left empty`;
        rows.push(reading);
        stamps?.set(time, (cells[table.timeColumn] ?? '').trim());
      }
      if (fault && ++faultyRowCount <= MAX_ROW_FAULTS) rowFaults.push(`${table.nameRow(row)} ${fault}.`);
    }
  }
  const readings = orderReadings(rows);
  return { readings, unitFaults, rowFaults, faultyRowCount, mergedRowCount: rows.length - readings.length };
}

/** A curve's values in its own unit and in row order, without nulls, from at most `maxRows` rows a table. */
export function sampleCurve(tables: readonly Table[], mnemonic: string, maxRows = Infinity): number[] {
  return tables.flatMap((table) => {
    const column = findCurve(table.columns, mnemonic);
    if (!column) return [];
    const index = table.columns.indexOf(column);
    const declaredNull = parseDecimal(column.nullValue ?? '');
    const values: number[] = [];
    const step = Math.max(1, Math.ceil(table.rowCount / maxRows));
    for (let row = 0; row < table.rowCount; row += step) {
      const value = table.readNumber(table.readCells(row)[index] ?? '');
      if (!Number.isNaN(value) && !isNullValue(value, declaredNull)) values.push(value);
    }
    return values;
  });
}

const SAMPLE_ROWS = 1000;

/** An unconnected sensor logs nothing, or a constant 0. */
export function isCurveAlive(tables: readonly Table[], curve: Curve): boolean {
  return sampleCurve(tables, curve.mnemonic, SAMPLE_ROWS).some((value) => value !== 0);
}
