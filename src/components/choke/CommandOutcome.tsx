import type { ReactElement, ReactNode } from 'react';
import { describeChange, describeOutcome } from '@domain/choke/log';
import { formatClock } from '@domain/dates';
import type { ChokeCommand, CommandState } from '@domain/records/choke';
import { Badge, Column, Row, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const STATE_LOOKS: Record<CommandState, { label: string; tone: Tone; icon: IconName }> = {
  pending: { label: 'Pending', tone: 'neutral', icon: 'timer-sand' },
  acked: { label: 'Acked', tone: 'good', icon: 'check' },
  rejected: { label: 'Rejected', tone: 'critical', icon: 'close' },
  timedOut: { label: 'Timed out', tone: 'warning', icon: 'help' },
};

interface CommandOutcomeProps {
  command: ChokeCommand;
  children?: ReactNode;
}

export function CommandOutcome({ command, children }: CommandOutcomeProps): ReactElement {
  return (
    <Column gap="xs" aria-live="polite" testID="choke-command">
      <Row gap="sm" wrap>
        <Badge {...STATE_LOOKS[command.state]} />
        <Text variant="strong">{describeChange(command)}</Text>
        <Text variant="caption">{formatClock(command.sentAt)}</Text>
      </Row>
      <Text variant="caption">{describeOutcome(command)}</Text>
      {children}
    </Column>
  );
}
