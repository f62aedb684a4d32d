import * as yup from 'yup';
import { DAY_MS } from '../dates';
import { ROLE_LABELS, ROLES, type Role } from '../permissions';
import * as field from '../records/fields';
import { organizationSchema } from '../records/team';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 2048;

/** A session that has not reached the server for this long is over, on the tablet and on the server. */
export const SESSION_IDLE_MS = 30 * DAY_MS;

/** Keyboards add capitals and trailing spaces; neither makes a different account. */
export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function emailField(): yup.StringSchema<string> {
  return field
    .name('Email', MAX_EMAIL_LENGTH)
    .test('email', 'Enter an address such as name@company.com.', (value) =>
      yup.string().email().isValidSync(value?.trim()),
    );
}

function password(label: string): yup.StringSchema<string> {
  return field.text(label, MAX_PASSWORD_LENGTH).required(`${label} is required.`);
}

function newPassword(): yup.StringSchema<string> {
  return field
    .text('Password', MAX_PASSWORD_LENGTH)
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`);
}

const deviceName = field.text('Device name', field.MAX_NAME_LENGTH).optional();

// ─── Requests ───

export const signInSchema = field.shape({ email: emailField(), password: password('Password'), deviceName });
export type SignInRequest = yup.InferType<typeof signInSchema>;

export const refreshSchema = field.shape({ refreshToken: field.name('Refresh token', MAX_TOKEN_LENGTH) });

export const setupSchema = field.shape({
  code: field.name('Setup code'),
  organizationName: field.name('Organization name'),
  displayName: field.name('Your name'),
  email: emailField(),
  password: newPassword(),
  deviceName,
});
export type SetupRequest = yup.InferType<typeof setupSchema>;

export const codeSchema = field.shape({ code: field.name('Code') });

export const acceptInviteSchema = field.shape({
  code: field.name('Code'),
  displayName: field.name('Your name'),
  password: newPassword(),
  deviceName,
});
export type AcceptInviteRequest = yup.InferType<typeof acceptInviteSchema>;

export const resetPasswordSchema = field.shape({
  code: field.name('Code'),
  password: newPassword(),
  deviceName,
});
export type ResetPasswordRequest = yup.InferType<typeof resetPasswordSchema>;

export const changePasswordSchema = field.shape({
  currentPassword: password('Current password'),
  password: newPassword(),
});
export type ChangePasswordRequest = yup.InferType<typeof changePasswordSchema>;

export const extendSessionSchema = field.shape({ password: password('Password') });
export type ExtendSessionRequest = yup.InferType<typeof extendSessionSchema>;

// ─── Replies ───

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** The answer to a sign-in or a refresh. A newer server may add fields. */
export const grantSchema = yup
  .object({
    accessToken: yup.string().required(),
    refreshToken: yup.string().required(),
    member: yup.object({
      id: field.id(),
      displayName: field.name('Name'),
      role: field.choice('Role', ROLES),
      email: yup.string().required(),
    }),
    organization: organizationSchema.noUnknown(false),
    /** The server is the demo, and its rig is simulated. */
    simulated: field.flag(),
    /** When the session ends, unless its password is entered again. */
    endsAt: yup.number(),
  })
  .required();
export type Grant = yup.InferType<typeof grantSchema>;

export interface ServerStatus {
  needsSetup: boolean;
  simulated: boolean;
}

/** What an invite or reset link is for, shown before it is used up. */
export interface LinkDetails {
  purpose: 'invite' | 'reset';
  organizationName: string;
  email: string;
  role: Role;
}

// ─── Links ───

/** The code is the fragment, which browsers never send, so it stays out of proxy and server logs. */
export function buildLink(serverUrl: string, code: string): string {
  return `${serverUrl}/invite#${code}`;
}

/** The words that carry a link, by mail or through the share sheet. */
export function writeLinkMessage(link: LinkDetails, url: string): { subject: string; text: string } {
  const { purpose, organizationName, role, email } = link;
  const subject =
    purpose === 'invite'
      ? `Join ${organizationName} on drillops as ${ROLE_LABELS[role]}`
      : `Set a new drillops password for ${organizationName}`;
  const steps = 'Open this link in a browser, or paste it into the app under "I have a link".';
  return { subject, text: `${subject}.\n\n${steps} It is for ${email} and works once.\n\n${url}\n` };
}

/** Finds a link in pasted text, which may be the whole message that carried it. */
export function parseLink(text: string): { serverUrl: string; code: string } | null {
  const [, serverUrl, code] = /(https?:\/\/\S+?)\/invite#([\w-]+)/.exec(text) ?? [];
  return serverUrl && code ? { serverUrl, code } : null;
}

/** Turns what was typed into a base URL. Without a scheme it is https, so that plain http is a choice. */
export function parseServerUrl(text: string): string | null {
  const [, scheme = 'https', address] =
    /^(?:(https?):\/\/)?([\w.-]+(?::\d+)?|\[[\da-f:]+\](?::\d+)?)\/*$/.exec(text.trim().toLowerCase()) ?? [];
  return address ? `${scheme}://${address}` : null;
}
