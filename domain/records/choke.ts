// SEAM
export const chokeRecords = {};
