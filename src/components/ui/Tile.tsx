import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { CARD_SHADOW, makeStyles, radius, space, type Tone, TONES, useTheme } from '@/theme';
import { Icon, TONE_ICONS } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Longer values, such as sums of money, take the smaller type so that they stay on one line. */
const LONGEST_LARGE_VALUE = 7;

interface TileProps {
  label: string;
  value: string;
  unit?: string;
  note?: string;
  tone?: Tone;
  /** Greys a value that is no longer current. Say why in the note. */
  stale?: boolean;
  onPress?: () => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** One figure. Tiles share the width of a wrapping `Row`. */
export function Tile(props: TileProps): ReactElement {
  const { label, value, unit, note, tone, stale, onPress, testID } = props;
  const styles = useStyles();
  const { colors } = useTheme();

  const style = [styles.tile, tone && { borderColor: colors[TONES[tone].line] }, props.style];
  const content = (
    <>
      <View style={styles.top}>
        <Text variant="label">{label}</Text>
        {tone && <Icon name={TONE_ICONS[tone]} size={18} color={TONES[tone].text} />}
      </View>
      <Text
        variant={value.length > LONGEST_LARGE_VALUE ? 'value' : 'display'}
        color={stale ? 'secondary' : 'text'}
        style={styles.value}
      >
        {value}
        {unit !== undefined && <Text variant="caption" style={styles.unit}>{` ${unit}`}</Text>}
      </Text>
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} testID={testID} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible testID={testID} style={style}>
      {content}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 160,
    alignSelf: 'stretch',
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    boxShadow: CARD_SHADOW,
  },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  value: { lineHeight: 36 },
  unit: { fontWeight: '600' },
}));
