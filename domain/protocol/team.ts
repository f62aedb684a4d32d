import type { InferType } from 'yup';
import { ROLES, type Role } from '../permissions';
import * as field from '../records/fields';
import { PLAN_TIERS, type Member, type Organization } from '../records/team';
import { emailField, type LinkDetails } from './auth';

export const idParamsSchema = field.shape({ id: field.id() });

export const inviteSchema = field.shape({ email: emailField(), role: field.choice('Role', ROLES) });
export type InviteRequest = InferType<typeof inviteSchema>;

export const memberChangeSchema = field.shape({
  role: field.choice('Role', ROLES).optional(),
  isActive: field.flag().optional(),
});
export type MemberChange = InferType<typeof memberChangeSchema>;

/** What `BillingService` returned, as an admin's app reports it. */
export const subscriptionSchema = field.shape({
  tier: field.choice('Tier', PLAN_TIERS),
  isLapsed: field.flag(),
});
export type Subscription = InferType<typeof subscriptionSchema>;

/** One signed-in device. */
export interface Device {
  id: string;
  memberId: string;
  name: string;
  address: string;
  startedAt: number;
  /** Its latest token refresh, which a device in use makes every few minutes. */
  seenAt: number;
  /** The device that asked. */
  isCurrent: boolean;
}

export interface PendingInvite {
  id: string;
  email: string;
  role: Role;
  expiresAt: number;
}

export type TeamMember = Member & { email: string };

export interface Team {
  organization: Organization;
  members: TeamMember[];
  invites: PendingInvite[];
  devices: Device[];
  seatsUsed: number;
  /** When a backup was restored, until an admin has reviewed the members. */
  restoredAt: number | null;
}

/** A new invite or reset. The server keeps only the code's hash, so this is the one time that it is told. */
export interface IssuedLink extends LinkDetails {
  code: string;
  /** Null when the server does not know its public address; the app then uses its own. */
  url: string | null;
  expiresAt: number;
  mail: 'sent' | 'failed' | 'notConfigured';
}
