import stringify from 'fast-json-stable-stringify';
import { can, describeRefusal, type Actor } from '../permissions';
import { forbidden, invalid, type Change, type Lookup, type Problem } from '../records/definition';
import type { Design, WellPlan } from '../records/plans';
import { designOf, findDesignProblems, listMissingParts } from './design';

type Status = WellPlan['status'];

/** The server returns a rejected plan to draft by itself. */
const NEXT_STATUSES: Record<Status, Status[]> = {
  draft: ['draft', 'submitted'],
  submitted: ['approved', 'rejected'],
  approved: [],
  rejected: [],
};

function isDecision(status: Status): boolean {
  return status === 'approved' || status === 'rejected';
}

/** Whoever saves or submits a draft is one of its authors. Only a decision sets the approver and the comment. */
export function stampPlan({ before, after, actor }: Change<WellPlan>): WellPlan {
  const authorIds = before?.authorIds ?? [];
  if (isDecision(after.status)) return { ...after, authorIds, approverId: actor.memberId };
  return {
    ...after,
    authorIds: [...new Set([...authorIds, actor.memberId])],
    approverId: before?.approverId ?? null,
    decisionComment: before?.decisionComment ?? '',
  };
}

/** Why this member cannot approve or reject the plan, or null when they can. */
export function findDecisionRefusal({ authorIds }: WellPlan, { role, memberId }: Actor): string | null {
  if (!can(role, 'decidePlans')) return describeRefusal(role, 'decidePlans');
  return authorIds.includes(memberId)
    ? 'You wrote or submitted this plan, so another approver must decide on it.'
    : null;
}

export async function checkPlanChange(
  { before, after, actor }: Change<WellPlan>,
  lookup: Lookup,
): Promise<Problem | null> {
  if (before?.status === 'approved') return forbidden('An approved plan is read-only. Start a new revision.');
  const allowed = before ? NEXT_STATUSES[before.status] : ['draft'];
  if (!allowed.includes(after.status))
    return invalid(`A ${before?.status ?? 'new'} plan cannot be saved as ${after.status}.`);
  if (before && before.revision !== after.revision) return invalid('A plan keeps its revision number.');

  if (!before && after.revision > 1) {
    const previous = await lookup.withKey('wellPlan', `${after.wellId}:${after.revision - 1}`);
    if (previous?.status !== 'approved') return invalid('A new revision can only follow an approved one.');
  }
  if (before && isDecision(after.status)) return checkDecision(before, after, actor);

  const missing = after.status === 'submitted' ? listMissingParts(after) : [];
  return (
    findDesignProblems(after)[0] ??
    (missing.length > 0 ? invalid(`The plan still needs ${missing.join(', ')}.`) : null)
  );
}

function checkDecision(submitted: WellPlan, decided: WellPlan, actor: Actor): Problem | null {
  const refusal = findDecisionRefusal(submitted, actor);
  if (refusal) return forbidden(refusal);
  const [was, is] = [submitted, decided].map((plan) => stringify([designOf(plan), plan.aiEstimate]));
  if (was !== is) return invalid('A decision cannot change the plan. Reject it with a comment instead.');
  if (decided.status === 'rejected' && decided.decisionComment.trim() === '') {
    return invalid('Say why the plan is rejected.', 'decisionComment');
  }
  return null;
}

/** Revision 1, or a copy of the approved plan as the next draft. */
export function draftRevision(id: string, wellId: string, design: Design, revision: number): WellPlan {
  const decision = { authorIds: [], approverId: null, decisionComment: '' };
  return { id, wellId, revision, status: 'draft', ...designOf(design), aiEstimate: null, ...decision };
}
