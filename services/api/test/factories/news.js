import { createClient } from '../support/test-server.js';
import { createAdministrator } from './accounts.js';

export async function createNewsItem(fields) {
  const response = await createClient(await createAdministrator())
    .post('/admin/news')
    .send({
      title: 'New thermostats',
      body: '<p>Available from March.</p>',
      tags: [],
      publishedAt: '2020-01-01T00:00:00.000Z',
      ...fields,
    })
    .expect(201);
  return response.body;
}

/** Creates the articles "Day 1" to "Day `count`", published on consecutive days. */
export function createDailyNewsItems(count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createNewsItem({ title: `Day ${index + 1}`, publishedAt: new Date(2020, 0, index + 1) }),
    ),
  );
}
