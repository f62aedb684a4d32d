import type { InferType } from 'yup';
import * as field from '../records/fields';

/** An action is a topic, a dot and a deed. These are the topics that the screen offers as filters. */
export const AUDIT_TOPICS = {
  session: 'Sign-ins and passwords',
  access: 'Denials',
  team: 'Members and roles',
  subscription: 'Subscription',
  plan: 'Plans',
  alert: 'Alerts',
  choke: 'Choke commands',
  plc: 'PLC settings',
  feed: 'Feed settings',
  monitoring: 'Monitoring',
  well: 'Wells',
  safety: 'Safety documents',
  permit: 'Permits',
};

export const auditQuerySchema = field.shape({
  /** The part of an action before its dot, such as "choke". */
  topic: field.id().optional(),
  memberId: field.id().optional(),
  wellId: field.id().optional(),
  from: field.instant('From').optional(),
  /** Not included. */
  to: field.instant('To').optional(),
  /** The `next` of the page before. */
  cursor: field
    .text('Cursor', field.MAX_NAME_LENGTH)
    .matches(/^\d{1,15}:[\w-]+$/, 'The cursor is not one that this server gave.')
    .optional(),
});
export type AuditQuery = InferType<typeof auditQuerySchema>;

export interface AuditEvent {
  id: string;
  at: number;
  /** Null when the server or the command line acted. */
  memberId: string | null;
  action: string;
  wellId: string | null;
  detail: string;
}

export interface AuditPage {
  events: AuditEvent[];
  next: string | null;
}

/** "team.roleChanged" as "Team: role changed". */
export function describeAction(action: string): string {
  const words = action.replace('.', ': ').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.replace(/^plc|^./, (start) => start.toUpperCase());
}
