import { screen } from '@testing-library/react-native';
import { formatPastDate } from './dates';
import { openBookingList, openEvent } from './eventInteractions';
import { getCollection } from './fake-api/collections';
import { fakeApi } from './fake-api/fakeApi';
import { getCompany } from './fake-api/routes/company';
import { addCustomerRequest } from './fake-api/routes/customerRequests';
import { addBooking, addEvent } from './fake-api/routes/events';
import { addProduct, addSerial } from './fake-api/routes/products';
import { addReward } from './fake-api/routes/rewards';
import {
  pressButton,
  pressElement,
  pressTab,
  setAirplaneMode,
  signInWithCode,
  typeText,
} from './interactions';
import { renderApp } from './renderApp';
import { openWarrantyList } from './warrantyInteractions';

function countRecords(collectionName, isMatch = () => true) {
  return getCollection(collectionName).filter(isMatch).length;
}

/**
 * The writes that need a network. `fillForm(user)` prepares one, and `buttonNames` send it. After a
 * lost response, `retryButtonNames` repeat it; without them, the screen finds the outcome itself.
 */
const WRITES = [
  {
    route: 'PATCH /company',
    async fillForm() {
      await pressTab('Account');
      await pressButton(/^Company/);
      await pressButton('Edit');
      await typeText('City', 'Bonn');
    },
    buttonNames: ['Save'],
    retryButtonNames: ['Retry'],
    successText: /10115 Bonn/,
    countWrites: () => countRecords('companies', ({ city }) => city === 'Bonn'),
  },
  {
    route: 'POST /rewards/{id}/redemptions',
    async fillForm() {
      addReward({ title: 'Tool bag' });
      await pressTab('Program');
      await pressButton(/Tool bag/);
    },
    buttonNames: ['Redeem', 'Redeem now'],
    retryButtonNames: ['Retry'],
    successText: 'Reward requested',
    countWrites: () => countRecords('redemptions'),
  },
  {
    route: 'POST /events/{id}/bookings',
    fillForm: () => openEvent(addEvent()),
    buttonNames: ['Book', 'Book 1 seat'],
    successText: 'Your seat is booked',
    countWrites: () => countRecords('bookings'),
  },
  {
    route: 'POST /bookings/{id}/cancel',
    fillForm(user) {
      addBooking(addEvent(), user);
      return openBookingList();
    },
    buttonNames: ['Cancel booking', 'Yes, cancel'],
    successText: 'Nothing booked',
    countWrites: () => countRecords('bookings', ({ state }) => state === 'cancelled'),
  },
  {
    route: 'POST /tickets',
    async fillForm() {
      await pressTab('Account');
      await pressButton(/^Contact service/);
      await pressButton(/^Topic/);
      await pressElement('radio', 'Installation');
      await typeText('Message', 'The mixer drips at the spout.');
    },
    buttonNames: ['Send'],
    retryButtonNames: ['Retry'],
    successText: 'Your reply',
    countWrites: () => countRecords('tickets'),
  },
  {
    route: 'POST /warranty-extensions',
    async fillForm() {
      addSerial(addProduct(), 'AB123456');
      await openWarrantyList();
      await pressButton('New extension');
      await typeText('Serial number', 'AB123456');
      await pressButton(/Installation date/);
      await typeText('Calendar', formatPastDate(5));
      await typeText('Customer’s name', 'Eva Lang');
      await typeText('Customer’s e-mail address', 'eva@home.example');
    },
    buttonNames: ['Extend warranty', 'Extend now'],
    retryButtonNames: ['Retry', 'Extend now'],
    successText: 'Certificate',
    countWrites: () => countRecords('warranties'),
  },
  {
    route: 'POST /customer-requests/{id}/accept',
    async fillForm() {
      addCustomerRequest();
      await pressTab('Program');
      await pressButton(/^Customer requests/);
      await pressButton(/shower mixer/);
    },
    buttonNames: ['Accept', 'Accept request'],
    successText: 'Eva Lindqvist',
    countWrites: () => countRecords('customerRequests', ({ state }) => state === 'accepted'),
  },
];

async function pressButtons(names) {
  for (const name of names) {
    await pressButton(name);
  }
}

describe.each(WRITES)('$route', (write) => {
  const { route, fillForm, buttonNames, retryButtonNames, successText, countWrites } = write;
  let user;

  beforeEach(async () => {
    Object.assign(getCompany(), { points: 3500, status: 'Gold' });
    user = await renderApp();
    await fillForm(user);
  });

  it('is stored once, and shown, after a lost response', async () => {
    fakeApi.dropNextResponse(route);

    await pressButtons(buttonNames);
    if (retryButtonNames) {
      await screen.findByText(/^No connection/);
      await pressButtons(retryButtonNames);
    }

    expect(await screen.findByText(successText)).toBeOnTheScreen();
    expect(countWrites()).toBe(1);
  });

  it('keeps its input through an expired session', async () => {
    fakeApi.refuseNextRequest(route, 401, { code: 'UNAUTHENTICATED' });
    await pressButtons(buttonNames);
    await screen.findByText(/session has expired/);
    await signInWithCode(user.email);

    await pressButtons(buttonNames);

    expect(await screen.findByText(successText)).toBeOnTheScreen();
    expect(countWrites()).toBe(1);
  });

  it('cannot be sent without a network', async () => {
    await screen.findByRole('button', { name: buttonNames[0] });

    await setAirplaneMode(true);

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonNames[0] })).toBeDisabled();
    expect(countWrites()).toBe(0);
  });
});
