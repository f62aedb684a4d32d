import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { formatClock } from '@domain/dates';
import { clamp } from '@domain/numbers';
import { isPaused } from '@domain/records/monitoring';
import type { Well } from '@domain/records/wells';
import { sortWells } from '@domain/wellList';
import { useLayout } from '@/components/ui';
import { useStandingAlerts } from '@/hooks/alerts';
import { useWellSummaries } from '@/hooks/feed';
import { useRecords, useWorkspace } from '@/hooks/records';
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
  const { sync } = useWorkspace();
  const isFocused = useIsFocused();
  const now = useServerTime(isFocused);
  const glances = useWellSummaries();
  const alerts = useStandingAlerts();
  const { data: pauses = [] } = useRecords('monitoringPause');
  const [refreshing, setRefreshing] = useState(false);
  const [firstInView, setFirstInView] = useState(0);
  const [hasSize, setHasSize] = useState(false);

  function refresh(): void {
    const finish = (): void => setRefreshing(false);
    setRefreshing(true);
    sync.run('full').then(finish, finish);
  }

  function renderCard({ item: well }: { item: Well }): ReactElement {
    const open = alerts.filter(({ wellId }) => wellId === well.id);
    const pause = pauses.find((candidate) => candidate.wellId === well.id && isPaused(candidate, now));
    const glance = glances[well.id];
    return (
      <WellCard
        // A recycled card would slide its bar over from another well's value.
        key={well.id}
        well={well}
        openAlerts={open.length}
        hasCriticalAlert={open.some(({ severity }) => severity === 'critical')}
        pauseNote={pause ? `Monitoring paused until ${formatClock(pause.until)}: ${pause.reason}` : null}
        freshness={glance?.freshness.status ?? null}
        liveDepthFt={glance?.depthFt ?? null}
        sbpPsi={glance?.sbpPsi ?? null}
      />
    );
  }

  // A browser gives a screen no size at start-up or while it is covered, and the list would then draw every card.
  const canDraw = Platform.OS !== 'web' || (isFocused && hasSize);

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}>
      {canDraw && (
        <FlashList
          data={sortWells(wells, ({ id }) => id in glances)}
          initialScrollIndex={firstInView > 0 && firstInView < wells.length ? firstInView : undefined}
          onViewableItemsChanged={({ viewableItems }) => setFirstInView(viewableItems[0]?.index ?? 0)}
          numColumns={clamp(Math.floor(width / LEAST_CARD_WIDTH), 1, MOST_COLUMNS)}
          keyExtractor={({ id }) => id}
          renderItem={renderCard}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          refreshing={refreshing}
          onRefresh={refresh}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { padding: space.md / 2 } });
