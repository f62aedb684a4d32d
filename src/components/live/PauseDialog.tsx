import type { ReactElement } from 'react';
import * as yup from 'yup';
import { HOUR_MS, MINUTE_MS } from '@domain/dates';
import * as field from '@domain/records/fields';
import { ChipsField, Form, FormDialog, Notice, TextField } from '@/components/ui';
import { usePauseWriter } from '@/hooks/monitoring';

const LENGTHS = [
  { value: 15 * MINUTE_MS, label: '15 min' },
  { value: HOUR_MS, label: '1 h' },
  { value: 4 * HOUR_MS, label: '4 h' },
  { value: 12 * HOUR_MS, label: '12 h' },
];

const formSchema = yup.object({ reason: field.name('Reason').required('Reason is required.') });

export function PauseDialog({ wellId, onClose }: { wellId: string; onClose: () => void }): ReactElement {
  const pauseFor = usePauseWriter(wellId);

  async function pause({ lengthMs, reason }: { lengthMs: number; reason: string }): Promise<void> {
    await pauseFor(lengthMs, reason.trim());
    onClose();
  }

  return (
    <Form
      initialValues={{ lengthMs: 15 * MINUTE_MS, reason: '' }}
      validationSchema={formSchema}
      onSubmit={pause}
    >
      <FormDialog title="Pause monitoring" submitLabel="Pause" onClose={onClose}>
        <Notice tone="warning">
          While paused, this well raises no alerts on any tablet and its choke panel is disabled. The pause is
          logged.
        </Notice>
        <ChipsField name="lengthMs" label="For" options={LENGTHS} />
        <TextField name="reason" label="Reason" />
      </FormDialog>
    </Form>
  );
}
