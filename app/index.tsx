import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WELL_STATUS_LABELS } from '@domain/records/wells';
import { isInFilter, searchWells, STATUS_ORDER, type WellFilter } from '@domain/wellList';
import { AccountNotices } from '@/components/account/AccountNotices';
import { Screen } from '@/components/frame';
import { WaitingPlans } from '@/components/plan/WaitingPlans';
import { WaitingSignatures } from '@/components/safety/WaitingSignatures';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Input,
  LoadingState,
  Row,
  TabStrip,
  useLayout,
} from '@/components/ui';
import { WellGrid } from '@/components/wells/WellGrid';
import { useCanWrite } from '@/hooks/costs';
import { useRecords } from '@/hooks/records';
import { useCan, useSession } from '@/hooks/session';
import { useSyncStatus } from '@/hooks/sync';
import { space } from '@/theme';

const FILTER_LABELS: Record<WellFilter, string> = { all: 'All', ...WELL_STATUS_LABELS };
/** Up to this many wells are quicker to scroll than to search. */
const SEARCH_ABOVE = 12;

export default function WellListScreen(): ReactElement {
  const { organization, isDemo } = useSession();
  const { hasPulled, phase } = useSyncStatus();
  const { compact } = useLayout();
  const canAdd = useCanWrite('editWells');
  const isWellEditor = useCan('editWells');
  const canManageTeam = useCan('manageTeam');
  const { data: wells = [], error, isPending, refetch } = useRecords('well');
  const [filter, setFilter] = useState<WellFilter>('all');
  const [search, setSearch] = useState('');

  const found = searchWells(wells, search);
  const listWells = (which: WellFilter): typeof wells => found.filter((well) => isInFilter(well, which));
  const filters = (['all', ...STATUS_ORDER] as const).map((value) => ({
    value,
    label: `${FILTER_LABELS[value]} ${listWells(value).length}`,
  }));
  const addWell = { icon: 'plus', label: 'Add well', onPress: () => router.push('/wells/new') } as const;
  const addButton = canAdd && wells.length > 0 && <Button {...addWell} />;

  function renderEmpty(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (wells.length > 0)
      return <EmptyState icon="magnify" message="No wells match" detail="Try another status or search." />;
    if (isPending || (!hasPulled && phase !== 'offline')) return <LoadingState step="Fetching the wells" />;
    return (
      <>
        <EmptyState
          icon="tower-fire"
          message="No wells yet — create your first well."
          detail={isWellEditor ? undefined : 'An engineer or an admin can add one.'}
          action={canAdd ? addWell : undefined}
        />
        {canAdd && canManageTeam && (
          <Row justify="center">
            <Button
              kind="plain"
              icon="account-plus-outline"
              label="Invite your team"
              onPress={() => router.push('/team')}
            />
          </Row>
        )}
      </>
    );
  }

  const header = (
    <Column style={styles.header}>
      <AccountNotices />
      <WaitingSignatures />
      <WaitingPlans />
      {wells.length > 0 && (
        <Row>
          <Column grow>
            <TabStrip label="Status" options={filters} value={filter} onChange={setFilter} />
          </Column>
          {!compact && addButton}
        </Row>
      )}
      {wells.length > SEARCH_ABOVE && (
        <Input label="Find a well" placeholder="Name, field or rig" value={search} onChangeText={setSearch} />
      )}
    </Column>
  );

  return (
    <Screen
      title="Wells"
      subtitle={isDemo ? `Simulated · ${organization.name}` : organization.name}
      back={false}
      scroll={false}
      padded={false}
      actions={[
        canManageTeam && {
          icon: 'account-group-outline',
          label: 'Team',
          onPress: () => router.push('/team'),
        },
      ]}
      footer={compact && addButton}
    >
      <WellGrid wells={listWells(filter)} header={header} empty={renderEmpty()} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: space.md / 2 } });
