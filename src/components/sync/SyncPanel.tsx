import { formatInstant, MINUTE_MS } from '@domain/dates';
import { countOf } from '@domain/numbers';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LostEdits } from '@/components/safety/LostEdits';
import { Badge, Button, Card, Column, Fact, Notice, Panes, Row, useLayout } from '@/components/ui';
import { useWorkspace } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { space } from '@/theme';
import { NotAppliedList } from './NotAppliedList';
import { SingleOperations } from './SingleOperations';
import { PHASES } from './SyncDot';
import { SyncHistory } from './SyncHistory';

const TOLERATED_SKEW_MS = 2 * MINUTE_MS;

/** With a well, that well's records can also be pulled one at a time. */
export function SyncPanel({ wellId }: { wellId?: string }): ReactElement {
  const { twoPane } = useLayout();
  const notApplied = (
    <>
      <LostEdits />
      <NotAppliedList />
    </>
  );
  const side = (
    <>
      <StatusCard />
      {!twoPane && notApplied}
      <SingleOperations wellId={wellId} />
    </>
  );
  const main = (
    <>
      {twoPane && notApplied}
      <SyncHistory />
    </>
  );
  return <Panes sideFirst sideWidth={420} side={side} main={main} />;
}

function StatusCard(): ReactElement {
  const { sync } = useWorkspace();
  const { phase, waiting, error, syncedAt, clockSkewMs } = useSyncStatus();
  const tone = ({ online: 'good', syncing: 'warning', offline: 'critical' } as const)[phase];

  return (
    <Card hero title="Sync" stripe={tone} aside={<Badge tone={tone} label={PHASES[phase].word} />}>
      <Column gap="xs">
        <Fact label="Waiting to send" value={countOf(waiting, 'change')} />
        {syncedAt !== null && <Fact label="Last synced" value={formatInstant(syncedAt)} />}
      </Column>
      {error !== null && (
        <Notice tone="critical" title="Your work is kept on this tablet">
          {error}
        </Notice>
      )}
      {clockSkewMs !== null && Math.abs(clockSkewMs) > TOLERATED_SKEW_MS && (
        <Notice tone="warning">
          {`This tablet's clock is ${moment.duration(clockSkewMs).humanize()} ${clockSkewMs > 0 ? 'ahead of' : 'behind'} the server's. Correct it before you date or sign anything.`}
        </Notice>
      )}
      <Row wrap gap="sm">
        <Button style={styles.button} icon="sync" label="Full sync" onPress={() => sync.run('full')} />
        <Button
          style={styles.button}
          kind="tint"
          icon="arrow-up"
          label="Push"
          onPress={() => sync.run('push')}
        />
        <Button
          style={styles.button}
          kind="tint"
          icon="arrow-down"
          label="Pull"
          onPress={() => sync.run('pull')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.sm } });
