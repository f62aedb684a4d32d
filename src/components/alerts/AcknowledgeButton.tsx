import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Alert } from '@domain/records/alerts';
import { Button, Dialog, type ButtonKind } from '@/components/ui';
import { useAcknowledge, useMayAcknowledge } from '@/hooks/alerts';
import { isOwnAlert } from '@/services/alerts/current';

/** Covers the one alert that it stands beside. Nothing shows to a member who may not acknowledge it. */
export function AcknowledgeButton({ alert, kind }: { alert: Alert; kind: ButtonKind }): ReactElement | null {
  const isAllowed = useMayAcknowledge(alert.wellId);
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: useAcknowledge() });
  const isOwn = isOwnAlert(alert);
  if (!isAllowed && !isOwn) return null;

  return (
    <>
      <Button
        large
        kind={kind}
        label={isOwn ? 'Dismiss' : 'Acknowledge'}
        busy={isPending}
        onPress={() => mutate(alert)}
      />
      <Dialog visible={error !== null} title="The acknowledgement was not saved" onDismiss={reset}>
        {error?.message}
      </Dialog>
    </>
  );
}
