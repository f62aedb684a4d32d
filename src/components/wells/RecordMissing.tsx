import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { useSyncStatus } from '@/hooks/sync';

interface MissingProps {
  /** A local read that has no record to show. */
  query: UseQueryResult<unknown>;
  noun: string;
}

export function RecordMissing({ query, noun }: MissingProps): ReactElement {
  const { hasPulled, phase } = useSyncStatus();
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (query.isFetching || (!hasPulled && phase !== 'offline'))
    return <LoadingState step={`Opening the ${noun}`} />;
  return (
    <EmptyState
      icon="help-circle-outline"
      message={`This ${noun} is not on this tablet`}
      detail="It may not have synced yet, or the link may be wrong."
      action={{ label: 'Go to the wells', onPress: () => router.dismissTo('/') }}
    />
  );
}
