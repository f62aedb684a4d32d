import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';

const WORDS = {
  report: { icon: 'chart-line', message: 'No daily reports yet', label: 'Enter a report' },
  npt: { icon: 'timer-sand', message: 'No NPT on this well', label: 'Enter an NPT event' },
} as const;

/** A tab with nothing to show, and the way to the Input tab for those who may use it. */
export function NothingEntered({ kind = 'report' }: { kind?: keyof typeof WORDS }): ReactElement {
  const canEnter = useCanWrite('enterCosts');
  const { label, ...words } = WORDS[kind];
  return canEnter ? (
    <EmptyState {...words} action={{ label, onPress: () => router.setParams({ tab: 'input' }) }} />
  ) : (
    <EmptyState
      {...words}
      detail="A cost controller, an engineer or an admin enters them on the Input tab."
    />
  );
}
