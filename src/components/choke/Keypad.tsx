import type { ReactElement } from 'react';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { makeStyles, radius, touch } from '@/theme';

const BACKSPACE = 'Backspace';
const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE],
];

interface KeypadProps {
  onType: (character: string) => void;
  onErase: () => void;
}

/** The system's keyboard is too fine for gloves, and would cover the chart. */
export function Keypad({ onType, onErase }: KeypadProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" role="group" aria-label="Keypad">
      {ROWS.map((row) => (
        <Row key={row[0]} gap="sm">
          {row.map((key) => (
            <Touchable
              key={key}
              aria-label={key === '.' ? 'Decimal point' : key}
              onPress={() => (key === BACKSPACE ? onErase() : onType(key))}
              style={styles.key}
            >
              {key === BACKSPACE ? (
                <Icon name="backspace-outline" size={26} color="text" />
              ) : (
                <Text variant="value">{key}</Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  key: {
    flex: 1,
    minHeight: touch.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
}));
