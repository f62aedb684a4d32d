import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { hasSampleRows } from '@domain/costs/ledger';
import { SyncPanel } from '@/components/sync/SyncPanel';
import { Column, Notice } from '@/components/ui';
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
export const COST_TABS = [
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

export function CostTabContent({
  ledger,
  tab: { value, Content },
}: TabProps & { tab: CostTab }): ReactElement {
  // Once opened, Input stays mounted behind the other tabs, so that a half-typed report survives a look at them.
  const [hasOpenedInput, setOpenedInput] = useState(false);
  if (value === 'input' && !hasOpenedInput) setOpenedInput(true);

  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
