import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { Restricted } from '@/components/account/Restricted';
import { PlcArming } from '@/components/choke/PlcArming';
import { PlcFields } from '@/components/choke/PlcFields';
import { NEW_PLC, readPlcForm, toFormValues } from '@/components/choke/plcForm';
import { PlcTest } from '@/components/choke/PlcTest';
import { Screen, UnsavedGuard } from '@/components/frame';
import { Column, ErrorState, Form, hasUnsavedInput, LoadingState, Row, SubmitButton } from '@/components/ui';
import { usePlcActions, usePlcConnection } from '@/hooks/plc';
import { useRecord } from '@/hooks/records';

export default function PlcScreen(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  return (
    <Restricted permission="connectRig">
      <PlcEditor wellId={wellId} />
    </Restricted>
  );
}

function PlcEditor({ wellId }: { wellId: string }): ReactElement {
  const { data: well } = useRecord('well', wellId);
  const { data: plc, error, refetch } = usePlcConnection(wellId);
  const { save } = usePlcActions(wellId);
  const header = { title: 'Choke PLC', subtitle: well?.name, back: `/wells/${wellId}/live` } as const;

  if (plc === undefined) {
    return (
      <Screen {...header}>
        {error ? (
          <ErrorState title="PLC settings need the server" error={error} onRetry={refetch} />
        ) : (
          <LoadingState step="Reading the PLC's settings" />
        )}
      </Screen>
    );
  }
  const footer = (
    <Row wrap gap="sm" align="flex-end">
      <PlcTest wellId={wellId} />
      <Column grow>
        <SubmitButton label="Save settings" />
      </Column>
    </Row>
  );
  return (
    <Form
      enableReinitialize
      initialValues={toFormValues(plc?.settings ?? NEW_PLC)}
      validate={(values) => readPlcForm(values).errors}
      onSubmit={(values) => save(readPlcForm(values).settings)}
    >
      {(form) => (
        // The key scrolls to the top after a save, where arming is the next step.
        <Screen key={plc?.revision} {...header} narrow footer={footer}>
          <UnsavedGuard />
          <ReadOnlyNotice />
          {plc && <PlcArming wellId={wellId} plc={plc} hasUnsavedSettings={hasUnsavedInput(form)} />}
          <PlcFields />
        </Screen>
      )}
    </Form>
  );
}
