import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';

export function NoReports(): ReactElement {
  return (
    <EmptyState
      icon="chart-line"
      message="No daily reports yet"
      detail="This chart fills in as reports are entered on the Input tab."
    />
  );
}
