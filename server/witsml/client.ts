import { isSameMnemonic } from '@domain/channels';
import type { LogAddress, StoreItem, StoreLog } from '@domain/protocol/feeds';
import { quote, WitsmlError } from './errors';
import { describeWrongIndex, mayBeTimeLog, readLogHeader, readLogTables, type LogHeader } from './logs';
import * as queries from './queries';
import type { Table } from './table';
import type { Transport } from './transport';
import { findDescendant, listChildren, parseXml, readAttribute, readText, type XmlElement } from './xml';

const RESULT = { rowsLeft: 2, noMatch: -204, tooLarge: -205, noRights: -414 };
/** Small enough that parsing one reply does not hold up other wells. */
const MAX_PAGE_ROWS = 2000;
/** A page must hold more than the row that it shares with the page before. */
const MIN_PAGE_ROWS = 2;

export interface Capabilities {
  name: string | null;
  maxRows: number;
  maxCells: number;
}

export interface RowPage {
  tables: Table[];
  /** The store cut the reply short, or may have. */
  mayHaveMore: boolean;
}

export interface StoreClient {
  version: queries.WitsmlVersion;
  name: string | null;
  listWells(): Promise<StoreItem[]>;
  listWellbores(wellUid: string): Promise<StoreItem[]>;
  listLogs(wellUid: string, wellboreUid: string): Promise<StoreLog[]>;
  /** Throws unless the log exists and is indexed by time. */
  getHeader(log: LogAddress): Promise<LogHeader>;
  /** `from` and `to` are the earlier and the later timestamp, whichever way the log runs. */
  getRows(
    log: LogAddress,
    header: LogHeader,
    mnemonics: string[],
    from: string,
    to: string | null,
  ): Promise<RowPage>;
}

function readPart(reply: XmlElement, name: string): string {
  const part = findDescendant(reply, name);
  // Some SOAP stacks send a reference to a value that follows.
  const reference = part && readAttribute(part, 'href')?.slice(1);
  const body = findDescendant(reply, 'Body');
  const referred = reference ? body?.children.find((each) => readAttribute(each, 'id') === reference) : part;
  return referred?.text.trim() ?? '';
}

function readResult(reply: XmlElement): string {
  return readPart(reply, 'Result') || readPart(reply, 'return');
}

export function chooseVersion(reply: XmlElement): queries.WitsmlVersion {
  const offered = readResult(reply);
  const versions = offered.split(',').map((version) => version.trim());
  if (versions.some((version) => version.startsWith('1.4.1'))) return '1.4.1.1';
  if (versions.some((version) => version.startsWith('1.3.1'))) return '1.3.1.1';
  throw new WitsmlError(
    'refused',
    `The store speaks WITSML ${quote(offered)}. It must offer 1.4.1.1 or 1.3.1.1.`,
  );
}

export function readCapabilities(xml: string): Capabilities {
  const server = xml === '' ? undefined : parseXml(xml, "The store's list of capabilities").children[0];
  const getFromStore = server?.children.find((each) => readAttribute(each, 'name')?.endsWith('GetFromStore'));
  const log = getFromStore?.children.find((each) => each.text.trim() === 'log');
  const readLimit = (name: string): number => Number(log && readAttribute(log, name)) || Infinity;
  return {
    name: (server && (readText(server, 'name') ?? readText(server, 'vendor'))) ?? null,
    maxRows: readLimit('maxDataNodes'),
    maxCells: readLimit('maxDataPoints'),
  };
}

function readItem(element: XmlElement): StoreItem {
  const uid = readAttribute(element, 'uid') ?? '';
  return { uid, name: readText(element, 'name') ?? uid };
}

function sortByName<T extends StoreItem>(items: T[]): T[] {
  return items.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
}

