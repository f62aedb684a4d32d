import { FLOW_RULES } from '@domain/alerts/rules';
import { formatNumber } from '@domain/numbers';
import type { Actor } from '@domain/permissions';
import type { FlowAdjustmentRequest } from '@domain/protocol/alerts';
import { adjustmentIdOf, findAckRefusal, UNSETTLED, type FlowAdjustment } from '@domain/records/alerts';
import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { recordAudit } from '../audit';
import { requireWell, writeRecords } from '../records';

interface Adjusting {
  change: Partial<FlowAdjustment>;
  action: string;
  detail: string;
  /** Whether it could make a gain or a loss disappear. */
  couldHideFlow(before: FlowAdjustment): boolean;
}

function adjust(ctx: Context, actor: Actor, wellId: string, adjusting: Adjusting): Promise<FlowAdjustment> {
  const { orgId, memberId } = actor;
  return writeRecords(ctx, orgId, async (batch) => {
    const well = await requireWell(batch.db, orgId, wellId);
    if (await findAckRefusal(actor, wellId, batch)) {
      throw new HttpError(403, 'forbidden', "Only this well's MPD operators can adjust its flow balance.");
    }
    const id = adjustmentIdOf(wellId);
    const blank = { id, wellId, auxFlowGpm: 0, meterZeroGpm: 0, setAt: ctx.now(), baselineAcceptedAt: null };
    const before = (await batch.get('flowAdjustment', id)) ?? blank;
    const hasFlowAlert = (await batch.inGroup('alert', UNSETTLED)).some(
      (alert) => alert.wellId === wellId && alert.clearedAt === null && FLOW_RULES.includes(alert.rule),
    );
    if (hasFlowAlert && adjusting.couldHideFlow(before)) {
      throw new HttpError(
        409,
        'flowAlertStands',
        'A flow alert stands, and this could hide it. Make sure that the well is static, and try again once the alert has cleared or while monitoring is paused.',
      );
    }
    const { action, detail, change } = adjusting;
    await recordAudit(batch.db, {
      orgId,
      memberId,
      wellId,
      at: ctx.now(),
      action,
      detail: `${well.name}: ${detail}`,
    });
    return batch.put('flowAdjustment', { ...before, ...change }, memberId);
  });
}

/** Confirming a figure or taking it off is always allowed. */
export function adjustFlow(
  ctx: Context,
  actor: Actor,
  wellId: string,
  request: FlowAdjustmentRequest,
): Promise<FlowAdjustment> {
  const { auxFlowGpm, meterZeroGpm } = request;
  return adjust(ctx, actor, wellId, {
    change: { auxFlowGpm, meterZeroGpm, setAt: ctx.now() },
    action: 'alert.flowAdjusted',
    detail: `auxiliary flow ${formatNumber(auxFlowGpm, 1)} gpm, meter zero ${formatNumber(meterZeroGpm, 1)} gpm`,
    couldHideFlow: (before) =>
      ![0, before.auxFlowGpm].includes(auxFlowGpm) || ![0, before.meterZeroGpm].includes(meterZeroGpm),
  });
}

export function acceptBaseline(ctx: Context, actor: Actor, wellId: string): Promise<FlowAdjustment> {
  return adjust(ctx, actor, wellId, {
    change: { baselineAcceptedAt: ctx.now() },
    action: 'alert.baselineAccepted',
    detail: 'the recent pump stops were accepted as normal flow-back',
    couldHideFlow: () => true,
  });
}
