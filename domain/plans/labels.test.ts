import { spreadLabels } from './labels';

test('crowded labels move apart at either end, and the others stay', () => {
  expect(spreadLabels([2, 5, 150, 295, 300], 20, 300)).toEqual([2, 22, 150, 280, 300]);
});
