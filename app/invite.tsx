import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import * as yup from 'yup';
import { parseLink } from '@domain/protocol/auth';
import { SignOutDialog } from '@/components/account/AccountDialogs';
import { EntryScreen } from '@/components/account/EntryScreen';
import { LinkForm, type Link } from '@/components/account/LinkForm';
import { Screen } from '@/components/frame';
import { Card, EmptyState, Form, SubmitButton, TextField } from '@/components/ui';
import { useSession, useSessionState } from '@/hooks/session';
import { getOwnServerUrl } from '@/services/device';

const RULES = yup.object({
  text: yup
    .string()
    .test('link', 'Paste the whole link, from "http" to its end.', (text = '') => !!parseLink(text)),
});

/** Opens an invite or a password reset. */
export default function InviteScreen(): ReactElement {
  const { status } = useSessionState();
  const { '#': code } = useLocalSearchParams<{ '#'?: string }>();
  const [pasted, setPasted] = useState<Link | null>(null);
  const ownServerUrl = getOwnServerUrl();
  const link = code && ownServerUrl ? { serverUrl: ownServerUrl, code } : pasted;

  if (status === 'signedIn') return code ? <AlreadySignedIn /> : <Redirect href="/" />;
  return (
    <EntryScreen>
      {link ? (
        <LinkForm {...link} />
      ) : (
        <Form
          initialValues={{ text: '' }}
          validationSchema={RULES}
          onSubmit={({ text }) => setPasted(parseLink(text))}
        >
          <Card hero title="Use an invite or reset link">
            <TextField
              name="text"
              label="Link"
              keyboardType="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <SubmitButton large label="Continue" />
          </Card>
        </Form>
      )}
    </EntryScreen>
  );
}

function AlreadySignedIn(): ReactElement {
  const { member } = useSession();
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Screen title="Invite or reset link">
      <EmptyState
        icon="account-switch-outline"
        message={`${member.displayName} is signed in here`}
        detail="Sign out, then use the link. It stays good until then."
        action={{ label: 'Sign out', onPress: () => setLeaving(true) }}
      />
      {isLeaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
