import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { dateIn, formatDate } from '@domain/dates';
import { countOf, parseNumber, type Parsed } from '@domain/numbers';
import { listLogEntries, type LogEntry, readYear } from '@domain/osha/log';
import { buildOshaReport } from '@domain/osha/report';
import type { Incident } from '@domain/records/incidents';
import type { Well } from '@domain/records/wells';
import type { ReportDocument } from '@domain/reports/document';
import { ReportExport } from '@/components/reports/ReportExport';
import { Button, Column, FieldRow, Input, Notice, Row, Select, Text } from '@/components/ui';
import { useSession } from '@/hooks/session';

/** Finishing one brings up the next. */
const MAX_TO_FINISH = 3;

interface OshaExportProps {
  well: Well;
  wells: readonly Well[];
  /** Of all wells. */
  incidents: readonly Incident[];
}

function parseOptionalCount(text: string): Parsed<number | null> {
  if (text.trim() === '') return { value: null };
  const parsed = parseNumber(text);
  return parsed.error === undefined && parsed.value < 0 ? { error: 'This cannot be negative.' } : parsed;
}

export function OshaExport({ well, wells, incidents }: OshaExportProps): ReactElement {
  const { organization } = useSession();
  const [thisYear] = useState(() => readYear({ date: dateIn(Date.now(), well.timeZone) }));
  const [year, setYear] = useState(thisYear);
  const [scope, setScope] = useState<'all' | 'well'>('all');
  const [employeesText, setEmployeesText] = useState('');
  const [hoursText, setHoursText] = useState('');

  const employees = parseOptionalCount(employeesText);
  const hours = parseOptionalCount(hoursText);
  // Last year's summary is due in February even if it had no cases.
  const years = [...new Set([thisYear, thisYear - 1, ...incidents.map(readYear)])].sort((a, b) => b - a);
  const covered = incidents.filter(({ wellId }) => scope === 'all' || wellId === well.id);
  const entries = listLogEntries(covered, year);
  const incomplete = entries.filter(({ missing }) => missing.length > 0);

  function build(): ReportDocument {
    return buildOshaReport({
      year,
      establishment: scope === 'all' ? organization.name : well.name,
      incidents: covered,
      wellNames: new Map(wells.map(({ id, name }) => [id, name])),
      averageEmployees: employees.value ?? null,
      hoursWorked: hours.value ?? null,
    });
  }

  const scopes = [
    { value: 'all', label: 'All wells' },
    { value: 'well', label: well.name },
  ] as const;
  const optional = { keyboardType: 'decimal-pad', hint: 'Optional, for Form 300A.' } as const;
  return (
    <ReportExport title="Forms 300 and 300A" build={employees.error || hours.error ? null : build}>
      <FieldRow>
        <Select
          label="Year"
          value={year}
          onChange={setYear}
          options={years.map((value) => ({ value, label: String(value) }))}
        />
        <Select label="Wells" value={scope} onChange={setScope} options={scopes} />
        <Input
          label="Average employees"
          {...optional}
          value={employeesText}
          onChangeText={setEmployeesText}
          error={employees.error}
        />
        <Input
          label="Hours worked"
          {...optional}
          value={hoursText}
          onChangeText={setHoursText}
          error={hours.error}
        />
      </FieldRow>
      <Notice tone={incomplete.length > 0 ? 'warning' : 'info'}>
        {`${countOf(entries.length, 'recordable case')} in ${year}.`}
        {incomplete.length > 0 &&
          ` The export lists what is missing from ${countOf(incomplete.length, 'incomplete entry', 'incomplete entries')}.`}
      </Notice>
      {incomplete.slice(0, MAX_TO_FINISH).map((entry) => (
        <IncompleteEntry key={entry.incident.id} entry={entry} />
      ))}
    </ReportExport>
  );
}

function IncompleteEntry({ entry: { incident, caseNumber, missing } }: { entry: LogEntry }): ReactElement {
  return (
    <Row>
      <Column grow gap="none">
        <Text numberOfLines={1}>{incident.description}</Text>
        <Text variant="caption">{`${formatDate(incident.date)} · Missing: ${missing.join(', ')}`}</Text>
      </Column>
      <Button
        kind="tint"
        label="Finish"
        accessibilityLabel={`Finish case ${caseNumber}`}
        onPress={() => router.push(`/wells/${incident.wellId}/incident/${incident.id}`)}
      />
    </Row>
  );
}
