import { screen } from '@testing-library/react-native';
import { addTicket } from '../../../test/fake-api/routes/tickets';
import { pressButton, pressTab } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openTicketList() {
  await renderApp();
  await pressTab('Account');
  await pressButton(/^My tickets/);
}

it('shows the status of each ticket', async () => {
  addTicket({ topic: 'installation', status: 'open' });
  addTicket({ topic: 'sparePart', status: 'answered' });
  addTicket({ topic: 'warranty', status: 'closed' });

  await openTicketList();

  expect(await screen.findByRole('button', { name: /#1001/ })).toHaveTextContent(/Open/);
  expect(screen.getByRole('button', { name: /#1002/ })).toHaveTextContent(/Answered/);
  expect(screen.getByRole('button', { name: /#1003/ })).toHaveTextContent(/Closed/);
});
