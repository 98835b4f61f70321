import { waitFor } from '@testing-library/react';
import { expect, it } from 'vitest';
import { fillField, findField, renderPage } from '../../test/renderPage';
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
