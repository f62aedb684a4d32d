import { useMemo } from 'react';
import { RULES } from '@domain/alerts/rules';
import { formatClock } from '@domain/dates';
import { formatNumber } from '@domain/numbers';
import { useAlertsSince } from '@/hooks/alerts';
import { useHistoryStart } from '@/hooks/feed';
import { useLocalQuery } from '@/hooks/records';
import { loadCommandsSince } from '@/services/feed/events';
import type { ChartMark } from './ChartPlot';

/** A well's alerts and choke commands, as the chart marks them. */
export function useChartMarks(wellId: string): ChartMark[] {
  const since = useHistoryStart(wellId);
  const alerts = useAlertsSince(wellId, since);
  const { data: commands } = useLocalQuery(
    ['commandsSince', wellId],
    ['chokeCommand'],
    ({ database }) => loadCommandsSince(database, wellId, since),
    { since },
  );

  return useMemo(() => {
    const alertMarks = (alerts ?? []).map(({ id, time, rule, severity, message }): ChartMark => ({
      id,
      time,
      tone: severity,
      describe: () => `${formatClock(time)} · ${RULES[rule].title}: ${message}`,
    }));
    const commandMarks = (commands ?? []).map(
      ({ id, sentAt, setpointPsi, sentByName, state }): ChartMark => ({
        id,
        time: sentAt,
        setpointPsi,
        tone: 'info',
        isHollow: state !== 'acked',
        describe: () =>
          `${formatClock(sentAt)} · Setpoint ${formatNumber(setpointPsi)} psi from ${sentByName}: ${state}`,
      }),
    );
    return [...alertMarks, ...commandMarks];
  }, [alerts, commands]);
}
