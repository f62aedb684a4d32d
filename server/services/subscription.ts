import type { Actor } from '@domain/permissions';
import type { Operation } from '@domain/protocol/sync';
import type { Problem } from '@domain/records/definition';
import type { RecordBatch } from './records';

// SEAM
export async function createLapseCheck(
  batch: RecordBatch,
  actor: Actor,
): Promise<(operation: Operation) => Problem | null> {
  return () => null;
}
