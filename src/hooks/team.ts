import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { SECOND_MS } from '@domain/dates';
import type { AuditEvent, AuditQuery } from '@domain/protocol/audit';
import type { Team } from '@domain/protocol/team';
import { fetchAuditPage, fetchTeam } from '@/services/team';

const TEAM_KEY = ['team'];
const FOLLOW_INTERVAL_MS = 10 * SECOND_MS;
const FROM_SERVER = { networkMode: 'always', retry: false, staleTime: 0 } as const;

/** `follow` keeps it current, so that an invite accepted elsewhere shows up by itself. */
export function useTeam({ follow = false } = {}): UseQueryResult<Team> {
  return useQuery({
    ...FROM_SERVER,
    queryKey: TEAM_KEY,
    queryFn: fetchTeam,
    refetchInterval: follow && FOLLOW_INTERVAL_MS,
  });
}

/** Waits for a change to the team and reloads it, also after a refusal, whose cause may be news. */
export function useTeamChange(): <T>(change: Promise<T>) => Promise<T> {
  const queries = useQueryClient();
  return (change) => change.finally(() => queries.invalidateQueries({ queryKey: TEAM_KEY }));
}

export function useAuditEvents(filter: AuditQuery): UseInfiniteQueryResult<AuditEvent[]> {
  return useInfiniteQuery({
    ...FROM_SERVER,
    queryKey: ['audit', filter],
    queryFn: ({ pageParam }) => fetchAuditPage({ ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ events }) => events),
  });
}
