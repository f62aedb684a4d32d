import axios, {
  isAxiosError,
  type AxiosInstance,
  type CreateAxiosDefaults,
  type InternalAxiosRequestConfig,
} from 'axios';
import { grantSchema, type Grant, type Tokens } from '@domain/protocol/auth';

const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiOptions {
  baseUrl: string;
  tokens: Tokens;
  /** Awaited before the new tokens are used, so that they can be stored first. */
  onRenewed?: (grant: Grant) => void | Promise<void>;
  /** The server refused the refresh token: the member has to sign in again. */
  onEnded?: () => void;
}

/** One session's way to the server. Everything that uses it shares one token refresh. */
export interface Credentials {
  baseUrl: string;
  getAccessToken: () => string;
  /** Pass the token that was refused, and a refresh that has already replaced it is not repeated. */
  renewAccessToken: (refusedToken?: string) => Promise<string>;
}

/** What a client throws carries a message fit for the user, so that any screen can show it as it is. */
function createClient(defaults: CreateAxiosDefaults): AxiosInstance {
  const client = axios.create({ timeout: REQUEST_TIMEOUT_MS, ...defaults });
  client.interceptors.response.use(null, (error: unknown) => {
    if (isAxiosError(error)) error.message = describeFailure(error);
    throw error;
  });
  return client;
}

/** A client for the routes that need no session. */
export function createPublicApi(baseUrl: string): AxiosInstance {
  return createClient({ baseURL: baseUrl });
}

export function createCredentials({ baseUrl, tokens, onRenewed, onEnded }: ApiOptions): Credentials {
  let current = tokens;
  let renewal: Promise<string> | null = null;

  async function refresh(): Promise<string> {
    try {
      const reply = await createPublicApi(baseUrl).post('/auth/refresh', {
        refreshToken: current.refreshToken,
      });
      // A Wi-Fi login page answers 200 too, and must not replace the tokens.
      const grant = readGrant(reply.data);
      await onRenewed?.(grant);
      current = grant;
      return grant.accessToken;
    } catch (error) {
      if (getFailureCode(error) === 'sessionEnded') onEnded?.();
      throw error;
    } finally {
      renewal = null;
    }
  }

  return {
    baseUrl,
    getAccessToken: () => current.accessToken,
    renewAccessToken: async (refusedToken = current.accessToken) =>
      refusedToken === current.accessToken ? (renewal ??= refresh()) : current.accessToken,
  };
}

export function readGrant(data: unknown): Grant {
  if (grantSchema.isValidSync(data, { strict: true })) return data;
  throw new Error(
    'Something other than the drillops server answered. Check the address and the Wi-Fi login.',
  );
}

// ─── Signed-in clients ───

function createAuthorizedClient(getCredentials: () => Credentials): AxiosInstance {
  const send = axios.getAdapter(axios.defaults.adapter);

  // Credentials are taken once for each request, so that a retry never goes out under the next member's name.
  async function sendWithOneRetry(request: InternalAxiosRequestConfig): ReturnType<typeof send> {
    const credentials = getCredentials();
    const sendWith = (token: string): ReturnType<typeof send> => {
      request.headers.setAuthorization(`Bearer ${token}`);
      return send({ ...request, baseURL: credentials.baseUrl });
    };
    const token = credentials.getAccessToken();
    try {
      return await sendWith(token);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      return sendWith(await credentials.renewAccessToken(token));
    }
  }

  return createClient({ adapter: sendWithOneRetry });
}

/** A client for one session, which answers a 401 with one refresh and one retry. */
export function createApi(options: ApiOptions): AxiosInstance {
  const credentials = createCredentials(options);
  return createAuthorizedClient(() => credentials);
}

// ─── The app's own client ───

let active: { memberId: string; credentials: Credentials } | null = null;

/** Points the app's clients at a member's session, or at none. */
export function setActiveCredentials(next: typeof active): void {
  active = next;
}

function requireCredentials(memberId = active?.memberId): Credentials {
  if (!active || active.memberId !== memberId) throw new Error('You are signed out. Sign in to continue.');
  return active.credentials;
}

/** Calls the server as whoever is signed in. */
export const api = createAuthorizedClient(() => requireCredentials());

/** Calls the server as this member only. Background work uses it, since it can outlive a change of shift. */
export function getMemberApi(memberId: string): AxiosInstance {
  return createAuthorizedClient(() => requireCredentials(memberId));
}

export function getServerUrl(): string {
  return requireCredentials().baseUrl;
}

export function getAccessToken(): string {
  return requireCredentials().getAccessToken();
}

export async function renewAccessToken(refusedToken?: string): Promise<string> {
  return requireCredentials().renewAccessToken(refusedToken);
}

// ─── Failures ───

function readErrorField(error: unknown, field: 'code' | 'message'): string | null {
  const value = isAxiosError<Record<string, unknown> | null>(error) ? error.response?.data?.[field] : null;
  return typeof value === 'string' ? value : null;
}

/** The server's name for a refusal, such as `seatLimit`. */
export function getFailureCode(error: unknown): string | null {
  return readErrorField(error, 'code');
}

export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** A sentence for the user: the server's own words when it gave any. */
export function describeFailure(error: unknown): string {
  if (isUnreachable(error)) {
    return 'The server cannot be reached, and this needs it. Check the connection, then try again.';
  }
  if (isAxiosError(error)) {
    return readErrorField(error, 'message') ?? `The server answered ${error.status}. Try again in a moment.`;
  }
  return error instanceof Error ? error.message : String(error);
}
