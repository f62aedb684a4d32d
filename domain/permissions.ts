export const ROLES = [
  'admin',
  'engineer',
  'approver',
  'mpdOperator',
  'costController',
  'hse',
  'crew',
] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  engineer: 'Drilling engineer',
  approver: 'Approver',
  mpdOperator: 'MPD operator',
  costController: 'Cost controller',
  hse: 'HSE officer',
  crew: 'Crew',
};

/** The signed-in member on whose behalf something is done. */
export interface Actor {
  memberId: string;
  orgId: string;
  role: Role;
}

const STAFF = ROLES.filter((role) => role !== 'crew');

/** Who may do what. Screens, routes, sync and the socket all read this one table. */
const GRANTS = {
  viewWells: ROLES,
  viewMoney: STAFF,
  viewPlans: STAFF,
  editWells: ['admin', 'engineer'],
  connectRig: ['admin', 'engineer'],
  archiveWells: ['admin'],
  manageTeam: ['admin'],
  readAudit: ['admin'],
  writePlans: ['admin', 'engineer', 'approver'],
  decidePlans: ['approver'],
  signOffPermits: ['approver'],
  acknowledgeAlerts: ['mpdOperator'],
  sendSetpoints: ['mpdOperator'],
  adjustMonitoring: ['engineer', 'mpdOperator'],
  enterCosts: ['admin', 'engineer', 'costController'],
  writeJsasAndPermits: ['admin', 'hse'],
  readAllIncidents: ['admin', 'hse'],
  exportOsha: ['admin', 'hse'],
  runMeetings: STAFF,
  reportIncidents: STAFF,
  readAllSafetyDocs: STAFF,
  sign: ROLES,
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;

export function can(role: Role, permission: Permission): boolean {
  return (GRANTS[permission] as readonly Role[]).includes(role);
}
