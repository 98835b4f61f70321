import { screen, waitFor } from '@testing-library/react';
import { expect, it } from 'vitest';
import { resources } from '.';
import { clickText, fillField, findField, renderPage } from '../../../../test/renderPage';

const THRESHOLDS = { silverMinPoints: 1000, goldMinPoints: 3000 };
const LOWERED_THRESHOLDS = { ...THRESHOLDS, silverMinPoints: 998 };

it('previews the promotions of the typed thresholds', async () => {
  const responses = {
    'GET /status-thresholds': THRESHOLDS,
    'GET /status-thresholds/preview': { promotedCount: 0 },
  };
  const page = renderPage(resources, '/status-thresholds', responses);
  await screen.findByText(/promotes no company/);
  responses['GET /status-thresholds/preview'] = {
    promotedCount: 1,
    promotedToSilverCount: 1,
    promotedToGoldCount: 0,
  };

  await fillField('Points for Silver', '998');

  expect(await screen.findByText(/promotes and notifies 1 company/)).toBeVisible();
  expect(page.getLatestQuery('/status-thresholds/preview')).toEqual(LOWERED_THRESHOLDS);
});

it('shows the previous thresholds after a change is undone', async () => {
  const change = {
    ...LOWERED_THRESHOLDS,
    id: '1',
    previousSilverMinPoints: 1000,
    previousGoldMinPoints: 3000,
    isRevertible: true,
  };
  const responses = {
    'GET /status-thresholds': LOWERED_THRESHOLDS,
    'GET /status-thresholds/preview': { promotedCount: 0 },
    'GET /status-thresholds/changes': { items: [change], totalCount: 1 },
  };
  const page = renderPage(resources, '/status-thresholds', responses);
  const silverField = await findField('Points for Silver');
  await screen.findByText('1,000 → 998');
  await clickText('Undo');
  responses['GET /status-thresholds'] = THRESHOLDS;

  const { route } = await page.submitForm('Undo');

  expect(route).toBe('POST /status-thresholds/changes/1/revert');
  await waitFor(() => expect(silverField).toHaveValue('1000'));
});
