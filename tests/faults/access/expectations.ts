// Written out from the role table in docs/roles.md. Nothing here may import domain/permissions.ts: these
// tests exist to disagree with it when it is wrong.

export const EVERYONE = ['admin', 'engineer', 'approver', 'mpdOperator', 'costController', 'hse', 'crew'];
export const ALL_BUT_CREW = ['admin', 'engineer', 'approver', 'mpdOperator', 'costController', 'hse'];
export const ADMIN = ['admin'];
export const ADMIN_AND_ENGINEER = ['admin', 'engineer'];
export const ADMIN_AND_HSE = ['admin', 'hse'];
export const COST_KEEPERS = ['admin', 'engineer', 'costController'];
export const PLAN_WRITERS = ['admin', 'engineer', 'approver'];
export const APPROVER = ['approver'];
export const OPERATOR = ['mpdOperator'];
export const OPERATOR_AND_ENGINEER = ['engineer', 'mpdOperator'];
export const NOBODY = [];

/** The roles for which an attempt succeeds, tried one after another. */
export async function findRolesThat(succeeds) {
  const roles = [];
  for (const role of EVERYONE) if (await succeeds(role)) roles.push(role);
  return roles;
}
