import type { PlcReading } from '@domain/choke/plcReading';

export type WriteResult =
  /** The PLC took the request. That is not yet an ack: only its active setpoint shows that. */
  | { outcome: 'delivered' }
  /** Certainly not applied. */
  | { outcome: 'refused'; reason: string }
  /** The request may or may not have arrived. */
  | { outcome: 'unknown' };

/** The one door to a rig's choke. Callers make one call at a time. */
export interface HmiGateway {
  /** Connects if need be. Rejects with a message fit for an operator. */
  read(): Promise<PlcReading>;
  /** The pressure that the PLC would really be given, never above `psi`; null if it cannot hold it. */
  fitSetpoint(psi: number): number | null;
  /** One request on the connection that is open now. It never connects, waits in a queue or retries. */
  writeSetpoint(psi: number): Promise<WriteResult>;
  close(): void;
}
