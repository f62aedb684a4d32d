import { IconButton, type TableColumn } from '@/components/ui';

/** A phone gets only the columns that matter most, so that none is cut off. */
export function fitColumns<Item>(
  compact: boolean,
  columns: (TableColumn<Item> & { tabletOnly?: boolean })[],
): TableColumn<Item>[] {
  return columns.filter(({ tabletOnly }) => !(compact && tabletOnly));
}

export function editColumn<Item>(
  describe: (row: Item) => string,
  onEdit: (row: Item) => void,
): TableColumn<Item> {
  return {
    title: 'Edit',
    numeric: true,
    width: 56,
    cell: (row) => (
      <IconButton icon="pencil-outline" label={`Edit the ${describe(row)}`} onPress={() => onEdit(row)} />
    ),
  };
}
