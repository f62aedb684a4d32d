import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, TONES, useTheme } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName, TONE_ICONS } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  /** The sentence to show. */
  children: ReactNode;
  tone?: Tone;
  title?: string;
  icon?: IconName;
  action?: ButtonProps;
  testID?: string;
}

export function Notice({ children, tone = 'info', title, icon, action, testID }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { soft, text } = TONES[tone];
  return (
    <View testID={testID} aria-live="polite" style={[styles.notice, { backgroundColor: colors[soft] }]}>
      <View style={styles.message}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
        <View style={styles.words}>
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text style={styles.sentence}>{children}</Text>
        </View>
      </View>
      {action && <Button kind="tint" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
  message: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: space.sm },
  words: { flex: 1 },
  sentence: { fontSize: 15 },
});
