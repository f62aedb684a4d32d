import { useState, type ReactElement } from 'react';
import { RULES } from '@domain/alerts/rules';
import { judgeFeed } from '@domain/freshness';
import { isPaused } from '@domain/records/monitoring';
import { Button, Column, Dialog, Icon, Row, SectionLabel, Text } from '@/components/ui';
import { useDetection, useWellAlerts } from '@/hooks/alerts';
import { useFeedFact, useHistoryStart } from '@/hooks/feed';
import { useIsSocketOpen } from '@/hooks/socket';
import { groupAlerts, type AlertGroup } from '@/services/alerts/current';
import { AlertCard } from './AlertCard';

const PAST_ALERTS_SHOWN = 2;

interface AlertListProps {
  wellId: string;
  onShowMoment: (time: number) => void;
}

export function AlertList({ wellId, onShowMoment }: AlertListProps): ReactElement {
  const { unsettled, past } = useWellAlerts(wellId, useHistoryStart(wellId));
  const openCount = unsettled.filter(({ clearedAt }) => clearedAt === null).length;

  return (
    <Column gap="sm" testID="alert-list">
      <SectionLabel>{`Alerts · ${openCount} open`}</SectionLabel>
      {[...groupAlerts(unsettled), ...groupAlerts(past.slice(0, PAST_ALERTS_SHOWN))].map((alerts) => (
        <AlertCard key={keyOf(alerts)} alerts={alerts} onShowMoment={onShowMoment} />
      ))}
      <Detections wellId={wellId} />
    </Column>
  );
}

/** The alert that was raised first, so that an open explanation outlasts another alert's joining. */
function keyOf(alerts: AlertGroup): string {
  return alerts.reduce((oldest, alert) => (alert.time < oldest.time ? alert : oldest)).id;
}

/** A rule needs certain channels, so "no alerts" means little without knowing which rules can fire. */
function Detections({ wellId }: { wellId: string }): ReactElement | null {
  const detections = useDetection(wellId)?.detections;
  const [isOpen, setOpen] = useState(false);
  const isOnline = useIsSocketOpen();
  const idleReason = useFeedFact(wellId, ({ feed, setup }, now) => {
    if (!isOnline) return "The server's alerts cannot reach this tablet while it is offline.";
    if (isPaused(setup?.pause, now)) return 'Nothing is detected while monitoring is paused.';
    if (judgeFeed(feed, now).status === 'stale') return 'Nothing is detected until live readings arrive.';
    return null;
  });
  if (idleReason !== null) return <Text color="secondary">{idleReason}</Text>;
  if (!detections) return null;

  const activeCount = detections.filter(({ isActive }) => isActive).length;
  return (
    <>
      <Button
        kind="tint"
        icon={activeCount === detections.length ? 'shield-check-outline' : 'shield-alert-outline'}
        label={`${activeCount} of ${detections.length} detections active`}
        onPress={() => setOpen(true)}
      />
      <Dialog visible={isOpen} title="Detections" onDismiss={() => setOpen(false)}>
        {detections.map(({ rule, isActive, note }) => (
          <Row key={rule}>
            <Icon
              name={isActive ? 'check-circle' : 'minus-circle-outline'}
              color={isActive ? 'goodText' : 'secondary'}
            />
            <Column grow gap="none">
              <Text variant="strong">{RULES[rule].title}</Text>
              <Text variant="caption">{`${isActive ? 'Active' : 'Off'} · ${note}`}</Text>
            </Column>
          </Row>
        ))}
      </Dialog>
    </>
  );
}
