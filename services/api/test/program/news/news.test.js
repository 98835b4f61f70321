import { addHours } from 'date-fns';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createDailyNewsItems, createNewsItem } from '../../factories/news.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

let adminClient;
let userClient;
beforeEach(async () => {
  await testServer.database.executeStatement('DELETE FROM news_items');
  adminClient = createClient(await createAdministrator());
  userClient = createClient(await createUser({ role: 'employee' }));
});

describe('feed', () => {
  it('pages from the newest article to the oldest', async () => {
    await createDailyNewsItems(3);

    const { items, nextCursor } = (await userClient.get('/news?limit=2')).body;
    const lastPage = (await userClient.get('/news').query({ cursor: nextCursor })).body;

    expect(items).toMatchObject([{ title: 'Day 3' }, { title: 'Day 2' }]);
    expect(lastPage).toMatchObject({ items: [{ title: 'Day 1' }], nextCursor: null });
  });

  it('filters by tag', async () => {
    const { id } = await createNewsItem({ tags: ['Products', 'Bad & Küche'] });
    await createNewsItem({ tags: ['Products'] });

    const response = await userClient.get('/news').query({ tag: 'Bad & Küche' });

    expect(response.body.items).toMatchObject([{ id }]);
  });

  it('offers the tags of published articles, most frequent first', async () => {
    await createNewsItem({ tags: ['Business', 'Products'] });
    await createNewsItem({ tags: ['Products'] });
    await createNewsItem({ tags: ['Launch'], publishedAt: null });

    expect((await userClient.get('/news/tags')).body.items).toEqual(['Products', 'Business']);
    expect((await adminClient.get('/admin/news/tags')).body.items).toContain('Launch');
  });

  it('hides a draft', async () => {
    const { id } = await createNewsItem({ publishedAt: null });

    expect((await userClient.get('/news')).body.items).toEqual([]);
    await userClient.get(`/news/${id}`).expect(404);
  });

  it('shows a scheduled article from its publication time', async () => {
    const publishedAt = addHours(testServer.clock.getCurrentTime(), 1);
    const { id } = await createNewsItem({ publishedAt });
    await userClient.get(`/news/${id}`).expect(404);

    testServer.clock.setTime(publishedAt);

    expect((await userClient.get('/news')).body.items).toMatchObject([{ id }]);
  });
});

describe('administration', () => {
  it('trims tags and drops repeated ones', async () => {
    expect((await createNewsItem({ tags: [' Tips', 'Tips '] })).tags).toEqual(['Tips']);
  });

  it('keeps the fields that a change omits', async () => {
    const newsItem = await createNewsItem({ summary: 'In short', tags: ['Tips'] });

    const response = await adminClient.patch(`/admin/news/${newsItem.id}`).send({ title: 'New' });

    expect(response.body).toEqual({ ...newsItem, title: 'New' });
  });

  it.each(['<p> </p>', '<script>alert(1)</script>'])('refuses the body %s', async (body) => {
    const response = await adminClient.post('/admin/news').send({ title: 'Empty', body });

    expect(response.body.fieldErrors).toEqual({ body: 'Must contain text' });
  });

  it.each([{ q: 'cistern' }, { tag: 'Tips' }, { publicationState: 'draft' }])(
    'filters the list by %j',
    async (filter) => {
      await createNewsItem();
      const { id } = await createNewsItem({ title: 'Cisterns', tags: ['Tips'], publishedAt: null });

      const response = await adminClient.get('/admin/news').query(filter);

      expect(response.body).toMatchObject({ items: [{ id }], totalCount: 1 });
    },
  );

  it('deletes the cover picture with its article', async () => {
    const path = `/admin/news/${(await createNewsItem()).id}`;
    const image = sharp({ create: { width: 16, height: 9, channels: 3, background: 'blue' } });
    const { body: newsItem } = await adminClient
      .put(`${path}/image`)
      .attach('file', await image.png().toBuffer(), 'cover.png');
    await userClient.get(newsItem.imageUrl).expect(200);

    await adminClient.delete(path).expect(204);
    await runQueuedJobs();

    expect((await userClient.get(newsItem.imageUrl)).status).toBe(404);
  });
});
