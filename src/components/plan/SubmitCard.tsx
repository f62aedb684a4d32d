import { useState, type ReactElement, type ReactNode } from 'react';
import { formatNumber } from '@domain/numbers';
import { listMissingParts } from '@domain/plans/design';
import type { WellPlan } from '@domain/records/plans';
import { Badge, Button, Card, ConfirmDialog, Notice, Row, Text } from '@/components/ui';
import { useRecordWriter } from '@/hooks/records';
import { ShoeLimits } from './MaximumCard';

const TONES = { draft: 'neutral', submitted: 'info', approved: 'good', rejected: 'critical' } as const;

/** The plan's state and the one figure that matters most, above whatever can be done next. */
export function PlanCard({ plan, children }: { plan: WellPlan; children: ReactNode }): ReactElement {
  const tone = TONES[plan.status];
  return (
    <Card
      hero
      stripe={tone}
      title={`Revision ${plan.revision}`}
      aside={<Badge testID="plan-status" tone={tone} label={plan.status} />}
    >
      <Row gap="sm" align="baseline" wrap>
        <Text variant="value">{formatNumber(plan.maxSurfacePsi)}</Text>
        <Text color="secondary">psi maximum surface pressure</Text>
      </Row>
      <ShoeLimits design={plan} />
      {children}
    </Card>
  );
}

export function SubmitCard({ plan }: { plan: WellPlan }): ReactElement {
  const { save } = useRecordWriter();
  const [isConfirming, setConfirming] = useState(false);
  const missing = listMissingParts(plan);

  return (
    <PlanCard plan={plan}>
      {missing.length > 0 && <Notice tone="warning">{`The plan still needs ${missing.join(', ')}.`}</Notice>}
      <Button
        large
        label="Submit for approval"
        disabled={missing.length > 0}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Submit this plan?"
        confirmLabel="Submit"
        onConfirm={() => save('wellPlan', { ...plan, status: 'submitted' })}
        onDismiss={() => setConfirming(false)}
      >
        It cannot be edited while it waits for an approver.
      </ConfirmDialog>
    </PlanCard>
  );
}
