import { type FormikErrors, setIn } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { type Body, KINDS } from '@domain/safety/body';
import { blankRow, findDraftProblems, tidyBody } from '@domain/safety/draft';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { Restricted } from '@/components/account/Restricted';
import { Screen, UnsavedGuard } from '@/components/frame';
import { Form, SubmitButton } from '@/components/ui';
import { useMemberName } from '@/hooks/session';
import { DocumentForm } from './DocumentForm';

interface DocumentEditorProps {
  wellId: string;
  body: Body;
  isNew: boolean;
  submitLabel: string;
  onSubmit: (body: Body) => Promise<unknown>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function DocumentEditor({
  wellId,
  body,
  isNew,
  submitLabel,
  onSubmit,
  children,
}: DocumentEditorProps): ReactElement {
  const nameOf = useMemberName();
  const { noun, writtenBy } = KINDS[body.kind];
  const initial = {
    ...body,
    hazards: body.hazards.length > 0 ? body.hazards : [blankRow(body.kind)],
  } as Body;

  function submit(draft: Body): Promise<unknown> {
    const approver = draft.kind === 'permit' && { approverName: nameOf(draft.approverId) };
    return onSubmit(tidyBody({ ...draft, ...approver }));
  }

  return (
    <Restricted permission={writtenBy}>
      <Form initialValues={initial} validate={validate} onSubmit={submit}>
        <Screen
          narrow
          title={`${isNew ? 'New' : 'Edit'} ${noun}`}
          back={`/wells/${wellId}/safety`}
          footer={<SubmitButton large label={submitLabel} />}
        >
          <UnsavedGuard />
          <ReadOnlyNotice />
          {children}
          <DocumentForm isNew={isNew} />
        </Screen>
      </Form>
    </Restricted>
  );
}

function validate(draft: Body): FormikErrors<Body> {
  return findDraftProblems(draft).reduce(
    (errors, { field = 'topic', message }) => setIn(errors, field, message),
    {},
  );
}
