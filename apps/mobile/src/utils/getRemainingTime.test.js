import { getRemainingTime } from './getRemainingTime';

it.each([
  ['2027-03-04T11:59:00Z', { unit: 'hours', count: 71 }],
  ['2027-03-01T13:00:00Z', { unit: 'hours', count: 1 }],
  ['2027-03-01T12:59:59Z', { unit: 'minutes', count: 59 }],
  ['2027-03-01T12:00:01Z', { unit: 'minutes', count: 1 }],
  ['2027-03-01T12:00:00Z', null],
])('returns the time from noon on 1 March until %s', (expiresAt, expected) => {
  expect(getRemainingTime(expiresAt, Date.parse('2027-03-01T12:00:00Z'))).toEqual(expected);
});
