import type { ReactElement } from 'react';
import { describePlannedBasis, listCostDays, type CostDay } from '@domain/costs/curve';
import { formatNumber } from '@domain/numbers';
import { LineChart } from '@/components/charts/LineChart';
import { Card, Text, useLayout } from '@/components/ui';
import { fitColumns } from './columns';
import { NothingEntered } from './NothingEntered';
import { PagedTable } from './PagedTable';
import { DAY_AXIS, formatRowDate, formatsFor, type TabProps } from './wording';

export function CumulativeTab({ ledger }: TabProps): ReactElement {
  const { compact } = useLayout();
  const { money, round, shortMoney, signedMoney } = formatsFor(ledger);
  const days = listCostDays(ledger);
  const latest = days.at(-1);
  if (!latest) return <NothingEntered />;

  return (
    <>
      <Card title="Actual against planned">
        <LineChart
          label={`Cumulative cost is ${money(latest.cumulative)} against ${money(round(latest.planned))} planned`}
          xTitle={DAY_AXIS}
          formatY={shortMoney}
          series={[
            {
              key: 'actual',
              label: `Actual ${money(latest.cumulative)}`,
              color: 'traceBlue',
              look: 'solid',
              points: days.map(({ day, cumulative }) => ({ x: day, y: cumulative })),
            },
            {
              key: 'planned',
              label: `Planned ${money(round(latest.planned))}`,
              color: 'tracePurple',
              look: 'dashed',
              points: days.map(({ day, planned }) => ({ x: day, y: planned })),
            },
          ]}
        />
        <Text variant="caption">{describePlannedBasis(ledger)}</Text>
      </Card>
      <Card title="By day">
        <PagedTable
          label="Cumulative cost"
          rows={days}
          rowKey={({ report }) => report.id}
          columns={fitColumns<CostDay>(compact, [
            { title: 'Date', width: compact ? 100 : 170, cell: ({ report }) => formatRowDate(report) },
            {
              title: 'Depth, ft',
              tabletOnly: true,
              numeric: true,
              cell: ({ report }) => formatNumber(report.depthEndFt),
            },
            { title: 'Actual', numeric: true, width: 110, cell: (day) => money(day.cumulative) },
            { title: 'Planned', numeric: true, width: 110, cell: (day) => money(round(day.planned)) },
            {
              title: 'Difference',
              tabletOnly: true,
              numeric: true,
              width: 110,
              cell: (day) => signedMoney(round(day.cumulative - day.planned)),
            },
          ])}
        />
      </Card>
    </>
  );
}
