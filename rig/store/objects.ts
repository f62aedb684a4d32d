import { countBefore, type StoreCurve, type StoreRow } from './log';
import { DEFAULT_MAX_ROWS, type StoreQuirks, type WitsmlVersion } from './quirks';
import { child, childText, element, escape, type Node } from './xml';

export const WELL = { uid: 'sim-well', name: 'Simulated well' };
export const WELLBORE = { uid: 'sim-wellbore', name: 'Main bore' };
export const TIME_LOG = { uid: 'sim-time-log', name: 'Surface time log' };
const DEPTH_LOG = { uid: 'sim-depth-log', name: 'Surface depth log' };
const INDEX = 'Time';
const HOUR_MS = 3_600_000;

export interface StoreState {
  curves: StoreCurve[];
  rows: StoreRow[];
  quirks: StoreQuirks;
  dataReplyCount: number;
}

export interface Query {
  version: WitsmlVersion;
  /** The query's one `well`, `wellbore` or `log`. */
  object: Node;
  options: Map<string, string>;
}

export interface Found {
  xml: string;
  isCut: boolean;
}

function matches({ attributes }: Node, uids: Record<string, string>): boolean {
  return Object.entries(uids).every(([name, uid]) =>
    [uid, ''].includes(attributes[name]?.toLowerCase() ?? ''),
  );
}

function writeObject(name: string, uids: Record<string, string>, content: string): string {
  const attributes = Object.entries(uids).map(([key, uid]) => ` ${key}="${uid}"`);
  return `<${name}${attributes.join('')}>${content}</${name}>`;
}

export function findWells({ object }: Query): Found {
  const uids = { uid: WELL.uid };
  const content = element('name', WELL.name) + element('timeZone', 'Z');
  return { xml: matches(object, uids) ? writeObject('well', uids, content) : '', isCut: false };
}

export function findWellbores({ object }: Query): Found {
  const uids = { uidWell: WELL.uid, uid: WELLBORE.uid };
  const content = element('nameWell', WELL.name) + element('name', WELLBORE.name);
  return { xml: matches(object, uids) ? writeObject('wellbore', uids, content) : '', isCut: false };
}

// ─── Logs ───

function listLogUids(uid: string): Record<string, string> {
  return { uidWell: WELL.uid, uidWellbore: WELLBORE.uid, uid };
}

function writeLog(log: typeof TIME_LOG, content: string): string {
  const names =
    element('nameWell', WELL.name) + element('nameWellbore', WELLBORE.name) + element('name', log.name);
  return writeObject('log', listLogUids(log.uid), names + content);
}

function writeIndexCurve(mnemonic: string, version: WitsmlVersion): string {
  return `<indexCurve${version === '1.3.1.1' ? ' columnIndex="1"' : ''}>${mnemonic}</indexCurve>`;
}

function writeCurve(curve: StoreCurve, column: number, version: WitsmlVersion): string {
  return `<logCurveInfo uid="${escape(curve.mnemonic)}">${[
    element('mnemonic', curve.mnemonic),
    element('unit', curve.unit || undefined),
    element('nullValue', curve.nullValue),
    element('columnIndex', version === '1.3.1.1' ? column : undefined),
    element('curveDescription', curve.description),
    element('typeLogData', column === 1 ? 'date time' : 'double'),
  ].join('')}</logCurveInfo>`;
}

/** `columns` is the order of the cells in a row, which need not be the order of `curves`. */
function writeHeader(
  state: StoreState,
  version: WitsmlVersion,
  curves: StoreCurve[],
  columns = curves,
): string {
  const { rows, quirks } = state;
  const ends = [rows[0]?.stamp, rows.at(-1)?.stamp];
  if (quirks.newestFirst) ends.reverse();
  return [
    element('objectGrowing', 'true'),
    element('dataDelimiter', version === '1.4.1.1' ? quirks.delimiter : undefined),
    element('indexType', 'date time'),
    element('startDateTimeIndex', ends[0]),
    element('endDateTimeIndex', ends[1]),
    element('direction', quirks.newestFirst ? 'decreasing' : 'increasing'),
    writeIndexCurve(INDEX, version),
    element('nullValue', quirks.nullText),
    writeCurve({ mnemonic: INDEX, unit: 'unitless' }, 1, version),
    ...curves.map((curve) => writeCurve(curve, columns.indexOf(curve) + 2, version)),
  ].join('');
}

function listAskedCurves({ curves }: StoreState, { object }: Query): StoreCurve[] {
  const listed = childText(child(object, 'logData'), 'mnemonicList').split(',');
  const described = object.children.map((each) => childText(each, 'mnemonic'));
  const asked = [...listed, ...described].filter(Boolean).map((name) => name.toLowerCase());
  return asked.length === 0 ? curves : curves.filter((curve) => asked.includes(curve.mnemonic.toLowerCase()));
}

