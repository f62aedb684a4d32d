// SEAM
export const alertRecords = {};
