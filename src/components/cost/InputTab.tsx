import { memo, type ReactElement, useDeferredValue } from 'react';
import { describeRefusal } from '@domain/permissions';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { Notice, Panes } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';
import { useCan, useSession } from '@/hooks/session';
import { NewNptForm } from './NptForm';
import { NptList } from './NptList';
import { NewReportForm } from './ReportForm';
import { ReportList } from './ReportList';
import { SampleData } from './SampleData';
import type { TabProps } from './wording';

const KeptNptForm = memo(NewNptForm);

export function InputTab({ ledger }: TabProps): ReactElement {
  const { role } = useSession().actor;
  const isAllowed = useCan('enterCosts');
  const canEnter = useCanWrite('enterCosts');
  // A saved report's row should not wait for a form that it leaves unchanged.
  const nptLedger = useDeferredValue(ledger);
  const side = (
    <>
      <KeptNptForm ledger={nptLedger} />
      <SampleData ledger={ledger} />
    </>
  );
  return (
    <>
      {isAllowed ? <ReadOnlyNotice /> : <Notice>{describeRefusal(role, 'enterCosts')}</Notice>}
      {canEnter && <Panes sideWidth={400} main={<NewReportForm ledger={ledger} />} side={side} />}
      <ReportList ledger={ledger} />
      {ledger.nptEvents.length > 0 && <NptList ledger={ledger} />}
    </>
  );
}
