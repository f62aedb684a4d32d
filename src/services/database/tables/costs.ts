// SEAM
export const COST_TABLES = '';
