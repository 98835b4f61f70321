import { parseISO } from 'date-fns/parseISO';
import { getGrantableDateRange, isInstallDateGrantable } from './installDate';

it.each([
  ['2027-01-14T23:59:59', false],
  ['2027-01-15T00:00:00', true],
  ['2027-04-15T23:59:59', true],
  ['2027-04-16T00:00:00', false],
])('at %s, returns %s for an installation on 15 January', (time, expected) => {
  expect(isInstallDateGrantable('2027-01-15', parseISO(time))).toBe(expected);
});

it('lets the calendar start with the whole day 90 days ago', () => {
  const { minimumDate } = getGrantableDateRange(parseISO('2027-04-15T14:00:00'));

  expect(minimumDate).toEqual(parseISO('2027-01-15'));
});
