import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, radius, space, touch, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONFIRMATION_MS = 2000;

interface Look {
  fill?: ColorName;
  ink: ColorName;
  line?: ColorName;
}

const LOOKS = {
  orange: { fill: 'brand', ink: 'onBrand' },
  slate: { fill: 'slate', ink: 'onSlate', line: 'accent' },
  tint: { fill: 'tint', ink: 'onTint', line: 'brand' },
  plain: { ink: 'onTint' },
  danger: { fill: 'critical', ink: 'onCritical' },
  /** For use on the crimson alert banner. */
  white: { fill: 'onCritical', ink: 'critical' },
} satisfies Record<string, Look>;
const DISABLED: Look = { fill: 'track', ink: 'secondary' };
const CONFIRMED: Look = { fill: 'good', ink: 'onGood' };

export type ButtonKind = keyof typeof LOOKS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  large?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** The time of the latest save. Each new value shows `savedLabel` for two seconds. */
  savedAt?: number | null;
  savedLabel?: string;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, kind = 'orange', disabled = false, busy = false, savedLabel = 'Saved' } = props;
  const { colors } = useTheme();
  const confirming = useConfirmation(props.savedAt ?? null);

  const restingLook: Look = disabled ? DISABLED : LOOKS[kind];
  const { fill, ink, line } = confirming ? CONFIRMED : restingLook;
  const icon = confirming ? 'check' : props.icon;

  return (
    <Touchable
      onPress={() => props.onPress()}
      disabled={disabled || busy}
      aria-label={props.accessibilityLabel}
      aria-busy={busy}
      testID={props.testID}
      style={[
        styles.button,
        props.large && styles.large,
        fill && { backgroundColor: colors[fill] },
        line && { borderColor: colors[line] },
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} align="center">
        {confirming ? savedLabel : label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondary',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} aria-label={label} style={styles.iconButton}>
      <Icon name={icon} size={26} color={disabled ? 'idle' : color} />
    </Touchable>
  );
}

function useConfirmation(savedAt: number | null): boolean {
  const [confirmedAt, setConfirmedAt] = useState(savedAt);
  useEffect(() => {
    if (savedAt === confirmedAt) return;
    const timer = setTimeout(() => setConfirmedAt(savedAt), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [savedAt, confirmedAt]);
  return savedAt !== null && savedAt !== confirmedAt;
}

const styles = StyleSheet.create({
  button: {
    minHeight: touch.normal,
    minWidth: touch.normal,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { minHeight: touch.large },
  iconButton: { width: touch.normal, height: touch.normal, alignItems: 'center', justifyContent: 'center' },
});
