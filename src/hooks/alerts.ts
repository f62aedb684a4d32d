import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DetectionStatus } from '@domain/alerts/status';
import type { Explanation, FlowAdjustmentRequest } from '@domain/protocol/alerts';
import { isUnsettled, mayAcknowledge, type Alert } from '@domain/records/alerts';
import { operatorListId } from '@domain/records/choke';
import { ACTIVE_OPERATORS } from '@domain/records/team';
import { isOwnAlert, loadAlerts, mergeAlerts, type StoredAlerts } from '@/services/alerts/current';
import { api, getFailureCode } from '@/services/api';
import { loadAlertsSince } from '@/services/feed/events';
import { createId } from '@/services/ids';
import { getServerTime } from '@/services/socket';
import { store, useAppDispatch, useAppSelector } from '@/store';
import { alertsMuted, ownAlertDismissed } from '@/store/alerts';
import { useLocalQuery, useRecord, useRecords, useRecordWriter } from './records';
import { useSession } from './session';

const NOTHING_STORED: StoredAlerts = { alerts: [], acks: [] };

export function useStoredAlerts(): StoredAlerts {
  const query = useLocalQuery(['alerts'], ['alert', 'alertAck'], ({ database }) =>
    loadAlerts(database, Object.keys(store.getState().alerts.unstored)),
  );
  return query.data ?? NOTHING_STORED;
}

/** All wells' alerts that stand or still need an acknowledgement, most urgent first. */
export function useUnsettledAlerts(): Alert[] {
  const stored = useStoredAlerts();
  const unstored = useAppSelector(({ alerts }) => alerts.unstored);
  return useMemo(() => mergeAlerts(stored, Object.values(unstored)).filter(isUnsettled), [stored, unstored]);
}

/** All wells' alerts that have not cleared. */
export function useStandingAlerts(): Alert[] {
  const unsettled = useUnsettledAlerts();
  return useMemo(() => unsettled.filter(({ clearedAt }) => clearedAt === null), [unsettled]);
}

export function useAlertsSince(wellId: string, since: number): Alert[] | undefined {
  return useLocalQuery(
    ['alertsSince', wellId],
    ['alert'],
    ({ database }) => loadAlertsSince(database, wellId, since),
    { since },
  ).data;
}

/** A well's unsettled alerts, then its past ones that stood at `since` or later, newest first. */
export function useWellAlerts(wellId: string, since = 0): { unsettled: Alert[]; past: Alert[] } {
  const everywhere = useUnsettledAlerts();
  const { acks } = useStoredAlerts();
  const stored = useAlertsSince(wellId, since);
  return useMemo(() => {
    const unsettled = everywhere.filter((alert) => alert.wellId === wellId);
    const all = mergeAlerts({ alerts: stored ?? [], acks }, []);
    const past = all.filter(({ id }) => !unsettled.some((alert) => alert.id === id));
    return { unsettled, past: past.sort((a, b) => b.time - a.time) };
  }, [everywhere, stored, acks, wellId]);
}

export function useMayAcknowledge(wellId: string): boolean {
  const { actor } = useSession();
  const { data: operators } = useRecord('operatorList', operatorListId(wellId));
  const { data: active } = useRecords('member', { group: ACTIVE_OPERATORS });
  return operators !== undefined && active !== undefined && mayAcknowledge(actor, operators, active);
}

/** Acknowledges alerts of the server's, all or none and offline too, and dismisses the tablet's own. */
export function useAcknowledge(): (alerts: Alert[]) => Promise<void> {
  const { saveAll } = useRecordWriter();
  const { memberId } = useSession().actor;
  const dispatch = useAppDispatch();

  return async (alerts) => {
    const time = getServerTime();
    for (const { id } of alerts.filter(isOwnAlert)) dispatch(ownAlertDismissed({ id, time }));
    const shared = alerts.filter((alert) => !isOwnAlert(alert));
    if (shared.length === 0) return;
    // The save may wait its turn behind a large download, and the sound should not.
    dispatch(alertsMuted(shared));
    await saveAll(
      shared.map(({ id, wellId, sounding }) => ({
        entity: 'alertAck',
        record: { id: createId(), wellId, alertId: id, sounding, memberId, time },
      })),
    );
  };
}

export function useExplanation({ id, sounding }: Alert): UseQueryResult<Explanation> {
  return useQuery({
    queryKey: ['explanation', id, sounding],
    queryFn: async () => (await api.get<Explanation>(`/api/alerts/${id}/explanation`)).data,
    // An alert arrives a moment before the server has stored it.
    retry: (failures, error) => failures < 2 && getFailureCode(error) !== null,
    staleTime: Infinity,
  });
}

export function useDetection(wellId: string): DetectionStatus | null {
  return useAppSelector(({ alerts }) => alerts.detection[wellId] ?? null);
}

export async function adjustFlow(wellId: string, request: FlowAdjustmentRequest): Promise<void> {
  await api.put(`/api/wells/${wellId}/flow-adjustment`, request);
}

export async function acceptBaseline(wellId: string): Promise<void> {
  await api.post(`/api/wells/${wellId}/flow-baseline`, {});
}
