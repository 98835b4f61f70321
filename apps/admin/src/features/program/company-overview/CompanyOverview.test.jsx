import { screen } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { describe, expect, it } from 'vitest';
import { resources } from '.';
import { clickText, fillField, findField, renderPage } from '../../../../test/renderPage';

const VERIFICATION_WARNING = /grants Gold and verifies the company/;
const VERIFICATION_OPTION = 'Also verify the company';
const EMPLOYEE = { id: '2', companyId: '1', name: 'Tim Roth', role: 'employee', active: true };

function renderCompany(fields) {
  const company = {
    id: '1',
    name: 'Abel Rohrbau',
    country: 'DE',
    postcode: '10115',
    points: 2000,
    status: 'Silver',
    ...fields,
  };
  return renderPage(resources, '/companies/1/show', {
    'GET /companies/1': company,
    'GET /companies/1/level': { ...company, thresholds: { goldMinPoints: 3000 } },
    'GET /users': { items: [EMPLOYEE], totalCount: 1 },
  });
}

async function selectCorrectedStatus(status) {
  await clickText('Correct status');
  await userEvent.click(await findField('New status'));
  await clickText(status);
}

async function fillAdjustment(delta) {
  await clickText('Adjust points');
  await fillField('Reason', 'Goodwill');
  await fillField('Points to add', delta);
}

it.each([
  ['Verify', {}, { route: 'POST /companies/1/verify', body: { country: 'DE', postcode: '10115' } }],
  ['Suspend', {}, { route: 'POST /companies/1/suspend' }],
  ['Reinstate', { isSuspended: true }, { route: 'POST /companies/1/reinstate' }],
])('sends %s after a confirmation', async (label, fields, expectedWrite) => {
  const page = renderCompany(fields);
  await clickText(label);

  expect(await page.submitForm(`${label} company`)).toMatchObject(expectedWrite);
});

it('makes an employee an owner', async () => {
  const page = renderCompany();
  await clickText('Make owner');

  expect(await page.submitForm('Make owner')).toEqual({
    route: 'PATCH /companies/1/users/2',
    body: { role: 'owner' },
  });
});

describe('a points adjustment', () => {
  it('accepts a negative delta', async () => {
    const page = renderCompany();
    await fillAdjustment('-1500');

    expect((await page.submitForm('Adjust points')).body).toMatchObject({ delta: -1500 });
  });

  it('of the Gold threshold says that it verifies the company', async () => {
    renderCompany();

    await fillAdjustment('3.000');

    expect(await screen.findByText(VERIFICATION_WARNING)).toBeInTheDocument();
  });

  it('that only completes Gold offers to verify the company', async () => {
    const page = renderCompany();
    await fillAdjustment('1000');

    await clickText(VERIFICATION_OPTION);

    expect((await page.submitForm('Adjust points')).body).toMatchObject({ verifyCompany: true });
  });

  it('does not verify once a lower amount has hidden the option', async () => {
    const page = renderCompany();
    await fillAdjustment('1000');
    await clickText(VERIFICATION_OPTION);

    await fillField('Points to add', '999');

    expect((await page.submitForm('Adjust points')).body).toEqual({
      delta: 999,
      reason: 'Goodwill',
    });
  });
});

it.each([
  ['Gold', {}, VERIFICATION_WARNING],
  ['Silver', { status: 'Gold', isVerified: true }, /ends the company’s verification/],
])('says what a correction to %s does to the verification', async (status, fields, warning) => {
  renderCompany(fields);

  await selectCorrectedStatus(status);

  expect(await screen.findByText(warning)).toBeInTheDocument();
});

it('sends a status correction', async () => {
  const page = renderCompany();
  await selectCorrectedStatus('Bronze');

  expect(await page.submitForm('Correct status')).toEqual({
    route: 'POST /companies/1/status-corrections',
    body: { status: 'Bronze' },
  });
});
