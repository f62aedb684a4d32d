import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { HOUR_MS, MINUTE_MS } from '@domain/dates';
import { can, type Permission } from '@domain/permissions';
import {
  endSessionIfIdle,
  findSessionEnd,
  restoreSession,
  subscribeToSession,
  type Session,
  type SessionEnd,
  type SessionState,
} from '@/services/auth';
import { useAppDispatch, useAppSelector } from '@/store';
import { organizationSynced, sessionChanged } from '@/store/session';
import { useRecord, useRecords } from './records';

export function useSessionState(): SessionState {
  return useAppSelector((state) => state.session);
}

/** For anything inside `SessionGate`. */
export function useSession(): Session {
  const state = useSessionState();
  if (state.status !== 'signedIn') throw new Error('useSession needs a signed-in member.');
  return state.session;
}

/** Whether the member's role allows something. A lapse is a separate question: see `useReadOnly`. */
export function useCan(permission: Permission): boolean {
  return useAppSelector(
    ({ session }) => session.status === 'signedIn' && can(session.session.actor.role, permission),
  );
}

/** True after the subscription has lapsed. */
export function useReadOnly(): boolean {
  return useAppSelector(
    ({ session }) => session.status === 'signedIn' && session.session.organization.lapsedAt !== null,
  );
}

export const SESSION_END_KEY = ['sessionEnd'];

/** When the session ends, if that is within `withinMs`. */
export function useSessionEnd(withinMs: number): SessionEnd | null {
  const { data } = useQuery({
    queryKey: [...SESSION_END_KEY, withinMs],
    queryFn() {
      const end = findSessionEnd();
      return end.at - Date.now() < withinMs ? end : null;
    },
    refetchInterval: MINUTE_MS,
  });
  return data ?? null;
}

/** Names a member from the synced records. Null stands for the server. */
export function useMemberName(): (memberId: string | null) => string {
  const { data: members } = useRecords('member');
  return useCallback(
    (memberId) =>
      memberId === null ? 'Server' : (members?.find(({ id }) => id === memberId)?.displayName ?? 'A member'),
    [members],
  );
}

/** Restores the cached session and follows it from then on. Mounted once. */
export function useSessionRunner(): void {
  const dispatch = useAppDispatch();
  const queries = useQueryClient();

  useEffect(() => {
    const unsubscribe = subscribeToSession((state) => {
      dispatch(sessionChanged(state));
      // What one member read must not be there for the next, or for the same member in a lesser role.
      if (state.status !== 'signedIn') queries.clear();
    });
    void restoreSession();
    const timer = setInterval(() => void endSessionIfIdle(), HOUR_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [dispatch, queries]);
}

/** Carries a lapse or a renewal from the synced record into the session. Mounted once while signed in. */
export function useOrganizationWatcher(): void {
  const dispatch = useAppDispatch();
  const { actor, organization } = useSession();
  const { data: synced } = useRecord('organization', actor.orgId);

  useEffect(() => {
    if (synced && synced !== organization) dispatch(organizationSynced(synced));
  }, [dispatch, synced, organization]);
}
