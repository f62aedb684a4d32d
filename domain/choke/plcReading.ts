/** One read of the PLC. A value is null when its register is not mapped or does not hold a plausible number. */
export interface PlcReading {
  /** What the setpoint register holds: the last value asked for. */
  requestedPsi: number | null;
  /** What the control loop is following. */
  activePsi: number | null;
  positionPct: number | null;
  isRemote: boolean;
  refusalCode: number | null;
  heartbeat: number | null;
}

/** Less than half the finest step that can be typed, and more than a 32-bit float's error. */
const SAME_PSI = 0.04;
/** A rig's panel shows whole numbers. */
const PANEL_TOLERANCE_PSI = 1;
/** A second for a gateway to show a write, and half of one for the age of our newest read. */
const READ_BACK_LAG_MS = 1_500;
export const MAX_SETPOINT_PSI = 15_000;

export function isSamePressure(a: number | null, b: number | null): boolean {
  return a !== null && b !== null && Math.abs(a - b) <= SAME_PSI;
}

export type PlcAnswer = 'applied' | 'refused' | null;

/**
 * A refusal code can be left over from an earlier command until the PLC's next scan. It counts only
 * if it changed since before the write, or if the PLC has put its setpoint register back. Just
 * after the write, a register that lags looks the same as one put back.
 */
export function readPlcAnswer(
  plc: PlcReading,
  writtenPsi: number,
  codeBefore: number | null,
  sinceWriteMs: number,
): PlcAnswer {
  if (isSamePressure(plc.activePsi, writtenPsi)) return 'applied';
  if (!plc.refusalCode || codeBefore === null) return null;
  const isPutBack = sinceWriteMs >= READ_BACK_LAG_MS && !isSamePressure(plc.requestedPsi, writtenPsi);
  return plc.refusalCode !== codeBefore || isPutBack ? 'refused' : null;
}

/**
 * Reading back our own write would hide a wrong word order, scale or unit, so the map is proven against
 * a figure from outside it. Zero proves nothing: it looks the same in every encoding.
 */
export function findArmingProblem(plc: PlcReading, panelPsi: number): string | null {
  if (!(panelPsi > 2 * PANEL_TOLERANCE_PSI && panelPsi <= MAX_SETPOINT_PSI)) {
    return "A setpoint at or near zero cannot prove the register map. Set a working pressure at the rig's panel, then type it here.";
  }
  const isShown = (psi: number | null): boolean =>
    psi !== null && Math.abs(psi - panelPsi) <= PANEL_TOLERANCE_PSI;
  if (!isShown(plc.activePsi)) {
    return "The active setpoint register does not match the rig's panel. Check its address, data type, word order, scale and unit.";
  }
  if (!isShown(plc.requestedPsi)) {
    return "The setpoint register does not match the rig's panel. Check its address, and that the PLC copies the panel's setpoint into it.";
  }
  return null;
}
