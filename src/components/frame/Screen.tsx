import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useContext, useRef } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '@/hooks/refresh';
import { makeStyles, space } from '@/theme';
import { FrameContext, ScrollToTopContext, TabBarContext } from './FrameContext';
import { Header, type HeaderProps } from './Header';

const NARROW_WIDTH = 760;

interface ScreenProps extends HeaderProps {
  children?: ReactNode;
  /** False for content that fills the screen or scrolls by itself, such as a FlashList. */
  scroll?: boolean;
  padded?: boolean;
  /** A centred column, for forms and reading. */
  narrow?: boolean;
  /** Stays above the scrolling content: filters or a tab strip. */
  toolbar?: ReactNode;
  /** Stays below it: the main action. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The frame of every route: header, alert banner, and a body that holds the content and its dialogs. */
export function Screen(props: ScreenProps): ReactElement {
  const { children, scroll = true, padded = true, narrow, toolbar, footer, onRefresh, ...header } = props;
  const styles = useStyles();
  const { banner } = useContext(FrameContext);
  const aboveTabBar = useContext(TabBarContext);
  const insets = useSafeAreaInsets();
  // Screens lower in the stack stay mounted; only the top one announces an alert.
  const focused = useIsFocused();
  const scroller = useRef<ScrollView>(null);
  const scrollToTop = useCallback(() => scroller.current?.scrollTo({ y: 0, animated: false }), []);
  const pull = usePullToRefresh(onRefresh);

  const column = [styles.column, narrow && styles.narrow];
  const content = [column, padded && styles.padded];
  const clearance = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...header} focused={focused} />
      {focused && banner}
      <View role="main" style={styles.fill}>
        <Portal.Host>
          <View style={[styles.fill, clearance]}>
            {toolbar && <View style={[column, styles.toolbar]}>{toolbar}</View>}
            {scroll ? (
              <ScrollView
                ref={scroller}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                refreshControl={onRefresh && <RefreshControl {...pull} />}
                contentContainerStyle={[content, styles.scrolled]}
              >
                <ScrollToTopContext value={scrollToTop}>{children}</ScrollToTopContext>
              </ScrollView>
            ) : (
              <View style={[content, styles.fill]}>{children}</View>
            )}
            {footer && (
              <View style={styles.footer}>
                <View style={[column, styles.padded]}>{footer}</View>
              </View>
            )}
          </View>
        </Portal.Host>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: space.md },
  narrow: { maxWidth: NARROW_WIDTH },
  padded: { padding: space.md },
  scrolled: { flexGrow: 1 },
  toolbar: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
}));
