import { buildLedger, type BudgetedWell, type Ledger } from '@domain/costs/ledger';
import { addDays } from '@domain/dates';
import { mapCategories, type DailyCost, type NptEvent } from '@domain/records/costs';
import { BLANK_FORM_300, type Form300, type Incident } from '@domain/records/incidents';
import type { HoleSection } from '@domain/records/wells';

export const SPUD_DATE = '2026-03-01';
export const WELL_ID = 'well-1';

export function dollars(amount: number): number {
  return Math.round(amount * 100);
}

export function makeWell(fields: Partial<BudgetedWell> = {}): BudgetedWell {
  return {
    id: WELL_ID,
    name: 'Test 1-H',
    field: 'Test Field',
    rig: 'Rig 1',
    spudDate: SPUD_DATE,
    plannedTdFt: 10_000,
    afeTotal: dollars(5_000_000),
    currency: 'USD',
    timeZone: 'America/Chicago',
    status: 'drilling',
    ...fields,
  };
}

export function makeSection(name: string, topFt: number, bottomFt: number, afeAmount = 0): HoleSection {
  return { id: name, wellId: WELL_ID, name, sizeIn: 12.25, topFt, bottomFt, afeAmount };
}

/** The report of a day, counting the spud day as 1. */
export function makeReport(
  day: number,
  [depthStartFt, depthEndFt]: [number, number],
  amounts: Partial<DailyCost['amounts']>,
  fields: Partial<DailyCost> = {},
): DailyCost {
  const wellId = fields.wellId ?? WELL_ID;
  return {
    id: `${wellId}-report-${day}`,
    wellId,
    date: addDays(SPUD_DATE, day - 1),
    depthStartFt,
    depthEndFt,
    sectionId: null,
    amounts: mapCategories((category) => amounts[category] ?? 0),
    enteredBy: 'member-1',
    ...fields,
  };
}

export function makeNpt(day: number, hours: number, fields: Partial<NptEvent> = {}): NptEvent {
  const date = addDays(SPUD_DATE, day - 1);
  return {
    id: `npt-${day}-${hours}`,
    wellId: WELL_ID,
    date,
    hours,
    cost: 0,
    category: 'equipment',
    description: '',
    ...fields,
  };
}

export function makeLedger(parts: Partial<Ledger> = {}): Ledger {
  return buildLedger({ well: makeWell(), sections: [], budgets: [], reports: [], nptEvents: [], ...parts });
}

export function makeIncident(
  id: string,
  fields: Partial<Incident> = {},
  form300: Partial<Form300> = {},
): Incident {
  return {
    id,
    wellId: WELL_ID,
    date: SPUD_DATE,
    type: 'injury',
    severity: 'moderate',
    oshaRecordable: true,
    description: 'Pinched a finger in the tongs.',
    injuredRole: 'Floorhand',
    form300: { ...BLANK_FORM_300, ...form300 },
    status: 'open',
    ...fields,
  };
}
