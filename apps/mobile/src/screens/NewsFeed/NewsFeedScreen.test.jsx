import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addNewsItem } from '../../../test/fake-api/routes/news';
import { pressButton, pressElement } from '../../../test/interactions';
import { renderApp, testDevice } from '../../../test/renderApp';
import { typography } from '../../theme';
import { lightColors } from '../../theme/colors';

async function openArticle(body) {
  addNewsItem({ title: 'Descaling', body });
  await renderApp();
  await pressButton('All news');
  await pressButton(/Descaling/);
}

it('filters the feed by tag', async () => {
  addNewsItem({ title: 'New thermostats', tags: ['Products'] });
  addNewsItem({ title: 'Descaling', tags: ['Tips'] });
  await renderApp();
  await pressButton('All news');

  await pressElement('radio', 'Tips');

  expect(await screen.findByText('Descaling')).toBeOnTheScreen();
  expect(screen.queryByText('New thermostats')).toBeNull();
});

it("renders an article with the theme's typography and colors", async () => {
  await openArticle('<h2>Tools &amp; parts</h2><ul><li><p>Citric acid</p></li></ul>');

  expect(await screen.findByText('Tools & parts')).toHaveStyle(typography.header);
  expect(screen.getByText('Citric acid')).toHaveStyle({
    ...typography.body,
    color: lightColors.text,
  });
});

it.each([
  ['https://aquellia.example/care', 'openInBrowser'],
  ['mailto:service@aquellia.example', 'openUrl'],
  ['tel:+49301234567', 'openUrl'],
])('passes the link %s to %s', async (url, eventType) => {
  await openArticle(`<p>See <a href="${url}">our service</a>.</p>`);

  fireEvent.press(await screen.findByText('our service'));

  await waitFor(() => expect(testDevice.controls.listEvents(eventType)).toMatchObject([{ url }]));
});

it('shows an article as unavailable after a 404', async () => {
  fakeApi.refuseNextRequest('GET /news/{id}', 404, { code: 'NOT_FOUND' });

  await openArticle('<p>Outdated</p>');

  expect(await screen.findByText('Article no longer available')).toBeOnTheScreen();
});
