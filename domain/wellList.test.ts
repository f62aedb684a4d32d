import { makeWell } from '../tests/support/costs';
import { isInFilter, searchWells, sortWells } from './wellList';

const WELLS = [
  makeWell({ name: 'A 1', status: 'archived' }),
  makeWell({ name: 'A 2', status: 'completed', rig: 'Rig 31' }),
  makeWell({ name: 'Mesa 10' }),
  makeWell({ name: 'Mesa 9' }),
];
const names = (wells) => wells.map(({ name }) => name);

test('"All" lists drilling wells first, in numeric order, and no archived ones', () => {
  expect(names(sortWells(WELLS).filter((well) => isInFilter(well, 'all')))).toEqual([
    'Mesa 9',
    'Mesa 10',
    'A 2',
  ]);
});

test('a well with a rig feed leads those of its status', () => {
  expect(names(sortWells(WELLS, ({ name }) => name !== 'Mesa 9'))).toEqual([
    'Mesa 10',
    'Mesa 9',
    'A 2',
    'A 1',
  ]);
});

test('a search matches the name, field or rig in any case', () => {
  expect(names(searchWells(WELLS, ' rig 3'))).toEqual(['A 2']);
});