/** Agrees on a version and learns the store's limits. */
export async function connectStore(transport: Transport): Promise<StoreClient> {
  const version = chooseVersion(await transport.call('WMLS_GetVersion'));
  // A store that will not list its capabilities may still serve logs.
  const capabilities = await transport
    .call('WMLS_GetCap', { OptionsIn: `dataVersion=${version}` })
    .then((reply) => readCapabilities(readPart(reply, 'CapabilitiesOut')))
    .catch((error: unknown) => {
      if (error instanceof WitsmlError && ['refused', 'unreadable'].includes(error.fault))
        return readCapabilities('');
      throw error;
    });

  async function explainResult(code: number, reply: XmlElement): Promise<WitsmlError> {
    const words =
      readPart(reply, 'SuppMsgOut') ||
      (await transport.call('WMLS_GetBaseMsg', { ReturnValueIn: String(code) }).then(readResult, () => ''));
    const fault =
      code === RESULT.tooLarge ? 'tooLarge' : code === RESULT.noRights ? 'credentials' : 'refused';
    return new WitsmlError(
      fault,
      `The store answered with error ${code}${words ? `: ${quote(words)}` : '.'}`,
    );
  }

  async function get({
    type,
    xml,
    options,
  }: queries.Query): Promise<{ objects: XmlElement[]; code: number }> {
    const reply = await transport.call('WMLS_GetFromStore', {
      WMLtypeIn: type,
      QueryIn: xml,
      OptionsIn: options,
      CapabilitiesIn: queries.writeClientCapabilities(version),
    });
    const code = Number(readResult(reply));
    if (code === RESULT.noMatch) return { objects: [], code };
    if (!code) throw new WitsmlError('unreadable', "The store's reply has no result code.");
    if (code < 0) throw await explainResult(code, reply);
    const document = readPart(reply, 'XMLout');
    if (document === '') return { objects: [], code };
    const said = readPart(reply, 'SuppMsgOut');
    const root = parseXml(document, `The document in the store's reply${said && ` (${quote(said)})`}`);
    if (root.name !== `${type}s`) {
      throw new WitsmlError(
        'unreadable',
        `The store sent <${root.name}> in place of <${type}s>: ${quote(document)}`,
      );
    }
    return { objects: listChildren(root, type), code };
  }

  /** A store that ignores the uid sends other logs as well. */
  async function getLog(
    query: queries.Query,
    { logUid }: LogAddress,
  ): Promise<{ logs: XmlElement[]; code: number }> {
    const { objects, code } = await get(query);
    return {
      logs: objects.filter((log) => isSameMnemonic(readAttribute(log, 'uid') ?? logUid, logUid)),
      code,
    };
  }

  return {
    version,
    name: capabilities.name,
    listWells: async () => sortByName((await get(queries.queryWells(version))).objects.map(readItem)),
    listWellbores: async (wellUid) =>
      sortByName((await get(queries.queryWellbores(version, wellUid))).objects.map(readItem)),
    async listLogs(wellUid, wellboreUid) {
      const headers = (await get(queries.queryLogs(version, wellUid, wellboreUid))).objects.map(
        readLogHeader,
      );
      return sortByName(
        headers.map((log) => ({
          uid: log.uid,
          name: log.name,
          isTimeLog: mayBeTimeLog(log),
          endTime: log.endTime,
        })),
      );
    },
    async getHeader(log) {
      const [found] = (await getLog(queries.queryHeader(version, log), log)).logs;
      if (!found) {
        throw new WitsmlError(
          'missingLog',
          `The store has no log ${quote(log.logUid)} in this wellbore. The rig may have started a new one: choose the log again.`,
        );
      }
      const header = readLogHeader(found);
      if (!mayBeTimeLog(header)) throw new WitsmlError('refused', describeWrongIndex(header));
      return header;
    },
    async getRows(log, header, curves, from, to) {
      const mnemonics = [header.indexCurve ?? header.curves[0]?.mnemonic ?? 'TIME', ...curves];
      const fitting = Math.min(
        MAX_PAGE_ROWS,
        capabilities.maxRows,
        Math.floor(capabilities.maxCells / mnemonics.length),
      );
      const maxRows = Math.max(fitting, MIN_PAGE_ROWS);
      const [start, end] = header.isDecreasing ? [to, from] : [from, to];
      const { logs, code } = await getLog(
        queries.queryRows(version, log, { mnemonics, start, end, maxRows }),
        log,
      );
      const tables = logs.flatMap((each) => readLogTables(each, { known: header }));
      // WITSML 1.3.1.1 never says that it cut a reply short.
      const mayHaveMore =
        code === RESULT.rowsLeft ||
        version === '1.3.1.1' ||
        tables.some((table) => table.rowCount >= maxRows);
      return { tables, mayHaveMore };
    },
  };
}
