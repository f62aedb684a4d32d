import { useFormikContext } from 'formik';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { findDefaultSection } from '@domain/costs/breakdown';
import { computeDailyTotal, computeFootageFt } from '@domain/costs/totals';
import { formatDate } from '@domain/dates';
import {
  draftNextReport,
  NO_SECTION,
  readReportDraft,
  SECTION_BY_DEPTH,
  toReportDraft,
  type ReportDraft,
} from '@domain/drafts/costs';
import { formatNumber } from '@domain/numbers';
import type { DailyCost } from '@domain/records/costs';
import { CategoryFields } from '@/components/drafts/CategoryFields';
import { DraftForm } from '@/components/drafts/DraftForm';
import { EditDialog } from '@/components/drafts/EditDialog';
import { UnsavedGuard } from '@/components/frame';
import {
  Card,
  Column,
  DateField,
  FieldRow,
  NumberField,
  Row,
  SelectField,
  SubmitButton,
  Text,
  useLayout,
} from '@/components/ui';
import { useRecordWriter } from '@/hooks/records';
import { useSession } from '@/hooks/session';
import { createId } from '@/services/ids';
import { formatsFor, type TabProps } from './wording';

export function NewReportForm({ ledger }: TabProps): ReactElement {
  const { save } = useRecordWriter();
  const { memberId } = useSession().actor;
  const [firstDraft] = useState(() => draftNextReport(ledger, createId()));
  return (
    <DraftForm
      initialValues={firstDraft}
      read={(draft) => readReportDraft(draft, ledger, memberId)}
      onSave={async (report, { resetForm }) => {
        await save('dailyCost', report);
        resetForm({
          values: draftNextReport({ ...ledger, reports: [...ledger.reports, report] }, createId()),
        });
      }}
    >
      <Card title="Daily report">
        <ReportFields ledger={ledger} />
        <SubmitButton label="Save report" />
      </Card>
      <FollowLatestReport ledger={ledger} />
      <UnsavedGuard />
    </DraftForm>
  );
}

export function EditReportDialog({
  ledger,
  report,
  onClose,
}: TabProps & { report: DailyCost; onClose: () => void }): ReactElement {
  const { save, remove } = useRecordWriter();
  return (
    <DraftForm
      initialValues={toReportDraft(report, ledger)}
      read={(draft) => readReportDraft(draft, ledger, report.enteredBy)}
      onSave={(edited) => save('dailyCost', { ...report, ...edited }).then(onClose)}
    >
      <EditDialog
        subject={`report of ${formatDate(report.date)}`}
        onDelete={() => remove('dailyCost', report.id)}
        onClose={onClose}
      >
        <ReportFields ledger={ledger} />
      </EditDialog>
    </DraftForm>
  );
}

/** Until something is typed, the next date and depth follow reports that arrive or are deleted. */
function FollowLatestReport({ ledger }: TabProps): null {
  const { dirty, values, status, resetForm } = useFormikContext<ReportDraft>();
  const { date, depthStartFt } = draftNextReport(ledger, values.id);
  const follow = useEffectEvent(() => {
    const isBehind = values.date !== date || values.depthStartFt !== depthStartFt;
    if (isBehind && !dirty) resetForm({ values: { ...values, date, depthStartFt }, status });
  });
  useEffect(() => follow(), [date, depthStartFt]);
  return null;
}

function ReportFields({ ledger }: TabProps): ReactElement {
  const { compact } = useLayout();
  const { values } = useFormikContext<ReportDraft>();
  const { memberId } = useSession().actor;
  const { value: report, problems } = readReportDraft(values, ledger, memberId);
  const isWhole = (prefix: string): boolean => !problems.some(({ field }) => field?.startsWith(prefix));
  const footageFt = computeFootageFt(report);
  const byDepth = findDefaultSection(
    ledger.sections,
    report.depthStartFt,
    Math.max(report.depthStartFt, report.depthEndFt),
  );

  return (
    <>
      <FieldRow minWidth={140}>
        <DateField name="date" label="Report date" style={compact && { flexBasis: '100%' }} />
        <NumberField name="depthStartFt" label="Depth in" unit="ft" />
        <NumberField name="depthEndFt" label="Depth out" unit="ft" />
      </FieldRow>
      {ledger.sections.length > 0 && (
        <SelectField
          name="sectionId"
          label="Hole section"
          options={[
            { value: SECTION_BY_DEPTH, label: `By depth: ${byDepth?.name ?? 'Unassigned'}` },
            ...ledger.sections.map(({ id, name }) => ({ value: id, label: name })),
            { value: NO_SECTION, label: 'Unassigned' },
          ]}
        />
      )}
      <CategoryFields name="amounts" currency={ledger.well.currency} />
      <Row wrap justify="space-between">
        <Column gap="none">
          <Text variant="label">Footage</Text>
          <Text variant="value">{`${formatNumber(isWhole('depth') && footageFt >= 0 ? footageFt : null)} ft`}</Text>
        </Column>
        <Column gap="none">
          <Text variant="label" align="right">
            Daily total
          </Text>
          <Text variant="value" align="right" testID="daily-total">
            {formatsFor(ledger).money(isWhole('amounts') ? computeDailyTotal(report) : null)}
          </Text>
        </Column>
      </Row>
    </>
  );
}
