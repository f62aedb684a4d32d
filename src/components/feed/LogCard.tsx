import type { ReactElement } from 'react';
import { formatInstant } from '@domain/dates';
import type { StoreItem, StoreLog } from '@domain/protocol/feeds';
import { Card, describeError, Notice, Select, type Option } from '@/components/ui';
import type { LogChoice } from '@/hooks/feedSetup';

interface LogCardProps {
  /** Undefined until the store has been reached. */
  wells: StoreItem[] | undefined;
  choice: LogChoice;
}

export function LogCard({ wells, choice }: LogCardProps): ReactElement {
  const { wellUid, wellboreUid, logUid, wellbores, logs, choose } = choice;
  const failed = [wellbores, logs].find(({ error }) => error);
  const lack = wells ? describeLack(wells, choice) : null;

  return (
    <Card title="2. Log">
      <Select
        label="Well"
        options={wells?.map(toOption) ?? []}
        value={wellUid}
        disabled={!wells?.length}
        onChange={(uid) => choose({ wellUid: uid })}
      />
      <Select
        label="Wellbore"
        options={wellbores.data?.map(toOption) ?? []}
        value={wellboreUid}
        placeholder={wellbores.isFetching ? 'Asking the store…' : undefined}
        disabled={!wellbores.data?.length}
        onChange={(uid) => choose({ wellboreUid: uid })}
      />
      <Select
        label="Log"
        options={[...(logs.data ?? [])].sort(compareLogs).map(toLogOption)}
        value={logUid}
        placeholder={logs.isFetching ? 'Asking the store…' : undefined}
        disabled={!logs.data?.length}
        onChange={(uid) => choose({ logUid: uid })}
      />
      {lack !== null && <Notice tone="warning">{lack}</Notice>}
      {failed && (
        <Notice tone="critical" action={{ label: 'Retry', onPress: () => failed.refetch() }}>
          {describeError(failed.error)}
        </Notice>
      )}
    </Card>
  );
}

function describeLack(wells: StoreItem[], { wellbores, logs }: LogChoice): string | null {
  if (wells.length === 0) return "The store shows this user no wells. Ask the store's owner for access.";
  if (wellbores.data?.length === 0) return 'This well has no wellbore in the store. Choose another well.';
  const hasNoTimeLog = logs.data?.every(({ isTimeLog }) => !isTimeLog);
  return hasNoTimeLog ? 'This wellbore has no log indexed by time. Choose another wellbore.' : null;
}

function toOption({ uid, name }: StoreItem): Option<string> {
  return { value: uid, label: name };
}

/** The log that is being written now comes first. */
function compareLogs(a: StoreLog, b: StoreLog): number {
  return Number(b.isTimeLog) - Number(a.isTimeLog) || (b.endTime ?? 0) - (a.endTime ?? 0);
}

function toLogOption({ uid, name, isTimeLog, endTime }: StoreLog): Option<string> {
  if (!isTimeLog) return { value: uid, label: `${name} (not indexed by time)`, disabled: true };
  return { value: uid, label: endTime === null ? name : `${name} (to ${formatInstant(endTime)})` };
}
