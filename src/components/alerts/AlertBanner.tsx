import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RULES } from '@domain/alerts/rules';
import { formatClock } from '@domain/dates';
import type { Alert } from '@domain/records/alerts';
import { Column, Icon, IconButton, Row, Text, Touchable, useLayout } from '@/components/ui';
import { useSoundingAlerts } from '@/hooks/alarm';
import { useRecord } from '@/hooks/records';
import { groupAlerts, type AlertGroup } from '@/services/alerts/current';
import { space, touch, useTheme } from '@/theme';
import { AcknowledgeButton } from './AcknowledgeButton';

/**
 * The most urgent unacknowledged critical alert of any well, with the others of the same kick. Tapping it
 * opens that well's Live tab.
 */
export function AlertBanner(): ReactElement | null {
  const [alerts] = groupAlerts(useSoundingAlerts().sounding);
  return alerts ? <Banner alerts={alerts} /> : null;
}

function Banner({ alerts }: { alerts: AlertGroup }): ReactElement {
  const [{ wellId, message }] = alerts;
  const { colors } = useTheme();
  const { compact } = useLayout();
  const { sounding, audible, mute } = useSoundingAlerts();
  const { data: well } = useRecord('well', wellId);
  const path = usePathname();

  const livePath = `/wells/${wellId}/live` as const;
  const others = sounding.length > alerts.length && `${sounding.length - alerts.length} more to acknowledge`;

  return (
    <View
      testID="alert-banner"
      role="alert"
      style={[
        styles.banner,
        compact && styles.stacked,
        { backgroundColor: colors.critical, borderTopColor: colors.onCritical },
      ]}
    >
      <Touchable
        onPress={() => path === livePath || router.navigate(livePath)}
        style={[styles.words, !compact && styles.fill]}
      >
        <Icon name="alert-octagon" size={30} color="onCritical" />
        <Column grow gap="none">
          <Text variant="strong" color="onCritical">
            {['CRITICAL', well?.name, alerts.map(nameAlert).join(' + '), others].filter(Boolean).join(' · ')}
          </Text>
          <Text color="onCritical" numberOfLines={3} style={styles.message}>
            {message}
          </Text>
        </Column>
      </Touchable>
      <Row gap="sm" justify="flex-end">
        {audible.length > 0 && (
          <IconButton icon="volume-off" label="Mute the sound" color="onCritical" onPress={mute} />
        )}
        <AcknowledgeButton kind="white" alerts={alerts} />
      </Row>
    </View>
  );
}

function nameAlert({ rule, time, clearedAt }: Alert): string {
  const { title } = RULES[rule];
  return clearedAt === null ? title : `${title} at ${formatClock(time)}, cleared ${formatClock(clearedAt)}`;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderTopWidth: 2,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  words: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touch.large },
  fill: { flex: 1 },
  message: { fontSize: 17 },
});
