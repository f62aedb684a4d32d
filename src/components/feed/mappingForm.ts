import { ValidationError } from 'yup';
import { checkMapping, findCurve, lacksUnit, type Curve, type Mapping } from '@domain/channels';
import { parseNumber } from '@domain/numbers';
import { DEFAULT_POLL_SECONDS, feedSchemas, type FeedView, type LogPreview } from '@domain/protocol/feeds';
import { CHANNELS, type Channel } from '@domain/readings';

export const NOT_MAPPED = '';

export interface MappingValues {
  curves: Record<Channel, string>;
  /** For curves whose unit the log does not give. */
  units: Record<Channel, string>;
  pollSeconds: number;
  clockOffset: string;
}

export type MappingSettings = Pick<FeedView, 'mapping' | 'pollSeconds' | 'clockOffsetSeconds'>;

function forEachChannel(read: (channel: Channel) => string): Record<Channel, string> {
  return Object.fromEntries(CHANNELS.map((channel) => [channel, read(channel)])) as Record<Channel, string>;
}

/** The saved settings where they belong to this log, else the server's suggestion. */
export function startValues({ curves, suggested }: LogPreview, saved: MappingSettings | null): MappingValues {
  const mapping = saved?.mapping ?? suggested;
  return {
    curves: forEachChannel(
      (channel) => findCurve(curves, mapping[channel]?.mnemonic ?? NOT_MAPPED)?.mnemonic ?? NOT_MAPPED,
    ),
    units: forEachChannel((channel) => mapping[channel]?.unit ?? ''),
    pollSeconds: saved?.pollSeconds ?? DEFAULT_POLL_SECONDS,
    clockOffset: String(saved?.clockOffsetSeconds ?? 0),
  };
}

export function toSettings(values: MappingValues, curves: readonly Curve[]): MappingSettings {
  const mapping: Mapping = {};
  for (const channel of CHANNELS) {
    const curve = values.curves[channel] !== NOT_MAPPED && findCurve(curves, values.curves[channel]);
    if (!curve) continue;
    const unit = lacksUnit(curve) ? values.units[channel] : '';
    mapping[channel] = { mnemonic: curve.mnemonic, ...(unit !== '' && { unit }) };
  }
  return {
    mapping,
    pollSeconds: values.pollSeconds,
    clockOffsetSeconds: parseNumber(values.clockOffset).value ?? 0,
  };
}

function checkSetting(name: keyof MappingSettings, settings: MappingSettings): string | undefined {
  try {
    feedSchemas.settings.validateSyncAt(name, settings, { strict: true });
    return undefined;
  } catch (error) {
    if (ValidationError.isError(error)) return error.message;
    throw error;
  }
}

/** By the rules that the server applies when it saves. */
export function checkValues(values: MappingValues, curves: readonly Curve[]): object {
  const settings = toSettings(values, curves);
  const noChannel = checkSetting('mapping', settings);
  const faults = noChannel ? { sbpPsi: noChannel } : checkMapping(curves, settings.mapping);
  const clockOffset = parseNumber(values.clockOffset).error ?? checkSetting('clockOffsetSeconds', settings);
  return { ...(Object.keys(faults).length > 0 && { curves: faults }), ...(clockOffset && { clockOffset }) };
}
