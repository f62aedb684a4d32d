import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { writeTourText } from '@domain/choke/tour';
import { Screen } from '@/components/frame';
import { Button, Card, describeError, ErrorState, LoadingState, Notice, Text } from '@/components/ui';
import { useRecord } from '@/hooks/records';
import { useTour } from '@/hooks/tour';
import { shareText } from '@/services/sharing';

export default function HandoverScreen(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const { data: well } = useRecord('well', wellId);
  const { data: sections, error, refetch } = useTour(wellId);
  const [copiedAt, setCopiedAt] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  function share(): void {
    if (!sections || !well) return;
    setFailure(null);
    shareText(writeTourText(well.name, sections)).then(
      (how) => how === 'copied' && setCopiedAt(Date.now()),
      (thrown: unknown) => setFailure(describeError(thrown)),
    );
  }

  const footer = (
    <>
      {failure !== null && <Notice tone="critical">{failure}</Notice>}
      <Button
        label="Share summary"
        icon="share-variant"
        disabled={!sections}
        savedAt={copiedAt}
        savedLabel="Copied"
        onPress={share}
      />
    </>
  );
  return (
    <Screen
      narrow
      title="Handover"
      subtitle={well?.name}
      back={`/wells/${wellId}/live`}
      footer={footer}
      onRefresh={refetch}
    >
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!sections && !error && <LoadingState step="Reading the last 12 hours" />}
      {sections?.map(({ title, lines }) => (
        <Card key={title} title={title}>
          {lines.map((line, index) => (
            <Text key={index} selectable>
              {line}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
