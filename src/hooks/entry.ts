import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS } from '@domain/dates';
import type { Grant, LinkDetails, ServerStatus } from '@domain/protocol/auth';
import { fetchLinkDetails, fetchServerStatus, findServerUrl, listLockedMembers } from '@/services/auth';

// What the screens before sign-in read.

const STATUS_INTERVAL_MS = 10 * SECOND_MS;
const FRESH = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function useKnownServerUrl(): UseQueryResult<string | null> {
  return useQuery({ ...FRESH, queryKey: ['entry', 'serverUrl'], queryFn: findServerUrl });
}

/** `data` is null on a tablet that knows no server yet. */
export function useServerStatus(): UseQueryResult<ServerStatus | null> {
  async function read(): Promise<ServerStatus | null> {
    const serverUrl = await findServerUrl();
    return serverUrl === null ? null : fetchServerStatus(serverUrl);
  }
  return useQuery({
    ...FRESH,
    queryKey: ['entry', 'status'],
    queryFn: read,
    refetchInterval: STATUS_INTERVAL_MS,
  });
}

export function useLockedMembers(): UseQueryResult<Grant['member'][]> {
  return useQuery({ ...FRESH, queryKey: ['entry', 'locked'], queryFn: listLockedMembers });
}

export function useLinkDetails(serverUrl: string, code: string): UseQueryResult<LinkDetails> {
  return useQuery({
    ...FRESH,
    queryKey: ['entry', 'link', serverUrl, code],
    queryFn: () => fetchLinkDetails(serverUrl, code),
    staleTime: Infinity,
  });
}
