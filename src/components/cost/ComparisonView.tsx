import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sumByCategory } from '@domain/costs/breakdown';
import {
  METRICS,
  type ComparedWell,
  type Comparison,
  type Metric,
  type Ranking,
} from '@domain/costs/compare';
import { listCostDays } from '@domain/costs/curve';
import { hasSampleRows } from '@domain/costs/ledger';
import { formatMoneyShort, toMajorUnits } from '@domain/money';
import { formatNumber } from '@domain/numbers';
import { COST_CATEGORY_LABELS } from '@domain/records/costs';
import { isMonitored } from '@domain/records/wells';
import { type Bar, BarChart } from '@/components/charts/BarChart';
import { LineChart } from '@/components/charts/LineChart';
import {
  Badge,
  Card,
  Column,
  Icon,
  Notice,
  Row,
  Table,
  type TableColumn,
  Text,
  useLayout,
} from '@/components/ui';
import { DAY_AXIS, formatHours, formatPct, formatsFor, formatSignedPct } from './wording';

const TRACES = [
  { color: 'traceBlue', look: 'solid' },
  { color: 'tracePurple', look: 'dashed' },
  { color: 'traceTeal', look: 'dotted' },
] as const;

interface Props {
  comparison: Comparison;
}

export function ComparisonView({ comparison }: Props): ReactElement {
  const { compact } = useLayout();
  const { winner, winnerWins, hasOneCurrency } = comparison;
  const unfinished = comparison.wells.filter(({ ledger }) => isMonitored(ledger.well)).map(nameOf);
  return (
    <>
      <Card
        hero
        stripe="good"
        title={winner.name}
        aside={<Badge tone="good" icon="trophy" label="Overall winner" />}
      >
        <Text color="secondary">{`Best in ${winnerWins} of the ${METRICS.length} rankings. A tie goes to the lower budget variance.`}</Text>
      </Card>
      {!hasOneCurrency && (
        <Notice tone="warning">
          These wells use different currencies. Amounts are not converted, and money is not ranked.
        </Notice>
      )}
      {unfinished.length > 0 && (
        <Notice>{`Not yet completed: ${unfinished.join(', ')}. Total cost and budget variance count only what is spent so far, so an unfinished well looks cheaper than it will be.`}</Notice>
      )}
      {compact ? <RankingList comparison={comparison} /> : <Rankings comparison={comparison} />}
      <Bars comparison={comparison} />
      <BurnRate comparison={comparison} />
      <Categories comparison={comparison} />
    </>
  );
}

function nameOf({ ledger }: ComparedWell): string {
  return hasSampleRows(ledger) ? `${ledger.well.name} (sample)` : ledger.well.name;
}

function formatMetric({ key, isMoney }: Metric, { ledger, summary }: ComparedWell): string {
  const { money, round } = formatsFor(ledger);
  if (isMoney) return money(key === 'averageDailyCost' ? round(summary[key]) : summary[key]);
  if (key === 'footagePerDayFt') return formatNumber(summary[key]);
  return key === 'variancePct' ? formatSignedPct(summary[key]) : formatPct(summary[key]);
}

function Figure({
  ranking: { metric, winners },
  well,
}: {
  ranking: Ranking;
  well: ComparedWell;
}): ReactElement {
  const isBest = winners.includes(well.ledger.well);
  return (
    <Row gap="xs">
      {isBest && <Icon name="check-circle" size={16} color="goodText" />}
      <Text variant={isBest ? 'strong' : 'body'} color={isBest ? 'goodText' : 'text'}>
        {formatMetric(metric, well)}
      </Text>
    </Row>
  );
}

function nameWinners({ winners }: Ranking): string {
  return winners.map(({ name }) => name).join(', ') || 'Not ranked';
}

/** A phone has no room for a column for each well. */
function RankingList({ comparison: { wells, rankings } }: Props): ReactElement {
  return (
    <Card title="Rankings">
      {rankings.map((ranking) => (
        <Column key={ranking.metric.key} gap="xs">
          <Text variant="label">{`${ranking.metric.label}: ${nameWinners(ranking)}`}</Text>
          {wells.map((well) => (
            <Row key={well.ledger.well.id} justify="space-between">
              <Text>{nameOf(well)}</Text>
              <Figure ranking={ranking} well={well} />
            </Row>
          ))}
        </Column>
      ))}
    </Card>
  );
}

