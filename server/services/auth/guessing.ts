import { MINUTE_MS } from '@domain/dates';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { HttpError } from '../../errors';

// A whole rig reaches the server from one address, so no limit applies to an address alone. The counts are
// in the database, where every node sees them.

const WINDOW_MS = 15 * MINUTE_MS;
const TRIES_PER_ACCOUNT_AND_ADDRESS = 10;
const TRIES_PER_ACCOUNT = 50;
/** An address with this many failures is trying many accounts, and gets fewer tries at each. */
const FAILURES_OF_SUSPECT_ADDRESS = 100;
const TRIES_FROM_SUSPECT_ADDRESS = 2;

/** Runs a password check within the limits on guessing. The try counts first, so parallel guesses gain nothing. */
export async function limitGuessing(
  ctx: Context,
  email: string,
  address: string,
  check: () => Promise<boolean>,
): Promise<boolean> {
  await ctx.db.deleteFrom('attempts').where('expiresAt', '<=', ctx.now()).execute();
  const failures = await ctx.db
    .selectFrom('attempts')
    .select('tries')
    .where('email', '=', '')
    .where('address', '=', address)
    .executeTakeFirst();
  const isSuspect = (failures?.tries ?? 0) >= FAILURES_OF_SUSPECT_ADDRESS;

  await spendTry(ctx, email, address, isSuspect ? TRIES_FROM_SUSPECT_ADDRESS : TRIES_PER_ACCOUNT_AND_ADDRESS);
  await spendTry(ctx, email, '', TRIES_PER_ACCOUNT);

  const isRight = await check();
  if (isRight) await forgetTries(ctx.db, email, address);
  else await spendTry(ctx, '', address, Infinity);
  return isRight;
}

/** Lifts an account's limits: everywhere, or as far as they concern one address. */
export async function forgetTries(db: Database, email: string, address?: string): Promise<void> {
  const query = db.deleteFrom('attempts').where('email', '=', email);
  await (address === undefined ? query : query.where('address', 'in', [address, ''])).execute();
}

async function spendTry(ctx: Context, email: string, address: string, limit: number): Promise<void> {
  const { tries, expiresAt } = await ctx.db
    .insertInto('attempts')
    .values({ email, address, tries: 1, expiresAt: ctx.now() + WINDOW_MS })
    .onConflict((clash) =>
      clash.columns(['email', 'address']).doUpdateSet((row) => ({ tries: row('attempts.tries', '+', 1) })),
    )
    .returning(['tries', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (tries <= limit) return;

  const minutes = Math.ceil((expiresAt - ctx.now()) / MINUTE_MS);
  const message = `Too many wrong passwords. Try again in ${minutes} min, or ask an admin for a reset link.`;
  throw new HttpError(429, 'tooManyTries', message);
}
