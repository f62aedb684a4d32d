// SEAM
export const ALERT_TABLES = '';
