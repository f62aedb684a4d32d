import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { space, useTheme } from '@/theme';
import { Text } from './Text';

const TWO_PANE_WIDTH = 960;
const TABLET_WIDTH = 600;

interface Layout {
  /** A landscape tablet: room for two panes side by side. */
  twoPane: boolean;
  /** A phone. */
  compact: boolean;
  width: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { twoPane: width >= TWO_PANE_WIDTH, compact: width < TABLET_WIDTH, width };
}

interface BoxProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

interface RowProps extends BoxProps {
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'baseline' | 'stretch';
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
}

export function Column({ gap = 'md', grow, style, ...rest }: BoxProps): ReactElement {
  return <View style={[{ gap: gap === 'none' ? 0 : space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, align = 'center', justify, style, ...rest }: RowProps): ReactElement {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <Column
      style={[{ flexDirection: 'row', flexWrap, alignItems: align, justifyContent: justify }, style]}
      {...rest}
    />
  );
}

interface PanesProps {
  main: ReactNode;
  side: ReactNode;
  sideWidth?: number;
  sideFirst?: boolean;
}

/** Side by side on a landscape tablet, stacked elsewhere. Turning the tablet keeps both panes' state. */
export function Panes({ main, side, sideWidth = 360, sideFirst = false }: PanesProps): ReactElement {
  const { twoPane } = useLayout();
  const sidePane = <Column style={twoPane && { width: sideWidth }}>{side}</Column>;
  return (
    <Column style={twoPane && styles.panes}>
      {sideFirst && sidePane}
      <Column grow={twoPane}>{main}</Column>
      {!sideFirst && sidePane}
    </Column>
  );
}

export const SectionLabel = memo(function SectionLabel({
  children,
  aside,
}: {
  children: ReactNode;
  aside?: ReactNode;
}): ReactElement {
  return (
    <Row justify="space-between">
      <Text variant="label" role="heading">
        {children}
      </Text>
      {aside}
    </Row>
  );
});

/** A name at the left and its value at the right. */
export const Fact = memo(function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row justify="space-between" align="baseline">
      <Text color="secondary">{label}</Text>
      <Text variant="strong" align="right">
        {value}
      </Text>
    </Row>
  );
});

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  panes: { flexDirection: 'row', flexGrow: 1 },
});
