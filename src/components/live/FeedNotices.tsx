import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Freshness } from '@domain/freshness';
import { isMonitored, type Well } from '@domain/records/wells';
import { Notice } from '@/components/ui';
import type { LiveFeed } from '@/hooks/feed';
import { useCan } from '@/hooks/session';
import { PauseNotice } from './PauseNotice';
import { formatMoment, formatSpan } from './wording';

interface FeedNoticesProps {
  well: Well;
  live: LiveFeed;
}

/** Says why the numbers below cannot be trusted, or are not being watched. Empty when all is well. */
export function FeedNotices({ well, live }: FeedNoticesProps): ReactElement {
  const { setup, hasSetup, freshness } = live;
  if (!isMonitored(well)) return <Notice>{`This well is ${well.status}, so it is not monitored.`}</Notice>;
  return (
    <>
      {live.isPaused && setup.pause && (
        <PauseNotice pause={setup.pause} now={live.now} isOnline={live.isOnline} />
      )}
      {freshness.status === 'delayed' && <DelayNotice lagMs={freshness.lagMs} />}
      {freshness.status === 'stale' && <StaleNotice wellId={well.id} freshness={freshness} live={live} />}
      {freshness.status !== 'stale' && !live.isOnline && (
        <Notice tone="warning" title="Reconnecting">
          The link to the server has dropped, so these values are not updating.
        </Notice>
      )}
      {live.hasStorageFailed && (
        <Notice tone="warning" title="History is not being saved">
          {"Live data goes on. Free some of this tablet's storage to keep its history for offline use."}
        </Notice>
      )}
      {hasSetup && !setup.limits && live.feed.rowTime !== null && (
        <Notice>No approved plan, so there is no maximum and the high back pressure alert is off.</Notice>
      )}
    </>
  );
}

function DelayNotice({ lagMs }: { lagMs: number }): ReactElement {
  return lagMs > 0 ? (
    <Notice tone="warning" icon="clock-alert-outline" title={`Delayed by ${formatSpan(lagMs)}`}>
      {"The rig's rows arrive late or its clock is slow, so the choke is disabled."}
    </Notice>
  ) : (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={`The rig's clock is ${formatSpan(-lagMs)} ahead`}
    >
      {"The choke is disabled until an engineer sets the feed's clock offset."}
    </Notice>
  );
}

interface StaleNoticeProps {
  wellId: string;
  freshness: Extract<Freshness, { status: 'stale' }>;
  live: LiveFeed;
}

function StaleNotice({ wellId, freshness: { since }, live }: StaleNoticeProps): ReactElement | null {
  const canConnect = useCan('connectRig');
  const { source, isOnline, refusal, now } = live;
  const isUnconnected = isOnline && source?.isConnected === false;
  // The server's answer is a moment away, and a false alarm on every visit would teach people to ignore it.
  if (isOnline && source === null && refusal === null) return null;

  function explain(): string {
    if (!isOnline) return 'This tablet cannot reach the server. Watch the well at the rig until it can.';
    if (refusal !== null) return refusal;
    if (isUnconnected) {
      return canConnect
        ? "Connect the rig's WITSML store to see its pressures here."
        : "Ask an engineer or an admin to connect the rig's WITSML store.";
    }
    return source?.error ?? "The rig's WITSML store is sending no new rows.";
  }

  const connect = {
    label: 'Connect a feed',
    kind: 'orange',
    onPress: () => router.push(`/wells/${wellId}/feed`),
  } as const;
  const emptyTitle = isUnconnected ? 'No feed is connected' : 'No readings yet';
  return (
    <Notice
      testID="feed-status"
      tone={since === null ? 'info' : 'critical'}
      icon={since === null ? 'access-point-off' : 'clock-alert-outline'}
      title={since === null ? emptyTitle : `Stale since ${formatMoment(since, now)}`}
      action={isUnconnected && canConnect ? connect : undefined}
    >
      {explain()}
    </Notice>
  );
}
