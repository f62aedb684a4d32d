import { useState, type ReactElement } from 'react';
import * as yup from 'yup';
import { ROLE_LABELS } from '@domain/permissions';
import { pinSchema } from '@domain/pin';
import type { Grant } from '@domain/protocol/auth';
import { Button, Card, Form, FormDialog, Text } from '@/components/ui';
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
      <Text color="secondary">
        This tablet sounds no alerts until someone unlocks it. A PIN works without a connection.
      </Text>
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
          <FormDialog title={chosen.displayName} submitLabel="Unlock" onClose={close}>
            <PinField autoFocus />
          </FormDialog>
        </Form>
      )}
    </Card>
  );
}
