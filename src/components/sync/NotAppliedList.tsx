import { formatInstant } from '@domain/dates';
import { listDifferences, type Difference } from '@domain/records/differences';
import { listInputs, type InputLine } from '@domain/records/inputs';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  ConfirmDialog,
  describeError,
  Fact,
  Notice,
  Row,
  SectionLabel,
  Table,
  type TableColumn,
  Text,
} from '@/components/ui';
import { useRecord, useWorkspace } from '@/hooks/records';
import { useNotApplied } from '@/hooks/sync';
import type { NotApplied } from '@/services/records/outbox';

const PAGE_ROWS = 10;
/** A signature's image is text too, but none that anybody reads. */
const UNREADABLE = /^\S{200}/;

const DIFFERENCE_COLUMNS: TableColumn<Difference>[] = [
  { title: 'Differs in', cell: ({ label }) => label },
  { title: 'Yours', cell: ({ mine }) => mine ?? '—' },
  { title: 'Now', cell: ({ current }) => current ?? '—' },
];

/** Input that lost a conflict, was refused or was lost by the server. It stays until its author decides. */
export function NotAppliedList(): ReactElement | null {
  const { records } = useWorkspace();
  const entries = useNotApplied().data ?? [];
  const [shown, setShown] = useState(PAGE_ROWS);
  const [isApplyingAll, setApplyingAll] = useState(false);
  const [failures, setFailures] = useState<Record<number, string>>({});
  if (entries.length === 0) return null;

  async function apply(entry: NotApplied): Promise<void> {
    try {
      await records.applyAgain(entry);
    } catch (error) {
      setFailures((earlier) => ({ ...earlier, [entry.id]: describeError(error) }));
    }
  }

  async function applyAll(): Promise<void> {
    const wellsFirst = [...entries].sort((a, b) => Number(b.entity === 'well') - Number(a.entity === 'well'));
    for (const entry of wellsFirst) await apply(entry);
    setApplyingAll(false);
  }

  const applyAllButton = entries.length > 1 && (
    <Button kind="tint" label="Apply all" onPress={() => setApplyingAll(true)} />
  );
  return (
    <>
      <SectionLabel aside={applyAllButton}>{`Not applied · ${entries.length}`}</SectionLabel>
      {entries.slice(0, shown).map((entry) => (
        <EntryCard key={entry.id} entry={entry} failure={failures[entry.id]} onApply={() => apply(entry)} />
      ))}
      {entries.length > shown && (
        <Button kind="plain" label="Show more" onPress={() => setShown(shown + PAGE_ROWS)} />
      )}
      <ConfirmDialog
        visible={isApplyingAll}
        title="Apply all of them again?"
        confirmLabel="Apply all again"
        onConfirm={applyAll}
        onDismiss={() => setApplyingAll(false)}
      >
        Each replaces what the server has for that record. Any that the rules refuse stay in this list.
      </ConfirmDialog>
    </>
  );
}

interface EntryCardProps {
  entry: NotApplied;
  failure?: string;
  onApply: () => void;
}

function EntryCard({ entry, failure, onApply }: EntryCardProps): ReactElement {
  const { records } = useWorkspace();
  const { entity, payload, title, reason, createdAt } = entry;
  const { data: well } = useRecord('well', String(payload?.wellId));
  const { data: current } = useRecord(entity, entry.recordId);
  const [isDiscarding, setDiscarding] = useState(false);

  const currency = String(payload?.currency ?? well?.currency ?? 'USD');
  const read = (record: object): InputLine[] =>
    listInputs(entity, record, currency).filter(({ value }) => !UNREADABLE.test(value));
  const inputs = payload ? read(payload) : [];
  const differences = payload && current ? listDifferences(inputs, read(current)) : [];

  return (
    <Card testID="not-applied" stripe="warning" title={payload ? title : `Deleting: ${title}`}>
      <Text variant="caption">{[well?.name, formatInstant(createdAt)].filter(Boolean).join(' · ')}</Text>
      <Text>{reason}</Text>
      {differences.length > 0 ? (
        <Table
          label="What differs"
          columns={DIFFERENCE_COLUMNS}
          rows={differences}
          rowKey={(_, index) => index}
        />
      ) : (
        <Column gap="xs">
          {inputs.map((input, index) => (
            <Fact key={index} {...input} />
          ))}
        </Column>
      )}
      {failure !== undefined && <Notice tone="critical">{failure}</Notice>}
      <Row wrap gap="sm" justify="flex-end">
        <Button kind="plain" label="Discard" onPress={() => setDiscarding(true)} />
        <Button kind="tint" label="Apply again" onPress={onApply} />
      </Row>
      <ConfirmDialog
        visible={isDiscarding}
        title="Discard this input?"
        kind="danger"
        confirmLabel="Discard it"
        onConfirm={() => records.discard(entry)}
        onDismiss={() => setDiscarding(false)}
      >
        This tablet holds the only copy of it.
      </ConfirmDialog>
    </Card>
  );
}
