import { findCurve, isSameMnemonic } from '@domain/channels';
import { WitsmlError } from './errors';
import { parseDecimal, type Column, type Table } from './table';
import { parseTimestamp } from './timestamps';
import { listChildren, readAttribute, readText, type XmlElement } from './xml';

export interface LogCurve extends Column {
  /** 1-based, in WITSML 1.3.1.1 only. */
  columnIndex: number | null;
  /** When the curve last had a value. */
  endTime: number | null;
}

export interface LogHeader {
  uid: string;
  wellUid: string;
  wellboreUid: string;
  name: string;
  /** Null in a reply that carries only rows. */
  indexType: string | null;
  indexCurve: string | null;
  isDecreasing: boolean;
  /** The time of the newest row, as far as the header knows. */
  endTime: number | null;
  delimiter: string | null;
  nullValue: string | null;
  curves: LogCurve[];
}

function readInstant(parent: XmlElement, name: string): number | null {
  return parseTimestamp(readText(parent, name) ?? '');
}

function readCurve(element: XmlElement, logNullValue: string | null): LogCurve {
  const columnIndex = readText(element, 'columnIndex');
  return {
    mnemonic: readText(element, 'mnemonic') ?? readAttribute(element, 'uid') ?? '',
    unit: readText(element, 'unit'),
    description: readText(element, 'curveDescription'),
    nullValue: readText(element, 'nullValue') ?? logNullValue,
    columnIndex: columnIndex === null ? null : Number(columnIndex),
    endTime: readInstant(element, 'maxDateTimeIndex'),
  };
}

export function readLogHeader(log: XmlElement): LogHeader {
  const uid = readAttribute(log, 'uid') ?? '';
  const nullValue = readText(log, 'nullValue');
  const isDecreasing = readText(log, 'direction')?.toLowerCase() === 'decreasing';
  const ends = [
    readInstant(log, 'endDateTimeIndex'),
    isDecreasing ? readInstant(log, 'startDateTimeIndex') : null,
  ];
  const knownEnds = ends.filter((time) => time !== null);
  return {
    uid,
    wellUid: readAttribute(log, 'uidWell') ?? '',
    wellboreUid: readAttribute(log, 'uidWellbore') ?? '',
    name: readText(log, 'name') ?? uid,
    indexType: readText(log, 'indexType'),
    indexCurve: readText(log, 'indexCurve'),
    isDecreasing,
    endTime: knownEnds.length > 0 ? Math.max(...knownEnds) : null,
    // Not trimmed: a tab is a delimiter too.
    delimiter: listChildren(log, 'dataDelimiter')[0]?.text || null,
    nullValue,
    curves: listChildren(log, 'logCurveInfo').map((curve) => readCurve(curve, nullValue)),
  };
}

/** False for a log that says it is indexed by depth or by elapsed time. */
export function mayBeTimeLog({ indexType }: LogHeader): boolean {
  return indexType === null || /^date\s*time$/i.test(indexType);
}

export function describeWrongIndex({ name, indexType }: LogHeader): string {
  return `The log "${name}" is indexed by ${indexType ?? 'something other than time'}. Live data needs a log indexed by date and time.`;
}

function refuse(header: LogHeader, reason: string): never {
  throw new WitsmlError('unreadable', `The log "${header.name}" ${reason}`);
}

/** The lists are comma-separated by the standard, but some stores use the rows' delimiter in them too. */
function splitList(list: string, delimiter: string): string[] {
  return list.split(list.includes(',') ? ',' : delimiter).map((item) => item.trim());
}

function describeColumn(mnemonic: string, unit: string | null, header: LogHeader, known?: LogHeader): Column {
  const stated = findCurve(header.curves, mnemonic);
  const remembered = known && findCurve(known.curves, mnemonic);
  return {
    mnemonic,
    unit: unit || (stated?.unit ?? remembered?.unit ?? null),
    description: stated?.description ?? remembered?.description ?? null,
    nullValue: stated?.nullValue ?? remembered?.nullValue ?? header.nullValue ?? known?.nullValue ?? null,
  };
}

/** WITSML 1.3.1.1 has no `mnemonicList`: each curve gives its own position. */
function listNamesByPosition(header: LogHeader): string[] {
  const { curves } = header;
  if (curves.length === 0) refuse(header, 'has rows but no mnemonicList, so its columns are unknown.');
  if (curves.every((curve) => curve.columnIndex === null)) {
    refuse(
      header,
      'has rows but neither a mnemonicList nor a columnIndex, so the order of its columns is unknown.',
    );
  }
  const placed = curves.filter((curve) => curve.columnIndex !== null);
  // The standard counts from 1, but a store that has a column 0 can only be counting from there.
  const first = placed.some((curve) => curve.columnIndex === 0) ? 0 : 1;
  const names: (string | undefined)[] = [];
  for (const { mnemonic, columnIndex } of placed) {
    const position = Number(columnIndex) - first;
    if (
      !Number.isInteger(position) ||
      position < 0 ||
      position > MAX_COLUMNS ||
      names[position] !== undefined
    ) {
      refuse(
        header,
        `gives ${mnemonic} the columnIndex ${columnIndex}, which is impossible or already taken.`,
      );
    }
    names[position] = mnemonic;
  }
  return Array.from(names, (name) => name ?? '');
}

const MAX_COLUMNS = 5000;

function readColumns(block: XmlElement, delimiter: string, header: LogHeader, known?: LogHeader): Column[] {
  const mnemonicList = readText(block, 'mnemonicList');
  const unitList = readText(block, 'unitList');
  const names = mnemonicList === null ? listNamesByPosition(header) : splitList(mnemonicList, delimiter);
  const units = mnemonicList === null || unitList === null ? null : splitList(unitList, delimiter);
  if (names.length > MAX_COLUMNS) refuse(header, `has more than ${MAX_COLUMNS} columns.`);
  if (units && units.length !== names.length) {
    refuse(
      header,
      `names ${names.length} columns in its mnemonicList but ${units.length} in its unitList, so its values cannot be told apart.`,
    );
  }
  return names.map((name, index) => describeColumn(name, units?.[index] ?? null, header, known));
}

export interface TableOptions {
  /** The log's full header. A reply that carries only rows leaves out null values and the delimiter. */
  known?: LogHeader;
  /** For timestamps that name no zone. */
  utcOffsetMinutes?: number;
}

/** One table for each `logData` block that has rows, with that block's own columns and units. */
export function readLogTables(log: XmlElement, { known, utcOffsetMinutes }: TableOptions = {}): Table[] {
  const header = readLogHeader(log);
  const delimiter = header.delimiter ?? known?.delimiter ?? ',';
  const indexCurve = header.indexCurve ?? known?.indexCurve ?? '';
  let rowsBefore = 0;
  return listChildren(log, 'logData').flatMap((block): Table[] => {
    const rows = listChildren(block, 'data').filter((row) => row.text.trim() !== '');
    if (rows.length === 0) return [];
    const columns = readColumns(block, delimiter, header, known);
    const named = columns.findIndex(
      (column) => indexCurve !== '' && isSameMnemonic(column.mnemonic, indexCurve),
    );
    const timeColumn = Math.max(named, 0);
    const firstRow = rowsBefore + 1;
    rowsBefore += rows.length;
    return [
      {
        columns,
        timeColumn,
        rowCount: rows.length,
        readCells: (row) => rows[row]?.text.split(delimiter) ?? [],
        readTime: (cells) => parseTimestamp(cells[timeColumn] ?? '', utcOffsetMinutes),
        readNumber: parseDecimal,
        nameRow: (row) => `Row ${firstRow + row}`,
      },
    ];
  });
}
