import { waitFor } from '@testing-library/react';
import { expect, it } from 'vitest';
import { ErrorResponse, fillField, findField, renderPage } from '../../test/renderPage';
import { resources } from '../features/infrastructure/settings';

it('sends only the edited field after a refetch has changed another', async () => {
  const responses = { 'GET /program-settings': { termsUrl: null, imprintUrl: null } };
  const page = renderPage(resources, '/program-settings', responses);
  await fillField('Terms link', 'https://a.example/terms');
  const imprintField = await findField('Imprint link');

  responses['GET /program-settings'] = { termsUrl: null, imprintUrl: 'https://a.example/imprint' };
  await page.refetchQueries();
  await waitFor(() => expect(imprintField).toHaveValue('https://a.example/imprint'));

  expect((await page.submitForm()).body).toEqual({ termsUrl: 'https://a.example/terms' });
});

it("shows the server's field error at its field", async () => {
  const message = 'Must be a link that starts with https:// or http://';
  const page = renderPage(resources, '/program-settings', {
    'GET /program-settings': { termsUrl: null },
    'PATCH /program-settings': new ErrorResponse(400, { fieldErrors: { termsUrl: message } }),
  });
  await fillField('Terms link', 'a.example/terms');
  const termsField = await findField('Terms link');

  await page.submitForm();

  await waitFor(() => expect(termsField).toHaveAccessibleDescription(message));
});
