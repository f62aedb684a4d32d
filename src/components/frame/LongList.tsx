import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePullToRefresh, useRefresh } from '@/hooks/refresh';

/**
 * A FlashList that fills its screen and pulls to refresh. A browser gives a screen no size at start-up or
 * while it is covered, and the list would then draw every row, so there it waits, and comes back where it was.
 */
export function LongList<Item>(props: FlashListProps<Item>): ReactElement {
  const isFocused = useIsFocused();
  const pull = usePullToRefresh(useRefresh());
  const [hasSize, setHasSize] = useState(false);
  const [firstInView, setFirstInView] = useState(0);
  const canDraw = Platform.OS !== 'web' || (isFocused && hasSize);

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}>
      {canDraw && (
        <FlashList
          initialScrollIndex={
            firstInView > 0 && firstInView < (props.data?.length ?? 0) ? firstInView : undefined
          }
          onViewableItemsChanged={({ viewableItems }) => setFirstInView(viewableItems[0]?.index ?? 0)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          {...pull}
          {...props}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
