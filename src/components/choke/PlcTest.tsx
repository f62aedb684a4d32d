import { useMutation } from '@tanstack/react-query';
import { setNestedObjectValues, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { MAX_SETPOINT_PSI, type PlcReading } from '@domain/choke/plcReading';
import { formatPsi } from '@domain/choke/setpoint';
import { formatNumber } from '@domain/numbers';
import { Button, describeError, Dialog, Fact, Notice, Text } from '@/components/ui';
import { usePlcActions } from '@/hooks/plc';
import { readPlcForm, type PlcFormValues } from './plcForm';

function describePressure(psi: number | null): string {
  const isPlausible = psi !== null && (psi === 0 || (psi >= 0.1 && psi <= MAX_SETPOINT_PSI));
  return isPlausible ? `${formatPsi(psi)} psi` : 'Not a pressure. Check the word order and type.';
}

/** Reads the PLC once with the settings on screen. */
export function PlcTest({ wellId }: { wellId: string }): ReactElement {
  const { values, setTouched } = useFormikContext<PlcFormValues>();
  const { test } = usePlcActions(wellId);
  const attempt = useMutation({
    async mutationFn(tried: PlcFormValues): Promise<PlcReading> {
      const { settings, errors } = readPlcForm(tried);
      if (Object.keys(errors).length === 0) return test(settings);
      await setTouched(setNestedObjectValues(errors, true));
      throw new Error('Check the marked fields, then test again.');
    },
  });
  const { data: reading, error } = attempt;
  // A result says nothing about settings that were edited while it was awaited.
  const hasResult = (attempt.isSuccess || attempt.isError) && attempt.variables === values;

  return (
    <>
      <Button
        kind="tint"
        icon="lan-connect"
        label="Test connection"
        busy={attempt.isPending}
        onPress={() => attempt.mutate(values)}
      />
      <Dialog
        visible={hasResult}
        title={reading ? 'The PLC answered' : 'The PLC was not read'}
        onDismiss={attempt.reset}
      >
        {error && <Notice tone="critical">{describeError(error)}</Notice>}
        {reading && (
          <>
            <Text color="secondary">{"Compare these with the rig's panel. Nothing was written."}</Text>
            <Fact label="Setpoint register" value={describePressure(reading.requestedPsi)} />
            <Fact label="Active setpoint" value={describePressure(reading.activePsi)} />
            <Fact label="Choke position" value={`${formatNumber(reading.positionPct, 1)}% open`} />
            <Fact label="Mode" value={reading.isRemote ? 'Remote' : 'Local'} />
            <Fact label="Refusal code" value={formatNumber(reading.refusalCode)} />
            <Fact label="Heartbeat" value={formatNumber(reading.heartbeat)} />
          </>
        )}
      </Dialog>
    </>
  );
}
