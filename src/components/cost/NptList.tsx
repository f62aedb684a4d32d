import { type ReactElement, useState } from 'react';
import { formatDate } from '@domain/dates';
import { NPT_CATEGORY_LABELS, type NptEvent } from '@domain/records/costs';
import { Card, Column, Text, useLayout } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';
import { EditNptDialog } from './NptForm';
import { editColumn } from './columns';
import { PagedTable } from './PagedTable';
import { formatHours, formatRowDate, formatsFor, type TabProps } from './wording';

export function NptList({ ledger }: TabProps): ReactElement {
  const { compact } = useLayout();
  const canEnter = useCanWrite('enterCosts');
  const [editing, setEditing] = useState<NptEvent | null>(null);
  const { money } = formatsFor(ledger);
  const describe = (event: NptEvent): ReactElement => (
    <Column gap="none" style={{ maxWidth: '100%' }}>
      <Text>{`${NPT_CATEGORY_LABELS[event.category]} · ${formatRowDate(event)}`}</Text>
      {event.description !== '' && <Text variant="caption">{event.description}</Text>}
      {compact && <Text variant="caption">{money(event.cost)}</Text>}
    </Column>
  );
  return (
    <>
      <Card title="NPT events">
        <PagedTable
          label="NPT events"
          rows={ledger.nptEvents}
          rowKey={({ id }) => id}
          columns={[
            { title: 'Event', width: compact ? 208 : 320, cell: describe },
            { title: 'Hours', numeric: true, width: 60, cell: ({ hours }) => formatHours(hours) },
            ...(compact
              ? []
              : [{ title: 'Cost', numeric: true, width: 84, cell: ({ cost }: NptEvent) => money(cost) }]),
            ...(canEnter
              ? [editColumn(({ date }: NptEvent) => `NPT event of ${formatDate(date)}`, setEditing)]
              : []),
          ]}
        />
      </Card>
      {editing && <EditNptDialog ledger={ledger} event={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
