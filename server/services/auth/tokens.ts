import { createHmac, timingSafeEqual } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { MINUTE_MS, SECOND_MS } from '@domain/dates';
import type { Role } from '@domain/permissions';
import type { Context } from '../../context';
import { loadSecret } from '../secrets';

export const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

const ALGORITHM = 'HS256';
const TYPE = 'at+jwt';
const AUDIENCE = 'drillops';

export interface AccessClaims {
  /** The member. */
  sub: string;
  org: string;
  role: Role;
  /** The session. */
  sid: string;
  /** The version of the member's record. Any change to the member ends the token. */
  ver: number;
}

export async function signAccessToken(ctx: Context, claims: AccessClaims): Promise<string> {
  const key = await loadSecret(ctx, 'accessToken');
  const sign = createSigner({
    key,
    algorithm: ALGORITHM,
    aud: AUDIENCE,
    header: { alg: ALGORITHM, typ: TYPE },
  });
  const inSeconds = (time: number): number => Math.floor(time / SECOND_MS);
  return sign({ ...claims, iat: inSeconds(ctx.now()), exp: inSeconds(ctx.now() + ACCESS_TOKEN_MS) });
}

/** The claims of a token that this server signed and that has not expired, or null. */
export async function readAccessToken(
  ctx: Context,
  token: string,
): Promise<(AccessClaims & { exp: number }) | null> {
  const verify = createVerifier({
    key: await loadSecret(ctx, 'accessToken'),
    algorithms: [ALGORITHM],
    allowedAud: AUDIENCE,
    checkTyp: TYPE,
    requiredClaims: ['aud', 'exp'],
    clockTimestamp: ctx.now(),
  });
  try {
    return verify(token);
  } catch {
    return null;
  }
}

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

/** The same claims always give the same token, so a refresh whose reply was lost can be answered again. */
export async function signRefreshToken(
  ctx: Context,
  { sessionId, generation }: RefreshClaims,
): Promise<string> {
  const body = `${sessionId}.${generation}`;
  const key = await loadSecret(ctx, 'refreshToken');
  return `${body}.${createHmac('sha256', key).update(body).digest('base64url')}`;
}

export async function readRefreshToken(ctx: Context, token: string): Promise<RefreshClaims | null> {
  const [sessionId = '', generation] = token.split('.');
  const claims = { sessionId, generation: Number(generation) };
  const expected = Buffer.from(await signRefreshToken(ctx, claims));
  const given = Buffer.from(token);
  return given.length === expected.length && timingSafeEqual(given, expected) ? claims : null;
}
