import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ROLE_LABELS, ROLE_SUMMARIES } from '@domain/permissions';
import { Badge, Button, Card, ConfirmDialog, Divider, Fact, Row, Text } from '@/components/ui';
import { useCan, useSession } from '@/hooks/session';
import { getServerUrl } from '@/services/api';
import { lockSession } from '@/services/auth';
import { PasswordDialog, PinDialog, SignOutDialog } from './AccountDialogs';

export function AccountSettings(): ReactElement {
  const { member, organization, hasPin } = useSession();
  const canManageTeam = useCan('manageTeam');
  const canReadAudit = useCan('readAudit');
  const [serverUrl] = useState(getServerUrl);
  const [dialog, setDialog] = useState<'password' | 'pin' | 'switch' | 'signOut' | null>(null);
  const close = (): void => setDialog(null);

  return (
    <Card title={member.displayName} aside={<Badge label={ROLE_LABELS[member.role]} />}>
      <Text color="secondary">{ROLE_SUMMARIES[member.role]}</Text>
      <Fact label="Email" value={member.email} />
      <Fact label="Organization" value={organization.name} />
      <Fact label="Server" value={serverUrl} />
      <Row wrap gap="sm">
        <Button
          kind="tint"
          icon="form-textbox-password"
          label="Change password"
          onPress={() => setDialog('password')}
        />
        <Button
          kind="tint"
          icon="dialpad"
          label={hasPin ? 'Change PIN' : 'Set a PIN'}
          onPress={() => setDialog('pin')}
        />
        {canManageTeam && (
          <Button
            kind="tint"
            icon="account-group-outline"
            label="Team and Plan"
            onPress={() => router.push('/team')}
          />
        )}
        {canReadAudit && (
          <Button kind="tint" icon="history" label="Audit trail" onPress={() => router.push('/audit')} />
        )}
      </Row>
      <Divider />
      {!hasPin && (
        <Text variant="caption">
          Sharing this tablet? Set a PIN, and shifts can change without a connection.
        </Text>
      )}
      <Row wrap gap="sm">
        <Button
          icon="account-switch-outline"
          label="Switch member"
          disabled={!hasPin}
          onPress={() => setDialog('switch')}
        />
        <Button kind="slate" icon="logout" label="Sign out" onPress={() => setDialog('signOut')} />
      </Row>

      {dialog === 'password' && <PasswordDialog onClose={close} />}
      {dialog === 'pin' && <PinDialog onClose={close} />}
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
      <ConfirmDialog
        visible={dialog === 'switch'}
        title="Switch member?"
        confirmLabel="Lock my session"
        onConfirm={lockSession}
        onDismiss={close}
      >
        This tablet sounds no alerts until the next member unlocks it. Your unsent changes wait for your
        return.
      </ConfirmDialog>
    </Card>
  );
}
