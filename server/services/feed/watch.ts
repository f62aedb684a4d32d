import type { WellWorker } from '../leases';

// SEAM
export const watchFeed: WellWorker = async () => () => {};
