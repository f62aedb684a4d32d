/** What can be made to go wrong. `size` is the default, reached after `onsetSeconds`. */
export const FAULTS = {
  influx: { label: 'Influx', size: 45, unit: 'gpm', onsetSeconds: 2 },
  loss: { label: 'Losses', size: 45, unit: 'gpm', onsetSeconds: 2 },
  pluggedChoke: { label: 'Plugged choke', size: 75, unit: '% of its area', onsetSeconds: 20 },
  washedOutChoke: { label: 'Washed-out choke', size: 50, unit: '% open when shut', onsetSeconds: 30 },
  stringWashout: { label: 'String washout', size: 250, unit: 'psi', onsetSeconds: 20 },
  packOff: { label: 'Pack-off', size: 250, unit: 'psi', onsetSeconds: 15 },
  pitTransfer: { label: 'Pit transfer', size: 200, unit: 'gpm', onsetSeconds: 2 },
  frozenFlowOut: { label: 'Flow out frozen', size: 1, unit: null, onsetSeconds: 0 },
  missingFlowOut: { label: 'Flow out missing', size: 1, unit: null, onsetSeconds: 0 },
  copiedFlowOut: { label: 'Flow out copies flow in', size: 1, unit: null, onsetSeconds: 0 },
  wildValues: { label: 'Wild single values', size: 1, unit: '% of samples', onsetSeconds: 0 },
} as const;

export type Fault = keyof typeof FAULTS;

export const FAULT_NAMES = Object.keys(FAULTS) as Fault[];

export interface InjectedFault {
  size: number;
  atSeconds: number;
  bottomholePsi: number;
}

export type InjectedFaults = Partial<Record<Fault, InjectedFault>>;

/** How far a fault has grown, in its own unit; 0 when it is absent. */
export function measureFault(faults: InjectedFaults, fault: Fault, nowSeconds: number): number {
  const injected = faults[fault];
  if (!injected) return 0;
  const { onsetSeconds } = FAULTS[fault];
  const age = nowSeconds - injected.atSeconds;
  return age >= onsetSeconds ? injected.size : (injected.size * age) / onsetSeconds;
}
