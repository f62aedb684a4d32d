import type { Stored } from '@domain/records/registry';
import { isSameDesign, designOf } from '@domain/plans/design';
import type { Estimate, WellPlan } from '@domain/records/plans';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { useLocalQuery, useWorkspace } from './records';
import { useOutbox } from './sync';

/** A well's plans, newest revision first. */
export function usePlans(wellId: string): UseQueryResult<Stored<'wellPlan'>[]> {
  return useLocalQuery(['plans', wellId], ['wellPlan'], async ({ records }) =>
    (await records.list('wellPlan', { wellId })).sort((a, b) => b.revision - a.revision),
  );
}

/** True while this tablet holds a change to the plan that the server has not accepted. */
export function useIsPlanUnsent(planId: string): boolean {
  return useOutbox().data?.some(({ recordId }) => recordId === planId) ?? false;
}

export function useEstimate(): UseMutationResult<void, Error, WellPlan> {
  const { records } = useWorkspace();
  return useMutation({
    async mutationFn(asked) {
      const { data: aiEstimate } = await api.post<Estimate>(`/wells/${asked.wellId}/estimate`, {
        design: designOf(asked),
      });
      // On a slow link the plan may have been edited or submitted meanwhile.
      const plan = await records.get('wellPlan', asked.id);
      if (plan?.status === 'draft' && isSameDesign(plan, asked))
        await records.save('wellPlan', { ...plan, aiEstimate });
    },
  });
}
