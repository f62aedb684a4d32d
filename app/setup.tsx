import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { setupSchema } from '@domain/protocol/auth';
import { EntryScreen } from '@/components/account/EntryScreen';
import {
  createRepeatRule,
  EmailField,
  NewPasswordFields,
  readServerField,
  ServerField,
  serverRule,
} from '@/components/account/fields';
import { Card, Form, SubmitButton, Text, TextField } from '@/components/ui';
import { useKnownServerUrl } from '@/hooks/entry';
import { useSessionState } from '@/hooks/session';
import { setUpOrganization } from '@/services/auth';

const RULES = setupSchema.shape({ server: serverRule, repeat: createRepeatRule('password', 'password') });
const BLANK = { code: '', organizationName: '', displayName: '', email: '', password: '', repeat: '' };

export default function SetupScreen(): ReactElement {
  const { status } = useSessionState();
  const { data: serverUrl, isPending } = useKnownServerUrl();
  if (status === 'signedIn') return <Redirect href="/" />;

  return (
    <EntryScreen>
      {!isPending && (
        <Form
          initialValues={{ ...BLANK, server: serverUrl ?? '' }}
          validationSchema={RULES}
          onSubmit={({ server, repeat, ...request }) => setUpOrganization(readServerField(server), request)}
        >
          <Card hero title="Set up an organization">
            <Text color="secondary">You become its first admin, and can then invite the team.</Text>
            <ServerField />
            <TextField
              name="code"
              label="Setup code"
              hint='Printed by "drillops serve" at its first start, or by "drillops add-organization".'
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
            />
            <TextField name="organizationName" label="Organization name" autoComplete="organization" />
            <TextField name="displayName" label="Your name" autoComplete="name" />
            <EmailField />
            <NewPasswordFields />
            <SubmitButton large label="Create organization" />
          </Card>
        </Form>
      )}
    </EntryScreen>
  );
}
