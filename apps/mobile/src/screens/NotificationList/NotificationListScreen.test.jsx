import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import {
  addNotification,
  countUnreadNotifications,
} from '../../../test/fake-api/routes/notifications';
import { addTicket } from '../../../test/fake-api/routes/tickets';
import { pressButton, pressTab } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { i18n } from '../../i18n/i18n';
import { NOTIFICATION_TARGETS } from '../../navigation/notificationTargets';
import { FEATURE_ROUTES } from '../../navigation/routes';

async function openNotifications() {
  await renderApp();
  await pressTab('Account');
  await pressButton(/^Notifications/);
}

it('opens the subject of a notification and marks it as read', async () => {
  const ticket = addTicket();
  const { id } = addNotification({
    type: 'ticketAnswered',
    subjectId: ticket.id,
    params: { number: ticket.number },
  });
  await openNotifications();

  await pressButton(/new reply to your ticket #1001/);

  expect(await screen.findByText(ticket.excerpt)).toBeOnTheScreen();
  await waitFor(() =>
    expect(fakeApi.listRequests('POST /notifications/{id}/read')).toMatchObject([
      { params: { id } },
    ]),
  );
});

it('leaves a notification unread if its subject fails to load', async () => {
  addNotification({ type: 'ticketAnswered', subjectId: addTicket().id, params: { number: 1001 } });
  await openNotifications();
  fakeApi.refuseNextRequest('GET /tickets/{id}', 503, { code: 'SERVICE_UNAVAILABLE' });

  await pressButton(/new reply to your ticket #1001/);

  await screen.findByText('That didn’t load');
  expect(countUnreadNotifications()).toBe(1);
});

it('marks all notifications as read', async () => {
  addNotification({ type: 'ticketAnswered', params: { number: 1001 } });
  addNotification({ type: 'ticketClosed', params: { number: 1001 } });
  await openNotifications();
  await screen.findAllByLabelText('Unread');

  await pressButton('Mark all as read');

  await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
});

it('lists an unknown type with a fallback text, and lets it be marked as read', async () => {
  addNotification({ type: 'typeOfNewerServer' });
  await openNotifications();

  await pressButton(/Update Fitterly to read it/);

  await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
});

it.each(Object.entries(NOTIFICATION_TARGETS))('has texts and a screen for %s', (type, target) => {
  expect(i18n.exists(`notificationTypes.${type}.title`, { count: 1 })).toBe(true);
  expect(i18n.exists(`notificationTypes.${type}.message`, { count: 1 })).toBe(true);
  expect(FEATURE_ROUTES.map((route) => route.name)).toContain(target.routeName);
});
