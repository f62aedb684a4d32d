// SEAM
export const teamRecords = {};
