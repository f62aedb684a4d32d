import type { ReactElement } from 'react';
import { Screen } from '@/components/frame';
import { SyncPanel } from '@/components/sync/SyncPanel';

/** The Cost dashboard's Sync tab on its own, for members who never see costs. */
export default function SyncScreen(): ReactElement {
  return (
    <Screen title="Sync">
      <SyncPanel />
    </Screen>
  );
}
