import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useWorkspace } from './records';

/** What a pull on a list does: it syncs, and asks again for whatever the screen has from the server. */
export function useRefresh(): () => Promise<unknown> {
  const { sync } = useWorkspace();
  const client = useQueryClient();
  return () => Promise.all([sync.run('full'), client.refetchQueries({ type: 'active', stale: true })]);
}

/** The props of a list or a `RefreshControl`, whose spinner turns until `refresh` settles. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    const finish = (): void => setRefreshing(false);
    setRefreshing(true);
    refresh?.().then(finish, finish);
  }
  return { refreshing, onRefresh };
}
