import type { ReactElement } from 'react';
import { sumByCategory } from '@domain/costs/breakdown';
import { sumBy } from '@domain/costs/totals';
import { divide } from '@domain/numbers';
import { COST_CATEGORY_LABELS } from '@domain/records/costs';
import { BarChart } from '@/components/charts/BarChart';
import { Card, Panes, Table, useLayout } from '@/components/ui';
import { fitColumns } from './columns';
import { NothingEntered } from './NothingEntered';
import { formatPct, formatsFor, type TabProps } from './wording';

export function BreakdownTab({ ledger }: TabProps): ReactElement {
  const { compact } = useLayout();
  const { money, shortMoney, signedMoney } = formatsFor(ledger);
  const rows = sumByCategory(ledger).map((row) => ({ ...row, name: COST_CATEGORY_LABELS[row.category] }));
  const total = { name: 'Total', actual: sumBy(rows, (row) => row.actual), budget: null, variance: null };
  if (ledger.reports.length === 0 && rows.every(({ budget }) => budget === null)) return <NothingEntered />;

  const chart = (
    <Card title="Spend against budget">
      <BarChart
        caption="A bar is what was spent, and the line its budget."
        bars={rows.map(({ category, name, actual, budget }) => {
          const isOver = budget !== null && actual > budget;
          return {
            key: category,
            label: name,
            value: actual,
            mark: budget,
            text: `${shortMoney(actual)}${isOver ? ' · over budget' : ''}`,
            color: isOver ? 'criticalText' : undefined,
          };
        })}
      />
    </Card>
  );
  const table = (
    <Card title="By category">
      <Table
        label="Spend by category"
        rows={[...rows, total]}
        rowKey={(row) => row.name}
        isStrong={(row) => row === total}
        columns={fitColumns<(typeof rows)[number] | typeof total>(compact, [
          { title: 'Category', cell: (row) => row.name },
          { title: 'Spent', numeric: true, width: 114, cell: (row) => money(row.actual) },
          {
            title: 'Share',
            tabletOnly: true,
            numeric: true,
            width: 70,
            cell: (row) => formatPct(divide(row.actual * 100, total.actual)),
          },
          {
            title: 'Budget',
            numeric: true,
            width: 114,
            cell: (row) => (row === total ? '' : money(row.budget)),
          },
          {
            title: 'Variance',
            tabletOnly: true,
            numeric: true,
            width: 124,
            cell: (row) => (row === total ? '' : signedMoney(row.variance)),
          },
        ])}
      />
    </Card>
  );
  return <Panes sideFirst sideWidth={440} side={chart} main={table} />;
}
