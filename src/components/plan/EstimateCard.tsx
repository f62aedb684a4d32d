import type { ReactElement } from 'react';
import { formatMoney } from '@domain/money';
import type { Estimate } from '@domain/records/plans';
import type { Stored } from '@domain/records/registry';
import type { Well } from '@domain/records/wells';
import {
  Card,
  Column,
  EmptyState,
  ErrorState,
  Fact,
  Icon,
  LoadingState,
  Panes,
  Row,
  SectionLabel,
  Text,
} from '@/components/ui';
import { useEstimate } from '@/hooks/plans';

export function EstimateStep({ well, plan }: { well: Well; plan: Stored<'wellPlan'> }): ReactElement {
  const { mutate, isPending, error } = useEstimate();
  const request = (): void => mutate(plan);

  if (isPending) return <LoadingState step="Simulating the well" />;
  if (error) return <ErrorState title="Estimate unavailable" error={error} onRetry={request} />;
  if (!plan.aiEstimate) {
    return (
      <EmptyState
        icon="chart-bell-curve"
        message="No estimate for this design yet"
        detail="The server simulates the well and lists the plan's risks. The plan can be submitted without it."
        action={{ label: 'Get estimate', onPress: request }}
      />
    );
  }
  return (
    <Panes
      sideFirst
      sideWidth={420}
      side={<EstimateCard well={well} estimate={plan.aiEstimate} />}
      main={<RisksCard risks={plan.aiEstimate.risks} />}
    />
  );
}

export function EstimateCard({ well, estimate }: { well: Well; estimate: Estimate }): ReactElement {
  const { currency, afeTotal } = well;
  return (
    <Card title="Estimated cost">
      <Text variant="value">{formatMoney(estimate.total, currency)}</Text>
      <Column gap="xs">
        <Fact label="P10: one well in ten costs less" value={formatMoney(estimate.p10, currency)} />
        <Fact label="P90: one well in ten costs more" value={formatMoney(estimate.p90, currency)} />
        <Fact label="AFE" value={formatMoney(afeTotal, currency)} />
      </Column>
      <Text variant="caption">{estimate.basis}</Text>
    </Card>
  );
}

export function RisksCard({ risks }: { risks: string[] }): ReactElement {
  return (
    <Card stripe={risks.length > 0 ? 'warning' : undefined}>
      <SectionLabel>{`Risks · ${risks.length}`}</SectionLabel>
      {risks.length === 0 && (
        <Text color="secondary">None found in the window, the mud, the open hole or the shoes.</Text>
      )}
      {risks.map((risk, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Icon name="alert-outline" color="warningText" />
          <Text>{risk}</Text>
        </Row>
      ))}
    </Card>
  );
}
