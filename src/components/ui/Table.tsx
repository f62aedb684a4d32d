import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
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
  // Text that follows a right-aligned figure would otherwise read as one cell with it.
  const cellStyles = columns.map((column, index) => [
    styles.cell,
    placeCell(column),
    !column.numeric && columns[index - 1]?.numeric && styles.setOff,
  ]);
  const minWidth = columns.reduce((sum, { width = USUAL_COLUMN_WIDTH }) => sum + width, 0);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={{ width: '100%', minWidth }}
    >
      <View role="table" aria-label={label} style={styles.table}>
        <View role="row" style={styles.header}>
          {columns.map((column, index) => (
            <View key={index} role="columnheader" style={cellStyles[index]}>
              <Text variant="label" align={column.numeric ? 'right' : 'left'}>
                {column.title}
              </Text>
            </View>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View key={rowKey(row, rowIndex)} role="row" style={styles.row}>
            {columns.map((column, index) => {
              const content = column.cell(row);
              return (
                <View key={index} role="cell" style={cellStyles[index]}>
                  {typeof content === 'object' ? (
                    content
                  ) : (
                    <Text
                      variant={isStrong?.(row) ? 'strong' : 'body'}
                      style={[styles.text, column.numeric && styles.figure]}
                    >
                      {content}
                    </Text>
                  )}
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function placeCell<Item>({ width = USUAL_COLUMN_WIDTH, numeric }: TableColumn<Item>): ViewStyle {
  return { flex: width, alignItems: numeric ? 'flex-end' : 'flex-start' };
}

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
