import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { findDecisionRefusal } from '@domain/plans/approval';
import { Notice } from '@/components/ui';
import { useRecords } from '@/hooks/records';
import { useSession } from '@/hooks/session';

/** More would push the wells off the screen. */
const MAX_SHOWN = 3;

/** For the Well List: the plans that this member can decide on, longest waiting first. */
export function WaitingPlans(): ReactElement {
  const { actor } = useSession();
  const wells = useRecords('well').data;
  const waiting = (useRecords('wellPlan').data ?? [])
    .filter((plan) => plan.status === 'submitted' && findDecisionRefusal(plan, actor) === null)
    .sort((a, b) => a.updatedAt - b.updatedAt);

  return (
    <>
      {waiting.slice(0, MAX_SHOWN).map(({ id, wellId, revision }) => (
        <Notice
          key={id}
          icon="clipboard-check-outline"
          title="Waiting for your approval"
          action={{ label: 'Review plan', onPress: () => router.push(`/wells/${wellId}/plan`) }}
        >
          {`${wells?.find((well) => well.id === wellId)?.name}, revision ${revision}`}
        </Notice>
      ))}
    </>
  );
}
