import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { findCurve, lacksUnit, listMapped } from '@domain/channels';
import { toIso } from '@domain/dates';
import { countOf } from '@domain/numbers';
import { CHANNELS, type Reading } from '@domain/readings';
import { inChunks } from '../server/db/bulk';
import type { LogFile } from '../server/witsml/logFile';
import { addLogOptions, loadLog, type LogFlags } from './logOptions';

function describeMapping({ mapping, curves, readings }: LogFile): string {
  const mapped = listMapped(mapping).map(([channel, source]) => {
    const curve = findCurve(curves, source.mnemonic);
    return `  ${channel}=${curve?.mnemonic} (${curve && !lacksUnit(curve) ? curve.unit : source.unit})`;
  });
  const unmapped = CHANNELS.filter((channel) => !mapping[channel]);
  return [
    `${countOf(readings.length, 'reading')}, mapped as:`,
    ...mapped,
    ...(unmapped.length > 0 ? [`  not mapped: ${unmapped.join(', ')}`] : []),
  ].join('\n');
}

function* writeLines(readings: Reading[]): Generator<string> {
  for (const chunk of inChunks(readings)) {
    yield chunk.map((reading) => `${JSON.stringify({ ...reading, time: toIso(reading.time) })}\n`).join('');
  }
}

async function printReadings(path: string, flags: LogFlags): Promise<void> {
  const log = await loadLog(path, flags);
  console.error(describeMapping(log));
  await pipeline(writeLines(log.readings), process.stdout, { end: false }).catch(
    (error: NodeJS.ErrnoException) => {
      // A reader such as `head` may leave early.
      if (error.code !== 'EPIPE') throw error;
    },
  );
}

export function addReadingsCommand(program: Command): void {
  addLogOptions(program.command('readings'))
    .description(
      'print a recorded WITSML log or CSV as JSON Lines of readings, in field units and time order',
    )
    .argument('<file>', 'WITSML 1.4.1.1 or 1.3.1.1 XML, or a CSV with a time column')
    .option('--well-id <id>', "the readings' wellId (default: the log's own, or the file's name)")
    .action(printReadings);
}
