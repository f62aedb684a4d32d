import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPANS } from '@domain/chart/viewport';
import { HOUR_MS } from '@domain/dates';
import { readFreshValue } from '@domain/freshness';
import { formatNumber } from '@domain/numbers';
import { Button, Card, Chips, IconButton, Row, Text, useLayout } from '@/components/ui';
import type { ChartView } from '@/hooks/chartView';
import { useTrace, type LiveFeed } from '@/hooks/feed';
import { useStableHandler } from '@/hooks/stableHandler';
import { space } from '@/theme';
import type { ChartMark } from './ChartPlot';
import { StreamChart } from './StreamChart';

/** A mark this share of the chart's width from the cursor counts as pointed at. */
const MARK_REACH = 0.015;
const MOST_MARKS_NAMED = 3;
/** As many as fit on one line. */
const PHONE_SPANS = SPANS.filter(({ value }) => value !== 12 * HOUR_MS);

interface ChartCardProps {
  wellId: string;
  live: LiveFeed;
  view: ChartView;
  marks: readonly ChartMark[];
}

export function ChartCard({ wellId, live, view, marks }: ChartCardProps): ReactElement {
  const trace = useTrace(wellId);
  const { feed, now, freshness, setup } = live;
  const { cursorTime, spanMs, isLive } = view;
  const setSpan = useStableHandler(view.setSpan);
  const panBy = useStableHandler(view.panBy);
  const returnToLive = useStableHandler(view.returnToLive);
  const depthFt = feed.latest.depthFt?.value ?? null;
  const isDepthStale = depthFt !== null && readFreshValue(feed, 'depthFt', now) === null;
  const pointedAt =
    cursorTime === null ? [] : marks.filter(({ time }) => Math.abs(time - cursorTime) <= spanMs * MARK_REACH);

  return (
    <Card style={styles.card}>
      <Toolbar
        {...{ spanMs, isLive, isDepthStale, setSpan, panBy, returnToLive }}
        isAtOldest={view.isAtOldest}
        hasCursor={cursorTime !== null}
        depth={depthFt === null ? formatNumber(null) : `${formatNumber(depthFt)} ft`}
      />
      <StreamChart
        trace={trace}
        view={view}
        maxSbpPsi={setup.limits?.maxSurfacePsi ?? null}
        marks={marks}
        isLoading={live.isLoading || (isLive && live.isOnline && freshness.status !== 'stale')}
        isStale={freshness.status === 'stale' && isLive}
      />
      {pointedAt.slice(0, MOST_MARKS_NAMED).map(({ id, describe }) => (
        <Text key={id} testID="chart-mark" variant="caption" color="text">
          {describe()}
        </Text>
      ))}
    </Card>
  );
}

interface ToolbarProps extends Pick<
  ChartView,
  'spanMs' | 'isLive' | 'isAtOldest' | 'setSpan' | 'panBy' | 'returnToLive'
> {
  hasCursor: boolean;
  depth: string;
  isDepthStale: boolean;
}

/** The card is drawn for every reading, which seldom changes its controls. */
const Toolbar = memo(function Toolbar(props: ToolbarProps): ReactElement {
  const { isLive, isDepthStale, panBy } = props;
  const { compact } = useLayout();
  return (
    <Row wrap gap="xs" justify="space-between">
      <Chips
        label="Time shown"
        options={compact ? PHONE_SPANS : SPANS}
        value={props.spanMs}
        onChange={props.setSpan}
      />
      <Row gap="none" style={styles.steering}>
        <IconButton
          icon="chevron-left"
          label="Earlier"
          disabled={props.isAtOldest}
          onPress={() => panBy(-0.5)}
        />
        <IconButton icon="chevron-right" label="Later" disabled={isLive} onPress={() => panBy(0.5)} />
        <Row grow justify="flex-end">
          {isLive && !props.hasCursor ? (
            <Text testID="hole-depth" variant="caption" align="right">
              {isDepthStale ? 'Last hole depth ' : 'Hole depth '}
              <Text variant="heading" color={isDepthStale ? 'secondary' : 'text'}>
                {props.depth}
              </Text>
            </Text>
          ) : (
            <Button icon="skip-next" label="Back to live" onPress={props.returnToLive} />
          )}
        </Row>
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.md, paddingVertical: space.sm, gap: space.xs },
  steering: { flexGrow: 1, flexBasis: 290 },
});
