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

/** Shown where a role is chosen. */
export const ROLE_SUMMARIES: Record<Role, string> = {
  admin: 'Manages members and the subscription, wells, costs, plans and safety documents.',
  engineer: 'Adds wells, connects feeds and PLCs, writes plans and enters costs.',
  approver: "Approves or rejects other people's plans, and signs off permits.",
  mpdOperator: 'Acknowledges alerts and sends choke setpoints.',
  costController: 'Enters daily costs and NPT, and produces reports.',
  hse: 'Writes JSAs and permits, reads all incidents and exports OSHA logs.',
  crew: 'Sees wells and live data, and signs. Sees no money, plans or incidents.',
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

/** Why a role is refused, and whom to ask. */
export function describeRefusal(role: Role, permission: Permission): string {
  const allowed = GRANTS[permission].map((holder) => ROLE_LABELS[holder]).join(', ');
  return `The ${ROLE_LABELS[role]} role cannot do this. These roles can: ${allowed}.`;
}
