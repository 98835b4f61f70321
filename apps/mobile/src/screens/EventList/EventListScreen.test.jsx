import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { openEventList } from '../../../test/eventInteractions';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addEvent } from '../../../test/fake-api/routes/events';
import { pressButton, pressElement, pressTab, typeText } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  addEvent({ title: 'Webinar', mode: 'online', startsInHours: 48 });
  addEvent({ title: 'Workshop', mode: 'onsite', startsInHours: 20 * 24 });
  await renderApp();
});

it('filters by mode', async () => {
  await openEventList();

  await pressTab('On site');

  expect(await screen.findByText('Workshop')).toBeOnTheScreen();
  expect(screen.queryByText('Webinar')).toBeNull();
});

it('filters from a chosen date', async () => {
  await openEventList();

  await pressElement('radio', 'From date…');
  await typeText('Calendar', formatISO(addDays(new Date(), 10), { representation: 'date' }));

  expect(await screen.findByText('Workshop')).toBeOnTheScreen();
  expect(screen.queryByText('Webinar')).toBeNull();
});

it('resets filters that match nothing', async () => {
  await openEventList();
  await pressTab('On site');
  await pressElement('radio', 'Next 7 days');

  await pressButton('Show all trainings');

  expect(await screen.findByText('Webinar')).toBeOnTheScreen();
  expect(screen.getByText('Workshop')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  fakeApi.refuseNextRequest('GET /events', 503, { code: 'SERVICE_UNAVAILABLE' });
  await openEventList();

  await pressButton('Retry');

  expect(await screen.findByText('Webinar')).toBeOnTheScreen();
});
