import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useCan } from '@/hooks/session';
import { useTeam } from '@/hooks/team';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { SessionEndNotice } from './SessionEndNotice';

/** What a member should learn about their account on opening the app. Usually nothing. */
export function AccountNotices(): ReactElement {
  const isAdmin = useCan('manageTeam');
  return (
    <>
      <SessionEndNotice />
      <ReadOnlyNotice />
      {isAdmin && <ReviewNotice />}
    </>
  );
}

function ReviewNotice(): ReactElement | null {
  const { data: team } = useTeam();
  if (!team?.restoredAt) return null;
  return (
    <Notice tone="warning" action={{ label: 'Review members', onPress: () => router.push('/team') }}>
      The server was restored from a backup. Check that its members and roles are still right.
    </Notice>
  );
}
