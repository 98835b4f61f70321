import { screen, waitFor } from '@testing-library/react';
import { describe, expect, it } from 'vitest';
import { resources } from '.';
import { clickText, fillField, fillTimeField, renderPage } from '../../../../test/renderPage';

const EVENT = {
  id: '1',
  title: 'Sensor taps',
  mode: 'online',
  startsAt: '2099-07-01T07:00:00.000Z',
  endsAt: '2099-07-01T09:00:00.000Z',
  capacity: 10,
  seatsTaken: 1,
  points: 50,
  state: 'upcoming',
  publicationState: 'published',
};
const BOOKING = {
  id: '2',
  userName: 'Tim Roth',
  companyId: '3',
  companyName: 'Abel Rohrbau',
  pointsAwarded: null,
};

function renderEvent({ bookingState = 'booked', ...fields } = {}) {
  return renderPage(resources, '/events/1/show', {
    'GET /events/1': { ...EVENT, ...fields },
    'GET /bookings': { items: [{ ...BOOKING, state: bookingState }], totalCount: 1 },
  });
}

it('keeps the duration of a moved training', async () => {
  const page = renderEvent();
  await clickText('Move');
  await fillTimeField('New start', '2099-08-03T14:00');

  expect(await page.submitForm('Move training')).toEqual({
    route: 'PATCH /events/1',
    body: {
      startsAt: new Date(2099, 7, 3, 14).toISOString(),
      endsAt: new Date(2099, 7, 3, 16).toISOString(),
    },
  });
});

it('cancels a training with its reason', async () => {
  const page = renderEvent();
  await clickText('Cancel training');
  await fillField('Reason', 'The trainer is ill.');

  expect(await page.submitForm('Cancel training')).toEqual({
    route: 'POST /events/1/cancel',
    body: { reason: 'The trainer is ill.' },
  });
});

it('lists the trainings with missing attendance for the filter in the URL', async () => {
  const page = renderPage(resources, '/events?filter={"state":"attendanceMissing"}', {
    'GET /events': { items: [{ ...EVENT, state: 'attendanceMissing' }], totalCount: 1 },
  });

  const row = (await screen.findByText(EVENT.title)).closest('tr');

  expect(row).toHaveTextContent('Attendance missing');
  expect(page.getLatestQuery('/events')).toMatchObject({ state: 'attendanceMissing' });
});

describe('the attendance panel', () => {
  it.each([
    ['Mark attended', 'booked', 'attended'],
    ['Mark no-show', 'attended', 'noShow'],
    ['Reset', 'noShow', 'booked'],
  ])('on %s, changes the state %s to %s', async (label, bookingState, expectedState) => {
    const page = renderEvent({ bookingState });
    await clickText(label);

    expect(await page.submitForm(label)).toEqual({
      route: 'PATCH /bookings/2',
      body: { state: expectedState },
    });
  });

  it('marks all participants of a past training as attended', async () => {
    const page = renderEvent({ state: 'attendanceMissing', hasStarted: true });
    await clickText('Mark all as attended');

    const { route } = await page.submitForm('Mark all as attended');

    expect(route).toBe('POST /events/1/mark-all-attended');
  });

  it("searches the training's participants", async () => {
    const page = renderEvent();

    await fillField('Participant or company', 'Roth');

    await waitFor(() =>
      expect(page.getLatestQuery('/bookings')).toMatchObject({ eventId: '1', q: 'Roth' }),
    );
  });
});
