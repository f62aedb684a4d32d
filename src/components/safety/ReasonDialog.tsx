import type { ReactElement } from 'react';
import * as yup from 'yup';
import { reasonSchema } from '@domain/safety/parts';
import { Button, type ButtonKind, Dialog, Form, SubmitButton, Text, TextField } from '@/components/ui';

const formSchema = yup.object({ reason: reasonSchema.required('Reason is required.') });

interface ReasonDialogProps {
  title: string;
  /** What will happen. */
  children: string;
  fieldLabel?: string;
  confirmLabel: string;
  kind?: ButtonKind;
  onConfirm: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function ReasonDialog(props: ReasonDialogProps): ReactElement {
  const { title, fieldLabel = 'Reason', confirmLabel, kind = 'danger', onClose } = props;

  async function confirm({ reason }: { reason: string }): Promise<void> {
    await props.onConfirm(reason.trim());
    onClose();
  }

  const actions = (
    <>
      <Button large kind="tint" label="Cancel" onPress={onClose} />
      <SubmitButton large kind={kind} label={confirmLabel} />
    </>
  );
  return (
    <Form initialValues={{ reason: '' }} validationSchema={formSchema} onSubmit={confirm}>
      <Dialog visible title={title} onDismiss={onClose} actions={actions}>
        <Text>{props.children}</Text>
        <TextField name="reason" label={fieldLabel} autoFocus multiline />
      </Dialog>
    </Form>
  );
}
