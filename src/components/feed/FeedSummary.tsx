import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { listMapped } from '@domain/channels';
import { formatInstant } from '@domain/dates';
import { listMissingProtection } from '@domain/feedAdvice';
import { readFreshValue } from '@domain/freshness';
import { formatNumber } from '@domain/numbers';
import type { FeedView } from '@domain/protocol/feeds';
import { CHANNEL_INFO } from '@domain/readings';
import { formatSpan } from '@/components/live/wording';
import { Badge, Button, Card, ConfirmDialog, Fact, Notice, Panes, Text } from '@/components/ui';
import { useFeed, type LiveFeed } from '@/hooks/feed';
import type { Tone } from '@/theme';

interface FeedSummaryProps {
  wellId: string;
  saved: FeedView;
  isReadOnly: boolean;
  onEdit: () => void;
  onRemove: () => Promise<void>;
}

export function FeedSummary({ wellId, saved, isReadOnly, onEdit, onRemove }: FeedSummaryProps): ReactElement {
  const live = useFeed(wellId);
  const [isRemoving, setIsRemoving] = useState(false);
  const status = describeStatus(live);
  const mapped = listMapped(saved.mapping);
  const missing = listMissingProtection(mapped.map(([channel]) => channel));

  const connection = (
    <Card hero stripe={status.tone} title={saved.logName} aside={<Badge {...status} />}>
      {live.source?.error && <Notice tone="critical">{live.source.error}</Notice>}
      <Text color="secondary">{saved.url}</Text>
      <Fact label="User" value={saved.username || 'None'} />
      <Fact label="Asked every" value={`${saved.pollSeconds} s`} />
      <Fact label="Clock offset" value={`${formatNumber(saved.clockOffsetSeconds)} s`} />
      <Fact label="Saved" value={formatInstant(saved.savedAt)} />
      <Button
        label="Watch live"
        icon="chart-line"
        onPress={() => router.dismissTo(`/wells/${wellId}/live`)}
      />
      <Button kind="tint" label="Change feed" icon="pencil" disabled={isReadOnly} onPress={onEdit} />
      <Button
        kind="plain"
        label="Disconnect"
        icon="lan-disconnect"
        disabled={isReadOnly}
        onPress={() => setIsRemoving(true)}
      />
    </Card>
  );
  const channels = (
    <Card title="Channels">
      {missing.length > 0 && <Notice tone="warning">{missing.join(' ')}</Notice>}
      {mapped.map(([channel, { mnemonic }]) => {
        const { label, unit } = CHANNEL_INFO[channel];
        const value = readFreshValue(live.feed, channel, live.now);
        return (
          <Fact
            key={channel}
            label={`${label} · ${mnemonic}`}
            value={value === null ? formatNumber(null) : `${formatNumber(value, 1)} ${unit}`}
          />
        );
      })}
    </Card>
  );

  return (
    <>
      <Panes sideFirst sideWidth={400} side={connection} main={channels} />
      <ConfirmDialog
        visible={isRemoving}
        title="Disconnect this feed?"
        kind="danger"
        confirmLabel="Disconnect feed"
        onConfirm={onRemove}
        onDismiss={() => setIsRemoving(false)}
      >
        Live data and alerts stop for this well, and the choke panel is disabled. The readings so far are
        kept.
      </ConfirmDialog>
    </>
  );
}

function describeStatus({ freshness, source, isOnline }: LiveFeed): { tone: Tone; label: string } {
  if (freshness.status === 'fresh') return { tone: 'good', label: 'Receiving' };
  if (freshness.status === 'delayed') {
    return {
      tone: 'warning',
      label: `${freshness.lagMs < 0 ? 'Ahead' : 'Delayed'} by ${formatSpan(Math.abs(freshness.lagMs))}`,
    };
  }
  if (!isOnline) return { tone: 'neutral', label: 'Tablet offline' };
  return source?.error
    ? { tone: 'critical', label: 'Failing' }
    : { tone: 'warning', label: 'Waiting for rows' };
}
