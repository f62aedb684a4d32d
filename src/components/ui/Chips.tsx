import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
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
      {props.options.map((option) => renderOption(option, props, 'radio'))}
    </View>
  );
}

/** The tabs or steps within a screen, on one line that scrolls sideways to keep the current one in view. */
export function TabStrip<T extends string | number>(props: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState<Record<string, number>>({});
  const centre = centres[String(props.value)];

  useEffect(() => {
    if (centre === undefined || width === 0) return;
    scroller.current?.scrollTo({ x: Math.max(0, centre - width / 2), animated: false });
  }, [centre, width]);

  function place(value: T, tab: LayoutRectangle): void {
    setCentres((known) => ({ ...known, [value]: tab.x + tab.width / 2 }));
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <View role="tablist" aria-label={props.label} style={styles.row}>
        {props.options.map((option) => (
          <View key={option.value} onLayout={({ nativeEvent }) => place(option.value, nativeEvent.layout)}>
            {renderOption(option, props, 'tab')}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function renderOption<T extends string | number>(
  { value, label, icon, disabled }: Option<T>,
  choice: ChoiceProps<T>,
  role: 'radio' | 'tab',
): ReactElement {
  return (
    <Chip
      key={value}
      role={role}
      label={label}
      icon={icon}
      disabled={choice.disabled || disabled}
      selected={value === choice.value}
      onPress={() => choice.onChange(value)}
    />
  );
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
