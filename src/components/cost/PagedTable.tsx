import { type ComponentProps, type ReactElement, useState } from 'react';
import { formatNumber } from '@domain/numbers';
import { IconButton, Row, Table, Text } from '@/components/ui';

const PAGE_ROWS = 20;

/** Takes dated rows oldest first, and shows them newest first, a page at a time. */
export function PagedTable<Item>({ rows, ...table }: ComponentProps<typeof Table<Item>>): ReactElement {
  const [wantedPage, setPage] = useState(0);
  const lastPage = Math.max(0, Math.ceil(rows.length / PAGE_ROWS) - 1);
  const page = Math.min(wantedPage, lastPage);
  const first = page * PAGE_ROWS;
  const shown = [...rows].reverse().slice(first, first + PAGE_ROWS);
  return (
    <>
      <Table {...table} rows={shown} />
      {lastPage > 0 && (
        <Row justify="flex-end" gap="xs">
          <Text variant="caption">{`${formatNumber(first + 1)}–${formatNumber(first + shown.length)} of ${formatNumber(rows.length)}`}</Text>
          <IconButton
            icon="chevron-left"
            label={`${table.label}: newer`}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={`${table.label}: older`}
            disabled={page === lastPage}
            onPress={() => setPage(page + 1)}
          />
        </Row>
      )}
    </>
  );
}
