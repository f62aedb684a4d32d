import type { Ledger } from '../costs/ledger';
import { dateIn } from '../dates';
import { budgetIdOf, COST_CATEGORIES, mapCategories, type CostCategory } from '../records/costs';
import { areOverlapping, checkSectionDepths, type HoleSection, type WellStatus } from '../records/wells';
import { createDraftReader, orZero, toMoneyText, type DraftReader, type DraftResult } from './reader';

const DEFAULT_CURRENCY = 'USD';

/** What the well form edits. */
export type WellSetup = Pick<Ledger, 'well' | 'sections' | 'budgets'>;

export type SectionDraft = Record<'id' | 'name' | 'sizeIn' | 'topFt' | 'bottomFt' | 'afeAmount', string>;

export interface WellDraft {
  id: string;
  name: string;
  field: string;
  rig: string;
  spudDate: string;
  plannedTdFt: string;
  afeTotal: string;
  currency: string;
  timeZone: string;
  status: WellStatus;
  sections: SectionDraft[];
  budgets: Record<CostCategory, string>;
}

export function draftWell(id: string, now: number, timeZone: string): WellDraft {
  return {
    id,
    name: '',
    field: '',
    rig: '',
    spudDate: dateIn(now, timeZone),
    plannedTdFt: '',
    afeTotal: '',
    currency: DEFAULT_CURRENCY,
    timeZone,
    status: 'planning',
    sections: [],
    budgets: mapCategories(() => ''),
  };
}

/** A new section starts where the last one ends. */
export function draftSection(id: string, above: readonly SectionDraft[]): SectionDraft {
  return { id, name: '', sizeIn: '', topFt: above.at(-1)?.bottomFt ?? '0', bottomFt: '', afeAmount: '' };
}

export function toWellDraft({ well, sections, budgets }: WellSetup): WellDraft {
  const { id, name, field, rig, spudDate, currency, timeZone, status } = well;
  return {
    id,
    name,
    field,
    rig,
    spudDate,
    currency,
    timeZone,
    status,
    plannedTdFt: String(well.plannedTdFt),
    afeTotal: toMoneyText(well.afeTotal, currency),
    sections: sections.map((section) => ({
      id: section.id,
      name: section.name,
      sizeIn: String(section.sizeIn),
      topFt: String(section.topFt),
      bottomFt: String(section.bottomFt),
      afeAmount: toMoneyText(section.afeAmount, currency),
    })),
    budgets: mapCategories((category) =>
      toMoneyText(budgets.find((budget) => budget.category === category)?.amount ?? 0, currency),
    ),
  };
}

function readSections(read: DraftReader, draft: WellDraft, currency: string): HoleSection[] {
  const sections: HoleSection[] = [];
  for (const [index, typed] of draft.sections.entries()) {
    const toPath = (field = ''): string => `sections.${index}.${field}`;
    const section: HoleSection = {
      id: typed.id,
      wellId: draft.id,
      name: typed.name.trim(),
      sizeIn: read.inches(toPath('sizeIn'), typed.sizeIn),
      topFt: read.number(toPath('topFt'), typed.topFt),
      bottomFt: read.number(toPath('bottomFt'), typed.bottomFt),
      afeAmount: read.money(toPath('afeAmount'), orZero(typed.afeAmount), currency),
    };
    read.check('holeSection', section, toPath);
    const misfit = checkSectionDepths(section, sections);
    if (misfit) read.problems.push({ ...misfit, field: toPath(misfit.field) });
    sections.push(section);
  }
  return sections;
}

export function readWellDraft(draft: WellDraft): DraftResult<WellSetup> {
  const read = createDraftReader();
  const typedCurrency = draft.currency.trim().toUpperCase();
  // While the code is half typed, its own field says so and the amounts are still read.
  const currency = /^[A-Z]{3}$/.test(typedCurrency) ? typedCurrency : DEFAULT_CURRENCY;
  const well = {
    id: draft.id,
    name: draft.name.trim(),
    field: draft.field.trim(),
    rig: draft.rig.trim(),
    spudDate: draft.spudDate,
    plannedTdFt: read.number('plannedTdFt', draft.plannedTdFt),
    afeTotal: read.money('afeTotal', draft.afeTotal, currency),
    currency: typedCurrency,
    timeZone: draft.timeZone.trim(),
    status: draft.status,
  };
  read.check('well', well);
  const budgets = COST_CATEGORIES.flatMap((category) => {
    const path = `budgets.${category}`;
    const amount = read.money(path, orZero(draft.budgets[category]), currency);
    const budget = { id: budgetIdOf(well.id, category), wellId: well.id, category, amount };
    read.check('categoryBudget', budget, () => path);
    return amount > 0 ? [budget] : [];
  });
  return { value: { well, sections: readSections(read, draft, currency), budgets }, problems: read.problems };
}

export type SectionStep = { op: 'upsert' | 'delete'; section: HoleSection };

/**
 * Each write is checked against the sections saved before it, so moving a shared boundary works only if the
 * section that gives way goes first. Where two swap places, one is taken out and put back.
 */
export function orderSectionSteps(
  saved: readonly HoleSection[],
  changed: readonly HoleSection[],
): SectionStep[] {
  const steps: SectionStep[] = [];
  let inPlace = [...saved];
  let waiting = [...changed];
  const findBlockers = (section: HoleSection): HoleSection[] =>
    inPlace.filter((other) => other.id !== section.id && areOverlapping(other, section));
  for (let first = waiting[0]; first; first = waiting[0]) {
    const section = waiting.find((candidate) => findBlockers(candidate).length === 0) ?? first;
    const blockers = findBlockers(section);
    steps.push(...blockers.map((blocker) => ({ op: 'delete', section: blocker }) as const), {
      op: 'upsert',
      section,
    });
    inPlace = inPlace.filter((other) => other.id !== section.id && !blockers.includes(other));
    waiting = waiting.filter((other) => other !== section);
  }
  return steps;
}
