import { formatInstant } from '@domain/dates';
import { countOf } from '@domain/numbers';
import type { RecordRef } from '@domain/records/definition';
import { describeRecord, type Entity } from '@domain/records/registry';
import { useState, type ReactElement } from 'react';
import { Button, Card, Column, Row, Select, Text } from '@/components/ui';
import { useLocalQuery, useWorkspace } from '@/hooks/records';
import { useOutbox } from '@/hooks/sync';

const LISTED_OPERATIONS = 20;
const PULLABLE: Entity[] = ['well', 'holeSection', 'categoryBudget', 'dailyCost', 'nptEvent'];

export function SingleOperations({ wellId }: { wellId?: string }): ReactElement {
  const { sync } = useWorkspace();
  const waiting = useOutbox().data ?? [];

  return (
    <Card title="Single operations">
      {waiting.length === 0 && <Text color="secondary">Nothing is waiting to be sent.</Text>}
      {waiting.slice(0, LISTED_OPERATIONS).map(({ id, entity, recordId, title, op, createdAt }) => (
        <Row key={id}>
          <Column grow gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{`${op === 'delete' ? 'Deleted' : 'Saved'} ${formatInstant(createdAt)}`}</Text>
          </Column>
          <Button
            kind="tint"
            label="Push"
            accessibilityLabel={`Push ${title}`}
            onPress={() => sync.runSingle('push', { entity, id: recordId })}
          />
        </Row>
      ))}
      {waiting.length > LISTED_OPERATIONS && (
        <Text variant="caption">{`And ${countOf(waiting.length - LISTED_OPERATIONS, 'more change')}.`}</Text>
      )}
      {wellId !== undefined && <SinglePull wellId={wellId} />}
    </Card>
  );
}

function SinglePull({ wellId }: { wellId: string }): ReactElement {
  const { sync } = useWorkspace();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { data: options = [] } = useLocalQuery(['pullable', wellId], PULLABLE, async ({ records }) => {
    const lists = PULLABLE.map(async (entity) => {
      const found = await records.list(entity, entity === 'well' ? { id: wellId } : { wellId });
      const synced = found.filter(({ version }) => version > 0).sort((a, b) => b.updatedAt - a.updatedAt);
      return synced.map((record) => {
        const ref: RecordRef = { entity, id: record.id };
        return { value: record.id, label: describeRecord(entity, record), ref };
      });
    });
    return (await Promise.all(lists)).flat();
  });
  const chosen = options.find(({ value }) => value === chosenId);

  return (
    <>
      <Select label="Record to pull" options={options} value={chosenId} onChange={setChosenId} />
      <Button
        kind="tint"
        label="Pull this record"
        disabled={!chosen}
        onPress={() => chosen && sync.runSingle('pull', chosen.ref)}
      />
    </>
  );
}
