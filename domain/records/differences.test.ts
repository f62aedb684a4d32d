import { listDifferences } from './differences';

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
