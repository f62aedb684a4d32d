import type { Entity, Stored } from '@domain/records/registry';
import { hashKey, useQuery, type Query, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { RecordFilter } from '@/services/records/rows';
import type { RecordStore, Subject } from '@/services/records/store';
import { getWorkspace, type Workspace } from '@/services/workspace';

/** The workspace that this screen was opened in. */
export function useWorkspace(): Workspace {
  return useState(getWorkspace)[0];
}

/**
 * Any read of the tablet's database, repeated whenever one of `subjects` changes. For a window that moves
 * with time, give its start as `since`: the last window's rows then stay until the next one's are read.
 */
export function useLocalQuery<T>(
  key: readonly unknown[],
  subjects: readonly Subject[],
  read: (workspace: Workspace) => Promise<T>,
  since?: number,
): UseQueryResult<T> {
  const workspace = useWorkspace();
  const name = ['local', workspace.actor, ...key];
  return useQuery<T>({
    queryKey: [...name, since],
    queryFn: () => read(workspace),
    placeholderData: (rows, last) =>
      last && hashKey(last.queryKey.slice(0, -1)) === hashKey(name) ? rows : undefined,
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
  return useLocalQuery([entity, id], [entity], ({ records }) => records.get(entity, id));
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
