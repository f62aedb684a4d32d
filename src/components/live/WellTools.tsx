import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeRange } from '@domain/chart/series';
import { isMonitored, type Well } from '@domain/records/wells';
import { Button, Column, Row, SectionLabel, type IconName } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';
import { useCan } from '@/hooks/session';
import { ExportDialog } from './ExportDialog';
import { PauseDialog } from './PauseDialog';

interface WellToolsProps {
  well: Well;
  isPaused: boolean;
  /** What the chart shows, which is what an export offers first. */
  range: TimeRange;
}

export function WellTools({ well, isPaused, range }: WellToolsProps): ReactElement {
  const canConnect = useCan('connectRig');
  const canPause = useCanWrite('adjustMonitoring');
  const [dialog, setDialog] = useState<'pause' | 'export' | null>(null);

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
        {tool('tray-arrow-down', 'Export readings', () => setDialog('export'))}
        {canPause &&
          !isPaused &&
          isMonitored(well) &&
          tool('pause', 'Pause monitoring', () => setDialog('pause'))}
        {canConnect && tool('access-point', 'WITSML feed', open('feed'))}
        {canConnect && tool('valve', 'Choke PLC', open('plc'))}
      </Row>
      {dialog === 'pause' && <PauseDialog wellId={well.id} onClose={() => setDialog(null)} />}
      {dialog === 'export' && <ExportDialog well={well} range={range} onClose={() => setDialog(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1, flexBasis: 176 } });
