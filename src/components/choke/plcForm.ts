import { getIn, setIn, type FormikErrors } from 'formik';
import { MODBUS_PORT, plcSettingsSchema, SUGGESTED_MAP, type PlcSettings } from '@domain/choke/plcSettings';
import { parseNumber } from '@domain/numbers';
import { findProblems } from '@domain/records/decide';

/** `PlcSettings` with each number as typed. An optional register is left out by leaving its address empty. */
export type PlcFormValues = Record<string, unknown>;

const OPTIONAL_POINTS = ['refusal', 'heartbeat'] as const;
const NUMBER_PATHS = [
  'port',
  'unitId',
  'map.pressure.scale',
  'map.position.scale',
  'map.remote.remoteValue',
  ...['setpoint', 'active', 'position', 'remote', ...OPTIONAL_POINTS].map((point) => `map.${point}.address`),
];

export const NEW_PLC: PlcSettings = { host: '', port: MODBUS_PORT, unitId: 1, map: SUGGESTED_MAP };

export function toFormValues(settings: PlcSettings): PlcFormValues {
  let values: PlcFormValues = settings;
  for (const point of OPTIONAL_POINTS)
    values = setIn(values, `map.${point}`, settings.map[point] ?? { table: 'holding' });
  for (const path of NUMBER_PATHS) values = setIn(values, path, String(getIn(values, path) ?? ''));
  return values;
}

export function readPlcForm(values: PlcFormValues): {
  settings: PlcSettings;
  errors: FormikErrors<PlcFormValues>;
} {
  let settings = { ...values, host: String(values.host).trim() } as PlcSettings;
  let errors: FormikErrors<PlcFormValues> = {};
  for (const point of OPTIONAL_POINTS) {
    if (getIn(values, `map.${point}.address`).trim() === '') settings = setIn(settings, `map.${point}`, null);
  }
  for (const path of NUMBER_PATHS) {
    const typed: string | undefined = getIn(settings, path);
    if (typed === undefined) continue;
    const { value, error } = parseNumber(typed);
    settings = setIn(settings, path, value ?? NaN);
    if (error !== undefined) errors = setIn(errors, path, error);
  }
  for (const { field = 'host', message } of findProblems(plcSettingsSchema, settings)) {
    if (getIn(errors, field) === undefined) errors = setIn(errors, field, message);
  }
  return { settings, errors };
}
