import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import debounce from 'lodash.debounce';
import { type ReactElement, useState } from 'react';
import type { Cell } from '@domain/csv';
import { addDays, dateIn, formatDate } from '@domain/dates';
import { formatNumber } from '@domain/numbers';
import { ATTENDANCE_HEADINGS, type AttendanceQuery } from '@domain/safety/attendance';
import type { DateRange } from '@domain/safety/summary';
import { Restricted } from '@/components/account/Restricted';
import { Screen } from '@/components/frame';
import { DateRangeInputs } from '@/components/safety/ListFilters';
import {
  Button,
  Card,
  Chips,
  describeError,
  EmptyState,
  ErrorState,
  Input,
  LoadingState,
  Notice,
  Table,
  type TableColumn,
  Text,
} from '@/components/ui';
import { useAttendance } from '@/hooks/safety';
import { shareAttendance } from '@/services/safety/exports';

const USUAL_DAYS = 30;
const PREVIEW_ROWS = 25;
const TYPING_PAUSE_MS = 250;

const SCOPES = [
  { value: 'well', label: 'This well' },
  { value: 'all', label: 'All wells' },
] as const;

const readCell = (row: Cell[], heading: string): string => String(row[ATTENDANCE_HEADINGS.indexOf(heading)]);
const COLUMNS: TableColumn<Cell[]>[] = [
  { title: 'Name', cell: (row) => readCell(row, 'Name'), width: 140 },
  { title: 'Attendance', cell: (row) => readCell(row, 'Attendance'), width: 120 },
  { title: 'Date', cell: (row) => formatDate(readCell(row, 'Date')) },
  { title: 'Topic', cell: (row) => readCell(row, 'Topic'), width: 220 },
];

export default function AttendanceScreen(): ReactElement {
  return (
    <Restricted permission="readAllSafetyDocs">
      <Attendance />
    </Restricted>
  );
}

function Attendance(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const [scope, setScope] = useState<'well' | 'all'>('well');
  const [range, setRange] = useState<DateRange>(() => ({
    from: addDays(dateIn(Date.now(), 'UTC'), -USUAL_DAYS),
    to: null,
  }));
  const [person, setPerson] = useState('');
  const [typePerson] = useState(() => debounce(setPerson, TYPING_PAUSE_MS));
  const query: AttendanceQuery = { ...range, person };
  const { data: rows, error, refetch } = useAttendance(scope === 'well' ? wellId : null, query);
  const share = useMutation({ mutationFn: () => shareAttendance(rows ?? [], query) });

  const footer = (
    <>
      {share.isError && <Notice tone="critical">{describeError(share.error)}</Notice>}
      <Button
        large
        icon="export-variant"
        label="Share CSV"
        disabled={!rows?.length}
        busy={share.isPending}
        onPress={share.mutate}
      />
    </>
  );
  return (
    <Screen narrow title="Attendance" back={`/wells/${wellId}/safety`} footer={footer}>
      <Card>
        <Chips label="Wells" options={SCOPES} value={scope} onChange={setScope} />
        <Input
          label="Person or company"
          hint="Leave it empty for everyone."
          onChangeText={typePerson}
          autoCorrect={false}
        />
        <DateRangeInputs range={range} onChange={(change) => setRange({ ...range, ...change })} />
      </Card>
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!error && !rows && <LoadingState step="Reading the signatures" />}
      {rows?.length === 0 && (
        <EmptyState
          icon="account-search-outline"
          message={person === '' ? 'Nobody is listed on these dates' : 'Nobody matches'}
          detail={person === '' ? 'Try other dates, or all wells.' : 'Try other dates or another name.'}
        />
      )}
      {rows && rows.length > 0 && (
        <Card
          title="Preview"
          aside={
            <Text variant="caption">{`${Math.min(rows.length, PREVIEW_ROWS)} of ${formatNumber(rows.length)} rows`}</Text>
          }
        >
          <Table
            label="Attendance"
            columns={COLUMNS}
            rows={rows.slice(0, PREVIEW_ROWS)}
            rowKey={(_, index) => index}
          />
        </Card>
      )}
    </Screen>
  );
}
