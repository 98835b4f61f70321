import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';
import { ErrorResponse, renderPage } from '../../test/renderPage';
import { resources } from '../features/infrastructure/mail';

it('shows a failed load with Retry instead of the empty message', async () => {
  renderPage(resources, '/failed-mails', { 'GET /failed-mails': new ErrorResponse(502, '') });

  expect(await screen.findByText('Retry')).toBeVisible();
  expect(screen.queryByText(/All mail has been delivered/)).toBeNull();
});
