import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { signInSchema } from '@domain/protocol/auth';
import { EntryScreen } from '@/components/account/EntryScreen';
import {
  EmailField,
  PasswordField,
  readServerField,
  ServerField,
  serverRule,
} from '@/components/account/fields';
import { LockedMembers } from '@/components/account/LockedMembers';
import { Button, Card, Form, Notice, Row, SubmitButton, Text } from '@/components/ui';
import { useKnownServerUrl, useServerStatus } from '@/hooks/entry';
import { useSessionState } from '@/hooks/session';
import { signIn } from '@/services/auth';

const RULES = signInSchema.shape({ server: serverRule });

export default function SignInScreen(): ReactElement {
  const state = useSessionState();
  return state.status === 'signedOut' ? <SignIn notice={state.notice} /> : <Redirect href="/" />;
}

function SignIn({ notice }: { notice: string | null }): ReactElement {
  const { data: serverUrl, isPending } = useKnownServerUrl();
  const { data: status } = useServerStatus();
  const openSetup = (): void => router.push('/setup');

  return (
    <EntryScreen isFirst>
      {notice !== null && <Notice tone="warning">{notice}</Notice>}
      {status?.needsSetup && (
        <Notice tone="info" action={{ label: 'Set up', onPress: openSetup }}>
          This server is new. Create your organization with the code that it printed.
        </Notice>
      )}
      <LockedMembers />
      {!isPending && (
        <Form
          initialValues={{ server: serverUrl ?? '', email: '', password: '' }}
          validationSchema={RULES}
          onSubmit={({ server, ...request }) => signIn(readServerField(server), request)}
        >
          <Card hero title="Welcome">
            <Text color="secondary">Use the account that your organization gave you.</Text>
            <ServerField />
            <EmailField />
            <PasswordField name="password" label="Password" />
            <SubmitButton large label="Sign in" />
            <Text variant="caption">Forgot your password? An admin can give you a reset link.</Text>
          </Card>
        </Form>
      )}
      {status?.simulated && (
        <Notice tone="info">
          Demo with a simulated rig. Sign in as mpdoperator@demo.test, admin@demo.test or another account that
          the demo printed, with its password.
        </Notice>
      )}
      <Row wrap justify="center" gap="none">
        <Button kind="plain" label="I have a link" onPress={() => router.push('/invite')} />
        <Button kind="plain" label="Set up an organization" onPress={openSetup} />
      </Row>
    </EntryScreen>
  );
}
