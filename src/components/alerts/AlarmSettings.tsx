import { useEffect, useState, type ReactElement } from 'react';
import { isMonitored } from '@domain/records/wells';
import { Button, Card, Notice, Row, SectionLabel, Text, Toggle } from '@/components/ui';
import { useHeardWells } from '@/hooks/alarm';
import { useRecords } from '@/hooks/records';
import { allowNotifications, soundAlarm } from '@/services/alerts/alarm';

const TEST_MS = 4000;

export function AlarmSettings(): ReactElement {
  const wells = (useRecords('well').data ?? [])
    .filter(isMonitored)
    .sort((a, b) => a.name.localeCompare(b.name));
  const { isHeard, isOperatorOf, setHeard } = useHeardWells();
  const [isTesting, setTesting] = useState(false);
  const [canNotify, setCanNotify] = useState(true);

  useEffect(() => {
    if (!isTesting) return;
    const stop = soundAlarm();
    const timer = setTimeout(() => setTesting(false), TEST_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [isTesting]);

  function test(): void {
    setTesting(true);
    allowNotifications().then(setCanNotify, () => setCanNotify(false));
  }

  return (
    <Card title="Alarm">
      <Text color="secondary">
        A critical alert sounds until it is acknowledged or muted. Keep the app in front and the volume up: a
        sleeping tablet cannot be reached.
      </Text>
      <Row>
        <Button kind="slate" icon="bullhorn-outline" label="Test alarm" busy={isTesting} onPress={test} />
      </Row>
      {!canNotify && (
        <Notice tone="warning">
          Notifications are off, so none shows while the app is behind another. Allow them in the device’s
          settings.
        </Notice>
      )}
      {wells.length > 0 && <SectionLabel>Wells that sound on this tablet</SectionLabel>}
      {wells.map(({ id, name }) => (
        <Toggle
          key={id}
          label={name}
          value={isHeard(id)}
          disabled={isOperatorOf(id)}
          hint={isOperatorOf(id) ? 'Its operators always hear it.' : undefined}
          onChange={(value) => setHeard(id, value)}
        />
      ))}
    </Card>
  );
}
