import type { ReactElement } from 'react';
import { sumNptByCategory } from '@domain/costs/breakdown';
import { summarizeCosts } from '@domain/costs/totals';
import { countOf } from '@domain/numbers';
import { NPT_CATEGORY_LABELS } from '@domain/records/costs';
import { BarChart } from '@/components/charts/BarChart';
import { Card, Panes, Row, Tile } from '@/components/ui';
import { NothingEntered } from './NothingEntered';
import { NptList } from './NptList';
import { formatHours, formatPct, formatsFor, type TabProps } from './wording';

export function NptTab({ ledger }: TabProps): ReactElement {
  if (ledger.nptEvents.length === 0) return <NothingEntered kind="npt" />;
  const { money } = formatsFor(ledger);
  const summary = summarizeCosts(ledger);

  const chart = (
    <Card title="Hours by category">
      <BarChart
        caption="Hours of non-productive time, with their cost."
        bars={sumNptByCategory(ledger).map(({ category, hours, cost }) => ({
          key: category,
          label: NPT_CATEGORY_LABELS[category],
          value: hours,
          text: `${formatHours(hours)} h · ${money(cost)}`,
        }))}
      />
    </Card>
  );
  return (
    <>
      <Row wrap>
        <Tile
          label="NPT hours"
          value={formatHours(summary.nptHours)}
          unit="h"
          note={countOf(ledger.nptEvents.length, 'event')}
        />
        <Tile
          label="Share of time"
          value={formatPct(summary.nptPct)}
          note={`of ${countOf(summary.daysOnWell, 'day')} on well`}
        />
        <Tile label="NPT cost" value={money(summary.nptCost)} note="Already in the daily amounts" />
      </Row>
      <Panes sideFirst side={chart} main={<NptList ledger={ledger} />} />
    </>
  );
}
