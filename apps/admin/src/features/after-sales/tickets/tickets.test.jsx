import { screen, waitFor } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { AuthContext } from 'react-admin';
import { expect, it, onTestFinished, vi } from 'vitest';
import { resources } from '.';
import {
  clickText,
  ErrorResponse,
  fillField,
  findField,
  renderPage,
} from '../../../../test/renderPage';
import { authProvider } from '../../../api/authProvider';
import { TicketShow } from './TicketShow';

const SIGNED_IN_AUTH_PROVIDER = { ...authProvider, checkAuth: () => Promise.resolve() };

function createTicket({ photoUrl = '/photo.jpg?signature=1', ...fields } = {}) {
  return {
    id: '1',
    number: 1001,
    status: 'open',
    topic: 'sparePart',
    userName: 'Tim Roth',
    companyId: '2',
    companyName: 'Abel Rohrbau',
    assigneeId: null,
    messages: [{ id: '3', text: 'Which seal fits here?', photoUrls: [photoUrl] }],
    ...fields,
  };
}

function renderTicket(responses = { 'GET /tickets/1': createTicket() }) {
  const ticketPage = (
    <AuthContext.Provider value={SIGNED_IN_AUTH_PROVIDER}>
      <TicketShow />
    </AuthContext.Provider>
  );
  return renderPage(
    [
      { name: 'tickets', show: ticketPage },
      { name: 'companies', show: <p>Company page</p> },
    ],
    '/tickets/1/show',
    responses,
  );
}

it('lists only open tickets by default', async () => {
  const page = renderPage(resources, '/tickets');

  await waitFor(() => expect(page.getLatestQuery('/tickets')).toMatchObject({ status: 'open' }));
});

it('assigns a ticket to the current administrator', async () => {
  const page = renderTicket({
    'GET /tickets/1': createTicket(),
    'PATCH /tickets/1': createTicket({ assigneeId: 'current', assigneeName: 'Ada Admin' }),
  });
  await screen.findByText('Assign to me', { selector: ':enabled' });

  expect((await page.submitForm('Assign to me')).body).toEqual({ assigneeId: 'current' });
  expect(await screen.findByText('Ada Admin')).toBeVisible();
});

it('closes a ticket after a confirmation', async () => {
  const page = renderTicket();
  await clickText('Close ticket');

  expect(await page.submitForm('Close ticket')).toEqual({
    route: 'PATCH /tickets/1',
    body: { status: 'closed' },
  });
});

it('renews the signed URL of a photo after five minutes', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
  const responses = { 'GET /tickets/1': createTicket() };
  renderTicket(responses);
  const photo = await screen.findByAltText('Photo 1');
  responses['GET /tickets/1'] = createTicket({ photoUrl: '/photo.jpg?signature=2' });

  vi.advanceTimersByTime(5 * 60_000);

  await waitFor(() => expect(photo).toHaveAttribute('src', '/photo.jpg?signature=2'));
});

it("links the company's phone number without its spaces", async () => {
  renderTicket({ 'GET /tickets/1': createTicket({ companyPhone: '+49 30 23125100' }) });

  expect(await screen.findByText('+49 30 23125100')).toHaveAttribute('href', 'tel:+493023125100');
});

it('clears the field after a reply is sent', async () => {
  const page = renderTicket();
  await fillField('Reply', 'Use the flat seal.');

  await page.submitForm('Send reply');

  await screen.findByText('Reply sent');
  expect(await findField('Reply')).toHaveValue('');
});

it('keeps a typed reply after a failed refresh', async () => {
  const responses = { 'GET /tickets/1': createTicket() };
  const page = renderTicket(responses);
  await fillField('Reply', 'Use the flat seal.');
  responses['GET /tickets/1'] = new ErrorResponse(502, '');

  await page.refetchQueries();

  expect(await screen.findByText(/^The server is not available/)).toBeVisible();
  expect(await findField('Reply')).toHaveValue('Use the flat seal.');
});

it('does not block navigation after the reply was cleared', async () => {
  renderTicket();
  await fillField('Reply', 'Use the flat seal.');
  await userEvent.clear(await findField('Reply'));

  await clickText('Abel Rohrbau');

  expect(await screen.findByText('Company page')).toBeVisible();
});
