import { memo, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { findLiveEnd } from '@domain/chart/viewport';
import type { Well } from '@domain/records/wells';
import { AlertList } from '@/components/alerts/AlertList';
import { FlowBalanceNote } from '@/components/alerts/FlowBalanceNote';
import { ChokePanel } from '@/components/choke/ChokePanel';
import { Column, Panes, useLayout } from '@/components/ui';
import { useChartView, type ChartView } from '@/hooks/chartView';
import { useFeed } from '@/hooks/feed';
import { space } from '@/theme';
import { ChartCard } from './ChartCard';
import type { ChartMark } from './ChartPlot';
import { FeedNotices } from './FeedNotices';
import { LiveTiles } from './LiveTiles';
import { PressureWindowCard } from './PressureWindowCard';
import { useChartMarks } from './useChartMarks';
import { WellTools } from './WellTools';

const SIDE_WIDTH = 344;

interface LiveBoardProps {
  well: Well;
  /** A moment to open the chart at, such as an alert's. */
  moment: number | null;
}

/** The tiles, the chart, the choke and the alerts fill the first screen. The rest is a scroll away. */
export const LiveBoard = memo(function LiveBoard({ well, moment }: LiveBoardProps): ReactElement {
  const { twoPane, compact } = useLayout();
  const chart = useRef<ChartView>(null);
  const marks = useChartMarks(well.id);
  const scroller = useRef<ScrollView>(null);
  const firstScreen = useRef<View>(null);
  const scrolledBy = useRef(0);
  const [visibleHeight, setVisibleHeight] = useState(0);

  function showMoment(time: number): void {
    chart.current?.showMoment(time);
    scroller.current?.scrollTo({ y: 0 });
  }

  function showWindow(): void {
    firstScreen.current?.measure((_x, _y, _width, height) =>
      scroller.current?.scrollTo({ y: height + space.md }),
    );
  }

  function reveal(part: View): void {
    if (!firstScreen.current) return;
    part.measureLayout(firstScreen.current, (_left, top, _width, height) => {
      const y = top + height + 2 * space.md - visibleHeight;
      if (y > scrolledBy.current) scroller.current?.scrollTo({ y });
    });
  }

  const monitor = (
    <Column style={twoPane && { minHeight: visibleHeight - 2 * space.md }}>
      <Monitor ref={chart} well={well} moment={moment} marks={marks} onShowWindow={showWindow} />
    </Column>
  );
  const isSideInRow = !twoPane && !compact;
  const controls = (
    <Column style={isSideInRow && styles.row}>
      <Column grow={isSideInRow}>
        <ChokePanel wellId={well.id} reveal={reveal} />
      </Column>
      <Column grow={isSideInRow}>
        <AlertList wellId={well.id} onShowMoment={showMoment} />
      </Column>
    </Column>
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (scrolledBy.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      contentContainerStyle={styles.content}
    >
      <View ref={firstScreen} collapsable={false}>
        <Panes main={monitor} side={controls} sideWidth={SIDE_WIDTH} />
      </View>
      <Panes
        main={<PressureWindowCard wellId={well.id} />}
        side={<WellTools well={well} getRange={() => chart.current?.range ?? null} />}
        sideWidth={SIDE_WIDTH}
      />
    </ScrollView>
  );
});

const KeptFlowBalanceNote = memo(FlowBalanceNote);

interface MonitorProps extends LiveBoardProps {
  ref: Ref<ChartView>;
  marks: readonly ChartMark[];
  onShowWindow: () => void;
}

/** The part of the first screen that each reading draws again. The board around it stays as it is. */
function Monitor({ ref, well, moment, marks, onShowWindow }: MonitorProps): ReactElement {
  const live = useFeed(well.id);
  const view = useChartView(findLiveEnd(live.feed, live.now), moment);
  useImperativeHandle(ref, () => view);
  return (
    <>
      <FeedNotices well={well} live={live} />
      <LiveTiles wellId={well.id} live={live} onShowWindow={onShowWindow} />
      <KeptFlowBalanceNote wellId={well.id} />
      <ChartCard wellId={well.id} live={live} view={view} marks={marks} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md, gap: space.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
});
