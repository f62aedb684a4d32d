import { useMemo } from 'react';
import { RULES } from '@domain/alerts/rules';
import { formatClock } from '@domain/dates';
import { formatNumber } from '@domain/numbers';
import { useRecords } from '@/hooks/records';
import type { ChartMark } from './ChartPlot';

/** A well's alerts and choke commands, as the chart marks them. */
export function useChartMarks(wellId: string): ChartMark[] {
  const { data: alerts } = useRecords('alert', { wellId });
  const { data: commands } = useRecords('chokeCommand', { wellId });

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
