import fc from 'fast-check';
import {
  dollars,
  makeIncident,
  makeLedger,
  makeReport,
  makeSection,
  makeWell,
} from '../../tests/support/costs';
import { checkSectionDepths } from '../records/wells';
import { draftNextReport, NO_SECTION, readReportDraft, toReportDraft } from './costs';
import { draftIncident, readIncidentDraft, toIncidentDraft } from './incidents';
import { draftWell, orderSectionSteps, readWellDraft, toWellDraft } from './wells';

const SECTIONS = [makeSection('Surface', 0, 1000, 5), makeSection('Main', 1000, 5000)];
const listFields = ({ problems }) => [...new Set(problems.map(({ field }) => field))];

describe('a well', () => {
  const typed = {
    ...draftWell('well-1', 0, 'UTC'),
    name: ' Mesa ',
    plannedTdFt: ' 1 500 ',
    afeTotal: '$40,000',
  };
  const section = {
    id: 'a',
    name: 'Surface',
    sizeIn: '12-1/4',
    topFt: '0',
    bottomFt: '1,000',
    afeAmount: '',
  };

  test('is read as people type it', () => {
    const { value, problems } = readWellDraft({
      ...typed,
      sections: [section],
      budgets: { ...typed.budgets, mud: '9.50' },
    });
    expect(problems).toEqual([]);
    expect(value).toMatchObject({
      well: { name: 'Mesa', plannedTdFt: 1500, afeTotal: dollars(40_000) },
      sections: [{ sizeIn: 12.25, bottomFt: 1000, afeAmount: 0 }],
      budgets: [{ category: 'mud', amount: 950 }],
    });
  });

  test('has each fault named at its own field', () => {
    const result = readWellDraft({
      ...typed,
      afeTotal: '0',
      currency: 'US',
      plannedTdFt: '12,5',
      sections: [section, { ...section, id: 'b', topFt: '900', bottomFt: '2000' }],
      budgets: { ...typed.budgets, fuel: '-1' },
    });
    expect(listFields(result).sort()).toEqual([
      'afeTotal',
      'budgets.fuel',
      'currency',
      'plannedTdFt',
      'sections.1.topFt',
    ]);
    expect(result.problems[0].message).toContain('decimal comma');
  });

  test('comes back unchanged from its own form', () => {
    const setup = { well: makeWell({ afeTotal: 123_456_789 }), sections: SECTIONS, budgets: [] };
    expect(readWellDraft(toWellDraft(setup))).toEqual({ value: setup, problems: [] });
  });
});

test('any new layout of sections is reached without one write overlapping another', () => {
  const layout = fc
    .tuple(
      fc.uniqueArray(fc.nat(40), { minLength: 5, maxLength: 5 }),
      fc.shuffledSubarray([...'abcd'], { minLength: 4 }),
    )
    .map(([depths, names]) => {
      const sorted = [...depths].sort((a, b) => a - b);
      return names.map((name, index) => makeSection(name, sorted[index], sorted[index + 1]));
    });
  fc.assert(
    fc.property(layout, layout, (saved, wanted) => {
      let held = saved;
      for (const { op, section } of orderSectionSteps(saved, wanted)) {
        held = held.filter(({ id }) => id !== section.id);
        if (op === 'delete') continue;
        expect(checkSectionDepths(section, held)).toBeNull();
        held.push(section);
      }
      expect(held.sort((a, b) => a.topFt - b.topFt)).toEqual(wanted);
    }),
    { seed: 3 },
  );
});

describe('a daily report', () => {
  const report = makeReport(2, [900, 1400], { mud: 1050 }, { sectionId: 'Main' });
  const ledger = makeLedger({
    sections: SECTIONS,
    reports: [report, makeReport(9, [0, 9], {}, { isSample: true })],
  });

  test('starts on the next date at the last real depth', () => {
    expect(draftNextReport(ledger, 'next')).toMatchObject({ date: '2026-03-03', depthStartFt: '1400' });
    expect(draftNextReport(makeLedger(), 'first')).toMatchObject({ date: '2026-03-01', depthStartFt: '0' });
  });

  test('takes its section from its depths unless another is chosen', () => {
    const sectionOf = (sectionId) =>
      readReportDraft({ ...toReportDraft(report, ledger), ...sectionId }, ledger, 'm').value.sectionId;
    expect([{}, { sectionId: 'Surface' }, { sectionId: NO_SECTION }].map(sectionOf)).toEqual([
      'Main',
      'Surface',
      null,
    ]);
  });

  test.each(['Main', 'Surface', null])(
    'in the section %s comes back unchanged from its own form',
    (sectionId) => {
      const saved = { ...report, sectionId };
      expect(readReportDraft(toReportDraft(saved, ledger), ledger, report.enteredBy).value).toEqual(saved);
    },
  );

  test('refuses a negative amount', () => {
    const draft = toReportDraft(report, ledger);
    expect(
      listFields(readReportDraft({ ...draft, amounts: { ...draft.amounts, bits: '-5' } }, ledger, 'm')),
    ).toEqual(['amounts.bits']);
  });
});

describe('an incident', () => {
  test('needs a type, a severity and a description, and nobody need be hurt', () => {
    const draft = draftIncident({ id: 'a', wellId: 'well-1', date: '2026-03-01' });
    expect(listFields(readIncidentDraft(draft)).sort()).toEqual(['description', 'severity', 'type']);
    expect(
      readIncidentDraft({ ...draft, type: 'nearMiss', severity: 'minor', description: 'Dropped object' })
        .problems,
    ).toEqual([]);
  });

  test('is not blocked by a Form 300 field that is hidden', () => {
    const draft = toIncidentDraft(makeIncident('a'));
    draft.form300.daysAway = 'soon';
    expect(listFields(readIncidentDraft(draft))).toEqual(['form300.daysAway']);
    expect(readIncidentDraft({ ...draft, oshaRecordable: false }).problems).toEqual([]);
  });
});
