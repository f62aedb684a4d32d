import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Alert } from '@domain/records/alerts';
import { PausedButton } from '@/components/choke/PausedButton';
import { Dialog, type ButtonKind } from '@/components/ui';
import { useAcknowledge, useMayAcknowledge, useUnsettledAlerts } from '@/hooks/alerts';
import { isOwnAlert } from '@/services/alerts/current';

/** Longer than a double tap, and than it takes to stop a finger that is already on its way. */
const PAUSE_MS = 700;

interface AcknowledgeButtonProps {
  /** Of one well. */
  alerts: Alert[];
  kind: ButtonKind;
}

/**
 * Covers the alerts that it stands beside. It pauses whenever the well's waiting alerts change, so that no tap
 * covers one that has only just come, or moved under the finger. Nothing shows to a member who may not
 * acknowledge them.
 */
export function AcknowledgeButton({ alerts, kind }: AcknowledgeButtonProps): ReactElement | null {
  const wellId = alerts[0]?.wellId ?? '';
  const isAllowed = useMayAcknowledge(wellId);
  const waiting = useUnsettledAlerts().filter((alert) => alert.wellId === wellId && alert.ackAt === null);
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: useAcknowledge() });
  const isOwn = alerts.every(isOwnAlert);
  if (alerts.length === 0 || (!isAllowed && !isOwn)) return null;

  const count = alerts.length === 2 ? 'both' : `all ${alerts.length}`;
  return (
    <>
      <PausedButton
        key={[...alerts, ...waiting].map(({ id, sounding }) => `${id} ${sounding}`).join()}
        pauseMs={PAUSE_MS}
        kind={kind}
        label={isOwn ? 'Dismiss' : alerts.length === 1 ? 'Acknowledge' : `Acknowledge ${count}`}
        busy={isPending}
        onPress={() => mutate(alerts)}
      />
      <Dialog visible={error !== null} title="The acknowledgement was not saved" onDismiss={reset}>
        {error?.message}
      </Dialog>
    </>
  );
}
