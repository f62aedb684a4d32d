import { createTransport } from 'nodemailer';
import { ROLE_LABELS, type Actor } from '@domain/permissions';
import { buildLink, normalizeEmail, writeLinkMessage, type LinkDetails } from '@domain/protocol/auth';
import type { InviteRequest, IssuedLink } from '@domain/protocol/team';
import type { Context } from '../context';
import type { AccountRow } from '../db/tables/accounts';
import { HttpError } from '../errors';
import { findAccount, requireAccount, requireFreeSeat, requireOrganization } from './accounts';
import { recordAudit } from './audit';
import { issueCode, type IssuedCode } from './auth/codes';
import { writeRecords, type RecordBatch } from './records';

/** For each step of the exchange. The admin is waiting, and can share the link another way. */
const SMTP_TIMEOUT_MS = 5000;

type NewLink = LinkDetails & IssuedCode;

export async function inviteMember(ctx: Context, actor: Actor, request: InviteRequest): Promise<IssuedLink> {
  const { orgId } = actor;
  const { role } = request;
  const email = normalizeEmail(request.email);
  const link = await writeRecords(ctx, orgId, async (batch) => {
    // Whether another organization has the address is told only to whoever opens the link.
    if ((await findAccount(batch.db, email))?.orgId === orgId) {
      throw new HttpError(
        409,
        'alreadyMember',
        `${email} is already a member. Change or reactivate them instead.`,
      );
    }
    await cancelLinks(batch, orgId, email);
    await requireFreeSeat(ctx, batch, orgId);
    const detail = `${email} as ${ROLE_LABELS[role]}`;
    await recordAudit(batch.db, { ...actor, at: ctx.now(), action: 'team.invited', detail });
    return createLink(ctx, batch, orgId, { purpose: 'invite', email, role });
  });
  return deliverLink(ctx, link);
}

export function cancelInvite(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.db.transaction().execute(async (db) => {
    const { email } = await db
      .deleteFrom('codes')
      .where('id', '=', id)
      .where('orgId', '=', actor.orgId)
      .returning('email')
      .executeTakeFirstOrThrow(() => new HttpError(404, 'noSuchInvite', 'That invite is no longer pending.'));
    await recordAudit(db, { ...actor, at: ctx.now(), action: 'team.inviteCancelled', detail: email ?? '' });
  });
}

export async function issueReset(ctx: Context, actor: Actor, memberId: string): Promise<IssuedLink> {
  const account = await requireAccount(ctx.db, actor.orgId, memberId);
  return deliverLink(ctx, await createReset(ctx, account, actor.memberId));
}

/** For the command line, which needs no admin: whoever runs it already holds the database. */
export async function recoverAccount(ctx: Context, email: string): Promise<IssuedCode> {
  const account = await findAccount(ctx.db, email);
  if (!account) throw new Error(`No account has the address ${email}.`);
  return createReset(ctx, account, null);
}

function createReset(ctx: Context, account: AccountRow, issuedBy: string | null): Promise<NewLink> {
  const { orgId, email } = account;
  return writeRecords(ctx, orgId, async (batch) => {
    const member = await batch.get('member', account.memberId);
    if (!member?.isActive)
      throw new HttpError(409, 'deactivated', 'An admin must reactivate this member first.');
    await cancelLinks(batch, orgId, email);
    await recordAudit(batch.db, {
      orgId,
      memberId: issuedBy,
      at: ctx.now(),
      action: 'team.resetIssued',
      detail: email,
    });
    return createLink(ctx, batch, orgId, { purpose: 'reset', email, role: member.role });
  });
}

async function cancelLinks({ db }: RecordBatch, orgId: string, email: string): Promise<void> {
  await db.deleteFrom('codes').where('orgId', '=', orgId).where('email', '=', email).execute();
}

async function createLink(
  ctx: Context,
  batch: RecordBatch,
  orgId: string,
  subject: Omit<LinkDetails, 'organizationName'>,
): Promise<NewLink> {
  const { name } = await requireOrganization(batch, orgId);
  return {
    ...subject,
    organizationName: name,
    ...(await issueCode(batch.db, ctx.now(), { ...subject, orgId })),
  };
}

async function deliverLink({ config, log }: Context, link: NewLink): Promise<IssuedLink> {
  const { publicUrl, smtpUrl, mailFrom } = config;
  // The address is never taken from the request, whose Host header its sender chooses.
  const url = publicUrl && buildLink(publicUrl, link.code);
  if (!url || !smtpUrl || !mailFrom) return { ...link, url, mail: 'notConfigured' };

  try {
    const transport = createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({ from: mailFrom, to: link.email, ...writeLinkMessage(link, url) });
    return { ...link, url, mail: 'sent' };
  } catch (err) {
    log.error({ err }, 'A link could not be mailed');
    return { ...link, url, mail: 'failed' };
  }
}
