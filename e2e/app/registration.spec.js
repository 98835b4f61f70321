import { generateEmailAddress, registerEmployee, registerOwner } from '../../dev/stack/accounts.js';
import { fetchLatestCode } from '../../dev/stack/inboxClient.js';
import { dropNextResponse } from '../support/dropNextResponse.js';
import { expect, test } from '../support/fixtures.js';

test.beforeEach(({ backend }) =>
  backend.administrator.api.patch('/admin/program-settings', {
    termsUrl: 'https://manufacturer.example/terms',
  }),
);

async function submitMailedCode(phone, backend, email) {
  await phone.getField('E-mail address').fill(email);
  await phone.getButton('Send code').click();
  await phone.getField('Code').waitFor();
  await phone.getField('Code').fill(await fetchLatestCode(backend.inboxUrl, email));
  await phone.getButton('Sign in').click();
}

async function openRegistration(phone, backend) {
  await submitMailedCode(phone, backend, generateEmailAddress());
  await phone.getField('Your name').fill('Nora Winter');
  await phone.getByRole('checkbox', /I accept/).click();
}

async function submitCompany(phone) {
  await phone.getTab('New company').click();
  await phone.getField('Company name').fill('Winter Sanitär');
  await phone.getField('Street and number').fill('Elbstraße 5');
  await phone.getField('Postcode').fill('D-01067');
  await phone.getField('City').fill('Dresden');
  await phone.getField('Phone').fill('0351 / 12 34 56');
  await phone.getButton('Create company').click();
}

test('a new user signs in with a mailed code and creates a company', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone();
  await openRegistration(phone, backend);

  await submitCompany(phone);

  await expect(phone.getTab('Home')).toBeVisible();
});

test('a new user joins a company although the first response was lost', async ({
  backend,
  openPhone,
}) => {
  const owner = await registerOwner(backend);
  const invite = await owner.api.post('/company/invites');
  const phone = await openPhone();
  await openRegistration(phone, backend);
  await dropNextResponse(phone.page, 'POST', '**/auth/register');

  await phone.getField('Invite code').fill(invite.code);
  await phone.getButton('Join company').click();
  await phone.getButton('Retry').click();

  await expect(phone.getTab('Home')).toBeVisible();
});

test('a removed user is told why, and deletes the account', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend, { company: { name: 'Abel Rohrbau' } });
  const employee = await registerEmployee(backend, owner);
  await owner.api.delete(`/company/users/${employee.id}`);
  const phone = await openPhone();
  await submitMailedCode(phone, backend, employee.email);
  await phone.getText('You were removed from Abel Rohrbau').waitFor();

  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete permanently').click();

  await expect
    .poll(() => backend.administrator.api.get(`/admin/users?q=${employee.email}`))
    .toMatchObject({ totalCount: 0 });
});
