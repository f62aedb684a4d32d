import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { draftRevision, findDecisionRefusal } from '@domain/plans/approval';
import { EMPTY_DESIGN } from '@domain/plans/design';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { Restricted } from '@/components/account/Restricted';
import { Screen } from '@/components/frame';
import { PlanDecisionCard } from '@/components/plan/PlanDecisionCard';
import { PlanReview, REVIEW_SIDE_WIDTH } from '@/components/plan/PlanReview';
import { PlanWizard } from '@/components/plan/PlanWizard';
import { describeError, EmptyState, ErrorState, LoadingState, Notice, Select } from '@/components/ui';
import { usePlans } from '@/hooks/plans';
import { useRecord, useRecordWriter } from '@/hooks/records';
import { useRefresh } from '@/hooks/refresh';
import { useCan, useReadOnly, useSession } from '@/hooks/session';
import { createId } from '@/services/ids';

export default function PlanRoute(): ReactElement {
  return (
    <Restricted permission="viewPlans">
      <PlanScreen />
    </Restricted>
  );
}

function PlanScreen(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const { data: well } = useRecord('well', wellId);
  const { data: plans, error, refetch } = usePlans(wellId);
  const { save } = useRecordWriter();
  const { actor } = useSession();
  const refresh = useRefresh();
  const isReadOnly = useReadOnly();
  const canWrite = useCan('writePlans') && !isReadOnly;
  const [chosenRevision, setChosenRevision] = useState<number | null>(null);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const newest = plans?.[0];
  const plan = plans?.find(({ revision }) => revision === chosenRevision) ?? newest;
  const isOpenDraft = plan?.status === 'draft' && canWrite;
  // An approver who edits a draft may no longer decide on it, so they read it until they choose to.
  const wouldLoseSay = plan !== undefined && findDecisionRefusal(plan, actor) === null;
  const isEditing = isOpenDraft && (!wouldLoseSay || editedId === plan.id);

  const revisionPicker = plan && plans && plans.length > 1 && (
    <Select
      style={{ maxWidth: REVIEW_SIDE_WIDTH }}
      label="Revision"
      options={plans.map(({ revision, status }) => ({
        value: revision,
        label: `Revision ${revision} · ${status}`,
      }))}
      value={plan.revision}
      onChange={setChosenRevision}
    />
  );

  function startRevision(): void {
    const draft = draftRevision(createId(), wellId, newest ?? EMPTY_DESIGN, (newest?.revision ?? 0) + 1);
    setChosenRevision(null);
    save('wellPlan', draft).catch((cause: unknown) => setFailure(describeError(cause)));
  }

  function renderPlan(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!well || !plans) return <LoadingState step="Opening the plan" />;
    if (!plan) {
      return (
        <EmptyState
          icon="clipboard-text-outline"
          message="This well has no plan yet"
          detail="An approved plan sets the back-pressure alert and the choke's range. An engineer writes it, and an approver decides on it."
          action={canWrite ? { label: 'Start the plan', onPress: startRevision } : undefined}
        />
      );
    }
    if (isEditing)
      return <PlanWizard key={plan.id} well={well} plan={plan} revisionPicker={revisionPicker} />;
    const onEdit = isOpenDraft ? () => setEditedId(plan.id) : undefined;
    const onRevise = canWrite && plan === newest ? startRevision : undefined;
    return (
      <PlanReview
        well={well}
        plan={plan}
        action={<PlanDecisionCard plan={plan} onRevise={onRevise} onEdit={onEdit} />}
      />
    );
  }

  return (
    <Screen
      title={well?.name ?? 'Plan'}
      subtitle={plan ? `Revision ${plan.revision} · ${plan.status}` : 'Plan'}
      onRefresh={refresh}
    >
      <ReadOnlyNotice />
      {failure !== null && <Notice tone="critical">{failure}</Notice>}
      {!isEditing && revisionPicker}
      {renderPlan()}
    </Screen>
  );
}
