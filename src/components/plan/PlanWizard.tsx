import { setIn, useFormikContext, type FormikErrors, type FormikHelpers } from 'formik';
import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { readDesignDraft, toDesignDraft, type DesignDraft } from '@domain/drafts/plans';
import { isSameDesign } from '@domain/plans/design';
import type { Stored } from '@domain/records/registry';
import type { Well } from '@domain/records/wells';
import { UnsavedGuard } from '@/components/frame';
import { ScrollToTopContext } from '@/components/frame/FrameContext';
import { Actions, Button, Form, hasUnsavedInput, Notice, SubmitButton, TabStrip } from '@/components/ui';
import { usePlans } from '@/hooks/plans';
import { useRecordWriter } from '@/hooks/records';
import { useMemberName } from '@/hooks/session';
import { EstimateStep } from './EstimateCard';
import { MaximumCard } from './MaximumCard';
import { PartEditor } from './PartEditor';
import { PlanReview } from './PlanReview';
import { SubmitCard } from './SubmitCard';

const STEPS = [
  { value: 'formations', label: '1 Formations' },
  { value: 'casings', label: '2 Casing' },
  { value: 'mudProgram', label: '3 Mud program' },
  { value: 'estimate', label: '4 AI Estimate' },
  { value: 'review', label: '5 Review and submit' },
] as const;
type Step = (typeof STEPS)[number]['value'];

interface PlanWizardProps {
  well: Well;
  plan: Stored<'wellPlan'>;
  /** Leads to the other revisions. It shows on the last step, where nothing is left unsaved. */
  revisionPicker: ReactNode;
}

/** The draft, and the version of the plan that it was opened at. */
type Values = DesignDraft & { version: number };

function toValues(plan: Stored<'wellPlan'>): Values {
  return { ...toDesignDraft(plan), version: plan.version };
}

function validate(values: Values): FormikErrors<Values> {
  return readDesignDraft(values).problems.reduceRight(
    (errors, { field = '', message }) => setIn(errors, field, message),
    {},
  );
}

/** One form spans the steps, and moving to another step saves the draft. */
export function PlanWizard({ well, plan, revisionPicker }: PlanWizardProps): ReactElement {
  const { save } = useRecordWriter();
  const nameOf = useMemberName();
  const [step, setStep] = useState<Step>('formations');
  const scrollToTop = useContext(ScrollToTopContext);
  const chosenStep = useRef<Step | null>(null);
  const inForce = usePlans(well.id).data?.find(({ status }) => status === 'approved');
  const index = STEPS.findIndex(({ value }) => value === step);
  const previous = STEPS[index - 1];

  async function saveDraft(values: Values, { resetForm }: FormikHelpers<Values>): Promise<void> {
    const design = readDesignDraft(values).value;
    // An estimate holds only for the design that it was made for.
    const edited = { ...plan, ...design, aiEstimate: null, version: values.version };
    resetForm({ values: toValues(isSameDesign(design, plan) ? plan : await save('wellPlan', edited)) });
    scrollToTop();
    setStep(chosenStep.current ?? STEPS[index + 1]?.value ?? step);
  }

  return (
    <Form initialValues={toValues(plan)} validate={validate} onSubmit={saveDraft}>
      {({ submitForm }) => {
        async function goTo(target: Step): Promise<void> {
          chosenStep.current = target;
          await submitForm();
          chosenStep.current = null;
        }
        return (
          <>
            <TabStrip label="Steps of the plan" options={STEPS} value={step} onChange={goTo} />
            {plan.decisionComment !== '' && (
              <Notice tone="warning" title={`Rejected by ${nameOf(plan.approverId)}, and returned to Draft`}>
                {plan.decisionComment}
              </Notice>
            )}
            {inForce && (
              <Notice>{`Revision ${inForce.revision} stays in force until this draft is approved.`}</Notice>
            )}
            {step === 'estimate' && <EstimateStep well={well} plan={plan} />}
            {step === 'review' && revisionPicker}
            {step === 'review' && <PlanReview well={well} plan={plan} action={<SubmitCard plan={plan} />} />}
            {step !== 'estimate' && step !== 'review' && <PartEditor part={step} />}
            {step === 'mudProgram' && <MaximumCard />}
            {step !== 'review' && (
              <Actions>
                {previous && (
                  <Button kind="tint" large label="Previous" onPress={() => goTo(previous.value)} />
                )}
                <SubmitButton large label="Save and continue" savedLabel="Draft saved" />
              </Actions>
            )}
            <FollowPlan plan={plan} />
            <UnsavedGuard />
          </>
        );
      }}
    </Form>
  );
}

/** Shows a colleague's change to the draft, unless that would replace something being typed. */
function FollowPlan({ plan }: Pick<PlanWizardProps, 'plan'>): null {
  const form = useFormikContext<Values>();
  const { resetForm } = form;
  const isBehind = plan.version > form.values.version && !form.isSubmitting && !hasUnsavedInput(form);
  useEffect(() => {
    if (isBehind) resetForm({ values: toValues(plan) });
  }, [isBehind, plan, resetForm]);
  return null;
}
