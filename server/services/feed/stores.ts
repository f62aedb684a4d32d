import type { FeedView, StoreLogin } from '@domain/protocol/feeds';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { HttpError } from '../../errors';
import { connectStore, type StoreClient } from '../../witsml/client';
import { WitsmlError } from '../../witsml/errors';
import { openTransport, type Transport } from '../../witsml/transport';
import { requireWell } from '../records';
import { requireRigHost } from '../rigHosts';
import { decryptPassword } from './passwords';

export interface SavedFeed {
  view: FeedView;
  encryptedPassword: string;
}

export interface WellOfOrg {
  orgId: string;
  wellId: string;
}

export async function findFeed(db: Database, { orgId, wellId }: WellOfOrg): Promise<SavedFeed | null> {
  const row = await db
    .selectFrom('feeds')
    .selectAll()
    .where('wellId', '=', wellId)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return row ? { view: JSON.parse(row.settings) as FeedView, encryptedPassword: row.password } : null;
}

/** The one way to a store, so that no request goes to a host that is not listed. */
export function openRigTransport({ config }: Context, login: Required<StoreLogin>): Transport {
  if (!URL.canParse(login.url))
    throw new HttpError(400, 'invalid', 'The address is not a valid URL. Check its host and port.');
  const { href, hostname, port, protocol } = new URL(login.url);
  requireRigHost(config, hostname, Number(port) || (protocol === 'https:' ? 443 : 80));
  return openTransport({ url: href, username: login.username, password: login.password, ca: config.rigCa });
}

/** A saved password goes only to the address that it was saved for, or a member could send it to their own. */
async function findPassword(
  ctx: Context,
  well: WellOfOrg,
  { url, username, password }: StoreLogin,
): Promise<string> {
  if (password !== undefined) return password;
  const saved = await findFeed(ctx.db, well);
  if (saved?.view.url === url && saved.view.username === username) {
    return decryptPassword(ctx, well.wellId, saved.encryptedPassword);
  }
  throw new HttpError(
    400,
    'passwordNeeded',
    'Enter the password. A saved one is used only for the same address and user.',
  );
}

/** Connects for the length of one request by a member. The store's failures become refusals that name them. */
export async function visitStore<T>(
  ctx: Context,
  well: WellOfOrg,
  login: StoreLogin,
  work: (client: StoreClient, password: string) => Promise<T>,
): Promise<T> {
  await requireWell(ctx.db, well.orgId, well.wellId);
  const password = await findPassword(ctx, well, login);
  const transport = openRigTransport(ctx, { ...login, password });
  try {
    return await work(await connectStore(transport), password);
  } catch (error) {
    throw error instanceof WitsmlError ? new HttpError(422, error.fault, error.message) : error;
  } finally {
    await transport.close();
  }
}
