import { screen } from '@testing-library/react';
import { describe, expect, it } from 'vitest';
import { resources } from '.';
import {
  clickText,
  ErrorResponse,
  fillField,
  findField,
  renderPage,
} from '../../../../test/renderPage';

const REQUEST = {
  id: '1',
  state: 'open',
  country: 'DE',
  postcode: '10435',
  description: 'The shower mixer drips.',
  consumerContact: { name: 'Ida Sommer', email: 'ida@home.example', phone: null, street: null },
};

function renderForm(responses) {
  return renderPage(resources, '/customer-requests/1', {
    'GET /customer-requests/1': REQUEST,
    ...responses,
  });
}

function renderDetail(fields) {
  return renderPage(resources, '/customer-requests/1/show', {
    'GET /customer-requests/1': { ...REQUEST, ...fields },
  });
}

describe('the form', () => {
  it.each([
    ['Street', 'Uferweg 2', { consumerContact: { street: 'Uferweg 2' } }],
    ['Postcode', '55118', { postcode: '55118' }],
  ])('sends only the changed %s', async (label, text, expectedBody) => {
    const page = renderForm();
    await fillField(label, text);

    expect((await page.submitForm()).body).toEqual(expectedBody);
  });

  it("shows the server's error at a field of the contact", async () => {
    const fieldErrors = { 'consumerContact.phone': 'Invalid phone for country DE' };
    const page = renderForm({
      'PATCH /customer-requests/1': new ErrorResponse(400, { message: 'Invalid', fieldErrors }),
    });
    await fillField('Phone', 'evenings');
    const phoneField = await findField('Phone');

    await page.submitForm();

    await expect.poll(() => phoneField).toHaveAccessibleDescription('Invalid phone for country DE');
  });
});

describe('the detail page', () => {
  it.each([
    ['Withdraw', 'offered', 'POST /customer-requests/1/withdraw'],
    ['Reopen', 'accepted', 'POST /customer-requests/1/reopen'],
  ])('sends %s for an %s request', async (label, state, expectedRoute) => {
    const page = renderDetail({ state });
    await clickText(label);

    expect((await page.submitForm(`${label} request`)).route).toBe(expectedRoute);
  });

  it('verifies a nearby company of an unserved request', async () => {
    const page = renderDetail({ pendingCompanies: [{ id: '7', name: 'Spreebad' }] });
    await screen.findByText('Spreebad');
    await clickText('Verify');

    expect((await page.submitForm('Verify company')).route).toBe('POST /companies/7/verify');
  });
});
