// SEAM
export const safetyRecords = {};
