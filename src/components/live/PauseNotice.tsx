import { useState, type ReactElement } from 'react';
import type { MonitoringPause } from '@domain/records/monitoring';
import { ConfirmDialog, Notice } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';
import { usePauseWriter } from '@/hooks/monitoring';
import { useMemberName } from '@/hooks/session';
import { formatMoment } from './wording';

interface PauseNoticeProps {
  pause: MonitoringPause;
  now: number;
  isOnline: boolean;
}

export function PauseNotice({ pause, now, isOnline }: PauseNoticeProps): ReactElement {
  const canResume = useCanWrite('adjustMonitoring');
  const nameOf = useMemberName();
  const pauseFor = usePauseWriter(pause.wellId);
  const [isAsking, setIsAsking] = useState(false);

  async function resume(): Promise<void> {
    await pauseFor(0, pause.reason);
    setIsAsking(false);
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="pause-circle"
        title={`Monitoring paused until ${formatMoment(pause.until, now)}`}
        action={
          canResume ? { label: 'Resume', disabled: !isOnline, onPress: () => setIsAsking(true) } : undefined
        }
      >
        {`No alerts are raised and the choke is disabled. ${nameOf(pause.pausedBy)}: ${pause.reason}`}
      </Notice>
      <ConfirmDialog
        visible={isAsking}
        title="Resume monitoring?"
        confirmLabel="Resume monitoring"
        onConfirm={resume}
        onDismiss={() => setIsAsking(false)}
      >
        Alerts will be raised again at once.
      </ConfirmDialog>
    </>
  );
}
