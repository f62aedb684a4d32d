import type { ReactElement, ReactNode } from 'react';
import {
  DATA_TYPES,
  POINT_LABELS,
  PRESSURE_UNITS,
  TABLES,
  WORD_TABLES,
  type PointName,
  type Table,
} from '@domain/choke/plcSettings';
import {
  Card,
  ChipsField,
  FieldRow,
  NumberField,
  SelectField,
  Text,
  TextField,
  type Option,
} from '@/components/ui';

const TABLE_LABELS: Record<Table, string> = {
  holding: 'Holding register',
  input: 'Input register',
  coil: 'Coil',
  discrete: 'Discrete input',
};
const WORD_ORDER_OPTIONS = [
  { value: 'highFirst', label: 'High word first (ABCD)' },
  { value: 'lowFirst', label: 'Low word first (CDAB)' },
];
const OPTIONAL = 'Leave empty if the PLC has none.';

function toOptions(values: readonly string[]): Option<string>[] {
  return values.map((value) => ({ value, label: value }));
}

export function PlcFields(): ReactElement {
  return (
    <>
      <Card title="Modbus TCP">
        <TextField
          name="host"
          label="Host"
          hint="It must be on the server's list of rig hosts."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FieldRow>
          <NumberField name="port" label="Port" />
          <NumberField name="unitId" label="Unit id" />
        </FieldRow>
      </Card>
      <Card title="How values are held">
        <ChipsField name="map.wordOrder" label="Word order" options={WORD_ORDER_OPTIONS} />
        <FieldRow>
          <SelectField name="map.pressure.dataType" label="Pressure type" options={toOptions(DATA_TYPES)} />
          <NumberField name="map.pressure.scale" label="Pressure scale" hint="What one count is worth." />
          <SelectField name="map.pressure.unit" label="Pressure unit" options={toOptions(PRESSURE_UNITS)} />
        </FieldRow>
        <FieldRow>
          <SelectField name="map.position.dataType" label="Position type" options={toOptions(DATA_TYPES)} />
          <NumberField name="map.position.scale" label="Position scale" hint="Percent open for one count." />
        </FieldRow>
      </Card>
      <Card title="Registers">
        <Text variant="caption">
          Addresses start at 0, so the register called 40001 is holding register 0.
        </Text>
        <NumberField
          name="map.setpoint.address"
          label="Setpoint address"
          hint="A holding register, and the only one that is ever written."
        />
        <PointFields name="active" tables={WORD_TABLES} />
        <PointFields name="position" tables={WORD_TABLES} />
        <PointFields name="remote" tables={TABLES}>
          <NumberField name="map.remote.remoteValue" label="Value when remote" />
        </PointFields>
        <PointFields name="refusal" tables={WORD_TABLES} hint={OPTIONAL} />
        <PointFields name="heartbeat" tables={TABLES} hint={OPTIONAL} />
      </Card>
    </>
  );
}

interface PointFieldsProps {
  name: PointName;
  tables: readonly Table[];
  hint?: string;
  children?: ReactNode;
}

function PointFields({ name, tables, hint, children }: PointFieldsProps): ReactElement {
  const options = tables.map((value) => ({ value, label: TABLE_LABELS[value] }));
  return (
    <FieldRow>
      <NumberField name={`map.${name}.address`} label={`${POINT_LABELS[name]} address`} hint={hint} />
      <SelectField name={`map.${name}.table`} label={`${POINT_LABELS[name]} table`} options={options} />
      {children}
    </FieldRow>
  );
}
