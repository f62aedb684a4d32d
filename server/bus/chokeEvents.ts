// SEAM
export interface ChokeEvents {}
