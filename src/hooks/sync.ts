import type { SyncLog } from '@domain/protocol/sync';
import NetInfo from '@react-native-community/netinfo';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { listNotApplied, listWaiting, type NotApplied, type Waiting } from '@/services/records/outbox';
import { onSocketMessage, onSocketState } from '@/services/socket';
import { listSyncLogs } from '@/services/sync/history';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/services/sync/runner';
import { useAppDispatch, useAppSelector } from '@/store';
import { syncReported } from '@/store/sync';
import { refreshLocalQueries, useLocalQuery, useWorkspace } from './records';

/** Amber stays long enough to be seen, however quick the run. */
const SHORTEST_SYNCING_MS = 900;

// Left alone, netinfo pings Google. Only our own server's answer counts as being online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the signed-in member's records in step with the server, and the screens in step with the records. */
export function useSyncRunner(): void {
  const { records, sync } = useWorkspace();
  const client = useQueryClient();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let held: ReturnType<typeof setTimeout> | undefined;
    let shown = INITIAL_SYNC_STATUS.phase;

    function show(status: SyncStatus): void {
      if (status.phase === 'syncing' && shown !== 'syncing') {
        held = setTimeout(() => {
          held = undefined;
          show(sync.getStatus());
        }, SHORTEST_SYNCING_MS);
      }
      shown = held && status.phase === 'online' ? shown : status.phase;
      dispatch(syncReported({ ...status, phase: shown }));
    }

    const request = (): void => void sync.request();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && request());
    const unsubscribes = [
      sync.subscribe(show),
      records.subscribe(({ subjects }) => refreshLocalQueries(client, subjects)),
      onSocketMessage('changed', request),
      onSocketMessage('rows', ({ rows }) => void sync.receive(rows).catch(request)),
      onSocketState((state) => state !== 'connecting' && request()),
      NetInfo.addEventListener(request),
    ];
    show(sync.getStatus());
    sync.start();

    return () => {
      clearTimeout(held);
      appState.remove();
      for (const unsubscribe of unsubscribes) unsubscribe();
      // Nothing that this member read may be shown to the next.
      client.clear();
      dispatch(syncReported(INITIAL_SYNC_STATUS));
    };
  }, [records, sync, client, dispatch]);
}

export function useSyncStatus(): SyncStatus {
  return useAppSelector((state) => state.sync);
}

export function useSyncHistory(): UseQueryResult<SyncLog[]> {
  return useLocalQuery(['syncHistory'], ['sync'], ({ database }) => listSyncLogs(database));
}

export function useOutbox(): UseQueryResult<Waiting[]> {
  return useLocalQuery(['outbox'], ['sync'], ({ database }) => listWaiting(database));
}

export function useNotApplied(): UseQueryResult<NotApplied[]> {
  return useLocalQuery(['notApplied'], ['sync'], ({ database }) => listNotApplied(database));
}
