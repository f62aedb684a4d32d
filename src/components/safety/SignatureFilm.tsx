import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';
import { CAPTION_FONT_SIZE, CAPTION_HEIGHT, IMAGE_HEIGHT, IMAGE_WIDTH } from '@domain/safety/image';
import { PAD_HEIGHT, PAD_WIDTH, type Stroke, traceStrokes } from '@domain/safety/strokes';
import { InkPath } from './SignaturePad';

interface SignatureFilmProps {
  ref: Ref<View>;
  strokes: readonly Stroke[];
  caption: string;
}

/** What is captured as the PNG: the ink at one size, black on white, whatever the screen and theme. */
export function SignatureFilm({ ref, strokes, caption }: SignatureFilmProps): ReactElement {
  return (
    <View aria-hidden style={styles.hideout}>
      <View ref={ref} collapsable={false} style={styles.film}>
        <Svg width={PAD_WIDTH} height={PAD_HEIGHT}>
          <InkPath d={traceStrokes(strokes)} color="black" />
        </Svg>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clipped and faint rather than hidden, since a hidden view is captured blank.
  hideout: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0.01,
    pointerEvents: 'none',
  },
  film: { width: IMAGE_WIDTH, height: IMAGE_HEIGHT, backgroundColor: 'white' },
  caption: { height: CAPTION_HEIGHT, fontSize: CAPTION_FONT_SIZE, color: 'black', textAlign: 'center' },
});
