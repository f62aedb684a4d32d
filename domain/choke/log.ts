import { writeCsv } from '../csv';
import { formatClock, formatInstant, SECOND_MS, toIso } from '../dates';
import { formatNumber } from '../numbers';
import type { ChokeCommand, CommandState, Confirmation } from '../records/choke';
import { formatPsi } from './setpoint';

export function describeChange({
  previousPsi,
  setpointPsi,
}: Pick<ChokeCommand, 'previousPsi' | 'setpointPsi'>): string {
  return `${formatPsi(previousPsi)} → ${formatPsi(setpointPsi)} psi`;
}

export const STATE_LABELS: Record<CommandState, string> = {
  pending: 'Pending',
  acked: 'Acked',
  rejected: 'Rejected',
  timedOut: 'Timed out',
};

const SECOND_CONFIRM_LABELS: Record<Confirmation, string | null> = {
  reviewed: null,
  largeChange: 'a large change',
  rapidChanges: 'rapid changes',
  outsideWindow: 'leaving the window',
};

export function describeSending({ sentByName, sentAt, confirmations }: ChokeCommand): string {
  const reasons = confirmations.flatMap((confirmation) => SECOND_CONFIRM_LABELS[confirmation] ?? []);
  const second = reasons.length > 0 ? ` Confirmed again for ${reasons.join(' and ')}.` : '';
  return `Sent by ${sentByName}, ${formatInstant(sentAt)}.${second}`;
}

const NO_ANSWER = 'No answer within 10 s, so the outcome is unknown.';

function describeAck({ sentAt, answeredAt }: ChokeCommand): string {
  if (answeredAt === null) return 'Active at the PLC.';
  const tenths = Math.max(1, Math.ceil((answeredAt - sentAt) / 100));
  return `Active at the PLC within ${formatNumber(tenths / 10, 1)} s.`;
}

function describeTimeout({ sentAt, lateAnswer }: ChokeCommand): string {
  if (!lateAnswer) return NO_ANSWER;
  const seconds = formatNumber((lateAnswer.time - sentAt) / SECOND_MS);
  return `No answer within 10 s. Late answer: the PLC ${lateAnswer.answer} it after ${seconds} s.`;
}

/** What became of a command, in a sentence or two. */
export function describeOutcome(command: ChokeCommand): string {
  const { state, reachedAt, reason } = command;
  const reached = reachedAt === null ? '' : ` Pressure reached at ${formatClock(reachedAt)}.`;
  switch (state) {
    case 'pending':
      return 'Waiting for the PLC.';
    case 'acked':
      return `${describeAck(command)}${reached}`;
    case 'rejected':
      return reason ?? 'Rejected.';
    case 'timedOut':
      return describeTimeout(command) + reached;
  }
}

export function sortNewestFirst<T extends ChokeCommand>(commands: readonly T[]): T[] {
  return [...commands].sort((a, b) => b.sentAt - a.sentAt);
}

const CSV_HEADER = [
  'well',
  'sentAt',
  'sentBy',
  'previousPsi',
  'setpointPsi',
  'confirmations',
  'state',
  'reason',
  'answeredAt',
  'plcPsi',
  'lateAnswer',
  'lateAnswerAt',
  'reachedAt',
  'commandId',
];

export function writeCommandLogCsv(wellName: string, commands: readonly ChokeCommand[]): string {
  const toCell = (time: number | null | undefined): string | null => (time == null ? null : toIso(time));
  const rows = sortNewestFirst(commands)
    .reverse()
    .map((command) => [
      wellName,
      toIso(command.sentAt),
      command.sentByName,
      command.previousPsi,
      command.setpointPsi,
      command.confirmations.join(' '),
      command.state,
      command.reason,
      toCell(command.answeredAt),
      command.plcPsi,
      command.lateAnswer?.answer ?? null,
      toCell(command.lateAnswer?.time),
      toCell(command.reachedAt),
      command.id,
    ]);
  return writeCsv([CSV_HEADER, ...rows]);
}
