import type { Kysely } from 'kysely';
import type { Role } from '@domain/permissions';

/** How a member signs in. Name, role and active state live in the synced `member` record. */
export interface AccountRow {
  memberId: string;
  orgId: string;
  email: string;
  passwordHash: string;
}

/** One member signed in on one device. Ending a session deletes its row. */
export interface SessionRow {
  id: string;
  memberId: string;
  orgId: string;
  deviceName: string;
  address: string;
  /** How many times the refresh token has rotated. */
  generation: number;
  startedAt: number;
  refreshedAt: number;
}

/** An expiring single-use code, of which only the hash is kept. */
export interface CodeRow {
  id: string;
  purpose: 'setup' | 'invite' | 'reset';
  codeHash: string;
  orgId: string | null;
  email: string | null;
  role: Role | null;
  expiresAt: number;
}

/** Recent password tries. An empty email or address stands for any. */
export interface AttemptRow {
  email: string;
  address: string;
  tries: number;
  expiresAt: number;
}

export interface AccountTables {
  accounts: AccountRow;
  sessions: SessionRow;
  codes: CodeRow;
  attempts: AttemptRow;
  secrets: { name: string; value: string };
}

export async function createAccountTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('accounts')
    .addColumn('memberId', 'text', (column) => column.primaryKey())
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', (column) => column.notNull())
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('memberId', 'text', (column) => column.notNull())
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('deviceName', 'text', (column) => column.notNull())
    .addColumn('address', 'text', (column) => column.notNull())
    .addColumn('generation', 'integer', (column) => column.notNull())
    .addColumn('startedAt', 'bigint', (column) => column.notNull())
    .addColumn('refreshedAt', 'bigint', (column) => column.notNull())
    .execute();
  await schema.createIndex('sessionsByMember').on('sessions').columns(['orgId', 'memberId']).execute();

  await schema
    .createTable('codes')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('purpose', 'text', (column) => column.notNull())
    .addColumn('codeHash', 'text', (column) => column.notNull().unique())
    .addColumn('orgId', 'text')
    .addColumn('email', 'text')
    .addColumn('role', 'text')
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();

  await schema
    .createTable('attempts')
    .addColumn('email', 'text', (column) => column.notNull())
    .addColumn('address', 'text', (column) => column.notNull())
    .addColumn('tries', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('attemptsKey', ['email', 'address'])
    .execute();

  await schema
    .createTable('secrets')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
}
