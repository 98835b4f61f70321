import { screen, waitFor } from '@testing-library/react-native';
import { openEvent } from '../../../test/eventInteractions';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { addBooking, addEvent } from '../../../test/fake-api/routes/events';
import { addNotification } from '../../../test/fake-api/routes/notifications';
import { pressButton, pressElement, setAirplaneMode } from '../../../test/interactions';
import { renderApp, testDevice } from '../../../test/renderApp';

const BOOKING_ROUTE = 'POST /events/{id}/bookings';

let owner;
let employee;
beforeEach(() => {
  owner = addUser();
  employee = addUser({ role: 'employee', name: 'Tim Roth' });
});

async function showEvent(user, eventFields) {
  const event = addEvent(eventFields);
  await renderApp({ user });
  await openEvent(event);
  await screen.findByRole('heading', { name: event.title });
  return event;
}

async function bookOwnSeat() {
  await pressButton('Book');
  await pressButton('Book 1 seat');
}

function listIdempotencyKeys() {
  return fakeApi.listRequests(BOOKING_ROUTE).map(({ headers }) => headers['idempotency-key']);
}

it('opens the joining link after a booking', async () => {
  const joiningUrl = 'https://meet.example/j/42';
  await showEvent(employee, { joiningUrl });
  await bookOwnSeat();

  await pressButton('Join online');

  expect(testDevice.controls.listEvents('openUrl')).toMatchObject([{ url: joiningUrl }]);
});

it('opens the system calendar dialog while offline', async () => {
  const { title, startsAt, endsAt } = await showEvent(employee);
  await bookOwnSeat();
  await screen.findByRole('button', { name: 'Add to calendar' });
  await setAirplaneMode(true);

  await pressButton('Add to calendar');

  expect(testDevice.controls.listEvents('openEventDialog')).toMatchObject([
    { title, startsAt, endsAt },
  ]);
});

it('lets an owner book for an employee only', async () => {
  await showEvent(owner);
  await pressButton('Book');

  await pressElement('checkbox', 'Jana Berger (you)');
  await pressElement('checkbox', 'Tim Roth');
  await pressButton('Book 1 seat');

  expect(await screen.findByText('1 seat for your team')).toBeOnTheScreen();
  expect(fakeApi.listRequests(BOOKING_ROUTE)).toMatchObject([{ body: { userIds: [employee.id] } }]);
});

it('disables booking when participants exceed the free seats', async () => {
  await showEvent(owner, { capacity: 1 });
  await pressButton('Book');

  await pressElement('checkbox', 'Tim Roth');

  expect(screen.getByText(/Only 1 seat is left/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book 2 seats' })).toBeDisabled();
});

it('shows "Fully booked" when the last seat was taken meanwhile', async () => {
  addBooking(await showEvent(employee, { capacity: 1 }), owner);

  await bookOwnSeat();

  expect(await screen.findByRole('heading', { name: 'Fully booked' })).toBeOnTheScreen();
});

it('shows the seat when the owner booked it meanwhile', async () => {
  addBooking(await showEvent(employee, { capacity: 1 }), employee);

  await bookOwnSeat();

  expect(await screen.findByText('Your seat is booked')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Close' }).length).toBe(0));
  expect(screen.queryByText('Fully booked')).toBeNull();
});

it('uses a new idempotency key for a booking after a cancellation', async () => {
  await showEvent(employee, { capacity: 1 });
  await bookOwnSeat();
  await pressButton('Cancel booking');
  await pressButton('Yes, cancel');
  await screen.findByText('1 seat left');

  await bookOwnSeat();

  expect(await screen.findByText('Your seat is booked')).toBeOnTheScreen();
  expect(new Set(listIdempotencyKeys()).size).toBe(2);
});

it('warns that a booking within 24 hours of the start is final', async () => {
  await showEvent(employee, { startsInHours: 12 });

  await pressButton('Book');

  expect(screen.getByText(/won’t be able to cancel/)).toBeOnTheScreen();
});

it('shows the reason for a cancelled event instead of Book', async () => {
  await showEvent(owner, {
    cancelledAt: new Date().toISOString(),
    cancellationReason: 'The trainer is ill.',
  });

  expect(screen.getByText('The trainer is ill.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

it('opens from a notification of a change', async () => {
  const { id, title } = addEvent();
  addNotification({ type: 'eventChanged', subjectId: id, params: { eventTitle: title } });
  await renderApp({ user: employee });
  await pressButton('Notifications, 1 unread');

  await pressButton(/Training changed/);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
