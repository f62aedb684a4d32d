import { router, Stack, useLocalSearchParams, useSegments, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { can, type Permission } from '@domain/permissions';
import { Screen } from '@/components/frame';
import { TabBarContext } from '@/components/frame/FrameContext';
import { TabBar, type Tab } from '@/components/frame/TabBar';
import { Column, EmptyState, LoadingState } from '@/components/ui';
import { useRecord } from '@/hooks/records';
import { useSession } from '@/hooks/session';
import { useSyncStatus } from '@/hooks/sync';

const TABS: (Tab & { permission: Permission })[] = [
  { name: 'live', label: 'Live', icon: 'pulse', permission: 'viewWells' },
  { name: 'plan', label: 'Plan', icon: 'clipboard-text-outline', permission: 'viewPlans' },
  { name: 'safety', label: 'Safety', icon: 'shield-check-outline', permission: 'sign' },
  { name: 'cost', label: 'Cost', icon: 'cash-multiple', permission: 'viewMoney' },
];

/** Well Home. The tab bar shows on the four tabs, and gives way on the screens that they open. */
export default function WellLayout(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const [, , current = '', ...deeper] = useSegments() as string[];
  const { role } = useSession().actor;
  const { data: well } = useRecord('well', wellId);
  const { phase } = useSyncStatus();

  if (!well) {
    return (
      <Screen title="Well">
        {well === undefined || phase === 'syncing' ? (
          <LoadingState step="Opening the well" />
        ) : (
          <EmptyState
            message="This tablet has no such well"
            action={{ label: 'Go to the wells', onPress: () => router.dismissTo('/') }}
          />
        )}
      </Screen>
    );
  }

  const tabs = TABS.filter(({ permission }) => can(role, permission));
  const hasTabBar = deeper.length === 0 && tabs.some(({ name }) => name === current);
  const openTab = (name: string): void => router.replace(`/wells/${wellId}/${name}` as Href);

  return (
    <Column grow gap="none">
      <TabBarContext value={hasTabBar}>
        <Stack screenOptions={{ headerShown: false, animation: 'none' }} />
      </TabBarContext>
      {hasTabBar && <TabBar tabs={tabs} current={current} onSelect={openTab} />}
    </Column>
  );
}
