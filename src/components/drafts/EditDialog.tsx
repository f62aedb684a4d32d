import { useFormikContext } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button, ConfirmDialog, Dialog, SubmitButton } from '@/components/ui';

interface EditDialogProps {
  /** Such as "report of 6 Jan 2027". */
  subject: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** Edits one saved record, inside its form. It asks before deleting and before dropping changes. */
export function EditDialog({ subject, onDelete, onClose, children }: EditDialogProps): ReactElement {
  const { dirty } = useFormikContext();
  const [question, setQuestion] = useState<'delete' | 'discard' | null>(null);
  const close = dirty ? () => setQuestion('discard') : onClose;
  const confirmation = { kind: 'danger', onDismiss: () => setQuestion(null) } as const;

  const actions = (
    <>
      <Button kind="plain" icon="delete-outline" label="Delete" onPress={() => setQuestion('delete')} />
      <Button kind="tint" label="Cancel" onPress={close} />
      <SubmitButton label="Save changes" />
    </>
  );
  return (
    <>
      <Dialog
        wide
        visible={question === null}
        title={`Edit the ${subject}`}
        onDismiss={close}
        actions={actions}
      >
        {children}
      </Dialog>
      <ConfirmDialog
        {...confirmation}
        visible={question === 'delete'}
        title={`Delete the ${subject}?`}
        confirmLabel="Delete"
        onConfirm={() => onDelete().then(onClose)}
      >
        It is taken out of the totals on every tablet. This cannot be undone.
      </ConfirmDialog>
      <ConfirmDialog
        {...confirmation}
        visible={question === 'discard'}
        title="Discard your changes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
      >
        What you changed here has not been saved.
      </ConfirmDialog>
    </>
  );
}
