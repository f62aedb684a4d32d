import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { PlcReading } from '@domain/choke/plcReading';
import type { PlcSettings } from '@domain/choke/plcSettings';
import type { ArmRequest, PlcConnection } from '@domain/protocol/choke';
import { api } from '@/services/api';

const pathOf = (wellId: string): string => `/api/wells/${encodeURIComponent(wellId)}/plc`;

/** Null data means that the well has no PLC. */
export function usePlcConnection(wellId: string): UseQueryResult<PlcConnection | null> {
  return useQuery({
    queryKey: ['plc', wellId],
    queryFn: async () => (await api.get<{ plc: PlcConnection | null }>(pathOf(wellId))).data.plc,
    gcTime: 0,
  });
}

export interface PlcActions {
  test(settings: PlcSettings): Promise<PlcReading>;
  save(settings: PlcSettings): Promise<void>;
  arm(request: ArmRequest): Promise<void>;
  disarm(): Promise<void>;
  remove(): Promise<void>;
}

export function usePlcActions(wellId: string): PlcActions {
  const queries = useQueryClient();
  const path = pathOf(wellId);
  async function change(call: Promise<unknown>): Promise<void> {
    // Also after a refusal, whose cause may be someone else's change.
    await call.finally(() => queries.invalidateQueries({ queryKey: ['plc', wellId] }));
  }
  return {
    test: async (settings) =>
      (await api.post<{ reading: PlcReading }>(`${path}/test`, settings)).data.reading,
    save: (settings) => change(api.put(path, settings)),
    arm: (request) => change(api.post(`${path}/arm`, request)),
    disarm: () => change(api.delete(`${path}/arm`)),
    remove: () => change(api.delete(path)),
  };
}
