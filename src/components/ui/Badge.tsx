import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, TONES, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, testID }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, onFill } = TONES[tone];
  return (
    // The outer row keeps the badge as narrow as its word, whichever way its parent runs.
    <View style={styles.holder}>
      <View testID={testID} style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={15} color={onFill} />}
        <Text variant="label" color={onFill}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.badge,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
});
