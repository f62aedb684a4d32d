import { useState, type ReactElement } from 'react';
import { listCautions, type Change } from '@domain/choke/checks';
import { formatPsi } from '@domain/choke/setpoint';
import type { Bottomhole, ChokeStatus } from '@domain/choke/status';
import { formatInstant } from '@domain/dates';
import { placeInWindow } from '@domain/hydraulics';
import { formatNumber } from '@domain/numbers';
import type { Confirmation } from '@domain/records/choke';
import { Badge, Button, Column, Dialog, Divider, Fact, Icon, Notice, Row, Text } from '@/components/ui';
import { PausedButton } from './PausedButton';

/** Longer than any double tap, so that the tap that opened a step cannot also pass it. */
const FIRST_PAUSE_MS = 400;
const SECOND_PAUSE_MS = 1_200;

const PLACE_LABELS = { below: 'Below the window', inside: 'Inside the window', above: 'Above the window' };

interface ConfirmSetpointProps {
  wellName: string;
  status: ChokeStatus;
  change: Change;
  onSend: (confirmations: Confirmation[]) => void;
  onCancel: () => void;
}

export function ConfirmSetpoint({
  wellName,
  status,
  change,
  onSend,
  onCancel,
}: ConfirmSetpointProps): ReactElement {
  const [isReviewed, setIsReviewed] = useState(false);
  const cautions = listCautions(status, change);
  const reasons = cautions.map(({ confirmation }) => confirmation);
  const target = `${formatPsi(change.setpointPsi)} psi`;

  const confirm = isReviewed ? (
    <PausedButton
      // A reason that appears while the dialog is open starts the pause again.
      key={`second ${reasons.join()}`}
      pauseMs={SECOND_PAUSE_MS}
      kind="danger"
      label={`Yes, send ${target}`}
      onPress={() => onSend(['reviewed', ...reasons])}
    />
  ) : (
    <PausedButton
      key="first"
      pauseMs={FIRST_PAUSE_MS}
      kind="slate"
      label={`Confirm ${target}`}
      onPress={() => (cautions.length > 0 ? setIsReviewed(true) : onSend(['reviewed']))}
    />
  );

  return (
    <Dialog
      visible
      title={isReviewed ? `Confirm again for ${wellName}` : `New setpoint for ${wellName}`}
      onDismiss={onCancel}
      actions={
        <>
          <Button large kind="tint" label="Cancel" onPress={onCancel} />
          {confirm}
        </>
      }
    >
      <Row justify="center" gap="xl">
        <Pressure label="Old" psi={change.previousPsi} />
        <Icon name="arrow-right" size={30} color="secondary" />
        <Pressure label="New" psi={change.setpointPsi} />
      </Row>
      <Divider />
      {isReviewed ? (
        cautions.map(({ confirmation, message }) => (
          <Notice key={confirmation} tone="warning">
            {message}
          </Notice>
        ))
      ) : (
        <>
          <Fact label="Back pressure now" value={`${formatNumber(status.sbpPsi)} psi`} />
          <BottomholeFacts bottomhole={status.bottomhole} setpointPsi={change.setpointPsi} />
          {cautions.length > 0 && <Text variant="caption">This change needs a second confirm.</Text>}
        </>
      )}
    </Dialog>
  );
}

function Pressure({ label, psi }: { label: string; psi: number }): ReactElement {
  return (
    <Column gap="none" accessible>
      <Text variant="label" align="center">
        {label}
      </Text>
      <Text variant="display" align="center">
        {formatPsi(psi)}
        <Text variant="caption"> psi</Text>
      </Text>
    </Column>
  );
}

function BottomholeFacts({
  bottomhole,
  setpointPsi,
}: {
  bottomhole: Bottomhole | null;
  setpointPsi: number;
}): ReactElement {
  if (!bottomhole) {
    return (
      <Notice tone="warning">
        The resulting bottomhole pressure is unknown. It needs mud weight, vertical depth, flow in and
        friction.
      </Notice>
    );
  }
  const { window, staleFrom } = bottomhole;
  const bhpPsi = bottomhole.basePsi + setpointPsi;
  const place = window && placeInWindow(bhpPsi, window);
  return (
    <>
      <Fact label="Resulting bottomhole pressure" value={`${formatNumber(bhpPsi)} psi`} />
      <Fact
        label="Plan's window"
        value={
          window
            ? `${formatNumber(window.porePsi)}–${formatNumber(window.fracPsi)} psi`
            : 'None at this depth'
        }
      />
      {staleFrom !== null && (
        <Notice tone="warning">{`The mud weight or vertical depth is stale, from ${formatInstant(staleFrom)}.`}</Notice>
      )}
      {place && (
        <Badge
          label={PLACE_LABELS[place]}
          tone={place === 'inside' ? 'good' : 'critical'}
          icon={place === 'inside' ? 'check' : 'alert'}
        />
      )}
    </>
  );
}
