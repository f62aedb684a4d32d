import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@domain/dates';
import type { Alert } from '@domain/records/alerts';
import { Column, Icon, IconButton, Row, Text, Touchable, useLayout } from '@/components/ui';
import { useSoundingAlerts } from '@/hooks/alarm';
import { useRecord } from '@/hooks/records';
import { space, touch, useTheme } from '@/theme';
import { AcknowledgeButton } from './AcknowledgeButton';

/** The most urgent unacknowledged critical alert of any well. Tapping it opens that well's Live tab. */
export function AlertBanner(): ReactElement | null {
  const { sounding } = useSoundingAlerts();
  return sounding[0] ? <Banner alert={sounding[0]} /> : null;
}

function Banner({ alert }: { alert: Alert }): ReactElement {
  const { colors } = useTheme();
  const { compact } = useLayout();
  const { sounding, audible, mute } = useSoundingAlerts();
  const { data: well } = useRecord('well', alert.wellId);
  const path = usePathname();

  const livePath = `/wells/${alert.wellId}/live` as const;
  const others = sounding.length > 1 && `${sounding.length - 1} more to acknowledge`;
  const cleared =
    alert.clearedAt !== null && `raised ${formatClock(alert.time)}, cleared ${formatClock(alert.clearedAt)}`;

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
            {['CRITICAL', well?.name, cleared, others].filter(Boolean).join(' · ')}
          </Text>
          <Text color="onCritical" numberOfLines={3} style={styles.message}>
            {alert.message}
          </Text>
        </Column>
      </Touchable>
      <Row gap="sm" justify="flex-end">
        {audible.length > 0 && (
          <IconButton icon="volume-off" label="Mute the sound" color="onCritical" onPress={mute} />
        )}
        <AcknowledgeButton kind="white" alert={alert} />
      </Row>
    </View>
  );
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
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  words: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touch.large },
  fill: { flex: 1 },
  message: { fontSize: 17 },
});
