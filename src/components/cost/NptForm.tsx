import { type ReactElement, useState } from 'react';
import { formatDate } from '@domain/dates';
import { draftNptEvent, readNptDraft, toNptDraft } from '@domain/drafts/costs';
import { NPT_CATEGORY_LABELS, type NptEvent } from '@domain/records/costs';
import { DraftForm } from '@/components/drafts/DraftForm';
import { EditDialog } from '@/components/drafts/EditDialog';
import { toOptions } from '@/components/drafts/options';
import { UnsavedGuard } from '@/components/frame';
import {
  Card,
  DateField,
  FieldRow,
  NumberField,
  SelectField,
  SubmitButton,
  TextField,
} from '@/components/ui';
import { useRecordWriter } from '@/hooks/records';
import { createId } from '@/services/ids';
import type { TabProps } from './wording';

export function NewNptForm({ ledger }: TabProps): ReactElement {
  const { save } = useRecordWriter();
  const [firstDraft] = useState(() => draftNptEvent(ledger, createId()));
  return (
    <DraftForm
      initialValues={firstDraft}
      read={(draft) => readNptDraft(draft, ledger)}
      onSave={async (event, { resetForm }) => {
        await save('nptEvent', event);
        resetForm({ values: { ...draftNptEvent(ledger, createId()), date: event.date } });
      }}
    >
      <Card title="NPT event">
        <NptFields ledger={ledger} />
        <SubmitButton kind="slate" label="Save NPT event" />
      </Card>
      <UnsavedGuard />
    </DraftForm>
  );
}

export function EditNptDialog({
  ledger,
  event,
  onClose,
}: TabProps & { event: NptEvent; onClose: () => void }): ReactElement {
  const { save, remove } = useRecordWriter();
  return (
    <DraftForm
      initialValues={toNptDraft(event, ledger)}
      read={(draft) => readNptDraft(draft, ledger)}
      onSave={(edited) => save('nptEvent', { ...event, ...edited }).then(onClose)}
    >
      <EditDialog
        subject={`NPT event of ${formatDate(event.date)}`}
        onDelete={() => remove('nptEvent', event.id)}
        onClose={onClose}
      >
        <NptFields ledger={ledger} />
      </EditDialog>
    </DraftForm>
  );
}

function NptFields({ ledger }: TabProps): ReactElement {
  return (
    <>
      <FieldRow>
        <DateField name="date" label="NPT date" />
        <SelectField name="category" label="Category" options={toOptions(NPT_CATEGORY_LABELS)} />
      </FieldRow>
      <FieldRow minWidth={140}>
        <NumberField name="hours" label="Hours" unit="h" />
        <NumberField name="cost" label="NPT cost" unit={ledger.well.currency} placeholder="0" />
      </FieldRow>
      <TextField
        name="description"
        label="Description"
        multiline
        hint="NPT cost is part of the daily amounts, not added to them."
      />
    </>
  );
}
