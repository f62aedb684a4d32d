import { useState, type ReactElement } from 'react';
import { RULES } from '@domain/alerts/rules';
import { Button, Column, Dialog, Icon, Row, SectionLabel, Text } from '@/components/ui';
import { useDetection, useWellAlerts } from '@/hooks/alerts';
import { AlertCard } from './AlertCard';

const PAST_ALERTS_SHOWN = 2;

interface AlertListProps {
  wellId: string;
  onShowMoment: (time: number) => void;
}

export function AlertList({ wellId, onShowMoment }: AlertListProps): ReactElement {
  const { unsettled, past } = useWellAlerts(wellId);
  const openCount = unsettled.filter(({ clearedAt }) => clearedAt === null).length;

  return (
    <Column gap="sm" testID="alert-list">
      <SectionLabel>{`Alerts · ${openCount} open`}</SectionLabel>
      {[...unsettled, ...past.slice(0, PAST_ALERTS_SHOWN)].map((alert) => (
        <AlertCard key={alert.id} alert={alert} onShowMoment={onShowMoment} />
      ))}
      <Detections wellId={wellId} />
    </Column>
  );
}

/** A rule needs certain channels, so "no alerts" means little without knowing which rules can fire. */
function Detections({ wellId }: { wellId: string }): ReactElement {
  const detections = useDetection(wellId)?.detections;
  const [isOpen, setOpen] = useState(false);
  if (!detections) return <Text color="secondary">Detection starts with the first live reading.</Text>;

  const activeCount = detections.filter(({ isActive }) => isActive).length;
  return (
    <>
      <Button
        kind="plain"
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
