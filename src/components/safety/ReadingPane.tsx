import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, useLayout } from '@/components/ui';
import { space } from '@/theme';

/** Room inside a scrolling pane for its cards' shadows. */
export const SHADOW_ROOM = 3;
/** Less than this out of view is only a card's padding. */
const UNREAD_MARGIN = 16;
/** A step keeps the last lines in view. */
const STEP_SHARE = 0.7;

interface ReadingPaneProps {
  children: ReactNode;
  /** Somebody is about to sign for what it holds, so it says when there is more. */
  isBeingSigned: boolean;
  onHeight: (height: number) => void;
}

/** On a landscape tablet it scrolls in the room that the pad leaves. Elsewhere it is part of the page. */
export function ReadingPane({ children, isBeingSigned, onHeight }: ReadingPaneProps): ReactElement {
  const { twoPane } = useLayout();
  const pane = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const hasMore = twoPane && isBeingSigned && height > 0 && contentHeight - height - offset > UNREAD_MARGIN;

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={pane}
        tabIndex={0}
        scrollEnabled={twoPane}
        persistentScrollbar
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        onContentSizeChange={(_, measured) => setContentHeight(measured)}
        onLayout={({ nativeEvent: { layout } }) => {
          setHeight(layout.height);
          onHeight(layout.height);
        }}
        style={styles.pane}
        contentContainerStyle={styles.stack}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <Button
          kind="slate"
          icon="chevron-down"
          label="Read on"
          onPress={() => pane.current?.scrollTo({ y: offset + height * STEP_SHARE })}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, margin: -SHADOW_ROOM },
  pane: { flexGrow: 0 },
  stack: { gap: space.md, padding: SHADOW_ROOM },
  more: { position: 'absolute', right: space.lg, bottom: space.sm },
});
