import { HOUR_MS, MINUTE_MS } from '../dates';
import { can } from '../permissions';
import type { Problem } from '../records/definition';
import { findProblems } from '../records/decide';
import type { Member } from '../records/team';
import { BODY_SCHEMAS, type Body, type DocKind, type HazardControl } from './body';

// A body while it is being typed.

/** One tour. */
const USUAL_PERMIT_MS = 12 * HOUR_MS;

export function blankRow(kind: DocKind): HazardControl & { step?: string } {
  return { ...(kind === 'jsa' && { step: '' }), hazard: '', control: '' };
}

export function blankBody(kind: DocKind, leader: string, now: number): Body {
  const startsAt = now - (now % MINUTE_MS);
  const common = { kind, topic: '', startsAt, place: '', leader, notes: '', hazards: [blankRow(kind)] };
  const permit = {
    permitType: 'hotWork',
    endsAt: startsAt + USUAL_PERMIT_MS,
    approverId: '',
    approverName: '',
  };
  return (kind === 'permit' ? { ...common, ...permit } : common) as Body;
}

export function listApprovers(members: readonly Member[]): Member[] {
  return members.filter(({ isActive, role }) => isActive && can(role, 'signOffPermits'));
}

/** Without the rows that were left empty. */
export function tidyBody(draft: Body): Body {
  return { ...draft, topic: draft.topic.trim(), hazards: draft.hazards.filter(isFilled) } as Body;
}

/** Problems with the tidied body, at the places that their rows have in the form. */
export function findDraftProblems(draft: Body): Problem[] {
  const formRows = draft.hazards.flatMap((row, index) => (isFilled(row) ? [index] : []));
  return findProblems(BODY_SCHEMAS[draft.kind], tidyBody(draft)).map((problem) => ({
    ...problem,
    field: problem.field?.replace(/\[(\d+)\]/, (_, index: string) => `[${formRows[Number(index)]}]`),
  }));
}

function isFilled(row: HazardControl): boolean {
  return Object.values(row).some((text) => text.trim() !== '');
}
