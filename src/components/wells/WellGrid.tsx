import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NO_PROGRESS } from '@domain/costs/totals';
import { formatClock } from '@domain/dates';
import { clamp } from '@domain/numbers';
import { isPaused } from '@domain/records/monitoring';
import type { Well } from '@domain/records/wells';
import { sortWells } from '@domain/wellList';
import { LongList } from '@/components/frame';
import { useLayout } from '@/components/ui';
import { useStandingAlerts } from '@/hooks/alerts';
import { useWellProgress } from '@/hooks/costs';
import { useWellSummaries } from '@/hooks/feed';
import { useRecords } from '@/hooks/records';
import { useServerTime } from '@/hooks/socket';
import { space } from '@/theme';
import { WellCard } from './WellCard';

const LEAST_CARD_WIDTH = 400;
const MOST_COLUMNS = 3;

interface WellGridProps {
  wells: readonly Well[];
  header: ReactElement;
  empty: ReactElement;
}

export function WellGrid({ wells, header, empty }: WellGridProps): ReactElement {
  const { width } = useLayout();
  const isFocused = useIsFocused();
  const now = useServerTime(isFocused);
  const glances = useWellSummaries();
  const alerts = useStandingAlerts();
  const { data: pauses = [] } = useRecords('monitoringPause');
  const progress = useWellProgress();

  function renderCard({ item: well }: { item: Well }): ReactElement {
    const open = alerts.filter(({ wellId }) => wellId === well.id);
    const pause = pauses.find((candidate) => candidate.wellId === well.id && isPaused(candidate, now));
    const glance = glances[well.id];
    return (
      <WellCard
        // A recycled card would slide its bar over from another well's value.
        key={well.id}
        well={well}
        progress={progress && (progress[well.id] ?? NO_PROGRESS)}
        openAlerts={open.length}
        hasCriticalAlert={open.some(({ severity }) => severity === 'critical')}
        pauseNote={pause ? `Monitoring paused until ${formatClock(pause.until)}: ${pause.reason}` : null}
        freshness={glance?.freshness.status ?? null}
        liveDepthFt={glance?.depthFt ?? null}
        sbpPsi={glance?.sbpPsi ?? null}
      />
    );
  }

  return (
    <LongList
      data={sortWells(wells, ({ id }) => id in glances)}
      numColumns={clamp(Math.floor(width / LEAST_CARD_WIDTH), 1, MOST_COLUMNS)}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.md / 2 } });
