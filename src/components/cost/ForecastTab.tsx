import type { ReactElement } from 'react';
import type { Forecast } from '@domain/costs/forecast';
import { computeVariancePct, gradeBudget } from '@domain/costs/totals';
import { BarChart } from '@/components/charts/BarChart';
import { Badge, Card, Column, EmptyState, ErrorState, LoadingState, Row, Text } from '@/components/ui';
import { BUDGET_LOOKS } from '@/components/wells/BudgetBar';
import { useForecast } from '@/hooks/costs';
import { formatsFor, formatSignedPct, type TabProps } from './wording';

export function ForecastTab({ ledger }: TabProps): ReactElement {
  const { data: forecast, error, isFetching, refetch } = useForecast(ledger);
  if (error && !isFetching)
    return <ErrorState title="Estimate unavailable" error={error} onRetry={() => void refetch()} />;
  if (!forecast) return <LoadingState step="Asking the server for a forecast" />;
  if (forecast.status === 'tooLittleData') {
    return (
      <EmptyState
        icon="chart-timeline-variant"
        message="Too little data for a forecast"
        detail={forecast.reason}
      />
    );
  }
  return <Projection ledger={ledger} forecast={forecast} />;
}

function Projection({
  ledger,
  forecast,
}: TabProps & { forecast: Forecast & { status: 'ready' } }): ReactElement {
  const { afeTotal } = ledger.well;
  const { spent, total, p10, p90, reason } = forecast;
  const { shortMoney } = formatsFor(ledger);
  const { tone, words } = BUDGET_LOOKS[gradeBudget(total, afeTotal)];
  const figures = { 'Spent so far': spent, 'Low (P10)': p10, Projected: total, 'High (P90)': p90 };

  return (
    <>
      <Card hero stripe={tone}>
        <Row wrap justify="space-between" align="flex-start">
          <Column gap="none">
            <Text variant="label">Projected final cost</Text>
            <Text variant="display">{shortMoney(total)}</Text>
          </Column>
          <Badge tone={tone} label={words} />
        </Row>
        <Text color="secondary">
          {`${formatSignedPct(computeVariancePct(total, afeTotal))} against the AFE of ${shortMoney(afeTotal)}.`}
          {p10 < p90 && ` Likely between ${shortMoney(p10)} and ${shortMoney(p90)}.`}
        </Text>
      </Card>
      <Card title="Why">
        {reason.split('\n').map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
        <Text variant="caption">
          A statistical model on the server, using the reports that have synced. Sample rows are left out.
        </Text>
      </Card>
      <Card title="Range against AFE">
        <BarChart
          caption="The line is the AFE."
          bars={Object.entries(figures).map(([label, value]) => ({
            key: label,
            label,
            value,
            mark: afeTotal,
            text: shortMoney(value),
            color: label === 'Projected' ? 'traceBlue' : 'traceSlate',
          }))}
        />
      </Card>
    </>
  );
}
