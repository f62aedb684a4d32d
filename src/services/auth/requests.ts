import type {
  AcceptInviteRequest,
  ChangePasswordRequest,
  ExtendSessionRequest,
  LinkDetails,
  ResetPasswordRequest,
  ServerStatus,
  SetupRequest,
  SignInRequest,
} from '@domain/protocol/auth';
import { api, createPublicApi, readGrant, renewAccessToken } from '../api';
import { getDeviceName, getOwnServerUrl } from '../device';
import { loadRoster } from './profiles';
import { beginSession } from './session';

/** The server to offer at sign-in: the one that served the app, or the one last used on this tablet. */
export async function findServerUrl(): Promise<string | null> {
  return getOwnServerUrl() ?? (await loadRoster()).lastServerUrl;
}

export async function fetchServerStatus(serverUrl: string): Promise<ServerStatus> {
  return (await createPublicApi(serverUrl).get<ServerStatus>('/auth/status')).data;
}

export async function fetchLinkDetails(serverUrl: string, code: string): Promise<LinkDetails> {
  return (await createPublicApi(serverUrl).post<LinkDetails>('/auth/link', { code })).data;
}

async function requestSession(serverUrl: string, path: string, request: object): Promise<void> {
  const reply = await createPublicApi(serverUrl).post(path, { ...request, deviceName: getDeviceName() });
  await beginSession(serverUrl, readGrant(reply.data));
}

export function signIn(serverUrl: string, request: SignInRequest): Promise<void> {
  return requestSession(serverUrl, '/auth/login', request);
}

export function setUpOrganization(serverUrl: string, request: SetupRequest): Promise<void> {
  return requestSession(serverUrl, '/auth/setup', request);
}

export function acceptInvite(serverUrl: string, request: AcceptInviteRequest): Promise<void> {
  return requestSession(serverUrl, '/auth/accept', request);
}

export function resetPassword(serverUrl: string, request: ResetPasswordRequest): Promise<void> {
  return requestSession(serverUrl, '/auth/reset', request);
}

export async function changePassword(request: ChangePasswordRequest): Promise<void> {
  await api.post('/auth/password', request);
}

export async function extendSession(request: ExtendSessionRequest): Promise<void> {
  await api.post('/auth/extend', request);
  // The new end comes with the next tokens.
  await renewAccessToken();
}
