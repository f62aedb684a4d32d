import { type ReactElement, useState } from 'react';
import { dateIn } from '@domain/dates';
import { draftIncident, readIncidentDraft, toIncidentDraft } from '@domain/drafts/incidents';
import type { Incident } from '@domain/records/incidents';
import type { Well } from '@domain/records/wells';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { DraftForm } from '@/components/drafts/DraftForm';
import { goBack, Screen, UnsavedGuard } from '@/components/frame';
import { Card, ChipsField, Notice, SubmitButton } from '@/components/ui';
import { useRecordWriter } from '@/hooks/records';
import { useSafetyClock } from '@/hooks/safety';
import { useCan, useReadOnly } from '@/hooks/session';
import { createId } from '@/services/ids';
import { IncidentFields } from './IncidentFields';

const STATUSES = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

/** The whole screen, for a new incident or a saved one. */
export function IncidentForm({ well, incident }: { well: Well; incident: Incident | null }): ReactElement {
  const { save } = useRecordWriter();
  const isReadOnly = useReadOnly();
  const canClose = useCan('readAllIncidents');
  const today = dateIn(useSafetyClock(), well.timeZone);
  const [draft] = useState(() =>
    incident ? toIncidentDraft(incident) : draftIncident({ id: createId(), wellId: well.id, date: today }),
  );
  const isLocked = incident?.status === 'closed' && !canClose;
  const disabled = isLocked || isReadOnly;
  const list = `/wells/${well.id}/safety` as const;

  return (
    <DraftForm
      initialValues={draft}
      read={readIncidentDraft}
      onSave={(edited) => save('incident', { ...incident, ...edited }).then(() => goBack(list))}
    >
      <Screen
        narrow
        title={incident ? 'Incident' : 'New incident'}
        subtitle={well.name}
        back={list}
        footer={!disabled && <SubmitButton label="Save incident" />}
      >
        <ReadOnlyNotice />
        {isLocked && <Notice>This incident is closed. An HSE officer or an admin can reopen it.</Notice>}
        <IncidentFields
          today={today}
          disabled={disabled}
          isLogLocked={!!incident?.oshaRecordable && !canClose}
        />
        {incident && canClose && (
          <Card>
            <ChipsField
              name="status"
              label="Status"
              options={STATUSES}
              disabled={disabled}
              hint="Its reporter cannot change a closed incident."
            />
          </Card>
        )}
        <UnsavedGuard />
      </Screen>
    </DraftForm>
  );
}
