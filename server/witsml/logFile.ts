import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { parse as parsePath } from 'node:path';
import {
  checkMapping,
  findCurve,
  findCurveFactor,
  isSameMnemonic,
  listMapped,
  suggestMapping,
  type Curve,
  type Mapping,
} from '@domain/channels';
import { countOf, formatNumber } from '@domain/numbers';
import type { Reading } from '@domain/readings';
import { readCsvLog, type CsvOptions } from './csvLog';
import { WitsmlError } from './errors';
import { describeWrongIndex, mayBeTimeLog, readLogHeader, readLogTables } from './logs';
import { decodeTables, isCurveAlive, type Decoded, type Table } from './table';
import { hasZone } from './timestamps';
import { findDescendant, listChildren, parseXml, type XmlElement } from './xml';

const MAX_FILE_MB = 100;
const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;
const MAX_NAMES_SHOWN = 60;
/** UTF-16 text, workbooks and archives all have a NUL this near their start. */
const OPENING_LENGTH = 16;

export interface LogFileOptions extends CsvOptions {
  /** Replaces the suggested curve of each channel that it names. A blank mnemonic leaves the channel out. */
  map?: Mapping;
  /** By default the log's well uid, the CSV's `wellId` or the file's name. */
  wellId?: string;
}

export interface LogFile {
  /** In time order, one for each instant. */
  readings: Reading[];
  mapping: Mapping;
  curves: Curve[];
  /** What was left out or assumed. */
  warnings: string[];
}

interface Source {
  tables: Table[];
  curves: Curve[];
  wellId: string | null;
  hasZoneHeading: boolean;
}

function refuse(message: string): never {
  throw new WitsmlError('unreadable', message);
}

/** A saved SOAP reply holds its document as text. */
function openDocument(text: string): XmlElement {
  const root = parseXml(text, 'The file');
  if (root.name !== 'Envelope') return root;
  const inner = findDescendant(root, 'XMLout')?.text.trim();
  const call = findDescendant(root, 'Body')?.children[0]?.name ?? 'SOAP message';
  return inner ? parseXml(inner, "The reply's XMLout") : refuse(`The file is a ${call}, which holds no log.`);
}

function readWitsml(text: string, { utcOffsetMinutes }: LogFileOptions): Source {
  const root = openDocument(text);
  if (root.namespace.includes('witsmlv2'))
    refuse('The file is WITSML 2. Export the log as WITSML 1.4.1.1 or 1.3.1.1.');
  if (!['logs', 'log'].includes(root.name))
    refuse(`The file holds <${root.name}>, not a WITSML log (<logs>).`);
  const logs = (root.name === 'log' ? [root] : listChildren(root, 'log')).map((element) => ({
    element,
    header: readLogHeader(element),
  }));
  const timeLogs = logs.filter(({ header }) => mayBeTimeLog(header));
  if (!timeLogs[0]) refuse(logs[0] ? describeWrongIndex(logs[0].header) : 'The file holds no log.');
  const { header } = timeLogs[0];
  if (timeLogs.some((log) => log.header.wellUid !== header.wellUid)) {
    refuse("The file holds time logs of several wells. Save each well's logs in a file of its own.");
  }
  const tables = timeLogs.flatMap(({ element }) => readLogTables(element, { utcOffsetMinutes }));
  // A reply that carries only rows does not say how it is indexed.
  if (header.indexType === null && tables.some((table) => Number(table.readCells(0)[table.timeColumn]))) {
    refuse(describeWrongIndex({ ...header, indexType: 'depth or another number' }));
  }
  const curves = tables.length > 0 ? tables.flatMap((table) => table.columns) : header.curves;
  return { tables, curves, wellId: header.wellUid || null, hasZoneHeading: false };
}

function readCsv(text: string, options: LogFileOptions): Source {
  const { table, ...facts } = readCsvLog(text, options);
  return { ...facts, tables: [table], curves: table.columns };
}

function listNames(curves: readonly Curve[]): string {
  const names = [...new Set(curves.map(({ mnemonic }) => mnemonic).filter(Boolean))];
  return names.slice(0, MAX_NAMES_SHOWN).join(', ') + (names.length > MAX_NAMES_SHOWN ? ', …' : '');
}

/** Names the columns that neither name nor unit tells from one that was picked. */
function listNamesakeWarnings(curves: readonly Curve[], picked: Mapping): string[] {
  const nameOf = ({ sharedName, mnemonic }: Curve): string => sharedName ?? mnemonic;
  return listMapped(picked).flatMap(([channel, { mnemonic }]) => {
    const chosen = findCurve(curves, mnemonic);
    const other = curves.find(
      (curve) =>
        chosen &&
        !isSameMnemonic(curve.mnemonic, mnemonic) &&
        isSameMnemonic(nameOf(curve), nameOf(chosen)) &&
        findCurveFactor(channel, curve) !== null,
    );
    return other
      ? `Several columns are named ${nameOf(other)}. ${channel} is read from "${mnemonic}"; to change that, add --map "${channel}=${other.mnemonic}".`
      : [];
  });
}

