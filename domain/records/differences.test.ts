import { listDifferences } from './differences';
import { listInputs } from './inputs';

const lines = (...pairs) => pairs.map(([label, value]) => ({ label, value }));

test('lists changed, added and removed lines, and pairs repeated labels in order', () => {
  const mine = lines(['Topic', 'Trip'], ['Step', 'Lift'], ['Step', 'Set'], ['Notes', 'Windy']);
  const current = lines(['Topic', 'Trip'], ['Step', 'Lift'], ['Step', 'Rack'], ['Step', 'Latch']);
  expect(listDifferences(mine, current)).toEqual([
    { label: 'Step', mine: 'Set', current: 'Rack' },
    { label: 'Notes', mine: 'Windy', current: null },
    { label: 'Step', mine: null, current: 'Latch' },
  ]);
});

test('a row added to one list is not mistaken for a change in another with the same labels', () => {
  const read = (...tops) =>
    listInputs(
      'wellPlan',
      { formations: tops.map((topFt) => ({ topFt })), mudProgram: [{ topFt: 9400 }] },
      'USD',
    );
  expect(listDifferences(read(0, 8000), read(0))).toEqual([
    { label: 'Formations 2 · Top', mine: '8000', current: null },
  ]);
});
