import type { ReactElement } from 'react';
import { dateIn } from '@domain/dates';
import { buildCostReport } from '@domain/reports/costReport';
import { ReportExport } from '@/components/reports/ReportExport';
import { Text } from '@/components/ui';
import type { TabProps } from './wording';

export function ReportTab({ ledger }: TabProps): ReactElement {
  return (
    <ReportExport
      title="Cost report"
      build={() => buildCostReport(ledger, dateIn(Date.now(), ledger.well.timeZone))}
    >
      <Text color="secondary">
        Seven sections, from the well summary to the variance analysis. CSV opens in a spreadsheet, and text
        reads well in an email.
      </Text>
    </ReportExport>
  );
}
