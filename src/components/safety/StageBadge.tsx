import type { ReactElement } from 'react';
import { type Stage, STAGES } from '@domain/safety/summary';
import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const STAGE_LOOKS: Record<Stage, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  reopened: { tone: 'warning', icon: 'account-clock-outline' },
  saved: { tone: 'good', icon: 'check-circle' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  active: { tone: 'good', icon: 'play-circle' },
  expired: { tone: 'critical', icon: 'timer-off-outline' },
  closedOut: { tone: 'info', icon: 'check-all' },
  voided: { tone: 'neutral', icon: 'cancel' },
};

export function StageBadge({ stage }: { stage: Stage }): ReactElement {
  return <Badge label={STAGES[stage].label} {...STAGE_LOOKS[stage]} />;
}
