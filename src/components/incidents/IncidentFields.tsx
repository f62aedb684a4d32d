import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import type { PlainDate } from '@domain/dates';
import { readIncidentDraft, type IncidentDraft } from '@domain/drafts/incidents';
import { listMissingFields, mayNeedReporting } from '@domain/osha/log';
import {
  CASE_OUTCOME_LABELS,
  CASE_TYPE_LABELS,
  INCIDENT_SEVERITY_LABELS,
  INCIDENT_TYPE_LABELS,
} from '@domain/records/incidents';
import { toOptions } from '@/components/drafts/options';
import {
  Card,
  ChipsField,
  DateField,
  FieldRow,
  Notice,
  NumberField,
  SwitchField,
  Text,
  TextField,
} from '@/components/ui';

interface IncidentFieldsProps {
  /** At the well. */
  today: PlainDate;
  disabled: boolean;
  /** The case is in the OSHA log, where this member may no longer change it. */
  isLogLocked: boolean;
}

export function IncidentFields({ today, disabled, isLogLocked }: IncidentFieldsProps): ReactElement {
  const { values } = useFormikContext<IncidentDraft>();
  return (
    <>
      <Card title="What happened">
        <DateField name="date" label="Date" disabled={disabled} />
        {values.date > today && (
          <Notice tone="warning">
            This date is in the future. The date decides which year’s log holds the case.
          </Notice>
        )}
        <ChipsField name="type" label="Type" options={toOptions(INCIDENT_TYPE_LABELS)} disabled={disabled} />
        <ChipsField
          name="severity"
          label="Severity"
          options={toOptions(INCIDENT_SEVERITY_LABELS)}
          disabled={disabled}
          hint="Severe includes an in-patient admission, an amputation or the loss of an eye."
        />
        {mayNeedReporting(readIncidentDraft(values).value) && (
          <Notice tone="critical" title="OSHA reporting deadlines">
            Report a death within 8 hours, and an in-patient admission, amputation or loss of an eye within 24
            hours, on 1-800-321-6742. Saving this record notifies nobody.
          </Notice>
        )}
        <TextField name="description" label="Description" multiline disabled={disabled} />
        <TextField
          name="injuredRole"
          label="Injured person's role"
          hint="Such as floorhand. Leave it empty if nobody was hurt."
          disabled={disabled}
        />
        <SwitchField
          name="oshaRecordable"
          label="OSHA recordable"
          hint={
            isLogLocked
              ? 'Only an HSE officer or an admin can now change this or Form 300.'
              : 'Puts the case in the OSHA log.'
          }
          disabled={disabled || isLogLocked}
        />
      </Card>
      {values.oshaRecordable && <Form300Fields disabled={disabled || isLogLocked} />}
    </>
  );
}

function Form300Fields({ disabled }: { disabled: boolean }): ReactElement {
  const { values } = useFormikContext<IncidentDraft>();
  const missing = listMissingFields(readIncidentDraft(values).value);
  return (
    <Card title="Form 300">
      <Text color="secondary">
        {missing.length === 0
          ? 'This entry is complete.'
          : `It can be finished after saving, by an HSE officer or an admin. The log still needs: ${missing.join(', ')}.`}
      </Text>
      <SwitchField
        name="form300.isPrivacyCase"
        label="Privacy case"
        hint="The name is not kept here. Keep it on your confidential list."
        disabled={disabled}
      />
      <FieldRow minWidth={220}>
        {!values.form300.isPrivacyCase && (
          <TextField name="form300.employeeName" label="Employee's name" disabled={disabled} />
        )}
        <TextField name="form300.location" label="Where it happened" disabled={disabled} />
      </FieldRow>
      <ChipsField
        name="form300.outcome"
        label="Most serious outcome"
        options={toOptions(CASE_OUTCOME_LABELS)}
        disabled={disabled}
      />
      <FieldRow>
        <NumberField
          name="form300.daysAway"
          label="Days away"
          placeholder="0"
          hint="Calendar days after the day of injury."
          disabled={disabled}
        />
        <NumberField
          name="form300.daysRestricted"
          label="Days restricted"
          placeholder="0"
          disabled={disabled}
        />
      </FieldRow>
      <ChipsField
        name="form300.caseType"
        label="Injury or illness"
        options={toOptions(CASE_TYPE_LABELS)}
        disabled={disabled}
      />
    </Card>
  );
}
