import type { ReactElement } from 'react';
import { sumBySection, sumWholeWell } from '@domain/costs/breakdown';
import { formatNumber } from '@domain/numbers';
import { BarChart } from '@/components/charts/BarChart';
import { Card, Notice, Table } from '@/components/ui';
import { NoReports } from './NoReports';
import { formatsFor, type TabProps } from './wording';

export function CostPerFootTab({ ledger }: TabProps): ReactElement {
  if (ledger.reports.length === 0) return <NoReports />;
  const { money } = formatsFor(ledger);
  const wholeWell = sumWholeWell(ledger);
  const rows = [...sumBySection(ledger), wholeWell];

  return (
    <>
      {ledger.sections.length === 0 && (
        <Notice>This well has no hole sections. An engineer can add them under Edit well.</Notice>
      )}
      <Card title="Cost per foot by hole section">
        <BarChart
          caption="A section's cost over the footage drilled in it. Days without footage count toward the cost."
          bars={rows.map((row) => ({
            key: row.section?.id ?? row.name,
            label: row.name,
            value: row.costPerFt,
            text: money(row.costPerFt),
            color: row === wholeWell ? 'traceSlate' : undefined,
          }))}
        />
      </Card>
      <Card title="By section">
        <Table
          label="Cost by hole section"
          rows={rows}
          rowKey={(row) => row.section?.id ?? row.name}
          isStrong={(row) => row === wholeWell}
          columns={[
            { title: 'Section', width: 130, cell: (row) => row.name },
            { title: 'Size, in', numeric: true, width: 72, cell: ({ section }) => section?.sizeIn ?? '' },
            { title: 'Days', numeric: true, width: 56, cell: (row) => formatNumber(row.days) },
            { title: 'Footage, ft', numeric: true, width: 104, cell: (row) => formatNumber(row.footageFt) },
            { title: 'Cost', numeric: true, width: 120, cell: (row) => money(row.actual) },
            { title: 'AFE', numeric: true, width: 120, cell: (row) => money(row.budget) },
            { title: 'Per foot', numeric: true, cell: (row) => money(row.costPerFt) },
          ]}
        />
      </Card>
    </>
  );
}
