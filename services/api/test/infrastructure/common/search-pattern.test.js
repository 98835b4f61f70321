import { expect, it } from 'vitest';
import { createAdministrator, createCompany } from '../../factories/accounts.js';
import { createClient, useTestServer } from '../../support/test-server.js';

useTestServer();

it.each([
  ['schlueter', 'Schlüter Bäder', true],
  ['SCHLÜTER', 'Schlueter Bäder', true],
  ['muller', 'MÜLLER', true],
  ['strasse', 'Haus Straße', true],
  ['weiß', 'Weiss & Sohn', true],
  ['rene', 'René Sanitär', true],
  ['Łódź', 'Łódź Serwis', true],
  ['el', 'Samuel', true],
  ['(a+b)', 'Bad (A+B)', true],
  ['b.d', 'Bad', false],
])('searching for %j finds %j: %s', async (q, name, isFound) => {
  const company = await createCompany({ name });

  const response = await createClient(await createAdministrator())
    .get('/admin/companies')
    .query({ q });

  expect(response.body.items.some(({ id }) => id === company.id)).toBe(isFound);
});
