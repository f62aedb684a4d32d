import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeSending, sortNewestFirst, writeCommandLogCsv } from '@domain/choke/log';
import { CommandOutcome, STATE_LOOKS } from '@/components/choke/CommandOutcome';
import { LongList, Screen } from '@/components/frame';
import {
  Button,
  Card,
  describeError,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Text,
} from '@/components/ui';
import { useRecord, useRecords } from '@/hooks/records';
import { shareFile } from '@/services/sharing';
import { space } from '@/theme';

export default function CommandLogScreen(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const { data: well } = useRecord('well', wellId);
  const { data, error, refetch } = useRecords('chokeCommand', { wellId });
  const commands = useMemo(() => sortNewestFirst(data ?? []), [data]);
  const [failure, setFailure] = useState<string | null>(null);

  function exportCsv(): void {
    if (!well) return;
    setFailure(null);
    const content = writeCommandLogCsv(well.name, commands);
    shareFile({ name: `${well.name} choke commands.csv`, mimeType: 'text/csv', content }).catch(
      (thrown: unknown) => setFailure(describeError(thrown)),
    );
  }

  function renderLog(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!data) return <LoadingState step="Opening the command log" />;
    if (commands.length === 0) {
      return (
        <EmptyState
          icon="valve"
          message="No setpoints have been sent"
          detail="Each one sent from the Live tab is logged here, with what the PLC did."
        />
      );
    }
    return (
      <LongList
        data={commands}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Card stripe={STATE_LOOKS[item.state].tone} style={styles.card}>
            <CommandOutcome command={item}>
              <Text variant="caption">{describeSending(item)}</Text>
            </CommandOutcome>
          </Card>
        )}
      />
    );
  }

  const footer = commands.length > 0 && (
    <Button label="Export CSV" icon="share-variant" onPress={exportCsv} />
  );
  return (
    <Screen
      narrow
      scroll={false}
      title="Command log"
      subtitle={well?.name}
      back={`/wells/${wellId}/live`}
      footer={footer}
    >
      {failure !== null && <Notice tone="critical">{failure}</Notice>}
      {renderLog()}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: space.xs, marginVertical: space.xs } });