function chooseMapping({ tables, curves }: Source, asked: Mapping, warnings: string[]): Mapping {
  const chosen = listMapped(asked).filter(([, { mnemonic }]) => mnemonic !== '');
  const [fault] = Object.values(checkMapping(curves, Object.fromEntries(chosen)));
  if (fault) refuse(`${fault} The curves are: ${listNames(curves)}.`);

  const free = curves.filter((curve) => !chosen.some(([, { mnemonic }]) => findCurve([curve], mnemonic)));
  const { mapping, refused } = suggestMapping(free, (curve) => isCurveAlive(tables, curve));
  for (const { channel, curve, reason } of refused.filter((each) => !asked[each.channel])) {
    const fix = curve.unit === null ? ` Add --map "${channel}=${curve.mnemonic}:UNIT".` : '';
    warnings.push(`${channel} is refused: ${reason}${fix}`);
  }
  const picked = listMapped(mapping).filter(([channel]) => !asked[channel]);
  warnings.push(...listNamesakeWarnings(free, Object.fromEntries(picked)));
  const merged = listMapped({ ...mapping, ...asked }).filter(([, { mnemonic }]) => mnemonic !== '');
  if (merged.length === 0 && tables.length > 0) {
    const advice = `No curve could be mapped to a channel. Name one with --map sppPsi=NAME. The curves are: ${listNames(curves)}.`;
    refuse([...warnings, advice].join('\n'));
  }
  return Object.fromEntries(merged);
}

function listRowWarnings(decoded: Decoded, rowCount: number): string[] {
  const { rowFaults, faultyRowCount, mergedRowCount, readings } = decoded;
  if (rowCount === 0) return ['The log has no rows.'];
  if (readings.length * 2 < rowCount - mergedRowCount) {
    refuse(
      [
        `Only ${formatNumber(readings.length)} of the file's ${countOf(rowCount, 'row')} can be read.`,
        ...rowFaults,
      ].join('\n'),
    );
  }
  const untold = faultyRowCount - rowFaults.length;
  return [
    ...decoded.unitFaults,
    ...rowFaults,
    ...(untold > 0 ? [`${countOf(untold, 'more row')} had such faults.`] : []),
    ...(mergedRowCount > 0
      ? [`${countOf(mergedRowCount, 'row')} repeated a time; their cells were merged.`]
      : []),
  ];
}

function isZoneAssumed({ tables: [table], hasZoneHeading }: Source, options: LogFileOptions): boolean {
  if (!table || hasZoneHeading || options.utcOffsetMinutes !== undefined) return false;
  const stamp = table.readCells(0)[table.timeColumn] ?? 'Z';
  return !hasZone(stamp) && !/^\d{9,}/.test(stamp);
}

/** Reads the text of a WITSML log or a CSV. Throws a `WitsmlError` rather than guess. */
export function readLogText(text: string, options: LogFileOptions = {}, defaultWellId = 'well'): LogFile {
  if (!/\S/.test(text)) refuse('The file is empty.');
  if (text.slice(0, OPENING_LENGTH).includes('\0')) {
    refuse(
      'The file is not UTF-8 text: it may be UTF-16 ("Unicode text"), a workbook or an archive. Save the log as UTF-8 CSV or XML.',
    );
  }
  const source = /^\s*</.test(text) ? readWitsml(text, options) : readCsv(text, options);
  const warnings: string[] = [];
  const mapping = chooseMapping(source, options.map ?? {}, warnings);
  const decoded = decodeTables(source.tables, mapping, options.wellId ?? source.wellId ?? defaultWellId);
  const rowCount = source.tables.reduce((count, table) => count + table.rowCount, 0);
  warnings.push(...listRowWarnings(decoded, rowCount));
  if (isZoneAssumed(source, options)) {
    warnings.push(
      'The times name no zone and were taken as UTC. If they are local, add --utc-offset, as in --utc-offset +02:00.',
    );
  }
  return { readings: decoded.readings, mapping, curves: source.curves, warnings };
}

async function readBytes(path: string): Promise<Buffer> {
  const tooLarge = new WitsmlError(
    'tooLarge',
    `${path} is larger than ${MAX_FILE_MB} MB. Export a shorter time range.`,
  );
  const chunks: Buffer[] = [];
  try {
    if ((await stat(path)).size > MAX_FILE_BYTES) throw tooLarge;
    // A pipe has no size to ask for.
    let length = 0;
    for await (const chunk of createReadStream(path, { highWaterMark: 2 ** 20 }) as AsyncIterable<Buffer>) {
      if ((length += chunk.length) > MAX_FILE_BYTES) throw tooLarge;
      chunks.push(chunk);
    }
  } catch (error) {
    if (error === tooLarge) throw error;
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'EISDIR') refuse(`${path} is a folder. Give one log file.`);
    refuse(code === 'ENOENT' ? `There is no file at ${path}.` : `${path} cannot be read: ${message}`);
  }
  return Buffer.concat(chunks);
}

export async function readLogFile(path: string, options: LogFileOptions = {}): Promise<LogFile> {
  return readLogText(new TextDecoder().decode(await readBytes(path)), options, parsePath(path).name);
}
