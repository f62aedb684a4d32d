import { type FormikErrors, type FormikHelpers, type FormikValues, getIn, setIn } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import type { DraftResult } from '@domain/drafts/reader';
import type { Problem } from '@domain/records/definition';
import { Form } from '@/components/ui';
import { RecordError } from '@/services/records/write';

interface DraftFormProps<Draft, Value> {
  initialValues: Draft;
  read: (draft: Draft) => DraftResult<Value>;
  onSave: (value: Value, helpers: FormikHelpers<Draft>) => Promise<unknown>;
  children: ReactNode;
}

/** A form whose text is read by a domain function. What the store then refuses shows at the field at fault. */
export function DraftForm<Draft extends FormikValues, Value>({
  initialValues,
  read,
  onSave,
  children,
}: DraftFormProps<Draft, Value>): ReactElement {
  async function submit(draft: Draft, helpers: FormikHelpers<Draft>): Promise<boolean> {
    try {
      await onSave(read(draft).value, helpers);
      return true;
    } catch (error) {
      const hasField = ({ field }: Problem): boolean =>
        field !== undefined && getIn(draft, field) !== undefined;
      if (!(error instanceof RecordError && error.problems.every(hasField))) throw error;
      helpers.setErrors(toErrors(error.problems));
      return false;
    }
  }

  return (
    <Form
      initialValues={initialValues}
      validate={(draft) => toErrors(read(draft).problems)}
      onSubmit={submit}
    >
      <>{children}</>
    </Form>
  );
}

/** A field shows the first of its problems. */
function toErrors<Draft>(problems: readonly Problem[]): FormikErrors<Draft> {
  return problems.reduceRight((errors, { field = '', message }) => setIn(errors, field, message), {});
}
