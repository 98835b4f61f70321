import { screen } from '@testing-library/react-native';
import { openBookingList } from '../../../test/eventInteractions';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { addBooking, addEvent } from '../../../test/fake-api/routes/events';
import { pressButton, pressElement, pressTab } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const CANCELLATION_ROUTE = 'POST /bookings/{id}/cancel';

let employee;
beforeEach(() => {
  employee = addUser({ role: 'employee', name: 'Tim Roth' });
});

async function showBookings(user) {
  await renderApp({ user });
  await openBookingList();
}

it('moves a cancelled booking to the history', async () => {
  addBooking(addEvent(), employee);
  await showBookings(employee);

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel');
  await screen.findByText('Nothing booked');
  await pressTab('History');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('labels a past booking without a recorded attendance', async () => {
  addBooking(addEvent({ startsInHours: -5 }), employee);
  await showBookings(employee);

  await pressTab('History');

  expect(await screen.findByText('Awaiting confirmation')).toBeOnTheScreen();
});

it('refuses a cancellation 12 hours before the start', async () => {
  addBooking(addEvent({ startsInHours: 12 }), employee);
  await showBookings(employee);

  await pressButton('Cancel booking');

  expect(screen.getByText('Too late to cancel')).toBeOnTheScreen();
  expect(fakeApi.listRequests(CANCELLATION_ROUTE)).toEqual([]);
});

it('opens the ticket form from the dialog after the deadline', async () => {
  addBooking(addEvent({ startsInHours: 12 }), employee);
  await showBookings(employee);
  await pressButton('Cancel booking');

  await pressButton('Contact service');

  expect(await screen.findByText('Points and program')).toBeOnTheScreen();
});

it("shows the server's refusal when the phone's clock is behind", async () => {
  addBooking(addEvent(), employee);
  await showBookings(employee);
  fakeApi.refuseNextRequest(CANCELLATION_ROUTE, 409, { code: 'CANCELLATION_DEADLINE_PASSED' });

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Too late to cancel')).toBeOnTheScreen();
});

it("lets an owner cancel an employee's booking", async () => {
  const booking = addBooking(addEvent(), employee);
  await showBookings(addUser());

  await pressElement('radio', 'Whole team');
  await pressButton('Cancel the booking of Tim Roth');
  await pressButton('Yes, cancel');

  await screen.findByText('Nothing booked');
  expect(booking.state).toBe('cancelled');
});

it("hides the team's bookings from an employee", async () => {
  await showBookings(employee);

  await screen.findByText('Nothing booked');

  expect(screen.queryByText('Whole team')).toBeNull();
});
