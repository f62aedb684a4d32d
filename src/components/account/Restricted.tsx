import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { can, describeRefusal, type Permission } from '@domain/permissions';
import { Screen } from '@/components/frame';
import { EmptyState } from '@/components/ui';
import { useSession } from '@/hooks/session';

interface RestrictedProps {
  permission: Permission;
  children: ReactNode;
}

/** Wraps a whole route, for the member who reaches it by a link although no button leads there. */
export function Restricted({ permission, children }: RestrictedProps): ReactNode {
  const { role } = useSession().actor;
  if (can(role, permission)) return children;
  return (
    <Screen title="No access">
      <EmptyState
        icon="lock-outline"
        message="This screen is not part of your role"
        detail={describeRefusal(role, permission)}
        action={{ label: 'Go to the wells', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
