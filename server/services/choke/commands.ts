import { ANOTHER_PENDING, findRefusal } from '@domain/choke/checks';
import { describeChange } from '@domain/choke/log';
import { isSamePressure } from '@domain/choke/plcReading';
import { draftCommand } from '@domain/choke/progress';
import type { ChokeFacts, Control } from '@domain/choke/status';
import type { Actor } from '@domain/permissions';
import { toAnswer, type ChokeRequest } from '@domain/protocol/choke';
import type { ChokeCommand } from '@domain/records/choke';
import type { HmiGateway } from '../../hmi/gateway';
import { recordAudit } from '../audit';
import { LeaseLostError, requireLease } from '../leases';
import { writeRecords, type RecordBatch } from '../records';
import { readAuthority } from './authority';
import { logControl, setControl } from './control';
import { followLastCommand, gatherFacts, publishStatus, recordOutcome, tell, type Desk } from './desk';
import { TOO_OLD } from './stamps';

const NOT_LOGGED = "The server could not log the command, so it was not sent. Use the rig's HMI.";
const HANDED_OVER = 'The server was restarting, so the command was not sent. Review it again.';

interface Submission {
  actor: Actor;
  request: ChokeRequest;
  /** As it will be logged if it passes. */
  draft: ChokeCommand;
  /** Another command had not been answered when this one arrived. */
  isRacing: boolean;
}

type Claim =
  /** Refused, or seen before: there is only the answer to give. */
  | { isNew: false; command: ChokeCommand }
  | { isNew: true; command: ChokeCommand; control: Control; recentChangePsi: number };

function reject(desk: Desk, command: ChokeCommand, reason: string): ChokeCommand {
  const plcPsi = desk.link?.getView().plc?.activePsi ?? null;
  return { ...command, state: 'rejected', reason, answeredAt: desk.ctx.now(), plcPsi };
}

function judge(desk: Desk, facts: ChokeFacts, { actor, request, isRacing }: Submission): string | null {
  if (desk.isStopped) return HANDED_OVER;
  if (!desk.stamps.isCurrent(request.stamp)) return TOO_OLD;
  const refusal = findRefusal(facts, actor, request) ?? (isRacing ? ANOTHER_PENDING : null);
  if (refusal) return refusal;
  const fittedPsi = desk.link?.fitSetpoint(request.setpointPsi) ?? null;
  return isSamePressure(fittedPsi, facts.plc?.activePsi ?? null)
    ? "That change is smaller than one step of the PLC's setpoint register."
    : null;
}

/** One transaction proves the lease, judges the command and spends its id. Only a new claim is ever written. */
async function claim(desk: Desk, batch: RecordBatch, submission: Submission): Promise<Claim> {
  const { actor, draft } = submission;
  await requireLease(batch.db, desk.lease);
  if (await batch.cache.find('chokeCommand', draft.id)) {
    const first = await batch.get('chokeCommand', draft.id);
    const command =
      first?.wellId === draft.wellId ? first : reject(desk, draft, 'That command id is already used.');
    return { isNew: false, command };
  }

  const facts = gatherFacts(desk, await readAuthority(batch.db, batch, desk.lease));
  const refusal = judge(desk, facts, submission);
  const sentByName = (await batch.get('member', actor.memberId))?.displayName ?? '';
  const command = { ...(refusal ? reject(desk, draft, refusal) : draft), sentByName };
  await batch.put('chokeCommand', command, actor.memberId);
  if (refusal) return { isNew: false, command };

  const { sentAt, wellId } = command;
  const control = facts.control ?? {
    memberId: actor.memberId,
    name: sentByName,
    since: sentAt,
    takenFrom: null,
  };
  if (!facts.control) await logControl(desk, batch.db, actor.memberId, control);
  await recordAudit(batch.db, {
    ...actor,
    at: sentAt,
    action: 'choke.sent',
    wellId,
    detail: describeChange(command),
  });
  return { isNew: true, command, control, recentChangePsi: facts.recentChangePsi };
}

/** The claim took time, so everything is judged once more. Nothing is awaited between that and the write. */
async function writeOnce(
  desk: Desk,
  gateway: HmiGateway,
  submission: Submission,
  { command, recentChangePsi }: Claim & { isNew: true },
): Promise<void> {
  let loaded: Promise<boolean>;
  let isKnown: boolean;
  do isKnown = await (loaded = desk.authorityLoaded);
  while (loaded !== desk.authorityLoaded);

  const facts = { ...gatherFacts(desk), recentChangePsi, lastCommand: null };
  const refusal = isKnown ? judge(desk, facts, submission) : NOT_LOGGED;
  if (refusal) return recordOutcome(desk, reject(desk, command, refusal));

  const result = await gateway.writeSetpoint(command.setpointPsi);
  if (result.outcome === 'refused') return recordOutcome(desk, reject(desk, command, result.reason));
  const psi = gateway.fitSetpoint(command.setpointPsi);
  const codeBefore = result.outcome === 'delivered' ? (facts.plc?.refusalCode ?? null) : null;
  if (desk.last && psi !== null)
    desk.last = { ...desk.last, write: { psi, codeBefore, time: desk.ctx.now() }, readBefore: facts.plc };
}

async function dispatch(desk: Desk, submission: Submission): Promise<void> {
  const { ctx, lease, link } = desk;
  const { actor, draft } = submission;
  let claimed: Claim;
  try {
    claimed = await writeRecords(ctx, lease.orgId, (batch) => claim(desk, batch, submission));
  } catch (err) {
    // A node that was frozen and replaced must not call "not sent" what the new owner may have written.
    if (err instanceof LeaseLostError || !desk.stamps.isOwn(submission.request.stamp)) return;
    ctx.log.error(
      { err, wellId: lease.wellId },
      'A choke command could not be claimed, so it was not written',
    );
    const sentByName =
      desk.authority.operators.find(({ memberId }) => memberId === actor.memberId)?.name ?? '';
    return recordOutcome(desk, reject(desk, { ...draft, sentByName }, NOT_LOGGED));
  }

  const { command } = claimed;
  desk.ledger.remember(command);
  if (!claimed.isNew) return tell(desk, actor.memberId, toAnswer(command));

  const accepted = claimed;
  desk.last = { command, write: null };
  setControl(desk, accepted.control);
  publishStatus(desk, 'ifChanged');
  if (!link || link !== desk.link) return recordOutcome(desk, reject(desk, command, HANDED_OVER));
  await link.withFreshRead((gateway) => writeOnce(desk, gateway, submission, accepted));
}

export async function submitCommand(desk: Desk, actor: Actor, request: ChokeRequest): Promise<void> {
  const { commandId } = request;
  followLastCommand(desk);
  const known = desk.ledger.find(commandId);
  if (known) return tell(desk, actor.memberId, toAnswer(known));
  if (desk.arrivingIds.has(commandId)) return;

  const draft = draftCommand(request, actor.memberId, desk.ctx.now());
  const isRacing = desk.arrivingIds.size > 0 || desk.last?.command.state === 'pending';
  const send = (): Promise<void> => dispatch(desk, { actor, request, draft, isRacing });
  desk.arrivingIds.add(commandId);
  try {
    // A racing command is bound to be refused, so it never waits in line behind the other.
    await (isRacing ? send() : desk.takeTurn(send));
  } finally {
    desk.arrivingIds.delete(commandId);
  }
}
