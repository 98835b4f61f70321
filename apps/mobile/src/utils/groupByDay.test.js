import { groupByDay } from './groupByDay';

it('starts a new group at local midnight', () => {
  const records = ['2027-03-02T09:00', '2027-03-02T00:00', '2027-03-01T23:59'].map((at) => ({
    at,
  }));

  expect(groupByDay(records)).toEqual([[records[0], records[1]], [records[2]]]);
});
