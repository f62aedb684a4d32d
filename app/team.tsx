import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { formatInstant } from '@domain/dates';
import type { InviteRequest, IssuedLink, Team } from '@domain/protocol/team';
import { Restricted } from '@/components/account/Restricted';
import { Screen } from '@/components/frame';
import { BLANK_INVITE, InviteDialog } from '@/components/team/InviteDialog';
import { LinkDialog } from '@/components/team/LinkDialog';
import { MemberDialog } from '@/components/team/MemberDialog';
import { MemberList, PendingInvites } from '@/components/team/MemberList';
import { PlanCard } from '@/components/team/PlanCard';
import { Button, Dialog, ErrorState, LoadingState, Notice, Panes, SectionLabel } from '@/components/ui';
import { useSession } from '@/hooks/session';
import { useTeam, useTeamChange } from '@/hooks/team';
import { describeFailure } from '@/services/api';
import { confirmMemberReview } from '@/services/team';

type OpenDialog =
  | { kind: 'invite'; draft: InviteRequest }
  | { kind: 'plan'; draft?: InviteRequest }
  | { kind: 'member'; memberId: string }
  | { kind: 'link'; link: IssuedLink };

export default function TeamScreen(): ReactElement {
  return (
    <Restricted permission="manageTeam">
      <TeamAndPlan />
    </Restricted>
  );
}

function TeamAndPlan(): ReactElement {
  const { organization } = useSession();
  const { data: team, error, refetch } = useTeam({ follow: true });
  const openAudit = { icon: 'history', label: 'Audit trail', onPress: () => router.push('/audit') } as const;

  return (
    <Screen title="Team and Plan" subtitle={organization.name} actions={[openAudit]} onRefresh={refetch}>
      {team && error && <Notice tone="warning">{describeFailure(error)}</Notice>}
      {team && <TeamBoard team={team} />}
      {!team && error && <ErrorState title="The team cannot be shown" error={error} onRetry={refetch} />}
      {!team && !error && <LoadingState step="Asking the server for the team" />}
    </Screen>
  );
}

function TeamBoard({ team }: { team: Team }): ReactElement {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const close = (): void => setDialog(null);
  const showLink = (link: IssuedLink): void => setDialog({ kind: 'link', link });

  const isLapsed = team.organization.lapsedAt !== null;
  const chosen = dialog?.kind === 'member' && team.members.find(({ id }) => id === dialog.memberId);
  const inviteButton = (
    <Button
      icon="account-plus-outline"
      label="Invite"
      disabled={isLapsed}
      onPress={() => setDialog({ kind: 'invite', draft: BLANK_INVITE })}
    />
  );
  const members = (
    <>
      <SectionLabel aside={inviteButton}>Members</SectionLabel>
      <MemberList members={team.members} onChoose={(memberId) => setDialog({ kind: 'member', memberId })} />
      <PendingInvites invites={team.invites} />
    </>
  );

  return (
    <>
      {team.restoredAt !== null && <ReviewRequest restoredAt={team.restoredAt} />}
      {isLapsed && (
        <Notice tone="warning" action={{ label: 'See the plan', onPress: () => setDialog({ kind: 'plan' }) }}>
          The subscription has lapsed. Everyone is read-only, and nobody can be invited, until it is renewed.
        </Notice>
      )}
      <Panes main={members} side={dialog?.kind !== 'plan' && <PlanCard team={team} />} />

      {dialog?.kind === 'invite' && (
        <InviteDialog
          draft={dialog.draft}
          onInvited={showLink}
          onUpgrade={(draft) => setDialog({ kind: 'plan', draft })}
          onClose={close}
        />
      )}
      {dialog?.kind === 'link' && <LinkDialog link={dialog.link} onClose={close} />}
      {dialog?.kind === 'plan' && (
        <Dialog
          visible
          title="Your plan"
          onDismiss={() => setDialog(dialog.draft ? { kind: 'invite', draft: dialog.draft } : null)}
        >
          <PlanCard team={team} />
        </Dialog>
      )}
      {chosen && (
        <MemberDialog
          member={chosen}
          devices={team.devices.filter(({ memberId }) => memberId === chosen.id)}
          onReset={showLink}
          onClose={close}
        />
      )}
    </>
  );
}

function ReviewRequest({ restoredAt }: { restoredAt: number }): ReactElement {
  const apply = useTeamChange();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => apply(confirmMemberReview()) });
  return (
    <Notice
      tone="warning"
      title="Review the members"
      action={{ label: 'Members are right', busy: isPending, onPress: mutate }}
    >
      {error
        ? describeFailure(error)
        : `A backup was restored on ${formatInstant(restoredAt)}. Deactivations, role changes and new passwords made after that backup are undone: make them again.`}
    </Notice>
  );
}
