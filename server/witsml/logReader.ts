import { findCurve, listMapped, type Mapping } from '@domain/channels';
import { toIso } from '@domain/dates';
import type { LogAddress } from '@domain/protocol/feeds';
import { CHANNELS, type Reading } from '@domain/readings';
import type { StoreClient } from './client';
import { WitsmlError } from './errors';
import type { LogHeader } from './logs';
import { decodeTables } from './table';

/** An instant on the server's clock, with the store's own spelling of it where it came from a row. */
export interface Mark {
  time: number;
  stamp?: string;
}

export interface Page {
  /** In time order and on the server's clock, within the range asked for. */
  readings: Reading[];
  stamps: Map<number, string>;
  /** What could not be read. */
  faults: string[];
  mayHaveMore: boolean;
}

export interface LogSource extends LogAddress {
  wellId: string;
  mapping: Mapping;
  clockOffsetMs: number;
}

export interface LogReader {
  /** Reads the header again, and returns the time of the newest row that it knows of. */
  findEnd(): Promise<number | null>;
  /** Both ends are included, so each page repeats the row at which the one before it ended. */
  readPages(from: Mark, to?: Mark): AsyncGenerator<Page>;
}

/** Far more than any range that is asked for needs, so only a store that invents rows gets there. */
const MAX_PAGES = 5000;

function hasValue(reading: Reading): boolean {
  return CHANNELS.some((channel) => reading[channel] !== null);
}

export function createLogReader(client: StoreClient, source: LogSource): LogReader {
  const { wellId, mapping, clockOffsetMs } = source;
  let header: LogHeader | null = null;

  const spell = ({ time, stamp }: Mark): string => stamp ?? toIso(time - clockOffsetMs);

  function listCurves(known: LogHeader): LogHeader['curves'] {
    const found = listMapped(mapping).flatMap(([, { mnemonic }]) => findCurve(known.curves, mnemonic) ?? []);
    if (found.length > 0) return [...new Set(found)];
    throw new WitsmlError(
      'missingLog',
      `The log "${known.name}" no longer has any of the mapped curves. Map its channels again.`,
    );
  }

  async function readPage(known: LogHeader, from: Mark, to?: Mark): Promise<Page> {
    const mnemonics = listCurves(known).map(({ mnemonic }) => mnemonic);
    const { tables, mayHaveMore } = await client.getRows(
      source,
      known,
      mnemonics,
      spell(from),
      to ? spell(to) : null,
    );
    const spelled = new Map<number, string>();
    const { readings, unitFaults, rowFaults } = decodeTables(tables, mapping, wellId, spelled);
    for (const reading of readings) reading.time += clockOffsetMs;
    return {
      // Some stores ignore the range and send the whole log.
      readings: readings.filter(({ time }) => time >= from.time && time <= (to?.time ?? Infinity)),
      stamps: new Map([...spelled].map(([time, stamp]) => [time + clockOffsetMs, stamp])),
      faults: [...unitFaults, ...rowFaults],
      mayHaveMore,
    };
  }

  return {
    async findEnd() {
      header = await client.getHeader(source);
      // The log's own end may belong to curves that are not mapped.
      const curveEnds = listCurves(header).flatMap(({ endTime }) => endTime ?? []);
      const end = curveEnds.length > 0 ? Math.max(...curveEnds) : header.endTime;
      return end === null ? null : end + clockOffsetMs;
    },

    async *readPages(start, end) {
      const known = (header ??= await client.getHeader(source));
      let [from, to] = [start, end];
      for (let count = 0; count < MAX_PAGES; count += 1) {
        const page = await readPage(known, from, to);
        const edge = page.readings.at(known.isDecreasing ? 0 : -1)?.time;
        const isAtEnd = edge === undefined || edge === from.time || edge === to?.time;
        // A closed range is read only once, so there a store that cuts silently would cost rows.
        const mayHaveMore = (page.mayHaveMore || end !== undefined) && !isAtEnd;
        // A row with no mapped value says nothing about the well, so it must not make the feed look alive.
        yield { ...page, readings: page.readings.filter(hasValue), mayHaveMore };
        if (!mayHaveMore) return;
        const next = { time: edge, stamp: page.stamps.get(edge) };
        if (known.isDecreasing) to = next;
        else from = next;
      }
      throw new WitsmlError('tooLarge', `The store sent more than ${MAX_PAGES} pages for one range.`);
    },
  };
}
