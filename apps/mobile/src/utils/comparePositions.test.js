import { comparePositions } from './comparePositions';

it('orders positions numerically, with a missing one last', () => {
  expect([null, '10', '4.10', '4.2', '4', '2'].sort(comparePositions)).toEqual([
    '2',
    '4',
    '4.2',
    '4.10',
    '10',
    null,
  ]);
});
