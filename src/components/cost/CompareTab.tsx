import { type ReactElement, useState } from 'react';
import { canCompare, compareWells, MAX_COMPARED_WELLS, MIN_COMPARED_WELLS } from '@domain/costs/compare';
import { countOf } from '@domain/numbers';
import { searchWells, sortWells } from '@domain/wellList';
import { Button, Card, Chip, ErrorState, Input, LoadingState, Row, Text } from '@/components/ui';
import { useLedgers } from '@/hooks/costs';
import { useRecords } from '@/hooks/records';
import { ComparisonView } from './ComparisonView';
import type { TabProps } from './wording';

const MOST_OFFERED = 15;

export function CompareTab({ ledger }: TabProps): ReactElement {
  const wells = sortWells(useRecords('well').data ?? []);
  const [picked, setPicked] = useState([ledger.well.id]);
  const [isCompared, setCompared] = useState(false);
  const [search, setSearch] = useState('');

  const found = searchWells(wells, search).slice(0, MOST_OFFERED);
  const offered = wells.filter((well) => found.includes(well) || picked.includes(well.id));

  function toggle(wellId: string): void {
    setCompared(false);
    setPicked(picked.includes(wellId) ? picked.filter((id) => id !== wellId) : [...picked, wellId]);
  }

  return (
    <>
      <Card title="Wells to compare">
        {wells.length > MOST_OFFERED && <Input label="Find a well" value={search} onChangeText={setSearch} />}
        <Row wrap gap="sm">
          {offered.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              icon={picked.includes(id) ? 'check' : undefined}
              selected={picked.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </Row>
        <Row justify="space-between">
          <Text color={picked.length > MAX_COMPARED_WELLS ? 'criticalText' : 'secondary'} aria-live="polite">
            {`${countOf(picked.length, 'well')} selected.`}
            {!canCompare(picked.length) &&
              (wells.length === 1
                ? ' There is no other well yet.'
                : ` Pick ${MIN_COMPARED_WELLS} or ${MAX_COMPARED_WELLS}.`)}
          </Text>
          <Button
            icon="compare-horizontal"
            label="Compare"
            disabled={!canCompare(picked.length)}
            onPress={() => setCompared(true)}
          />
        </Row>
      </Card>
      {isCompared && <Result wellIds={picked} />}
    </>
  );
}

function Result({ wellIds }: { wellIds: string[] }): ReactElement {
  const { data: ledgers, error, refetch } = useLedgers(wellIds);
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!ledgers) return <LoadingState step="Reading the wells' costs" />;
  if (!canCompare(ledgers.length))
    return <ErrorState error="One of these wells is no longer on this tablet. Pick again." />;
  return <ComparisonView comparison={compareWells(ledgers)} />;
}
