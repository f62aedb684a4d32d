import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@domain/numbers';
import { Icon, Text, Touchable, useLayout, type IconName } from '@/components/ui';
import { useNotApplied, useSyncStatus } from '@/hooks/sync';
import type { SyncStatus } from '@/services/sync/runner';
import { radius, space, touch, useTheme, type ColorName } from '@/theme';

export const PHASES: Record<SyncStatus['phase'], { word: string; icon: IconName; color: ColorName }> = {
  online: { word: 'Online', icon: 'circle', color: 'good' },
  syncing: { word: 'Syncing', icon: 'sync-circle', color: 'warning' },
  offline: { word: 'Offline', icon: 'minus-circle', color: 'critical' },
};

/** The header's connection status, for a signed-in member. It opens the Sync screen. */
export function SyncDot(): ReactElement {
  const { compact } = useLayout();
  const { phase, waiting, received } = useSyncStatus();
  const notApplied = useNotApplied().data?.length ?? 0;

  const { word } = PHASES[phase];
  const parts = [
    word,
    received > 0 && `${formatNumber(received)} received`,
    waiting > 0 && `${waiting} to send`,
    notApplied > 0 && `${notApplied} not applied`,
  ];
  const label = parts.filter(Boolean).join(' · ');
  const shortLabel = [word, received > 0 ? `↓${formatNumber(received)}` : waiting, notApplied > 0 && '!']
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      testID="sync-dot"
      aria-label={`Sync status: ${label}`}
      onPress={() => router.navigate('/sync')}
      style={styles.target}
    >
      <StatusPill phase={phase} label={compact ? shortLabel : label} />
    </Touchable>
  );
}

export function StatusPill({ phase, label }: { phase: SyncStatus['phase']; label?: string }): ReactElement {
  const { colors } = useTheme();
  const { word, icon, color } = PHASES[phase];
  return (
    <View style={[styles.pill, { backgroundColor: colors.onSlate }]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="strong" color="onBrand" numberOfLines={1} style={styles.words}>
        {label ?? word}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touch.normal, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.pill,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  words: { fontSize: 14 },
});
