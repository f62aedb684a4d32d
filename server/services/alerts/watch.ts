import type { WellWorker } from '../leases';

// SEAM
export const watchAlerts: WellWorker = async () => () => {};
