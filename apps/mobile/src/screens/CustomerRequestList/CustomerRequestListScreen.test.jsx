import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getCollection } from '../../../test/fake-api/collections';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { getCompany } from '../../../test/fake-api/routes/company';
import {
  addCustomerRequest,
  createAcceptedFields,
} from '../../../test/fake-api/routes/customerRequests';
import {
  addNotification,
  countUnreadNotifications,
} from '../../../test/fake-api/routes/notifications';
import { pressButton, pressTab, setAirplaneMode } from '../../../test/interactions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';

const ACCEPT_ROUTE = 'POST /customer-requests/{id}/accept';

async function openList(statusSummary = { points: 3000, status: 'Gold' }) {
  Object.assign(getCompany(), statusSummary);
  await renderApp();
  await pressTab('Program');
  await pressButton(/Customer requests/);
}

async function openOffer() {
  const request = addCustomerRequest();
  await openList();
  await pressButton(/shower mixer/);
  await waitFor(() => expect(fakeApi.listRequests('GET /customer-requests/{id}')).toHaveLength(1));
  return request;
}

async function openAcceptedList(contactFields, statusSummary) {
  addCustomerRequest(createAcceptedFields(contactFields));
  await openList(statusSummary);
  await pressTab('Accepted');
  await screen.findByText('Eva Lindqvist');
}

function readQueryCache() {
  return AsyncStorage.getItem('fitterly.queryCache');
}

async function acceptOffer() {
  await pressButton('Accept');
  await pressButton('Accept request');
}

describe('the list', () => {
  it('shows the time remaining of an offer', async () => {
    addCustomerRequest();

    await openList();

    expect(await screen.findByText('71 hours left')).toBeOnTheScreen();
  });

  it('is locked below Gold, with the missing points', async () => {
    await openList({ points: 1850, status: 'Silver' });

    expect(await screen.findByText('Unlocks with Gold')).toBeOnTheScreen();
    expect(screen.getByText('1,150 points to Gold')).toBeOnTheScreen();
  });

  it.each([
    [{ isVerified: false }, /^Customer requests go to verified Gold companies/],
    [{ isSuspended: true }, /^It cannot redeem rewards/],
  ])('tells a Gold company with %j why it is empty', async (companyFields, expectedText) => {
    await openList({ points: 3000, status: 'Gold', ...companyFields });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps accepted requests below Gold', async () => {
    await openAcceptedList({}, { points: 1850, status: 'Silver' });

    expect(screen.getByText('Kastanienallee 77, 10435')).toBeOnTheScreen();
  });
});

describe('an offer', () => {
  it('shows the contact details once accepted', async () => {
    await openOffer();

    await acceptOffer();

    expect(await screen.findByText('+49 30 23125777')).toBeOnTheScreen();
  });

  it('shows the contact details although the response to the accept was lost', async () => {
    await openOffer();
    fakeApi.dropNextResponse(ACCEPT_ROUTE);

    await acceptOffer();

    expect(await screen.findByText('+49 30 23125777')).toBeOnTheScreen();
  });

  it.each([
    ['taken', 'Already taken'],
    ['ineligible', 'Not available to your company'],
  ])('that became %s while on screen says "%s"', async (state, expectedText) => {
    const request = await openOffer();
    request.state = state;

    await acceptOffer();

    await screen.findByRole('button', { name: 'Show open requests' });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves the list when declined', async () => {
    await openOffer();

    await pressButton('Decline');
    await pressButton('Decline request');
    await pressButton('Show open requests');

    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
  });

  it('cannot be answered offline', async () => {
    await openOffer();

    await setAirplaneMode(true);

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });
});

describe('the notification of an offer', () => {
  function addOfferNotification() {
    const { id, postcode } = addCustomerRequest();
    addNotification({ type: 'customerRequestOffered', subjectId: id, params: { postcode } });
  }

  it('opens the offer', async () => {
    addOfferNotification();
    await renderApp();

    await pressButton(/^Notifications/);
    await pressButton(/A customer in postcode 10435/);

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeEnabled();
  });

  it('is marked as read when the offer is opened from the list', async () => {
    addOfferNotification();
    await openList();

    await pressButton(/shower mixer/);

    await waitFor(() => expect(countUnreadNotifications()).toBe(0));
  });
});

describe('contact details', () => {
  it.each([
    [/Call/, 'tel:+493023125777'],
    [/Write an e-mail/, 'mailto:eva%3Fcc%3Dx@home.example'],
  ])('open %s as %s', async (buttonName, url) => {
    await openAcceptedList({ email: 'eva?cc=x@home.example' });
    await pressButton(/Eva Lindqvist/);

    await pressButton(buttonName);

    expect(testDevice.controls.listEvents('openUrl')).toMatchObject([{ url }]);
  });

  it('offer no call without a phone number', async () => {
    await openAcceptedList({ phone: null });

    await pressButton(/Eva Lindqvist/);

    await screen.findByText('Write an e-mail');
    expect(screen.queryByText('Call')).toBeNull();
  });

  it('are available offline after a restart', async () => {
    await openAcceptedList();
    await waitFor(async () => expect(await readQueryCache()).toContain('Eva Lindqvist'));
    await setAirplaneMode(true);
    await restartApp();
    await pressTab('Program');
    await pressButton(/Customer requests/);
    await pressTab('Accepted');

    await pressButton(/Eva Lindqvist/);

    expect(await screen.findByText('+49 30 23125777')).toBeOnTheScreen();
  });

  it('are deleted from the phone after a reopening, without the list being opened', async () => {
    await openAcceptedList();
    await waitFor(async () => expect(await readQueryCache()).toContain('Eva Lindqvist'));
    getCollection('customerRequests').pop();

    await restartApp();

    await waitFor(async () => expect(await readQueryCache()).not.toContain('Eva Lindqvist'));
  });

  it('disappear after the consumer was erased', async () => {
    await openAcceptedList();
    getCollection('customerRequests').pop();

    await pressButton(/Eva Lindqvist/);

    await screen.findByText('This request is no longer available.');
    expect(screen.queryByText('Eva Lindqvist')).toBeNull();
  });
});
