import { screen, waitFor } from '@testing-library/react';
import { expect, it } from 'vitest';
import {
  clickText,
  ErrorResponse,
  fillField,
  findField,
  renderPage,
} from '../../../../test/renderPage';
import { resources } from '.';

async function switchOffOwnAccess() {
  const page = renderPage(resources, '/administrators/current', {
    'GET /administrators/current': {
      id: 'current',
      name: 'Ada Admin',
      role: 'administrator',
      active: true,
    },
  });
  await clickText('May sign in');
  return page;
}

it('does not deactivate the current administrator without confirmation', async () => {
  const page = await switchOffOwnAccess();

  await clickText('Save');

  expect(await screen.findByText('Confirm this to save')).toBeVisible();
  expect(page.writes).toEqual([]);
});

it('deactivates the current administrator after confirmation', async () => {
  const page = await switchOffOwnAccess();

  await clickText('Give up my access');

  expect((await page.submitForm()).body).toMatchObject({ active: false });
});

it("shows the server's refusal of a new administrator's address at its field", async () => {
  const message = 'An administrator with this address exists';
  const page = renderPage(resources, '/administrators/create', {
    'POST /administrators': new ErrorResponse(400, { fieldErrors: { email: message } }),
  });
  await fillField('Name', 'Ole Brandt');
  await fillField('E-mail address', 'ole@manufacturer.example');
  const emailField = await findField('E-mail address');

  await page.submitForm();

  await waitFor(() => expect(emailField).toHaveAccessibleDescription(message));
});
