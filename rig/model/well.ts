/** The simulated well. The demo's plan is written from these, so that its limits fit the model. */
export const SIMULATED_WELL = {
  depthFt: 11_200,
  mudWeightPpg: 11.1,
  porePpg: 11.7,
  fracturePpg: 12.8,
  drillingRateGpm: 500,
  /** At the drilling rate. */
  annularFrictionPsi: 230,
  /** At the drilling rate, bit nozzles included. */
  stringFrictionPsi: 2_350,
  setpointPsi: 320,
  maxSurfacePsi: 650,
  penetrationFtPerHour: 60,
  pitBbl: 600,
} as const;
