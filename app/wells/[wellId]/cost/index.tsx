import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Restricted } from '@/components/account/Restricted';
import { CostTabBar, CostTabContent, findCostTab } from '@/components/cost/CostTabs';
import { Screen } from '@/components/frame';
import { RecordMissing } from '@/components/wells/RecordMissing';
import { useCanWrite, useLedger } from '@/hooks/costs';

export default function CostScreen(): ReactElement {
  const params = useLocalSearchParams<{ wellId: string; tab?: string }>();
  const query = useLedger(params.wellId);
  const canEditWell = useCanWrite('editWells');
  const tab = findCostTab(params.tab);
  const ledger = query.data;

  return (
    <Restricted permission="viewMoney">
      <Screen
        title={ledger?.well.name ?? 'Cost'}
        subtitle={ledger?.well.status === 'archived' ? 'Cost · archived' : 'Cost'}
        actions={[
          canEditWell && {
            icon: 'pencil-outline',
            label: 'Edit well',
            onPress: () => router.push(`/wells/${params.wellId}/edit`),
          },
        ]}
        toolbar={<CostTabBar tab={tab} onChange={(value) => router.setParams({ tab: value })} />}
        scroll={false}
        padded={false}
      >
        {ledger ? <CostTabContent ledger={ledger} tab={tab} /> : <RecordMissing query={query} noun="well" />}
      </Screen>
    </Restricted>
  );
}
