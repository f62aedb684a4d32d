import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, space, touch } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  role?: 'checkbox' | 'radio' | 'tab';
}

/** On its own, a chip is one choice of several that may be on together. */
export function Chip({
  label,
  selected,
  onPress,
  icon,
  disabled,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onBrand' : 'text';
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable
      role={role}
      {...state}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant={selected ? 'strong' : 'body'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceProps<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  disabled?: boolean;
}

/** One choice of a few, wrapping onto more lines. */
export function Chips<T extends string | number>(props: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.row, styles.wrap]}>
      {renderOptions(props, 'radio')}
    </View>
  );
}

/** The tabs or steps within a screen, on one line that scrolls sideways. */
export function TabStrip<T extends string | number>(props: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View role="tablist" aria-label={props.label} style={styles.row}>
        {renderOptions(props, 'tab')}
      </View>
    </ScrollView>
  );
}

function renderOptions<T extends string | number>(
  props: ChoiceProps<T>,
  role: 'radio' | 'tab',
): ReactElement[] {
  return props.options.map(({ value, label, icon, disabled }) => (
    <Chip
      key={value}
      role={role}
      label={label}
      icon={icon}
      disabled={props.disabled || disabled}
      selected={value === props.value}
      onPress={() => props.onChange(value)}
    />
  ));
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  chip: {
    minHeight: touch.normal,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  disabled: { opacity: 0.5 },
  label: { fontSize: 15 },
}));
