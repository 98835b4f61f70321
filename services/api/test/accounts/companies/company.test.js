import { expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createClient, useTestServer } from '../../support/test-server.js';

useTestServer();

function updateCompany(owner, changes) {
  return createClient(owner).patch('/company').send(changes);
}

it('stores typed values normalized and keeps the other fields', async () => {
  const owner = await createUser();

  const response = await updateCompany(owner, {
    vatId: 'de 136 695 976',
    postcode: 'D-01067',
    phone: '0351 / 12 34 56',
  });

  expect(response.body).toMatchObject({
    name: 'Berger Haustechnik',
    vatId: 'DE136695976',
    postcode: '01067',
    phone: '+49351123456',
    formattedPhone: '+49 351 123456',
  });
  expect((await createClient(owner).get('/company')).body).toEqual(response.body);
});

it.each([
  ['keeps', {}, 'DE136695976'],
  ['clears', { vatId: '' }, null],
])('%s the VAT ID for the changes %j', async (description, changes, expectedVatId) => {
  const owner = await createUser();
  await updateCompany(owner, { vatId: 'DE136695976' });

  expect((await updateCompany(owner, changes)).body.vatId).toBe(expectedVatId);
});

it('validates the stored postcode against a new country', async () => {
  const response = await updateCompany(await createUser(), { country: 'AT' });

  expect(response.body.fieldErrors).toEqual({ postcode: 'Invalid postcode for country AT' });
});

it('ignores points and status in the request', async () => {
  const response = await updateCompany(await createUser(), { points: 5000, status: 'Gold' });

  expect(response.body).toMatchObject({ points: 0, status: 'Bronze' });
});
