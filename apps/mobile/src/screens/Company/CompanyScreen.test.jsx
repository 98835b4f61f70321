import { screen, waitFor } from '@testing-library/react-native';
import { getCollection } from '../../../test/fake-api/collections';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { addInvite } from '../../../test/fake-api/routes/company';
import { PROGRAM_SETTINGS } from '../../../test/fake-api/routes/programSettings';
import { pressButton, pressTab, setAirplaneMode, typeText } from '../../../test/interactions';
import { renderApp, testDevice } from '../../../test/renderApp';

async function openCompany(user = addUser()) {
  await renderApp({ user });
  await pressTab('Account');
  await screen.findByText('Call service');
  await pressButton(/^Company/);
  await screen.findByText(`${user.name} (you)`);
  return user;
}

function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

describe('the company', () => {
  it('is read-only for an employee', async () => {
    await openCompany(addUser({ role: 'employee' }));

    expect(screen.getByText('+49 30 1234567')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Edit|Invite employee|Close company|\(you\)/ }),
    ).toBeNull();
  });

  it('shows a saved change', async () => {
    await openCompany();
    await pressButton('Edit');

    await typeText('Company name', 'Berger & Roth');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Berger & Roth' })).toBeOnTheScreen();
  });

  it('is closed without deleting the account', async () => {
    await openCompany();

    await pressButton('Close company');
    await pressButton('Close permanently');

    expect(await screen.findByText('Your company has been closed.')).toBeOnTheScreen();
    expect(fakeApi.listRequests('DELETE /company')).toHaveLength(1);
    expect(fakeApi.listRequests('DELETE /me')).toEqual([]);
  });

  it('is reported as closed although the response was lost', async () => {
    await openCompany();
    await pressButton('Close company');
    fakeApi.dropNextResponse('DELETE /company');
    fakeApi.refuseNextRequest('GET /home', 401, {
      code: 'UNAUTHENTICATED',
      reason: 'companyClosed',
    });

    await pressButton('Close permanently');

    expect(await screen.findByText('Your company has been closed.')).toBeOnTheScreen();
  });
});

describe('an invite', () => {
  it('is shared with its code and the download link', async () => {
    await openCompany();

    await pressButton('Invite employee');
    await pressButton('Share invite ACDEFGHJ');

    const [{ text }] = testDevice.controls.listEvents('shareText');
    expect(text).toContain('ACDEFGHJ');
    expect(text).toContain(PROGRAM_SETTINGS.appDownloadUrl);
  });

  it('is listed although the response to its creation was lost', async () => {
    await openCompany();
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
    fakeApi.dropNextResponse('POST /company/invites');

    await pressButton('Invite employee');

    expect(await screen.findByText('ACDEFGHJ')).toBeOnTheScreen();
  });

  it('that was just used is reported as not revoked', async () => {
    const { code } = addInvite();
    await openCompany();
    await pressButton(`Revoke invite ${code}`);
    getCollection('invites').pop();
    addUser({ name: 'Tim Roth', role: 'employee' });
    fakeApi.refuseNextRequest('DELETE /company/invites/{code}', 409, {
      code: 'INVITE_ALREADY_USED',
    });

    await pressButton('Revoke');

    await screen.findByText('Tim Roth');
    await waitForRemoval(code);
    expect(screen.getByText(/could not be revoked: someone has already used it/)).toBeOnTheScreen();
  });

  it('is revoked after a confirmation', async () => {
    const { code } = addInvite();
    await openCompany();

    await pressButton(`Revoke invite ${code}`);
    await pressButton('Revoke');

    await waitForRemoval(code);
    expect(fakeApi.listRequests('DELETE /company/invites/{code}')).toMatchObject([
      { params: { code } },
    ]);
  });
});

describe('a team member', () => {
  it('is removed after a confirmation', async () => {
    addUser({ name: 'Tim Roth', role: 'employee' });
    await openCompany();
    await pressButton(/Tim Roth/);

    await pressButton('Remove from company');
    await pressButton('Remove');

    await screen.findByRole('heading', { name: 'Team' });
    expect(screen.queryByText('Tim Roth')).toBeNull();
  });

  it('is shown as promoted, without Retry, although the response was lost', async () => {
    addUser({ name: 'Tim Roth', role: 'employee' });
    await openCompany();
    await pressButton(/Tim Roth/);
    fakeApi.dropNextResponse('PATCH /company/users/{id}');

    await pressButton('Make owner');
    await pressButton('Change role');

    expect(await screen.findByRole('button', { name: 'Make employee' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe("the owner's actions", () => {
  it('disappear when the user gives up the role', async () => {
    addUser({ name: 'Tim Roth' });
    await openCompany();
    await pressButton(/\(you\)/);

    await pressButton('Give up the owner role');
    await pressButton('Change role');

    await screen.findByText(/^Employees scan products/);
    expect(screen.queryByRole('button', { name: 'Make owner' })).toBeNull();
  });

  it('appear on the next tab for a user who was promoted', async () => {
    const user = await renderApp({ user: addUser({ role: 'employee' }) });
    await waitFor(() => expect(fakeApi.listRequests('GET /me').length).toBeGreaterThan(1));
    user.role = 'owner';

    await pressTab('Program');

    expect(await screen.findByRole('button', { name: /^Warranty extensions/ })).toBeOnTheScreen();
  });

  it('appear on reconnect for a user who was promoted', async () => {
    const user = await openCompany(addUser({ role: 'employee' }));
    await setAirplaneMode(true);

    user.role = 'owner';
    await setAirplaneMode(false);

    expect(await screen.findByRole('button', { name: 'Invite employee' })).toBeOnTheScreen();
  });

  it('disappear when the server refuses one for a user who was demoted', async () => {
    const user = await openCompany();
    fakeApi.interceptNextResponse('POST /company/invites', ({ response }) => {
      user.role = 'employee';
      response.writeHead(403).end(JSON.stringify({ code: 'OWNER_ONLY' }));
    });

    await pressButton('Invite employee');

    expect(await screen.findByText(/^Only an owner can change/)).toBeOnTheScreen();
  });
});
