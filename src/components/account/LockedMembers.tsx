import { useState, type ReactElement } from 'react';
import * as yup from 'yup';
import { ROLE_LABELS } from '@domain/permissions';
import { pinSchema } from '@domain/pin';
import type { Grant } from '@domain/protocol/auth';
import { Button, Card, Dialog, Form, SubmitButton, Text } from '@/components/ui';
import { useLockedMembers } from '@/hooks/entry';
import { unlockSession } from '@/services/auth';
import { PinField } from './PinField';

const RULES = yup.object({ pin: pinSchema });

/** The members who can take this tablet over with their PIN, with or without a network. */
export function LockedMembers(): ReactElement | null {
  const { data: members = [], refetch } = useLockedMembers();
  const [chosen, setChosen] = useState<Grant['member'] | null>(null);

  function close(): void {
    setChosen(null);
    void refetch();
  }

  if (members.length === 0) return null;
  return (
    <Card hero title="Unlock with your PIN">
      <Text color="secondary">This works without a connection.</Text>
      {members.map((member) => (
        <Button
          key={member.id}
          large
          kind="slate"
          icon="account-key-outline"
          label={`${member.displayName} · ${ROLE_LABELS[member.role]}`}
          onPress={() => setChosen(member)}
        />
      ))}
      {chosen && (
        <Form
          initialValues={{ pin: '' }}
          validationSchema={RULES}
          onSubmit={({ pin }) => unlockSession(chosen.id, pin)}
        >
          <Dialog
            visible
            title={chosen.displayName}
            onDismiss={close}
            actions={<Button kind="tint" label="Cancel" onPress={close} />}
          >
            <PinField autoFocus />
            <SubmitButton large label="Unlock" />
          </Dialog>
        </Form>
      )}
    </Card>
  );
}
