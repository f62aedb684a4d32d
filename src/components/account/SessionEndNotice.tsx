import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { DAY_MS, formatInstant } from '@domain/dates';
import { extendSessionSchema, type ExtendSessionRequest } from '@domain/protocol/auth';
import { Actions, Button, Card, Form, Notice, SubmitButton } from '@/components/ui';
import { SESSION_END_KEY, useSessionEnd } from '@/hooks/session';
import { extendSession } from '@/services/auth';
import { PasswordField } from './fields';

/** A hitch on the rig. */
const WARNING_MS = 14 * DAY_MS;
/** Two days hold a shift of every member who is on the rig. */
const BANNER_MS = 2 * DAY_MS;

/** Warns that the session will end: at first on the Well List, and near the end in every screen's banner. */
export function SessionEndNotice({ isBanner = false }: { isBanner?: boolean }): ReactElement | null {
  const end = useSessionEnd(WARNING_MS);
  const isNear = useSessionEnd(BANNER_MS) !== null;
  const [isAsking, setAsking] = useState(false);
  if (!end || isNear !== isBanner) return null;
  if (isAsking) return <ExtendForm onClose={() => setAsking(false)} />;

  const needsPassword = end.needs === 'password';
  return (
    <Notice
      tone="warning"
      title={`You will be signed out on ${formatInstant(end.at)}`}
      action={needsPassword ? { label: 'Stay signed in', onPress: () => setAsking(true) } : undefined}
    >
      {`This tablet then sounds no alerts. ${needsPassword ? 'Enter your password' : 'Connect it to the server'} before that.`}
    </Notice>
  );
}

/** In the notice's place rather than in a dialog, so that an operator keeps the well in view. */
function ExtendForm({ onClose }: { onClose: () => void }): ReactElement {
  const client = useQueryClient();

  async function extend(request: ExtendSessionRequest): Promise<void> {
    await extendSession(request);
    await client.invalidateQueries({ queryKey: SESSION_END_KEY });
    onClose();
  }

  return (
    <Form initialValues={{ password: '' }} validationSchema={extendSessionSchema} onSubmit={extend}>
      <Card stripe="warning" title="Stay signed in for another 90 days">
        <PasswordField name="password" label="Password" />
        <Actions>
          <Button kind="tint" label="Not now" onPress={onClose} />
          <SubmitButton label="Confirm password" />
        </Actions>
      </Card>
    </Form>
  );
}
