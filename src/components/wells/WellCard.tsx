import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countDaysOnWell, type WellProgress } from '@domain/costs/totals';
import type { Freshness } from '@domain/freshness';
import { formatMoneyShort } from '@domain/money';
import { countOf, formatNumber } from '@domain/numbers';
import { isMonitored, WELL_STATUS_LABELS, type Well } from '@domain/records/wells';
import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { useWellTotals } from '@/hooks/costs';
import { space, type Tone } from '@/theme';
import { BudgetBar } from './BudgetBar';

/** Plain values, so that a card is drawn again only when something on it changes. */
interface WellCardProps {
  well: Well;
  /** From the server, for a member who gets no cost reports. */
  progress: WellProgress | null;
  openAlerts: number;
  hasCriticalAlert: boolean;
  /** Such as "Paused until 14:30: rig move". */
  pauseNote: string | null;
  /** Null for a well that has never had a reading. */
  freshness: Freshness['status'] | null;
  liveDepthFt: number | null;
  sbpPsi: number | null;
}

function describeFeed({ well, freshness }: WellCardProps): string {
  if (!isMonitored(well)) return 'not monitored';
  if (freshness === null) return 'no live feed';
  return freshness === 'fresh' ? 'back pressure, psi' : `feed is ${freshness}`;
}

export const WellCard = memo(function WellCard(props: WellCardProps): ReactElement {
  const { well, openAlerts, hasCriticalAlert, pauseNote, liveDepthFt, sbpPsi } = props;
  const totals = useWellTotals(well.id);

  const isDrilling = well.status === 'drilling';
  const alertTone = hasCriticalAlert ? 'critical' : 'warning';
  const restingTone: Tone = isDrilling ? 'info' : 'neutral';
  const progress = well.afeTotal === null ? props.progress : totals;
  const daysOnWell = progress && countDaysOnWell(well.spudDate, progress.latestDate);
  const depthFt = (isDrilling ? liveDepthFt : null) ?? progress?.depthFt;
  const place = [well.field, well.rig].filter(Boolean).join(' · ');

  return (
    <Card
      testID="well-card"
      stripe={openAlerts > 0 ? alertTone : restingTone}
      style={styles.card}
      accessibilityLabel={well.name}
      onPress={() => router.push(`/wells/${well.id}/live`)}
    >
      <Row wrap gap="sm" justify="space-between">
        <Column gap="none" style={styles.names}>
          <Text variant="title">{well.name}</Text>
          {place !== '' && (
            <Text variant="caption" numberOfLines={1}>
              {place}
            </Text>
          )}
        </Column>
        <Row gap="sm">
          {openAlerts > 0 ? (
            <Badge
              tone={alertTone}
              icon={hasCriticalAlert ? 'alert-octagon' : 'alert'}
              label={countOf(openAlerts, 'alert')}
            />
          ) : (
            <Text variant="caption">0 alerts</Text>
          )}
          <Badge label={WELL_STATUS_LABELS[well.status]} />
        </Row>
      </Row>
      <Row align="flex-start" gap="sm">
        <Stat value={daysOnWell} caption={daysOnWell === 1 ? 'day on well' : 'days on well'} />
        <Stat value={depthFt} caption="depth, ft" />
        <Stat value={isMonitored(well) ? sbpPsi : null} caption={describeFeed(props)} share={1.4} />
      </Row>
      {pauseNote !== null && (
        <Text variant="caption" color="warningText" numberOfLines={2}>
          {pauseNote}
        </Text>
      )}
      {totals?.hasSamples && <Badge icon="flask-outline" label="Sample data" />}
      {well.afeTotal !== null && (
        <Column style={[styles.budget, !totals && styles.unread]}>
          <BudgetBar
            spent={totals?.spent ?? 0}
            afeTotal={well.afeTotal}
            formatAmount={(amount) => formatMoneyShort(amount, well.currency)}
          />
        </Column>
      )}
    </Card>
  );
});

interface StatProps {
  value: number | null | undefined;
  caption: string;
  /** Of the card's width, against the others'. */
  share?: number;
}

function Stat({ value, caption, share = 1 }: StatProps): ReactElement {
  return (
    <Column grow gap="none" style={{ flex: share }}>
      <Text variant="value">{formatNumber(value)}</Text>
      <Text variant="caption">{caption}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: space.md / 2, gap: space.sm },
  names: { flexGrow: 1, flexShrink: 1 },
  budget: { marginTop: 'auto' },
  // Holds its place until the totals are read, so that the list neither jumps nor shows a false zero.
  unread: { opacity: 0 },
});
