import {
  createEventQuery,
  DEFAULT_EVENT_FILTERS,
  getEventAvailability,
  hasCancellationDeadlinePassed,
} from './eventRules';

it.each([
  ['2031-05-10T10:00:00Z', '2031-05-09T10:00:00.000Z', false],
  ['2031-05-10T10:00:00Z', '2031-05-09T10:00:00.001Z', true],
  ['2031-03-30T10:00:00+02:00', '2031-03-29T09:30:00+01:00', true],
  ['2031-10-26T10:00:00+01:00', '2031-10-25T10:30:00+02:00', false],
])('hasCancellationDeadlinePassed for startsAt %s at %s is %s', (startsAt, time, expected) => {
  expect(hasCancellationDeadlinePassed({ startsAt }, new Date(time))).toBe(expected);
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
