import * as yup from 'yup';
import { formatDate, isTimeZone } from '../dates';
import { can } from '../permissions';
import { conflict, forbidden, invalid, type Lookup, type Problem, type RecordDefinition } from './definition';
import * as field from './fields';

export const WELL_STATUSES = ['planning', 'drilling', 'completed', 'archived'] as const;
export type WellStatus = (typeof WELL_STATUSES)[number];

export const WELL_STATUS_LABELS: Record<WellStatus, string> = {
  planning: 'Planning',
  drilling: 'Drilling',
  completed: 'Completed',
  archived: 'Archived',
};

const wellSchema = field.shape({
  id: field.id(),
  name: field.name('Name'),
  field: field.text('Field', field.MAX_NAME_LENGTH),
  rig: field.text('Rig', field.MAX_NAME_LENGTH),
  spudDate: field.date('Spud date'),
  plannedTdFt: field.depthFt('Planned TD').moreThan(0, 'Planned TD must be above 0.'),
  /** Null only for members who may not see money. */
  afeTotal: field.money('AFE total').moreThan(0, 'AFE total must be above 0.').nullable(),
  currency: field
    .name('Currency')
    .matches(/^[A-Z]{3}$/, 'Currency must be a three-letter code, such as USD.'),
  timeZone: field.name('Time zone').test('zone', 'Use a time zone such as America/Chicago.', isTimeZone),
  status: field.choice('Status', WELL_STATUSES),
  isSample: yup.boolean(),
});
export type Well = yup.InferType<typeof wellSchema>;

/** Booked costs are held in the well's currency and fall on or after its spud date. */
async function checkBookedCosts(before: Well, after: Well, lookup: Lookup): Promise<Problem | null> {
  if (after.spudDate <= before.spudDate && after.currency === before.currency) return null;
  const rows = [
    ...(await lookup.inGroup('dailyCost', after.id)),
    ...(await lookup.inGroup('nptEvent', after.id)),
  ];
  const [firstDate] = rows.map(({ date }) => date).sort();
  if (firstDate === undefined) return null;
  if (after.currency !== before.currency) {
    return conflict(
      `Costs are already booked in ${before.currency}, so the currency cannot change.`,
      'currency',
    );
  }
  return firstDate < after.spudDate
    ? conflict(`Costs are booked from ${formatDate(firstDate)}. Move or delete them first.`, 'spudDate')
    : null;
}

const well: RecordDefinition<Well> = {
  label: 'Well',
  schema: wellSchema,
  title: ({ name }) => name,
  read: 'viewWells',
  hide: { unless: 'viewMoney', fields: ['afeTotal'] },
  write: 'editWells',
  check({ before, after, actor }, lookup) {
    if (after.afeTotal === null) return invalid('AFE total is required.', 'afeTotal');
    const touchesArchive = before?.status === 'archived' || after.status === 'archived';
    if (touchesArchive && !can(actor.role, 'archiveWells')) {
      return forbidden('Only an admin can archive a well or change an archived one.');
    }
    return before && checkBookedCosts(before, after, lookup);
  },
  audit({ before, after }) {
    if (!before || before.status === after.status) return null;
    return { action: 'well.status', detail: `${after.name}: ${before.status} to ${after.status}` };
  },
};

export function isMonitored({ status }: Pick<Well, 'status'>): boolean {
  return status === 'planning' || status === 'drilling';
}

const holeSectionSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  name: field.name('Section name'),
  sizeIn: field.number('Size', 0, 60).moreThan(0, 'Size must be above 0.'),
  topFt: field.depthFt('Top'),
  bottomFt: field.depthFt('Bottom'),
  afeAmount: field.money('Section AFE'),
});
export type HoleSection = yup.InferType<typeof holeSectionSchema>;

type DepthRange = Pick<HoleSection, 'topFt' | 'bottomFt'>;

/** Sections may share a boundary. */
export function areOverlapping(a: DepthRange, b: DepthRange): boolean {
  return a.topFt < b.bottomFt && b.topFt < a.bottomFt;
}

/** How a section fits among the well's sections, which may include itself. */
export function checkSectionDepths(section: HoleSection, sections: readonly HoleSection[]): Problem | null {
  if (section.bottomFt <= section.topFt) return invalid('Bottom must be deeper than top.', 'bottomFt');
  const other = sections.find(
    (candidate) => candidate.id !== section.id && areOverlapping(candidate, section),
  );
  return other ? conflict(`These depths overlap the section "${other.name}".`, 'topFt') : null;
}

const holeSection: RecordDefinition<HoleSection> = {
  label: 'Hole section',
  schema: holeSectionSchema,
  title: ({ name }) => name,
  read: 'viewMoney',
  write: 'editWells',
  group: ({ wellId }) => wellId,
  check: async ({ after }, lookup) =>
    checkSectionDepths(after, await lookup.inGroup('holeSection', after.wellId)),
  checkDelete: () => null,
};

export const wellRecords = { well, holeSection };
