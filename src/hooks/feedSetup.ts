import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type {
  FeedSettings,
  FeedView,
  LogAddress,
  LogPreview,
  StoreItem,
  StoreLog,
  StoreLogin,
  StoreSummary,
} from '@domain/protocol/feeds';
import { askStore, fetchFeed, removeFeed, saveFeed } from '@/services/feedSetup';

/** A login that the store has accepted. */
export interface OpenStore extends StoreSummary {
  login: StoreLogin;
  /** Stands for the login in query keys, which must not hold a password. */
  openedAt: number;
}

/** A store is asked when the member acts, and never again by itself. */
const ON_REQUEST = { retry: false, gcTime: 0, staleTime: Infinity } as const;

export async function openStore(wellId: string, login: StoreLogin): Promise<OpenStore> {
  return { ...(await askStore(wellId, 'test', login)), login, openedAt: Date.now() };
}

interface SavedFeed {
  query: UseQueryResult<FeedView | null>;
  save: (settings: FeedSettings) => Promise<void>;
  remove: () => Promise<void>;
}

export function useSavedFeed(wellId: string): SavedFeed {
  const client = useQueryClient();
  const queryKey = ['feedSettings', wellId];
  return {
    query: useQuery({ queryKey, queryFn: () => fetchFeed(wellId), retry: false, gcTime: 0 }),
    save: async (settings) => void client.setQueryData(queryKey, await saveFeed(wellId, settings)),
    async remove() {
      await removeFeed(wellId);
      client.setQueryData(queryKey, null);
    },
  };
}

export interface LogChoice {
  wellUid: string | null;
  wellboreUid: string | null;
  logUid: string | null;
  choose: (choice: Partial<LogAddress>) => void;
  wellbores: UseQueryResult<StoreItem[]>;
  logs: UseQueryResult<StoreLog[]>;
  preview: UseQueryResult<LogPreview>;
}

/** The wanted item if the store has it, or the only one there is. */
function pick(items: StoreItem[] | undefined, wanted: string | undefined): string | null {
  return (items?.find(({ uid }) => uid === wanted) ?? (items?.length === 1 ? items[0] : null))?.uid ?? null;
}

/** Walks from well to wellbore to log, starting from the saved feed's. */
export function useLogChoice(wellId: string, store: OpenStore | null, saved: LogAddress | null): LogChoice {
  const [wanted, setWanted] = useState<Partial<LogAddress>>(saved ?? {});
  const key = ['store', wellId, store?.openedAt];

  const wellUid = pick(store?.wells, wanted.wellUid);
  const well = store && wellUid !== null && { ...store.login, wellUid };
  const wellbores = useQuery({
    ...ON_REQUEST,
    queryKey: [...key, wellUid],
    queryFn: well ? () => askStore(wellId, 'wellbores', well) : skipToken,
  });

  const wellboreUid = pick(wellbores.data, wanted.wellboreUid);
  const wellbore = well && wellboreUid !== null && { ...well, wellboreUid };
  const logs = useQuery({
    ...ON_REQUEST,
    queryKey: [...key, wellUid, wellboreUid],
    queryFn: wellbore ? () => askStore(wellId, 'logs', wellbore) : skipToken,
  });

  const logUid = pick(
    logs.data?.filter(({ isTimeLog }) => isTimeLog),
    wanted.logUid,
  );
  const log = wellbore && logUid !== null && { ...wellbore, logUid };
  const preview = useQuery({
    ...ON_REQUEST,
    queryKey: [...key, wellUid, wellboreUid, logUid],
    queryFn: log ? () => askStore(wellId, 'preview', log) : skipToken,
  });

  const choose = (choice: Partial<LogAddress>): void => setWanted({ ...wanted, ...choice });
  return { wellUid, wellboreUid, logUid, choose, wellbores, logs, preview };
}
