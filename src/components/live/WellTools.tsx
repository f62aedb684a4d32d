import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeRange } from '@domain/chart/series';
import { isPaused } from '@domain/records/monitoring';
import { isMonitored, type Well } from '@domain/records/wells';
import { Button, Column, Row, SectionLabel, type IconName } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';
import { useFeedFact } from '@/hooks/feed';
import { useCan } from '@/hooks/session';
import { ExportDialog } from './ExportDialog';
import { PauseDialog } from './PauseDialog';

interface WellToolsProps {
  well: Well;
  /** What the chart shows, which is what an export offers first. */
  getRange: () => TimeRange | null;
}

export function WellTools({ well, getRange }: WellToolsProps): ReactElement {
  const canConnect = useCan('connectRig');
  const canPause = useCanWrite('adjustMonitoring');
  const isWellPaused = useFeedFact(well.id, ({ setup }, now) => isPaused(setup?.pause, now));
  const [isPausing, setIsPausing] = useState(false);
  const [exportRange, setExportRange] = useState<TimeRange | null>(null);

  const open = (screen: 'alerts' | 'commands' | 'handover' | 'feed' | 'plc') => (): void =>
    router.push(`/wells/${well.id}/${screen}`);
  const tool = (icon: IconName, label: string, onPress: () => void): ReactElement => (
    <Button kind="tint" icon={icon} label={label} onPress={onPress} style={styles.tool} />
  );

  return (
    <Column gap="sm">
      <SectionLabel>This well</SectionLabel>
      <Row wrap gap="sm">
        {tool('bell-outline', 'Alert history', open('alerts'))}
        {tool('format-list-checks', 'Command log', open('commands'))}
        {tool('account-switch-outline', 'Handover', open('handover'))}
        {tool('tray-arrow-down', 'Export readings', () => setExportRange(getRange()))}
        {canPause &&
          !isWellPaused &&
          isMonitored(well) &&
          tool('pause', 'Pause monitoring', () => setIsPausing(true))}
        {canConnect && tool('access-point', 'WITSML feed', open('feed'))}
        {canConnect && tool('valve', 'Choke PLC', open('plc'))}
      </Row>
      {isPausing && <PauseDialog wellId={well.id} onClose={() => setIsPausing(false)} />}
      {exportRange && <ExportDialog well={well} range={exportRange} onClose={() => setExportRange(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1, flexBasis: 176 } });
