import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ROLE_LABELS, ROLE_SUMMARIES } from '@domain/permissions';
import { acceptInviteSchema, resetPasswordSchema } from '@domain/protocol/auth';
import {
  Badge,
  Card,
  ErrorState,
  Fact,
  Form,
  LoadingState,
  SubmitButton,
  Text,
  TextField,
} from '@/components/ui';
import { useLinkDetails } from '@/hooks/entry';
import { getFailureCode } from '@/services/api';
import { acceptInvite, resetPassword } from '@/services/auth';
import { createRepeatRule, NewPasswordFields } from './fields';

const repeat = createRepeatRule('password', 'password');
const INVITE_RULES = acceptInviteSchema.shape({ repeat });
const RESET_RULES = resetPasswordSchema.shape({ repeat });

export interface Link {
  serverUrl: string;
  code: string;
}

export function LinkForm({ serverUrl, code }: Link): ReactElement {
  const { data: link, error, refetch } = useLinkDetails(serverUrl, code);
  if (error) {
    // The server's own refusal would only come again.
    const onRetry = getFailureCode(error) === 'badCode' ? undefined : refetch;
    return <ErrorState title="This link cannot be used" error={error} onRetry={onRetry} />;
  }
  if (!link) return <LoadingState step="Checking the link" />;
  const isInvite = link.purpose === 'invite';

  async function submit({ displayName, password }: { displayName: string; password: string }): Promise<void> {
    if (isInvite) await acceptInvite(serverUrl, { code, displayName, password });
    else await resetPassword(serverUrl, { code, password });
    router.replace('/');
  }

  return (
    <Form
      initialValues={{ code, displayName: '', password: '', repeat: '' }}
      validationSchema={isInvite ? INVITE_RULES : RESET_RULES}
      onSubmit={submit}
    >
      <Card
        hero
        title={isInvite ? `Join ${link.organizationName}` : 'Set a new password'}
        aside={<Badge label={ROLE_LABELS[link.role]} />}
      >
        <Text color="secondary">
          {isInvite ? ROLE_SUMMARIES[link.role] : 'This signs you out on your other devices.'}
        </Text>
        <Fact label="Email" value={link.email} />
        <Fact label="Server" value={serverUrl} />
        {isInvite && (
          <TextField
            name="displayName"
            label="Your name"
            hint="Printed beside your signatures."
            autoComplete="name"
          />
        )}
        <NewPasswordFields />
        <SubmitButton large label={isInvite ? 'Accept invite' : 'Set password'} />
      </Card>
    </Form>
  );
}
