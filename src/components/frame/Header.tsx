import { type Href, router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, type IconName, Text, useLayout } from '@/components/ui';
import { space, useTheme } from '@/theme';
import { FrameContext } from './FrameContext';
import { Title } from './Title';

const HEIGHT = 60;
/** A phone's header has room for this many of a screen's own actions; more move to a second line. */
const COMPACT_ACTIONS = 1;

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Where the arrow leads when there is no history, as after a link or a reload. False hides it. */
  back?: Href | false;
  actions?: readonly (HeaderAction | false | null | undefined)[];
  hideSettings?: boolean;
}

export function Header({
  title,
  subtitle,
  back = '/',
  actions = [],
  hideSettings,
  focused,
}: HeaderProps & { focused: boolean }): ReactElement {
  const { colors, night } = useTheme();
  const { status, alarmed, signedIn } = useContext(FrameContext);
  const { compact } = useLayout();
  const insets = useSafeAreaInsets();

  // Orange beside the crimson banner would compete with it.
  const slate = night || alarmed;
  const ink = slate ? 'onSlate' : 'onBrand';
  const buttons = actions.flatMap((action) =>
    action ? [<IconButton key={action.label} color={ink} {...action} />] : [],
  );
  const twoLines = compact && buttons.length > COMPACT_ACTIONS;
  const caption = subtitle !== undefined && (
    <Text
      variant="caption"
      color={ink}
      numberOfLines={twoLines ? 2 : 1}
      style={[styles.subtitle, (twoLines || !compact) && styles.fill]}
    >
      {subtitle}
    </Text>
  );

  return (
    <View
      role="banner"
      style={{
        backgroundColor: slate ? colors.slate : colors.brand,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {focused && <StatusBar style={slate ? 'light' : 'dark'} />}
      <View style={[styles.line, styles.firstLine, back === false && styles.indented]}>
        {back !== false && (
          <IconButton icon="arrow-left" label="Back" color={ink} onPress={() => goBack(back)} />
        )}
        <View style={[styles.fill, !compact && styles.titles]}>
          <Title text={title} color={ink} />
          {!twoLines && caption}
        </View>
        <View style={styles.status}>{focused && status}</View>
        {!twoLines && buttons}
        {signedIn && !hideSettings && (
          <IconButton
            icon="cog-outline"
            label="Settings"
            color={ink}
            onPress={() => router.push('/settings')}
          />
        )}
      </View>
      {twoLines && (
        <View style={[styles.line, styles.indented]}>
          {caption}
          {buttons}
        </View>
      )}
    </View>
  );
}

/** Goes to the previous screen, or to `fallback` when this one was opened directly. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
  },
  firstLine: { minHeight: HEIGHT },
  indented: { paddingLeft: space.lg },
  fill: { flex: 1, minWidth: 0 },
  titles: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  subtitle: { fontWeight: '600' },
  status: { marginHorizontal: space.sm },
});
