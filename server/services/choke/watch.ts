import type { WellWorker } from '../leases';

// SEAM
export const watchPlc: WellWorker = async () => () => {};
