import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listCostDays } from '@domain/costs/curve';
import { gradeBudget, summarizeCosts } from '@domain/costs/totals';
import { countOf, formatNumber } from '@domain/numbers';
import { LineChart } from '@/components/charts/LineChart';
import { Card, Column, Row, Text, Tile, useLayout } from '@/components/ui';
import { BUDGET_LOOKS, BudgetBar } from '@/components/wells/BudgetBar';
import { NothingEntered } from './NothingEntered';
import { DAY_AXIS, formatHours, formatPct, formatsFor, formatSignedPct, type TabProps } from './wording';

export function OverviewTab({ ledger }: TabProps): ReactElement {
  const { twoPane, compact } = useLayout();
  const { afeTotal, plannedTdFt } = ledger.well;
  const { money, round, shortMoney, signedMoney } = formatsFor(ledger);
  const summary = summarizeCosts(ledger);
  const days = listCostDays(ledger);
  const tileStyle = !twoPane && !compact && styles.third;

  return (
    <>
      <Card hero stripe={BUDGET_LOOKS[gradeBudget(summary.totalCost, afeTotal)].tone}>
        <Column gap="none">
          <Text variant="label">Cumulative cost</Text>
          <Text variant="display" testID="cumulative-cost">
            {money(summary.totalCost)}
          </Text>
        </Column>
        <BudgetBar spent={summary.totalCost} afeTotal={afeTotal} formatAmount={money} />
      </Card>
      <Row wrap>
        <Tile
          style={tileStyle}
          testID="cost-per-foot"
          label="Cost per foot"
          value={money(summary.costPerFt)}
          note={`${formatNumber(summary.footageFt)} ft drilled`}
        />
        <Tile
          style={tileStyle}
          label="Average day"
          value={money(round(summary.averageDailyCost))}
          note={countOf(summary.reportDays, 'daily report')}
        />
        <Tile
          style={tileStyle}
          label="Variance"
          value={formatSignedPct(summary.variancePct)}
          note={signedMoney(summary.variance)}
        />
        <Tile
          style={tileStyle}
          label="Days on well"
          value={formatNumber(summary.daysOnWell)}
          note={`${formatNumber(summary.footagePerDayFt)} ft a day`}
        />
        <Tile
          style={tileStyle}
          label="Depth"
          value={formatNumber(summary.depthFt)}
          unit="ft"
          note={`TD ${formatNumber(plannedTdFt)} ft`}
        />
        <Tile
          style={tileStyle}
          label="NPT"
          value={formatPct(summary.nptPct)}
          note={`${formatHours(summary.nptHours)} h`}
        />
      </Row>
      <Card title="Daily cost">
        {days.length === 0 ? (
          <NothingEntered />
        ) : (
          <LineChart
            label={`Daily cost over ${countOf(days.length, 'report')}, averaging ${money(round(summary.averageDailyCost))}`}
            xTitle={DAY_AXIS}
            formatY={shortMoney}
            series={[
              {
                key: 'total',
                label: 'Daily total',
                color: 'traceBlue',
                look: 'columns',
                points: days.map(({ day, total }) => ({ x: day, y: total })),
              },
            ]}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ third: { flexBasis: '30%' } });
