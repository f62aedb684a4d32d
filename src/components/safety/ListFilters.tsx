import type { ReactElement } from 'react';
import type { ListFilter } from '@domain/safety/listing';
import type { DateRange } from '@domain/safety/summary';
import { Chips, Column, DateInput, FieldRow, type Option, SectionLabel } from '@/components/ui';

const KIND_OPTIONS: Option<ListFilter['kind']>[] = [
  { value: 'all', label: 'All' },
  { value: 'meeting', label: 'Meetings' },
  { value: 'jsa', label: 'JSAs' },
  { value: 'permit', label: 'Permits' },
  { value: 'incident', label: 'Incidents' },
];

const STATUS_OPTIONS: Option<ListFilter['status']>[] = [
  { value: 'all', label: 'Any' },
  { value: 'draft', label: 'Draft' },
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

interface ListFiltersProps {
  filter: ListFilter;
  showsIncidents: boolean;
  onChange: (change: Partial<ListFilter>) => void;
}

export function ListFilters({ filter, showsIncidents, onChange }: ListFiltersProps): ReactElement {
  const kinds = KIND_OPTIONS.filter(({ value }) => showsIncidents || value !== 'incident');
  return (
    <Column gap="sm">
      <SectionLabel>Kind</SectionLabel>
      <Chips label="Kind" options={kinds} value={filter.kind} onChange={(kind) => onChange({ kind })} />
      <SectionLabel>Status</SectionLabel>
      <Chips
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <DateRangeInputs range={filter} onChange={onChange} />
    </Column>
  );
}

export function DateRangeInputs({
  range: { from, to },
  onChange,
}: {
  range: DateRange;
  onChange: (change: Partial<DateRange>) => void;
}): ReactElement {
  const error = from !== null && to !== null && to < from ? 'This is before the first date.' : undefined;
  return (
    <FieldRow>
      <DateInput
        mode="date"
        label="From"
        value={from ?? ''}
        onChange={(date) => onChange({ from: date || null })}
      />
      <DateInput
        mode="date"
        label="To"
        value={to ?? ''}
        error={error}
        onChange={(date) => onChange({ to: date || null })}
      />
    </FieldRow>
  );
}
