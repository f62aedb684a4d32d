import { InvalidArgumentError, Option, type Command } from 'commander';
import { findCurve, lacksUnit, listMapped, type Mapping } from '@domain/channels';
import { countOf } from '@domain/numbers';
import { CHANNELS } from '@domain/readings';
import { findQuantity } from '@domain/units';
import { readLogFile, type LogFile, type LogFileOptions } from '../server/witsml/logFile';
import { parseUtcOffset } from '../server/witsml/timestamps';

export interface LogFlags extends Pick<LogFileOptions, 'map' | 'dateOrder' | 'decimalMark' | 'wellId'> {
  utcOffset?: number;
}

function addMapping(text: string, mapping: Mapping = {}): Mapping {
  const [, name = '', curve = ''] = /^([^=]+)=(.*)$/s.exec(text) ?? [];
  const channel = CHANNELS.find((each) => each.toLowerCase() === name.trim().toLowerCase());
  if (!channel)
    throw new InvalidArgumentError(`Give CHANNEL=CURVE, where the channel is one of ${CHANNELS.join(', ')}.`);
  const [, mnemonic = '', unit = ''] = /^(.+):([^:]+)$/s.exec(curve) ?? [];
  return {
    ...mapping,
    [channel]: findQuantity(unit) ? { mnemonic: mnemonic.trim(), unit } : { mnemonic: curve.trim() },
  };
}

function parseOffset(text: string): number {
  const minutes = parseUtcOffset(text);
  if (minutes === null) throw new InvalidArgumentError('Give an offset such as +02:00 or -06:00.');
  return minutes;
}

/** The options of every command that reads a recorded log. */
export function addLogOptions(command: Command): Command {
  return command
    .option(
      '--map <channel=curve[:unit]...>',
      'choose a curve, as in sppPsi=PUMP; sbpPsi= leaves a channel out',
      addMapping,
    )
    .option(
      '--utc-offset <offset>',
      'the zone of times that name none, as in +02:00 (default: UTC)',
      parseOffset,
    )
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2024 in a CSV').choices(['dmy', 'mdy']))
    .addOption(new Option('--decimal-mark <mark>', 'how to read 1,234 in a CSV').choices(['point', 'comma']));
}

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

/** Reads the file, and tells standard error how it was mapped and what was left out or assumed. */
export async function loadLog(
  path: string,
  { map, utcOffset, dateOrder, decimalMark, wellId }: LogFlags,
): Promise<LogFile> {
  const log = await readLogFile(path, { map, utcOffsetMinutes: utcOffset, dateOrder, decimalMark, wellId });
  for (const warning of log.warnings) console.error(warning);
  console.error(describeMapping(log));
  return log;
}
