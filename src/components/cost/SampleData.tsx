import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { hasSampleRows } from '@domain/costs/ledger';
import { createSampleRows, SAMPLE_DAYS } from '@domain/costs/sample';
import { Button, Card, describeError, Notice, Text } from '@/components/ui';
import { useRecordWriter } from '@/hooks/records';
import { useSession } from '@/hooks/session';
import { createId } from '@/services/ids';
import type { TabProps } from './wording';

/** Offers sample rows on a well with no reports, and their removal once they are there. */
export function SampleData({ ledger }: TabProps): ReactElement | null {
  const { saveAll } = useRecordWriter();
  const { memberId } = useSession().actor;
  const isLoaded = hasSampleRows(ledger);

  function load(): Promise<void> {
    const { reports, nptEvents } = createSampleRows(ledger, { memberId, createId });
    return saveAll([
      ...reports.map((record) => ({ entity: 'dailyCost', record }) as const),
      ...nptEvents.map((record) => ({ entity: 'nptEvent', record }) as const),
    ]);
  }

  function remove(): Promise<void> {
    const rows = [
      ...ledger.reports.map((row) => ({ ...row, entity: 'dailyCost' }) as const),
      ...ledger.nptEvents.map((row) => ({ ...row, entity: 'nptEvent' }) as const),
    ];
    return saveAll(
      [],
      rows.filter(({ isSample }) => isSample),
    );
  }

  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    mutationFn: isLoaded ? remove : load,
  });
  if (!isLoaded && ledger.reports.length > 0) return null;
  return (
    <Card title="Sample data">
      <Text color="secondary">
        {isLoaded
          ? 'Removing it keeps the reports and events that you entered yourself.'
          : `Try the dashboard with ${SAMPLE_DAYS} made-up days. They stay on this tablet.`}
      </Text>
      <Button
        kind="tint"
        label={isLoaded ? 'Remove sample data' : 'Load sample data'}
        busy={isPending}
        onPress={() => mutate()}
      />
      {error && <Notice tone="critical">{describeError(error)}</Notice>}
    </Card>
  );
}
