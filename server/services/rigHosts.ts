import { lookup } from 'node:dns/promises';
import type { Config } from '../config';
import { HttpError } from '../errors';

/** Feeds and PLCs may be only where the server's own settings allow, whatever a member types. */
export function requireRigHost({ rigHosts }: Pick<Config, 'rigHosts'>, host: string, port: number): void {
  const name = (host.includes(':') && !host.startsWith('[') ? `[${host}]` : host).toLowerCase();
  if (rigHosts.some((entry) => [name, `${name}:${port}`].includes(entry.toLowerCase()))) return;
  throw new HttpError(
    403,
    'hostNotAllowed',
    `${name}:${port} is not on this server's list of rig hosts. Ask whoever runs the server to add it to DRILLOPS_RIG_HOSTS.`,
  );
}

/** The IP address of an allowed host. Rig equipment is mostly IPv4, so that is preferred. */
export async function resolveRigHost(
  config: Pick<Config, 'rigHosts'>,
  host: string,
  port: number,
): Promise<string> {
  requireRigHost(config, host, port);
  const found = await lookup(host, { all: true }).catch(() => []);
  const best = found.find(({ family }) => family === 4) ?? found[0];
  if (!best) throw new HttpError(422, 'hostUnknown', `The server cannot find ${host}. Check the name.`);
  return best.address;
}
