import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { Forecast } from '@domain/costs/forecast';
import type { Ledger } from '@domain/costs/ledger';
import { MINUTE_MS } from '@domain/dates';
import type { Permission } from '@domain/permissions';
import { api } from '@/services/api';
import { LEDGER_ENTITIES, loadLedger } from '@/services/costs/ledger';
import { fetchProgress, readKeptProgress, type ProgressByWell } from '@/services/costs/progress';
import { selectWellTotals, type WellTotals } from '@/services/costs/totals';
import { useLocalQuery } from './records';
import { useCan, useReadOnly, useSession } from './session';
import { useIsSocketOpen } from './socket';

const PROGRESS_POLL_MS = 5 * MINUTE_MS;

export function useLedger(wellId: string): UseQueryResult<Ledger | null> {
  return useLocalQuery(['ledger', wellId], LEDGER_ENTITIES, ({ database }) => loadLedger(database, wellId));
}

export function useLedgers(wellIds: readonly string[]): UseQueryResult<Ledger[]> {
  return useLocalQuery(['ledgers', wellIds], LEDGER_ENTITIES, async ({ database }) => {
    const ledgers = await Promise.all(wellIds.map((wellId) => loadLedger(database, wellId)));
    return ledgers.filter((ledger) => ledger !== null);
  });
}

/** Under another screen it keeps its last answer, so that a save there does not wait behind every card's read. */
export function useWellTotals(wellId: string): WellTotals | null {
  const watchedId = useIsFocused() ? wellId : null;
  const { data } = useLocalQuery(
    ['wellTotals', watchedId],
    ['dailyCost', 'nptEvent'],
    async ({ database }) => (watchedId === null ? null : selectWellTotals(database, watchedId)),
  );
  const [latest, setLatest] = useState(data ?? null);
  if (data && data !== latest) setLatest(data);
  return latest;
}

/** For members who get no cost reports to count days from. Null for the others, and until the first answer. */
export function useWellProgress(): ProgressByWell | null {
  const { memberId } = useSession().actor;
  const hasReports = useCan('viewMoney');
  const isOnline = useIsSocketOpen();
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: ['wellProgress', memberId],
    queryFn: () => fetchProgress(memberId),
    initialData: () => readKeptProgress(memberId),
    enabled: !hasReports && isOnline && isFocused,
    refetchInterval: PROGRESS_POLL_MS,
  });
  return hasReports ? null : (data ?? null);
}

/** The role allows it, and the subscription has not lapsed. */
export function useCanWrite(permission: Permission): boolean {
  const isReadOnly = useReadOnly();
  return useCan(permission) && !isReadOnly;
}

/** A read's first current result. A form keeps it, so that a change from elsewhere is noticed at the save. */
export function useOpened<T>({ data, isFetching }: UseQueryResult<T | null>): T | null {
  const [opened, setOpened] = useState<T | null>(null);
  if (!opened && data && !isFetching) setOpened(data);
  return opened;
}

/** Asked again whenever the server is known to hold newer records of the well. */
export function useForecast({ well, sections, reports, nptEvents }: Ledger): UseQueryResult<Forecast> {
  const versions = [well, ...sections, ...reports, ...nptEvents].map((record) =>
    'version' in record ? record.version : 0,
  );
  return useQuery({
    queryKey: ['forecast', well.id, versions.join()],
    async queryFn() {
      const { data } = await api.get<Partial<Forecast> | null>(`/api/wells/${well.id}/forecast`);
      // A Wi-Fi login page answers 200 too.
      if (typeof data?.reason !== 'string')
        throw new Error('Something other than the server answered. Check the Wi-Fi login.');
      return data as Forecast;
    },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}
