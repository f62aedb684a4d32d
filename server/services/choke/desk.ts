import { sumRecentChanges } from '@domain/choke/checks';
import { sortNewestFirst } from '@domain/choke/log';
import { isSamePressure, type PlcReading } from '@domain/choke/plcReading';
import { advanceCommand, type Write } from '@domain/choke/progress';
import type { ChokeFacts, Control } from '@domain/choke/status';
import { judgeFeed, readFreshValue, type FeedState } from '@domain/freshness';
import { assessDownhole, findStaleInputTime } from '@domain/hydraulics';
import { toAnswer, type ChokeNotice } from '@domain/protocol/choke';
import type { ChokeCommand } from '@domain/records/choke';
import { isPaused } from '@domain/records/monitoring';
import type { Context } from '../../context';
import type { WellLease } from '../leases';
import type { Authority } from './authority';
import type { Ledger } from './ledger';
import type { PlcLink } from './link';
import type { Stamps } from './stamps';
import type { TakeTurn } from './turns';

/** What the node that owns a well knows about its choke. */
export interface Desk {
  ctx: Context;
  lease: WellLease;
  ledger: Ledger;
  stamps: Stamps;
  /** Commands and changes of control take turns, so that control cannot move between a check and its write. */
  takeTurn: TakeTurn;
  authority: Authority;
  /** Settles once `authority` holds every change heard of so far; false if the database would not give them. */
  authorityLoaded: Promise<boolean>;
  /** With the revision of the settings that it was opened with. */
  link: (PlcLink & { revision: string }) | null;
  feed: FeedState;
  control: Control | null;
  /** When the holder of control was last known to be connected. */
  holderSeenAt: number;
  /** Commands that have arrived and are not yet refused or written. */
  arrivingIds: Set<string>;
  /** The newest command that passed the checks, its write once that has left, and the read just before it. */
  last: { command: ChokeCommand; write: Write | null; readBefore?: PlcReading | null } | null;
  /** The facts last published, less the ones that change with every reading. */
  publishedKey: string;
  isStopped: boolean;
}

export function gatherFacts(desk: Desk, authority = desk.authority): ChokeFacts {
  const { feed, link, control } = desk;
  const { setup, operators } = authority;
  const now = desk.ctx.now();
  const downhole = assessDownhole(feed, setup, now);
  const { basePsi, window } = downhole;
  const isLinkCurrent = link !== null && link.revision === authority.plc?.revision;
  const operatorIds = operators.map(({ memberId }) => memberId);
  return {
    isArmed: authority.plc?.armedAt != null,
    isLapsed: authority.isLapsed,
    isMonitored: authority.isMonitored,
    isPaused: isPaused(setup.pause, now),
    operatorIds,
    maxPsi: setup.limits?.maxSurfacePsi ?? null,
    feed: judgeFeed(feed, now).status,
    sbpPsi: readFreshValue(feed, 'sbpPsi', now),
    bottomhole: basePsi === null ? null : { basePsi, window, staleFrom: findStaleInputTime(downhole) },
    ...(isLinkCurrent ? link.getView() : { plc: null, plcProblem: null }),
    control: control && operatorIds.includes(control.memberId) ? control : null,
    recentChangePsi: sumRecentChanges(desk.ledger.listRecent(), now),
    lastCommand: desk.last?.command ?? null,
  };
}

export function publishStatus(desk: Desk, when: 'always' | 'ifChanged'): void {
  if (desk.isStopped || !desk.authority.plc) return;
  const facts = gatherFacts(desk);
  const { plc, sbpPsi } = facts;
  const key = JSON.stringify({
    ...facts,
    plc: plc && [plc.activePsi, plc.isRemote],
    sbpPsi: sbpPsi !== null,
    bottomhole: null,
  });
  if (when === 'ifChanged' && key === desk.publishedKey) return;
  desk.publishedKey = key;
  const { wellId } = desk.lease;
  desk.ctx.bus.publish('chokeStatus', { wellId, status: { ...facts, wellId, stamp: desk.stamps.issue() } });
}

export function tell({ ctx }: Desk, memberId: string, notice: ChokeNotice): void {
  ctx.bus.publish('chokeNotice', { memberId, notice });
}

export function recordOutcome(desk: Desk, command: ChokeCommand): void {
  if (desk.last?.command.id === command.id) desk.last.command = command;
  desk.ledger.record(command);
  publishStatus(desk, 'ifChanged');
  tell(desk, command.sentBy, toAnswer(command));
}

/** Holds the newest command against what the PLC and the feed now show. */
export function followLastCommand(desk: Desk): void {
  const { last, feed } = desk;
  if (!last) return;
  const now = desk.ctx.now();
  const plc = desk.link?.getView().plc ?? null;
  const psi = readFreshValue(feed, 'sbpPsi', now);
  const row = feed.latest.sbpPsi;
  // It was measured at its row's time, and no later than it arrived, whatever the rig's clock says.
  const sbp = psi !== null && row ? { psi, time: Math.min(row.time, row.seenAt) } : null;
  // What was read before the write is no answer to it, although it may hold an old refusal code.
  const write = plc === last.readBefore ? null : last.write;
  const command = advanceCommand(last.command, write, { plc, sbp, now });
  if (command !== last.command) recordOutcome(desk, command);

  // Once the rig's panel has set another value, nothing that follows is this command's doing.
  const isOurs = [command.previousPsi, last.write?.psi ?? null].some((ours) =>
    isSamePressure(ours, plc?.activePsi ?? null),
  );
  if (plc && !isOurs && command.state !== 'pending') last.write = null;
}

/** Takes up the command that an earlier owner left. It is watched to its end, and never written. */
export function adoptLastCommand(desk: Desk): void {
  const [command, ...earlier] = sortNewestFirst(desk.ledger.listRecent()).filter(
    ({ state }) => state !== 'rejected',
  );
  for (const lost of earlier)
    if (lost.state === 'pending') desk.ledger.record({ ...lost, state: 'timedOut' });
  if (!command) return;
  const psi = desk.link?.fitSetpoint(command.setpointPsi) ?? null;
  desk.last = { command, write: psi === null ? null : { psi, codeBefore: null, time: command.sentAt } };
}
