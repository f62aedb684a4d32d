import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { findLiveEnd } from '@domain/chart/viewport';
import type { Well } from '@domain/records/wells';
import { AlertList } from '@/components/alerts/AlertList';
import { FlowBalanceNote } from '@/components/alerts/FlowBalanceNote';
import { ChokePanel } from '@/components/choke/ChokePanel';
import { Column, Panes, useLayout } from '@/components/ui';
import { useChartView } from '@/hooks/chartView';
import { useCanWrite } from '@/hooks/costs';
import { useFeed } from '@/hooks/feed';
import { useStableHandler } from '@/hooks/stableHandler';
import { space } from '@/theme';
import { ChartCard } from './ChartCard';
import { FeedNotices } from './FeedNotices';
import { LiveTiles } from './LiveTiles';
import { PressureWindowCard } from './PressureWindowCard';
import { WellTools } from './WellTools';

const SIDE_WIDTH = 344;

// The board is drawn for every reading and every second. These follow their own data.
const KeptAlertList = memo(AlertList);
const KeptChokePanel = memo(ChokePanel);
const KeptFlowBalanceNote = memo(FlowBalanceNote);
const KeptWellTools = memo(WellTools);

interface LiveBoardProps {
  well: Well;
  /** A moment to open the chart at, such as an alert's. */
  moment: number | null;
}

/** The tiles, the chart, the choke and the alerts fill the first screen. The rest is a scroll away. */
export const LiveBoard = memo(function LiveBoard({ well, moment }: LiveBoardProps): ReactElement {
  const live = useFeed(well.id);
  const { twoPane, compact } = useLayout();
  const canAdjust = useCanWrite('adjustMonitoring');
  const view = useChartView(findLiveEnd(live.feed, live.now), moment);
  const scroller = useRef<ScrollView>(null);
  const firstScreenHeight = useRef(0);
  const [visibleHeight, setVisibleHeight] = useState(0);

  const getRange = useStableHandler(() => view.range);
  const showMoment = useStableHandler((time: number) => {
    view.showMoment(time);
    scroller.current?.scrollTo({ y: 0 });
  });
  const showWindow = useCallback(
    () => scroller.current?.scrollTo({ y: firstScreenHeight.current + space.md }),
    [],
  );

  const monitor = (
    <Column style={twoPane && { minHeight: visibleHeight - 2 * space.md }}>
      <FeedNotices well={well} live={live} />
      <LiveTiles wellId={well.id} live={live} onShowWindow={showWindow} />
      <KeptFlowBalanceNote wellId={well.id} />
      <ChartCard wellId={well.id} live={live} view={view} />
    </Column>
  );
  const isSideInRow = !twoPane && !compact;
  const controls = (
    <Column style={isSideInRow && styles.row}>
      <Column grow={isSideInRow}>
        <KeptChokePanel wellId={well.id} />
      </Column>
      <Column grow={isSideInRow}>
        <KeptAlertList wellId={well.id} onShowMoment={showMoment} />
      </Column>
    </Column>
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      <View onLayout={({ nativeEvent }) => (firstScreenHeight.current = nativeEvent.layout.height)}>
        <Panes main={monitor} side={controls} sideWidth={SIDE_WIDTH} />
      </View>
      <Panes
        main={
          <PressureWindowCard
            wellId={well.id}
            downhole={live.downhole}
            setup={live.setup}
            canEdit={canAdjust}
          />
        }
        side={<KeptWellTools well={well} isPaused={live.isPaused} getRange={getRange} />}
        sideWidth={SIDE_WIDTH}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { padding: space.md, gap: space.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
});
