import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Restricted } from '@/components/account/Restricted';
import { Screen } from '@/components/frame';
import { OshaExport } from '@/components/incidents/OshaExport';
import { RecordMissing } from '@/components/wells/RecordMissing';
import { useRecords } from '@/hooks/records';

export default function OshaScreen(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const wells = useRecords('well');
  const incidents = useRecords('incident');
  const well = wells.data?.find(({ id }) => id === wellId);

  return (
    <Restricted permission="exportOsha">
      <Screen title="OSHA log" subtitle={well?.name} back={`/wells/${wellId}/safety`}>
        {well && wells.data && incidents.data ? (
          <OshaExport well={well} wells={wells.data} incidents={incidents.data} />
        ) : (
          <RecordMissing query={well ? incidents : wells} noun="well" />
        )}
      </Screen>
    </Restricted>
  );
}
