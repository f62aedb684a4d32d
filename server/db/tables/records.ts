import type { SyncLog } from '@domain/protocol/sync';
import type { Entity } from '@domain/records/registry';
import type { Kysely } from 'kysely';

export interface RecordRow {
  entity: Entity;
  id: string;
  orgId: string;
  wellId: string | null;
  naturalKey: string | null;
  groupKey: string | null;
  version: number;
  /** Its place in the organization's order of changes, which pulls follow. */
  seq: number;
  opId: string | null;
  /** The record as JSON; null in a tombstone. */
  body: string | null;
}

export interface RecordTables {
  records: RecordRow;
  /** A restore sets `epoch` to its own time, which tells tablets that their cursors are void. */
  sequences: { orgId: string; seq: number; epoch: number };
  appliedOperations: { orgId: string; id: string; version: number };
  syncLogs: SyncLog & { orgId: string; memberId: string };
}

export async function createRecordTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('records')
    .addColumn('entity', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('wellId', 'text')
    .addColumn('naturalKey', 'text')
    .addColumn('groupKey', 'text')
    .addColumn('version', 'integer', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('opId', 'text')
    .addColumn('body', 'text')
    .addPrimaryKeyConstraint('recordsKey', ['entity', 'id'])
    .execute();
  await schema.createIndex('recordsInOrder').on('records').columns(['orgId', 'seq']).execute();
  await schema.createIndex('recordsByWell').on('records').columns(['entity', 'orgId', 'wellId']).execute();
  await schema.createIndex('recordsByGroup').on('records').columns(['entity', 'orgId', 'groupKey']).execute();
  await schema
    .createIndex('recordsByNaturalKey')
    .unique()
    .on('records')
    .columns(['entity', 'orgId', 'naturalKey'])
    .execute();

  await schema
    .createTable('sequences')
    .addColumn('orgId', 'text', (column) => column.primaryKey())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('epoch', 'bigint', (column) => column.notNull())
    .execute();

  await schema
    .createTable('appliedOperations')
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('version', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('appliedOperationsKey', ['orgId', 'id'])
    .execute();

  await schema
    .createTable('syncLogs')
    .addColumn('memberId', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('startedAt', 'bigint', (column) => column.notNull())
    .addColumn('mode', 'text', (column) => column.notNull())
    .addColumn('pushed', 'integer', (column) => column.notNull())
    .addColumn('pulled', 'integer', (column) => column.notNull())
    .addColumn('conflicts', 'integer', (column) => column.notNull())
    .addColumn('result', 'text', (column) => column.notNull())
    .addColumn('detail', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('syncLogsKey', ['memberId', 'id'])
    .execute();
}
