import type { ReactElement } from 'react';
import { sumBySection, sumWholeWell, type SectionSpend } from '@domain/costs/breakdown';
import { formatNumber } from '@domain/numbers';
import { BarChart } from '@/components/charts/BarChart';
import { Card, Notice, Table, useLayout } from '@/components/ui';
import { fitColumns } from './columns';
import { NothingEntered } from './NothingEntered';
import { formatsFor, type TabProps } from './wording';

export function CostPerFootTab({ ledger }: TabProps): ReactElement {
  const { compact } = useLayout();
  if (ledger.reports.length === 0) return <NothingEntered />;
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
          columns={fitColumns<SectionSpend>(compact, [
            { title: 'Section', width: 106, cell: (row) => row.name },
            {
              title: 'Size, in',
              tabletOnly: true,
              numeric: true,
              width: 72,
              cell: ({ section }) => section?.sizeIn ?? '',
            },
            {
              title: 'Days',
              tabletOnly: true,
              numeric: true,
              width: 56,
              cell: (row) => formatNumber(row.days),
            },
            { title: 'Footage, ft', numeric: true, width: 104, cell: (row) => formatNumber(row.footageFt) },
            { title: 'Cost', numeric: true, width: 112, cell: (row) => money(row.actual) },
            { title: 'AFE', tabletOnly: true, numeric: true, width: 112, cell: (row) => money(row.budget) },
            { title: 'Per foot', tabletOnly: true, numeric: true, cell: (row) => money(row.costPerFt) },
          ])}
        />
      </Card>
    </>
  );
}
