import { useFormikContext, type FormikErrors } from 'formik';
import { useState, type ReactElement } from 'react';
import { parseSetpoint } from '@domain/choke/setpoint';
import { formatInstant } from '@domain/dates';
import { can } from '@domain/permissions';
import type { PlcConnection } from '@domain/protocol/choke';
import { operatorListId } from '@domain/records/choke';
import type { Member } from '@domain/records/team';
import {
  Badge,
  Button,
  Card,
  Chip,
  ConfirmDialog,
  FieldFrame,
  Form,
  FormDialog,
  Notice,
  NumberField,
  Row,
  Text,
} from '@/components/ui';
import { usePlcActions } from '@/hooks/plc';
import { useRecord, useRecords } from '@/hooks/records';

interface ArmValues {
  operatorIds: string[];
  panelPsi: string;
}

function validate({ operatorIds, panelPsi }: ArmValues): FormikErrors<ArmValues> {
  const { error } = parseSetpoint(panelPsi);
  return {
    ...(operatorIds.length === 0 && { operatorIds: "Name at least one of the well's operators." }),
    ...(error !== undefined && { panelPsi: error }),
  };
}

interface PlcArmingProps {
  wellId: string;
  plc: PlcConnection;
  /** Arming proves the saved settings, not the ones on screen. */
  hasUnsavedSettings: boolean;
}

export function PlcArming({ wellId, plc, hasUnsavedSettings }: PlcArmingProps): ReactElement {
  const { arm, disarm, remove } = usePlcActions(wellId);
  const { data: members = [] } = useRecords('member');
  const { data: list } = useRecord('operatorList', operatorListId(wellId));
  const [dialog, setDialog] = useState<'arm' | 'disarm' | 'remove' | null>(null);
  const close = (): void => setDialog(null);
  const candidates = members
    .filter(({ isActive, role }) => isActive && can(role, 'sendSetpoints'))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  const named = candidates.filter(({ id }) => list?.memberIds.includes(id));
  const isArmed = plc.armedAt !== null;

  async function submit({ operatorIds, panelPsi }: ArmValues): Promise<void> {
    await arm({ operatorIds, panelPsi: parseSetpoint(panelPsi).value ?? 0, revision: plc.revision });
    close();
  }

  return (
    <Card
      hero
      title="Choke control"
      stripe={isArmed ? 'good' : 'neutral'}
      aside={isArmed ? <Badge tone="good" icon="check" label="Armed" /> : <Badge label="Not armed" />}
    >
      <Text>
        {plc.armedAt === null
          ? "The PLC is only read. To send setpoints, name the well's operators and prove the register map against the rig's panel."
          : `Armed ${formatInstant(plc.armedAt)}. Operators: ${named.map(({ displayName }) => displayName).join(', ') || 'none is active'}.`}
      </Text>
      {hasUnsavedSettings && (
        <Notice>
          {isArmed ? 'Saving these changes will disarm it.' : 'Save the settings before arming.'}
        </Notice>
      )}
      <Row wrap gap="sm">
        <Button
          label={isArmed ? 'Change operators' : 'Arm'}
          disabled={hasUnsavedSettings}
          onPress={() => setDialog('arm')}
        />
        {isArmed && <Button kind="tint" label="Disarm" onPress={() => setDialog('disarm')} />}
        <Button kind="plain" label="Remove PLC" onPress={() => setDialog('remove')} />
      </Row>
      {dialog === 'arm' && (
        <Form
          initialValues={{ operatorIds: named.map(({ id }) => id), panelPsi: '' }}
          validate={validate}
          onSubmit={submit}
        >
          <FormDialog title="Arm choke control" submitLabel="Check and arm" onClose={close}>
            <OperatorsField candidates={candidates} />
            <NumberField
              name="panelPsi"
              label="Setpoint on the rig's panel"
              unit="psi"
              hint="Read it from the panel itself, not from this app. It must not be zero."
            />
          </FormDialog>
        </Form>
      )}
      <ConfirmDialog
        visible={dialog === 'disarm'}
        title="Disarm choke control?"
        confirmLabel="Disarm now"
        kind="danger"
        onDismiss={close}
        onConfirm={() => disarm().then(close)}
      >
        Nobody can send a setpoint until it is armed again. The PLC keeps the one that it has.
      </ConfirmDialog>
      <ConfirmDialog
        visible={dialog === 'remove'}
        title="Remove this PLC?"
        confirmLabel="Remove"
        kind="danger"
        onDismiss={close}
        onConfirm={remove}
      >
        Its settings and named operators are deleted, and the command log stays. The PLC keeps its setpoint.
      </ConfirmDialog>
    </Card>
  );
}

function OperatorsField({ candidates }: { candidates: Member[] }): ReactElement {
  const { values, errors, submitCount, setFieldValue } = useFormikContext<ArmValues>();
  const { operatorIds } = values;
  const toggle = (id: string): unknown =>
    setFieldValue(
      'operatorIds',
      operatorIds.includes(id) ? operatorIds.filter((other) => other !== id) : [...operatorIds, id],
    );
  return (
    <FieldFrame
      label="Operators"
      hint="Only they can send this well's setpoints and acknowledge its alerts."
      error={submitCount > 0 && typeof errors.operatorIds === 'string' ? errors.operatorIds : undefined}
    >
      <Row wrap gap="sm">
        {candidates.map(({ id, displayName }) => (
          <Chip key={id} label={displayName} selected={operatorIds.includes(id)} onPress={() => toggle(id)} />
        ))}
        {candidates.length === 0 && (
          <Text>No member is an MPD operator yet. An admin invites one under Team and Plan.</Text>
        )}
      </Row>
    </FieldFrame>
  );
}
