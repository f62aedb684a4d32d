import { useState, type ReactElement } from 'react';
import type { FeedSettings, FeedView } from '@domain/protocol/feeds';
import {
  Button,
  Card,
  describeError,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Panes,
  useLayout,
} from '@/components/ui';
import { useLogChoice, type OpenStore } from '@/hooks/feedSetup';
import { LogCard } from './LogCard';
import { MappingCard } from './MappingCard';
import { StoreCard } from './StoreCard';

interface FeedSetupProps {
  wellId: string;
  saved: FeedView | null;
  onSave: (settings: FeedSettings) => Promise<void>;
  onCancel: () => void;
}

/** Store, log and channels. Nothing changes for the well until the last step is saved. */
export function FeedSetup({ wellId, saved, onSave, onCancel }: FeedSetupProps): ReactElement {
  const [store, setStore] = useState<OpenStore | null>(null);
  const choice = useLogChoice(wellId, store, saved);
  const { twoPane } = useLayout();
  const { wellUid, wellboreUid, logUid, preview } = choice;

  function renderChannels(): ReactElement | null {
    if (store && wellUid !== null && wellboreUid !== null && logUid !== null && preview.data) {
      const isSavedLog =
        saved?.wellUid === wellUid && saved.wellboreUid === wellboreUid && saved.logUid === logUid;
      return (
        <>
          {preview.error && <Notice tone="critical">{describeError(preview.error)}</Notice>}
          <MappingCard
            key={JSON.stringify([wellUid, wellboreUid, logUid])}
            preview={preview.data}
            saved={isSavedLog ? saved : null}
            refresh={{ onPress: () => preview.refetch(), busy: preview.isFetching }}
            onSave={(settings) => onSave({ ...store.login, wellUid, wellboreUid, logUid, ...settings })}
          />
        </>
      );
    }
    if (logUid === null && !twoPane) return null;
    return (
      <Card title="3. Channels">
        {logUid === null ? (
          <EmptyState
            icon="chart-timeline-variant"
            message={store ? 'Choose a log' : "Test the rig's store first"}
            detail="Its curves then appear here with their latest values, matched to back pressure, flow and the rest for you to confirm."
          />
        ) : preview.error && !preview.isFetching ? (
          <ErrorState title="The log cannot be read" error={preview.error} onRetry={preview.refetch} />
        ) : (
          <LoadingState step="Reading the log's latest values" />
        )}
      </Card>
    );
  }

  return (
    <Panes
      sideFirst
      sideWidth={400}
      side={
        <>
          <StoreCard wellId={wellId} saved={saved} store={store} onChange={setStore} />
          {(store || twoPane) && <LogCard wells={store?.wells} choice={choice} />}
          {saved && <Button kind="plain" label="Keep the current feed" onPress={onCancel} />}
        </>
      }
      main={renderChannels()}
    />
  );
}
