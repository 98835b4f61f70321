import { act, screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { PROGRAM_SETTINGS } from '../../../test/fake-api/routes/programSettings';
import { pressButton, pressElement, pressTab, typeText } from '../../../test/interactions';
import { renderApp, testDevice } from '../../../test/renderApp';
import { projectQueue } from '../../offline/projects/projectQueue';
import { scanQueue } from '../../offline/scans/scanQueues';

async function openProfile(user = addUser()) {
  await renderApp({ user });
  await pressTab('Account');
  await pressButton(/^Profile/);
  await screen.findByRole('link', { name: 'Terms' });
}

it('saves a new name', async () => {
  await openProfile();

  await typeText('Your name', ' Jana Roth ');
  await pressButton('Save name');

  expect(await screen.findByRole('heading', { name: 'Jana Roth' })).toBeOnTheScreen();
});

it('applies a language before the server answers', async () => {
  await openProfile();
  fakeApi.delayNextResponse('PATCH /me');

  await pressElement('radio', 'Deutsch');

  expect(await screen.findByLabelText('Ihr Name')).toBeOnTheScreen();
});

it('restores the language when saving it fails', async () => {
  await openProfile();
  fakeApi.refuseNextRequest('PATCH /me', 503, { code: 'SERVICE_UNAVAILABLE' });

  await pressElement('radio', 'Deutsch');

  expect(await screen.findByText(/^Fitterly is not available/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

it('links only the legal pages that are configured', async () => {
  await openProfile();

  await pressElement('link', 'Terms');

  expect(testDevice.controls.listEvents('openInBrowser')).toMatchObject([
    { url: PROGRAM_SETTINGS.termsUrl },
  ]);
  expect(screen.queryByText('Imprint')).toBeNull();
});

it('signs out after a confirmation', async () => {
  await openProfile();

  await pressButton('Sign out');
  await pressButton('Sign out now');

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('');
});

describe('deleting the account', () => {
  it('leads an employee to sign-in with a confirmation', async () => {
    await openProfile(addUser({ role: 'employee' }));
    await pressButton('Delete account');

    await pressButton('Delete my account');
    await pressButton('Delete permanently');

    expect(await screen.findByText(/^Your account has been deleted/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('DELETE /me')).toMatchObject([
      { query: { closeCompany: 'false' } },
    ]);
  });

  it('removes unsent installation records and scans from the phone', async () => {
    const user = addUser({ role: 'employee' });
    await openProfile(user);
    const change = {
      id: 'change',
      type: 'createRecord',
      projectId: 'project',
      recordId: 'record',
      errorCode: 'SERIAL_NOT_FOUND',
    };
    await act(async () => projectQueue.addItem(user.id, change));
    await act(async () =>
      scanQueue.addItem(user.id, { id: 'scan', errorCode: 'VALIDATION_FAILED' }),
    );

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete permanently');

    await screen.findByText(/^Your account has been deleted/);
    expect(projectQueue.getItems(user.id)).toEqual([]);
    expect(scanQueue.getItems(user.id)).toEqual([]);
  });

  it('asks the last owner to choose another owner first', async () => {
    addUser({ name: 'Tim Roth', role: 'employee' });
    await openProfile();

    await pressButton('Delete account');

    expect(await screen.findByText('You are the only owner')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another owner' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  });

  it("closes the last owner's company in the same request", async () => {
    await openProfile();
    await pressButton('Delete account');

    await pressButton('Close company');
    await pressButton('Close permanently');

    await screen.findByText(/^Your account has been deleted/);
    expect(fakeApi.listRequests('DELETE /me')).toMatchObject([{ query: { closeCompany: 'true' } }]);
  });
});
