import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { CARD_SHADOW, makeStyles, radius, space, type Tone, TONES, useTheme } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STRIPE_WIDTH = 5;

interface CardProps {
  children?: ReactNode;
  title?: string;
  /** Shown at the right of the title, usually a badge. */
  aside?: ReactNode;
  stripe?: Tone;
  hero?: boolean;
  selected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card(props: CardProps): ReactElement {
  const { title, aside, stripe, onPress, testID } = props;
  const styles = useStyles();
  const { colors } = useTheme();

  const style = [
    styles.card,
    props.hero && styles.hero,
    stripe && { borderLeftWidth: STRIPE_WIDTH, borderLeftColor: colors[TONES[stripe].line] },
    props.selected && styles.selected,
    props.style,
  ];
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.header}>
          <Text variant="heading" role={onPress ? undefined : 'heading'} style={styles.title}>
            {title}
          </Text>
          {aside}
        </View>
      )}
      {props.children}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} aria-label={props.accessibilityLabel} testID={testID} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={style}>
      {content}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
    boxShadow: CARD_SHADOW,
  },
  hero: { borderRadius: radius.hero },
  selected: { backgroundColor: colors.tint, boxShadow: `inset 0 0 0 2px ${colors.brand}` },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1 },
}));
