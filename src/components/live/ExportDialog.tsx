import type { FormikErrors } from 'formik';
import { useState, type ReactElement } from 'react';
import type { TimeRange } from '@domain/chart/series';
import { DAY_MS, MINUTE_MS } from '@domain/dates';
import type { Well } from '@domain/records/wells';
import { DateTimeField, Form, FormDialog, Text } from '@/components/ui';
import { shareReadings } from '@/services/feed/export';

/** A tablet holds the whole file in memory to share it, and a week at one row a second is about 50 MB. */
const MAX_EXPORT_DAYS = 7;

interface Period {
  from: number | null;
  to: number | null;
}

interface ExportDialogProps {
  well: Well;
  range: TimeRange;
  onClose: () => void;
}

export function ExportDialog({ well, range, onClose }: ExportDialogProps): ReactElement {
  const [initialValues] = useState<Period>({
    from: Math.floor(range.from / MINUTE_MS) * MINUTE_MS,
    to: Math.ceil(range.to / MINUTE_MS) * MINUTE_MS,
  });

  async function share({ from, to }: Period): Promise<void> {
    if (from === null || to === null) return;
    await shareReadings(well, { from, to });
    onClose();
  }

  return (
    <Form initialValues={initialValues} validate={checkPeriod} onSubmit={share}>
      <FormDialog title="Export readings" submitLabel="Share CSV" onClose={onClose}>
        <Text color="secondary">Every row that the server holds for the period, with times in UTC.</Text>
        <DateTimeField name="from" label="From" />
        <DateTimeField name="to" label="To" />
      </FormDialog>
    </Form>
  );
}

function checkPeriod({ from, to }: Period): FormikErrors<Period> {
  if (from === null) return { from: 'Choose the start.' };
  if (to === null) return { to: 'Choose the end.' };
  if (to <= from) return { to: 'The end must be after the start.' };
  return to - from > MAX_EXPORT_DAYS * DAY_MS
    ? { to: `Export at most ${MAX_EXPORT_DAYS} days at a time.` }
    : {};
}
