import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { SafetyDocument } from '@domain/safety/document';
import { Screen } from '@/components/frame';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { useSafetyDocument } from '@/hooks/safety';
import { useSyncStatus } from '@/hooks/sync';

interface DocumentLoaderProps {
  wellId: string;
  docId: string;
  children: (document: SafetyDocument) => ReactElement | null;
}

/** Stands in for a document's screen until the document is at hand. */
export function DocumentLoader({ wellId, docId, children }: DocumentLoaderProps): ReactElement | null {
  const { data: document, error, refetch } = useSafetyDocument(docId);
  const { hasPulled, phase } = useSyncStatus();
  if (document) return children(document);

  const list = `/wells/${wellId}/safety` as const;
  const isAbsent = document === null && (hasPulled || phase === 'offline');
  return (
    <Screen title="Safety" back={list}>
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!error && !isAbsent && <LoadingState step="Opening the document" />}
      {isAbsent && (
        <EmptyState
          icon="file-question-outline"
          message="This document is not on this tablet"
          detail="It may not have synced yet, or it does not list you."
          action={{ label: 'Go to the Safety tab', onPress: () => router.dismissTo(list) }}
        />
      )}
    </Screen>
  );
}
