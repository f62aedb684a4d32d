import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RULES } from '@domain/alerts/rules';
import { formatClock, formatInstant } from '@domain/dates';
import { isUnsettled, type Alert } from '@domain/records/alerts';
import { formatMoment } from '@/components/live/wording';
import {
  Badge,
  Button,
  Card,
  Column,
  Dialog,
  ErrorState,
  LoadingState,
  Row,
  SectionLabel,
  Text,
  Touchable,
} from '@/components/ui';
import { useExplanation } from '@/hooks/alerts';
import { useMemberName } from '@/hooks/session';
import { isOwnAlert, type AlertGroup } from '@/services/alerts/current';
import { getServerTime } from '@/services/socket';
import { space, type Tone } from '@/theme';
import { AcknowledgeButton } from './AcknowledgeButton';

interface AlertCardProps {
  alerts: AlertGroup;
  onShowMoment: (time: number) => void;
  /** In the history, which has the room for dates and for every alert's explanation. */
  isDetailed?: boolean;
}

export function AlertCard({ alerts, onShowMoment, isDetailed = false }: AlertCardProps): ReactElement {
  const [first] = alerts;
  const [explained, setExplained] = useState<Alert | null>(null);
  const waiting = alerts.filter((alert) => isUnsettled(alert) && alert.ackAt === null);
  const isFull = isDetailed || isUnsettled(first);

  return (
    <Card testID="alert" stripe={chooseTone(first)} style={styles.card}>
      {alerts.map((alert) => (
        <AlertWords key={alert.id} {...{ alert, isFull, isDetailed, onShowMoment }} />
      ))}
      {isFull && (
        <Row gap="sm" justify="flex-end" wrap>
          {!isOwnAlert(first) && <Button kind="plain" label="Explain" onPress={() => setExplained(first)} />}
          <AcknowledgeButton kind="slate" alerts={waiting} />
        </Row>
      )}
      {explained && (
        <Dialog visible title={RULES[explained.rule].title} onDismiss={() => setExplained(null)}>
          <Explanation alert={explained} />
        </Dialog>
      )}
    </Card>
  );
}

function chooseTone({ severity, clearedAt }: Alert): Tone {
  return clearedAt === null ? severity : 'neutral';
}

interface AlertWordsProps extends Omit<AlertCardProps, 'alerts'> {
  alert: Alert;
  isFull: boolean;
}

function AlertWords({ alert, isFull, isDetailed, onShowMoment }: AlertWordsProps): ReactElement {
  const nameOf = useMemberName();
  const { rule, severity, time, message, ackAt, ackBy, clearedAt, isBacklog } = alert;
  const facts = [
    clearedAt !== null &&
      `${severity === 'critical' ? 'Critical' : 'Warning'} · cleared ${formatClock(clearedAt)}`,
    ackAt !== null && (ackBy ? `Acknowledged ${formatClock(ackAt)} by ${nameOf(ackBy)}` : 'Dismissed'),
    isBacklog && 'Found in backlog',
    isOwnAlert(alert) && 'On this tablet only',
  ].filter(Boolean);

  return (
    <Touchable
      onPress={() => onShowMoment(time)}
      accessibilityHint="Shows this moment on the chart"
      style={styles.words}
    >
      <Row gap="sm">
        <Badge tone={chooseTone(alert)} label={clearedAt === null ? severity : 'cleared'} />
        <Column grow>
          <Text variant="strong">{RULES[rule].title}</Text>
        </Column>
        <Text variant="caption">
          {isDetailed ? formatInstant(time) : formatMoment(time, getServerTime())}
        </Text>
      </Row>
      {isFull && <Text color="secondary">{message}</Text>}
      {facts.length > 0 && <Text variant="caption">{facts.join(' · ')}</Text>}
    </Touchable>
  );
}

function Explanation({ alert }: { alert: Alert }): ReactElement {
  const { data, error, refetch } = useExplanation(alert);
  if (error) return <ErrorState title="Explanation unavailable" error={error} onRetry={refetch} />;
  if (!data) return <LoadingState step="Comparing the channels" />;

  return (
    <>
      <SectionLabel>What moved</SectionLabel>
      <Text>{data.observations.join(' ')}</Text>
      {data.causes.length > 0 && <SectionLabel>Likely causes, most likely first</SectionLabel>}
      {data.causes.map(({ title, match, check }) => (
        <Column key={title} gap="none" testID="cause">
          <Row justify="space-between">
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{`${Math.round(match * 100)}% of its signs`}</Text>
          </Row>
          <Text>{check}</Text>
        </Column>
      ))}
      <Text variant="caption">{data.basis}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  words: { gap: space.xs },
});
