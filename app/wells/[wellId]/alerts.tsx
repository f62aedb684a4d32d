import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { writeAlertsCsv } from '@domain/alerts/history';
import { RULE_NAMES, RULES, type Rule } from '@domain/alerts/rules';
import type { Alert } from '@domain/records/alerts';
import { AlertCard } from '@/components/alerts/AlertCard';
import { LongList, Screen } from '@/components/frame';
import { Chips, EmptyState, Notice, Select } from '@/components/ui';
import { useWellAlerts } from '@/hooks/alerts';
import { useRecord } from '@/hooks/records';
import { useMemberName } from '@/hooks/session';
import { shareFile } from '@/services/sharing';
import { space } from '@/theme';

const FILTERS: Record<string, (alert: Alert) => boolean> = {
  All: () => true,
  Open: ({ clearedAt }) => clearedAt === null,
  Critical: ({ severity }) => severity === 'critical',
  Warning: ({ severity }) => severity === 'warning',
  Unacknowledged: ({ ackAt }) => ackAt === null,
};
const FILTER_OPTIONS = Object.keys(FILTERS).map((label) => ({ value: label, label }));
const RULE_OPTIONS = [
  { value: 'any' as const, label: 'Any rule' },
  ...RULE_NAMES.map((rule) => ({ value: rule, label: RULES[rule].title })),
];

export default function AlertHistoryScreen(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const { data: well } = useRecord('well', wellId);
  const { unsettled, past } = useWellAlerts(wellId);
  const nameOf = useMemberName();
  const [filter, setFilter] = useState('All');
  const [rule, setRule] = useState<Rule | 'any'>('any');

  const all = [...unsettled, ...past];
  const shown = all.filter((alert) => FILTERS[filter]?.(alert) && (rule === 'any' || alert.rule === rule));
  const exporting = useMutation({
    mutationFn: () =>
      shareFile({
        name: `${well?.name} alerts.csv`,
        mimeType: 'text/csv',
        content: writeAlertsCsv(shown, nameOf),
      }),
  });
  const livePath = `/wells/${wellId}/live` as const;

  const toolbar = (
    <>
      <Chips label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <Select label="Rule" options={RULE_OPTIONS} value={rule} onChange={setRule} />
      {exporting.error && <Notice tone="critical">{exporting.error.message}</Notice>}
    </>
  );
  return (
    <Screen
      title="Alert history"
      subtitle={well?.name}
      back={livePath}
      narrow
      scroll={false}
      padded={false}
      toolbar={toolbar}
      actions={[{ icon: 'tray-arrow-down', label: 'Export as CSV', onPress: () => exporting.mutate() }]}
    >
      <LongList
        data={shown}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <AlertCard
              key={item.id}
              isDetailed
              alerts={[item]}
              onShowMoment={(time) => router.dismissTo(`${livePath}?at=${time}`)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bell-check-outline"
            message={all.length > 0 ? 'No alerts match. Try All.' : 'This well has raised no alerts'}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.md }, row: { paddingBottom: space.sm } });
