import { pauseIdOf } from '@domain/records/monitoring';
import { getServerTime, getSocketState } from '@/services/socket';
import { useWorkspace } from './records';

/** Gives the function that pauses a well's monitoring from now. A length of 0 resumes it. */
export function usePauseWriter(wellId: string): (lengthMs: number, reason: string) => Promise<void> {
  const { records, actor } = useWorkspace();
  return async (lengthMs, reason) => {
    if (getSocketState() !== 'open') {
      throw new Error('Monitoring runs on the server, which cannot be reached. Try again once connected.');
    }
    const until = getServerTime() + lengthMs;
    await records.save('monitoringPause', {
      id: pauseIdOf(wellId),
      wellId,
      reason,
      until,
      pausedBy: actor.memberId,
    });
  };
}
