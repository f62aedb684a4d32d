import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { summarizeTour, TOUR_MS, type TourSection } from '@domain/choke/tour';
import { SECOND_MS } from '@domain/dates';
import { followWell, loadRecentReadings } from '@/services/feed';
import { loadAlertsSince, loadCommandsSince } from '@/services/feed/events';
import { getServerTime } from '@/services/socket';
import { useWorkspace } from './records';

const REFRESH_MS = 15 * SECOND_MS;

/** Made from what the tablet holds, so it works offline. Following the well fetches the rows that it lacks. */
export function useTour(wellId: string): UseQueryResult<TourSection[]> {
  const { actor, database } = useWorkspace();
  useEffect(() => followWell(wellId), [wellId]);
  return useQuery({
    queryKey: ['tour', actor, wellId],
    async queryFn() {
      const to = getServerTime();
      return summarizeTour({
        to,
        readings: await loadRecentReadings(wellId, to - TOUR_MS),
        alerts: await loadAlertsSince(database, wellId, to - TOUR_MS),
        commands: await loadCommandsSince(database, wellId, to - TOUR_MS),
      });
    },
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
}
