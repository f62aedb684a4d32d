import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, space, touch } from '@/theme';
import { Text } from './Text';

const USUAL_COLUMN_WIDTH = 96;

export interface TableColumn<Item> {
  title: string;
  cell: (row: Item) => ReactNode;
  /** Right-aligned, in tabular figures. */
  numeric?: boolean;
  /** The least width. Spare room is shared in the same proportion. */
  width?: number;
}

interface TableProps<Item> {
  /** Names the table for a screen reader. */
  label: string;
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  rowKey: (row: Item, index: number) => string | number;
  /** Which rows are bold, such as totals. */
  isStrong?: (row: Item) => boolean;
}

/** For tens of rows; it scrolls sideways where it does not fit. Long lists belong in a FlashList. */
export function Table<Item>({ label, columns, rows, rowKey, isStrong }: TableProps<Item>): ReactElement {
  const styles = useStyles();
  const places = columns.map(({ width = USUAL_COLUMN_WIDTH, numeric = false }, index) => ({
    width,
    numeric,
    // Text that follows a right-aligned figure would otherwise read as one cell with it.
    isSetOff: !numeric && Boolean(columns[index - 1]?.numeric),
  }));
  const minWidth = places.reduce((sum, { width }) => sum + width, 0);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={{ width: '100%', minWidth }}
    >
      <View role="table" aria-label={label} style={styles.table}>
        <View role="row" style={styles.header}>
          {places.map((place, index) => (
            <Cell key={index} {...place} variant="label">
              {columns[index]?.title}
            </Cell>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View key={rowKey(row, rowIndex)} role="row" style={styles.row}>
            {places.map((place, index) => (
              <Cell key={index} {...place} variant={isStrong?.(row) ? 'strong' : 'body'}>
                {columns[index]?.cell(row)}
              </Cell>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

interface CellProps {
  children: ReactNode;
  /** "label" is a column's header. */
  variant: 'label' | 'body' | 'strong';
  width: number;
  numeric: boolean;
  isSetOff: boolean;
}

/** Takes plain values, so that a table in which one figure changes draws only that cell again. */
const Cell = memo(function Cell({ children, variant, width, numeric, isSetOff }: CellProps): ReactElement {
  const styles = useStyles();
  const isHeader = variant === 'label';
  return (
    <View
      role={isHeader ? 'columnheader' : 'cell'}
      style={[
        styles.cell,
        { flex: width, alignItems: numeric ? 'flex-end' : 'flex-start' },
        isSetOff && styles.setOff,
      ]}
    >
      {typeof children === 'object' ? (
        children
      ) : (
        <Text variant={variant} style={[!isHeader && styles.text, numeric && styles.figure]}>
          {children}
        </Text>
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  table: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-end' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch.normal - space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  cell: { paddingHorizontal: space.xs, paddingVertical: 6 },
  setOff: { paddingLeft: space.lg },
  text: { fontSize: 15, maxWidth: '100%' },
  figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
}));
