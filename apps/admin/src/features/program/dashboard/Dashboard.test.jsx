import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';
import { renderPage } from '../../../../test/renderPage';
import { RESOURCES } from '../../../resources';
import { Dashboard } from './Dashboard';

const PENDING_COMPANY = {
  id: '1',
  name: 'Schnellgold',
  vatId: 'DE136695976',
  street: 'Werkstr. 1',
  postcode: '10115',
  city: 'Berlin',
  country: 'DE',
  pointsBySource: [
    { source: 'scan', points: 2900 },
    { source: 'quiz', points: 100 },
  ],
  formerUserPoints: 2900,
};

function renderDashboard(role) {
  return renderPage([...RESOURCES, { name: 'dashboard', list: Dashboard }], '/dashboard', {
    'GET /administrators/me': { id: 'current', name: 'Ada Admin', role },
    'GET /statistics': { scansPerDay: [], companiesPerStatus: [], unmatchedCodes: [] },
    'GET /companies/pending-verification': { items: [PENDING_COMPANY], totalCount: 1 },
  });
}

it('lists a waiting company with its address, VAT ID and the origin of its points', async () => {
  renderDashboard('service');

  const row = (await screen.findByText('Schnellgold')).closest('tr');

  expect(row).toHaveTextContent(
    'Werkstr. 1, 10115 Berlin, DEDE136695976Scan 2,900 · Quiz 1002,900 from users who have left',
  );
});

it('shows no company to an editor', async () => {
  renderDashboard('editor');

  await screen.findByText('Scans per day');

  expect(screen.queryByText(/waiting for verification/)).toBeNull();
});
