import type { Stored } from '@domain/records/registry';
import type { Design, Estimate } from '@domain/records/plans';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { useLocalQuery } from './records';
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

export function useEstimate(
  wellId: string,
  keep: (estimate: Estimate) => Promise<unknown>,
): UseMutationResult<unknown, Error, Design> {
  return useMutation({
    mutationFn: async (design) =>
      keep((await api.post<Estimate>(`/wells/${wellId}/estimate`, { design })).data),
  });
}
