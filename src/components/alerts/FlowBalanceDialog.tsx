import { useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { FLOW_RULES } from '@domain/alerts/rules';
import type { DetectionStatus } from '@domain/alerts/status';
import { createDraftReader, orZero } from '@domain/drafts/reader';
import { countOf, formatNumber } from '@domain/numbers';
import { flowAdjustmentRequestSchema, type FlowAdjustmentRequest } from '@domain/protocol/alerts';
import { adjustmentIdOf } from '@domain/records/alerts';
import { findProblems } from '@domain/records/decide';
import {
  Button,
  Column,
  Dialog,
  Divider,
  Fact,
  FieldRow,
  Form,
  Notice,
  NumberField,
  SubmitButton,
  Text,
} from '@/components/ui';
import {
  acceptBaseline,
  adjustFlow,
  useDetection,
  useMayAcknowledge,
  useStandingAlerts,
} from '@/hooks/alerts';
import { useRecord } from '@/hooks/records';

type Values = Record<keyof FlowAdjustmentRequest, string>;

function readValues(values: Values): { request: FlowAdjustmentRequest; errors: Partial<Values> } {
  const { number, problems } = createDraftReader();
  const request = {
    auxFlowGpm: number('auxFlowGpm', orZero(values.auxFlowGpm)),
    meterZeroGpm: number('meterZeroGpm', orZero(values.meterZeroGpm)),
  };
  const found = [...findProblems(flowAdjustmentRequestSchema, request), ...problems];
  return { request, errors: Object.fromEntries(found.map(({ field, message }) => [field, message])) };
}

export function FlowBalanceDialog({
  wellId,
  onClose,
}: {
  wellId: string;
  onClose: () => void;
}): ReactElement | null {
  const { data: adjustment } = useRecord('flowAdjustment', adjustmentIdOf(wellId));
  const status = useDetection(wellId);
  const isOperator = useMayAcknowledge(wellId);
  if (adjustment === undefined) return null;

  async function save(values: Values): Promise<void> {
    await adjustFlow(wellId, readValues(values).request);
    onClose();
  }

  const initialValues = {
    auxFlowGpm: String(adjustment?.auxFlowGpm ?? 0),
    meterZeroGpm: String(adjustment?.meterZeroGpm ?? 0),
  };
  const actions = (
    <>
      <Button large kind="tint" label="Close" onPress={onClose} />
      {isOperator && <SubmitButton large label="Save adjustment" />}
    </>
  );
  return (
    <Form initialValues={initialValues} validate={(values) => readValues(values).errors} onSubmit={save}>
      <Dialog visible title="Flow balance" onDismiss={onClose} actions={actions}>
        <Column gap="xs">
          <Fact label="Unexplained gain, or loss" value={`${formatNumber(status?.balanceBbl, 1)} bbl`} />
          <Fact
            label={`Normal flow-back, from ${countOf(status?.stopCount ?? 0, 'pump stop')}`}
            value={status?.baselineBbl == null ? 'Not yet' : `${formatNumber(status.baselineBbl, 1)} bbl`}
          />
        </Column>
        {status?.proposedBbl != null && (
          <ProposedBaseline wellId={wellId} bbl={status.proposedBbl} isOperator={isOperator} />
        )}
        <Divider />
        {isOperator ? (
          <AdjustmentFields wellId={wellId} status={status} />
        ) : (
          <Text color="secondary">Only this well’s operators can adjust the balance.</Text>
        )}
      </Dialog>
    </Form>
  );
}

function AdjustmentFields({
  wellId,
  status,
}: {
  wellId: string;
  status: DetectionStatus | null;
}): ReactElement {
  const hasFlowAlert = useStandingAlerts().some(
    (alert) => alert.wellId === wellId && FLOW_RULES.includes(alert.rule),
  );
  const { setFieldValue } = useFormikContext();
  const netGpm = status?.netGpm ?? null;
  return (
    <>
      {hasFlowAlert && (
        <Notice tone="warning">While a flow alert stands, these can only be confirmed or set to 0.</Notice>
      )}
      <FieldRow>
        <NumberField name="auxFlowGpm" label="Auxiliary flow" unit="gpm" />
        <NumberField name="meterZeroGpm" label="Meter zero" unit="gpm" punctuation />
      </FieldRow>
      <Button
        kind="tint"
        label={`Zero at the present ${formatNumber(netGpm, 1)} gpm`}
        disabled={netGpm === null || hasFlowAlert}
        onPress={() => setFieldValue('meterZeroGpm', netGpm?.toFixed(1))}
      />
      <Text variant="caption">
        Auxiliary flow is a pump that the feed does not report. Zero the meters only on a well that you know
        is not flowing; the 10 gpm rule ignores the zero. Both are logged.
      </Text>
    </>
  );
}

function ProposedBaseline({
  wellId,
  bbl,
  isOperator,
}: {
  wellId: string;
  bbl: number;
  isOperator: boolean;
}): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => acceptBaseline(wellId) });
  const accept = { label: 'Accept as normal', busy: isPending, onPress: () => mutate() };
  return (
    <Notice tone="warning" action={isOperator ? accept : undefined}>
      {error?.message ??
        `Recent stops returned ${formatNumber(bbl, 1)} bbl. Accept that only if a flow check shows that the well is not flowing.`}
    </Notice>
  );
}
