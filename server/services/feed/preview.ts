import { median } from 'simple-statistics';
import { isSameMnemonic, suggestMapping } from '@domain/channels';
import { MINUTE_MS, toIso } from '@domain/dates';
import type { CurvePreview, LogAddress, LogPreview } from '@domain/protocol/feeds';
import type { StoreClient } from '../../witsml/client';
import type { LogHeader } from '../../witsml/logs';
import { sampleCurve, type Table } from '../../witsml/table';

const SAMPLE_MS = 5 * MINUTE_MS;
const MAX_SAMPLE_PAGES = 20;
/** Fewer equal values than this say nothing about a sensor. */
const MIN_FLAT_VALUES = 5;

function listTimes(tables: readonly Table[]): number[] {
  const times = tables.flatMap((table) =>
    Array.from({ length: table.rowCount }, (_, row) => table.readTime(table.readCells(row)) ?? []).flat(),
  );
  return [...new Set(times)].sort((a, b) => a - b);
}

/** The log's last minutes, with every curve. The newest values come last. */
async function sampleLog(
  client: StoreClient,
  log: LogAddress,
  header: LogHeader,
  mnemonics: string[],
  end: number,
): Promise<Table[]> {
  const tables: Table[] = [];
  let from = end - SAMPLE_MS;
  for (let count = 1; count <= MAX_SAMPLE_PAGES; count += 1) {
    const page = await client.getRows(log, header, mnemonics, toIso(from), null);
    tables.push(...page.tables);
    const newest = listTimes(page.tables).at(-1) ?? from;
    if (!page.mayHaveMore || newest <= from || header.isDecreasing) break;
    // With a store of small pages, the last one is spent on the newest row.
    from = count === MAX_SAMPLE_PAGES - 1 ? Math.max(newest, end) : newest;
  }
  return tables;
}

/** What an engineer needs to confirm a mapping: each curve's unit and latest value, and the log's pace and clock. */
export async function previewLog(
  client: StoreClient,
  log: LogAddress,
  now: () => number,
): Promise<LogPreview> {
  const header = await client.getHeader(log);
  const measured = header.curves.filter(({ mnemonic }) => !isSameMnemonic(mnemonic, header.indexCurve ?? ''));
  const curveEnds = measured.flatMap(({ endTime }) => endTime ?? []);
  const end = curveEnds.length > 0 ? Math.max(...curveEnds) : header.endTime;
  const tables = await sampleLog(
    client,
    log,
    header,
    measured.map(({ mnemonic }) => mnemonic),
    end ?? now(),
  );

  const curves = measured.map(({ mnemonic, unit, description }): CurvePreview => {
    const values = sampleCurve(tables, mnemonic);
    const latest = values.at(header.isDecreasing ? 0 : -1) ?? null;
    const isFlat = values.length >= MIN_FLAT_VALUES && values.every((value) => value === latest);
    return { mnemonic, unit, description, latest, isFlat };
  });
  const { mapping, refused } = suggestMapping(
    curves,
    ({ latest, isFlat }) => latest !== null && !(isFlat && latest === 0),
  );
  const times = listTimes(tables);
  const intervals = times.slice(1).map((time, index) => time - (times[index] ?? time));
  const newest = times.at(-1) ?? end;
  return {
    name: header.name,
    curves,
    suggested: mapping,
    refusals: refused.map(({ reason }) => reason),
    rowIntervalMs: intervals.length > 0 ? median(intervals) : null,
    lagMs: newest === null ? null : now() - newest,
  };
}
