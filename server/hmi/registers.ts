import {
  countWords,
  PSI_PER_UNIT,
  type DataType,
  type Point,
  type RegisterMap,
  type WordOrder,
} from '@domain/choke/plcSettings';

const CODECS = {
  float32: { read: 'readFloatBE', write: 'writeFloatBE', max: 3.4e38 },
  int32: { read: 'readInt32BE', write: 'writeInt32BE', max: 2 ** 31 - 1 },
  uint32: { read: 'readUInt32BE', write: 'writeUInt32BE', max: 2 ** 32 - 1 },
  int16: { read: 'readInt16BE', write: 'writeInt16BE', max: 2 ** 15 - 1 },
  uint16: { read: 'readUInt16BE', write: 'writeUInt16BE', max: 2 ** 16 - 1 },
} as const;

/** Keeps 420 ÷ 0.1 = 4199.999… from losing a count. */
const ROUNDING_SLACK = 1e-6;

function orderWords(words: number[], order: WordOrder): number[] {
  return order === 'highFirst' ? words : words.toReversed();
}

export function decodeWords(words: number[], type: DataType, order: WordOrder): number {
  const bytes = Buffer.alloc(words.length * 2);
  orderWords(words, order).forEach((word, index) => bytes.writeUInt16BE(word, index * 2));
  return bytes[CODECS[type].read]();
}

export function decodePressure(words: number[], { pressure, wordOrder }: RegisterMap): number {
  return decodeWords(words, pressure.dataType, wordOrder) * pressure.scale * PSI_PER_UNIT[pressure.unit];
}

/** Whole counts round down, so that a setpoint at the plan's maximum never lands above it. */
export function encodePressure(psi: number, { pressure, wordOrder }: RegisterMap): number[] | null {
  const { write, max } = CODECS[pressure.dataType];
  const exact = psi / PSI_PER_UNIT[pressure.unit] / pressure.scale;
  const value = pressure.dataType === 'float32' ? exact : Math.floor(exact + ROUNDING_SLACK);
  if (!(value >= 0 && value <= max)) return null;
  const bytes = Buffer.alloc(4);
  bytes[write](value);
  const words = [bytes.readUInt16BE(0), bytes.readUInt16BE(2)].slice(0, countWords(pressure.dataType));
  return orderWords(words, wordOrder);
}

export interface Block extends Omit<Point, 'name'> {
  points: Point[];
}

/** Neighbours share a request and so come from one PLC scan. Gaps are never read: they may not exist. */
export function groupIntoBlocks(points: Point[]): Block[] {
  const blocks: Block[] = [];
  for (const point of points.toSorted((a, b) => a.table.localeCompare(b.table) || a.address - b.address)) {
    const last = blocks.at(-1);
    if (last?.table === point.table && last.address + last.length === point.address) {
      last.length += point.length;
      last.points.push(point);
    } else {
      blocks.push({ table: point.table, address: point.address, length: point.length, points: [point] });
    }
  }
  return blocks;
}
