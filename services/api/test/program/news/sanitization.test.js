import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createNewsItem } from '../../factories/news.js';
import { createPhoto } from '../../factories/tickets.js';
import {
  createClient,
  runQueuedJobs,
  runScheduledTask,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

async function getPublishedBody({ id }) {
  const response = await createClient(await createUser()).get(`/news/${id}`);
  return response.body.body;
}

it.each([
  ['a script', '<p>Text</p><script>alert(1)</script>'],
  ['an event handler', '<p onclick="alert(1)">Text</p>'],
  ['a javascript: link', '<p><a href="javascript:alert(1)">Text</a></p>'],
  ['an encoded javascript: link', '<p><a href=" JaVa&#x09;Script&colon;alert(1)">Text</a></p>'],
  ['a data: link', '<p><a href="data:text/html,x">Text</a></p>'],
  ['a relative link', '<p><a href="/admin">Text</a></p>'],
  ['a frame', '<p>Text</p><iframe src="https://aquellia.example"></iframe>'],
  ['styles', '<style>p{color:red}</style><p style="color:white">Text</p>'],
])('removes %s', async (description, body) => {
  expect(await getPublishedBody(await createNewsItem({ body }))).toBe('<p>Text</p>');
});

it('sanitizes an edited body', async () => {
  const newsItem = await createNewsItem();

  await createClient(await createAdministrator())
    .patch(`/admin/news/${newsItem.id}`)
    .send({ body: '<p>Edited</p><script>alert(1)</script>' });

  expect(await getPublishedBody(newsItem)).toBe('<p>Edited</p>');
});

it('keeps every format of the editor', async () => {
  const body = [
    '<h2>Heading</h2><h3>Subheading</h3><hr />',
    '<p><strong>a</strong><em>b</em><u>c</u><s>d</s><br />Größe &lt; 5 &amp; more</p>',
    '<ul><li><p>e</p></li></ul><ol start="3"><li><p>f</p></li></ol>',
    '<table><tbody><tr><th colspan="2">Size</th></tr><tr><td>20</td><td>9</td></tr></tbody></table>',
    '<blockquote><p><a href="https://aquellia.example/?a=1&amp;b=2">g</a></p></blockquote>',
    '<p><a href="mailto:service@aquellia.example">h</a><a href="tel:+49301234567">i</a></p>',
  ].join('');

  expect(await getPublishedBody(await createNewsItem({ body }))).toBe(body);
});

it('completes a link that was typed without its scheme', async () => {
  const newsItem = await createNewsItem({ body: '<a href="www.aquellia.example/care">Care</a>' });

  expect(newsItem.body).toBe('<a href="https://www.aquellia.example/care">Care</a>');
});

it('converts equivalent elements to those that the app styles', async () => {
  const newsItem = await createNewsItem({ body: '<h1>a</h1><h4>b</h4><b>c</b><i>d</i>' });

  expect(newsItem.body).toBe('<h2>a</h2><h3>b</h3><strong>c</strong><em>d</em>');
});

describe('a picture in the text', () => {
  async function uploadPicture() {
    const response = await createClient(await createAdministrator())
      .post('/admin/news/pictures')
      .attach('file', await createPhoto().toBuffer(), 'valve.jpg');
    return response.body.url;
  }

  it('is kept without its event handler', async () => {
    const url = await uploadPicture();

    const newsItem = await createNewsItem({
      body: `<p>a</p><img src="${url}" onerror="alert(1)">`,
    });

    expect(newsItem.body).toBe(`<p>a</p><img src="${url}" />`);
  });

  it.each([
    'https://other.example/files/a.jpg',
    '//other.example/a.jpg',
    'data:image/png;base64,AA',
  ])('is refused with the source %s', async (url) => {
    const response = await createClient(await createAdministrator())
      .post('/admin/news')
      .send({ title: 'Care', body: `<p>a</p><img src="${url}">` });

    expect(response.body.fieldErrors.body).toMatch(/another host/);
  });

  it('is deleted after a week only if no article uses it', async () => {
    const [usedUrl, unusedUrl] = [await uploadPicture(), await uploadPicture()];
    await createNewsItem({ body: `<p>a</p><img src="${usedUrl}">` });
    testServer.clock.setTime(addDays(testServer.clock.getCurrentTime(), 8));

    await runScheduledTask('deleteUnusedNewsPictures');
    await runQueuedJobs();

    expect((await createClient().get(usedUrl)).status).toBe(200);
    expect((await createClient().get(unusedUrl)).status).toBe(404);
  });
});
