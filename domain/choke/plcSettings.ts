import * as yup from 'yup';

export const DATA_TYPES = ['float32', 'int32', 'uint32', 'int16', 'uint16'] as const;
export const WORD_ORDERS = ['highFirst', 'lowFirst'] as const;
export const PRESSURE_UNITS = ['psi', 'bar', 'kPa', 'MPa'] as const;
export const WORD_TABLES = ['holding', 'input'] as const;
export const TABLES = [...WORD_TABLES, 'coil', 'discrete'] as const;

export type DataType = (typeof DATA_TYPES)[number];
export type WordOrder = (typeof WORD_ORDERS)[number];
export type PressureUnit = (typeof PRESSURE_UNITS)[number];
export type Table = (typeof TABLES)[number];

export const PSI_PER_UNIT: Record<PressureUnit, number> = {
  psi: 1,
  bar: 14.503773773,
  kPa: 0.14503773773,
  MPa: 145.03773773,
};

/** A coarser register would apply a pressure noticeably different from the one that was confirmed. */
export const MAX_STEP_PSI = 2;
const MAX_WORD = 65_535;

function defineWhole(min: number, max: number): yup.NumberSchema<number> {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return yup
    .number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

const SCALE_MESSAGE = 'Enter what one count is worth, such as 1 or 0.1.';
const scale = yup
  .number()
  .typeError(SCALE_MESSAGE)
  .required(SCALE_MESSAGE)
  .min(1e-6, SCALE_MESSAGE)
  .max(1e6, SCALE_MESSAGE);
const address = defineWhole(0, MAX_WORD);
const dataType = yup.string().oneOf(DATA_TYPES).required();
const wordPoint = yup.object({ table: yup.string().oneOf(WORD_TABLES).required(), address }).noUnknown();
const anyPoint = yup.object({ table: yup.string().oneOf(TABLES).required(), address }).noUnknown();

const registerMapShape = yup.object({
  wordOrder: yup.string().oneOf(WORD_ORDERS).required(),
  /** How both setpoint registers hold a pressure: value = register × scale, in `unit`. */
  pressure: yup
    .object({ dataType, scale, unit: yup.string().oneOf(PRESSURE_UNITS).required() })
    .noUnknown()
    .required(),
  /** The only address that is ever written. Always a holding register. */
  setpoint: yup.object({ address }).noUnknown().required(),
  active: wordPoint.required(),
  position: wordPoint.shape({ dataType, scale }).required(),
  remote: anyPoint.shape({ remoteValue: defineWhole(0, MAX_WORD) }).required(),
  refusal: wordPoint.nullable().defined(),
  heartbeat: anyPoint.nullable().defined(),
});

export type RegisterMap = yup.InferType<typeof registerMapShape>;
export type PointName = 'setpoint' | 'active' | 'position' | 'remote' | 'refusal' | 'heartbeat';

export interface Point {
  name: PointName;
  table: Table;
  address: number;
  length: number;
}

export const POINT_LABELS: Record<PointName, string> = {
  setpoint: 'Setpoint',
  active: 'Active setpoint',
  position: 'Choke position',
  remote: 'Remote/local',
  refusal: 'Refusal code',
  heartbeat: 'Heartbeat',
};

export function countWords(type: DataType): number {
  return type.endsWith('32') ? 2 : 1;
}

export function listPoints(map: RegisterMap): Point[] {
  const pressureWords = countWords(map.pressure.dataType);
  const points: Point[] = [
    { name: 'setpoint', table: 'holding', address: map.setpoint.address, length: pressureWords },
    { name: 'active', ...map.active, length: pressureWords },
    { name: 'position', ...map.position, length: countWords(map.position.dataType) },
    { name: 'remote', ...map.remote, length: 1 },
  ];
  if (map.refusal) points.push({ name: 'refusal', ...map.refusal, length: 1 });
  if (map.heartbeat) points.push({ name: 'heartbeat', ...map.heartbeat, length: 1 });
  return points;
}

function isOverlapping(a: Point, b: Point): boolean {
  return a.table === b.table && a.address < b.address + b.length && b.address < a.address + a.length;
}

/** An active setpoint that shared the setpoint's register would echo every write back as an ack. */
function findMapProblem(map: RegisterMap): { field: string; message: string } | null {
  const points = listPoints(map);
  for (const [index, point] of points.entries()) {
    const field = `${point.name}.address`;
    if (point.address + point.length - 1 > MAX_WORD) {
      return { field, message: 'This value needs two registers. Enter a lower address.' };
    }
    const other = points.slice(0, index).find((earlier) => isOverlapping(earlier, point));
    if (other) {
      return { field, message: `This overlaps ${POINT_LABELS[other.name]}. Each needs its own address.` };
    }
  }
  const { pressure } = map;
  if (pressure.dataType !== 'float32' && pressure.scale * PSI_PER_UNIT[pressure.unit] > MAX_STEP_PSI) {
    return {
      field: 'pressure.scale',
      message: `One count would be more than ${MAX_STEP_PSI} psi. Use a finer scale in the PLC.`,
    };
  }
  return null;
}

const HOST_MESSAGE = "Enter the PLC's host name or IP address, without a port.";

export const plcSettingsSchema = yup
  .object({
    host: yup
      .string()
      .required(HOST_MESSAGE)
      .max(253, HOST_MESSAGE)
      .matches(/^([\w.-]+|[\da-f]*:[\da-f]*:[\da-f:.]*)$/i, HOST_MESSAGE),
    port: defineWhole(1, MAX_WORD),
    unitId: defineWhole(0, 255),
    map: registerMapShape
      .noUnknown()
      .required()
      .test('layout', (map, { path, createError }) => {
        // yup runs this test even when a field inside the map is missing; that field reports itself.
        const problem = registerMapShape.isValidSync(map, { strict: true }) ? findMapProblem(map) : null;
        return !problem || createError({ path: `${path}.${problem.field}`, message: problem.message });
      }),
  })
  .noUnknown()
  .required();

export type PlcSettings = yup.InferType<typeof plcSettingsSchema>;

/** Every setting, in words, for the audit trail. */
export function describeSettings({ host, port, unitId, map }: PlcSettings): string {
  const { pressure, position, remote, wordOrder } = map;
  const points = listPoints(map).map(
    ({ name, table, address }) => `${POINT_LABELS[name].toLowerCase()} at ${table} ${address}`,
  );
  return [
    `${host}:${port}, unit ${unitId}: ${points.join(', ')}.`,
    `Pressures are ${pressure.dataType} × ${pressure.scale} ${pressure.unit} and position is ${position.dataType} × ${position.scale}%,`,
    `${wordOrder === 'highFirst' ? 'high' : 'low'} word first; ${remote.remoteValue} means remote.`,
  ].join(' ');
}

export const MODBUS_PORT = 502;

/** The layout that docs/plc.md suggests for a new PLC program, and that the rig stand-in follows. */
export const SUGGESTED_MAP: RegisterMap = {
  wordOrder: 'highFirst',
  pressure: { dataType: 'float32', scale: 1, unit: 'psi' },
  setpoint: { address: 0 },
  active: { table: 'holding', address: 2 },
  position: { table: 'holding', address: 4, dataType: 'float32', scale: 1 },
  remote: { table: 'holding', address: 6, remoteValue: 1 },
  refusal: { table: 'holding', address: 7 },
  heartbeat: { table: 'holding', address: 8 },
};
