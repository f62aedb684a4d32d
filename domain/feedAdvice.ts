import { findCurveFactor, type ChannelSource } from './channels';
import { MINUTE_MS, SECOND_MS } from './dates';
import { MAX_LAG_MS, STALE_AFTER_MS } from './freshness';
import { formatNumber } from './numbers';
import { MAX_CLOCK_OFFSET_SECONDS, type CurvePreview } from './protocol/feeds';
import { CHANNEL_INFO, type Channel } from './readings';

/** What the alerts and the choke cannot do without. */
export const CORE_CHANNELS: readonly Channel[] = ['sbpPsi', 'sppPsi', 'flowInGpm', 'flowOutGpm', 'depthFt'];

const SLOW_ROW_INTERVAL_MS = 10 * SECOND_MS;
/** Time zones differ by whole quarters of an hour. */
const ZONE_STEP_MS = 15 * MINUTE_MS;
/** These hold one value for minutes on any rig, so only a constant 0 is suspect. */
const STEADY_CHANNELS: readonly Channel[] = ['depthFt', 'bitDepthFt', 'tvdFt', 'mudWeightPpg', 'chokePct'];

export function describeSlowLog(rowIntervalMs: number | null): string | null {
  if (rowIntervalMs === null || rowIntervalMs <= SLOW_ROW_INTERVAL_MS) return null;
  const effect =
    rowIntervalMs >= STALE_AFTER_MS
      ? 'The feed will keep going stale between rows.'
      : 'Alerts will come late.';
  return `This log has a row only every ${formatNumber(rowIntervalMs / SECOND_MS)} s. ${effect} Choose a faster log, or ask the rig for one row every 5 s or less.`;
}

/** Null when the newest row is close enough to the server's clock for the feed to be fresh. */
export function findSkewMs(lagMs: number | null, clockOffsetSeconds: number): number | null {
  const skewMs = lagMs === null ? 0 : lagMs - clockOffsetSeconds * SECOND_MS;
  return Math.abs(skewMs) > MAX_LAG_MS ? skewMs : null;
}

/**
 * An offset is offered only where the clock must be at fault: rows from the future, or a lag of just a time
 * zone. Any other lag may be real, and an offset would pass old data off as fresh.
 */
export function suggestClockOffset(lagMs: number): number | null {
  const zoneMs = Math.round(lagMs / ZONE_STEP_MS) * ZONE_STEP_MS;
  const offsetMs = Math.abs(lagMs - zoneMs) <= MAX_LAG_MS ? zoneMs : lagMs < 0 ? lagMs : null;
  if (offsetMs === null || Math.abs(offsetMs) > MAX_CLOCK_OFFSET_SECONDS * SECOND_MS) return null;
  return Math.round(offsetMs / SECOND_MS) + 0;
}

/** The curve's latest value in the channel's unit. */
export function convertLatest(
  channel: Channel,
  curve: CurvePreview,
  unit: ChannelSource['unit'],
): number | null {
  const factor = findCurveFactor(channel, curve, unit);
  return factor === null || curve.latest === null ? null : curve.latest * factor;
}

/** Why the sensor behind a curve may not be working. */
export function doubtCurve(channel: Channel, { latest, isFlat }: CurvePreview): string | null {
  if (latest === null) return "No value in the log's last 5 minutes.";
  if (!isFlat || (latest !== 0 && STEADY_CHANNELS.includes(channel))) return null;
  return `Flat ${latest === 0 ? 'at 0 ' : ''}in the log's last 5 minutes. Check that the sensor is connected.`;
}

/** What the well will lack with only these channels mapped. */
export function listMissingProtection(mapped: readonly Channel[]): string[] {
  const lacks = (channel: Channel): boolean => !mapped.includes(channel);
  const flows = (['flowInGpm', 'flowOutGpm'] as const)
    .filter(lacks)
    .map((each) => CHANNEL_INFO[each].label.toLowerCase());
  return [
    ...(lacks('sbpPsi') ? ['Without back pressure, its alert is off and the choke stays disabled.'] : []),
    ...(flows.length > 0 ? [`Without ${flows.join(' and ')}, the flow alert is off.`] : []),
  ];
}
