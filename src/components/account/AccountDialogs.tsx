import { useState, type ReactElement } from 'react';
import * as yup from 'yup';
import { pinSchema, PIN_TRIES } from '@domain/pin';
import { changePasswordSchema } from '@domain/protocol/auth';
import { ConfirmDialog, Dialog, Form, FormDialog, Notice, Text } from '@/components/ui';
import { useSession } from '@/hooks/session';
import { useSyncStatus } from '@/hooks/sync';
import { changePassword, confirmPin, setPin, signOut } from '@/services/auth';
import { createRepeatRule, NewPasswordFields, PasswordField } from './fields';
import { PinField } from './PinField';

const PASSWORD_RULES = changePasswordSchema.shape({ repeat: createRepeatRule('password', 'password') });
const FIRST_PIN_RULES = yup.object({ pin: pinSchema, repeat: createRepeatRule('pin', 'PIN') });
const NEXT_PIN_RULES = FIRST_PIN_RULES.shape({ current: pinSchema });

interface Closable {
  onClose: () => void;
}

export function PasswordDialog({ onClose }: Closable): ReactElement {
  const [isChanged, setChanged] = useState(false);

  if (isChanged) {
    return (
      <Dialog visible title="Password changed" onDismiss={onClose}>
        Your other devices have been signed out.
      </Dialog>
    );
  }
  return (
    <Form
      initialValues={{ currentPassword: '', password: '', repeat: '' }}
      validationSchema={PASSWORD_RULES}
      onSubmit={async ({ currentPassword, password }) => {
        await changePassword({ currentPassword, password });
        setChanged(true);
      }}
    >
      <FormDialog title="Change password" submitLabel="Save password" onClose={onClose}>
        <PasswordField name="currentPassword" label="Current password" />
        <NewPasswordFields label="New password" />
      </FormDialog>
    </Form>
  );
}

export function PinDialog({ onClose }: Closable): ReactElement {
  const { hasPin } = useSession();
  return (
    <Form
      initialValues={{ current: '', pin: '', repeat: '' }}
      validationSchema={hasPin ? NEXT_PIN_RULES : FIRST_PIN_RULES}
      onSubmit={async ({ current, pin }) => {
        if (hasPin) await confirmPin(current);
        await setPin(pin);
        onClose();
      }}
    >
      <FormDialog title={hasPin ? 'Change PIN' : 'Set a PIN'} submitLabel="Save PIN" onClose={onClose}>
        <Text color="secondary">
          {`It unlocks your session on this tablet only, offline too. After ${PIN_TRIES} wrong tries you need your password and the server.`}
        </Text>
        {hasPin && <PinField name="current" label="Current PIN" />}
        <PinField label="New PIN" hint="4 to 8 digits." />
        <PinField name="repeat" label="Repeat PIN" />
      </FormDialog>
    </Form>
  );
}

export function SignOutDialog({ onClose }: Closable): ReactElement {
  const { hasPin } = useSession();
  const { waiting } = useSyncStatus();
  return (
    <ConfirmDialog
      visible
      title="Sign out?"
      kind="danger"
      confirmLabel="Sign out"
      onConfirm={signOut}
      onDismiss={onClose}
    >
      <Text>
        {`This tablet stops sounding alerts until someone signs in. Signing in again needs the server${hasPin ? ', and your PIN is removed. For a change of shift, use "Switch member" instead' : ''}.`}
      </Text>
      {waiting > 0 && (
        <Notice tone="warning">
          {`Not sent yet: ${waiting} of your changes. They stay on this tablet, and are sent when you next sign in here.`}
        </Notice>
      )}
    </ConfirmDialog>
  );
}
