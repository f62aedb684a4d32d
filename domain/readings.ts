export const CHANNELS = [
  'depthFt',
  'sppPsi',
  'sbpPsi',
  'flowInGpm',
  'flowOutGpm',
  'chokePct',
  'bitDepthFt',
  'tvdFt',
  'mudWeightPpg',
  'pitBbl',
  'flowOutPct',
  'auxFlowGpm',
] as const;
export type Channel = (typeof CHANNELS)[number];

/** A channel that a row does not carry is null, because 0 psi is a real pressure. */
export type ChannelValues = Record<Channel, number | null>;

export interface Reading extends ChannelValues {
  wellId: string;
  /** Epoch milliseconds, on the server's clock. */
  time: number;
}

export const CHANNEL_INFO: Record<Channel, { label: string; unit: string }> = {
  depthFt: { label: 'Hole depth', unit: 'ft' },
  sppPsi: { label: 'Standpipe pressure', unit: 'psi' },
  sbpPsi: { label: 'Back pressure', unit: 'psi' },
  flowInGpm: { label: 'Flow in', unit: 'gpm' },
  flowOutGpm: { label: 'Flow out', unit: 'gpm' },
  chokePct: { label: 'Choke position', unit: '%' },
  bitDepthFt: { label: 'Bit depth', unit: 'ft' },
  tvdFt: { label: 'True vertical depth', unit: 'ft' },
  mudWeightPpg: { label: 'Mud weight', unit: 'ppg' },
  pitBbl: { label: 'Pit volume', unit: 'bbl' },
  flowOutPct: { label: 'Flow out (paddle)', unit: '%' },
  auxFlowGpm: { label: 'Auxiliary flow', unit: 'gpm' },
};

/** Spelled out so that every reading has one shape, which keeps the hot paths fast. */
export function createReading(wellId: string, time: number, values: Partial<ChannelValues> = {}): Reading {
  return {
    wellId,
    time,
    depthFt: values.depthFt ?? null,
    sppPsi: values.sppPsi ?? null,
    sbpPsi: values.sbpPsi ?? null,
    flowInGpm: values.flowInGpm ?? null,
    flowOutGpm: values.flowOutGpm ?? null,
    chokePct: values.chokePct ?? null,
    bitDepthFt: values.bitDepthFt ?? null,
    tvdFt: values.tvdFt ?? null,
    mudWeightPpg: values.mudWeightPpg ?? null,
    pitBbl: values.pitBbl ?? null,
    flowOutPct: values.flowOutPct ?? null,
    auxFlowGpm: values.auxFlowGpm ?? null,
  };
}
