// SEAM
export const incidentRecords = {};
