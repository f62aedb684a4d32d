import * as yup from 'yup';
import { formatDate } from '../dates';
import { formatNumber, sum } from '../numbers';
import { conflict, invalid, type Lookup, type Problem, type RecordDefinition } from './definition';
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

/** An object with one entry for each of the ten cost categories. */
export function mapCategories<T>(valueOf: (category: CostCategory) => T): Record<CostCategory, T> {
  const entries = COST_CATEGORIES.map((category) => [category, valueOf(category)]);
  return Object.fromEntries(entries) as Record<CostCategory, T>;
}

export const NPT_CATEGORY_LABELS = {
  equipment: 'Equipment',
  wellbore: 'Wellbore',
  weather: 'Weather',
  waiting: 'Waiting',
  other: 'Other',
} as const;
export type NptCategory = keyof typeof NPT_CATEGORY_LABELS;
export const NPT_CATEGORIES = Object.keys(NPT_CATEGORY_LABELS) as NptCategory[];

export const HOURS_A_DAY = 24;

/** The well's currency when the amounts were typed, which may change before they are sent. */
const bookedCurrency = field.name('Currency').optional();

interface Booking {
  wellId: string;
  date: string;
  currency?: string;
}

async function stampCurrency<T extends Booking>(booking: T, lookup: Lookup): Promise<T> {
  return { ...booking, currency: booking.currency ?? (await lookup.get('well', booking.wellId))?.currency };
}

async function checkAgainstWell(
  { wellId, date, currency }: Booking,
  lookup: Lookup,
): Promise<Problem | null> {
  const well = await lookup.get('well', wellId);
  if (well && well.currency !== currency) {
    return conflict(
      `It was entered in ${currency}, and the well is now kept in ${well.currency}. Enter it again.`,
    );
  }
  if (!well || date >= well.spudDate) return null;
  const spud = formatDate(well.spudDate);
  return invalid(`The date is before spud (${spud}). Book earlier costs on the spud day.`, 'date');
}

// ─── Category budgets ───

const categoryBudgetSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  category: field.choice('Category', COST_CATEGORIES),
  amount: field.money('Budget'),
});
export type CategoryBudget = yup.InferType<typeof categoryBudgetSchema>;

export function budgetIdOf(wellId: string, category: CostCategory): string {
  return `${wellId}:${category}`;
}

const categoryBudget: RecordDefinition<CategoryBudget> = {
  label: 'Category budget',
  schema: categoryBudgetSchema,
  title: ({ category }) => COST_CATEGORY_LABELS[category],
  read: 'viewMoney',
  write: 'editWells',
  naturalKey: {
    of: ({ wellId, category }) => budgetIdOf(wellId, category),
    takenMessage: 'This well already has a budget for that category.',
  },
  checkDelete: () => null,
};

// ─── Daily reports ───

const dailyCostSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  date: field.date('Date'),
  depthStartFt: field.depthFt('Depth in'),
  depthEndFt: field.depthFt('Depth out'),
  sectionId: field.id().nullable(),
  amounts: field.shape(mapCategories((category) => field.money(COST_CATEGORY_LABELS[category]))),
  enteredBy: field.id(),
  currency: bookedCurrency,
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
  group: ({ wellId }) => wellId,
  stamp: ({ after, actor }, lookup) => stampCurrency({ ...after, enteredBy: actor.memberId }, lookup),
  check({ after }, lookup) {
    if (after.depthEndFt < after.depthStartFt) {
      return invalid('Depth out cannot be less than depth in.', 'depthEndFt');
    }
    return checkAgainstWell(after, lookup);
  },
  checkDelete: () => null,
};

// ─── Non-productive time ───

const nptEventSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  date: field.date('Date'),
  hours: field.number('Hours', 0, HOURS_A_DAY).moreThan(0, 'Hours must be above 0.'),
  cost: field.money('Cost'),
  category: field.choice('Category', NPT_CATEGORIES),
  description: field.text('Description'),
  currency: bookedCurrency,
  isSample: yup.boolean(),
});
export type NptEvent = yup.InferType<typeof nptEventSchema>;

async function checkDayOfNpt(event: NptEvent, lookup: Lookup): Promise<Problem | null> {
  const others = (await lookup.inGroup('nptEvent', event.wellId)).filter(
    ({ id, date, isSample }) => id !== event.id && date === event.date && !isSample,
  );
  const bookedHours = sum(others.map(({ hours }) => hours));
  // Whole seconds, so that hours such as 0.1 can add up to exactly 24.
  if (Math.round((bookedHours + event.hours) * 3600) <= HOURS_A_DAY * 3600) return null;
  return conflict(
    `That date already has ${formatNumber(bookedHours, 2)} hours of NPT, and a day holds no more than 24 hours.`,
    'hours',
  );
}

const nptEvent: RecordDefinition<NptEvent> = {
  label: 'NPT event',
  schema: nptEventSchema,
  title: ({ date }) => formatDate(date),
  read: 'viewMoney',
  write: 'enterCosts',
  group: ({ wellId }) => wellId,
  stamp: ({ after }, lookup) => stampCurrency(after, lookup),
  check: async ({ after }, lookup) => (await checkAgainstWell(after, lookup)) ?? checkDayOfNpt(after, lookup),
  checkDelete: () => null,
};

export const costRecords = { categoryBudget, dailyCost, nptEvent };
