import { generateEmailAddress, registerOwner } from '../../dev/stack/accounts.js';
import { fetchLatestCode } from '../../dev/stack/inboxClient.js';
import { expect, test } from '../support/fixtures.js';

async function openRegistration(phone, backend) {
  const email = generateEmailAddress();
  await phone.getField('E-mail address').fill(email);
  await phone.getButton('Send code').click();
  await phone.getField('Code').waitFor();
  await phone.getField('Code').fill(await fetchLatestCode(backend.inboxUrl, email));
  await phone.getButton('Sign in').click();
  await phone.getField('Your name').fill('Nora Winter');
}

async function submitCompany(phone, postcode) {
  await phone.getTab('New company').click();
  await phone.getField('Company name').fill('Winter Sanitär');
  await phone.getField('Street and number').fill('Elbstraße 5');
  await phone.getField('Postcode').fill(postcode);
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

  await submitCompany(phone, 'D-01067');

  await expect(phone.getTab('Home')).toBeVisible();
});

test("the server's validation error appears at its field", async ({ backend, openPhone }) => {
  const phone = await openPhone();
  await openRegistration(phone, backend);

  await submitCompany(phone, '106');

  await expect(phone.getText('Not a postcode of this country.')).toBeVisible();
});

test('a new user joins a company with an invite code', async ({ backend, openPhone }) => {
  const owner = await registerOwner(backend);
  const invite = await owner.api.post('/company/invites');
  const phone = await openPhone();
  await openRegistration(phone, backend);

  await phone.getField('Invite code').fill(invite.code);
  await phone.getButton('Join company').click();

  await expect(phone.getTab('Home')).toBeVisible();
});
