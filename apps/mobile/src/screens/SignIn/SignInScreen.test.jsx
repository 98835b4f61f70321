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

describe('signing in', () => {
  it('keeps the session through a restart', async () => {
    const user = addUser();
    await renderApp({ user: null });
    await signInWithCode(user.email);
    await screen.findByRole('tab', { name: 'Home' });

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('ignores a token that outlived a reinstall', async () => {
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
  it('links the privacy notice', async () => {
    await renderApp({ user: null });
    await signInWithCode('new@installer.example');

    await pressElement('link', 'Privacy notice');

    expect(testDevice.controls.listEvents('openInBrowser')).toMatchObject([
      { url: PROGRAM_SETTINGS.privacyNoticeUrl },
    ]);
  });

  it('sends only the invite code when the user joins a company', async () => {
    await renderApp({ user: null });
    await signInWithCode('new@installer.example');

    await typeText('Your name', ' Tim Roth ');
    await typeText('Invite code', 'acde fghj');
    await pressButton('Join company');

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
    await signInWithCode(user.email);
    await typeText('Your name', user.name);
    await typeText('Invite code', 'ACDEFGHJ');
    const removeItem = jest.spyOn(AsyncStorage, 'removeItem').mockClear();

    await pressButton('Join company');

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
