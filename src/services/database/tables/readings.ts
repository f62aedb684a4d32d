// SEAM
export const READING_TABLES = '';
