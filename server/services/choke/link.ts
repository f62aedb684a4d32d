import type { PlcReading } from '@domain/choke/plcReading';
import type { HmiGateway } from '../../hmi/gateway';
import { createTurns } from './turns';

const POLL_MS = 500;
/** While an answer is awaited the PLC is read this soon, then at twice the gap each time. */
const EAGER_POLL_MS = 10;
const HEARTBEAT_LIMIT_MS = 5_000;

export interface PlcView {
  plc: PlcReading | null;
  plcProblem: string | null;
}

export interface PlcLink {
  getView(): PlcView;
  fitSetpoint: HmiGateway['fitSetpoint'];
  /** Reads the PLC afresh, then gives `work` the gateway to itself. The PLC is read again soon after. */
  withFreshRead<T>(work: (gateway: HmiGateway) => Promise<T>): Promise<T>;
  close(): void;
}

/** Keeps reading a PLC, and calls `onRead` after each attempt. It never writes by itself. */
export function keepReading(gateway: HmiGateway, now: () => number, onRead: () => void): PlcLink {
  const takeTurn = createTurns();
  let view: PlcView = { plc: null, plcProblem: null };
  let beat: { value: number | null; changedAt: number } | null = null;
  let gapMs = POLL_MS;
  let timer: NodeJS.Timeout | undefined;
  let isClosed = false;

  /** A stopped PLC often goes on answering Modbus, with the values that it last had. */
  function isRunning({ heartbeat }: PlcReading): boolean {
    if (heartbeat === null) return true;
    if (beat?.value !== heartbeat) beat = { value: heartbeat, changedAt: now() };
    return now() - beat.changedAt <= HEARTBEAT_LIMIT_MS;
  }

  async function read(): Promise<void> {
    if (isClosed) return;
    try {
      const plc = await gateway.read();
      view = isRunning(plc)
        ? { plc, plcProblem: null }
        : { plc: null, plcProblem: "The PLC's heartbeat has stopped. Use the rig's HMI." };
    } catch (error) {
      view = { plc: null, plcProblem: (error as Error).message };
    }
    if (!isClosed) onRead();
  }

  function schedule(afterMs: number): void {
    clearTimeout(timer);
    gapMs = Math.min(afterMs * 2, POLL_MS);
    if (!isClosed) timer = setTimeout(poll, afterMs);
  }

  function poll(): void {
    void takeTurn(read).finally(() => schedule(gapMs));
  }

  poll();
  return {
    getView: () => view,
    fitSetpoint: gateway.fitSetpoint,
    withFreshRead: (work) =>
      takeTurn(async () => {
        await read();
        return work(gateway);
      }).finally(() => schedule(EAGER_POLL_MS)),
    close() {
      isClosed = true;
      clearTimeout(timer);
      gateway.close();
    },
  };
}
