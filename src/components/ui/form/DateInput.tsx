import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from '@/theme';
import { ConfirmDialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DATE_MODES, type DateInputProps } from './dateModes';
import { FieldFrame, useFieldStyles } from './FieldFrame';

export function DateInput({ mode, value, onChange, ...look }: DateInputProps): ReactElement {
  const styles = useFieldStyles();
  const { night } = useTheme();
  const [picked, setPicked] = useState<Date | null>(null);
  const { held, shown } = DATE_MODES[mode];
  const text = value === '' ? 'Choose' : moment(value, held).format(shown);

  function accept(date: Date): void {
    setPicked(null);
    onChange(moment(date).format(held));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = value === '' ? new Date() : moment(value, held).toDate();
    if (Platform.OS !== 'android') setPicked(start);
    // Android has no picker for both at once.
    else if (mode === 'datetime') askAndroid('date', start, (day) => askAndroid('time', day, accept));
    else askAndroid(mode, start, accept);
  }

  return (
    <FieldFrame {...look}>
      <Touchable
        aria-label={`${look.label}: ${text}`}
        disabled={look.disabled}
        onPress={open}
        style={[styles.box, look.error !== undefined && styles.invalid, look.disabled && styles.disabled]}
      >
        <Text color={value === '' ? 'secondary' : 'text'} style={styles.chosen}>
          {text}
        </Text>
        <Icon name={mode === 'time' ? 'clock-outline' : 'calendar-outline'} color="secondary" />
      </Touchable>
      {picked && (
        <ConfirmDialog
          visible
          title={look.label}
          confirmLabel="Done"
          onConfirm={() => accept(picked)}
          onDismiss={() => setPicked(null)}
        >
          <DateTimePicker
            value={picked}
            mode={mode}
            display={mode === 'time' ? 'spinner' : 'inline'}
            themeVariant={night ? 'dark' : 'light'}
            onValueChange={(_event, date) => setPicked(date)}
          />
        </ConfirmDialog>
      )}
    </FieldFrame>
  );
}

function askAndroid(mode: 'date' | 'time', value: Date, onPick: (date: Date) => void): void {
  DateTimePickerAndroid.open({ mode, value, is24Hour: true, onValueChange: (_event, date) => onPick(date) });
}
