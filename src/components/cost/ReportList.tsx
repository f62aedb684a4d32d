import { type ReactElement, useState } from 'react';
import { computeDailyTotal, computeFootageFt } from '@domain/costs/totals';
import { formatDate } from '@domain/dates';
import { countOf, formatNumber } from '@domain/numbers';
import type { DailyCost } from '@domain/records/costs';
import { Card, type TableColumn, Text, useLayout } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';
import { editColumn } from './columns';
import { PagedTable } from './PagedTable';
import { EditReportDialog } from './ReportForm';
import { formatRowDate, formatsFor, type TabProps } from './wording';

export function ReportList({ ledger }: TabProps): ReactElement {
  const { compact } = useLayout();
  const canEnter = useCanWrite('enterCosts');
  const [editing, setEditing] = useState<DailyCost | null>(null);
  const { money } = formatsFor(ledger);

  const depthColumns: TableColumn<DailyCost>[] = [
    {
      title: 'Section',
      width: 120,
      cell: ({ sectionId }) => ledger.sections.find(({ id }) => id === sectionId)?.name ?? 'Unassigned',
    },
    { title: 'Depth out, ft', numeric: true, width: 120, cell: (report) => formatNumber(report.depthEndFt) },
    {
      title: 'Footage, ft',
      numeric: true,
      width: 110,
      cell: (report) => formatNumber(computeFootageFt(report)),
    },
  ];
  return (
    <>
      <Card
        title="Daily reports"
        aside={<Text variant="caption">{countOf(ledger.reports.length, 'day')}</Text>}
      >
        {ledger.reports.length === 0 ? (
          <Text color="secondary">No daily reports yet.</Text>
        ) : (
          <PagedTable
            label="Daily reports"
            rows={ledger.reports}
            rowKey={({ id }) => id}
            columns={[
              { title: 'Date', width: 160, cell: formatRowDate },
              ...(compact ? [] : depthColumns),
              {
                title: 'Total',
                numeric: true,
                width: 110,
                cell: (report) => money(computeDailyTotal(report)),
              },
              ...(canEnter
                ? [editColumn(({ date }: DailyCost) => `report of ${formatDate(date)}`, setEditing)]
                : []),
            ]}
          />
        )}
      </Card>
      {editing && <EditReportDialog ledger={ledger} report={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
