import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { toIso } from '@domain/dates';
import type { Reading } from '@domain/readings';
import { addLogOptions, loadLog, type LogFlags } from './logOptions';

const LINES_AT_ONCE = 1000;

function* writeLines(readings: Reading[]): Generator<string> {
  for (let start = 0; start < readings.length; start += LINES_AT_ONCE) {
    const chunk = readings.slice(start, start + LINES_AT_ONCE);
    yield chunk.map((reading) => `${JSON.stringify({ ...reading, time: toIso(reading.time) })}\n`).join('');
  }
}

async function printReadings(path: string, flags: LogFlags): Promise<void> {
  const log = await loadLog(path, flags);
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
      'Print a recorded WITSML log or CSV as JSON Lines of readings, in field units and time order.',
    )
    .argument('<file>', 'WITSML 1.4.1.1 or 1.3.1.1 XML, or a CSV with a time column')
    .option('--well-id <id>', "the readings' wellId (default: the log's own, or the file's name)")
    .action(printReadings);
}
