import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { addRecord } from '../../../test/fake-api/collections';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { getCompany } from '../../../test/fake-api/routes/company';
import { addFirstStep } from '../../../test/fake-api/routes/home';
import { addNewsItem } from '../../../test/fake-api/routes/news';
import { addNotification } from '../../../test/fake-api/routes/notifications';
import { addTicket } from '../../../test/fake-api/routes/tickets';
import { pressButton, pressTab, setAirplaneMode } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

it('shows the status summary and the latest news from one request', async () => {
  getCompany().points = 990;
  ['First', 'Second', 'Third'].forEach((word) => addNewsItem({ title: `${word} article` }));

  await renderApp();

  expect(await screen.findByText('990 points')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { value: { now: 99 } })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /article/ })).toHaveLength(3);
  expect(fakeApi.listRequests('GET /level')).toEqual([]);
  expect(fakeApi.listRequests('GET /news')).toEqual([]);
});

it('shows the cached content after a restart until the server answers', async () => {
  getCompany().points = 120;
  await renderApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('fitterly.queryCache')).toContain('firstSteps'),
  );
  getCompany().points = 140;
  const releaseResponse = fakeApi.delayNextResponse('GET /home');

  await restartApp();

  expect(await screen.findByText('120 points')).toBeOnTheScreen();
  releaseResponse();
  expect(await screen.findByText('140 points')).toBeOnTheScreen();
});

it('opens the scanner after an offline start without a cache', async () => {
  await setAirplaneMode(true);
  await renderApp();

  await pressButton('Scan');

  expect(screen.getByRole('tab', { name: 'Scan', selected: true })).toBeOnTheScreen();
});

it('opens the notifications from the button with the unread count', async () => {
  addNotification({ type: 'statusRaised', params: { status: 'Silver' } });
  await renderApp();

  await pressButton('Notifications, 1 unread');

  expect(await screen.findByRole('button', { name: 'Mark all as read' })).toBeOnTheScreen();
});

it('marks a first step as completed on return from it', async () => {
  const step = addFirstStep('scan');
  addFirstStep('quiz');
  await renderApp();

  await pressButton(/Scan your first product/);
  step.isDone = true;
  await pressTab('Home');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Scan your first product/ })).toBeNull();
  expect(screen.getByRole('button', { name: /Take a quiz/ })).toBeOnTheScreen();
});

it('has no first steps section once the server lists none', async () => {
  await renderApp();

  await screen.findByText('No news yet');

  expect(screen.queryByText('First steps')).toBeNull();
});

it('opens a ticket from its reply under To do', async () => {
  const { id, number, excerpt } = addTicket();
  addRecord('ticketReplies', { id, number, replyExcerpt: 'Replace the seal.' });
  await renderApp();

  await pressButton(/^Service answered ticket #1001/);

  expect(await screen.findByText(excerpt)).toBeOnTheScreen();
});

it('reports a failed refresh above the stored content', async () => {
  await renderApp();
  await screen.findByText('No news yet');
  await pressTab('Account');
  fakeApi.refuseNextRequest('GET /home', 503, { code: 'SERVICE_UNAVAILABLE' });

  await pressTab('Home');

  expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText('No news yet')).toBeOnTheScreen();
});

it('shows the pending verification to the owner of an unverified Gold company', async () => {
  Object.assign(getCompany(), { points: 3000, status: 'Gold', isVerified: false });

  await renderApp();

  expect(await screen.findByText('We are checking your company')).toBeOnTheScreen();
});
