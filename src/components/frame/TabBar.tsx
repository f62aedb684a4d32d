import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName, Text, Touchable, useLayout } from '@/components/ui';
import { makeStyles, space, touch } from '@/theme';

const MARKER_HEIGHT = 3;

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
}

interface TabBarProps {
  tabs: readonly Tab[];
  current: string;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, current, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { compact } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" aria-label="Parts of this well" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const ink = selected ? 'onTint' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => selected || onSelect(name)}
              style={[styles.tab, !compact && styles.wideTab, selected && styles.selected]}
            >
              <Icon name={icon} size={24} color={ink} />
              <Text
                variant={compact ? 'caption' : 'strong'}
                color={ink}
                numberOfLines={1}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: touch.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: MARKER_HEIGHT,
    borderTopColor: 'transparent',
  },
  wideTab: { flexDirection: 'row', gap: space.sm },
  selected: { backgroundColor: colors.tint, borderTopColor: colors.brand },
  label: { fontWeight: '700' },
}));