function Rankings({ comparison: { wells, rankings } }: Props): ReactElement {
  const wellColumns = wells.map((well): TableColumn<Ranking> => ({
    title: nameOf(well),
    numeric: true,
    width: 140,
    cell: (ranking) => <Figure ranking={ranking} well={well} />,
  }));
  return (
    <Card title="Rankings">
      <Table
        label="Rankings"
        rows={rankings}
        rowKey={({ metric }) => metric.key}
        columns={[
          { title: 'Metric', width: 150, cell: ({ metric }) => metric.label },
          {
            title: 'Best',
            width: 140,
            cell: nameWinners,
          },
          ...wellColumns,
        ]}
      />
    </Card>
  );
}

function Bars({ comparison: { wells } }: Props): ReactElement {
  function toBars(measure: (well: ComparedWell) => Pick<Bar, 'value' | 'text' | 'mark'>): Bar[] {
    return wells.map((well, index) => ({
      key: well.ledger.well.id,
      label: nameOf(well),
      color: TRACES[index]?.color,
      ...measure(well),
    }));
  }
  const totals = toBars(({ ledger, summary }) => {
    const { afeTotal, currency } = ledger.well;
    const { shortMoney } = formatsFor(ledger);
    return {
      value: toMajorUnits(summary.totalCost, currency),
      mark: toMajorUnits(afeTotal, currency),
      text: `${shortMoney(summary.totalCost)} of ${shortMoney(afeTotal)}`,
    };
  });
  const perFoot = toBars(({ ledger, summary: { costPerFt } }) => ({
    value: costPerFt && toMajorUnits(costPerFt, ledger.well.currency),
    text: formatsFor(ledger).money(costPerFt),
  }));
  const npt = toBars(({ summary }) => ({
    value: summary.nptHours,
    text: `${formatHours(summary.nptHours)} h`,
  }));
  return (
    <Row wrap align="stretch">
      <Card title="Total cost against AFE" style={styles.chart}>
        <BarChart bars={totals} caption="A bar is the cost, and the line the AFE." />
      </Card>
      <Card title="Cost per foot" style={styles.chart}>
        <BarChart bars={perFoot} caption="Total cost over total footage." />
      </Card>
      <Card title="NPT hours" style={styles.chart}>
        <BarChart bars={npt} caption="All non-productive time on the well." />
      </Card>
    </Row>
  );
}

/** Each currency gets a chart of its own, since one axis cannot hold two. */
function BurnRate({ comparison: { wells } }: Props): ReactElement {
  const currencies = [...new Set(wells.map(({ ledger }) => ledger.well.currency))];
  const series = wells.map((well, index) => ({
    ...(TRACES[index] ?? TRACES[0]),
    key: well.ledger.well.id,
    label: nameOf(well),
    currency: well.ledger.well.currency,
    points: listCostDays(well.ledger).map(({ day, total }) => ({ x: day, y: total })),
  }));
  return (
    <Card title="Daily burn rate">
      {currencies.map((currency) => (
        <LineChart
          key={currency}
          label={`Daily cost of each well in ${currency}, by day on well`}
          xTitle={DAY_AXIS}
          formatY={(amount) => formatMoneyShort(amount, currency)}
          series={series.filter((one) => one.currency === currency)}
        />
      ))}
    </Card>
  );
}

function Categories({ comparison: { wells } }: Props): ReactElement {
  const names = [...Object.values(COST_CATEGORY_LABELS), 'Total'];
  const wellColumns = wells.map((well): TableColumn<string> => {
    const amounts = [...sumByCategory(well.ledger).map(({ actual }) => actual), well.summary.totalCost];
    const { money } = formatsFor(well.ledger);
    return {
      title: nameOf(well),
      numeric: true,
      width: 130,
      cell: (name) => money(amounts[names.indexOf(name)] ?? null),
    };
  });
  return (
    <Card title="By category">
      <Table
        label="Cost by category for each well"
        rows={names}
        rowKey={(name) => name}
        isStrong={(name) => name === 'Total'}
        columns={[{ title: 'Category', cell: (name) => name }, ...wellColumns]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { flexGrow: 1, flexShrink: 1, flexBasis: 320 } });
