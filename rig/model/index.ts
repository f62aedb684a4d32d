export { RAMPED_CONNECTION, STEPPED_CONNECTION, type ConnectionPlan } from './connection';
export { FAULT_NAMES, FAULTS, type Fault } from './faults';
export { createWellSimulator, type SimulatorOptions, type WellSimulator } from './simulator';
export { SIMULATED_WELL } from './well';
