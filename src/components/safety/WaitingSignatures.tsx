import type { ReactElement } from 'react';
import { isWaitingFor } from '@domain/safety/summary';
import { Column, SectionLabel, Text } from '@/components/ui';
import { useRecords } from '@/hooks/records';
import { useSafetyClock, useSafetySummaries } from '@/hooks/safety';
import { useSession } from '@/hooks/session';
import { DocumentRow } from './ListRow';
import { LostEdits } from './LostEdits';

/** More would push the wells off the screen. */
const MAX_SHOWN = 3;

export const WAITING_LABEL = 'Waiting for your signature';

/** For the Well List: the safety documents that need the signed-in member, on any well. */
export function WaitingSignatures(): ReactElement {
  return (
    <>
      <LostEdits />
      <Unsigned />
    </>
  );
}

function Unsigned(): ReactElement | null {
  const { memberId } = useSession().actor;
  const now = useSafetyClock();
  const wells = useRecords('well').data;
  const summaries = useSafetySummaries({ waitingFor: memberId }).data ?? [];
  const waiting = summaries.filter((summary) => isWaitingFor(summary, memberId, now));
  if (waiting.length === 0) return null;

  const more = waiting.length > MAX_SHOWN && (
    <Text variant="caption">{waiting.length - MAX_SHOWN} more on the Safety tabs</Text>
  );
  return (
    <Column gap="sm">
      <SectionLabel aside={more}>{WAITING_LABEL}</SectionLabel>
      {waiting.slice(0, MAX_SHOWN).map((summary, index) => (
        <Column key={summary.id} gap="xs">
          {summary.wellId !== waiting[index - 1]?.wellId && (
            <Text variant="caption">On {wells?.find(({ id }) => id === summary.wellId)?.name}</Text>
          )}
          <DocumentRow summary={summary} now={now} />
        </Column>
      ))}
    </Column>
  );
}
