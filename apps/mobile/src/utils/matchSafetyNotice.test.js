import { matchSafetyNotice } from './matchSafetyNotice';

it.each([
  ['2025-02-28', '2025-03-01', '2025-03-31', 'unaffected'],
  ['2025-03-01', '2025-03-01', '2025-03-31', 'affected'],
  ['2025-03-31', '2025-03-01', '2025-03-31', 'affected'],
  ['2025-04-01', '2025-03-01', '2025-03-31', 'unaffected'],
  ['2020-01-01', null, '2025-03-31', 'affected'],
  ['2030-01-01', '2025-03-01', null, 'affected'],
  ['2025-03-15', null, null, 'affected'],
  [null, null, null, 'affected'],
  [null, '2025-03-01', null, 'unknown'],
  [undefined, null, '2025-03-31', 'unknown'],
])('matches %s against %s to %s as %s', (productionDate, producedFrom, producedUntil, expected) => {
  expect(matchSafetyNotice({ producedFrom, producedUntil }, productionDate)).toBe(expected);
});
