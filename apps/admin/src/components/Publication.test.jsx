import { screen, waitFor } from '@testing-library/react';
import { expect, it } from 'vitest';
import {
  clickText,
  ErrorResponse,
  fillField,
  fillTimeField,
  renderPage,
} from '../../test/renderPage';
import { resources } from '../features/loyalty/rewards';

const DRAFT = {
  id: '1',
  title: 'Tool bag',
  costPoints: 300,
  minStatus: 'Bronze',
  publishedAt: null,
};

it('creates a draft by default', async () => {
  const page = renderPage(resources, '/rewards/create');
  await fillField('Title', 'Tool bag');
  await fillField('Cost in points', '300');

  expect((await page.submitForm()).body.publishedAt).toBeFalsy();
});

it('sends a scheduled local time in UTC', async () => {
  const page = renderPage(resources, '/rewards/1', { 'GET /rewards/1': DRAFT });
  await clickText('Publish in the app');
  await fillTimeField('Visible from', '2099-03-01T08:00');

  expect((await page.submitForm()).body).toEqual({
    publishedAt: new Date(2099, 2, 1, 8).toISOString(),
  });
});

it("shows the server's refusal to unpublish, although the time field is hidden", async () => {
  const page = renderPage(resources, '/rewards/1', {
    'GET /rewards/1': { ...DRAFT, publishedAt: '2027-01-04T09:00:00.000Z' },
    'PATCH /rewards/1': new ErrorResponse(400, {
      fieldErrors: { publishedAt: 'Must stay published' },
    }),
  });
  await clickText('Publish in the app');

  await page.submitForm();

  const switchLabel = screen.getByText('Publish in the app').closest('label');
  await waitFor(() =>
    expect(switchLabel.nextElementSibling.textContent).toBe('Must stay published'),
  );
});

it.each([
  ['draft', 'Draft'],
  ['scheduled', 'Scheduled'],
])('lists the publicationState %s as %s', async (publicationState, expectedLabel) => {
  renderPage(resources, '/rewards', {
    'GET /rewards': { items: [{ ...DRAFT, publicationState }], totalCount: 1 },
  });

  expect((await screen.findByText('Tool bag')).closest('tr')).toHaveTextContent(expectedLabel);
});
