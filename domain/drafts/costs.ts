import { findDefaultSection } from '../costs/breakdown';
import type { Ledger } from '../costs/ledger';
import { addDays } from '../dates';
import {
  mapCategories,
  type CostCategory,
  type DailyCost,
  type NptCategory,
  type NptEvent,
} from '../records/costs';
import { createDraftReader, orZero, toMoneyText, type DraftResult } from './reader';

/** Section choices that are not a section's id. No id holds a space. */
export const SECTION_BY_DEPTH = 'by depth';
export const NO_SECTION = 'no section';

export interface ReportDraft {
  id: string;
  date: string;
  depthStartFt: string;
  depthEndFt: string;
  sectionId: string;
  amounts: Record<CostCategory, string>;
}

export interface NptDraft {
  id: string;
  date: string;
  hours: string;
  cost: string;
  category: NptCategory;
  description: string;
}

// ─── Daily reports ───

/** A new report starts on the day after the latest real one, and at its depth. */
export function draftNextReport({ well, reports }: Ledger, id: string): ReportDraft {
  const latest = reports.filter((report) => !report.isSample).at(-1);
  return {
    id,
    date: latest ? addDays(latest.date, 1) : well.spudDate,
    depthStartFt: String(latest?.depthEndFt ?? 0),
    depthEndFt: '',
    sectionId: SECTION_BY_DEPTH,
    amounts: mapCategories(() => ''),
  };
}

export function toReportDraft(report: DailyCost, { well, sections }: Ledger): ReportDraft {
  const { id, date, depthStartFt, depthEndFt } = report;
  const sectionId = sections.find((section) => section.id === report.sectionId)?.id;
  const isByDepth = sectionId === findDefaultSection(sections, depthStartFt, depthEndFt)?.id;
  return {
    id,
    date,
    depthStartFt: String(depthStartFt),
    depthEndFt: String(depthEndFt),
    sectionId: isByDepth ? SECTION_BY_DEPTH : (sectionId ?? NO_SECTION),
    amounts: mapCategories((category) => toMoneyText(report.amounts[category], well.currency)),
  };
}

export function readReportDraft(
  draft: ReportDraft,
  { well, sections }: Ledger,
  enteredBy: string,
): DraftResult<DailyCost> {
  const read = createDraftReader();
  const depthStartFt = read.number('depthStartFt', draft.depthStartFt);
  const depthEndFt = read.number('depthEndFt', draft.depthEndFt);
  const section =
    draft.sectionId === SECTION_BY_DEPTH
      ? findDefaultSection(sections, depthStartFt, depthEndFt)
      : sections.find(({ id }) => id === draft.sectionId);
  const report: DailyCost = {
    id: draft.id,
    wellId: well.id,
    date: draft.date,
    depthStartFt,
    depthEndFt,
    sectionId: section?.id ?? null,
    amounts: mapCategories((category) =>
      read.money(`amounts.${category}`, orZero(draft.amounts[category]), well.currency),
    ),
    enteredBy,
  };
  read.check('dailyCost', report);
  return { value: report, problems: read.problems };
}

// ─── NPT events ───

export function draftNptEvent({ well, reports }: Ledger, id: string): NptDraft {
  const date = reports.filter((report) => !report.isSample).at(-1)?.date ?? well.spudDate;
  return { id, date, hours: '', cost: '', category: 'equipment', description: '' };
}

export function toNptDraft(
  { id, date, hours, cost, category, description }: NptEvent,
  { well }: Ledger,
): NptDraft {
  return { id, date, hours: String(hours), cost: toMoneyText(cost, well.currency), category, description };
}

export function readNptDraft(draft: NptDraft, { well }: Ledger): DraftResult<NptEvent> {
  const read = createDraftReader();
  const event: NptEvent = {
    ...draft,
    wellId: well.id,
    hours: read.number('hours', draft.hours),
    cost: read.money('cost', orZero(draft.cost), well.currency),
  };
  read.check('nptEvent', event);
  return { value: event, problems: read.problems };
}
