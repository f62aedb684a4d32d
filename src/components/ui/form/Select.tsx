import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, touch } from '@/theme';
import type { Option } from '../Chips';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLook, useFieldStyles } from './FieldFrame';

export interface SelectProps<T> extends FieldLook {
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  placeholder?: string;
}

/** One choice of many, picked from a list in a dialog. */
export function Select<T extends string | number>(props: SelectProps<T>): ReactElement {
  const { options, value, onChange, placeholder = 'Choose', ...look } = props;
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(option: Option<T>): void {
    setOpen(false);
    onChange(option.value);
  }

  return (
    <FieldFrame {...look}>
      <Touchable
        aria-label={`${look.label}: ${chosen?.label ?? placeholder}`}
        disabled={look.disabled}
        onPress={() => setOpen(true)}
        style={[
          fieldStyles.box,
          look.error !== undefined && fieldStyles.invalid,
          look.disabled && fieldStyles.disabled,
        ]}
      >
        <Text color={chosen ? 'text' : 'secondary'} style={fieldStyles.chosen}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="chevron-down" color="secondary" />
      </Touchable>
      <Dialog visible={open} title={look.label} onDismiss={() => setOpen(false)}>
        <View role="radiogroup" aria-label={look.label}>
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option === chosen}
              disabled={option.disabled}
              onPress={() => choose(option)}
              style={[styles.option, option === chosen && styles.chosen]}
            >
              <Icon
                name={option === chosen ? 'radiobox-marked' : 'radiobox-blank'}
                color={option === chosen ? 'onTint' : 'secondary'}
              />
              <Text color={option.disabled ? 'secondary' : 'text'}>{option.label}</Text>
            </Touchable>
          ))}
        </View>
      </Dialog>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    minHeight: touch.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.tint },
}));
