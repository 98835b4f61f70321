import { screen } from '@testing-library/react';
import { describe, expect, it } from 'vitest';
import { clickText, ErrorResponse, fillField, findField, renderPage } from '../../test/renderPage';
import { resources } from '../features/loyalty/rewards';

const REWARD = {
  id: '1',
  title: 'Tool bag',
  description: null,
  costPoints: 300,
  minStatus: 'Bronze',
  publishedAt: '2027-01-04T09:00:12.345Z',
};

function renderEditPage(responses = { 'GET /rewards/1': REWARD }) {
  return renderPage(resources, '/rewards/1', responses);
}

describe('EditPage', () => {
  it('sends only the changed fields', async () => {
    const page = renderEditPage();
    await fillField('Description', 'Waterproof');

    expect((await page.submitForm()).body).toEqual({ description: 'Waterproof' });
  });

  it('keeps the input, and sends no outdated field, after a refetch', async () => {
    const responses = { 'GET /rewards/1': REWARD };
    const page = renderEditPage(responses);
    await fillField('Description', 'Waterproof');

    responses['GET /rewards/1'] = { ...REWARD, costPoints: 500, publishedAt: null };
    await page.refetchQueries();

    expect((await page.submitForm()).body).toEqual({ description: 'Waterproof' });
  });

  it('offers Retry if the record fails to load', async () => {
    renderEditPage({ 'GET /rewards/1': new ErrorResponse(502, '') });

    expect(await screen.findByText('Retry')).toBeVisible();
  });

  it("shows the server's field error without the field's identifier", async () => {
    const refusal = new ErrorResponse(400, {
      message: 'costPoints: Must be at most 9',
      fieldErrors: { costPoints: 'Must be at most 9' },
    });
    const page = renderEditPage({ 'GET /rewards/1': REWARD, 'PATCH /rewards/1': refusal });
    await fillField('Cost in points', '10');

    await page.submitForm();

    expect(await screen.findAllByText('Must be at most 9')).not.toEqual([]);
    expect(screen.queryByText(/costPoints/)).toBeNull();
  });
});

describe('IntegerInput', () => {
  it.each(['2.000', '2,000', '2\u00a0000'])('reads %j as 2000', async (text) => {
    const page = renderEditPage();
    await fillField('Cost in points', text);

    expect((await page.submitForm()).body).toEqual({ costPoints: 2000 });
  });

  it.each(['1,5', '1.000,500', '1e3'])('refuses %j', async (text) => {
    renderEditPage();
    await fillField('Cost in points', text);

    await clickText('Save');

    expect(await findField('Cost in points')).toHaveAccessibleDescription('Must be a whole number');
  });
});
