import type { SyncRow } from '@domain/protocol/sync';
import type { Entity } from '@domain/records/registry';
import type { AccessEvents } from './accessEvents';
import type { AlertEvents } from './alertEvents';
import type { ChokeEvents } from './chokeEvents';
import type { FeedEvents } from './feedEvents';

export interface RecordsEvent {
  orgId: string;
  changed: { entity: Entity; id: string; wellId: string | null }[];
  /** The changed records that cannot wait for a pull, not yet filtered for any reader. */
  urgentRows: SyncRow[];
}

/** Everything that server nodes tell each other. Events are plain JSON. */
export interface BusEvents extends AccessEvents, AlertEvents, FeedEvents, ChokeEvents {
  records: RecordsEvent;
  /** A well's feed or PLC settings were saved or removed. */
  rigSettings: { wellId: string; part: 'feed' | 'plc' };
  /** This node was cut off from the others and may have missed events: reload what they would have changed. */
  resumed: null;
}

export type Topic = keyof BusEvents;

/** Delivers each event at most once to every node's listeners, starting with this node's, at once. */
export interface Bus {
  publish<T extends Topic>(topic: T, event: BusEvents[T]): void;
  subscribe<T extends Topic>(topic: T, listener: (event: BusEvents[T]) => unknown): () => void;
  close(): Promise<void>;
}
