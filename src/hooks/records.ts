import type { Entity, Stored } from '@domain/records/registry';
import {
  hashKey,
  useQuery,
  useQueryClient,
  type Query,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { RecordFilter } from '@/services/records/rows';
import type { RecordStore, Subject } from '@/services/records/store';
import { getWorkspace, type Workspace } from '@/services/workspace';

/** The workspace that this screen was opened in. */
export function useWorkspace(): Workspace {
  return useState(getWorkspace)[0];
}

interface LocalQueryOptions<T> {
  /** The start of a window that moves with time. The last window's rows stay until the next one's are read. */
  since?: number;
  /** The result, where another read already holds it. */
  initialData?: () => T | undefined;
}

function nameQuery({ actor }: Workspace, key: readonly unknown[]): unknown[] {
  return ['local', actor, ...key];
}

/** Any read of the tablet's database, repeated whenever one of `subjects` changes. */
export function useLocalQuery<T>(
  key: readonly unknown[],
  subjects: readonly Subject[],
  read: (workspace: Workspace) => Promise<T>,
  { since, initialData }: LocalQueryOptions<T> = {},
): UseQueryResult<T> {
  const workspace = useWorkspace();
  const name = nameQuery(workspace, key);
  return useQuery<T>({
    queryKey: [...name, since],
    queryFn: () => read(workspace),
    placeholderData: (rows, last) =>
      last && hashKey(last.queryKey.slice(0, -1)) === hashKey(name) ? rows : undefined,
    initialData,
    meta: { subjects },
    // A covered screen catches up when it shows again.
    subscribed: useIsFocused(),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
}

/** In no particular order. */
export function useRecords<E extends Entity>(
  entity: E,
  filter: RecordFilter = {},
): UseQueryResult<Stored<E>[]> {
  return useLocalQuery([entity, filter], [entity], ({ records }) => records.list(entity, filter));
}

/** `data` is null when there is no such record, and undefined while it is being read. */
export function useRecord<E extends Entity>(entity: E, id: string): UseQueryResult<Stored<E> | null> {
  const client = useQueryClient();
  const listKey = [...nameQuery(useWorkspace(), [entity, {}]), undefined];

  /** A screen opened from a list that is still current starts with its record, and skips a loading state. */
  function initialData(): Stored<E> | undefined {
    const list = client.getQueryState<Stored<E>[]>(listKey);
    return list?.isInvalidated ? undefined : list?.data?.find((record) => record.id === id);
  }
  return useLocalQuery([entity, id], [entity], ({ records }) => records.get(entity, id), { initialData });
}

export function useRecordWriter(): Pick<RecordStore, 'save' | 'saveAll' | 'remove'> {
  return useWorkspace().records;
}

export function refreshLocalQueries(client: QueryClient, changed: ReadonlySet<Subject>): void {
  const predicate = ({ meta }: Query): boolean =>
    ((meta?.subjects ?? []) as Subject[]).some((subject) => changed.has(subject));
  // A first read still under way would be taken for the new one, although it may predate the change.
  void client.cancelQueries({ predicate });
  void client.invalidateQueries({ predicate });
}
