import * as yup from 'yup';
import { isTimeZone } from '../dates';
import { can } from '../permissions';
import { conflict, forbidden, invalid, type RecordDefinition } from './definition';
import * as field from './fields';

export const WELL_STATUSES = ['planning', 'drilling', 'completed', 'archived'] as const;
export type WellStatus = (typeof WELL_STATUSES)[number];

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

const well: RecordDefinition<Well> = {
  label: 'Well',
  schema: wellSchema,
  title: ({ name }) => name,
  read: 'viewWells',
  hide: { unless: 'viewMoney', fields: ['afeTotal'] },
  write: 'editWells',
  check({ before, after, actor }) {
    if (after.afeTotal === null) return invalid('AFE total is required.', 'afeTotal');
    const touchesArchive = before?.status === 'archived' || after.status === 'archived';
    if (touchesArchive && !can(actor.role, 'archiveWells')) {
      return forbidden('Only an admin can archive a well or change an archived one.');
    }
    return null;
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

const holeSection: RecordDefinition<HoleSection> = {
  label: 'Hole section',
  schema: holeSectionSchema,
  title: ({ name }) => name,
  read: 'viewMoney',
  write: 'editWells',
  group: ({ wellId }) => wellId,
  async check({ after }, lookup) {
    if (after.bottomFt <= after.topFt) return invalid('Bottom must be deeper than top.', 'bottomFt');
    const sections = await lookup.inGroup('holeSection', after.wellId);
    const other = sections.find(
      ({ id, topFt, bottomFt }) => id !== after.id && topFt < after.bottomFt && after.topFt < bottomFt,
    );
    return other ? conflict(`These depths overlap the section "${other.name}".`, 'topFt') : null;
  },
  checkDelete: () => null,
};

export const wellRecords = { well, holeSection };
