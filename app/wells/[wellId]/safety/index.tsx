import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumber } from '@domain/numbers';
import {
  buildListing,
  countFilters,
  type ListEntry,
  type ListFilter,
  NO_FILTER,
} from '@domain/safety/listing';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { LongList, Screen } from '@/components/frame';
import { ListFilters } from '@/components/safety/ListFilters';
import { DocumentRow, IncidentRow } from '@/components/safety/ListRow';
import { LostEdits } from '@/components/safety/LostEdits';
import { SafetyActions } from '@/components/safety/SafetyActions';
import { WAITING_LABEL } from '@/components/safety/WaitingSignatures';
import {
  Button,
  Column,
  Dialog,
  EmptyState,
  ErrorState,
  Input,
  LoadingState,
  Row,
  SectionLabel,
  Text,
  useLayout,
} from '@/components/ui';
import { useRecord, useRecords, useWorkspace } from '@/hooks/records';
import { useSafetyClock, useSafetySummaries } from '@/hooks/safety';
import { useCan } from '@/hooks/session';
import { useSyncStatus } from '@/hooks/sync';
import { space } from '@/theme';

const SIDE_WIDTH = 380;

type Item = ListEntry | { id: string; heading: string; count: number };

export default function SafetyScreen(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const { twoPane } = useLayout();
  const { actor } = useWorkspace();
  const { hasPulled, phase } = useSyncStatus();
  const now = useSafetyClock();
  const well = useRecord('well', wellId).data;
  const summaries = useSafetySummaries({ wellId });
  const incidents = useRecords('incident', { wellId }).data;
  const isStaff = useCan('readAllSafetyDocs');
  const exportsOsha = useCan('exportOsha');
  const [filter, setFilter] = useState(NO_FILTER);
  const [isFiltering, setFiltering] = useState(false);

  const items = useMemo((): Item[] | null => {
    if (!well || !summaries.data || !incidents) return null;
    const viewpoint = { memberId: actor.memberId, timeZone: well.timeZone, now };
    const { waiting, rest } = buildListing(summaries.data, incidents, filter, viewpoint);
    return [...withHeading(WAITING_LABEL, waiting), ...withHeading('Records', rest)];
  }, [well, summaries.data, incidents, filter, actor.memberId, now]);

  const change = (changed: Partial<ListFilter>): void => setFilter({ ...filter, ...changed });
  const filterCount = countFilters(filter);
  const clear = { label: 'Clear filters', onPress: () => setFilter(NO_FILTER) };
  const filters = (
    <>
      <ListFilters filter={filter} showsIncidents={isStaff} onChange={change} />
      {filterCount > 0 && <Button kind="plain" {...clear} />}
    </>
  );
  const exports = isStaff && (
    <Row wrap gap="sm">
      <Button
        kind="slate"
        icon="table-account"
        label="Attendance"
        onPress={() => router.push(`/wells/${wellId}/safety/attendance`)}
        style={styles.wide}
      />
      {exportsOsha && (
        <Button
          kind="slate"
          icon="file-export-outline"
          label="OSHA log"
          onPress={() => router.push(`/wells/${wellId}/osha`)}
          style={styles.wide}
        />
      )}
    </Row>
  );

  function renderEmpty(): ReactElement {
    if (summaries.isError)
      return <ErrorState error={summaries.error} onRetry={() => void summaries.refetch()} />;
    if (!items || (!hasPulled && phase !== 'offline'))
      return <LoadingState step="Reading the safety records" />;
    if (filterCount > 0 || filter.query !== '')
      return <EmptyState icon="magnify" message="Nothing matches" action={clear} />;
    return (
      <EmptyState
        icon="shield-check-outline"
        message={isStaff ? 'No safety records yet' : 'Nothing lists you yet'}
        detail={
          isStaff
            ? 'Start with a pre-job meeting. It needs no connection.'
            : 'Meetings, JSAs and permits appear here when you are added to them.'
        }
      />
    );
  }

  const header = (
    <Column style={styles.item}>
      <ReadOnlyNotice />
      <LostEdits wellId={wellId} />
      {!twoPane && <SafetyActions wellId={wellId} />}
      {!twoPane && exports}
      <Row align="flex-end" gap="sm">
        <Input
          label="Search by person or topic"
          value={filter.query}
          onChangeText={(query) => change({ query })}
          autoCorrect={false}
          style={styles.search}
        />
        {!twoPane && (
          <Button
            kind="tint"
            icon="filter-variant"
            label={filterCount > 0 ? `Filters (${filterCount})` : 'Filters'}
            onPress={() => setFiltering(true)}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <Screen
      title={well?.name ?? 'Safety'}
      subtitle={(well && [well.field, well.rig].filter(Boolean).join(' · ')) || undefined}
      scroll={false}
      padded={false}
    >
      <Row grow align="stretch" gap="none">
        <Column grow>
          <LongList
            data={items ?? []}
            keyExtractor={({ id }) => id}
            getItemType={(item) => ('heading' in item ? 'heading' : 'row')}
            renderItem={({ item }) => <ItemView item={item} now={now} />}
            ListHeaderComponent={header}
            ListEmptyComponent={renderEmpty()}
            contentContainerStyle={styles.list}
          />
        </Column>
        {twoPane && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            <SafetyActions wellId={wellId} />
            {filters}
            {exports && <SectionLabel>Export</SectionLabel>}
            {exports}
          </ScrollView>
        )}
      </Row>
      <Dialog visible={isFiltering && !twoPane} title="Filters" onDismiss={() => setFiltering(false)}>
        {filters}
      </Dialog>
    </Screen>
  );
}

function withHeading(heading: string, entries: ListEntry[]): Item[] {
  return entries.length === 0 ? [] : [{ id: heading, heading, count: entries.length }, ...entries];
}

function ItemView({ item, now }: { item: Item; now: number }): ReactElement {
  return (
    <View style={[styles.item, 'heading' in item && styles.heading]}>
      {'heading' in item && (
        <SectionLabel aside={<Text variant="caption">{formatNumber(item.count)}</Text>}>
          {item.heading}
        </SectionLabel>
      )}
      {'summary' in item && <DocumentRow summary={item.summary} now={now} />}
      {'incident' in item && <IncidentRow incident={item.incident} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.sm },
  item: { paddingHorizontal: space.md, paddingVertical: space.xs },
  heading: { paddingTop: space.md },
  search: { flex: 1 },
  side: { flexGrow: 0, width: SIDE_WIDTH + space.md },
  sideContent: { gap: space.md, paddingVertical: space.md, paddingRight: space.md },
  wide: { flexGrow: 1, flexBasis: 150 },
});
