import { useState, type ReactElement } from 'react';
import { ROLE_LABELS, ROLE_SUMMARIES, ROLES } from '@domain/permissions';
import { inviteSchema, type InviteRequest, type IssuedLink } from '@domain/protocol/team';
import { EmailField } from '@/components/account/fields';
import { ChipsField, Form, FormDialog, Notice } from '@/components/ui';
import { useTeamChange } from '@/hooks/team';
import { describeFailure, getFailureCode } from '@/services/api';
import { inviteMember } from '@/services/team';

export const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

export const BLANK_INVITE: InviteRequest = { email: '', role: 'crew' };

interface InviteDialogProps {
  draft: InviteRequest;
  onInvited: (link: IssuedLink) => void;
  /** Gets what was typed, to be offered again after the upgrade. */
  onUpgrade: (draft: InviteRequest) => void;
  onClose: () => void;
}

export function InviteDialog({ draft, onInvited, onUpgrade, onClose }: InviteDialogProps): ReactElement {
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
    <Form initialValues={draft} validationSchema={inviteSchema} onSubmit={invite}>
      {({ values }) => (
        <FormDialog title="Invite a member" submitLabel="Create invite" onClose={onClose}>
          <EmailField isOwn={false} />
          <ChipsField name="role" label="Role" options={ROLE_OPTIONS} hint={ROLE_SUMMARIES[values.role]} />
          {seatRefusal !== null && (
            <Notice tone="warning" action={{ label: 'Upgrade', onPress: () => onUpgrade(values) }}>
              {seatRefusal}
            </Notice>
          )}
        </FormDialog>
      )}
    </Form>
  );
}
