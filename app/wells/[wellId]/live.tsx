import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { Well } from '@domain/records/wells';
import { Screen } from '@/components/frame';
import { LiveBoard } from '@/components/live/LiveBoard';
import { formatSpan } from '@/components/live/wording';
import { ErrorState, LoadingState, useLayout } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';
import { useFeedFact, useKeepWatching } from '@/hooks/feed';
import { useRecord } from '@/hooks/records';
import { useCan, useSession } from '@/hooks/session';

export default function LiveScreen(): ReactElement {
  const { wellId, at } = useLocalSearchParams<{ wellId: string; at?: string }>();
  const { data: well, error, refetch } = useRecord('well', wellId);
  const { compact } = useLayout();
  const canEdit = useCanWrite('editWells');
  const { isDemo } = useSession();
  const age = useFeedFact(wellId, ({ feed }, now) =>
    feed.rowTime === null ? null : formatSpan(now - feed.rowTime),
  );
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
      subtitle={describeWell(well, age, { isDemo, compact })}
      actions={[canEdit && edit]}
      scroll={false}
      padded={false}
    >
      <LiveBoard key={well.id} well={well} moment={Number(at) > 0 ? Number(at) : null} />
    </Screen>
  );
}

/** A phone has room for little, and the readings' age matters most. */
function describeWell(
  { rig, status }: Well,
  age: string | null,
  { isDemo, compact }: { isDemo: boolean; compact: boolean },
): string {
  const simulated = isDemo && 'Simulated';
  const parts =
    compact && age !== null
      ? [`${age} ago`, simulated]
      : [simulated, rig, status, age !== null && `newest reading ${age} ago`];
  return parts.filter(Boolean).join(' · ');
}
