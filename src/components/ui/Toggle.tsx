import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space, touch } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target, since the platform's own is too small for a glove. */
export function Toggle({ label, value, onChange, hint, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="check" size={16} color="onBrand" />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touch.normal },
  disabled: { opacity: 0.5 },
  words: { flex: 1 },
  track: {
    width: 56,
    padding: 3,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.brand, backgroundColor: colors.brand },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  thumbOn: { backgroundColor: colors.onSlate },
}));
