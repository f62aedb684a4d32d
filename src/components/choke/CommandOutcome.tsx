import type { ReactElement, ReactNode } from 'react';
import { describeChange, describeOutcome, STATE_LABELS } from '@domain/choke/log';
import type { ChokeCommand, CommandState } from '@domain/records/choke';
import { formatMoment } from '@/components/live/wording';
import { Badge, Column, Row, Text, type IconName } from '@/components/ui';
import { getServerTime } from '@/services/socket';
import type { Tone } from '@/theme';

export const STATE_LOOKS: Record<CommandState, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'timer-sand' },
  acked: { tone: 'good', icon: 'check' },
  rejected: { tone: 'critical', icon: 'close' },
  timedOut: { tone: 'warning', icon: 'help' },
};

interface CommandOutcomeProps {
  command: ChokeCommand;
  children?: ReactNode;
}

export function CommandOutcome({ command, children }: CommandOutcomeProps): ReactElement {
  return (
    <Column gap="xs" aria-live="polite" testID="choke-command">
      <Row gap="sm" wrap>
        <Badge label={STATE_LABELS[command.state]} {...STATE_LOOKS[command.state]} />
        <Text variant="strong">{describeChange(command)}</Text>
        <Text variant="caption">{formatMoment(command.sentAt, getServerTime())}</Text>
      </Row>
      <Text variant="caption">{describeOutcome(command)}</Text>
      {children}
    </Column>
  );
}
