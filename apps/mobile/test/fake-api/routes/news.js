import { randomUUID } from 'node:crypto';
import { omitKey } from '../../../src/utils/omitKey';
import { addRecord, createPage, getCollection } from '../collections';

/** The feed lists articles in the order in which they were added. */
export function addNewsItem(fields) {
  return addRecord('news', {
    id: randomUUID(),
    title: 'New thermostats',
    summary: null,
    body: '<p>Available from March.</p>',
    tags: [],
    imageUrl: null,
    publishedAt: '2027-01-05T12:00:00.000Z',
    ...fields,
  });
}

export function listNewsPreviews(tag) {
  return getCollection('news')
    .filter(({ tags }) => !tag || tags.includes(tag))
    .map((newsItem) => omitKey(newsItem, 'body'));
}

export const handlers = {
  'GET /news': ({ query }) => createPage(listNewsPreviews(query.tag), query),
  'GET /news/tags': () => ({
    items: [...new Set(getCollection('news').flatMap(({ tags }) => tags))],
  }),
  'GET /news/{id}': ({ params }) => getCollection('news').find(({ id }) => id === params.id),
};
