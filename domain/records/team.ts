import type { InferType } from 'yup';
import { ROLES } from '../permissions';
import type { RecordDefinition } from './definition';
import * as field from './fields';

export const PLAN_TIERS = ['solo', 'team'] as const;
export type PlanTier = (typeof PLAN_TIERS)[number];

export const MAX_SEATS = 100_000;

export const organizationSchema = field.shape({
  id: field.id(),
  name: field.name('Organization name'),
  planTier: field.choice('Tier', PLAN_TIERS),
  seatLimit: field.number('Seats', 1, MAX_SEATS).integer(),
  /** When the subscription lapsed, or null while it is paid. */
  lapsedAt: field.instant().nullable(),
});
export type Organization = InferType<typeof organizationSchema>;

/** Every role reads members, so the email address stays with the account on the server. */
export const memberSchema = field.shape({
  id: field.id(),
  orgId: field.id(),
  /** The subject of the member's tokens. */
  authSubject: field.id(),
  displayName: field.name('Name'),
  role: field.choice('Role', ROLES),
  isActive: field.flag(),
});
export type Member = InferType<typeof memberSchema>;

const organization: RecordDefinition<Organization> = {
  label: 'Organization',
  schema: organizationSchema,
  title: ({ name }) => name,
  read: 'viewWells',
  write: 'serverOnly',
};

/** The group that holds every active MPD operator. */
export const ACTIVE_OPERATORS = 'activeOperators';

const member: RecordDefinition<Member> = {
  label: 'Member',
  schema: memberSchema,
  title: ({ displayName }) => displayName,
  read: 'viewWells',
  write: 'serverOnly',
  group: ({ role, isActive }) => (isActive && role === 'mpdOperator' ? ACTIVE_OPERATORS : 'others'),
};

export const teamRecords = { organization, member };

export const LAPSED_MESSAGE =
  'The subscription has lapsed, so nothing can be created or edited. An admin can renew it under Team and Plan.';
