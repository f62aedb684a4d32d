import { MINUTE_MS } from '../dates';
import { placeInWindow } from '../hydraulics';
import { formatNumber, sum } from '../numbers';
import { can, type Actor } from '../permissions';
import type { ChokeCommand, Confirmation } from '../records/choke';
import { isSamePressure } from './plcReading';
import { formatPsi, roundPsi } from './setpoint';
import type { ChokeFacts } from './status';

export const SECOND_CONFIRM_PSI = 200;
export const RECENT_CHANGE_MS = MINUTE_MS;

type Sender = Pick<Actor, 'memberId' | 'role'>;

// ─── Whether the panel can be used ───

export const NOT_MONITORED = 'This well is completed or archived, so it is not monitored.';
export const ANOTHER_PENDING = 'Another command is waiting for the PLC.';

export function findOperatorProblem(
  facts: Pick<ChokeFacts, 'isArmed' | 'operatorIds'>,
  sender: Sender,
): string | null {
  if (!can(sender.role, 'sendSetpoints')) return 'Only an MPD operator can send setpoints.';
  if (!facts.isArmed) return 'Choke control is not armed. An engineer or admin arms it under Choke PLC.';
  if (!facts.operatorIds.includes(sender.memberId)) {
    return "You are not one of this well's named operators. An engineer or admin names them under Choke PLC.";
  }
  return null;
}

export function findFeedProblem({ feed, sbpPsi }: Pick<ChokeFacts, 'feed' | 'sbpPsi'>): string | null {
  if (feed === 'stale') return "The feed is stale. Use the rig's HMI until it is back.";
  if (feed === 'delayed') return "The feed is delayed. Use the rig's HMI until it catches up.";
  return sbpPsi === null ? "The feed has no fresh back pressure. Use the rig's HMI." : null;
}

function findWellProblem(facts: ChokeFacts): string | null {
  if (facts.isLapsed) return "The subscription has lapsed. Use the rig's HMI.";
  if (!facts.isMonitored) return NOT_MONITORED;
  if (facts.maxPsi === null) {
    return "This well has no approved plan, so there is no maximum pressure. Use the rig's HMI.";
  }
  if (facts.isPaused) return "Monitoring is paused. Resume it, or use the rig's HMI.";
  return findFeedProblem(facts);
}

export function findPlcProblem({ plc, plcProblem }: Pick<ChokeFacts, 'plc' | 'plcProblem'>): string | null {
  if (!plc) return plcProblem ?? 'The PLC has not been read yet.';
  if (!plc.isRemote) return "The PLC is in local mode. The rig's own panel has the choke.";
  return plc.activePsi === null ? "The PLC's active setpoint is not a number. Use the rig's HMI." : null;
}

/** Why this member cannot send a setpoint now, or null if they can. */
export function findBlocker(facts: ChokeFacts, sender: Sender): string | null {
  const problem = findOperatorProblem(facts, sender) ?? findWellProblem(facts) ?? findPlcProblem(facts);
  if (problem) return problem;
  if (facts.control && facts.control.memberId !== sender.memberId) {
    return `${facts.control.name} has control. Take over to send a setpoint.`;
  }
  return facts.lastCommand?.state === 'pending' ? ANOTHER_PENDING : null;
}

// ─── Whether this setpoint can be sent ───

export function findRangeProblem({ maxPsi, plc }: ChokeFacts, setpointPsi: number): string | null {
  if (maxPsi === null || !(setpointPsi >= 0 && setpointPsi <= maxPsi)) {
    return `The setpoint must be between 0 and the plan's maximum of ${formatPsi(maxPsi)} psi.`;
  }
  // The active setpoint would match at once, whether or not the PLC had taken the write.
  return isSamePressure(plc?.activePsi ?? null, setpointPsi)
    ? `The setpoint is already ${formatPsi(setpointPsi)} psi.`
    : null;
}

export function findOldValueProblem(activePsi: number | null, previousPsi: number): string | null {
  return isSamePressure(activePsi, previousPsi)
    ? null
    : `The setpoint changed from ${formatPsi(previousPsi)} to ${formatPsi(activePsi)} psi. Review it again.`;
}

/** A command that timed out counts, since it may have been applied. */
export function sumRecentChanges(commands: readonly ChokeCommand[], now: number): number {
  const recent = commands.filter(
    ({ state, sentAt }) => state !== 'rejected' && now - sentAt < RECENT_CHANGE_MS,
  );
  return sum(recent.map(({ setpointPsi, previousPsi }) => Math.abs(setpointPsi - previousPsi)));
}

export interface Caution {
  confirmation: Exclude<Confirmation, 'reviewed'>;
  message: string;
}

export interface Change {
  previousPsi: number;
  setpointPsi: number;
}

/** The reasons for a second confirm. None means that one confirm is enough. */
export function listCautions({ recentChangePsi, bottomhole }: ChokeFacts, change: Change): Caution[] {
  const cautions: Caution[] = [];
  const changePsi = roundPsi(Math.abs(change.setpointPsi - change.previousPsi));
  const totalPsi = roundPsi(changePsi + recentChangePsi);
  if (changePsi > SECOND_CONFIRM_PSI) {
    cautions.push({
      confirmation: 'largeChange',
      message: `This is a change of ${formatPsi(changePsi)} psi, which is more than ${SECOND_CONFIRM_PSI} psi.`,
    });
  } else if (totalPsi > SECOND_CONFIRM_PSI) {
    cautions.push({
      confirmation: 'rapidChanges',
      message: `Changes within a minute add up to ${formatPsi(totalPsi)} psi, which is more than ${SECOND_CONFIRM_PSI} psi.`,
    });
  }
  if (bottomhole?.window) {
    const { porePsi, fracPsi } = bottomhole.window;
    const bhpPsi = bottomhole.basePsi + change.setpointPsi;
    const place = placeInWindow(bhpPsi, bottomhole.window);
    const limit =
      place === 'below'
        ? `below the pore pressure of ${formatNumber(porePsi)} psi. The well could kick.`
        : `above the fracture pressure of ${formatNumber(fracPsi)} psi. Mud could be lost.`;
    if (place !== 'inside') {
      cautions.push({
        confirmation: 'outsideWindow',
        message: `Bottomhole pressure would be ${formatNumber(bhpPsi)} psi, ${limit}`,
      });
    }
  }
  return cautions;
}

/** Why this command must not be written, or null if it may be. */
export function findRefusal(
  facts: ChokeFacts,
  sender: Sender,
  command: Change & { confirmations: readonly Confirmation[] },
): string | null {
  const problem =
    findBlocker(facts, sender) ??
    findOldValueProblem(facts.plc?.activePsi ?? null, command.previousPsi) ??
    findRangeProblem(facts, command.setpointPsi);
  if (problem) return problem;
  if (!command.confirmations.includes('reviewed')) return 'The old and new values were not confirmed.';
  const missed = listCautions(facts, command).find(
    ({ confirmation }) => !command.confirmations.includes(confirmation),
  );
  return missed ? `A second confirm is needed. ${missed.message}` : null;
}
