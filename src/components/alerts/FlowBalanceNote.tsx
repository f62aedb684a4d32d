import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { formatNumber } from '@domain/numbers';
import { adjustmentIdOf, type FlowAdjustment } from '@domain/records/alerts';
import { Notice } from '@/components/ui';
import { adjustFlow, useDetection, useMayAcknowledge } from '@/hooks/alerts';
import { useRecord } from '@/hooks/records';

/** "typed aux 120 gpm · meter zero 4.0 gpm", or nothing when neither is set. */
export function describeAdjustment(adjustment: FlowAdjustment | null | undefined): string {
  const { auxFlowGpm = 0, meterZeroGpm = 0 } = adjustment ?? {};
  const parts = [
    auxFlowGpm !== 0 && `typed aux ${formatNumber(auxFlowGpm)} gpm`,
    meterZeroGpm !== 0 && `meter zero ${formatNumber(meterZeroGpm, 1)} gpm`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** A typed flow that outlives its pump would hide a kick, so each pump change asks about it again. */
export function FlowBalanceNote({ wellId }: { wellId: string }): ReactElement | null {
  const { data: adjustment } = useRecord('flowAdjustment', adjustmentIdOf(wellId));
  const changedAt = useDetection(wellId)?.pumpsChangedAt ?? 0;
  const isOperator = useMayAcknowledge(wellId);
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ auxFlowGpm, meterZeroGpm }: FlowAdjustment) =>
      adjustFlow(wellId, { auxFlowGpm, meterZeroGpm }),
  });
  const words = describeAdjustment(adjustment);
  if (!adjustment || words === '' || changedAt <= adjustment.setAt) return null;

  const confirm = { label: 'Still right', busy: isPending, onPress: () => mutate(adjustment) };
  return (
    <Notice tone="warning" title="The pumps have changed" action={isOperator ? confirm : undefined}>
      {error?.message ??
        `The flow balance still counts ${words}. Confirm it, or tap the flow tile to change it.`}
    </Notice>
  );
}
