// SEAM
export const monitoringRecords = {};
