import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { findOldValueProblem, findRangeProblem, type Change } from '@domain/choke/checks';
import { formatPsi } from '@domain/choke/setpoint';
import type { Confirmation } from '@domain/records/choke';
import { Button, Card, Notice, Text } from '@/components/ui';
import { useChoke, type Choke } from '@/hooks/choke';
import { useCanWrite } from '@/hooks/costs';
import { useCan, useSession } from '@/hooks/session';
import { ChokeGauges } from './ChokeGauges';
import { CommandOutcome } from './CommandOutcome';
import { ConfirmSetpoint } from './ConfirmSetpoint';
import { ControlBadge, ControlButton } from './Control';
import { SetpointEntry } from './SetpointEntry';

function findWithdrawal({ blocker, status }: Choke, change: Change): string | null {
  if (blocker || !status) return blocker;
  return (
    findOldValueProblem(status.plc?.activePsi ?? null, change.previousPsi) ??
    findRangeProblem(status, change.setpointPsi)
  );
}

interface ChokePanelProps {
  wellId: string;
  reveal: (part: View) => void;
}

export function ChokePanel({ wellId, reveal }: ChokePanelProps): ReactElement {
  const choke = useChoke(wellId);
  const { memberId } = useSession().actor;
  const isOperator = useCan('sendSetpoints');
  const canConnect = useCanWrite('connectRig');
  const [text, setText] = useState('');
  const [review, setReview] = useState<Change | null>(null);
  const [withdrawal, setWithdrawal] = useState<string | null>(null);
  const { status, command, blocker } = choke;

  // During the render rather than in an effect, so that a confirmation that no longer holds is never drawn.
  const reason = review && findWithdrawal(choke, review);
  if (reason) {
    setReview(null);
    setWithdrawal(reason);
  }

  function edit(next: string): void {
    setText(next);
    setWithdrawal(null);
  }

  function open(change: Change): void {
    setWithdrawal(null);
    setReview(change);
  }

  function send(change: Change, confirmations: Confirmation[]): void {
    choke.send(change, confirmations);
    setReview(null);
    setText('');
  }

  return (
    <Card
      hero
      title="Choke"
      stripe={blocker ? 'neutral' : 'info'}
      aside={<ControlBadge status={status} memberId={memberId} />}
      testID="choke-panel"
    >
      <ChokeGauges
        wellId={wellId}
        positionPct={status?.plc?.positionPct ?? null}
        setpointPsi={status?.plc?.activePsi ?? null}
        maxPsi={status?.maxPsi ?? null}
      />
      {isOperator && !choke.isUnconnected && (
        <SetpointEntry
          status={blocker ? null : status}
          text={text}
          onChangeText={edit}
          onReview={open}
          reveal={reveal}
        />
      )}
      {withdrawal !== null && (
        <Notice tone="warning">{`Confirmation withdrawn. Nothing was sent.${withdrawal === blocker ? '' : ` ${withdrawal}`}`}</Notice>
      )}
      {blocker !== null && command?.state !== 'pending' && (
        <Notice icon="lock-outline" testID="choke-blocker">
          {blocker}
        </Notice>
      )}
      {command && (
        <CommandOutcome command={command}>
          {command.state === 'timedOut' && (
            <Text variant="strong">
              {status?.plc
                ? `The PLC now reports ${formatPsi(status.plc.activePsi)} psi.`
                : "The PLC cannot be read now. Check the rig's HMI."}
            </Text>
          )}
        </CommandOutcome>
      )}
      {choke.controlRefusal !== null && <Notice tone="warning">{choke.controlRefusal}</Notice>}
      <ControlButton choke={choke} />
      {canConnect && (choke.isUnconnected || status?.isArmed === false) && (
        <Button
          kind="tint"
          icon="valve"
          label={choke.isUnconnected ? 'Connect a PLC' : 'Arm the PLC'}
          onPress={() => router.push(`/wells/${wellId}/plc`)}
        />
      )}
      {review && status && !reason && (
        <ConfirmSetpoint
          wellName={choke.wellName}
          status={status}
          change={review}
          onSend={(confirmations) => send(review, confirmations)}
          onCancel={() => setReview(null)}
        />
      )}
    </Card>
  );
}
