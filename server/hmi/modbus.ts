import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import ModbusRTU from 'modbus-serial';
import type { PlcReading } from '@domain/choke/plcReading';
import { listPoints, POINT_LABELS, type PlcSettings, type PointName } from '@domain/choke/plcSettings';
import type { HmiGateway, WriteResult } from './gateway';
import { decodePressure, decodeWords, encodePressure, groupIntoBlocks, type Block } from './registers';

const MODBUS_TIMEOUT_MS = 2_000;
const MAX_PLAUSIBLE = 100_000;

/** The exceptions that promise that nothing was done. After any other, a write's outcome is unknown. */
const REFUSING_EXCEPTIONS: Record<number, string> = {
  1: 'it does not support that request',
  2: 'it has no such address',
  3: 'it does not accept that value',
  6: 'it is busy',
};

const READERS = {
  holding: 'readHoldingRegisters',
  input: 'readInputRegisters',
  coil: 'readCoils',
  discrete: 'readDiscreteInputs',
} as const;

interface Link {
  socket: Socket;
  client: ModbusRTU;
}

export interface ModbusOptions {
  /** Gives the checked IP address for the PLC's host, each time that a connection is made. */
  resolveAddress: (host: string) => Promise<string>;
  timeoutMs?: number;
}

/** A wrong register map can decode to NaN or to 1e38, which must reach neither a screen nor the log. */
function keepPlausible(value: number): number | null {
  return Math.abs(value) <= MAX_PLAUSIBLE ? value : null;
}

function describeRefusal(error: unknown): string | null {
  const code = (error as { modbusCode?: number }).modbusCode ?? 0;
  const meaning = REFUSING_EXCEPTIONS[code];
  return meaning ? `${meaning} (Modbus exception ${code})` : null;
}

export function openModbusGateway(
  { host, port, unitId, map }: PlcSettings,
  { resolveAddress, timeoutMs = MODBUS_TIMEOUT_MS }: ModbusOptions,
): HmiGateway {
  const blocks = groupIntoBlocks(listPoints(map));
  let link: Link | null = null;
  let isClosed = false;

  /** A reset throws away what the kernel still holds; an orderly close would go on sending it. */
  function resetLink(): void {
    if (link && !link.socket.destroyed) link.socket.resetAndDestroy();
    link = null;
  }

  async function ensureLink(): Promise<Link> {
    if (link?.socket.writable) return link;
    const socket = connect({ host: await resolveAddress(host), port, noDelay: true });
    try {
      await once(socket, 'connect', { signal: AbortSignal.timeout(timeoutMs) });
      if (isClosed) throw new Error('The gateway was closed while it connected.');
    } catch (cause) {
      socket.destroy();
      throw new Error(`Nothing answers at ${host}:${port}. Check the address and the rig network.`, {
        cause,
      });
    }
    const client = new ModbusRTU();
    await client.linkTCP(socket, { port });
    client.setID(unitId);
    client.setTimeout(timeoutMs);
    link = { socket, client };
    return link;
  }

  /** The library notices a dropped connection only through its time-out. */
  async function request<T>({ socket, client }: Link, send: (client: ModbusRTU) => Promise<T>): Promise<T> {
    let onClose = (): void => {};
    try {
      return await new Promise<T>((resolve, reject) => {
        onClose = () => reject(new Error('The connection closed.'));
        socket.once('close', onClose);
        send(client).then(resolve, reject);
      });
    } catch (error) {
      if (!describeRefusal(error)) resetLink();
      throw error;
    } finally {
      socket.off('close', onClose);
    }
  }

  async function readBlock(open: Link, { table, address, length, points }: Block): Promise<number[]> {
    try {
      const reply = await request<{ data: (number | boolean)[] }>(open, (client) =>
        client[READERS[table]](address, length),
      );
      return reply.data.map(Number);
    } catch (cause) {
      const refusal = describeRefusal(cause);
      const names = points.map((point) => POINT_LABELS[point.name]).join(', ');
      throw new Error(
        refusal
          ? `The PLC would not give ${names}: ${refusal}. Check the register map.`
          : `The PLC at ${host}:${port} gave no Modbus answer. Check the rig network and the unit id.`,
        { cause },
      );
    }
  }

  async function read(): Promise<PlcReading> {
    const open = await ensureLink();
    const words = new Map<PointName, number[]>();
    for (const block of blocks) {
      const values = await readBlock(open, block);
      for (const point of block.points) words.set(point.name, values.splice(0, point.length));
    }
    const getWords = (name: PointName): number[] => words.get(name) ?? [];
    const position = decodeWords(getWords('position'), map.position.dataType, map.wordOrder);
    return {
      requestedPsi: keepPlausible(decodePressure(getWords('setpoint'), map)),
      activePsi: keepPlausible(decodePressure(getWords('active'), map)),
      positionPct: keepPlausible(position * map.position.scale),
      isRemote: getWords('remote')[0] === map.remote.remoteValue,
      refusalCode: getWords('refusal')[0] ?? null,
      heartbeat: getWords('heartbeat')[0] ?? null,
    };
  }

  function fitSetpoint(psi: number): number | null {
    const words = encodePressure(psi, map);
    return words && decodePressure(words, map);
  }

  async function writeSetpoint(psi: number): Promise<WriteResult> {
    const words = encodePressure(psi, map);
    if (!words) return { outcome: 'refused', reason: "The PLC's setpoint register cannot hold that value." };
    if (!link?.socket.writable) return { outcome: 'refused', reason: 'The link to the PLC is down.' };
    try {
      await request(link, (client) => client.writeRegisters(map.setpoint.address, words));
      return { outcome: 'delivered' };
    } catch (error) {
      const refusal = describeRefusal(error);
      return refusal
        ? { outcome: 'refused', reason: `The PLC refused it: ${refusal}.` }
        : { outcome: 'unknown' };
    }
  }

  function close(): void {
    isClosed = true;
    resetLink();
  }

  return { read, fitSetpoint, writeSetpoint, close };
}
