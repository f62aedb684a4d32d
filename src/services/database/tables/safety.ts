// SEAM
export const SAFETY_TABLES = '';
