import { screen, waitFor } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { expect, it } from 'vitest';
import { clickText, ErrorResponse, findField, renderPage } from '../../../../test/renderPage';
import { resources } from '.';

const IMPACT_ROUTE = 'GET /safety-notices/impact';
const IMPACT = { companyCount: 1, installedSerialCount: 1, serialCount: 1, undatedSerialCount: 0 };
const NOTICE = {
  id: '1',
  state: 'draft',
  materialNumber: '410',
  productName: 'Mixer',
  title: 'Leak',
  description: 'The valve can leak.',
  instructions: 'Replace the valve.',
  producedFrom: '2024-03-01',
  producedUntil: null,
};

function renderNotice(path, otherResponses) {
  const responses = {
    'GET /safety-notices/1': NOTICE,
    'GET /products/410': { id: '410', name: 'Mixer' },
    [IMPACT_ROUTE]: IMPACT,
    ...otherResponses,
  };
  return { responses, ...renderPage(resources, `/safety-notices/1${path}`, responses) };
}

it('counts the affected companies again when the range changes', async () => {
  const { responses } = renderNotice('');
  await screen.findByText(/^Affects 1 company/);
  responses[IMPACT_ROUTE] = { ...IMPACT, companyCount: 0 };

  await userEvent.type(await findField('Made on or before'), '2024-03-14');

  expect(await screen.findByText(/^Affects 0 companies/)).toBeVisible();
});

it('marks a reversed range at its field', async () => {
  const refusal = new ErrorResponse(400, { fieldErrors: { producedUntil: 'Too early' } });
  const page = renderNotice('', { 'PATCH /safety-notices/1': refusal });
  const rangeEndField = await findField('Made on or before');
  await userEvent.type(rangeEndField, '2024-02-01');

  await page.submitForm();

  await waitFor(() => expect(rangeEndField).toHaveAccessibleDescription('Too early'));
});

it('copies the text and range of a notice, but not its product', async () => {
  renderNotice('/show');

  await clickText('Copy for another product');

  expect(await screen.findByDisplayValue(NOTICE.instructions)).toBeVisible();
  expect(await screen.findByDisplayValue(NOTICE.producedFrom)).toBeVisible();
  expect(await findField('Product')).toHaveValue('');
});

it('deletes a draft', async () => {
  const page = renderNotice('/show');
  await clickText('Delete');

  expect((await page.submitForm('Confirm')).route).toBe('DELETE /safety-notices/1');
});
