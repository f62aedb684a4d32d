import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { AuditQuery } from '@domain/protocol/audit';
import { Restricted } from '@/components/account/Restricted';
import { LongList, Screen } from '@/components/frame';
import { AuditFilters, AuditLine } from '@/components/team/AuditParts';
import { Button, Column, EmptyState, ErrorState, LoadingState, Notice, SectionLabel } from '@/components/ui';
import { useAuditEvents } from '@/hooks/team';
import { describeFailure } from '@/services/api';
import { shareFile } from '@/services/sharing';
import { fetchAuditCsv } from '@/services/team';
import { space } from '@/theme';

export default function AuditScreen(): ReactElement {
  return (
    <Restricted permission="readAudit">
      <AuditTrail />
    </Restricted>
  );
}

async function exportTrail(filter: AuditQuery): Promise<void> {
  await shareFile({ name: 'audit-trail.csv', mimeType: 'text/csv', content: await fetchAuditCsv(filter) });
}

function AuditTrail(): ReactElement {
  const [filter, setFilter] = useState<AuditQuery>({});
  const { data: events, error, refetch, hasNextPage, fetchNextPage } = useAuditEvents(filter);
  const exporting = useMutation({ mutationFn: exportTrail });

  const failure = exporting.error ?? (events && error);
  const exportButton = (
    <Button
      icon="export-variant"
      label="Export CSV"
      busy={exporting.isPending}
      onPress={() => exporting.mutate(filter)}
    />
  );
  const header = (
    <Column style={{ paddingBottom: space.sm }}>
      <AuditFilters onChange={setFilter} />
      {failure && <Notice tone="critical">{describeFailure(failure)}</Notice>}
      <SectionLabel aside={exportButton}>Newest first</SectionLabel>
    </Column>
  );

  function renderEmpty(): ReactElement {
    if (events) return <EmptyState icon="history" message="Nothing matches" detail="Widen the filters." />;
    if (error) return <ErrorState title="The audit trail cannot be shown" error={error} onRetry={refetch} />;
    return <LoadingState step="Asking the server for the audit trail" />;
  }

  return (
    <Screen title="Audit trail" back="/team" scroll={false} padded={false}>
      <LongList
        data={events}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AuditLine event={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmpty()}
        contentContainerStyle={{ padding: space.md }}
        onEndReached={() => void (hasNextPage && fetchNextPage({ cancelRefetch: false }))}
      />
    </Screen>
  );
}
