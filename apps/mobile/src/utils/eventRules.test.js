import {
  countEventDays,
  createEventQuery,
  DEFAULT_EVENT_FILTERS,
  getEventAvailability,
  hasCancellationDeadlinePassed,
  isBookingBinding,
} from './eventRules';

it.each([
  ['2031-05-10T10:00:00Z', '2031-05-09T10:00:00.000Z', false],
  ['2031-05-10T10:00:00Z', '2031-05-09T10:00:00.001Z', true],
  ['2031-03-30T10:00:00+02:00', '2031-03-29T09:30:00+01:00', true],
  ['2031-10-26T10:00:00+01:00', '2031-10-25T10:30:00+02:00', false],
])('isBookingBinding for startsAt %s at %s is %s', (startsAt, time, expected) => {
  expect(isBookingBinding({ startsAt }, new Date(time))).toBe(expected);
});

it.each([
  [{ seatsLeft: 1 }, 'bookable'],
  [{ seatsLeft: 0 }, 'full'],
  [{ seatsLeft: 0, hasStarted: true }, 'started'],
  [{ hasStarted: true, cancelledAt: '2031-05-01T08:00:00Z' }, 'cancelled'],
])('getEventAvailability(%j) is %s', (event, expected) => {
  expect(getEventAvailability(event)).toBe(expected);
});

it.each([
  [{}, {}],
  [{ mode: 'onsite' }, { mode: 'onsite' }],
  [{ period: 'week' }, { startsBefore: new Date('2031-04-03T23:59:59.999').toISOString() }],
  [
    { period: 'custom', fromDate: '2031-06-02' },
    { endsAfter: new Date('2031-06-02T00:00').toISOString() },
  ],
])('createEventQuery converts %j with local days', (filters, expectedQuery) => {
  const query = createEventQuery(
    { ...DEFAULT_EVENT_FILTERS, ...filters },
    new Date('2031-03-27T15:00'),
  );

  expect(query).toEqual(expectedQuery);
});

it.each([
  ['2027-03-05T23:00:00', '2027-03-06T01:00:00', 1],
  ['2027-03-05T14:00:00', '2027-03-06T12:00:00', 2],
])('countEventDays from %s to %s is %d', (startsAt, endsAt, expected) => {
  expect(countEventDays({ startsAt, endsAt })).toBe(expected);
});

it("takes a moved booking's cancellationDeadline from the server", () => {
  const booking = {
    startsAt: '2027-03-05T20:00:00Z',
    cancellationDeadline: '2027-03-05T20:00:00Z',
  };

  expect(hasCancellationDeadlinePassed(booking, new Date('2027-03-05T10:00:00Z'))).toBe(false);
});
