import type * as yup from 'yup';
import type { RecordDefinition } from './definition';
import * as field from './fields';

export const PLAN_STATUSES = ['draft', 'submitted', 'approved', 'rejected'] as const;
const MAX_PLAN_ROWS = 100;

// Plan depths are true vertical depths, and gradients are equivalent mud weights.

const formationSchema = field.shape({
  name: field.name('Formation'),
  topFt: field.depthFt('Top'),
  porePpg: field.number('Pore gradient', 4, 25),
  fracPpg: field.number('Fracture gradient', 4, 25),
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
  minPpg: field.number('Lowest density', 4, 25),
  maxPpg: field.number('Highest density', 4, 25),
});
export type MudInterval = yup.InferType<typeof mudIntervalSchema>;

const estimateSchema = field.shape({
  total: field.money('Estimate'),
  p10: field.money('P10'),
  p90: field.money('P90'),
  risks: field.list(field.text('Risk'), MAX_PLAN_ROWS),
});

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
};

/** The plan whose limits are in force. */
export function findApprovedPlan<P extends WellPlan>(plans: readonly P[]): P | null {
  const approved = plans.filter(({ status }) => status === 'approved');
  return approved.sort((a, b) => b.revision - a.revision)[0] ?? null;
}

export const planRecords = { wellPlan };
