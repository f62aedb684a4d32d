import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS } from '@domain/dates';
import type { Database } from '../../db/schema';
import type { CodeRow } from '../../db/tables/accounts';
import { HttpError } from '../../errors';

type Purpose = CodeRow['purpose'];

const LIFETIMES_MS: Record<Purpose, number> = { setup: DAY_MS, invite: 7 * DAY_MS, reset: DAY_MS };

// 100 bits are beyond guessing, so codes need no limit on tries. No I, L, O or U, since some are typed.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUPS = 5;
const GROUP_LENGTH = 4;

export interface IssuedCode {
  code: string;
  expiresAt: number;
}

function createCode(): string {
  const createGroup = (): string =>
    Array.from(randomBytes(GROUP_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
  return Array.from({ length: GROUPS }, createGroup).join('-');
}

function hashCode(code: string): string {
  return createHash('sha256').update(code.toUpperCase().replace(/[\s-]/g, '')).digest('hex');
}

export async function issueCode(
  db: Database,
  now: number,
  subject: { purpose: Purpose } & Partial<Pick<CodeRow, 'orgId' | 'email' | 'role'>>,
): Promise<IssuedCode> {
  const code = createCode();
  const expiresAt = now + LIFETIMES_MS[subject.purpose];
  await db.deleteFrom('codes').where('expiresAt', '<=', now).execute();
  await db
    .insertInto('codes')
    .values({ id: randomUUID(), codeHash: hashCode(code), expiresAt, ...subject })
    .execute();
  return { code, expiresAt };
}

export async function findCode(
  db: Database,
  now: number,
  code: string,
  purposes: Purpose[],
): Promise<CodeRow> {
  return db
    .selectFrom('codes')
    .selectAll()
    .where('codeHash', '=', hashCode(code))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => describeBadCode(purposes));
}

/** Call it in the transaction that the code pays for: of two that race, one fails. */
export async function useUpCode(db: Database, { id, purpose }: CodeRow): Promise<void> {
  const { numDeletedRows } = await db.deleteFrom('codes').where('id', '=', id).executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw describeBadCode([purpose]);
}

function describeBadCode(purposes: Purpose[]): HttpError {
  const message = purposes.includes('setup')
    ? 'That setup code is wrong, used or expired. Run "drillops add-organization" on the server for a new one.'
    : 'This link has expired or was already used. Ask an admin for a new one.';
  return new HttpError(400, 'badCode', message);
}
