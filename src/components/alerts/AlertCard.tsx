import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RULES } from '@domain/alerts/rules';
import { formatClock, formatInstant } from '@domain/dates';
import { isUnsettled, type Alert } from '@domain/records/alerts';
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
import { isOwnAlert } from '@/services/alerts/current';
import { space } from '@/theme';
import { AcknowledgeButton } from './AcknowledgeButton';

interface AlertCardProps {
  alert: Alert;
  onShowMoment: (time: number) => void;
  /** In the history, which has the room for dates and for every alert's explanation. */
  isDetailed?: boolean;
}

export function AlertCard({ alert, onShowMoment, isDetailed = false }: AlertCardProps): ReactElement {
  const nameOf = useMemberName();
  const [isExplaining, setExplaining] = useState(false);
  const { rule, severity, time, message, ackAt, ackBy, clearedAt, isBacklog } = alert;
  const tone = clearedAt === null ? severity : 'neutral';
  const isOpen = isUnsettled(alert);
  const isOwn = isOwnAlert(alert);
  const facts = [
    clearedAt !== null &&
      `${severity === 'critical' ? 'Critical' : 'Warning'} · cleared ${formatClock(clearedAt)}`,
    ackAt !== null && (ackBy ? `Acknowledged ${formatClock(ackAt)} by ${nameOf(ackBy)}` : 'Dismissed'),
    isBacklog && 'Found in backlog',
    isOwn && 'On this tablet only',
  ].filter(Boolean);

  return (
    <Card testID="alert" stripe={tone} style={styles.card}>
      <Touchable
        onPress={() => onShowMoment(time)}
        accessibilityHint="Shows this moment on the chart"
        style={styles.words}
      >
        <Row gap="sm" justify="space-between">
          <Badge tone={tone} label={clearedAt === null ? severity : 'cleared'} />
          <Text variant="caption">{isDetailed ? formatInstant(time) : formatClock(time)}</Text>
        </Row>
        <Text variant="strong">{RULES[rule].title}</Text>
        {(isOpen || isDetailed) && <Text color="secondary">{message}</Text>}
        {facts.length > 0 && <Text variant="caption">{facts.join(' · ')}</Text>}
      </Touchable>
      {(isOpen || isDetailed) && (
        <Row gap="sm" justify="flex-end" wrap>
          {!isOwn && <Button kind="plain" label="Explain" onPress={() => setExplaining(true)} />}
          {isOpen && ackAt === null && <AcknowledgeButton kind="slate" alert={alert} />}
        </Row>
      )}
      <Dialog visible={isExplaining} title={RULES[rule].title} onDismiss={() => setExplaining(false)}>
        <Explanation alert={alert} />
      </Dialog>
    </Card>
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
  card: { gap: space.xs, paddingVertical: space.md },
  words: { gap: space.xs },
});
