import type { AuditPage, AuditQuery } from '@domain/protocol/audit';
import type { InviteRequest, IssuedLink, MemberChange, Subscription, Team } from '@domain/protocol/team';
import type { Organization } from '@domain/records/team';
import { api } from './api';

// An admin's calls. None is queued: each needs the server, and says so when it cannot be reached.

const EXPORT_TIMEOUT_MS = 120_000;

export async function fetchTeam(): Promise<Team> {
  return (await api.get<Team>('/api/team')).data;
}

export async function inviteMember(request: InviteRequest): Promise<IssuedLink> {
  return (await api.post<IssuedLink>('/api/team/invites', request)).data;
}

export async function cancelInvite(inviteId: string): Promise<void> {
  await api.delete(`/api/team/invites/${inviteId}`);
}

export async function changeMember(memberId: string, change: MemberChange): Promise<void> {
  await api.patch(`/api/team/members/${memberId}`, change);
}

export async function issueReset(memberId: string): Promise<IssuedLink> {
  return (await api.post<IssuedLink>(`/api/team/members/${memberId}/reset`, {})).data;
}

export async function signOutDevice(deviceId: string): Promise<void> {
  await api.delete(`/api/team/devices/${deviceId}`);
}

export async function confirmMemberReview(): Promise<void> {
  await api.post('/api/team/review', {});
}

export async function reportSubscription(subscription: Subscription): Promise<Organization> {
  return (await api.put<Organization>('/api/subscription', subscription)).data;
}

export async function fetchAuditPage(params: AuditQuery): Promise<AuditPage> {
  return (await api.get<AuditPage>('/api/audit', { params })).data;
}

export async function fetchAuditCsv(params: AuditQuery): Promise<string> {
  const { data } = await api.get<string>('/api/audit.csv', { params, timeout: EXPORT_TIMEOUT_MS });
  // Decoding the reply may drop the byte order mark that Excel needs.
  return data.replace(/^\uFEFF?/, '\uFEFF');
}
