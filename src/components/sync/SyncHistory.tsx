import { formatInstant } from '@domain/dates';
import type { SyncLog } from '@domain/protocol/sync';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, Column, Row, SectionLabel, Text } from '@/components/ui';
import { useSyncHistory } from '@/hooks/sync';

const PAGE_ROWS = 15;
const MODE_LABELS = { full: 'Full sync', push: 'Push', pull: 'Pull', single: 'Single record' };
const RESULT_TONES = { ok: 'good', partial: 'warning', failed: 'critical' } as const;

export function SyncHistory(): ReactElement {
  const logs = useSyncHistory().data ?? [];
  const [shown, setShown] = useState(PAGE_ROWS);

  return (
    <>
      <SectionLabel>History</SectionLabel>
      {logs.length === 0 && (
        <Text color="secondary">Nothing has been synced yet. Tap Full sync to start.</Text>
      )}
      {logs.slice(0, shown).map((log) => (
        <HistoryRow key={log.id} log={log} />
      ))}
      {logs.length > shown && (
        <Button kind="plain" label="Show earlier runs" onPress={() => setShown(shown + PAGE_ROWS)} />
      )}
    </>
  );
}

function HistoryRow({ log }: { log: SyncLog }): ReactElement {
  const { startedAt, mode, pushed, pulled, conflicts, result, detail } = log;
  return (
    <Card testID="sync-log">
      <Row>
        <Column grow gap="none">
          <Text variant="strong">{`pushed ${pushed} · pulled ${pulled} · conflicts ${conflicts}`}</Text>
          <Text variant="caption">{`${MODE_LABELS[mode]} · ${formatInstant(startedAt)}`}</Text>
        </Column>
        <Badge tone={RESULT_TONES[result]} label={result} />
      </Row>
      {detail !== '' && <Text color="secondary">{detail}</Text>}
    </Card>
  );
}
