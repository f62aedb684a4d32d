import { startModbusServer, type ModbusDevice } from './modbusServer';

const HOST = '127.0.0.1';
const LATE_ACK_MS = 15_000;
const HEARTBEAT_MS = 500;
const MAX_SETPOINT_PSI = 5_000;
const MAX_WRITES_KEPT = 10_000;

/** The register layout of docs/plc.md: pressures and position are floats, high word first. */
const ADDRESSES = { setpoint: 0, active: 2, position: 4, remote: 6, refusal: 7, heartbeat: 8 };
const REGISTER_COUNT = 9;
const REFUSAL_CODES = { local: 1, range: 2, interlock: 3 };

/**
 * What the PLC does with a written setpoint. `withhold` and `late` still answer reads;
 * `loseReply` applies the setpoint but its reply to the write never leaves; `silent` answers nothing.
 */
export type PlcBehaviour = 'apply' | 'refuse' | 'withhold' | 'late' | 'loseReply' | 'silent';

export interface PlcWrite {
  time: number;
  setpointPsi: number;
  isApplied: boolean;
}

export interface PlcState {
  activePsi: number;
  requestedPsi: number;
  positionPct: number;
  isLocal: boolean;
  behaviour: PlcBehaviour;
}

/** The choke that the PLC's control loop drives. */
export interface ChokeValve {
  setSetpoint(psi: number): void;
  getPositionPct(): number;
}

export interface PlcOptions {
  valve: ChokeValve;
  setpointPsi: number;
  port?: number;
  lateAckMs?: number;
  now?: () => number;
  onWrite?: (write: PlcWrite) => void;
}

export interface RigPlc {
  host: string;
  port: number;
  getState(): PlcState;
  /** Every setpoint that arrived over Modbus, oldest first. */
  listWrites(): PlcWrite[];
  setBehaviour(behaviour: PlcBehaviour): void;
  setLocal(isLocal: boolean): void;
  /** The rig's own panel, which always wins. */
  setPanelSetpoint(psi: number): void;
  /** Drops every connection and anything not yet applied, and keeps the active setpoint. */
  restart(): void;
  close(): Promise<void>;
}

function isInRange(psi: number): boolean {
  return psi >= 0 && psi <= MAX_SETPOINT_PSI;
}

export async function startPlc(options: PlcOptions): Promise<RigPlc> {
  const { valve, port = 0, lateAckMs = LATE_ACK_MS, now = Date.now } = options;
  const writes: PlcWrite[] = [];
  let activePsi = options.setpointPsi;
  let requestedPsi = activePsi;
  let refusalCode = 0;
  let isLocal = false;
  let behaviour: PlcBehaviour = 'apply';
  let lateTimer: NodeJS.Timeout | undefined;

  /** The setpoint register tracks the active one, so that nothing old is left there to be taken up later. */
  function hold(psi: number): void {
    clearTimeout(lateTimer);
    activePsi = psi;
    requestedPsi = psi;
    valve.setSetpoint(psi);
  }

  function findRefusalCode(psi: number): number {
    if (isLocal) return REFUSAL_CODES.local;
    if (!isInRange(psi)) return REFUSAL_CODES.range;
    return behaviour === 'refuse' ? REFUSAL_CODES.interlock : 0;
  }

  function receiveSetpoint(psi: number): void {
    const write = { time: now(), setpointPsi: psi, isApplied: false };
    const apply = (): void => {
      write.isApplied = true;
      hold(psi);
    };
    if (writes.push(write) > MAX_WRITES_KEPT) writes.shift();
    options.onWrite?.(write);
    clearTimeout(lateTimer);
    requestedPsi = psi;
    refusalCode = findRefusalCode(psi);
    if (refusalCode !== 0) hold(activePsi);
    else if (behaviour === 'late') lateTimer = setTimeout(apply, lateAckMs);
    else if (behaviour !== 'withhold') apply();
  }

  const device: ModbusDevice = {
    readImage() {
      const image = Buffer.alloc(REGISTER_COUNT * 2);
      image.writeFloatBE(requestedPsi, ADDRESSES.setpoint * 2);
      image.writeFloatBE(activePsi, ADDRESSES.active * 2);
      image.writeFloatBE(valve.getPositionPct(), ADDRESSES.position * 2);
      image.writeUInt16BE(isLocal ? 0 : 1, ADDRESSES.remote * 2);
      image.writeUInt16BE(refusalCode, ADDRESSES.refusal * 2);
      image.writeUInt16BE(Math.floor(now() / HEARTBEAT_MS) % 2 ** 16, ADDRESSES.heartbeat * 2);
      return image;
    },
    write(address, bytes) {
      if (address !== ADDRESSES.setpoint || bytes.length !== 4) return false;
      receiveSetpoint(bytes.readFloatBE());
      return true;
    },
    isAnswering: (isWrite) => behaviour !== 'silent' && !(isWrite && behaviour === 'loseReply'),
  };

  hold(activePsi);
  const server = await startModbusServer(device, HOST, port);

  return {
    host: HOST,
    port: server.port,
    getState: () => ({ activePsi, requestedPsi, positionPct: valve.getPositionPct(), isLocal, behaviour }),
    listWrites: () => [...writes],
    setBehaviour(next) {
      behaviour = next;
    },
    setLocal(next) {
      isLocal = next;
      hold(activePsi);
    },
    setPanelSetpoint(psi) {
      if (!isInRange(psi)) throw new RangeError(`Enter a setpoint from 0 to ${MAX_SETPOINT_PSI} psi.`);
      hold(psi);
    },
    restart() {
      refusalCode = 0;
      hold(activePsi);
      server.dropConnections();
    },
    async close() {
      clearTimeout(lateTimer);
      await server.close();
    },
  };
}
