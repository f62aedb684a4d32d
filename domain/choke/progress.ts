import { MINUTE_MS } from '../dates';
import type { ChokeRequest } from '../protocol/choke';
import type { ChokeCommand } from '../records/choke';
import { isSamePressure, readPlcAnswer, type PlcReading } from './plcReading';
import { COMMAND_TIMEOUT_MS } from './status';

/** How long a late answer, or the pressure's arrival, is still put down to a command. */
export const FOLLOW_UP_MS = 15 * MINUTE_MS;
const REACHED_WITHIN_PSI = 10;

export function draftCommand(request: ChokeRequest, sentBy: string, sentAt: number): ChokeCommand {
  const { commandId, wellId, setpointPsi, previousPsi, confirmations } = request;
  return {
    id: commandId,
    wellId,
    setpointPsi,
    previousPsi,
    confirmations,
    sentBy,
    sentByName: '',
    sentAt,
    state: 'pending',
    reason: null,
    answeredAt: null,
    plcPsi: null,
    lateAnswer: null,
    reachedAt: null,
  };
}

/** A write that has left, or may have. */
export interface Write {
  /** The setpoint as the PLC's register holds it. */
  psi: number;
  /** The refusal code just before the write; null if no later code can be put down to this write. */
  codeBefore: number | null;
  /** When it left. */
  time: number;
}

export interface Observation {
  plc: PlcReading | null;
  /** The newest fresh back pressure, and its row's time. */
  sbp: { psi: number; time: number } | null;
  now: number;
}

/** Within 10 psi, and nearer the new setpoint than the old, so that a small step is not reached at once. */
function hasReached({ setpointPsi, previousPsi, sentAt }: ChokeCommand, sbp: Observation['sbp']): boolean {
  if (!sbp || sbp.time < sentAt) return false;
  const gapPsi = Math.abs(sbp.psi - setpointPsi);
  return gapPsi <= REACHED_WITHIN_PSI && gapPsi < Math.abs(sbp.psi - previousPsi);
}

function settle(command: ChokeCommand, write: Write | null, { plc, now }: Observation): ChokeCommand {
  const plcPsi = plc?.activePsi ?? null;
  if (now - command.sentAt >= COMMAND_TIMEOUT_MS) return { ...command, state: 'timedOut', plcPsi };
  const answer = plc && write && readPlcAnswer(plc, write.psi, write.codeBefore, now - write.time);
  if (answer === 'applied') return { ...command, state: 'acked', answeredAt: now, plcPsi };
  if (answer !== 'refused') return command;
  const reason = `The PLC refused it with code ${plc?.refusalCode}.`;
  return { ...command, state: 'rejected', reason, answeredAt: now, plcPsi };
}

/** Moves a command on by what can now be seen. Returns the same object when there is nothing new. */
export function advanceCommand(command: ChokeCommand, write: Write | null, seen: Observation): ChokeCommand {
  if (command.state === 'pending') return settle(command, write, seen);
  const { plc, sbp, now } = seen;
  if (!plc || !write || command.state === 'rejected' || now - command.sentAt > FOLLOW_UP_MS) return command;

  if (command.state === 'timedOut' && !command.lateAnswer) {
    const answer = readPlcAnswer(plc, write.psi, write.codeBefore, now - write.time);
    return answer ? { ...command, lateAnswer: { answer, time: now } } : command;
  }
  const isActive = command.lateAnswer?.answer !== 'refused' && isSamePressure(plc.activePsi, write.psi);
  return isActive && command.reachedAt === null && hasReached(command, sbp)
    ? { ...command, reachedAt: now }
    : command;
}
