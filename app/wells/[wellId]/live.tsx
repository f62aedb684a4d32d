import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { Well } from '@domain/records/wells';
import { Screen } from '@/components/frame';
import { LiveBoard } from '@/components/live/LiveBoard';
import { formatSpan } from '@/components/live/wording';
import { ErrorState, LoadingState, useLayout } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';
import { useKeepWatching, useReadingAge } from '@/hooks/feed';
import { useRecord } from '@/hooks/records';
import { useCan, useSession } from '@/hooks/session';

export default function LiveScreen(): ReactElement {
  const { wellId, at } = useLocalSearchParams<{ wellId: string; at?: string }>();
  const { data: well, error, refetch } = useRecord('well', wellId);
  const { compact } = useLayout();
  const canEdit = useCanWrite('editWells');
  const { isDemo } = useSession();
  const age = useReadingAge(wellId, formatSpan);
  useKeepWatching(wellId, useCan('sendSetpoints'));

  if (!well) {
    return (
      <Screen title="Live">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState step="Opening the well" />}
      </Screen>
    );
  }
  const edit = {
    icon: 'pencil-outline',
    label: 'Edit well',
    onPress: () => router.push(`/wells/${wellId}/edit`),
  } as const;
  return (
    <Screen
      title={well.name}
      subtitle={`${isDemo ? 'Simulated · ' : ''}${describeWell(well, age, compact)}`}
      actions={[canEdit && edit]}
      scroll={false}
      padded={false}
    >
      <LiveBoard key={well.id} well={well} moment={Number(at) > 0 ? Number(at) : null} />
    </Screen>
  );
}

function describeWell({ rig, status }: Well, age: string | null, isBrief: boolean): string {
  const newest = age !== null && `newest reading ${age} ago`;
  return (isBrief && newest) || [rig, status, newest].filter(Boolean).join(' · ');
}
