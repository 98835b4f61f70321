import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { PROGRAM_SETTINGS } from '../../../test/fake-api/routes/programSettings';
import {
  pressButton,
  pressElement,
  pressTab,
  signInWithCode,
  typeText,
} from '../../../test/interactions';
import { renderApp, restartApp, testDevice } from '../../../test/renderApp';
import { scanQueue } from '../../offline/scans/scanQueues';

describe('signing in', () => {
  it('names the manufacturer, and links its privacy notice', async () => {
    await renderApp({ user: null });

    await pressElement('link', 'Privacy notice');

    expect(screen.getByText('The installer program of Aquellia')).toBeOnTheScreen();
    expect(testDevice.controls.listEvents('openInBrowser')).toMatchObject([
      { url: PROGRAM_SETTINGS.privacyNoticeUrl },
    ]);
  });

  it('keeps the session through a restart', async () => {
    const user = addUser();
    await renderApp({ user: null });
    await signInWithCode(user.email);
    await screen.findByRole('tab', { name: 'Home' });

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('ignores a token that remained in the keystore after a reinstall', async () => {
    await renderApp();
    await AsyncStorage.clear();

    await restartApp();

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('tells how long to wait after too many wrong codes', async () => {
    await renderApp({ user: null });
    fakeApi.refuseNextRequest('POST /auth/verify', 429, { code: 'RATE_LIMITED', retryAfter: 841 });

    await signInWithCode('jana@installer.example');

    expect(
      await screen.findByText('Too many attempts. Try again in 15 minutes.'),
    ).toBeOnTheScreen();
  });

  it('returns to the same screen after an expired session', async () => {
    const user = await renderApp();
    await pressTab('Scan');
    fakeApi.refuseNextRequest('GET /products/lookup', 401, { code: 'UNAUTHENTICATED' });
    await typeText('Type serial number', 'AB123456');
    await pressButton('Find product');

    await signInWithCode(user.email);

    expect(await screen.findByLabelText('Type serial number')).toBeOnTheScreen();
  });

  it('accepts another address after an expired session', async () => {
    const otherUser = addUser({ name: 'Tim Roth' });
    fakeApi.refuseNextRequest('GET /me', 401, { code: 'UNAUTHENTICATED' });
    await renderApp();

    await pressButton('Use another address');
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
    await signInWithCode(otherUser.email);
    await pressTab('Account');

    expect(await screen.findByRole('heading', { name: 'Tim Roth' })).toBeOnTheScreen();
  });
});

describe('registering', () => {
  async function fillRegistration(email = 'new@installer.example') {
    await signInWithCode(email);
    await typeText('Your name', ' Tim Roth ');
    await typeText('Invite code', 'acde fghj');
  }

  async function submitRegistration() {
    await pressElement('checkbox', 'I accept the program’s terms');
    await pressButton('Join company');
  }

  it('requires the acceptance of the terms', async () => {
    await renderApp({ user: null });
    await fillRegistration();

    await pressButton('Join company');

    expect(await screen.findByText(/^Please accept the terms/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /auth/register')).toEqual([]);
  });

  it('needs no acceptance in a program without terms', async () => {
    const termsUrl = jest.replaceProperty(PROGRAM_SETTINGS, 'termsUrl', null);
    await renderApp({ user: null });
    await fillRegistration();

    await pressButton('Join company');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    termsUrl.restore();
  });

  it('says that the first attempt arrived if the fields changed after a lost response', async () => {
    await renderApp({ user: null });
    await fillRegistration();
    fakeApi.dropNextResponse('POST /auth/register');
    await submitRegistration();
    await screen.findByText('Retry');
    fakeApi.refuseNextRequest('POST /auth/register', 401, { code: 'UNAUTHENTICATED' });
    await typeText('Your name', 'Timo Roth');

    await pressButton('Retry');
    await screen.findByText(/^Your first attempt did arrive/);
    await pressButton('Continue');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('sends only the invite code when the user joins a company', async () => {
    await renderApp({ user: null });
    await fillRegistration();

    await submitRegistration();

    await screen.findByRole('tab', { name: 'Home' });
    expect(fakeApi.listRequests('POST /auth/register')[0].body).toEqual({
      registrationToken: expect.any(String),
      name: 'Tim Roth',
      inviteCode: 'ACDEFGHJ',
      language: 'en',
    });
  });

  it("starts a removed user on Home, without the previous company's data", async () => {
    const user = await renderApp();
    await pressTab('Account');
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('fitterly.queryCache')).toContain('Werkstr. 1'),
    );
    fakeApi.refuseNextRequest('GET /company/users', 401, { code: 'UNAUTHENTICATED' });
    await pressButton(/^Company/);
    user.active = false;
    await fillRegistration(user.email);
    const removeItem = jest.spyOn(AsyncStorage, 'removeItem').mockClear();

    await submitRegistration();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(removeItem).toHaveBeenCalledWith('fitterly.queryCache');
  });

  it('keeps the input through a restart', async () => {
    await renderApp({ user: null });
    await signInWithCode('new@installer.example');
    await typeText('Your name', 'Tim Roth');

    await restartApp();
    await signInWithCode('new@installer.example');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Tim Roth');
  });
});

describe('a removed user', () => {
  it.each(['GET /me', 'GET /catalog-snapshot'])(
    'is signed out with the reason from %s',
    async (route) => {
      fakeApi.refuseNextRequest(route, 401, { code: 'UNAUTHENTICATED', reason: 'userRemoved' });

      await renderApp();

      expect(await screen.findByText(/^You were removed from your company/)).toBeOnTheScreen();
    },
  );

  it('deletes the account and its data on the phone without joining a company', async () => {
    const user = addUser({ active: false });
    await renderApp({ user: null });
    await scanQueue.addItem(user.id, { id: 'scan' });
    await signInWithCode(user.email);
    await screen.findByText('You were removed from Berger Haustechnik');

    await pressButton('Delete my account');
    await pressButton('Delete permanently');

    expect(await screen.findByText(/^Your account has been deleted/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /auth/delete-account')).toHaveLength(1);
    expect(scanQueue.getItems(user.id)).toEqual([]);
  });
});
