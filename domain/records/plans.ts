import type * as yup from 'yup';
import { formatNumber } from '../numbers';
import { checkPlanChange, stampPlan } from '../plans/approval';
import type { RecordDefinition } from './definition';
import * as field from './fields';

export const PLAN_STATUSES = ['draft', 'submitted', 'approved', 'rejected'] as const;
const MAX_PLAN_ROWS = 100;
export const MAX_RISKS = 100;

// Plan depths are true vertical depths, and gradients are equivalent mud weights.

/** The range catches a figure typed in psi/ft, specific gravity or kg/m3. */
function density(label: string): yup.NumberSchema<number> {
  const message = `${label} must be from 4 to 25 ppg. To convert psi/ft, divide by 0.052.`;
  return field.number(label, 4, 25).min(4, message).max(25, message);
}

const formationSchema = field.shape({
  name: field.name('Formation'),
  topFt: field.depthFt('Top'),
  porePpg: density('Pore gradient'),
  fracPpg: density('Fracture gradient'),
});
export type Formation = yup.InferType<typeof formationSchema>;

const casingSchema = field.shape({
  string: field.name('String'),
  sizeIn: field.number('Size', 1, 60),
  weightLbPerFt: field.number('Weight', 1, 1000),
  grade: field.name('Grade'),
  setDepthFt: field.depthFt('Set depth'),
});
export type Casing = yup.InferType<typeof casingSchema>;

const mudIntervalSchema = field.shape({
  topFt: field.depthFt('Top'),
  bottomFt: field.depthFt('Bottom'),
  mudType: field.name('Mud type'),
  minPpg: density('Lowest density'),
  maxPpg: density('Highest density'),
});

const estimateSchema = field.shape({
  total: field.money('Estimate'),
  p10: field.money('P10'),
  p90: field.money('P90'),
  risks: field.list(field.text('Risk'), MAX_RISKS),
  /** What the figures rest on, in a sentence or two. */
  basis: field.text('Basis'),
});
export type Estimate = yup.InferType<typeof estimateSchema>;

const wellPlanSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  revision: field.number('Revision', 1, 10_000).integer(),
  status: field.choice('Status', PLAN_STATUSES),
  formations: field.list(formationSchema, MAX_PLAN_ROWS),
  casings: field.list(casingSchema, MAX_PLAN_ROWS),
  mudProgram: field.list(mudIntervalSchema, MAX_PLAN_ROWS),
  maxSurfacePsi: field.number('Maximum surface pressure', 1, 15_000).nullable(),
  aiEstimate: estimateSchema.nullable(),
  authorIds: field.list(field.id(), 1000),
  approverId: field.id().nullable(),
  decisionComment: field.text('Comment'),
});
export type WellPlan = yup.InferType<typeof wellPlanSchema>;

export const designSchema = wellPlanSchema.pick(['formations', 'casings', 'mudProgram', 'maxSurfacePsi']);
/** What the engineer enters. */
export type Design = yup.InferType<typeof designSchema>;

const wellPlan: RecordDefinition<WellPlan> = {
  label: 'Well plan',
  schema: wellPlanSchema,
  title: ({ revision }) => `revision ${revision}`,
  read: 'viewPlans',
  write: 'writePlans',
  naturalKey: {
    of: ({ wellId, revision }) => `${wellId}:${revision}`,
    takenMessage: 'Someone else has already started that revision.',
  },
  group: ({ wellId }) => wellId,
  stamp: stampPlan,
  check: checkPlanChange,
  whenLost: (plan, serverCopy) => (serverCopy?.status === 'submitted' ? plan : { ...plan, status: 'draft' }),
  async effects({ before, after, actor, now }, lookup) {
    const { id: planId, wellId, revision, status, decisionComment: comment } = after;
    if (status !== 'approved' && status !== 'rejected') return [];
    const earlier = (await lookup.inGroup('wellPlan', wellId)).filter(({ id }) => id !== planId);
    const decision: PlanDecision = {
      id: `${wellId}:${revision}:${before?.version}`,
      wellId,
      revision,
      decision: status,
      comment,
      decidedBy: actor.memberId,
      decidedAt: now,
      oldMaxPsi: findApprovedPlan(earlier)?.maxSurfacePsi ?? null,
      newMaxPsi: after.maxSurfacePsi,
    };
    const returned =
      status === 'rejected'
        ? [{ entity: 'wellPlan' as const, record: { ...after, status: 'draft' as const } }]
        : [];
    return [{ entity: 'planDecision', record: decision }, ...returned];
  },
  async audit({ after }, lookup) {
    if (after.status === 'draft') return null;
    const well = (await lookup.get('well', after.wellId))?.name;
    const comment =
      after.status === 'submitted' || after.decisionComment === '' ? '' : `: ${after.decisionComment}`;
    const detail = `${well}, revision ${after.revision}, maximum ${formatNumber(after.maxSurfacePsi)} psi${comment}`;
    return { action: `plan.${after.status}`, detail };
  },
};

const planDecisionSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  revision: field.number('Revision', 1, 10_000).integer(),
  decision: field.choice('Decision', ['approved', 'rejected'] as const),
  comment: field.text('Comment'),
  decidedBy: field.id(),
  decidedAt: field.instant(),
  /** The limit in force before, and the one that this revision sets. */
  oldMaxPsi: field.number('Old maximum', 1, 15_000).nullable(),
  newMaxPsi: field.number('New maximum', 1, 15_000).nullable(),
});
export type PlanDecision = yup.InferType<typeof planDecisionSchema>;

const planDecision: RecordDefinition<PlanDecision> = {
  label: 'Plan decision',
  schema: planDecisionSchema,
  title: ({ revision }) => `on revision ${revision}`,
  read: 'viewPlans',
  write: 'serverOnly',
};

/** The plan whose limits are in force. */
export function findApprovedPlan<P extends WellPlan>(plans: readonly P[]): P | null {
  const approved = plans.filter(({ status }) => status === 'approved');
  return approved.sort((a, b) => b.revision - a.revision)[0] ?? null;
}

export const planRecords = { wellPlan, planDecision };
