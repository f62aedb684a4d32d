import { memo, type ReactElement } from 'react';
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
    cell: (row) => <KeptEditButton row={row} label={`Edit the ${describe(row)}`} onEdit={onEdit} />,
  };
}

interface EditButtonProps<Item> {
  row: Item;
  label: string;
  onEdit: (row: Item) => void;
}

function EditButton<Item>({ row, label, onEdit }: EditButtonProps<Item>): ReactElement {
  return <IconButton icon="pencil-outline" label={label} onPress={() => onEdit(row)} />;
}

/** The dearest cell of a row, and a save changes only one row. */
const KeptEditButton = memo(EditButton) as typeof EditButton;
