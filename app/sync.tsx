import type { ReactElement } from 'react';
import { Screen } from '@/components/frame';
import { SyncPanel } from '@/components/sync/SyncPanel';
import { useRefresh } from '@/hooks/refresh';

/** The Cost dashboard's Sync tab on its own, for members who never see costs. */
export default function SyncScreen(): ReactElement {
  const refresh = useRefresh();
  return (
    <Screen title="Sync" onRefresh={refresh}>
      <SyncPanel />
    </Screen>
  );
}
