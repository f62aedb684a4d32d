import { formatClock, formatInstant, HOUR_MS, MINUTE_MS } from '../dates';
import { STALE_AFTER_MS } from '../freshness';
import { countOf, formatNumber } from '../numbers';
import type { Channel, Reading } from '../readings';
import type { Alert } from '../records/alerts';
import type { ChokeCommand } from '../records/choke';
import { describeChange, describeOutcome, STATE_LABELS } from './log';

export const TOUR_MS = 12 * HOUR_MS;
const GALLONS_PER_BBL = 42;
/** Two thresholds, so that noise around one does not count as several stops. */
const PUMPS_OFF_GPM = 20;
const PUMPS_ON_GPM = 60;

export interface Tour {
  to: number;
  /** Oldest first. */
  readings: readonly Reading[];
  alerts: readonly Alert[];
  commands: readonly ChokeCommand[];
}

export interface TourSection {
  title: string;
  lines: string[];
}

interface Sample {
  time: number;
  value: number;
}

function listSamples(readings: readonly Reading[], channel: Channel): Sample[] {
  return readings.flatMap((reading) => {
    const value = reading[channel];
    return value === null ? [] : [{ time: reading.time, value }];
  });
}

/** The sum of value × minutes. Gaps in the feed count as nothing, rather than as a guess. */
function integrate(samples: readonly Sample[]): { total: number; minutes: number } {
  let [total, minutes] = [0, 0];
  samples.forEach((sample, index) => {
    const gapMs = (samples[index + 1]?.time ?? Infinity) - sample.time;
    if (gapMs > STALE_AFTER_MS) return;
    total += (sample.value * gapMs) / MINUTE_MS;
    minutes += gapMs / MINUTE_MS;
  });
  return { total, minutes };
}

function describePressure(label: string, samples: readonly Sample[]): string {
  const [first, last] = [samples[0], samples[samples.length - 1]];
  if (!first || !last) return `${label}: no data`;
  const low = samples.reduce((least, sample) => (sample.value < least.value ? sample : least), first);
  const high = samples.reduce((most, sample) => (sample.value > most.value ? sample : most), first);
  const { total, minutes } = integrate(samples);
  const mean = formatNumber(minutes > 0 ? total / minutes : null);
  const at = ({ value, time }: Sample): string => `${formatNumber(value)} at ${formatClock(time)}`;
  return `${label}, psi: last ${at(last)}, mean ${mean}, low ${at(low)}, high ${at(high)}`;
}

function describeSpan(label: string, samples: readonly Sample[], unit: string, decimals: number): string {
  const [first, last] = [samples[0], samples[samples.length - 1]];
  if (!first || !last) return `${label}: no data`;
  // Rounded first, so that the three figures add up as printed.
  const round = ({ value }: Sample): number => Number(value.toFixed(decimals));
  const [start, end] = [round(first), round(last)];
  const [from, to, change] = [start, end, end - start].map((value) => formatNumber(value, decimals));
  return `${label}: ${from} → ${to} ${unit} (${end >= start ? '+' : ''}${change})`;
}

function describeVolume(label: string, samples: readonly Sample[]): string {
  const { total, minutes } = integrate(samples);
  return `${label}: ${minutes > 0 ? `${formatNumber(total / GALLONS_PER_BBL, 1)} bbl` : 'no data'}`;
}

function describeStops(readings: readonly Reading[]): string[] {
  const flowIn = listSamples(readings, 'flowInGpm');
  if (flowIn.length === 0) return ['Flow in: no data'];
  const stops: { from: number; to: number | null }[] = [];
  for (const { time, value } of flowIn) {
    const open = stops[stops.length - 1]?.to === null ? stops[stops.length - 1] : undefined;
    if (!open && value < PUMPS_OFF_GPM) stops.push({ from: time, to: null });
    if (open && value > PUMPS_ON_GPM) open.to = time;
  }
  const flowOut = listSamples(readings, 'flowOutGpm');
  return stops.map(({ from, to }) => {
    const length = to === null ? 'still off' : `off for ${formatNumber((to - from) / MINUTE_MS, 1)} min`;
    const returns = flowOut.filter(({ time }) => time >= from && time <= (to ?? Infinity));
    return `${formatClock(from)} Pumps ${length}. ${describeVolume('Flow-back', returns)}`;
  });
}

function describeAlert({ time, severity, message, ackAt, clearedAt }: Alert): string {
  const acknowledged = ackAt === null ? 'Not acknowledged' : `Acknowledged ${formatClock(ackAt)}`;
  const cleared = clearedAt === null ? 'STILL STANDING' : `cleared ${formatClock(clearedAt)}`;
  return `${formatClock(time)} ${severity === 'critical' ? 'Critical' : 'Warning'}: ${message} ${acknowledged}, ${cleared}.`;
}

function describeCommand(command: ChokeCommand): string {
  const { sentAt, sentByName, state } = command;
  return `${formatClock(sentAt)} ${describeChange(command)} by ${sentByName}. ${STATE_LABELS[state]}. ${describeOutcome(command)}`;
}

/** An alert that still stands is handed over however old it is. */
export function summarizeTour({ to, ...tour }: Tour): TourSection[] {
  const from = to - TOUR_MS;
  const readings = tour.readings.filter(({ time }) => time >= from && time <= to);
  const alerts = tour.alerts.filter(({ clearedAt }) => clearedAt === null || clearedAt >= from);
  const commands = tour.commands.filter(({ sentAt }) => sentAt >= from);
  const of = (channel: Channel): Sample[] => listSamples(readings, channel);
  const coveredHours = integrate(readings.map(({ time }) => ({ time, value: 0 }))).minutes / 60;
  const count = (title: string, lines: string[]): TourSection => ({
    title,
    lines: lines.length > 0 ? lines : ['None'],
  });
  return [
    {
      title: 'Tour',
      lines: [
        `${formatInstant(from)} to ${formatInstant(to)}`,
        `${countOf(readings.length, 'reading')} on this tablet, covering ${formatNumber(coveredHours, 1)} of the 12 hours`,
        describeSpan('Hole depth', of('depthFt'), 'ft', 0),
      ],
    },
    {
      title: 'Pressures',
      lines: [describePressure('Back pressure', of('sbpPsi')), describePressure('Standpipe', of('sppPsi'))],
    },
    count('Connections and other pump stops', describeStops(readings)),
    {
      title: 'Volumes',
      lines: [
        describeVolume('Pumped', of('flowInGpm')),
        ...(of('auxFlowGpm').some(({ value }) => value > 0)
          ? [describeVolume('Auxiliary pump', of('auxFlowGpm'))]
          : []),
        describeVolume('Returned', of('flowOutGpm')),
        describeSpan('Pits', of('pitBbl'), 'bbl', 1),
      ],
    },
    count('Alerts', alerts.sort((a, b) => a.time - b.time).map(describeAlert)),
    count('Choke commands', commands.sort((a, b) => a.sentAt - b.sentAt).map(describeCommand)),
  ];
}

export function writeTourText(wellName: string, sections: readonly TourSection[]): string {
  const blocks = sections.map(({ title, lines }) => [title.toUpperCase(), ...lines].join('\n'));
  return `${[`Handover for ${wellName}`, ...blocks].join('\n\n')}\n`;
}
