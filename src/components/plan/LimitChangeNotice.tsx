import { useState, type ReactElement } from 'react';
import { formatClock, HOUR_MS } from '@domain/dates';
import { formatNumber } from '@domain/numbers';
import { isWellOperator, operatorListId } from '@domain/records/choke';
import { Notice } from '@/components/ui';
import { useLocalQuery } from '@/hooks/records';
import { useCan, useSession } from '@/hooks/session';
import { readPreference, writePreference } from '@/services/preferences';
import { getServerTime } from '@/services/socket';

/** A tour. An operator who comes on later starts from the limit on the panel. */
const NEWS_MS = 12 * HOUR_MS;

/** Tells a well's operators, on any screen, that an approval has changed its limits. */
export function LimitChangeNotice(): ReactElement | null {
  const { actor } = useSession();
  const isOperator = useCan('sendSetpoints');
  const preference = `limitsSeen.${actor.memberId}`;
  const [seenUpTo, setSeenUpTo] = useState(() => Number(readPreference(preference)));

  const { data: news } = useLocalQuery(
    ['limitChange', seenUpTo],
    ['planDecision', 'operatorList'],
    async ({ records }) => {
      const since = Math.max(seenUpTo, getServerTime() - NEWS_MS);
      const decisions = isOperator ? await records.list('planDecision') : [];
      const approvals = decisions.filter(
        ({ decision, decidedAt }) => decision === 'approved' && decidedAt > since,
      );
      for (const approval of approvals.sort((a, b) => a.decidedAt - b.decidedAt)) {
        if (!isWellOperator(await records.get('operatorList', operatorListId(approval.wellId)), actor))
          continue;
        return { ...approval, wellName: (await records.get('well', approval.wellId))?.name };
      }
      return null;
    },
  );
  if (!news) return null;

  const { wellName, revision, decidedAt, oldMaxPsi, newMaxPsi } = news;
  function dismiss(): void {
    writePreference(preference, String(decidedAt));
    setSeenUpTo(decidedAt);
  }

  return (
    <Notice tone="warning" title={`${wellName} has new limits`} action={{ label: 'Seen', onPress: dismiss }}>
      {`Plan revision ${revision} was approved at ${formatClock(decidedAt)}. The maximum back pressure is ${formatNumber(newMaxPsi)} psi${oldMaxPsi === null ? '' : `, and was ${formatNumber(oldMaxPsi)}`}.`}
    </Notice>
  );
}
