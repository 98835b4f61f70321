import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';
import { resources } from '.';
import { clickText, fillField, findField, renderPage } from '../../../../test/renderPage';

async function eraseConsumer(counts) {
  const page = renderPage(resources, '/data-erasure', { 'POST /consumer-erasures': counts });
  await clickText('Erase a consumer');
  await fillField('E-mail address', 'eva@home.example');
  await page.submitForm('Erase permanently');
}

it('says what was erased', async () => {
  await eraseConsumer({ customerRequestCount: 2, warrantyCount: 0, projectCount: 1 });

  expect(
    await screen.findByText('Erased the consumer’s data in 2 customer requests, 1 project'),
  ).toBeInTheDocument();
});

it('says that nothing was found, and keeps the address for a correction', async () => {
  await eraseConsumer({ customerRequestCount: 0, warrantyCount: 0, projectCount: 0 });

  expect(await screen.findByText(/^Nothing was found/)).toBeInTheDocument();
  expect(await findField('E-mail address')).toHaveValue('eva@home.example');
});

it('erases a last owner after a confirmation that names the closure', async () => {
  const page = renderPage(resources, '/data-erasure', {
    'GET /users': { items: [{ id: '1', name: 'Jana Berger', isLastOwner: true }], totalCount: 1 },
  });
  await clickText('Erase');

  expect((await page.submitForm('Close company and erase')).route).toBe('DELETE /users/1');
});
