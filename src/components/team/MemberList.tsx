import { useState, type ReactElement } from 'react';
import { formatInstant } from '@domain/dates';
import { ROLE_LABELS } from '@domain/permissions';
import type { PendingInvite, TeamMember } from '@domain/protocol/team';
import {
  Badge,
  Button,
  Card,
  Column,
  ConfirmDialog,
  Icon,
  Input,
  Row,
  SectionLabel,
  Text,
  useLayout,
} from '@/components/ui';
import { useSession } from '@/hooks/session';
import { useTeamChange } from '@/hooks/team';
import { cancelInvite } from '@/services/team';

/** This many are drawn at first. A longer list gains a search. */
const PAGE_MEMBERS = 25;

export function MemberList({
  members,
  onChoose,
}: {
  members: TeamMember[];
  onChoose: (memberId: string) => void;
}): ReactElement {
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE_MEMBERS);
  const wanted = search.trim().toLowerCase();
  const found = members.filter(({ displayName, email, role }) =>
    `${displayName} ${email} ${ROLE_LABELS[role]}`.toLowerCase().includes(wanted),
  );

  return (
    <>
      {members.length > PAGE_MEMBERS && (
        <Input
          label="Find a member"
          placeholder="Name, email or role"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.slice(0, shown).map((member) => (
        <MemberCard key={member.id} member={member} onPress={() => onChoose(member.id)} />
      ))}
      {found.length === 0 && <Text color="secondary">No member matches. Try part of a name.</Text>}
      {found.length > shown && (
        <Button
          kind="plain"
          label={`Show more (${found.length - shown} left)`}
          onPress={() => setShown(shown + PAGE_MEMBERS)}
        />
      )}
    </>
  );
}

function MemberCard({ member, onPress }: { member: TeamMember; onPress: () => void }): ReactElement {
  const { actor } = useSession();
  const { compact } = useLayout();
  const standing = member.isActive ? ROLE_LABELS[member.role] : 'Deactivated';
  const badge = <Badge label={standing} tone={member.isActive ? 'info' : 'neutral'} />;
  return (
    <Card onPress={onPress} accessibilityLabel={`${member.displayName}, ${member.email}, ${standing}`}>
      <Row>
        <Column grow gap="xs">
          <Text variant="strong" color={member.isActive ? 'text' : 'secondary'}>
            {member.id === actor.memberId ? `${member.displayName} (you)` : member.displayName}
          </Text>
          <Text variant="caption">{member.email}</Text>
          {compact && badge}
        </Column>
        {!compact && badge}
        <Icon name="chevron-right" color="secondary" />
      </Row>
    </Card>
  );
}

export function PendingInvites({ invites }: { invites: PendingInvite[] }): ReactElement | null {
  const apply = useTeamChange();
  const [chosen, setChosen] = useState<PendingInvite | null>(null);
  if (invites.length === 0 && !chosen) return null;

  return (
    <>
      <SectionLabel>Pending invites</SectionLabel>
      {invites.map((invite) => (
        <Card key={invite.id}>
          <Row>
            <Column grow gap="xs">
              <Text variant="strong">{invite.email}</Text>
              <Text variant="caption">{`${ROLE_LABELS[invite.role]} · expires ${formatInstant(invite.expiresAt)}`}</Text>
            </Column>
            <Button
              kind="plain"
              label="Cancel"
              accessibilityLabel={`Cancel the invite to ${invite.email}`}
              onPress={() => setChosen(invite)}
            />
          </Row>
        </Card>
      ))}
      {chosen && (
        <ConfirmDialog
          visible
          title="Cancel this invite?"
          kind="danger"
          confirmLabel="Cancel invite"
          cancelLabel="Keep it"
          onConfirm={() => apply(cancelInvite(chosen.id)).then(() => setChosen(null))}
          onDismiss={() => setChosen(null)}
        >
          {`The link for ${chosen.email} stops working, and its seat is freed.`}
        </ConfirmDialog>
      )}
    </>
  );
}
