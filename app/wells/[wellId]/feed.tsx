import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { FeedSettings } from '@domain/protocol/feeds';
import { isMonitored } from '@domain/records/wells';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { Restricted } from '@/components/account/Restricted';
import { FeedSetup } from '@/components/feed/FeedSetup';
import { FeedSummary } from '@/components/feed/FeedSummary';
import { Screen } from '@/components/frame';
import { ErrorState, LoadingState, Notice } from '@/components/ui';
import { useSavedFeed } from '@/hooks/feedSetup';
import { useRecord } from '@/hooks/records';
import { useReadOnly } from '@/hooks/session';

export default function FeedRoute(): ReactElement {
  return (
    <Restricted permission="connectRig">
      <FeedScreen />
    </Restricted>
  );
}

function FeedScreen(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const { data: well } = useRecord('well', wellId);
  const { query, save, remove } = useSavedFeed(wellId);
  const isReadOnly = useReadOnly();
  const [isEditing, setIsEditing] = useState(false);
  const saved = query.data;

  async function finish(settings: FeedSettings): Promise<void> {
    await save(settings);
    setIsEditing(false);
  }

  function renderBody(): ReactElement {
    if (saved === undefined) {
      if (!query.error) return <LoadingState step="Asking the server for the feed's settings" />;
      return <ErrorState title="Feed settings need the server" error={query.error} onRetry={query.refetch} />;
    }
    if (saved === null || isEditing) {
      return <FeedSetup wellId={wellId} saved={saved} onSave={finish} onCancel={() => setIsEditing(false)} />;
    }
    return (
      <FeedSummary
        wellId={wellId}
        saved={saved}
        isReadOnly={isReadOnly}
        onEdit={() => setIsEditing(true)}
        onRemove={remove}
      />
    );
  }

  // The key scrolls back to the top when the long form gives way to the summary.
  return (
    <Screen
      key={String(saved && !isEditing)}
      title="WITSML feed"
      subtitle={well?.name}
      back={`/wells/${wellId}/live`}
    >
      <ReadOnlyNotice />
      {well && !isMonitored(well) && <Notice>This well is {well.status}, so its feed is not read.</Notice>}
      {renderBody()}
    </Screen>
  );
}
