import { screen, waitFor } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { expect, it } from 'vitest';
import { resources } from '.';
import { clickText, findField, renderPage } from '../../../../test/renderPage';

async function openAreaFilter() {
  const page = renderPage(resources, '/audit-entries', {
    'GET /audit-entries/resources': { items: ['bookings', 'spare-parts'] },
  });
  await userEvent.click(await findField('Area'));
  await screen.findByText('Bookings');
  return page;
}

it('offers the stored areas, also one without a menu entry', async () => {
  await openAreaFilter();

  const labels = screen.getAllByRole('option').map(({ textContent }) => textContent.trim());
  expect(labels).toEqual(['', 'Bookings', 'Spare parts']);
});

it('filters by the chosen area', async () => {
  const page = await openAreaFilter();

  await clickText('Spare parts');

  await waitFor(() =>
    expect(page.getLatestQuery('/audit-entries')).toMatchObject({ resource: 'spare-parts' }),
  );
});
