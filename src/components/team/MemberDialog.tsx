import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { formatInstant } from '@domain/dates';
import { ROLE_SUMMARIES } from '@domain/permissions';
import type { Device, IssuedLink, TeamMember } from '@domain/protocol/team';
import { Button, Chips, Column, ConfirmDialog, Dialog, Divider, Notice, Row, Text } from '@/components/ui';
import { useTeamChange } from '@/hooks/team';
import { describeFailure } from '@/services/api';
import { changeMember, issueReset, signOutDevice } from '@/services/team';
import { ROLE_OPTIONS } from './InviteDialog';

interface MemberDialogProps {
  member: TeamMember;
  devices: Device[];
  onReset: (link: IssuedLink) => void;
  onClose: () => void;
}

export function MemberDialog({ member, devices, onReset, onClose }: MemberDialogProps): ReactElement {
  const apply = useTeamChange();
  const [role, setRole] = useState(member.role);
  const [isDeactivating, setDeactivating] = useState(false);
  const {
    mutate: run,
    isPending,
    error,
  } = useMutation({ mutationFn: (work: () => Promise<void>) => apply(work()) });

  if (isDeactivating) {
    return (
      <ConfirmDialog
        visible
        title={`Deactivate ${member.displayName}?`}
        kind="danger"
        confirmLabel="Deactivate"
        onConfirm={() => apply(changeMember(member.id, { isActive: false })).then(onClose)}
        onDismiss={() => setDeactivating(false)}
      >
        They are signed out everywhere and their seat is freed. Their records and signatures stay. Work that
        their tablet has not sent waits there until you reactivate them.
      </ConfirmDialog>
    );
  }

  const saveRole = (): void => run(() => changeMember(member.id, { role }), { onSuccess: onClose });
  const actions = (
    <>
      <Button kind="tint" label="Close" onPress={onClose} />
      <Button label="Save role" disabled={role === member.role} busy={isPending} onPress={saveRole} />
    </>
  );
  return (
    <Dialog visible title={member.displayName} onDismiss={onClose} actions={actions}>
      <Text color="secondary">{member.email}</Text>
      {error && <Notice tone="critical">{describeFailure(error)}</Notice>}
      <Text variant="label">Role</Text>
      <Chips label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
      <Text variant="caption">{ROLE_SUMMARIES[role]}</Text>
      <Divider />
      <Text variant="label">Signed-in devices</Text>
      {devices.length === 0 && <Text color="secondary">None.</Text>}
      {devices.map((device) => (
        <Row key={device.id}>
          <Column grow gap="none">
            <Text>{device.isCurrent ? `${device.name} (this one)` : device.name}</Text>
            <Text variant="caption">{`Seen ${formatInstant(device.seenAt)} from ${device.address}`}</Text>
          </Column>
          {!device.isCurrent && (
            <Button
              kind="plain"
              label="Sign out"
              accessibilityLabel={`Sign out ${device.name}`}
              disabled={isPending}
              onPress={() => run(() => signOutDevice(device.id))}
            />
          )}
        </Row>
      ))}
      <Divider />
      {member.isActive ? (
        <Row wrap gap="sm">
          <Button
            kind="tint"
            label="Reset password"
            disabled={isPending}
            onPress={() => run(() => issueReset(member.id).then(onReset))}
          />
          <Button
            kind="danger"
            label="Deactivate"
            disabled={isPending}
            onPress={() => setDeactivating(true)}
          />
        </Row>
      ) : (
        <Button
          kind="slate"
          label="Reactivate"
          disabled={isPending}
          onPress={() => run(() => changeMember(member.id, { isActive: true }))}
        />
      )}
    </Dialog>
  );
}
