import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { hasSampleRows } from '@domain/costs/ledger';
import { SyncPanel } from '@/components/sync/SyncPanel';
import { Chip, Column, Notice, Row, TabStrip, useLayout } from '@/components/ui';
import { usePullToRefresh, useRefresh } from '@/hooks/refresh';
import { space } from '@/theme';
import { BreakdownTab } from './BreakdownTab';
import { CompareTab } from './CompareTab';
import { CostPerFootTab } from './CostPerFootTab';
import { CumulativeTab } from './CumulativeTab';
import { ForecastTab } from './ForecastTab';
import { InputTab } from './InputTab';
import { NptTab } from './NptTab';
import { OverviewTab } from './OverviewTab';
import { ReportTab } from './ReportTab';
import type { TabProps } from './wording';

const KeptInputTab = memo(InputTab);

function SyncTab({ ledger }: TabProps): ReactElement {
  return <SyncPanel wellId={ledger.well.id} />;
}

/** `value` is the tab's name in the address. */
const COST_TABS = [
  { value: 'input', label: 'Input', Content: null },
  { value: 'overview', label: 'Overview', Content: OverviewTab },
  { value: 'breakdown', label: 'Breakdown', Content: BreakdownTab },
  { value: 'cumulative', label: 'Cumulative', Content: CumulativeTab },
  { value: 'per-foot', label: '$/ft', Content: CostPerFootTab },
  { value: 'npt', label: 'NPT', Content: NptTab },
  { value: 'forecast', label: 'AI Forecast', Content: ForecastTab },
  { value: 'sync', label: 'Sync', Content: SyncTab },
  { value: 'report', label: 'Report', Content: ReportTab },
  { value: 'compare', label: 'Compare', Content: CompareTab },
] as const;
export type CostTab = (typeof COST_TABS)[number];

export function findCostTab(name: string | undefined): CostTab {
  return COST_TABS.find(({ value }) => value === name) ?? COST_TABS[1];
}

const TABS_LABEL = 'Cost dashboard';

/** A tablet keeps all ten tabs in view, on two lines if it must. A phone scrolls them. */
export function CostTabBar({
  tab,
  onChange,
}: {
  tab: CostTab;
  onChange: (value: string) => void;
}): ReactElement {
  const { compact } = useLayout();
  if (compact)
    return <TabStrip label={TABS_LABEL} options={COST_TABS} value={tab.value} onChange={onChange} />;
  return (
    <Row wrap gap="sm" role="tablist" aria-label={TABS_LABEL}>
      {COST_TABS.map(({ value, label }) => (
        <Chip
          key={value}
          role="tab"
          label={label}
          selected={value === tab.value}
          onPress={() => onChange(value)}
        />
      ))}
    </Row>
  );
}

export function CostTabContent({
  ledger,
  tab: { value, Content },
}: TabProps & { tab: CostTab }): ReactElement {
  // Once opened, Input stays mounted behind the other tabs, so that a half-typed report survives a look at them.
  const [hasOpenedInput, setOpenedInput] = useState(false);
  if (value === 'input' && !hasOpenedInput) setOpenedInput(true);
  const pull = usePullToRefresh(useRefresh());
  const scroller = useRef<ScrollView>(null);
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [value]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...pull} />}
      contentContainerStyle={styles.content}
    >
      {value !== 'sync' && hasSampleRows(ledger) && (
        <Notice icon="flask-outline">
          This well&apos;s figures include sample data, which stays on this tablet.
        </Notice>
      )}
      {hasOpenedInput && (
        <Column style={value !== 'input' && styles.hidden}>
          <KeptInputTab ledger={ledger} />
        </Column>
      )}
      {Content && <Content ledger={ledger} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.md, gap: space.md },
  hidden: { display: 'none' },
});
