import type { LogAddress } from '@domain/protocol/feeds';
import { escapeXml } from './xml';

export type WitsmlVersion = '1.4.1.1' | '1.3.1.1';

const NAMESPACES: Record<WitsmlVersion, { data: string; api: string }> = {
  '1.4.1.1': { data: 'http://www.witsml.org/schemas/1series', api: 'http://www.witsml.org/api/141' },
  '1.3.1.1': { data: 'http://www.witsml.org/schemas/131', api: 'http://www.witsml.org/api/131' },
};

export interface Query {
  type: 'well' | 'wellbore' | 'log';
  xml: string;
  options: string;
}

function writeElement(name: string, text: string | null): string {
  return text === null ? '' : `<${name}>${escapeXml(text)}</${name}>`;
}

function writeQuery(
  version: WitsmlVersion,
  type: Query['type'],
  uids: Record<string, string>,
  content: string,
  options = 'returnElements=requested',
): Query {
  const attributes = Object.entries(uids).map(([name, uid]) => ` ${name}="${escapeXml(uid)}"`);
  const object = `<${type}${attributes.join('')}>${content}</${type}>`;
  return {
    type,
    options,
    xml: `<${type}s xmlns="${NAMESPACES[version].data}" version="${version}">${object}</${type}s>`,
  };
}

function listUids({ wellUid, wellboreUid, logUid }: LogAddress): Record<string, string> {
  return { uidWell: wellUid, uidWellbore: wellboreUid, uid: logUid };
}

export function writeClientCapabilities(version: WitsmlVersion): string {
  const api = version.slice(0, '1.4.1'.length);
  const client = `<capClient apiVers="${api}"><name>drillops</name><schemaVersion>${version}</schemaVersion></capClient>`;
  return `<capClients xmlns="${NAMESPACES[version].api}" version="${api}">${client}</capClients>`;
}

/** WITSML 1.3.1.1 returns the elements that a query leaves empty. 1.4.1.1 has options instead, which keep a query valid. */
function writeListing(
  version: WitsmlVersion,
  type: Query['type'],
  parentUids: Record<string, string>,
  [option, emptyElements]: [option: string, emptyElements: string],
): Query {
  if (version === '1.4.1.1') return writeQuery(version, type, parentUids, '', `returnElements=${option}`);
  return writeQuery(version, type, { ...parentUids, uid: '' }, emptyElements);
}

export function queryWells(version: WitsmlVersion): Query {
  return writeListing(version, 'well', {}, ['id-only', '<name/>']);
}

export function queryWellbores(version: WitsmlVersion, wellUid: string): Query {
  return writeListing(version, 'wellbore', { uidWell: wellUid }, ['id-only', '<name/>']);
}

const LOG_FACTS = '<name/><indexType/><startDateTimeIndex/><endDateTimeIndex/><direction/>';

export function queryLogs(version: WitsmlVersion, wellUid: string, wellboreUid: string): Query {
  return writeListing(version, 'log', { uidWell: wellUid, uidWellbore: wellboreUid }, [
    'header-only',
    LOG_FACTS,
  ]);
}

export function queryHeader(version: WitsmlVersion, log: LogAddress): Query {
  if (version === '1.4.1.1')
    return writeQuery(version, 'log', listUids(log), '', 'returnElements=header-only');
  const curves =
    '<logCurveInfo><mnemonic/><unit/><nullValue/><maxDateTimeIndex/><columnIndex/><curveDescription/></logCurveInfo>';
  return writeQuery(
    version,
    'log',
    listUids(log),
    `${LOG_FACTS}<indexCurve columnIndex=""/><nullValue/>${curves}`,
  );
}

export interface RowRequest {
  /** The index curve comes first. */
  mnemonics: string[];
  /** In the log's own direction, and inclusive. */
  start: string | null;
  end: string | null;
  maxRows: number;
}

export function queryRows(
  version: WitsmlVersion,
  log: LogAddress,
  { mnemonics, start, end, maxRows }: RowRequest,
): Query {
  const range = writeElement('startDateTimeIndex', start) + writeElement('endDateTimeIndex', end);
  if (version === '1.4.1.1') {
    const content = `${range}<logData>${writeElement('mnemonicList', mnemonics.join(','))}</logData>`;
    return writeQuery(
      version,
      'log',
      listUids(log),
      content,
      `returnElements=data-only;maxReturnNodes=${maxRows}`,
    );
  }
  const curves = mnemonics.map(
    (mnemonic) =>
      `<logCurveInfo>${writeElement('mnemonic', mnemonic)}<unit/><nullValue/><columnIndex/></logCurveInfo>`,
  );
  const content = `${range}<indexCurve columnIndex=""/><nullValue/>${curves.join('')}<logData><data/></logData>`;
  return writeQuery(version, 'log', listUids(log), content);
}
