import { screen, waitFor } from '@testing-library/react';
import { Link } from 'react-admin';
import { expect, it } from 'vitest';
import { resources } from '.';
import {
  clickText,
  ErrorResponse,
  fillField,
  findField,
  renderPage,
} from '../../../../test/renderPage';
import { CertificationList } from './CertificationList';

const APPLICATION = {
  id: '1',
  state: 'applied',
  userId: '2',
  userName: 'Tim Roth',
  userLanguage: 'en',
  productLine: 'Showers',
};

async function openRejectionDialog(responses) {
  const page = renderPage(resources, '/certifications/1/show', {
    'GET /certifications/1': APPLICATION,
    ...responses,
  });
  await clickText('Reject');
  return page;
}

it('sends a rejection with its reason', async () => {
  const page = await openRejectionDialog();
  await fillField('Reason', 'Please attend the training first.');

  expect(await page.submitForm('Reject')).toEqual({
    route: 'PATCH /certifications/1',
    body: { state: 'rejected', reason: 'Please attend the training first.' },
  });
});

it("shows the server's refusal of an empty reason at its field", async () => {
  const message = 'A rejection needs a reason';
  const page = await openRejectionDialog({
    'PATCH /certifications/1': new ErrorResponse(400, { fieldErrors: { reason: message } }),
  });
  const reasonField = await findField('Reason');

  await page.submitForm('Reject');

  await waitFor(() => expect(reasonField).toHaveAccessibleDescription(message));
});

it('replaces the chosen filter with that of a link', async () => {
  const list = (
    <>
      <CertificationList />
      <Link to='/certifications?filter={"state":"applied"}'>Pending applications</Link>
    </>
  );
  const page = renderPage(
    [{ name: 'certifications', list }],
    '/certifications?filter={"state":"approved"}',
  );
  await screen.findByText('Nothing matches these filters.');

  await clickText('Pending applications');

  await waitFor(() =>
    expect(page.getLatestQuery('/certifications')).toMatchObject({ state: 'applied' }),
  );
});
