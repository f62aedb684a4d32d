import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { Cell } from '@domain/csv';
import { SECOND_MS } from '@domain/dates';
import { ROLE_LABELS } from '@domain/permissions';
import type { Write } from '@domain/records/definition';
import type { Moment } from '@domain/safety/actions';
import type { AttendanceQuery } from '@domain/safety/attendance';
import { KINDS } from '@domain/safety/body';
import { hasEnded, type SafetyDocument } from '@domain/safety/document';
import type { Person } from '@domain/safety/parts';
import { type DocSummary, listEarlierGuests, toPerson } from '@domain/safety/summary';
import { createId } from '@/services/ids';
import {
  DOCUMENT_ENTITIES,
  listSummaries,
  readDocument,
  type SummaryFilter,
} from '@/services/safety/documents';
import { readAttendance } from '@/services/safety/exports';
import { listOwnLostEdits, type LostEdit } from '@/services/safety/lostEdits';
import { readPassedDocId, writePassedDocId } from '@/services/safety/passing';
import type { Workspace } from '@/services/workspace';
import { useLocalQuery, useWorkspace } from './records';
import { useCan, useReadOnly } from './session';

/** How late a permit can be in showing that it has begun or expired. */
const CLOCK_TICK_MS = 10 * SECOND_MS;

export function useSafetyDocument(docId: string): UseQueryResult<SafetyDocument | null> {
  return useLocalQuery(['safetyDocument', docId], DOCUMENT_ENTITIES, ({ database }) =>
    readDocument(database, docId),
  );
}

export function useSafetySummaries(filter: SummaryFilter): UseQueryResult<DocSummary[]> {
  return useLocalQuery(['safetySummaries', filter], DOCUMENT_ENTITIES, ({ database }) =>
    listSummaries(database, filter),
  );
}

/** Whether this member can edit the document, change its list of people or end it. */
export function useMayChange(document: SafetyDocument): boolean {
  const isReadOnly = useReadOnly();
  return useCan(KINDS[document.doc.kind].writtenBy) && !isReadOnly && !hasEnded(document);
}

export function useLostEdits(): LostEdit[] {
  return useLocalQuery(['lostEdits'], ['safetyRevision', 'safetyEvent'], listOwnLostEdits).data ?? [];
}

export function useAttendance(wellId: string | null, query: AttendanceQuery): UseQueryResult<Cell[][]> {
  return useLocalQuery(['attendance', wellId, query], DOCUMENT_ENTITIES, (workspace) =>
    readAttendance(workspace, wellId, query),
  );
}

/** Stores, all or nothing, the records that one of domain/safety/actions makes. */
export function useSafetyWriter(): (act: (moment: Moment) => Write[]) => Promise<void> {
  const { actor, records, sync } = useWorkspace();
  return (act) => {
    const { clockSkewMs } = sync.getStatus();
    return records.saveAll(act({ now: Date.now(), clockSkewMs, memberId: actor.memberId, newId: createId }));
  };
}

/** The server's time as far as the tablet knows it, so that a wrong clock does not keep a permit active. */
export function useSafetyClock(): number {
  const { sync } = useWorkspace();
  const read = useCallback(() => Date.now() - (sync.getStatus().clockSkewMs ?? 0), [sync]);
  const [now, setNow] = useState(read);
  useEffect(() => {
    const timer = setInterval(() => setNow(read()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [read]);
  return now;
}

interface People {
  members: Person[];
  earlierGuests: Person[];
  /** Those on the well's latest other meeting or JSA. */
  lastCrew: Person[];
}

/** Who can be added to a document, leaving out those that it lists already. */
export function usePeopleToInvite({ doc, signers }: SafetyDocument): People {
  const { data } = useLocalQuery(['safetyPeople', doc.id], ['member', 'attendee'], (workspace) =>
    readPeople(workspace, doc),
  );
  const unlisted = (people: Person[] = []): Person[] =>
    people.filter(({ personId }) => !signers.some((signer) => signer.personId === personId));
  return {
    members: unlisted(data?.members),
    earlierGuests: unlisted(data?.earlierGuests),
    lastCrew: unlisted(data?.lastCrew),
  };
}

async function readPeople({ database, records }: Workspace, doc: SafetyDocument['doc']): Promise<People> {
  const members = (await records.list('member'))
    .filter(({ isActive }) => isActive)
    .map(({ id, displayName: name, role }) => ({
      personId: id,
      isGuest: false,
      name,
      company: '',
      job: ROLE_LABELS[role],
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
  const summaries = await listSummaries(database, 'all');
  const last = summaries.find(
    ({ id, wellId, kind, progress, signerCount }) =>
      id !== doc.id && wellId === doc.wellId && kind !== 'permit' && progress !== 'voided' && signerCount > 0,
  );
  const lastSigners = last ? ((await readDocument(database, last.id))?.signers ?? []) : [];
  const lastCrew = lastSigners.flatMap((signer) =>
    signer.isGuest ? [toPerson(signer)] : members.filter(({ personId }) => personId === signer.personId),
  );
  return { members, earlierGuests: listEarlierGuests(summaries), lastCrew };
}

interface Passing {
  /** Its data is the document that the tablet is locked on, or null. */
  query: UseQueryResult<string | null>;
  passOn(docId: string | null): Promise<void>;
}

export function usePassedTablet(): Passing {
  const { database, actor } = useWorkspace();
  const { memberId } = actor;
  const client = useQueryClient();
  const query = useQuery({
    queryKey: ['passedTablet', memberId],
    queryFn: () => readPassedDocId(database),
    staleTime: Infinity,
  });
  const passOn = useCallback(
    async (docId: string | null) => {
      await writePassedDocId(database, docId);
      client.setQueryData(['passedTablet', memberId], docId);
    },
    [database, client, memberId],
  );
  return { query, passOn };
}
