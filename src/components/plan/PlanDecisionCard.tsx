import { useState, type ReactElement } from 'react';
import { formatNumber } from '@domain/numbers';
import { findDecisionRefusal } from '@domain/plans/approval';
import { findApprovedPlan, type WellPlan } from '@domain/records/plans';
import { Button, ConfirmDialog, Fact, Input, Notice, Row, Text } from '@/components/ui';
import { useIsPlanUnsent, usePlans } from '@/hooks/plans';
import { useRecordWriter } from '@/hooks/records';
import { useCan, useReadOnly, useSession } from '@/hooks/session';
import { ShoeLimits } from './MaximumCard';
import { PlanCard } from './SubmitCard';

interface PlanDecisionCardProps {
  plan: WellPlan;
  onRevise?: () => void;
  onEdit?: () => void;
}

export function PlanDecisionCard({ plan, onRevise, onEdit }: PlanDecisionCardProps): ReactElement {
  const { actor } = useSession();
  const isApprover = useCan('decidePlans');
  const isReadOnly = useReadOnly();
  const isUnsent = useIsPlanUnsent(plan.id);
  const [decision, setDecision] = useState<'approved' | 'rejected' | null>(null);
  const refusal = findDecisionRefusal(plan, actor);
  const isWaiting = plan.status === 'submitted';

  return (
    <PlanCard plan={plan}>
      {isUnsent && (
        <Notice tone="warning">
          {`Not sent yet. ${plan.status === 'approved' ? 'The live limits change only once the server accepts it.' : 'Others see it after the next sync.'}`}
        </Notice>
      )}
      {plan.status === 'draft' && plan.decisionComment !== '' && (
        <Notice tone="warning" title="Rejected, and returned to Draft">
          {plan.decisionComment}
        </Notice>
      )}
      {isWaiting && refusal !== null && (
        <Text color="secondary">{isApprover ? refusal : 'Waiting for an approver.'}</Text>
      )}
      {isWaiting && refusal === null && (
        <Row gap="sm" justify="flex-end">
          <Button
            large
            kind="tint"
            label="Reject"
            disabled={isReadOnly}
            onPress={() => setDecision('rejected')}
          />
          <Button large label="Approve" disabled={isReadOnly} onPress={() => setDecision('approved')} />
        </Row>
      )}
      {onEdit && (
        <>
          <Text color="secondary">If you change this draft, another approver must decide on it.</Text>
          <Button kind="tint" icon="pencil-outline" label="Edit the draft" onPress={onEdit} />
        </>
      )}
      {plan.status === 'approved' && onRevise && (
        <Button kind="tint" icon="content-copy" label="New revision" onPress={onRevise} />
      )}
      {isWaiting && decision && (
        <DecisionDialog plan={plan} status={decision} onClose={() => setDecision(null)} />
      )}
    </PlanCard>
  );
}

interface DecisionDialogProps {
  plan: WellPlan;
  status: 'approved' | 'rejected';
  onClose: () => void;
}

function DecisionDialog({ plan, status, onClose }: DecisionDialogProps): ReactElement {
  const { save } = useRecordWriter();
  const inForce = findApprovedPlan(usePlans(plan.wellId).data ?? []);
  const [comment, setComment] = useState('');
  const verb = status === 'approved' ? 'Approve' : 'Reject';

  async function decide(): Promise<void> {
    await save('wellPlan', { ...plan, status, decisionComment: comment.trim() });
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={`${verb} revision ${plan.revision}?`}
      confirmLabel={`${verb} plan`}
      onConfirm={decide}
      onDismiss={onClose}
    >
      {status === 'approved' && (
        <>
          <Text>The alert limit and the choke range change at once, and the operators are told.</Text>
          <Fact label="Old limit" value={inForce ? `${formatNumber(inForce.maxSurfacePsi)} psi` : 'none'} />
          <Fact label="New limit" value={`${formatNumber(plan.maxSurfacePsi)} psi`} />
          <ShoeLimits design={plan} />
        </>
      )}
      <Input
        label={status === 'approved' ? 'Comment (optional)' : 'Comment'}
        multiline
        value={comment}
        onChangeText={setComment}
      />
    </ConfirmDialog>
  );
}
