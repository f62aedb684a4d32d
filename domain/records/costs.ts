import * as yup from 'yup';
import { formatDate } from '../dates';
import { sum } from '../numbers';
import { conflict, invalid, type RecordDefinition } from './definition';
import * as field from './fields';

export const COST_CATEGORY_LABELS = {
  rigRate: 'Rig rate',
  mud: 'Mud',
  casing: 'Casing',
  cementing: 'Cementing',
  logging: 'Logging',
  bits: 'Bits',
  rentals: 'Rentals',
  personnel: 'Personnel',
  fuel: 'Fuel',
  other: 'Other',
} as const;
export type CostCategory = keyof typeof COST_CATEGORY_LABELS;
export const COST_CATEGORIES = Object.keys(COST_CATEGORY_LABELS) as CostCategory[];

export const NPT_CATEGORIES = ['equipment', 'wellbore', 'weather', 'waiting', 'other'] as const;
export type NptCategory = (typeof NPT_CATEGORIES)[number];

const categoryBudgetSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  category: field.choice('Category', COST_CATEGORIES),
  amount: field.money('Budget'),
});
export type CategoryBudget = yup.InferType<typeof categoryBudgetSchema>;

const categoryBudget: RecordDefinition<CategoryBudget> = {
  label: 'Category budget',
  schema: categoryBudgetSchema,
  title: ({ category }) => COST_CATEGORY_LABELS[category],
  read: 'viewMoney',
  write: 'editWells',
  naturalKey: {
    of: ({ wellId, category }) => `${wellId}:${category}`,
    takenMessage: 'This well already has a budget for that category.',
  },
  checkDelete: () => null,
};

const amountFields = Object.fromEntries(
  COST_CATEGORIES.map((category) => [category, field.money(COST_CATEGORY_LABELS[category])]),
) as Record<CostCategory, yup.NumberSchema<number>>;

const dailyCostSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  date: field.date('Date'),
  depthStartFt: field.depthFt('Depth in'),
  depthEndFt: field.depthFt('Depth out'),
  sectionId: field.id().nullable(),
  amounts: field.shape(amountFields),
  enteredBy: field.id(),
  isSample: yup.boolean(),
});
export type DailyCost = yup.InferType<typeof dailyCostSchema>;

const dailyCost: RecordDefinition<DailyCost> = {
  label: 'Daily report',
  schema: dailyCostSchema,
  title: ({ date }) => formatDate(date),
  read: 'viewMoney',
  write: 'enterCosts',
  naturalKey: {
    of: ({ wellId, date }) => `${wellId}:${date}`,
    field: 'date',
    takenMessage: 'This well already has a report for that date. Edit that report instead.',
  },
  stamp: ({ after, actor }) => ({ ...after, enteredBy: actor.memberId }),
  async check({ after }, lookup) {
    if (after.depthEndFt < after.depthStartFt) {
      return invalid('Depth out cannot be less than depth in.', 'depthEndFt');
    }
    const well = await lookup.get('well', after.wellId);
    if (well && after.date < well.spudDate) {
      const spud = formatDate(well.spudDate);
      return invalid(`The date is before spud (${spud}). Book earlier costs on the spud day.`, 'date');
    }
    return null;
  },
  checkDelete: () => null,
};

const nptEventSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  date: field.date('Date'),
  hours: field.number('Hours', 0, 24).moreThan(0, 'Hours must be above 0.'),
  cost: field.money('Cost'),
  category: field.choice('Category', NPT_CATEGORIES),
  description: field.text('Description'),
  isSample: yup.boolean(),
});
export type NptEvent = yup.InferType<typeof nptEventSchema>;

function dayOf({ wellId, date }: NptEvent): string {
  return `${wellId}:${date}`;
}

const nptEvent: RecordDefinition<NptEvent> = {
  label: 'NPT event',
  schema: nptEventSchema,
  title: ({ date }) => formatDate(date),
  read: 'viewMoney',
  write: 'enterCosts',
  group: dayOf,
  async check({ after }, lookup) {
    const others = (await lookup.inGroup('nptEvent', dayOf(after))).filter(({ id }) => id !== after.id);
    const minutes = Math.round(sum([after, ...others].map(({ hours }) => hours * 60)));
    return minutes > 24 * 60
      ? conflict('NPT on that date would add up to more than 24 hours.', 'hours')
      : null;
  },
  checkDelete: () => null,
};

export const costRecords = { categoryBudget, dailyCost, nptEvent };