/** Both ends are inclusive, and in a decreasing log the start is the later time. */
function selectRows({ rows, quirks }: StoreState, { object }: Query): StoreRow[] {
  const ends = ['startDateTimeIndex', 'endDateTimeIndex'].map((name) => Date.parse(childText(object, name)));
  const [from = NaN, to = NaN] = quirks.ignoresRange ? [] : quirks.newestFirst ? ends.reverse() : ends;
  const selected = rows.slice(
    Number.isNaN(from) ? 0 : countBefore(rows, from),
    Number.isNaN(to) ? rows.length : countBefore(rows, to + 1),
  );
  return quirks.newestFirst ? selected.reverse() : selected;
}

function writeLogData(
  state: StoreState,
  version: WitsmlVersion,
  curves: StoreCurve[],
  rows: StoreRow[],
): string {
  const { quirks } = state;
  const positions = curves.map((curve) => state.curves.indexOf(curve));
  const isShifted = quirks.alternatesZones && state.dataReplyCount % 2 === 0;
  const lines = rows.map(({ time, stamp, cells }) => {
    const index = isShifted ? new Date(time + HOUR_MS).toISOString().replace('Z', '+01:00') : stamp;
    const values = positions.map((position) => cells[position] || (quirks.nullText ?? ''));
    return element('data', [index, ...values].join((version === '1.4.1.1' && quirks.delimiter) || ','));
  });
  const index = quirks.changesIndexCase ? INDEX.toLowerCase() : INDEX;
  const lists =
    element('mnemonicList', [index, ...curves.map((curve) => curve.mnemonic)].join(',')) +
    element('unitList', ['unitless', ...curves.map((curve) => curve.unit)].join(','));
  const own = quirks.vendorElements ? '<v:data xmlns:v="urn:example:vendor">1,2,3</v:data>' : '';
  return `<logData>${version === '1.4.1.1' ? lists : ''}${own}${lines.join('')}</logData>`;
}

function findRows(state: StoreState, query: Query): Found {
  const { quirks } = state;
  const { version, options } = query;
  const asked = listAskedCurves(state, query);
  const positions = asked.map((curve) => state.curves.indexOf(curve));
  const inRange = selectRows(state, query).filter(({ cells }) =>
    positions.some((position) => cells[position]),
  );
  const limit = Math.min(
    quirks.maxRows ?? DEFAULT_MAX_ROWS,
    Number(options.get('maxReturnNodes') ?? Infinity),
  );
  const rows = quirks.ignoresRange ? inRange : inRange.slice(0, limit);
  if (rows.length === 0) return { xml: '', isCut: false };

  // A curve with no value in the range is left out of the reply.
  const curves = asked.filter((_, index) => rows.some(({ cells }) => cells[positions[index] ?? -1]));
  const columns = quirks.shufflesColumns ? curves.toReversed() : curves;
  const half = Math.ceil(columns.length / 2);
  const blocks =
    quirks.splitsLogData && version === '1.4.1.1' ? [columns.slice(0, half), columns.slice(half)] : [columns];
  state.dataReplyCount += 1;
  const content = [
    options.get('returnElements') === 'data-only' ? '' : writeHeader(state, version, curves, columns),
    quirks.vendorElements ? '<priv_dTimPriority><data>urgent</data></priv_dTimPriority>' : '',
    ...blocks.map((block) => writeLogData(state, version, block, rows)),
  ];
  return { xml: writeLog(TIME_LOG, content.join('')), isCut: rows.length < inRange.length };
}

export function findLogs(state: StoreState, query: Query): Found {
  const { object, options, version } = query;
  const returned = options.get('returnElements') ?? 'requested';
  const hasTimeLog = !state.quirks.logDeleted && matches(object, listLogUids(TIME_LOG.uid));
  const wantsRows =
    ['data-only', 'all'].includes(returned) || (returned === 'requested' && child(object, 'logData'));
  if (wantsRows) return hasTimeLog ? findRows(state, query) : { xml: '', isCut: false };

  const depthHeader = element('indexType', 'measured depth') + writeIndexCurve('DEPTH', version);
  const logs = [
    hasTimeLog
      ? writeLog(TIME_LOG, returned === 'id-only' ? '' : writeHeader(state, version, state.curves))
      : '',
    matches(object, listLogUids(DEPTH_LOG.uid))
      ? writeLog(DEPTH_LOG, returned === 'id-only' ? '' : depthHeader)
      : '',
  ];
  return { xml: logs.join(''), isCut: false };
}
