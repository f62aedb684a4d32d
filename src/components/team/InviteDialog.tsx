import { useState, type ReactElement } from 'react';
import { ROLE_LABELS, ROLE_SUMMARIES, ROLES } from '@domain/permissions';
import { inviteSchema, type InviteRequest, type IssuedLink } from '@domain/protocol/team';
import { EmailField } from '@/components/account/fields';
import { Button, ChipsField, Dialog, Form, Notice, SubmitButton } from '@/components/ui';
import { useTeamChange } from '@/hooks/team';
import { describeFailure, getFailureCode } from '@/services/api';
import { inviteMember } from '@/services/team';

export const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const BLANK: InviteRequest = { email: '', role: 'crew' };

interface InviteDialogProps {
  onInvited: (link: IssuedLink) => void;
  onUpgrade: () => void;
  onClose: () => void;
}

export function InviteDialog({ onInvited, onUpgrade, onClose }: InviteDialogProps): ReactElement {
  const apply = useTeamChange();
  const [seatRefusal, setSeatRefusal] = useState<string | null>(null);

  async function invite(request: InviteRequest): Promise<false> {
    setSeatRefusal(null);
    try {
      onInvited(await apply(inviteMember(request)));
    } catch (error) {
      if (getFailureCode(error) !== 'seatLimit') throw error;
      setSeatRefusal(describeFailure(error));
    }
    return false;
  }

  return (
    <Form initialValues={BLANK} validationSchema={inviteSchema} onSubmit={invite}>
      {({ values }) => (
        <Dialog
          visible
          title="Invite a member"
          onDismiss={onClose}
          actions={<Button kind="tint" label="Cancel" onPress={onClose} />}
        >
          <EmailField isOwn={false} />
          <ChipsField name="role" label="Role" options={ROLE_OPTIONS} hint={ROLE_SUMMARIES[values.role]} />
          {seatRefusal !== null && (
            <Notice tone="warning" action={{ label: 'Upgrade', onPress: onUpgrade }}>
              {seatRefusal}
            </Notice>
          )}
          <SubmitButton label="Create invite" />
        </Dialog>
      )}
    </Form>
  );
}
