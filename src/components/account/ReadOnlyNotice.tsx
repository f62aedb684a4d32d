import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useCan, useReadOnly } from '@/hooks/session';

/** Shows only after a lapse. Put it wherever a control is disabled for that reason. */
export function ReadOnlyNotice(): ReactElement | null {
  const isReadOnly = useReadOnly();
  const canRenew = useCan('manageTeam');
  if (!isReadOnly) return null;
  const action = canRenew ? { label: 'Renew', onPress: () => router.push('/team') } : undefined;
  return (
    <Notice tone="warning" action={action}>
      {`Read-only: the subscription has lapsed. Viewing, export, live data and alerts go on.${canRenew ? '' : ' Ask an admin to renew it.'}`}
    </Notice>
  );
}
